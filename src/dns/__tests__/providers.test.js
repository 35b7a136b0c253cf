import fc from 'fast-check';

import { parseResolverAddress } from '../input/address';
import { hostedFilterOf, otherEndpoint, providerOf } from '../providers';
import { addressOf } from '../resolver';

const otherOf = address => otherEndpoint(parseResolverAddress(address));

describe('otherEndpoint', () => {
    test.each([
        ['https://dns.nextdns.io/ab12cd', 'ab12cd.dns.nextdns.io'],
        ['https://dns.nextdns.io/ab12cd/my%20old-phone', 'my--old-phone-ab12cd.dns.nextdns.io'],
        ['https://dns.controld.com/1a2b3c4d5e', '1a2b3c4d5e.dns.controld.com'],
        ['https://dns.controld.com/1a2b3c4d5e/my-phone', '1a2b3c4d5e-my-phone.dns.controld.com'],
        ['https://freedns.controld.com/x-hagezi-pro', 'x-hagezi-pro.freedns.controld.com'],
        ['https://d.adguard-dns.com/dns-query/9f8e7d6c', '9f8e7d6c.d.adguard-dns.com'],
        ['https://k3j4h5g6f7.cloudflare-gateway.com/dns-query', 'k3j4h5g6f7.cloudflare-gateway.com'],
    ])('%s and %s give each other', (url, serverName) => {
        expect(otherOf(url)).toEqual({ protocol: 'dot', serverName, port: 853, bootstrapIps: [] });
        expect(otherOf(serverName)).toEqual({ protocol: 'doh', url, bootstrapIps: [] });
    });

    test.each([
        ['https://dns.nextdns.io/AB12cd/', 'ab12cd.dns.nextdns.io'],
        ['https://apple.dns.nextdns.io/ab12cd', 'ab12cd.dns.nextdns.io'],
        ['https://dns.nextdns.io/ab12cd/Sam’s Phone', 'sams--phone-ab12cd.dns.nextdns.io'],
        ['https://dns.nextdns.io/ab12cd/手机', 'ab12cd.dns.nextdns.io'],
        [`https://dns.nextdns.io/ab12cd/${'x'.repeat(80)}`, `${'x'.repeat(56)}-ab12cd.dns.nextdns.io`],
    ])('%s gives %s', (url, serverName) => {
        expect(otherOf(url).serverName).toBe(serverName);
    });

    test('no device name changes the profile or spoils the hostname', () => {
        const bases = fc.constantFrom('https://dns.nextdns.io', 'https://dns.controld.com');
        const keepsProfile = (base, device) => {
            const derived = otherEndpoint({ protocol: 'doh', url: `${base}/ab12cd/${encodeURIComponent(device)}` });
            expect(parseResolverAddress(derived.serverName)).toEqual(derived);
            expect(hostedFilterOf(addressOf(derived)).accountId).toBe('ab12cd');
        };
        fc.assert(fc.property(bases, fc.string({ maxLength: 90, size: 'max' }), keepsProfile), { seed: 1 });
    });

    test.each([
        'https://dns.example.net/dns-query',
        'dot.example.org',
        'https://dns.nextdns.io/dns-query',
        'dns.nextdns.io',
        'https://dns.nextdns.io:8443/ab12cd',
        'https://dns.nextdns.io/ab12cd?k=1',
        'ab12cd.dns.nextdns.io:8853',
        'https://dns.nextdns.io.example.net/ab12cd',
        'ab12cd.dns.nextdns.io.example.net',
    ])('cannot be known for %s', address => {
        expect(otherOf(address)).toBeNull();
    });

    test('bootstrap IPs carry over only to the same host', () => {
        expect(otherOf('192.0.2.53#ab12cd.dns.nextdns.io').bootstrapIps).toEqual([]);
        expect(otherOf('192.0.2.53#k3j4h5g6f7.cloudflare-gateway.com').bootstrapIps).toEqual(['192.0.2.53']);
    });
});

test.each([
    ['https://dns.nextdns.io:443/AB12cd/Phone?dns=AAAB', 'NextDNS', 'ab12cd', 'ab12cd'],
    ['dns.nextdns.io/ab12cd', 'NextDNS', 'ab12cd', 'ab12cd'],
    ['Phone-AB12cd.dns.nextdns.io.', 'NextDNS', 'ab12cd', 'ab12cd'],
    ['ab12cd.dns1.nextdns.io', 'NextDNS', 'ab12cd', 'ab12cd'],
    ['https://anycast.dns2.nextdns.io/ab12cd', 'NextDNS', 'ab12cd', 'ab12cd'],
    ['https://dns.nextdns.io/', 'NextDNS', null, null],
    ['firefox.dns.nextdns.io', 'NextDNS', null, null],
    ['https://d.adguard-dns.com/dns-query', 'AdGuard DNS', null, null],
    ['p2.freedns.controld.com:853', 'Control D Free', 'p2', null],
])('%s is %s, with profile %s and account %s', (address, name, profileId, accountId) => {
    expect(hostedFilterOf(address)).toMatchObject({ service: { name }, profileId, accountId });
});

test('a provider is found by whole labels', () => {
    expect(providerOf('dns.quad9.net').name).toBe('Quad9');
    expect(providerOf('one.one.one.one').name).toBe('Cloudflare');
    expect(providerOf('notquad9.net')).toBeNull();
});
