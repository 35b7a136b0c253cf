import { blankDraft, protocolOf, readResolver } from '../../input/resolverDraft';
import { PRESETS } from '../../presets';
import { applyRecords } from '../apply';
import { keyOf, profileOf, readRecords, writeRecord } from '../record';

const ID = '0b9f6c1e-3d52-4a7e-9c10-5f2e8a4b7d63';
const AT = '2030-01-01T00:00:00.000Z';
const PROFILE = {
    name: 'Home lab',
    protocol: 'dot',
    serverName: 'dns.example.net',
    port: 853,
    bootstrapIps: [],
    filtering: 'ads',
    createdAt: AT,
};

const entry = fields => JSON.stringify({ version: 1, updatedAt: AT, profile: PROFILE, ...fields });
const withProfile = fields => entry({ profile: { ...PROFILE, ...fields } });

test.each([
    'HTTPS://DNS.Example.net/dns-query{?dns}',
    'https://dns.example.net:8443/abc123/Kim’s%20phone?x=1',
    'https://[2001:DB8::1]/dns-query',
    'https://bücher.example/dns-query',
    'tls://Bücher.example:8853',
    'abc123.dns.example.net.',
])('a resolver saved from %s comes back as it went', address => {
    const draft = { ...blankDraft({ protocol: protocolOf(address), synced: true }), name: '🏠 Lab', address };
    const { fields } = readResolver({ ...draft, bootstrap: '[2001:DB8:0::1] 192.0.2.1' }, PRESETS);
    const record = { updatedAt: AT, profile: profileOf({ ...fields, createdAt: AT }) };
    expect(readRecords({ [keyOf(ID)]: writeRecord(record) })).toEqual({ [ID]: record });
});

test('a key fits iCloud’s 64 bytes', () => expect(keyOf(ID).length).toBeLessThan(64));

test('unknown fields stay in the record, and never reach the resolver', () => {
    const unknown = { isPreset: true, id: PRESETS[0].id, url: 'https://other.example/q' };
    const records = readRecords({ [keyOf(ID)]: withProfile(unknown) });
    expect(records[ID].profile).toEqual({ ...PROFILE, ...unknown });
    expect(applyRecords([], records, { activeIds: [] }).resolvers).toEqual([
        { ...PROFILE, id: ID, isPreset: false, synced: true, updatedAt: AT },
    ]);
});

test.each([
    ['no JSON', '{"version":1'],
    ['null', 'null'],
    ['a newer format', entry({ version: 2 })],
    ['a local time', entry({ updatedAt: '2030-01-01T00:00:00+01:00' })],
    ['an impossible time', entry({ updatedAt: '2030-13-01T00:00:00.000Z' })],
    ['no profile', entry({ profile: null })],
    ['a blank name', withProfile({ name: ' ' })],
    ['an unknown protocol', withProfile({ protocol: 'doq' })],
    ['plain http', withProfile({ protocol: 'doh', url: 'http://dns.example.net/dns-query' })],
    ['a bad host name', withProfile({ serverName: 'dns example' })],
    ['a bad port', withProfile({ port: '853' })],
    ['a name for a bootstrap IP', withProfile({ bootstrapIps: ['dns.example.net'] })],
    ['an unknown filter', withProfile({ filtering: 'constructor' })],
])('an entry with %s is ignored', (_, text) => expect(readRecords({ [keyOf(ID)]: text })).toEqual({}));

test.each([keyOf(PRESETS[0].id), keyOf('__proto__'), ID])('the key %s is ignored', key => {
    expect(readRecords({ [key]: entry() })).toEqual({});
});
