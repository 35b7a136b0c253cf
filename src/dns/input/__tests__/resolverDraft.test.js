import { PRESETS } from '../../presets';
import { blankDraft, draftOf, limitReachedReason, protocolOf, readEndpoint, readResolver } from '../resolverDraft';

const common = { bootstrapIps: ['192.0.2.53', '2001:db8::53'], filtering: 'ads', synced: true };
const LAB = { ...common, id: 'lab', name: 'Home lab', protocol: 'doh', url: 'https://lab.example.net/~Ab%2Fc' };
const OFFICE = { ...common, id: 'office', name: 'Café', protocol: 'dot', serverName: 'dot.example.org', port: 8853 };
const ALL = [...PRESETS, LAB, OFFICE];

const NEW = { ...blankDraft({ protocol: 'doh', synced: false }), name: 'New', address: 'https://dns.example.net/q' };
const read = change => readResolver({ ...NEW, ...change }, ALL);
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

test.each([LAB, OFFICE])('$name comes through its form unchanged', resolver => {
    expect(readResolver(draftOf(resolver), ALL)).toStrictEqual({ fields: resolver });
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

test('every fault is reported at once', () => {
    const fault = expect.any(String);
    expect(read({ name: '', address: '', bootstrap: 'x' }).errors).toEqual({
        name: fault,
        address: fault,
        bootstrap: fault,
    });
});

test('a duplicate that came by sync can be renamed, but not to another name in use', () => {
    const twin = { ...LAB, id: 'twin' };
    const rename = name => readResolver({ ...draftOf(twin), name }, [...ALL, twin]);
    expect(rename('Home lab 2').fields).toEqual({ ...twin, name: 'Home lab 2' });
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

test('there is room for 200 custom resolvers', () => {
    expect(limitReachedReason(Array(199).fill(LAB))).toBeNull();
    expect(limitReachedReason(Array(200).fill(LAB))).toMatch('200 custom resolvers');
});
