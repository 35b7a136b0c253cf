import { X509Certificate } from 'node:crypto';
import { createServer as createHttpServer } from 'node:http';
import { createSecureServer } from 'node:http2';
import { createServer as createHttpsServer } from 'node:https';
import { createServer as createTcpServer } from 'node:net';
import { createServer as createTlsServer } from 'node:tls';

import { startLab } from './lab';

// The other tests in this folder prove something only while the lab's transport keeps the phones' contract.

const LIMITS = { timeoutMs: 10_000 };
const SITE = 'site.lab.test';

let lab;
jest.setTimeout(30_000);
beforeAll(async () => (lab = await startLab()));
afterEach(() => expect(lab.transport.openSockets()).toBe(0));
afterAll(() => lab?.stop());

describe.each([
    ['HTTP/2', 'https', 443, createSecureServer],
    ['HTTP/1.1 over TLS', 'https', 8443, createHttpsServer],
    ['plain HTTP', 'http', 80, createHttpServer],
])('a request over %s', (_, scheme, port, createServer) => {
    const get = maxBytes =>
        lab.transport.request({ url: `${scheme}://${SITE}:${port}/a?b`, method: 'GET', headers: {}, maxBytes, ...LIMITS });

    beforeAll(async () => {
        const redirect = (request, response) =>
            response.writeHead(302, { Location: '/next', 'Set-Cookie': ['a=1', 'b=2'] }).end(request.url);
        await lab.serve([SITE], port, createServer(await lab.authority.issue([SITE]), redirect));
    });

    test('follows no redirect and keeps repeated headers', async () => {
        const { status, headers } = await get(0);
        expect(status).toBe(302);
        expect(headers.filter(([name]) => name === 'set-cookie').map(([, value]) => value)).toEqual(['a=1', 'b=2']);
    });

    test.each([
        [0, '', false],
        [3, '/a?', true],
        [4, '/a?b', false],
    ])('reads at most %i bytes', async (maxBytes, text, truncated) => {
        const response = await get(maxBytes);
        expect([Buffer.from(response.body).toString(), response.truncated]).toEqual([text, truncated]);
    });
});

test('a stream reads null once the peer has closed', async () => {
    await lab.serve(
        [SITE],
        43,
        createTcpServer(socket => socket.on('data', bytes => socket.end(bytes))),
    );
    const stream = await lab.transport.connect({ host: SITE, port: 43, tls: false, ...LIMITS });
    await stream.write(Uint8Array.of(7), LIMITS);
    expect([await stream.read(LIMITS), await stream.read(LIMITS)]).toEqual([Uint8Array.of(7), null]);
    stream.close();
});

test.each([
    ['a good', () => lab.authority.issue([SITE]), { length: 2, trusted: true, userRoot: false }],
    ['an expired', () => lab.authority.issue([SITE], { daysLeft: -1 }), { length: 2, trusted: false, userRoot: false }],
    [
        'a self-signed',
        () => lab.authority.issue([SITE], { selfSigned: true }),
        { length: 1, trusted: false, userRoot: false },
    ],
    ['another host’s', () => lab.authority.issue(['other.lab.test']), { length: 2, trusted: false, userRoot: false }],
    ['an installed CA’s', () => lab.userAuthority.issue([SITE]), { length: 2, trusted: true, userRoot: true }],
])('inspecting %s certificate', async (_, issue, expected) => {
    const identity = await issue();
    await lab.serve([SITE], 853, createTlsServer(identity));
    const { chain, ...trust } = await lab.transport.inspect({ host: SITE, port: 853, ...LIMITS });
    expect({ length: chain.length, ...trust }).toEqual(expected);
    expect(Buffer.from(chain[0])).toEqual(new X509Certificate(identity.cert).raw);
});

test('a lookup goes through the system resolver, which names its transport', async () => {
    const lookUp = name => lab.transport.lookup({ name, type: 'A', ...LIMITS });
    expect(await lookUp('www.lab.test')).toMatchObject({ answers: [{ text: '192.0.2.1' }], transport: 'plain' });
    await lab.system.use({ protocol: 'dot', serverName: 'dns.quad9.net', bootstrapIps: [] });
    expect(await lookUp('missing.lab.test')).toEqual({ answers: [], transport: 'encrypted' });
});

test('a host with no route is refused', async () => {
    const connecting = lab.transport.connect({ host: 'nowhere.lab.test', port: 853, tls: true, ...LIMITS });
    await expect(connecting).rejects.toMatchObject({ code: 'refused' });
});
