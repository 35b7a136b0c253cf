import { queryOnce } from './client';
import { connectTls } from './client/handshake';
import { BadReply, isAnswer, isBadReply } from './client/reply';
import { isBug } from './failure';

/**
 * @typedef {object} ProbeResult
 * @property {boolean} ok
 * @property {number} [ms] How long it took, if it worked.
 * @property {'timeout' | 'tls' | 'refused' | 'local_network_denied' | 'cancelled'} [code]
 * @property {string} [message]
 * @property {boolean} [reached] The resolver itself replied, with something that is no answer.
 */

export const PROBE_TIMEOUT_MS = 3000;

/** Reserved for good, in every resolver's cache, on no filter's list, and no clue to which app is asking. */
export const PROBE_NAME = 'example.com';

/** Whether a query to this endpoint can be sent without looking its host up first. */
export const dialsByAddress = (transport, { protocol, bootstrapIps }) =>
    bootstrapIps.length > 0 && (protocol === 'dot' || transport.dialsHttps);

async function query(transport, endpoint, limits) {
    const reply = await queryOnce(transport, endpoint, PROBE_NAME, 'A', limits);
    if (isAnswer(reply)) return;
    const reason = reply.rcode === 'REFUSED' ? 'refuses to answer this phone' : 'could not look a name up';
    throw new BadReply(`The resolver was reached, but ${reason} (${reply.rcode}).`);
}

async function handshake(transport, endpoint, limits) {
    (await connectTls(transport, endpoint, limits)).close();
}

async function measure(step) {
    const startedAt = performance.now();
    try {
        await step();
        return { ok: true, ms: Math.round(performance.now() - startedAt) };
    } catch (error) {
        if (isBug(error)) throw error;
        return { ok: false, code: error.code, message: error.message, reached: isBadReply(error) };
    }
}

/**
 * Sends one A query straight to the resolver.
 *
 * @param {import('~/services/transport').Transport} transport
 * @param {import('./resolver').Endpoint} endpoint
 * @returns {Promise<ProbeResult>}
 */
export const probe = (transport, endpoint, signal) =>
    measure(() => query(transport, endpoint, { timeoutMs: PROBE_TIMEOUT_MS, signal }));

/**
 * A probe that works while the phone's DNS is dead, given the resolver's addresses. Where a query would have to look the
 * host up all the same, as DoH on iOS does, it makes only the TLS handshake.
 *
 * @returns {Promise<ProbeResult>}
 */
export function probeByAddress(transport, endpoint, limits) {
    const step = endpoint.bootstrapIps.length > 0 && !dialsByAddress(transport, endpoint) ? handshake : query;
    return measure(() => step(transport, endpoint, limits));
}
