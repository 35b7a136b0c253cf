import { X509Certificate } from 'node:crypto';

import { transport } from '~/services/transport';

import { freePorts, LOOPBACK } from '../../interop/lab/loopback';
import { harness, kotlin } from './harness';
import { echo, HOST, LIMITS, serveTcp, serveTls, serveUdp, silence, stopServers } from './servers';

// The app's own binding, with the compiled Kotlin where the phone's module would be.
jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('~/services/native', () => ({ native: require('./harness').kotlin }));

const BRIEFLY = { timeoutMs: 200 };

const issue = (hosts, options) => harness.authorities.system.issue(hosts, options);
const failsWith = (code, call) => expect(call).rejects.toMatchObject({ code });

async function readToEnd(stream) {
    const chunks = [];
    for (let chunk; (chunk = await stream.read(LIMITS));) chunks.push(chunk);
    stream.close();
    return Buffer.concat(chunks).toString();
}

afterEach(stopServers);

describe.each([
    ['TCP', serveTcp],
    ['TLS', async handle => serveTls(await issue([HOST]), handle)],
])('a %s stream', (_, serve) => {
    test('carries large and overlapping writes in order, and then its end', async () => {
        const parts = ['a'.repeat(200_000), ...'bcdefghij', '.'];
        const echoToFullStop = socket =>
            socket.on('data', data => (data.includes('.') ? socket.end(data) : socket.write(data)));
        const stream = await transport.connect(await serve(echoToFullStop));
        const [text] = await Promise.all([readToEnd(stream), ...parts.map(part => stream.write(Buffer.from(part), LIMITS))]);
        expect(text).toBe(parts.join(''));
    });

    test('closes when a read times out', async () => {
        const stream = await transport.connect(await serve(silence));
        await failsWith('timeout', stream.read(BRIEFLY));
        await failsWith('refused', stream.write(Uint8Array.of(1), LIMITS));
    });

    test.each([
        ['is closed', stream => stream.close()],
        ['outlives the module', () => kotlin.closeAll()],
    ])('cancels a waiting read when it %s', async (how, close) => {
        const stream = await transport.connect(await serve(silence));
        await Promise.all([failsWith('cancelled', stream.read(LIMITS)), close(stream)]);
    });

    test('is not held up by others that are waiting', async () => {
        const peer = await serve(echo);
        const [stream, ...idle] = await Promise.all(Array.from({ length: 20 }, () => transport.connect(peer)));
        const reads = idle.map(each => failsWith('cancelled', each.read(LIMITS)));
        await stream.write(Uint8Array.of(7), LIMITS);
        expect([...(await stream.read(LIMITS))]).toEqual([7]);
        await Promise.all([kotlin.closeAll(), ...reads]);
    });
});

describe('certificates', () => {
    test('the name goes out as SNI while an address is dialled, and an IP address does not', async () => {
        const peer = await serveTls(await issue([HOST, LOOPBACK]), socket => socket.end(`${socket.servername}`));
        expect(await readToEnd(await transport.connect(peer))).toBe(HOST);
        expect(await readToEnd(await transport.connect({ ...peer, host: LOOPBACK }))).toBe('false');
    });

    test('a good chain is shown as it was sent, each time', async () => {
        const peer = await serveTls(await issue([HOST]));
        const { chain, ...trust } = await transport.inspect(peer);
        expect(trust).toEqual({ trusted: true, userRoot: false });
        expect(chain.map(der => new X509Certificate(der).subject)).toEqual([
            `CN=${HOST}`,
            'O=System\nCN=System Intermediate',
        ]);
        expect((await transport.inspect(peer)).chain).toEqual(chain);
    });

    test.each([
        ['for another name', () => issue(['other.lab.test']), 2, false],
        ['for the dialled address alone', () => issue([LOOPBACK]), 2, false],
        ['that has expired', () => issue([HOST], { daysLeft: -1 }), 2, false],
        ['that signs itself', () => issue([HOST], { selfSigned: true }), 1, false],
        ['from a root that the user added', () => harness.authorities.user.issue([HOST]), 2, true],
    ])('one %s is recorded, and never accepted', async (_, make, length, userRoot) => {
        const accepted = jest.fn();
        const peer = await serveTls(await make(), accepted);
        await failsWith('tls', transport.connect(peer));
        const { chain, ...trust } = await transport.inspect(peer);
        expect({ length: chain.length, ...trust }).toEqual({ length, trusted: false, userRoot });
        expect(accepted).not.toHaveBeenCalled();
    });
});

describe.each(['connect', 'inspect'])('%s', call => {
    const dial = options => transport[call]({ ...options, tls: true });

    test('is refused by a closed port, and by a name that does not resolve', async () => {
        const [port] = await freePorts(1);
        await failsWith('refused', dial({ host: HOST, address: LOOPBACK, port, ...LIMITS }));
        await failsWith('refused', dial({ host: HOST, port, ...LIMITS }));
    });

    test('times out on a silent server', async () => {
        await failsWith('timeout', dial({ ...(await serveTcp(silence)), ...BRIEFLY }));
    });

    test('fails on a server that does not speak TLS', async () => {
        await failsWith('tls', dial(await serveTcp(socket => socket.write('HTTP/1.1 400 Bad Request\r\n\r\n'))));
    });

    test('can be cancelled during the handshake', async () => {
        const abort = new AbortController();
        await failsWith('cancelled', dial({ ...(await serveTcp(() => abort.abort())), signal: abort.signal }));
    });
});

describe('any call', () => {
    test('falls back on a name’s other family of addresses', async () => {
        const { address, ...peer } = await serveTcp(socket => socket.end('hello'));
        expect(await readToEnd(await transport.connect({ ...peer, host: 'dns.lab.test' }))).toBe('hello');
    });

    test('can be cancelled the moment it is made', async () => {
        await Promise.all([failsWith('cancelled', kotlin.hang(-1, LIMITS)), kotlin.close(-1)]);
    });

    test('meets its deadline though its thread is stuck', async () => {
        await failsWith('timeout', kotlin.hang(-2, BRIEFLY));
    });
});

describe('a UDP exchange', () => {
    test('gives the server’s datagram, and not one from elsewhere', async () => {
        const elsewhere = await serveUdp(silence);
        const { options } = await serveUdp((query, send) => {
            send('stray', elsewhere.socket);
            send(query.reverse());
        });
        expect([...(await transport.exchange(options))]).toEqual([255, 2, 1]);
    });

    test('times out on a silent server', async () => {
        await failsWith('timeout', transport.exchange({ ...(await serveUdp(silence)).options, ...BRIEFLY }));
    });

    test('is refused by a closed port', async () => {
        const { options } = await serveUdp(silence);
        await stopServers();
        await failsWith('refused', transport.exchange(options));
    });
});

test.each([
    [0, '', false],
    [4, 'hell', true],
    [5, 'hello', false],
    [9, 'hello', false],
])('an HTTP body read with maxBytes %i is %p', async (maxBytes, text, truncated) => {
    const headers = ['a=1', 'b=2'].map(value => ['set-cookie', value]);
    expect(await kotlin.httpResponse('hello', maxBytes)).toEqual({ status: 200, headers, body: btoa(text), truncated });
});

test.each([
    [{ timeoutMs: 3000 }, 1500],
    [{ timeoutMs: 3000, address: LOOPBACK }, 3000],
    [{ timeoutMs: 1 }, 1],
])('with %j, one address has %i ms to connect', async (options, expected) => {
    expect(await kotlin.connectTimeoutMs(options)).toBe(expected);
});

test('a system lookup counts as encrypted only if the link was strict throughout', async () => {
    const [strict, automatic, plain] = [{ host: HOST, active: true }, { active: true }, { active: false }];
    expect(await kotlin.transportBetween(strict, strict)).toBe('encrypted');
    expect(await kotlin.transportBetween(plain, plain)).toBe('plain');
    expect(await kotlin.transportBetween(automatic, automatic)).toBe('unknown');
    expect(await kotlin.transportBetween(strict, plain)).toBe('unknown');
    expect(await kotlin.transportBetween(null, null)).toBe('unknown');
});
