import { once } from 'node:events';
import { request as requestHttp1 } from 'node:http';
import { connect as connectHttp2 } from 'node:http2';
import { urlToHttpOptions } from 'node:url';

import { Failure } from '~/dns/failure';

function pairUp(rawHeaders) {
    const pairs = rawHeaders.flatMap((name, index) => (index % 2 ? [] : [[name.toLowerCase(), rawHeaders[index + 1]]]));
    return pairs.filter(([name]) => !name.startsWith(':'));
}

async function readBody(stream, maxBytes) {
    let bytes = Buffer.alloc(0);
    for await (const chunk of maxBytes > 0 ? stream : []) {
        bytes = Buffer.concat([bytes, chunk]);
        if (bytes.length > maxBytes) break;
    }
    return { body: Uint8Array.from(bytes.subarray(0, maxBytes)), truncated: bytes.length > maxBytes };
}

async function overHttp1(socket, url, { method, headers, body, maxBytes }, signal) {
    const request = requestHttp1({
        createConnection: () => socket,
        path: url.pathname + url.search,
        method,
        headers: { host: url.host, ...headers },
        signal,
    });
    request.on('error', () => socket.destroy()).end(body);
    try {
        const [response] = await once(request, 'response');
        return {
            status: response.statusCode,
            headers: pairUp(response.rawHeaders),
            ...(await readBody(response, maxBytes)),
        };
    } finally {
        socket.destroy();
    }
}

async function overHttp2(session, url, { method, headers, body, maxBytes }, signal) {
    const target = { ':method': method, ':authority': url.host, ':path': url.pathname + url.search };
    const stream = session.request({ ...target, ...headers }, { signal });
    const head = await new Promise((resolve, reject) => {
        stream.on('response', (fields, _, raw) => resolve({ status: fields[':status'], headers: pairUp(raw) }));
        stream.on('error', reject).on('close', () => reject(new Failure('refused')));
        stream.end(body);
    });
    return { ...head, ...(await readBody(stream, maxBytes)) };
}

/** HTTP/2 where the server offers it, on one kept connection for each origin and address, and otherwise HTTP/1.1. */
export function createHttp(sockets, dialsHttps) {
    const sessions = new Map();
    const live = () => [...sessions.keys()].filter(session => !session.closed && !session.destroyed);

    return {
        keptCount: () => live().length,
        closeIdle: () => [...sessions.keys()].forEach(session => session.destroy()),

        async request(options, signal) {
            const url = new URL(options.url);
            const secure = url.protocol === 'https:';
            const { hostname: host, port = secure ? 443 : 80 } = urlToHttpOptions(url);
            const address = secure && !dialsHttps ? undefined : options.address;
            const key = `${url.origin} ${address}`;

            const kept = live().find(session => sessions.get(session) === key);
            if (kept) return overHttp2(kept, url, options, signal);

            const socket = await sockets.dial(
                { host, port, address },
                secure && { ALPNProtocols: ['h2', 'http/1.1'] },
                signal,
            );
            if (socket.alpnProtocol !== 'h2') return overHttp1(socket, url, options, signal);

            const session = connectHttp2(url.origin, { createConnection: () => socket });
            session.on('error', () => session.destroy()).on('close', () => sessions.delete(session));
            sessions.set(session, key);
            return overHttp2(session, url, options, signal);
        },
    };
}
