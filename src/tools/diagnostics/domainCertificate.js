import { fetchChain } from '../support/chain';
import { describeChain } from '../support/chainReport';
import { describeWrongClock, isClockWrong, isOutsideItsDates } from '../support/clock';
import { attempt, couldNotAsk } from '../support/failures';
import { BlockedHost, describeBlockedHost, LookupFailed, withHostLookup } from '../support/hostLookup';

export async function domainCertificate(context, { host, port }) {
    const { value: chain, failure } = await attempt(withHostLookup(context, host, fetchChain(context, { host, port })));
    if (failure instanceof BlockedHost) return describeBlockedHost(host, failure);
    // With a wrong clock the phone rejects its encrypted resolver too, and so cannot even find the host.
    const mayBeClock = chain ? isOutsideItsDates(chain) : failure instanceof LookupFailed;
    if (mayBeClock && (await isClockWrong(context))) return describeWrongClock(context, chain);
    if (failure) return couldNotAsk('that host')(failure);

    const result = describeChain(chain, context.clock.now());
    // The issuers matter only when something is wrong.
    return result.outcome === 'ok' ? { ...result, sections: result.sections.slice(0, 1) } : result;
}
