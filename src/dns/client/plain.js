import { encodeQuery, isTruncated } from '../codec';
import { Failure } from '../failure';
import { frameMessages } from './framing';
import { firstToAnswer } from './race';
import { readReply } from './reply';

const PORT = 53;
const RESEND_MS = 2000;

/** Sends the datagram a second time if the first goes unanswered, since either direction may lose one. */
async function overUdp(transport, address, query, limits) {
    const send = timeoutMs => transport.exchange({ address, port: PORT, body: query, ...limits, timeoutMs });
    try {
        return await send(RESEND_MS);
    } catch (error) {
        if (error.code !== 'timeout') throw error;
        return send(limits.timeoutMs);
    }
}

async function overTcp(transport, address, query, limits) {
    const connection = frameMessages(await transport.connect({ host: address, address, port: PORT, tls: false, ...limits }));
    try {
        return readReply(query, await connection.exchange(query, limits));
    } finally {
        connection.close();
    }
}

/**
 * Asks the network's own DNS servers, unencrypted, to see what they would say. It never stands in for a resolver.
 *
 * @param {import('~/services/transport').Transport} transport
 * @param {{ addresses: string[], random: { bytes(count: number): Uint8Array } }} options `random` makes the query's id.
 * @returns {Promise<import('../codec/decode').Message>}
 */
export async function queryPlain(transport, { addresses, random }, name, type, limits) {
    if (addresses.length === 0)
        throw new Failure('refused', 'The phone cannot tell which DNS server is this network’s own.');
    const [high, low] = random.bytes(2);
    const query = encodeQuery({ id: (high << 8) | low, name, type });
    return firstToAnswer(addresses, limits, async (address, shared) => {
        const datagram = await overUdp(transport, address, query, shared);
        return isTruncated(datagram) ? overTcp(transport, address, query, shared) : readReply(query, datagram);
    });
}
