import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { connect, isIP } from 'node:net';
import { checkServerIdentity, connect as connectTls, createSecureContext } from 'node:tls';

import { withDeadline } from '~/dns/deadline';
import { Failure } from '~/dns/failure';

import { LOOPBACK } from '../loopback';

/** Runs one call of the transport: within its limits, and with a socket's errors turned into the contract's. */
export async function call(limits, work) {
    try {
        return await withDeadline(limits, ({ signal }) => work(signal));
    } catch (error) {
        throw error instanceof Failure || !error.code ? error : new Failure('refused');
    }
}

/** Opens the app's sockets, and counts them. */
export function createSockets(network, roots) {
    const secureContext = createSecureContext({ ca: roots });
    const open = new Set();
    const track = socket => open.add(socket.once('close', () => open.delete(socket)));

    return {
        count: () => [...open].filter(socket => !socket.destroyed).length,

        /** `tls` is false, or options for Node's TLS. */
        async dial({ host, port, address = host }, tls, signal) {
            const route = await network.addressFor({ host: address, port });
            const identity = {
                servername: isIP(host) ? '' : host,
                checkServerIdentity: (_, cert) => checkServerIdentity(host, cert),
            };
            const socket = tls ? connectTls({ ...route, ...identity, secureContext, ...tls }) : connect(route);
            track(socket.setNoDelay().on('error', () => socket.destroy()));
            try {
                await once(socket, tls ? 'secureConnect' : 'connect', { signal });
                return socket;
            } catch (error) {
                socket.destroy();
                throw socket.authorizationError || error.code.startsWith('ERR_SSL') ? new Failure('tls') : error;
            }
        },

        async exchange(loopbackPort, body, signal) {
            const socket = createSocket('udp4');
            open.add(socket);
            try {
                socket.bind(0, LOOPBACK).connect(loopbackPort, LOOPBACK, () => socket.send(body));
                const [reply] = await once(socket, 'message', { signal });
                return Uint8Array.from(reply);
            } finally {
                open.delete(socket.close());
            }
        },
    };
}

/** @returns {import('~/services/transport').Stream} */
export function streamOf(socket) {
    const chunks = socket[Symbol.asyncIterator]();
    const close = () => void socket.destroy();

    async function closingOnFailure(limits, work) {
        try {
            return await call(limits, work);
        } catch (error) {
            close();
            throw error;
        }
    }

    const write = bytes =>
        new Promise((resolve, reject) => socket.write(bytes, error => (error ? reject(error) : resolve())));
    const read = () => chunks.next().then(({ done, value }) => (done ? null : Uint8Array.from(value)));
    return {
        write: (bytes, limits) => closingOnFailure(limits, () => write(bytes)),
        read: limits => closingOnFailure(limits, read),
        close,
    };
}
