import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** The only address that the lab listens on or dials. */
export const LOOPBACK = '127.0.0.1';

/** Has a TCP, TLS or HTTP server listen on a port of the OS's choosing. `close` also drops its connections. */
export async function listen(server) {
    const sockets = new Set();
    server.on('connection', socket => sockets.add(socket.once('close', () => sockets.delete(socket))));
    await once(server.listen(0, LOOPBACK), 'listening');
    return {
        port: server.address().port,
        async close() {
            sockets.forEach(socket => socket.destroy());
            await new Promise(resolve => server.close(resolve));
        },
    };
}

/** Distinct ports on which nothing listens. */
export async function freePorts(count) {
    const servers = await Promise.all(Array.from({ length: count }, () => listen(createServer())));
    await Promise.all(servers.map(server => server.close()));
    return servers.map(({ port }) => port);
}

export async function isListening(port) {
    const socket = connect(port, LOOPBACK);
    try {
        await once(socket, 'connect');
        return true;
    } catch {
        return false;
    } finally {
        socket.destroy();
    }
}
