import { encodeQuery } from '../codec';
import { countDown } from './countDown';
import { frameMessages } from './framing';
import { connectTls } from './handshake';
import { mayBeStale, readReply } from './reply';

/**
 * DNS over TLS (RFC 7858). A connection carries one query at a time, so that one that is cancelled or times out, which
 * closes its stream, takes no other with it.
 *
 * @returns {import('./encrypted').Client}
 */
export function createDotClient(transport, endpoint) {
    const idle = [];
    let closed = false;
    let sent = 0;

    async function ask(connection, query, limits) {
        try {
            const reply = readReply(query, await connection.exchange(query, limits));
            if (closed) connection.close();
            else idle.push(connection);
            return reply;
        } catch (error) {
            connection.close();
            throw error;
        }
    }

    return {
        async query(name, type, limits) {
            const timeLeft = countDown(limits);
            const query = encodeQuery({ id: ++sent & 0xffff, name, type, padded: true });
            if (idle.length > 0) {
                try {
                    return await ask(idle.pop(), query, timeLeft());
                } catch (error) {
                    if (!mayBeStale(error)) throw error;
                }
            }
            const stream = await connectTls(transport, endpoint, timeLeft());
            return ask(frameMessages(stream), query, timeLeft());
        },

        close() {
            closed = true;
            idle.splice(0).forEach(connection => connection.close());
        },
    };
}
