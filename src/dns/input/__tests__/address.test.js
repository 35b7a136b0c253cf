import fc from 'fast-check';

import samples from '../../../../test/fixtures/addresses.json';
import { addressKey, formatAddress, parseResolverAddress } from '../address';

const QUERY_URL = 'https://dns.example.net/dns-query';
const NEXTDNS_URL = 'https://dns.nextdns.io/ab12cd';
const doh = (url, ...bootstrapIps) => ({ protocol: 'doh', url, bootstrapIps });
const dot = (port, ...bootstrapIps) => ({ protocol: 'dot', serverName: 'dot.example.org', port, bootstrapIps });

test.each([
    ...samples.filter(({ result }) => result).map(({ text, result }) => [text, result]),
    [`"${QUERY_URL}",`, doh(QUERY_URL)],
    [`“${QUERY_URL}”`, doh(QUERY_URL)],
    [`(<${QUERY_URL}>).`, doh(QUERY_URL)],
    ['\ufeff\u202ahttps://dns.\u200bexample.net/dns-\u00adquery\u200d\u202c\u00a0', doh(QUERY_URL)],
    ['ｈｔｔｐｓ：／／dns。example．net：４４３/dns-query', doh(QUERY_URL)],
    ['https://dns.example.net./dns-query', doh(QUERY_URL)],
    [`${QUERY_URL}#setup`, doh(QUERY_URL)],
    [`${QUERY_URL}%7B?dns%7D`, doh(QUERY_URL)],
    [`${QUERY_URL}?id=Ab{&dns}`, doh(`${QUERY_URL}?id=Ab`)],
    [`${QUERY_URL}/?to=me@example.org&x=a%2fb+c`, doh(`${QUERY_URL}/?to=me@example.org&x=a%2fb+c`)],
    [`${QUERY_URL}/Zoë’s 100%`, doh(`${QUERY_URL}/Zo%C3%AB%E2%80%99s%20100%25`)],
    [`${QUERY_URL} (192.0.2.53, 2001:DB8::53)`, doh(QUERY_URL, '192.0.2.53', '2001:db8::53')],
    [`${QUERY_URL}/📱`, doh(`${QUERY_URL}/%F0%9F%93%B1`)],
    [`<${QUERY_URL}>\n192.0.2.53`, doh(QUERY_URL, '192.0.2.53')],
    ['https://[2001:DB8:0::53]:08443/q', doh('https://[2001:db8::53]:8443/q')],
    ['`dot.example.org`', dot(853)],
    ['dot。example。org,', dot(853)],
    ['tls://dot.example.org/', dot(853)],
    ['dot.example.org@8853', dot(8853)],
    ['dot.example.org (192.0.2.53)', dot(853, '192.0.2.53')],
    ['192.0.2.53@853#dot.example.org', dot(853, '192.0.2.53')],
    ['192.0.2.53:8853#dot.example.org', dot(8853, '192.0.2.53')],
    ['2001:db8::853#dot.example.org', dot(853, '2001:db8::853')],
    ['[2001:db8::53]:8853#dot.example.org', dot(8853, '2001:db8::53')],
    ['DNS=192.0.2.53#dot.example.org', dot(853, '192.0.2.53')],
    ['  forward-addr: 2001:db8::53@853#dot.example.org', dot(853, '2001:db8::53')],
    ['dot.example.org (192.0.2.53:853, [2001:db8::53]:853)', dot(853, '192.0.2.53', '2001:db8::53')],
    ['https://my.nextdns.io/AB12cd/setup', doh(NEXTDNS_URL)],
    ['my.nextdns.io/ab12cd', doh(NEXTDNS_URL)],
    ['dns.nextdns.io/ab12cd', doh(NEXTDNS_URL)],
    [`${NEXTDNS_URL}/Kid Tablet`, doh(`${NEXTDNS_URL}/Kid%20Tablet`)],
    ['https://ab12cd.dns.nextdns.io/', { ...dot(853), serverName: 'ab12cd.dns.nextdns.io' }],
    ['1.2.3.io', { ...dot(853), serverName: '1.2.3.io' }],
])('reads %j', (text, endpoint) => {
    expect(parseResolverAddress(text)).toStrictEqual(endpoint);
});

test.each([
    ...samples.filter(({ refusal }) => refusal).map(({ text, refusal }) => [text, refusal.replace(/^(it|a) /, '')]),
    ['"\u200b"', 'an address is needed'],
    ['HTTP://dns.example.net/dns-query', 'must use https'],
    ['https://dns.example.net?id=ab12cd', 'needs a path'],
    ['https://dns.example.net#/setup', 'needs a path'],
    ['https:/dns.example.net/dns-query', 'start it with https://'],
    ['https:///dns-query', 'not a valid hostname'],
    ['https://192.0.2.530/dns-query', 'mistyped IP'],
    ['https://dns.example.net\\other.example/q', 'not a valid hostname'],
    ['https://dns.example.net:0/q', 'out of range'],
    ['https://dns.example.net/<your-id>', 'your own value'],
    [`${QUERY_URL} (192.0.2.530)`, 'in brackets'],
    [`${QUERY_URL}.`, 'ends in punctuation'],
    [`${QUERY_URL} ${QUERY_URL}`, 'one address'],
    [`${QUERY_URL}${QUERY_URL}`, 'one address'],
    [`${QUERY_URL}\ndot.example.org`, 'one address'],
    [`${QUERY_URL} dot.example.org`, 'one address'],
    ['tls://[2001:db8::53]:853', 'not an IP address'],
    ['192.0.2.53#5335', 'not an IP address'],
    ['192.0.2.53#dot example.org', 'not a valid hostname'],
    ['dot.example.org#other.example.org', 'not a valid hostname'],
    ['dot.example.org:65536', 'out of range'],
    ['tls://dot.example.org/ab12cd', 'a DoT name has no path'],
    ['udp://192.0.2.53', 'only DoH and DoT'],
    [' “123456” ', 'profile id'],
    ['ABCDEF', 'profile id'],
    ['https://my.nextdns.io/signup', 'no profile id'],
    ['https://dns.nextdns.io', 'no profile id'],
    ['192.168.1', 'mistyped IP'],
    ['192,168.1.1:853', 'mistyped IP'],
    ['ab12cd.dns.nextdns.io Copy', 'other text after'],
    [`${NEXTDNS_URL}/ Copy`, 'other text after'],
    ['https://d.adguard-dns.com/dns-query/9f8e7d6c Copy', 'other text after'],
    [`${QUERY_URL} Copy`, 'other text after'],
    ['dot.example.org (192.0.2.53:53)', 'port 53, but this resolver uses port 853'],
    ['0.0.0.0#dot.example.org', 'no address at all'],
    ['https://[ff02::1]/dns-query', 'multicast'],
])('refuses %j: %s', (text, words) => {
    expect(parseResolverAddress(text)).toStrictEqual({ error: expect.stringMatching(new RegExp(words, 'i')) });
});

test('a hosted profile has one key over both protocols, and other servers do not', () => {
    const keyOf = text => addressKey(parseResolverAddress(text));
    expect(keyOf(NEXTDNS_URL)).toBe(keyOf('192.0.2.53#ab12cd.dns.nextdns.io'));
    expect(keyOf(QUERY_URL)).not.toBe(keyOf('dns.example.net'));
});

test('takes 2,048 characters and no more, counting escapes', () => {
    const longest = `${QUERY_URL}/`.padEnd(2048, 'a');
    expect(parseResolverAddress(` ${longest}\n`)).toEqual(doh(longest));
    expect(parseResolverAddress(`${longest}a`).error).toMatch('2,048');
    expect(parseResolverAddress(longest.replace(/a$/, 'é')).error).toMatch('2,048');
});

test('any text is refused, or gives an address that parses to itself and that a URL parser reads the same way', () => {
    const start = fc.constantFrom('', 'tls://', 'https://', 'https://dns.example.net', `${QUERY_URL}/`, '192.0.2.53#');
    const piece = fc.constantFrom(...'aZ9é/?#@:%[]{}()<>"\\ -\n。\u200b', '\ud83d', '%2f', 'dns.example', '::1', ':853');
    const text = fc.tuple(start, fc.array(piece, { maxLength: 6 })).map(parts => parts.flat().join(''));

    fc.assert(
        fc.property(text, typed => {
            const endpoint = parseResolverAddress(typed);
            fc.pre(!endpoint.error);
            expect(parseResolverAddress(formatAddress(endpoint))).toEqual({ ...endpoint, bootstrapIps: [] });
            if (endpoint.url) expect(new URL(endpoint.url).href).toBe(endpoint.url);
        }),
        { seed: 853, numRuns: 2000 },
    );
});
