import { hasKnownProvider, isPublicResolver } from '~/dns/resolver';

import { joinSentences } from '../report/wording';
import { fetchResolverChain } from '../support/chain';
import { describeChain } from '../support/chainReport';
import { describeWrongClock, isClockWrong, isOutsideItsDates } from '../support/clock';
import { attempt, didNotAnswer } from '../support/failures';

const INTERCEPTED = 'Something on this network may be answering in the resolver’s place. Hijack Detector can tell.';

export async function certInspector(context) {
    const { resolver, clock } = context;
    const { value: chain, failure } = await attempt(fetchResolverChain(context));
    if (failure) return didNotAnswer(context, resolver.name)(failure);
    if (isOutsideItsDates(chain) && (await isClockWrong(context))) return describeWrongClock(context, chain);

    const result = describeChain(chain, clock.now());
    // A chain that is trusted and still has an error ends in an installed root.
    const isUnexpected = chain.trusted ? isPublicResolver(resolver) : hasKnownProvider(resolver);
    const suspicion = chain.error && isUnexpected && INTERCEPTED;
    return { ...result, detail: joinSentences(`From a connection to ${resolver.name}.`, result.detail, suspicion) };
}
