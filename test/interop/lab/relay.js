import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { listen, LOOPBACK } from './loopback';

function relayTcp({ target, carry, tap }) {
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

async function relayUdp({ target, carry, tap }) {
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

/**
 * Opens a loopback port that leads to another.
 *
 * @param {object} link
 * @param {boolean} link.udp
 * @param {number} link.target The server's port.
 * @param {(deliver: () => void) => void} [link.carry] May put a delivery off, but must keep them in order.
 * @param {() => (direction: 'up' | 'down', bytes: Buffer) => void} [link.tap] Starts the record of one contact.
 * @returns {Promise<{ port: number, close(): unknown }>}
 */
export function openRelay({ udp, target, carry = deliver => deliver(), tap = () => () => {} }) {
    return (udp ? relayUdp : relayTcp)({ target, carry, tap });
}
