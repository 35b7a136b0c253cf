import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { createServer as createTcpServer } from 'node:net';
import { createServer as createTlsServer } from 'node:tls';

import { listen, LOOPBACK } from '../../interop/lab/loopback';

export const LIMITS = { timeoutMs: 20_000 };

/** A name that does not resolve, so a call that reaches it has dialled the address that it was given. */
export const HOST = 'unlisted.lab.test';

const endings = [];

/** Stops the servers, but only once the Kotlin side has closed each of its connections. A leak makes this time out. */
export const stopServers = () => Promise.all(endings.splice(0).map(end => end()));

async function serve(server, tls) {
    const hangUps = [];
    server.on('connection', socket => hangUps.push(new Promise(resolve => socket.once('close', resolve))));
    const { port, close } = await listen(server);
    endings.push(() => Promise.all(hangUps).then(close));
    return { host: HOST, address: LOOPBACK, port, tls, ...LIMITS };
}

const handledBy = handle => socket => handle(socket.on('error', () => {}).resume());

export const echo = socket => socket.pipe(socket);

export const silence = () => {};

/** These resolve with the options that reach the server. */
export const serveTcp = handle => serve(createTcpServer(handledBy(handle)), false);

export const serveTls = (identity, handle = echo) => serve(createTlsServer(identity, handledBy(handle)), true);

export async function serveUdp(handle) {
    const socket = createSocket('udp4', (query, { port }) =>
        handle(query, (reply, from = socket) => from.send(reply, port, LOOPBACK)),
    );
    await once(socket.bind(0, LOOPBACK), 'listening');
    endings.push(() => socket.close());
    return {
        socket,
        options: { address: LOOPBACK, port: socket.address().port, body: Uint8Array.of(1, 2, 255), ...LIMITS },
    };
}
