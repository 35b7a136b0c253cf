import { sleep } from '../deadline';
import { isBug } from '../failure';
import { PROBE_NAME } from '../probe';

/**
 * @typedef {object} LookupFact What a lookup through the system resolver showed.
 * @property {'encrypted' | 'unknown' | 'plain' | 'failed' | 'pending' | 'cached'} lookup 'unknown' is a fresh answer whose
 *     transport the OS does not name. 'pending' has no answer yet, and 'cached' is no evidence at all.
 * @property {boolean} [remembered] Every answer came from the cache, so this is the last fresh result.
 *
 * @typedef {object} Evidence The last fresh result for one configuration and network.
 * @property {() => Promise<'encrypted' | 'unknown' | 'plain' | null>} read
 * @property {(lookup: 'encrypted' | 'unknown' | 'plain' | null) => void} write
 */

/** Twice the probe's time, so that a slow link is not taken for a dead one. */
const LOOKUP_TIMEOUT_MS = 6000;
/** How long the OS may take to act on a change that it has accepted, and how often it is asked meanwhile. */
const GRACE_MS = 1500;
const RETRY_MS = 500;

/** These leave the phone's cache within minutes. */
const SHORT_LIVED_NAMES = [PROBE_NAME, `www.${PROBE_NAME}`];
/** These stay cached for 41 days, so each gives one fresh answer. A routine check does not use them up. */
const RESERVE_NAMES = [...'abcdefghijklm'].map(letter => `${letter}.root-servers.net`);

/** Every name whose transport the check goes by. No exception may cover one. */
export const CHECK_NAMES = [...SHORT_LIVED_NAMES, ...RESERVE_NAMES];

export const isProtected = lookup => lookup === 'encrypted' || lookup === 'unknown';
export const isUnanswered = lookup => lookup === 'failed' || lookup === 'pending';

/** Resolves with the answer, or with null if there is none. */
async function ask({ transport, signal }, name) {
    try {
        return await transport.lookup({ name, type: 'A', timeoutMs: LOOKUP_TIMEOUT_MS, signal });
    } catch (error) {
        if (isBug(error)) throw error;
        return null;
    }
}

/** Asks for one name after another, until an answer is not from the cache. */
export async function lookUpFresh(subject, names = CHECK_NAMES) {
    for (const name of names) {
        const answer = await ask(subject, name);
        // These names always have an address, and iOS reports a resolver that it cannot use as "no such record".
        if (!answer || answer.answers.length === 0) return 'failed';
        if (answer.transport !== 'cached') return answer.transport;
    }
    return 'cached';
}

async function lookUpSparingly(subject) {
    const lookup = await lookUpFresh(subject, SHORT_LIVED_NAMES);
    if (lookup !== 'cached') return lookup;
    const last = await subject.evidence.read();
    const isRoutine = !subject.justChanged && (isProtected(last) || (last === 'plain' && subject.unprompted));
    return isRoutine ? lookup : lookUpFresh(subject, RESERVE_NAMES);
}

/** A lookup that was sent as the OS switched may have gone the old way, or failed at once, so it is made again. */
async function lookUpWithGrace(subject) {
    const { justChanged, signal } = subject;
    const endsAt = performance.now() + GRACE_MS;
    let lookup = await lookUpSparingly(subject);
    // However long a plain answer took, it may have been asked for before the switch.
    let mayRetry = justChanged && (lookup === 'plain' || performance.now() < endsAt);
    while (mayRetry && (lookup === 'failed' || lookup === 'plain') && !signal.aborted) {
        await sleep(RETRY_MS, signal);
        const again = await lookUpFresh(subject);
        if (again !== 'cached') lookup = again;
        mayRetry = performance.now() < endsAt;
    }
    return lookup;
}

function remember({ evidence, signal }, lookup) {
    if (!signal.aborted) evidence.write(lookup === 'failed' ? null : lookup);
}

/**
 * Looks a name up as any other app would.
 *
 * @param {import('./check').Subject} subject
 * @returns {Promise<LookupFact>}
 */
export async function lookUpThroughSystem(subject) {
    const { evidence, random } = subject;
    let lookup = await lookUpWithGrace(subject);
    // A made-up name is never cached. Its empty answer proves nothing, but no answer at all shows that lookups fail.
    if (lookup === 'cached' && !(await ask(subject, `${random.uuid()}.${PROBE_NAME}`))) lookup = 'failed';

    if (lookup === 'cached') {
        const last = await evidence.read();
        return last ? { lookup: last, remembered: true } : { lookup };
    }
    remember(subject, lookup);
    return { lookup };
}

/**
 * Uses up a long-lived name to replace a remembered result, which stands only if no such name is left.
 *
 * @returns {Promise<LookupFact>}
 */
export async function renewLookup(subject, rememberedFact) {
    const lookup = await lookUpFresh(subject, RESERVE_NAMES);
    if (lookup === 'cached') return rememberedFact;
    remember(subject, lookup);
    return { lookup, remembered: false };
}
