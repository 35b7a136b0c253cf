import { Platform } from 'react-native';
import { fromByteArray, toByteArray } from 'base64-js';

import { isAnswer } from '~/dns/client/reply';
import { decodeMessage, typeCode } from '~/dns/codec';
import { Failure, failureFrom, isNativeFailure } from '~/dns/failure';

import { native } from './native';

/**
 * @typedef {object} Limits What every call takes. It settles once, frees its socket, and rejects with the code `timeout`,
 *     `tls`, `refused` (which includes a name that does not resolve), `local_network_denied` or `cancelled`.
 *     Error messages name no host or URL.
 * @property {number} timeoutMs For the whole call.
 * @property {AbortSignal} [signal]
 *
 * @typedef {object} Peer
 * @property {string} host The name, or IP address without brackets, that a certificate is checked against.
 * @property {number} port
 * @property {string} [address] An IP address to dial, so that the call works while the phone's DNS is dead.
 *
 * @typedef {object} HttpRequest Sent over HTTP/2 where the server has it, with no redirects, cookies or cache. Requests to
 *     one origin and address share a connection.
 * @property {string} url
 * @property {'GET' | 'POST'} method
 * @property {Record<string, string>} headers
 * @property {Uint8Array} [body]
 * @property {number} maxBytes The most of the body to read. With 0, the call ends at the headers.
 * @property {string} [address] An IP address to dial. For https it is honoured only where `dialsHttps` is true.
 * @property {boolean} [overWifi] Use Wi-Fi if it is attached, even while the OS prefers cellular.
 *
 * @typedef {object} HttpResponse
 * @property {number} status
 * @property {[string, string][]} headers Names are in lower case, and may repeat.
 * @property {Uint8Array} body
 * @property {boolean} truncated The body went on past `maxBytes`. False when `maxBytes` is 0.
 *
 * @typedef {object} Stream A call on it that fails also closes it.
 * @property {(bytes: Uint8Array, limits: Limits) => Promise<void>} write
 * @property {(limits: Limits) => Promise<Uint8Array | null>} read Whatever has arrived, or null once the peer has closed.
 * @property {() => void} close Safe to repeat.
 *
 * @typedef {object} PeerChain
 * @property {Uint8Array[]} chain DER, leaf first, as the server sent it. An invalid chain is recorded, never accepted.
 * @property {boolean} trusted Whether the OS trusts the chain for this host.
 * @property {boolean} userRoot The chain leads to a root that the user or an administrator installed.
 *
 * @typedef {object} SystemAnswer
 * @property {{ type: string, text: string }[]} answers Written as the codec writes them, and empty when the name or the
 *     record does not exist, which is also what iOS says when its resolver fails.
 * @property {'encrypted' | 'plain' | 'unknown' | 'cached'} transport What the OS says it used. Android never answers from its
 *     cache, and iOS names a transport only for an A lookup that finds an address.
 *
 * @typedef {object} Transport
 * @property {boolean} dialsHttps Whether an https request can dial a given address. iOS always looks the host up itself.
 * @property {(options: HttpRequest & Limits) => Promise<HttpResponse>} request
 * @property {(options: Peer & { tls: boolean } & Limits) => Promise<Stream>} connect The limits cover connecting only.
 * @property {(options: { address: string, port: number, body: Uint8Array } & Limits) => Promise<Uint8Array>} exchange
 *     Sends one UDP datagram, over Wi-Fi if it is attached, and returns the first that comes back from that address.
 * @property {(options: Peer & Limits) => Promise<PeerChain>} inspect
 * @property {(options: { name: string, type: string } & Limits) => Promise<SystemAnswer>} lookup Asks the system
 *     resolver, as any other app would, and sends nothing to the host that it finds.
 */

let lastId = 0;

/** Runs one native call on the socket called `id`. Aborting closes that socket, which settles the call. */
async function call(id, signal, start) {
    const close = () => native.close(id);
    if (signal?.aborted) {
        close();
        throw new Failure('cancelled');
    }
    signal?.addEventListener('abort', close);
    try {
        return await start();
    } catch (error) {
        if (!isNativeFailure(error)) throw error;
        // A native message may quote the host, which can hold an account id, so it is never the one that is shown.
        throw failureFrom(error, signal?.aborted ? 'cancelled' : error.code);
    } finally {
        signal?.removeEventListener('abort', close);
    }
}

/** Starts a native call on a socket of its own, and parses its result. */
async function open({ signal, body, timeoutMs, ...options }, start, id = ++lastId) {
    const json = JSON.stringify({ ...options, timeoutMs: Math.ceil(timeoutMs), body: body && fromByteArray(body) });
    return JSON.parse(await call(id, signal, () => start(id, json)));
}

/** @type {Transport} */
export const transport = {
    dialsHttps: Platform.OS === 'android',

    async request(options) {
        const response = await open(options, (id, json) => native.request(id, json));
        return { ...response, body: toByteArray(response.body) };
    },

    async connect(options) {
        const id = ++lastId;
        await open(options, (_, json) => native.connect(id, json), id);
        return {
            write: (bytes, { timeoutMs, signal }) =>
                call(id, signal, () => native.write(id, fromByteArray(bytes), Math.ceil(timeoutMs))),
            async read({ timeoutMs, signal }) {
                const chunk = await call(id, signal, () => native.read(id, Math.ceil(timeoutMs)));
                return chunk === '' ? null : toByteArray(chunk);
            },
            close: () => void native.close(id),
        };
    },

    async exchange(options) {
        const { body } = await open(options, (id, json) => native.exchange(id, json));
        return toByteArray(body);
    },

    async inspect(options) {
        const peer = await open(options, (id, json) => native.inspect(id, json));
        return { ...peer, chain: peer.chain.map(toByteArray) };
    },

    async lookup({ type, ...options }) {
        const { reply, ...answer } = await open({ ...options, type: typeCode(type) }, (id, json) => native.lookup(id, json));
        const message = decodeMessage(toByteArray(reply));
        if (!isAnswer(message)) throw new Failure('refused');
        return { ...answer, answers: message.answers };
    },
};
