import { parseResolverAddress } from '../address';

const HASHES = [0x80 | 32, ...Array(32).fill(0xfb), 32, ...Array(32).fill(0xff)];

const field = text => [text.length, ...Buffer.from(text)];
const stampOf = (type, address, ...rest) =>
    `sdns://${Buffer.from([type, ...Array(8).fill(0), ...field(address), ...HASHES, ...rest.flatMap(field)]).toString('base64url')}`;

const doh = (url, ...bootstrapIps) => ({ protocol: 'doh', url, bootstrapIps });
const dot = (port, ...bootstrapIps) => ({ protocol: 'dot', serverName: 'dot.example.org', port, bootstrapIps });

test.each([
    [[2, '', 'DNS.example.net', '/Ab12'], doh('https://dns.example.net/Ab12')],
    [[2, '[2001:db8::53]', 'dns.example.net:8443', '/q'], doh('https://dns.example.net:8443/q', '2001:db8::53')],
    [[2, '192.0.2.53:8443', 'dns.example.net', '/q'], doh('https://dns.example.net:8443/q', '192.0.2.53')],
    [[2, '192.0.2.53', 'dns.example.net', '/q', '198.51.100.1'], doh('https://dns.example.net/q', '192.0.2.53')],
    [[3, '192.0.2.53', 'dot.example.org'], dot(853, '192.0.2.53')],
    [[3, ':8853', 'dot.example.org'], dot(8853)],
])('reads the stamp of %j', (parts, endpoint) => {
    expect(parseResolverAddress(stampOf(...parts))).toStrictEqual(endpoint);
});

test.each([
    [[0, '192.0.2.53'], 'for plain DNS'],
    [[1, '192.0.2.53'], 'for DNSCrypt'],
    [[0x81, '192.0.2.53'], 'for a relay'],
    [[2, 'nowhere', 'dns.example.net', '/q'], 'not an IP address'],
    [[2, '0.0.0.0', 'dns.example.net', '/q'], 'no address at all'],
    [[2, '', 'dns.example.net/x', '/q'], 'not a valid hostname'],
    [[2, '', 'dns.example.net', '3/q'], 'needs a path'],
])('refuses the stamp of %j: %s', (parts, words) => {
    expect(parseResolverAddress(stampOf(...parts)).error).toMatch(words);
});

test('a stamp that is cut short anywhere is incomplete', () => {
    const whole = stampOf(2, '192.0.2.53', 'dns.example.net', '/ab12cd');
    for (let length = 'sdns://'.length; length < whole.length; length++) {
        expect(parseResolverAddress(whole.slice(0, length)).error).toMatch('incomplete');
    }
});
