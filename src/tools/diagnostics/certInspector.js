import { fetchResolverChain } from '../support/chain';
import { describeChain } from '../support/chainReport';
import { describeWrongClock, isClockWrong, isOutsideItsDates } from '../support/clock';
import { attempt, didNotAnswer } from '../support/failures';

export async function certInspector(context) {
    const { resolver, clock } = context;
    const { value: chain, failure } = await attempt(fetchResolverChain(context));
    if (failure) return didNotAnswer(resolver.name)(failure);
    if (isOutsideItsDates(chain) && (await isClockWrong(context))) return describeWrongClock(context, chain);

    const result = describeChain(chain, clock.now());
    return { ...result, detail: `From a connection to ${resolver.name}. ${result.detail}` };
}
