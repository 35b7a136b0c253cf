import { domainToASCII } from 'node:url';

import { parseDnsName, parseHostname, parseWebHost } from '../hostname';

const label = length => 'a'.repeat(length);
const LONGEST = [label(63), label(63), label(63), label(61)].join('.');

test.each([
    [' DNS.Example.NET. ', 'dns.example.net'],
    ['dns.\u200bexam\u00adple.net', 'dns.example.net'],
    ['ｄｎｓ。example．net｡', 'dns.example.net'],
    ['Bücher.example', 'xn--bcher-kva.example'],
    ['Bu\u0308cher.example', 'xn--bcher-kva.example'],
    ['My--Phone-1.example.net', 'my--phone-1.example.net'],
    ['53.2.0.192.in-addr.arpa', '53.2.0.192.in-addr.arpa'],
    ['router', 'router'],
    ['i❤\ufe0f.example', 'xn--i-7iq.example'],
    ['col·legi.cat', 'xn--collegi-xma.cat'],
    ['example.ΟΔΟΣ', domainToASCII('example.οδοσ')],
    [LONGEST, LONGEST],
])('%j is a hostname', (text, name) => {
    expect(parseHostname(text)).toBe(name);
});

test.each([
    '',
    '.',
    'dns..example.net',
    'dns example.net',
    '-dns.example.net',
    'dns-.example.net',
    'my—phone.example.net',
    'me@example.net',
    'example.net/path',
    'example.net:853',
    '192.0.2.53',
    '192.0.2.530',
    `${label(64)}.example`,
    `${label(60)}ü.example`,
    `${LONGEST}a`,
])('%j is not a hostname', text => {
    expect(parseHostname(text)).toBeNull();
});

test.each(['_dmarc.example.org', 'mia-.example', '-mia.example'])(
    '%s is a web host and a DNS name, but no hostname',
    name => {
        expect([parseHostname(name), parseWebHost(name), parseDnsName(name)]).toEqual([null, name, name]);
    },
);

test.each(['.', '*.any.example', '129.128/26.2.0.192.in-addr.arpa', 'my\\032printer\\.2._ipp._tcp.example'])(
    '%s is a DNS name only',
    name => expect([parseWebHost(name), parseDnsName(name)]).toEqual([null, name]),
);

test.each(['..', 'example,com', 'a\\256.example', 'a\\', `${label(63)}\\032.example`])('%s is no DNS name', name => {
    expect(parseDnsName(name)).toBeNull();
});

test('characters are mapped as a browser maps them', () => {
    const differing = [];
    for (let code = 0x80; code <= 0xffff; code++) {
        const name = `a${String.fromCharCode(code)}b.example`;
        const [ours, theirs] = [parseWebHost(name), domainToASCII(name)];
        if (ours && theirs && ours !== theirs) differing.push(code.toString(16));
    }
    // Versions of Node disagree on the capital ẞ. The lunate sigma ϲ becomes ς here, and σ in a browser.
    expect(differing.filter(code => code !== '1e9e')).toEqual(['3f2']);
});
