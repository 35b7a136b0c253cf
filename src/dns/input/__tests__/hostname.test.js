import { parseHostname } from '../hostname';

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

test('underscores are taken only when asked for', () => {
    expect(parseHostname('_dmarc.example.org')).toBeNull();
    expect(parseHostname('_DMARC.example.org', { underscores: true })).toBe('_dmarc.example.org');
});
