import { sleep } from '../deadline';
import { probe, PROBE_TIMEOUT_MS } from '../probe';
import { isInspected } from './presetChecks';
import { isSettling, judgeSituation, judgeTraffic } from './verdict';

/** How long each kind of OS may take to act on a change that it has accepted. */
const PATIENCE_MS = { select: 1500, grant: 10_000 };
const LOOK_UP_EVERY_MS = 1000;

/** Names that exist everywhere, that no filter blocks and that no app asks for, taken in turn so as to miss the cache. */
export function* lookupNames(start) {
    const letters = 'abcdefghijklm';
    for (let turn = start; ; turn++) yield `${letters[turn % letters.length]}.root-servers.net`;
}

async function lookUp({ transport, names, signal }) {
    try {
        const result = await transport.lookup({ name: names.next().value, type: 'A', timeoutMs: PROBE_TIMEOUT_MS, signal });
        // These names always have an address, and iOS reports a resolver that it cannot use as "no such record".
        return result.answers.length > 0 ? result.transport : 'failed';
    } catch {
        return 'failed';
    }
}

/**
 * Finds out whether the phone's DNS is what the user wished for. Rejects with `cancelled` once the signal aborts.
 *
 * @param {object} options
 * @param {import('./verdict').Situation} options.situation As read after the last change.
 * @param {() => Promise<import('./verdict').Situation>} options.nextSituation Waits a moment, then reads it afresh.
 * @param {import('../resolver').Resolver} options.resolver
 * @param {import('../resolver').Endpoint} options.endpoint
 * @param {Promise<object> | null} options.earlyProbe A probe that was started while the OS was being told.
 * @param {import('~/services/transport').Transport} options.transport
 * @param {Iterator<string>} options.names From `lookupNames`.
 * @param {AbortSignal} options.signal
 * @returns {Promise<import('./verdict').Verdict>}
 */
export async function checkProtection(options) {
    const { nextSituation, endpoint, earlyProbe, transport, signal } = options;
    let { situation } = options;
    const giveUpAt = performance.now() + PATIENCE_MS[situation.os.setup];
    const patient = () => performance.now() < giveUpAt;

    while (isSettling(situation) && patient()) situation = await nextSituation();
    const verdict = judgeSituation(situation);
    if (verdict) return verdict;

    const firstLookup = lookUp(options);
    const inspected = isInspected(options);
    let probed = await (earlyProbe ?? probe(transport, endpoint, signal));
    // An early probe may have had to find the resolver's host through the resolver before it, which can be dead.
    if (!probed.ok && earlyProbe && (await firstLookup) !== 'failed') probed = await probe(transport, endpoint, signal);
    if (!probed.ok) return judgeTraffic(situation, { probe: probed });

    let lookup = await firstLookup;
    while ((lookup === 'failed' || lookup === 'plain') && patient()) {
        await sleep(LOOK_UP_EVERY_MS, signal);
        const again = await lookUp(options);
        // An answer from the cache says nothing new, so it cannot clear what a real lookup showed.
        if (again !== 'unknown') lookup = again;
    }
    return { ...judgeTraffic(situation, { probe: probed, lookup }), inspected: await inspected };
}
