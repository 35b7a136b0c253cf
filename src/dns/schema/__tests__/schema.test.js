import * as v from 'valibot';

import {
    BootstrapIps,
    DEFAULT_SETTINGS,
    DohUrl,
    Endpoint,
    EnteredResolverName,
    ExceptedDomains,
    ResolverFields,
    Settings,
    validate,
    WifiNames,
} from '..';
import addresses from '../../../../test/fixtures/addresses.json';
import { parseResolverAddress } from '../../input/address';

const numbered = (count, make) => Array.from({ length: count }, (_, index) => make(index));

test('every address that the form accepts is a valid endpoint', () => {
    const accepted = addresses.map(({ text }) => parseResolverAddress(text)).filter(({ error }) => !error);
    expect(accepted.length).toBeGreaterThan(10);
    accepted.forEach(endpoint => expect(validate(Endpoint, endpoint)).toEqual({ value: endpoint }));
});

test.each([
    'dns.example.net/dns-query',
    'http://dns.example.net/dns-query',
    'https://dns.example.net',
    'https://DNS.example.net/q',
    'https://dns.example.net:0/q',
    'https://dns.example.net/a b',
    'https://dns.example.net/\ud83d',
])('%j is no stored DoH URL', url => expect(validate(DohUrl, url).error).toMatch('must use https'));

test('an entered name is tidied before it is measured', () => {
    expect(validate(EnteredResolverName, `  ${'🏠'.repeat(38)}\u200b \n e\u0301 `)).toEqual({
        value: `${'🏠'.repeat(38)} é`,
    });
});

test.each([
    [EnteredResolverName, ' \u200b', 'Give this resolver a name.'],
    [EnteredResolverName, 'a'.repeat(41), '40 characters at most'],
    [BootstrapIps, numbered(9, index => `192.0.2.${index}`), '8 bootstrap IPs at most'],
    [WifiNames, ['é'.repeat(17)], '32 bytes at most'],
    [WifiNames, ['<unknown ssid>'], 'Enter the name of a Wi-Fi network.'],
    [WifiNames, ['Home', 'home', 'Home'], '“Home” is already on this list.'],
    [WifiNames, numbered(101, String), '100 names at most'],
    [ExceptedDomains, ['Example.com'], 'Enter a domain'],
    [ExceptedDomains, numbered(101, index => `site${index}.example`), '100 exceptions at most'],
])('a field that breaks a limit has a message fit to show (%#)', (schema, input, message) => {
    expect(validate(schema, input).error).toContain(message);
});

test('a resolver keeps only the fields of its own protocol', () => {
    const fields = {
        name: 'Lab',
        protocol: 'doh',
        url: 'https://a.example/q',
        bootstrapIps: [],
        filtering: 'ads',
        synced: true,
    };
    expect(validate(ResolverFields, { ...fields, serverName: 'a.example', port: 853 })).toEqual({ value: fields });
});

test('a missing setting takes its default', () => {
    expect(validate(Settings, { ruleMode: 'wifi' })).toEqual({ value: { ...DEFAULT_SETTINGS, ruleMode: 'wifi' } });
    expect(DEFAULT_SETTINGS).toMatchObject({ exceptCarrier: true, exceptLocal: false, exceptedDomains: [] });
});

test('half an emoji is refused in a name, and a whole one is not', () => {
    expect(['a\ud83d', 'a😀'].map(name => v.is(EnteredResolverName, name))).toEqual([false, true]);
    expect(['a\ud83d', 'a😀'].map(name => v.is(WifiNames, [name]))).toEqual([false, true]);
});
