import { createTransport } from '../../../../test/standIns/internet';
import { playUntil } from '../../../../test/support/clock';
import { inputsOf, NOT_AT_HOME } from '../../../../test/support/statusInputs';
import { sleep } from '../../deadline';
import { PRESETS } from '../../presets';
import { endpointOf, serverOf } from '../../resolver';
import { checkProtection } from '../check';
import { asOsReachesIt, startDirectChecks } from '../gather';

const QUAD9 = PRESETS[5];
const YEAR_MS = 365 * 24 * 3_600_000;
const ANDROID = { kind: 'android' };

const doh = url => ({ protocol: 'doh', url, bootstrapIps: [], isPreset: false });
const dot = (serverName, ...bootstrapIps) => ({ protocol: 'dot', serverName, port: 853, bootstrapIps, isPreset: false });

beforeEach(() => jest.useFakeTimers());

/**
 * Checks a phone whose OS uses this resolver. Resolves with each report and its time, and the app's contacts. `systemSays`
 * gives the transport of a system lookup by its name, or 'empty' for an empty answer.
 */
async function check({
    abortAtMs,
    kind = 'iphone',
    resolver = QUAD9,
    protocol = 'dot',
    traits = {},
    clockOffsetMs = 0,
    builtAt = 0,
    lastLookup = null,
    systemSays,
    lookupDelayMs = 0,
    ...options
}) {
    const inputs = inputsOf({ kind, ...options });
    const endpoint = endpointOf(resolver, protocol);
    const contacts = [];
    const transport = createTransport({
        kind,
        network: () => traits,
        systemResolver: () => serverOf(endpoint),
        clockOffsetMs: () => clockOffsetMs,
        onTraffic: ({ by, port, readable }) => by === 'app' && contacts.push(readable ?? port),
    });
    if (systemSays) {
        transport.lookup = async ({ name }) => {
            await sleep(lookupDelayMs);
            return { answers: systemSays(name) === 'empty' ? [] : [{}], transport: systemSays(name) };
        };
    }
    const request = jest.spyOn(transport, 'request');
    const ended = new AbortController();
    if (abortAtMs) setTimeout(() => ended.abort(), abortAtMs);
    const subject = {
        ...{ inputs, resolver, transport, builtAt, signal: ended.signal, justChanged: false },
        endpoint: asOsReachesIt(endpoint, resolver, inputs.os.capabilities),
        evidence: { read: async () => lastLookup, write() {} },
        random: { bytes: count => new Uint8Array(count).fill(7), uuid: () => 'made-up' },
        clock: { now: () => Date.now() + clockOffsetMs },
    };
    const startedAt = performance.now();
    const reports = [];
    await playUntil(checkProtection(subject, result => reports.push({ ...result, ms: performance.now() - startedAt })));
    ended.abort();
    return { reports, contacts, request };
}

test.each([
    ['a preset on Android: the probe', ANDROID, [853]],
    ['a preset on iOS: the probe and the certificate', {}, [853, 853]],
    ['DoH on iOS: the certificate, and then the probe', { protocol: 'doh' }, [443, 443]],
    ['a hosted filter on iOS: the same, by name', { resolver: dot('ab12cd.dns.nextdns.io') }, [853, 853]],
    ['an own resolver on iOS: the same', { resolver: dot('dns.example.net', '192.0.2.1') }, [853, 853]],
    ['one at a private address: the probe', { resolver: dot('dns.example.net', '10.0.0.2', '192.0.2.1') }, [853]],
    ['one whose host is a private address: the probe', { resolver: doh('https://10.0.0.2/q') }, [443]],
    ['one with a local name: the probe', { resolver: dot('nas.local', '192.0.2.1') }, [853]],
    [
        'an own resolver on Android, whatever its bootstrap IP: the probe',
        { ...ANDROID, resolver: dot('dns.example.net', '1.1.1.1') },
        [853],
    ],
])('a check that goes well reports once, having sent for %s', async (_, options, ports) => {
    const { reports, contacts } = await check(options);
    expect(reports).toMatchObject([{ cause: 'connected' }]);
    expect(contacts).toEqual(ports);
});

test.each([
    [
        'port 853 blocked',
        { traits: { blockedPorts: [853] } },
        'port_blocked',
        { alternative: { protocol: 'doh', usable: true } },
    ],
    [
        'the same on Android',
        { ...ANDROID, traits: { blockedPorts: [853] } },
        'port_blocked',
        { alternative: { protocol: 'doh', usable: false } },
    ],
    [
        'the same for a hosted filter',
        { resolver: dot('ab12cd.dns.nextdns.io'), traits: { blockedPorts: [853] } },
        'port_blocked',
        { alternative: { usable: true } },
    ],
    [
        'the same for an own resolver',
        { ...ANDROID, resolver: dot('dns.example.net'), traits: { blockedPorts: [853] } },
        'timeout',
        { alternative: null },
    ],
    [
        'port 443 blocked',
        { protocol: 'doh', traits: { blockedPorts: [443] } },
        'timeout',
        { alternative: { protocol: 'dot', usable: true } },
    ],
    [
        'a portal',
        { protocol: 'doh', traits: { portal: 302 } },
        'portal_likely',
        { probe: { code: 'tls' }, certificate: { otherHost: true, outsideDates: false }, alternative: null },
    ],
    [
        'inspection',
        { protocol: 'doh', traits: { inspectedPorts: [443], rootInstalled: true } },
        'inspected',
        { alternative: { usable: true } },
    ],
    [
        'inspection of both ports',
        { traits: { inspectedPorts: [443, 853], rootInstalled: true } },
        'inspected',
        { alternative: { usable: false } },
    ],
    [
        'inspection of a resolver that Sotto does not know',
        { resolver: doh('https://dns.google/dns-query'), traits: { inspectedPorts: [443], rootInstalled: true } },
        'inspected',
        { alternative: null },
    ],
    ['a clock that is ahead', { clockOffsetMs: YEAR_MS }, 'wrong_clock', {}],
    ['a clock that is behind', { ...ANDROID, clockOffsetMs: -YEAR_MS }, 'wrong_clock', {}],
    [
        'a clock before this build, with an own resolver',
        { resolver: dot('dns.example.net'), clockOffsetMs: -YEAR_MS, builtAt: Date.now() },
        'wrong_clock',
        {},
    ],
    [
        'an expired certificate',
        { resolver: dot('expired.example.net') },
        'tls',
        { certificate: { otherHost: false, outsideDates: true } },
    ],
    ['a host that the network hides', { ...ANDROID, traits: { unresolvedHosts: [QUAD9.serverName] } }, 'name_not_found', {}],
    [
        'a resolver that only the app can use',
        { ...ANDROID, resolver: dot('app-only.example.net') },
        'unusable',
        { probe: { ok: true } },
    ],
    [
        'a resolver that refuses',
        { resolver: dot('refusing.example.net', '192.0.2.1') },
        'refused',
        { probe: { reached: true } },
    ],
    ['a slow link', { protocol: 'doh', traits: { delayMs: 1200 } }, 'slow', {}],
    ['a link that is only slower than most', { ...ANDROID, traits: { delayMs: 800 } }, 'connected', {}],
    ['a VPN', { protocol: 'doh', traits: { vpn: true }, network: { vpn: true } }, 'vpn', { probe: null }],
])('%s is named within the probe’s 3 seconds', async (_, options, cause, facts) => {
    const [first] = (await check(options)).reports;
    expect(first).toMatchObject({ cause, facts });
    expect(first.ms).toBeLessThanOrEqual(3001);
});

test.each([
    [{ silenced: ['Quad9'] }, 'timeout', 'failed'],
    [{ delayMs: 4000 }, 'slow', 'encrypted'],
])('with %j, the result is provisional until the system lookup ends', async (traits, cause, lookup) => {
    for (const protocol of ['doh', 'dot']) {
        const { reports } = await check({ protocol, traits, network: { type: 'cellular' } });
        expect(reports).toMatchObject([
            { cause: 'timeout', provisional: true, facts: { lookup: 'pending' } },
            { cause, facts: { lookup } },
        ]);
        expect(reports[1].provisional).toBeUndefined();
    }
});

test.each([
    ['Android’s lookups are dead', { ...ANDROID, traits: { silenced: ['Quad9'] } }, [QUAD9.serverName]],
    ['lookups work', { ...ANDROID, traits: { delayMs: 600 } }, []],
    ['iOS has the addresses', { traits: { silenced: ['Quad9'] } }, []],
    ['a VPN is up', { ...ANDROID, traits: { silenced: ['Quad9'] }, network: { vpn: true } }, []],
    [
        'the host is an address',
        { resolver: { protocol: 'doh', url: 'https://192.0.2.1/q', bootstrapIps: [] }, traits: { blockedPorts: [443] } },
        [],
    ],
])('what the app asks the network’s DNS when %s', async (_, options, names) => {
    expect((await check(options)).contacts.filter(contact => typeof contact === 'string')).toEqual(names);
});

test('a network DNS that does not answer is not said to hide the resolver', async () => {
    const { reports } = await check({ ...ANDROID, traits: { silenced: ['Quad9'] }, network: { dnsServers: [] } });
    expect(reports[0].cause).toBe('timeout');
});

test.each([
    ['off', {}, [{ cause: 'off' }]],
    [
        'changed_outside',
        {},
        [
            { provisional: true },
            { cause: 'changed_outside', facts: expect.not.objectContaining({ lookup: expect.anything() }) },
        ],
    ],
    [
        'changed_outside',
        { blockedPorts: [853] },
        [
            { provisional: true, ms: 0 },
            { cause: 'changed_outside', facts: { applied: false, lookup: 'failed' } },
        ],
    ],
])('%s on %j is reported at once, and the app contacts nobody', async (cause, traits, expected) => {
    const { reports, contacts } = await check({ ...ANDROID, os: { cause }, desired: { enabled: cause !== 'off' }, traits });
    expect(reports).toMatchObject(expected);
    expect(contacts).toEqual([]);
});

test('a check that is cut short reports nothing, and is no error', async () => {
    expect((await check({ traits: { delayMs: 300 }, network: { type: 'cellular' }, abortAtMs: 600 })).reports).toEqual([]);
});

test('a slow check that goes well does not wait for the diagnosis that it started', async () => {
    const { reports } = await check({ traits: { delayMs: 500, blockedPorts: [443] } });
    expect(reports).toMatchObject([{ cause: 'connected' }]);
    expect(reports[0].ms).toBeLessThan(2000);
});

test('a result is final if the system lookup has ended, and keeps the first probe if lookups work', async () => {
    const { reports } = await check({ traits: { delayMs: 800, inspectedPorts: [853], rootInstalled: true } });
    expect(reports).toMatchObject([{ cause: 'inspected', facts: { probe: { ok: true } } }]);
});

test.each([
    ['DoT with addresses', endpointOf(QUAD9, 'dot'), [true, true]],
    ['DoH with addresses', endpointOf(QUAD9, 'doh'), [false, true]],
    ['no addresses', dot('dns.example.net'), [false, false]],
])('before iOS has switched, nothing is started that needs a lookup: %s', async (_, endpoint, started) => {
    const transport = createTransport({ kind: 'iphone', network: () => 'wifi', systemResolver: () => null });
    const { probe, certificate } = startDirectChecks({ transport, resolver: endpoint, endpoint, inputs: inputsOf() });
    expect([probe !== null, certificate !== null]).toEqual(started);
    await playUntil(Promise.all([probe, certificate]));
});

const MAY_BE_PAUSED = {
    os: { cause: 'paused_on_one_wifi' },
    desired: { pause: { wifi: 'Hotel' } },
    network: { ssid: null },
};

test.each([
    ['encrypted', { network: { vpn: true } }, 'connected', true],
    ['unknown', {}, 'connected', true],
    ['unknown', { network: { vpn: true } }, 'unconfirmed_vpn', false],
    [
        'unknown',
        { os: { cause: 'on_by_rules' }, desired: { rules: NOT_AT_HOME }, network: { ssid: null } },
        'unconfirmed_name',
        false,
    ],
    ['unknown', MAY_BE_PAUSED, 'paused_on_one_wifi', false],
    ['plain', MAY_BE_PAUSED, 'paused_on_one_wifi', false],
    ['empty', MAY_BE_PAUSED, 'unusable', false],
    ['cached', {}, 'unconfirmed_cache', false],
    ['plain', { resolver: doh('https://dns.example.net/q') }, 'taken_over', true],
])(
    'a system lookup that is %s, given %j, means %s; whether iOS may look the DoH host up is %s',
    async (said, options, cause, sendsRequest) => {
        const { reports, request } = await check({ ...options, protocol: 'doh', systemSays: () => said });
        expect(reports).toMatchObject([{ cause }]);
        expect(request).toHaveBeenCalledTimes(sendsRequest ? 1 : 0);
    },
);

describe('with only a remembered lookup', () => {
    const finalReport = async (traits, reserveNameSays) => {
        const systemSays = name => (name.endsWith('.root-servers.net') ? reserveNameSays : 'cached');
        return (await check({ traits, network: { type: 'cellular' }, lastLookup: 'encrypted', systemSays })).reports.at(-1);
    };

    test.each([
        ['encrypted', 'slow', { lookup: 'encrypted', remembered: false }],
        ['empty', 'timeout', { lookup: 'failed' }],
        ['cached', 'timeout', { lookup: 'encrypted', remembered: true }],
    ])('a silent resolver calls for a fresh one, and if that is %s the cause is %s', async (said, cause, facts) => {
        expect(await finalReport({ silenced: ['Quad9'] }, said)).toMatchObject({ cause, facts });
    });

    test('a resolver that answers uses up no long-lived name', async () => {
        const report = await finalReport({ inspectedPorts: [853], rootInstalled: true }, 'encrypted');
        expect(report).toMatchObject({ cause: 'inspected', facts: { remembered: true } });
    });
});

test('a resolver that answers is not Connected while the system lookup is still under way', async () => {
    const { reports } = await check({ ...ANDROID, lookupDelayMs: 5000, systemSays: () => 'encrypted' });
    expect(reports).toMatchObject([{ cause: 'unusable', provisional: true }, { cause: 'connected' }]);
});

test('iOS is not left to look a DoH host up while the system lookup is still under way', async () => {
    const { request } = await check({ protocol: 'doh', lookupDelayMs: 5000, systemSays: () => 'plain' });
    expect(request).not.toHaveBeenCalled();
});
