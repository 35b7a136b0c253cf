import { countDown } from '../client/countDown';
import { resultWithin } from '../deadline';
import { PROBE_TIMEOUT_MS, probeByAddress } from '../probe';
import { diagnose, diagnoseIfNeeded } from './diagnose';
import { TOO_SLOW } from './gather';

/** A slow answer ends a pause for a sign-in too, since protection works on a slow link. */
const SIGN_IN_TIMEOUT_MS = 10_000;

/** Resolves with the facts on whether the resolver can be reached, which the status of a paused phone does not show. */
export async function tryResolver(subject) {
    const { transport, endpoint, signal } = subject;
    const timeLeft = countDown({ timeoutMs: PROBE_TIMEOUT_MS, signal });
    const probing = probeByAddress(transport, endpoint, { timeoutMs: SIGN_IN_TIMEOUT_MS, signal });
    const inTime = resultWithin(PROBE_TIMEOUT_MS, probing).then(probe => ({ probe: probe ?? TOO_SLOW }));
    const { facts, diagnosis } = await diagnoseIfNeeded(inTime, () => diagnose(subject, { lookupWorks: false, timeLeft }));
    const found = { ...facts, ...diagnosis };
    // If neither protocol has answered yet, the link may only be slow.
    return found.probe.ok || found.alternative ? found : { ...found, probe: await probing };
}
