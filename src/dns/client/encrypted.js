import { createDohClient } from './doh';
import { createDotClient } from './dot';

/**
 * @typedef {import('~/services/transport').Limits} Limits
 *
 * @typedef {object} Client Talks to one endpoint and to nothing else: there is no falling back to plain DNS.
 * @property {(name: string, type: string, limits: Limits) => Promise<import('../codec/decode').Message>} query Resolves
 *     with the reply whatever its rcode, or rejects with a Failure. Several may be under way at once.
 * @property {() => void} close Frees what was kept for reuse. A query that is under way frees its own when it ends.
 */

const CLIENTS = { doh: createDohClient, dot: createDotClient };

/**
 * @param {import('~/services/transport').Transport} transport
 * @param {import('../resolver').Endpoint} endpoint
 * @returns {Client}
 */
export const createClient = (transport, endpoint) => CLIENTS[endpoint.protocol](transport, endpoint);

export async function queryOnce(transport, endpoint, name, type, limits) {
    const client = createClient(transport, endpoint);
    try {
        return await client.query(name, type, limits);
    } finally {
        client.close();
    }
}
