import { queryOnce } from './client';
import { countDown } from './client/countDown';
import { connectTls } from './client/handshake';
import { BadReply, isAnswer, isBadReply } from './client/reply';
import { Failure } from './failure';

export const PROBE_TIMEOUT_MS = 3000;

// Reserved for good, in every resolver's cache, on no filter's list, and no clue to which app is asking.
const PROBE_NAME = 'example.com';
// Long enough that a working request is rarely joined by a handshake, short enough to leave the handshake time.
const HEAD_START_MS = 1000;

/** Whether a query needs the phone's own DNS to find the resolver, where a bare handshake would not. */
const leansOnPhoneDns = (transport, { protocol, bootstrapIps }) =>
    protocol === 'doh' && !transport.dialsHttps && bootstrapIps.length > 0;

async function ask(transport, endpoint, limits) {
    const reply = await queryOnce(transport, endpoint, PROBE_NAME, 'A', limits);
    if (isAnswer(reply)) return;
    const deed = reply.rcode === 'REFUSED' ? 'refuses to answer this phone' : 'could not look a name up';
    throw new BadReply(`The resolver was reached, but ${deed} (${reply.rcode}).`);
}

async function shakeHands(transport, endpoint, limits) {
    (await connectTls(transport, endpoint, limits)).close();
}

/**
 * When the resolver in use is down, so is the phone's DNS, and a request fails at looking the host up whatever the real
 * fault is. So a request that fails or stalls is joined by a handshake to the bootstrap IPs, whose failure is the cause.
 */
async function askOrFindCause(transport, endpoint, limits) {
    const ended = new AbortController();
    const end = () => ended.abort();
    const timeLeft = countDown({ ...limits, signal: ended.signal });
    let cause;
    const findCause = () => (cause ??= shakeHands(transport, endpoint, timeLeft()).catch(error => error));

    const timer = setTimeout(findCause, HEAD_START_MS);
    limits.signal?.addEventListener('abort', end);
    try {
        await ask(transport, endpoint, limits);
    } catch (error) {
        const unexplained = (error.code === 'refused' || error.code === 'timeout') && !isBadReply(error);
        throw (unexplained && (await findCause())) || error;
    } finally {
        clearTimeout(timer);
        limits.signal?.removeEventListener('abort', end);
        end();
    }
}

async function attempt(step, transport, endpoint, signal) {
    const startedAt = performance.now();
    try {
        await step(transport, endpoint, { timeoutMs: PROBE_TIMEOUT_MS, signal });
        return { ok: true, ms: Math.round(performance.now() - startedAt) };
    } catch (error) {
        if (!(error instanceof Failure) || error.code === 'cancelled') throw error;
        return { ok: false, code: error.code, message: error.message };
    }
}

/**
 * Sends one A query straight to the resolver. Rejects only when cancelled.
 *
 * @param {import('~/services/transport').Transport} transport
 * @param {import('./resolver').Endpoint} endpoint
 * @param {AbortSignal} [signal]
 * @returns {Promise<{ ok: true, ms: number } | { ok: false, code: 'timeout' | 'tls' | 'refused', message: string }>}
 */
export const probe = (transport, endpoint, signal) =>
    attempt(leansOnPhoneDns(transport, endpoint) ? askOrFindCause : ask, transport, endpoint, signal);

/** Whether switching to this endpoint is worth a try. It can tell even while the phone's DNS is dead. */
export async function isReachable(transport, endpoint, signal) {
    const { ok } = await attempt(leansOnPhoneDns(transport, endpoint) ? shakeHands : ask, transport, endpoint, signal);
    return ok;
}
