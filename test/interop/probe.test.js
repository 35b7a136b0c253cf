import { createSecureServer } from 'node:http2';

import { parseResolverAddress } from '~/dns/input/address';
import { PRESETS } from '~/dns/presets';
import { probe, probeByAddress } from '~/dns/probe';
import { endpointOf, peerOf } from '~/dns/resolver';

import { BROKEN_RESOLVERS, silentServer } from './brokenResolvers';
import { CLOSED, hostsOf, startLab } from './lab';

const LIMITS = { timeoutMs: 3000 };
const PASSED = { ok: true, ms: expect.any(Number) };

let lab;
jest.setTimeout(30_000);
beforeEach(async () => (lab = await startLab()));
afterEach(() => {
    expect(lab.network.revealing('example')).toEqual([]);
    expect(lab.transport.openSockets()).toBe(0);
});
afterEach(() => lab?.stop());

describe('Test, for a custom resolver', () => {
    const HOST = 'dns.home.lab.test';
    const ADDRESS = '192.0.2.53';
    const PATH = '/dns-query/Kids-a1B2';

    const tryOut = (text, bootstrapIps) => probe(lab.transport, endpointOf({ ...parseResolverAddress(text), bootstrapIps }));

    // The name has no route, so only the bootstrap IP leads there.
    beforeEach(async () => {
        const { ports } = await lab.startResolver({ identity: await lab.authority.issue([HOST]), path: PATH });
        lab.network.route([ADDRESS], 8443, ports.doh);
        lab.network.route([ADDRESS], 853, ports.dot);
        lab.network.route([ADDRESS], 8853, ports.dot);
    });

    test.each([
        [` HTTPS://DNS.Home.lab.test:8443${PATH} `, 8443],
        [HOST, 853],
        [`tls://${HOST}:8853`, 8853],
    ])('passes for "%s" with its bootstrap IP', async (text, port) => {
        expect(await tryOut(text, [ADDRESS])).toEqual(PASSED);
        expect(lab.network.contacts).toMatchObject([{ host: ADDRESS, port }]);
    });

    test('fails for a path in the wrong case, without quoting the address', async () => {
        const result = await tryOut(`https://${HOST}:8443${PATH.toLowerCase()}`, [ADDRESS]);
        expect(result).toEqual({ ok: false, code: 'refused', reached: true, message: expect.stringContaining('HTTP 404') });
        expect(result.message).not.toMatch(/a1b2|lab\.test|192/i);
    });
});

describe.each(['doh', 'dot'])('a probe over %s', protocol => {
    const endpoint = endpointOf(PRESETS[0], protocol);
    const { host, port } = peerOf(endpoint);

    test.each(BROKEN_RESOLVERS)('gives $code for $problem', async ({ inflict, code }) => {
        await inflict(lab, endpoint);
        expect(await probe(lab.transport, endpoint)).toMatchObject({ ok: false, code });
        expect(new Set(lab.network.contacts.map(contact => contact.host))).toEqual(new Set(endpoint.bootstrapIps));
    });

    test('passes when only the last address is alive', async () => {
        await lab.serve(endpoint.bootstrapIps.slice(0, -1), port, silentServer());
        expect(await probe(lab.transport, endpoint)).toEqual(PASSED);
    });

    test('fails when the resolver declines to answer', async () => {
        const { ports } = await lab.startResolver({ identity: await lab.authority.issue([host]), zones: {} });
        lab.network.route(hostsOf(endpoint), port, ports[protocol]);
        expect(await probe(lab.transport, endpoint)).toMatchObject({
            code: 'refused',
            message: expect.stringContaining('REFUSED'),
        });
    });
});

describe('DoH', () => {
    const endpoint = endpointOf(PRESETS[0], 'doh');
    const { host } = peerOf(endpoint);

    test.each([
        ['a redirect to a working resolver', 307, { location: PRESETS[5].url }, 'redirected'],
        ['a web page', 200, { 'content-type': 'text/html; charset=utf-8' }, 'web page'],
    ])('fails on %s', async (_, status, headers, words) => {
        const server = createSecureServer(await lab.authority.issue([host]), (request, response) =>
            response.writeHead(status, headers).end('<p>Sign in'),
        );
        await lab.serve(hostsOf(endpoint), 443, server);
        expect(await probe(lab.transport, endpoint)).toEqual({
            ok: false,
            code: 'refused',
            reached: true,
            message: expect.stringContaining(words),
        });
    });

    describe('on a phone that cannot dial an address for https, and cannot find the host', () => {
        function loseHost() {
            lab.network.route([host], 443, CLOSED);
            return lab.createTransport({ dialsHttps: false });
        }

        test.each(BROKEN_RESOLVERS)('still gives $code for $problem', async ({ inflict, code }) => {
            await inflict(lab, endpoint);
            expect(await probeByAddress(loseHost(), endpoint, LIMITS)).toMatchObject({ ok: false, code });
        });

        test('is still found reachable, though the probe cannot pass', async () => {
            expect(await probeByAddress(loseHost(), endpoint, LIMITS)).toEqual(PASSED);
            expect(await probe(loseHost(), endpoint)).toMatchObject({ ok: false, code: 'refused' });
        });
    });
});
