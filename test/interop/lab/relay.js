import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { listen, LOOPBACK } from './loopback';

/**
 * @typedef {object} Link
 * @property {number} target The server's loopback port.
 * @property {(deliver: () => void) => void} carry Delivers after the link's delay, in order.
 * @property {() => (direction: 'up' | 'down', bytes: Buffer) => void} tap Starts the record of one contact.
 */

/** @param {Link} link */
export function relayTcp({ target, carry, tap }) {
    const options = { noDelay: true, allowHalfOpen: true };
    const server = createServer(options, client => {
        const record = tap();
        function forward(from, to, direction) {
            from.on('data', bytes => {
                record(direction, bytes);
                carry(() => to.write(bytes));
            });
            from.on('end', () => carry(() => to.end()));
            from.on('error', () => from.destroy());
            from.on('close', () => carry(() => to.destroySoon()));
        }
        const upstream = connect({ ...options, host: LOOPBACK, port: target });
        forward(client, upstream, 'up');
        forward(upstream, client, 'down');
    });
    return listen(server);
}

/** @param {Link} link */
export async function relayUdp({ target, carry, tap }) {
    const sockets = new Set();
    function open(onMessage) {
        const socket = createSocket('udp4', onMessage).bind(0, LOOPBACK);
        sockets.add(socket);
        return socket;
    }
    const close = socket => sockets.delete(socket) && socket.close();
    const send = (socket, bytes, port) => carry(() => sockets.has(socket) && socket.send(bytes, port, LOOPBACK));

    const front = open((query, client) => {
        const record = tap();
        record('up', query);
        const back = open(reply => {
            record('down', reply);
            send(front, reply, client.port);
            close(back);
        });
        send(back, query, target);
    });
    await once(front, 'listening');
    return { port: front.address().port, close: () => sockets.forEach(close) };
}
