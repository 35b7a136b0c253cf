import { PRESETS } from '../../presets';
import {
    blankDraft,
    draftOf,
    hostOverDot,
    isLocalServer,
    protocolOf,
    readEndpoint,
    readResolver,
    withAddress,
    withProtocol,
} from '../resolverDraft';

const common = { bootstrapIps: ['192.0.2.53', '2001:db8::53'], filtering: 'ads', synced: true };
const LAB = { ...common, id: 'lab', name: 'Home lab', protocol: 'doh', url: 'https://lab.example.net/~Ab%2Fc' };
const OFFICE = { ...common, id: 'office', name: 'Café', protocol: 'dot', serverName: 'dot.example.org', port: 8853 };
const ALL = [...PRESETS, LAB, OFFICE];

const NEW = { ...blankDraft({ protocol: 'doh', synced: false }), name: 'New', address: 'https://dns.example.net/q' };
const read = change => readResolver({ ...NEW, ...change }, ALL);
const edit = (resolver, change) => readResolver({ ...draftOf(resolver), ...change }, ALL, draftOf(resolver));
const someIps = count => Array.from({ length: count }, (_, index) => `192.0.2.${index + 1}`).join(' ');

test('a draft becomes tidy fields, with the IPs of the address before those of the list', () => {
    const { fields } = read({
        name: ' Kids\u00a0 tablet\u200b ',
        address: 'HTTPS://DNS.example.net/Ab (192.0.2.2)',
        bootstrap: '192.0.2.1,192.0.2.2; [2001:DB8::1]\n"192.0.2.3"，192.0.2.1 ',
    });
    expect(fields).toStrictEqual({
        name: 'Kids tablet',
        protocol: 'doh',
        url: 'https://dns.example.net/Ab',
        bootstrapIps: ['192.0.2.2', '192.0.2.1', '2001:db8::1', '192.0.2.3'],
        filtering: 'none',
        synced: false,
    });
});

test.each([LAB, OFFICE])('$name comes through its form whole', ({ id, ...fields }) => {
    expect(readResolver(draftOf({ id, ...fields }), PRESETS)).toStrictEqual({ fields });
});

test.each([
    [{}, {}],
    [{ name: 'Home lab ', address: 'HTTPS://lab.example.net/~Ab%2Fc' }, {}],
    [{ name: 'HOME LAB' }, { name: 'HOME LAB' }],
    [
        { filtering: 'none', synced: false },
        { filtering: 'none', synced: false },
    ],
    [{ bootstrap: '' }, { protocol: 'doh', url: LAB.url, bootstrapIps: [] }],
])('the edit %j saves only %j', (change, fields) => {
    expect(edit(LAB, change)).toStrictEqual({ fields: { id: 'lab', ...fields } });
});

test('a resolver whose address the form would refuse can still be renamed', () => {
    expect(edit({ ...LAB, bootstrapIps: ['0.0.0.0'] }, { name: 'Lab' })).toEqual({ fields: { id: 'lab', name: 'Lab' } });
});

test.each(['a'.repeat(40), '🏠'.repeat(40), '👨‍👩‍👧 filter'])('%s is a name', name => {
    expect(read({ name }).fields.name).toBe(name);
});

test.each([
    [{ name: ' \u200b' }, 'name', 'Give this resolver a name'],
    [{ name: 'a'.repeat(41) }, 'name', '40 characters'],
    [{ name: ' HOME LAB ' }, 'name', 'already a resolver named Home lab'],
    [{ name: 'Cafe\u0301' }, 'name', 'already a resolver named Café'],
    [{ name: 'quad9' }, 'name', 'already a resolver named Quad9'],
    [{ address: 'https://LAB.example.net:443/%7eAb%2fc#x' }, 'address', 'Home lab already uses'],
    [{ address: 'tls://DOT.example.org.:8853', protocol: 'dot' }, 'address', 'Café already uses'],
    [{ address: 'dns.quad9.net', protocol: 'dot' }, 'address', 'Quad9 already uses'],
    [{ address: 'dns.example.net' }, 'address', 'Choose DoT'],
    [{ protocol: 'dot' }, 'address', 'Choose DoH'],
    [{ bootstrap: '192.0.2.1, 192.0.2' }, 'bootstrap', '“192.0.2” is not'],
    [{ bootstrap: '0.0.0.0' }, 'bootstrap', '0.0.0.0 stands for no address'],
    [{ bootstrap: '192.0.2.1 ::' }, 'bootstrap', ':: stands for no address'],
    [{ bootstrap: '224.0.0.1' }, 'bootstrap', '224.0.0.1 is a multicast address'],
    [{ bootstrap: '::ffff:255.255.255.255' }, 'bootstrap', 'is the broadcast address'],
    [{ bootstrap: 'fe80::1' }, 'bootstrap', 'link-local'],
    [{ bootstrap: '192.0.2.1:53' }, 'bootstrap', 'uses port 443'],
    [{ bootstrap: someIps(9) }, 'bootstrap', '8 bootstrap IPs'],
    [{ bootstrap: someIps(8), address: `${NEW.address} (192.0.2.53)` }, 'bootstrap', '8 bootstrap IPs'],
])('%j is refused at its %s', (change, field, words) => {
    expect(read(change)).toEqual({ errors: { [field]: expect.stringContaining(words) } });
});

test.each([
    { address: 'https://lab.example.net/~ab%2Fc' },
    { address: 'https://lab.example.net/~Ab/c' },
    { address: 'dot.example.org', protocol: 'dot' },
    { bootstrap: someIps(8) },
])('%j is taken', change => {
    expect(read(change).errors).toBeUndefined();
});

test('every error is reported at once', () => {
    const error = expect.any(String);
    expect(read({ name: '', address: '', bootstrap: 'x' }).errors).toEqual({
        name: error,
        address: error,
        bootstrap: error,
    });
});

test('a duplicate that came by sync can be renamed, but not to another name in use', () => {
    const twin = { ...LAB, id: 'twin' };
    const rename = name => edit(twin, { name });
    expect(rename('Home lab 2').fields).toEqual({ id: 'twin', name: 'Home lab 2' });
    expect(rename('Café').errors.name).toMatch('already');
});

test('Test needs no name', () => {
    expect(readEndpoint({ ...NEW, name: '' })).toEqual({
        endpoint: { protocol: 'doh', url: NEW.address, bootstrapIps: [] },
    });
});

test('typing a URL letter by letter never calls for DoT', () => {
    const seen = [...NEW.address].map((_, index) => protocolOf(NEW.address.slice(0, index + 1)));
    expect(new Set(seen)).toEqual(new Set([undefined, 'doh']));
    expect(protocolOf('dot.example.org')).toBe('dot');
});

describe('a hosted filter', () => {
    const BLANK = blankDraft({ protocol: 'doh', synced: false });
    const NEXTDNS = { ...LAB, id: 'next', name: 'NextDNS', url: 'https://dns.nextdns.io/ab12cd' };

    test.each([
        ['ab12cd.dns.nextdns.io', { name: 'NextDNS 2', protocol: 'dot' }],
        ['https://dns.controld.com/1a2b3c4d5e', { name: 'My Control D' }],
        ['https://freedns.controld.com/family', { name: 'Control D Free', filtering: 'family' }],
        ['9f8e7d6c.d.adguard-dns.com', { name: 'My AdGuard DNS', protocol: 'dot' }],
        ['k3j4h5g6f7.cloudflare-gateway.com', { name: 'Cloudflare Gateway', protocol: 'dot' }],
    ])('at %s fills in %j', (address, filledIn) => {
        const draft = withAddress(BLANK, address, [...ALL, NEXTDNS]);
        expect(draft).toEqual({ ...BLANK, address, ...filledIn });
        expect(withAddress(draft, NEW.address, [...ALL, NEXTDNS])).toEqual({ ...BLANK, address: NEW.address });
    });

    test('never replaces a name or a filtering that was chosen or saved', () => {
        const address = 'p2.freedns.controld.com';
        expect(withAddress({ ...NEW, filtering: 'family' }, address, ALL)).toMatchObject({
            name: 'New',
            filtering: 'family',
        });
        expect(withAddress(draftOf(NEXTDNS), address, ALL).name).toBe('NextDNS');
    });

    test('is rewritten for the other protocol, and is the same resolver there', () => {
        const draft = withProtocol({ ...NEW, address: NEXTDNS.url, bootstrap: '192.0.2.53' }, 'dot');
        expect(draft).toEqual({ ...NEW, protocol: 'dot', address: 'ab12cd.dns.nextdns.io' });
        expect(readResolver(draft, [NEXTDNS]).errors.address).toMatch('NextDNS already uses');
        expect(withProtocol(NEW, 'dot')).toEqual({ ...NEW, protocol: 'dot' });
    });
});

test.each([
    [{ address: '192.168.4.2' }, true],
    [{ address: 'http://10.0.0.2:8080/admin' }, true],
    [{ address: 'https://[fd00::53]/dns-query' }, true],
    [{ bootstrap: '192.168.4.2' }, true],
    [{ bootstrap: '192.168.4.2 192.0.2.53' }, false],
    [{ address: '192.0.2.53' }, false],
    [{}, false],
])('%j is a local server: %s', (change, local) => {
    expect(isLocalServer({ ...NEW, ...change })).toBe(local);
});

test('only a DoH server with a name can be tried over DoT', () => {
    expect(hostOverDot(LAB)).toEqual({
        protocol: 'dot',
        serverName: 'lab.example.net',
        port: 853,
        bootstrapIps: LAB.bootstrapIps,
    });
    expect(hostOverDot({ ...LAB, url: 'https://192.0.2.53/dns-query' })).toBeNull();
});
