import { parseDomainList } from '../domainList';

test.each([
    'shop.example.org',
    '  SHOP.Example.ORG. ',
    '*.shop.example.org',
    '.shop.example.org',
    'https://shop.example.org',
    'HTTPS://mia:secret@shop.example.org.:8443/map/@1,2;x_(y)?next=https://other.example#top',
    'shop.example.org/basket',
    '//shop.example.org',
    'mailto:help@shop.example.org',
    '“shop.example.org”.',
    '<https://shop.example.org/>',
    '\u200eshop.exam\u00adple.org\u200b',
    'ｓｈｏｐ。ｅｘａｍｐｌｅ。ｏｒｇ',
    'shop.example.org, SHOP.example.org.',
])('%j is one domain', text => {
    expect(parseDomainList(text)).toEqual({ domains: ['shop.example.org'] });
});

test.each([
    'a.org b.org',
    'a.org,b.org,',
    'a.org; b.org',
    'a.org\r\nb.org\r\n',
    'a.org\tb.org',
    'a.org\u00a0b.org',
    'a.org，b.org',
    '["a.org","b.org"]',
    '- a.org\n- *.b.org',
    '1. a.org 2. b.org',
    'https://a.org/x,y https://b.org/',
    'https://a.org/x,https://b.org/',
    '"https://a.org/","https://b.org/"',
])('%j is two', text => {
    expect(parseDomainList(text)).toEqual({ domains: ['a.org', 'b.org'] });
});

test.each([
    ['https://BÜCHER.example/neu', 'xn--bcher-kva.example'],
    ['bu\u0308cher.example', 'xn--bcher-kva.example'],
    ['*.Corp', 'corp'],
])('%j is %s', (text, domain) => {
    expect(parseDomainList(text)).toEqual({ domains: [domain] });
});

test.each([
    ['', 'Enter a domain'],
    [' , * . *. ', 'Enter a domain'],
    ['a.org 192.168.1.5', '“192.168.1.5” is an IP address'],
    ['http://[2001:db8::1]:8080/', '“2001:db8::1” is an IP address'],
    ['ads*.example.org', 'wildcard'],
    ['a.org b..org', '“b..org” is not a valid domain'],
    ['my bank.org', '“my” has no dot'],
    ['a'.repeat(29_000), `“${'a'.repeat(40)}…” is not a valid domain`],
    ['a.org '.repeat(6000), 'too long'],
])('a text that is not all domains is refused with the cause (%#)', (text, words) => {
    expect(parseDomainList(text)).toEqual({ error: expect.stringContaining(words) });
});
