import { X509Certificate } from 'node:crypto';

import { queryOnce, queryPlain } from '~/dns/client';
import { PRESETS } from '~/dns/presets';
import { probe } from '~/dns/probe';
import { endpointOf, serverOf } from '~/dns/resolver';

import { createTransport } from '..';

const LIMITS = { timeoutMs: 3000 };
const NO_SUCH_RECORD = { answers: [], transport: 'unknown' };
const [CLOUDFLARE, FAMILIES, ADGUARD, , , QUAD9] = PRESETS;

const dot = (serverName, bootstrapIps = []) => ({ protocol: 'dot', serverName, port: 853, bootstrapIps });

let transport;

function goOnline({ kind = 'iphone', network = 'wifi', using = null } = {}) {
    transport = createTransport({ kind, network: () => network, systemResolver: () => using && serverOf(using) });
}

/** Lets simulated time pass, and gives the call's result or the code that it failed with. */
async function outcome(call) {
    const settled = call.catch(error => error.code ?? error);
    await jest.advanceTimersByTimeAsync(LIMITS.timeoutMs);
    return settled;
}

const ask = (preset, name, type = 'A') => outcome(queryOnce(transport, endpointOf(preset, 'dot'), name, type, LIMITS));
const lookUp = (name, type = 'A') => outcome(transport.lookup({ name, type, ...LIMITS }));
const get = (url, options) =>
    outcome(transport.request({ url, method: 'GET', headers: {}, maxBytes: 9999, ...LIMITS, ...options }));
const texts = ({ answers }) => answers.map(({ text }) => text);

beforeEach(() => {
    jest.useFakeTimers();
    goOnline();
});

afterEach(() => expect([transport.openSockets(), jest.getTimerCount()]).toEqual([0, 0]));

describe('resolvers', () => {
    test.each(PRESETS)('$name answers over both protocols', async preset => {
        expect(await outcome(probe(transport, endpointOf(preset, 'doh')))).toMatchObject({ ok: true });
        expect(await outcome(probe(transport, endpointOf(preset, 'dot')))).toMatchObject({ ok: true });
    });

    test.each([
        ['A', 'a.root-servers.net', '198.41.0.4'],
        ['AAAA', 'example.org', '2001:db8::'],
        ['CNAME', 'www.example.co.uk', 'example.co.uk.'],
        ['MX', 'example.org', '10 mail1.example.org.'],
        ['TXT', '_dmarc.example.org', '"v=DMARC1; p=reject"'],
        ['NS', 'example.org', 'ns1.example.org.'],
        ['SOA', 'example.org', 'ns1.example.org. hostmaster.example.org.'],
        ['SRV', '_sip._tcp.example.org', '10 5 5061 sip.example.org.'],
        ['CAA', 'example.org', '0 issue "ca.example"'],
        ['PTR', '1.1.1.1.in-addr.arpa', 'one.one.one.one.'],
        ['HTTPS', 'example.org', '1 . alpn="h3,h2"'],
    ])('have %s records', async (type, name, text) => {
        expect(texts(await ask(CLOUDFLARE, name, type))[0]).toContain(text);
    });

    test('block names as their providers do', async () => {
        expect(await ask(FAMILIES, 'isitblocked.org')).toMatchObject({ answers: [{ text: '0.0.0.0' }] });
        expect(await ask(QUAD9, 'isitblocked.org')).toMatchObject({ rcode: 'NXDOMAIN', flags: ['qr', 'rd'], authority: [] });
        expect(await ask(QUAD9, 'nonexistent.org')).toMatchObject({ rcode: 'NXDOMAIN', authority: [{ type: 'SOA' }] });
        expect(texts(await ask(CLOUDFLARE, 'isitblocked.org'))).toEqual([expect.stringMatching(/^198\.51\.100\./)]);
    });

    test.each([
        [dot('silent.example.net'), 'timeout'],
        [dot('closed.example.net'), 'refused'],
        [dot('refusing.example.net'), 'refused'],
        [dot('expired.example.net'), 'tls'],
        [dot('self-signed.example.net'), 'tls'],
        [dot('wrong-name.example.net'), 'tls'],
        [dot('dns.example.net', ['1.1.1.1']), 'tls'],
        [dot('cloudflare-dns.com'), 'timeout'],
    ])('%j fails with %s, and takes the system lookup with it', async (endpoint, code) => {
        expect(await outcome(probe(transport, endpoint))).toMatchObject({ ok: false, code });
        goOnline({ using: endpoint });
        expect(await lookUp('example.org')).toEqual(code === 'timeout' ? 'timeout' : NO_SUCH_RECORD);
    });
});

describe('the system resolver', () => {
    const using = endpointOf(QUAD9, 'dot');

    test.each([
        [{}, 'plain', []],
        [{ using }, 'encrypted', ['dot.']],
        [{ using: endpointOf(CLOUDFLARE, 'doh') }, 'encrypted', []],
        [{ using, network: 'vpn' }, 'plain', []],
        [{ using, network: 'vpn', kind: 'android' }, 'encrypted', ['dot.']],
        [{ using, network: 'hijacked', kind: 'android' }, 'encrypted', ['dot.']],
        [{ using, network: { namesTransport: false } }, 'unknown', ['dot.']],
    ])('finds a check name only through its provider (%#)', async (phone, used, expected) => {
        goOnline(phone);
        const answer = await lookUp('proto.on.quad9.net', 'TXT');
        expect([(await lookUp('example.org')).transport, texts(answer)]).toEqual([used, expected]);
    });

    test('cannot use a resolver that only the app reaches', async () => {
        const endpoint = dot('app-only.example.net', ['192.0.2.1']);
        goOnline({ using: endpoint });
        expect(await outcome(probe(transport, endpoint))).toMatchObject({ ok: true });
        expect(await lookUp('example.org')).toEqual(NO_SUCH_RECORD);
        goOnline({ using: endpoint, kind: 'android' });
        expect(await lookUp('example.org')).toBe('refused');
    });

    test('answers from its cache until the TTL is over, on an iPhone only', async () => {
        const transports = async () => [
            (await lookUp('example.org')).transport,
            (await lookUp('a.root-servers.net')).transport,
        ];
        await transports();
        expect(await transports()).toEqual(['cached', 'cached']);
        jest.advanceTimersByTime(300_000);
        expect(await transports()).toEqual(['plain', 'cached']);

        goOnline({ kind: 'android' });
        await transports();
        expect(await transports()).toEqual(['plain', 'plain']);
    });

    test('is needed for https on iOS, and not on Android', async () => {
        goOnline({ using, network: 'dot-blocked' });
        expect(await get('https://example.org/', { address: '192.0.2.1' })).toBe('timeout');
        goOnline({ using, network: 'dot-blocked', kind: 'android' });
        expect(await get('https://example.org/', { address: '192.0.2.1' })).toMatchObject({ status: 200 });
    });

    test('leads to a check page that knows how its name was asked for', async () => {
        const url = 'https://abcd-dnscheck.adguard-dns.com/dnscheck/test';
        expect(await get(url)).toBe('refused');
        goOnline({ using: endpointOf(ADGUARD, 'doh') });
        expect(JSON.parse(Buffer.from((await get(url)).body))).toMatchObject({ protocol: 'doh' });
    });
});

describe('networks', () => {
    test.each([
        ['wifi', ['198.41.0.4'], []],
        [{ forgesAnswers: true }, ['10.66.0.66'], []],
        [{ rewritesNxdomain: true }, ['198.41.0.4'], ['10.66.0.66']],
    ])('%j tampers with plain DNS only as its traits say', async (network, canary, madeUp) => {
        goOnline({ network });
        const askPlain = name =>
            outcome(
                queryPlain(transport, { addresses: ['192.168.1.1'], random: { bytes: () => [0, 7] } }, name, 'A', LIMITS),
            );
        expect(texts(await askPlain('a.root-servers.net'))).toEqual(canary);
        expect(texts(await askPlain('www.qpwoeirutyalskdjfhgz.com'))).toEqual(madeUp);
    });

    test.each([
        ['wifi', 204],
        ['portal', 302],
        [{ portal: 200 }, 200],
    ])('%j answers the portal probe with %d', async (network, status) => {
        goOnline({ network });
        expect(await get('http://cp.cloudflare.com/generate_204')).toMatchObject({ status });
    });

    test.each([
        ['iphone', 'wifi', { trusted: true, userRoot: false }],
        ['iphone', 'inspected', { trusted: true, userRoot: true }],
        ['android', 'inspected', { trusted: false, userRoot: true }],
    ])('an %s on %s gets a chain that OpenSSL reads', async (kind, network, trust) => {
        goOnline({ kind, network });
        const { chain, ...rest } = await outcome(transport.inspect({ host: 'dns.quad9.net', port: 443, ...LIMITS }));
        const [leaf, intermediate] = chain.map(der => new X509Certificate(der));
        expect(rest).toEqual(trust);
        expect([leaf.checkHost('dns.quad9.net'), leaf.checkIP('2620:fe::9')]).toEqual(['dns.quad9.net', '2620:fe::9']);
        expect(leaf.issuer).toBe(intermediate.subject);
    });
});

test('every registry in the bootstrap file knows an ordinary domain, however long', async () => {
    const { services } = JSON.parse(Buffer.from((await get('https://data.iana.org/rdap/dns.json')).body));
    expect(services.flat(2)).toContain('org');
    for (const [[tld], [base]] of services) {
        expect(await get(`${base}domain/internationalredcrossmuseum.${tld}`)).toMatchObject({ status: 200 });
        expect(await get(`${base}domain/asdfghjkl.${tld}`)).toMatchObject({ status: 404 });
    }
});

test('a cancelled call frees its socket', async () => {
    const controller = new AbortController();
    const call = transport.connect({ host: 'example.org', port: 853, tls: true, ...LIMITS, signal: controller.signal });
    expect(transport.openSockets()).toBe(1);
    controller.abort();
    await expect(call).rejects.toMatchObject({ code: 'cancelled' });
});
