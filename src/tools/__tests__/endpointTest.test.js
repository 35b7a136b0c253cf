import { Failure } from '~/dns/failure';
import { parseResolverAddress } from '~/dns/input/address';
import { endpointOf } from '~/dns/resolver';

import { createTransport } from '../../../test/standIns/internet';
import { runEndpointTest } from '../endpointTest';

jest.useFakeTimers();

const FAILING_IPS = { '192.0.2.99': 'refused', '2001:db8::99': 'refused', '192.168.4.2': 'local_network_denied' };
const LAB_URL = 'https://lab.example.net/dns-query';

/** Tests the address on a phone whose own lookups go to the resolver at `inUse`, or else to the network's DNS. */
async function run(address, { kind = 'iphone', network = 'wifi', inUse } = {}) {
    const internet = createTransport({
        kind,
        network: () => network,
        systemResolver: () => (inUse ? parseResolverAddress(inUse) : null),
    });
    const connect = peer =>
        FAILING_IPS[peer.address] ? Promise.reject(new Failure(FAILING_IPS[peer.address])) : internet.connect(peer);
    const running = runEndpointTest({
        transport: { ...internet, connect },
        clock: { now: () => Date.now() },
        endpoint: parseResolverAddress(address),
        usesBootstrapIps: kind === 'iphone',
        resolverInUse: inUse ? { name: 'Old lab', filtering: 'none', ...parseResolverAddress(inUse) } : null,
        endpointFor: endpointOf,
    });
    await jest.runAllTimersAsync();
    const { outcome, detail } = await running;
    expect(internet.openSockets()).toBe(0);
    return `${outcome}: ${detail}`;
}

describe.each(['iphone', 'android'])('on %s', kind => {
    test.each([
        [`${LAB_URL} (192.0.2.53)`, /^pass: Answered in \d+ ms\.$/],
        [`${LAB_URL} (1.1.1.1)`, /^fail: It failed at 1\.1\.1\.1\. Wrong name/],
        ['lab.example.net (192.0.2.53, 1.1.1.1)', /^fail: It failed at 1\.1\.1\.1\. .*Correct the bootstrap IPs/],
        ['lab.example.net (192.0.2.53, 192.0.2.99)', /^fail: Nothing answered at 192\.0\.2\.99\./],
        ['lab.example.net (192.0.2.53, 2001:db8::53)', /^pass: .*2001:db8::53 could not be checked/],
        ['lab.example.net (192.168.4.2)', /^fail: .*Local Network/i],
        ['expired.example.net', /^fail: Expired/],
        ['expired.example.net (192.0.2.53)', /^fail: .*Expired/],
        ['https://self-signed.example.net/dns-query', /^fail: Self-signed/],
        ['wrong-name.example.net', /^fail: Wrong name/],
        ['closed.example.net', /^fail: .*refused.*its port/],
        ['silent.example.net', /^fail: There was no answer in time/],
        ['nonexistent.example.net', /^fail: .*no address for its name/],
        ['https://website.example.net/dns-query', /^fail: The server sent a web page/],
    ])('%s gives %s', async (address, result) => {
        expect(await run(address, { kind })).toMatch(result);
    });

    test('a resolver in use that is dead, or blocks the name, is blamed in place of the address', async () => {
        expect(await run(LAB_URL, { kind, inUse: 'closed.example.net' })).toMatch(/^skipped: Old lab, .* is failing/);
        expect(await run('ads.example.net', { kind, inUse: 'ab12cd.dns.nextdns.io' })).toMatch(
            /^skipped: Old lab, .* blocks/,
        );
    });
});

test('an IPv6 address is blamed only where another one works', async () => {
    const address = 'lab.example.net (2001:db8::53, 2001:db8::99)';
    expect(await run(address, { network: 'cellular' })).toMatch(/^fail: Nothing answered at 2001:db8::99\./);
    expect(await run(address)).toMatch(/^warn: .*Add an IPv4 address/);
});

test('a bootstrap IP lets an iPhone test a server while the resolver in use is dead', async () => {
    expect(await run('192.0.2.53#lab.example.net', { inUse: 'closed.example.net' })).toMatch(/^pass/);
});

test.each([
    'ab12cd.dns.nextdns.io',
    'https://dns.controld.com/1a2b3c4d5e',
    'p2.freedns.controld.com',
    '9f8e7d6c.d.adguard-dns.com',
    'k3j4h5g6f7.cloudflare-gateway.com',
])('the hosted filter at %s passes', async address => {
    expect(await run(address)).toMatch(/^pass/);
});
