import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { Failure } from '~/dns/failure';

import { createTransport, NETWORKS } from '..';
import { projects } from '../../../../jest.config';
import { findBrokenAssumptions } from '../../../contract';
import { json, page } from '../responses';
import { framedServer } from '../wire';
import { lookUp } from '../zones';

/** The cellular network, since it has IPv6. `change` gets the honest transport, and gives the calls that replace its own. */
function transportWith(change = () => ({})) {
    const honest = createTransport({
        kind: 'android',
        network: () => NETWORKS.cellular,
        systemResolver: () => null,
        latency: 0,
    });
    return { ...honest, ...change(honest) };
}

const servingAt = (urlPart, response) => honest => ({
    request: async options => (options.url.includes(urlPart) ? response : honest.request(options)),
});

const streamingAt = (host, createServer) => honest => ({
    async connect(options) {
        if (options.host !== host) return honest.connect(options);
        const server = createServer();
        const pieces = [];
        return { write: async bytes => void pieces.push(...server(bytes)), read: async () => pieces.shift(), close() {} };
    },
});

test('every assumption holds on the stand-in internet', async () => {
    expect(await findBrokenAssumptions(transportWith())).toEqual({});
});

test.each([
    [
        'a bootstrap IP that has lost DoT',
        honest => ({
            connect: options =>
                options.address === '94.140.15.16' ? Promise.reject(new Failure('refused')) : honest.connect(options),
        }),
        ['AdGuard Family over DoT answers at the IPv4 address 94.140.15.16'],
    ],
    [
        'a resolver that has lost its filter and its check name',
        streamingAt('dns.quad9.net', () => framedServer(lookUp)),
        [
            'Quad9 over DoT is confirmed as encrypted by proto.on.quad9.net',
            'Quad9 blocks isitblocked.org, which Cloudflare finds',
        ],
    ],
    [
        'a check page that confirms everyone',
        servingAt('test.nextdns.io', json({ status: 'ok', protocol: 'DOH' })),
        ['test.nextdns.io does not confirm a lookup through Cloudflare'],
    ],
    [
        'a renamed field at GeoJS',
        servingAt('ipv4.geojs.io', json({ ip: '192.0.2.1', country_name: 'Portugal' })),
        ['ipv4.geojs.io gives the IPv4 address, its country and its operator'],
    ],
    [
        'an RDAP record without dates',
        servingAt('/domain/example.com', json({ objectClassName: 'domain' })),
        ['RDAP gives the registrar, dates, status and name servers of example.com'],
    ],
    [
        'a WHOIS server that has been retired',
        streamingAt('whois.denic.de', () => () => [new TextEncoder().encode('Use RDAP.'), null]),
        [
            'WHOIS on port 43 gives a record for denic.de',
            'WHOIS on port 43 gives none for a .de name that nobody has registered',
        ],
    ],
    [
        'a portal probe that has become a page',
        servingAt('generate_204', page(200, 'Hello')),
        ['http://cp.cloudflare.com/generate_204 answers 204'],
    ],
])('%s fails the assumptions about it, and no others', async (_, change, broken) => {
    expect(Object.keys(await findBrokenAssumptions(transportWith(change)))).toEqual(broken);
});

test('no Jest project can pick up the suite that contacts the real services', () => {
    const liveFiles = readdirSync(join(__dirname, '../../../live'));
    const patterns = projects.flatMap(({ testMatch }) => testMatch);
    expect(liveFiles).toContain('assumptions.live.js');
    expect(liveFiles.filter(name => /\.(test|spec)\.|^jest\.config/.test(name))).toEqual([]);
    expect(patterns.filter(pattern => !pattern.endsWith('.test.js'))).toEqual([]);
});
