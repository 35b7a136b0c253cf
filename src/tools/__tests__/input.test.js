import fc from 'fast-check';

import { readDomain, readPeer, readQuestion, readRecordType, readReverseQuestion, readUrl, tryReading } from '../input';

test.each([
    ['  Example.COM. ', 'example.com'],
    ['https://user:pw@Example.com:8443/a?b#c', 'example.com'],
    ['example.com:53', 'example.com'],
    ['<postmaster@example.com>', 'example.com'],
    ['“example.com”,', 'example.com'],
    ['\u200bｅｘａｍｐｌｅ。ｃｏｍ\n', 'example.com'],
    ['Bücher.example', 'xn--bcher-kva.example'],
    ['_dmarc.example.com', '_dmarc.example.com'],
    [' . ', '.'],
    ['*.any.example', '*.any.example'],
    ['https://mia-.example/post', 'mia-.example'],
    ['129.128/26.2.0.192.in-addr.arpa.', '129.128/26.2.0.192.in-addr.arpa'],
    ['example.com/26.2.0.192.in-addr.arpa', 'example.com'],
])('%j is the domain %s', (text, name) => {
    expect(readQuestion(text, { type: 'TXT' })).toMatchObject({ name, type: 'TXT', label: `${name} TXT` });
});

test.each([
    [' tlsa ', 'TLSA'],
    ['52', 'TLSA'],
    ['type52', 'TLSA'],
    ['Type 65280', 'TYPE65280'],
    ['ｍｘ', 'MX'],
])('%j is the record type %s', (text, type) => expect(readRecordType(text)).toBe(type));

test.each([
    [' 192.0.2.1. ', '192.0.2.1'],
    ['http://192.0.2.1:8080/admin', '192.0.2.1'],
    ['2001:DB8:0::1', '2001:db8::1'],
    ['[2001:db8::1]', '2001:db8::1'],
    ['[2001:db8::1]:853', '2001:db8::1'],
    ['::ffff:192.0.2.1', '192.0.2.1'],
    ['::FFFF:c000:201', '192.0.2.1'],
])('%j is the address %s', (text, ip) => expect(readReverseQuestion(text).ip).toBe(ip));

test.each([
    ['Example.com', 'example.com', 443, 'example.com'],
    ['http://example.com/page', 'example.com', 443, 'example.com'],
    ['example.com.:8443', 'example.com', 8443, 'example.com:8443'],
    ['tls://dns.example.net', 'dns.example.net', 853, 'dns.example.net:853'],
    ['[2001:db8::1]:853', '2001:db8::1', 853, '[2001:db8::1]:853'],
])('%j is the peer %s, port %d', (text, host, port, label) => expect(readPeer(text)).toMatchObject({ host, port, label }));

test.each([
    ['Example.com', 'https://example.com/'],
    ['example.com:80', 'http://example.com:80/'],
    ['HTTP://Example.com/Path?Q=1#top', 'http://example.com/Path?Q=1'],
    ['example.com?next=https://other.example/@me', 'https://example.com/?next=https://other.example/@me'],
    ['bücher.example/a b/é%20/100%', 'https://xn--bcher-kva.example/a%20b/%C3%A9%20/100%25'],
    ['2001:db8::1', 'https://[2001:db8::1]/'],
])('%j is the URL %s', (text, url) => expect(readUrl(text).url).toBe(url));

test.each([
    [' ', 'Enter a domain', readDomain],
    ['192.0.2.1', 'use Reverse DNS', readDomain],
    ['exa mple.com', 'not a valid domain', readDomain],
    ['a.com\nb.com', 'one at a time', readDomain],
    ['example.com', 'not an IP address', readReverseQuestion],
    ['1.1', 'not an IP address', readReverseQuestion],
    ['*.example.com', 'not a valid host', readPeer],
    ['sdns://AgcAAAAAAAAA', 'DNS stamp', readQuestion],
    ['AAA', 'by its name', readRecordType],
    ['65536', 'up to 65535', readRecordType],
    ['axfr', 'no zone transfers', readRecordType],
    ['252', 'no zone transfers', readRecordType],
    ['example.com:0', 'out of range', readPeer],
    ['example.com:65536', 'out of range', readPeer],
    ['file:///etc/hosts', 'Only http and https', readUrl],
    ['https://me:pw@example.com', 'password', readUrl],
    ['https://a.example/ https://b.example/', 'one at a time', readUrl],
    ['example.com/\r\nCookie: a=b', 'one at a time', readUrl],
])('%j is refused with "%s"', (text, words, read) => expect(() => read(text)).toThrow(words));

test('text past the limit is refused', () => {
    expect(() => readUrl(`example.com/${'a'.repeat(2048)}`)).toThrow('2,048 characters');
});

test('any text is either refused as invalid, or has a label that reads the same again', () => {
    const piece = fc.constantFrom('https://', 'example', '.com', '192.0.2.1', '::1', ':8443', ...'[]/?#@%. é\n\ud800');
    const text = fc.array(piece, { maxLength: 6 }).map(pieces => pieces.join(''));
    const holds = (read, typed) => {
        const { value } = tryReading(read, typed);
        return !value || read(value.label).label === value.label;
    };
    fc.assert(fc.property(fc.constantFrom(readDomain, readReverseQuestion, readPeer, readUrl), text, holds), {
        seed: 1,
        numRuns: 2000,
    });
});
