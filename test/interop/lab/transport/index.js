import { randomInt, X509Certificate } from 'node:crypto';

import { isAnswer } from '~/dns/client/reply';
import { decodeMessage, encodeQuery } from '~/dns/codec';
import { Failure } from '~/dns/failure';

import { createHttp } from './http';
import { call, createSockets, streamOf } from './sockets';

const chainFrom = certificate => (certificate ? [certificate, ...chainFrom(certificate.issuerCertificate)] : []);

/**
 * The app's Transport on Node's sockets. It also has `openSockets()`, which leaves out the HTTP/2 connections kept for
 * reuse, and `closeIdle()`, which drops those.
 *
 * @param {{ system: string, user?: string }} options.roots PEM: the roots that the phone came with, and an installed one.
 * @returns {import('~/services/transport').Transport}
 */
export function createNodeTransport({ network, system, roots, dialsHttps }) {
    const sockets = createSockets(network, Object.values(roots));
    const userRoot = roots.user && new X509Certificate(roots.user);
    const http = createHttp(sockets, dialsHttps);
    const limited = work => options => call(options, signal => work(options, signal));

    return {
        dialsHttps,
        openSockets: () => sockets.count() - http.keptCount(),
        closeIdle: http.closeIdle,

        request: limited(http.request),

        connect: limited(async (peer, signal) => streamOf(await sockets.dial(peer, peer.tls && {}, signal))),

        exchange: limited(async ({ address, port, body }, signal) =>
            sockets.exchange(await network.portFor({ by: 'app', host: address, port, udp: true }), body, signal),
        ),

        inspect: limited(async (peer, signal) => {
            const socket = await sockets.dial(peer, { rejectUnauthorized: false }, signal);
            const chain = chainFrom(socket.getPeerX509Certificate());
            socket.destroy();
            return {
                chain: chain.map(({ raw }) => Uint8Array.from(raw)),
                trusted: socket.authorized,
                userRoot: Boolean(socket.authorized && userRoot && chain.at(-1).checkIssued(userRoot)),
            };
        }),

        lookup: limited(async ({ name, type }, signal) => {
            const transport = system.encrypting ? 'encrypted' : 'plain';
            const reply = decodeMessage(
                await sockets.exchange(system.port, encodeQuery({ id: randomInt(0x10000), name, type }), signal),
            );
            if (!isAnswer(reply)) throw new Failure('refused');
            return { answers: reply.answers, transport };
        }),
    };
}
