import { Failure } from '~/dns/failure';
import { PRESETS } from '~/dns/presets';
import { CHECK_NAMES } from '~/dns/status/systemLookup';

import { chooseCustom, ON, trust, TRUST_HOME } from '../../../test/support/changes';
import { play } from '../../../test/support/clock';
import { openApp } from '../../../test/support/openApp';
import { pauseAndSignIn } from '../actions/pause';
import { chooseResolver, reconcile, setActiveProtocol, setPresetProtocol } from '../actions/protection';

const [, , , , , QUAD9] = PRESETS;
const DOT = setPresetProtocol('dot');
const UNDETECTED_VPN = { vpn: true, vpnDetected: false };
const NEXTDNS = { serverName: 'ab12cd.dns.nextdns.io' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a remembered lookup never makes a resolver that has gone silent read as slow', async () => {
    const { run, phone } = await openApp();
    await run(ON, reconcile(), reconcile());
    phone.setNetwork({ silenced: ['Cloudflare'], failsAsEmpty: true });
    expect(await run(reconcile())).toMatchObject({ tone: 'bad', outage: true });

    phone.setNetwork({ delayMs: 2500 });
    expect(await run(reconcile(), reconcile())).toMatchObject({ cause: 'slow' });
});

test.each([{ ssid: 'Home' }, { vpn: true }])(
    'a DoH host with a bootstrap IP is not looked up on %j, where no transport is named',
    async traits => {
        const { run, traffic } = await openApp({ location: 'denied', network: { ...traits, namesTransport: false } });
        const resolver = { protocol: 'doh', url: 'https://doh.example.org/dns-query', bootstrapIps: ['192.0.2.7'] };
        expect(await run(TRUST_HOME, chooseCustom(resolver), ON)).toMatchObject({ errorCode: 'unconfirmed' });
        expect(traffic.map(({ readable }) => readable)).not.toContain('doh.example.org');
    },
);

test('with network rules, a widget does not keep a warning’s claim about the resolver in use', async () => {
    const { run, phone } = await openApp({ network: { delayMs: 1200 } });
    await run(TRUST_HOME, ON);
    expect(phone.widget()).toMatchObject({ cause: 'on_by_rules' });
    phone.setNetwork('inspected');
    await run();
    expect(phone.widget()).toMatchObject({ cause: 'inspected', resolverInUse: null });
});

test.each([false, true])('lookups that go out plain never read Connected (cache kept: %s)', async keepsCache => {
    let opened = await openApp({ network: { ...UNDETECTED_VPN, keepsCache } });
    await opened.run(ON);
    for (let check = 0; check < 20; check++) expect(await opened.run(reconcile())).toMatchObject({ cause: 'taken_over' });
    opened = await opened.relaunch();
    expect(await opened.run()).toMatchObject({ cause: 'taken_over' });
});

test('the last fresh result stands across launches, and without one a cached answer confirms nothing', async () => {
    const { run, phone, relaunch } = await openApp();
    await run(ON);
    for (const name of CHECK_NAMES) phone.services.transport.lookup({ name, type: 'A', timeoutMs: 1000 });
    const reopened = await relaunch();
    expect(await reopened.run()).toMatchObject({ cause: 'connected', facts: { remembered: true } });

    delete phone.memory.storage['sotto/lookup-evidence'];
    expect(await (await reopened.relaunch()).run()).toMatchObject({ cause: 'unconfirmed_cache' });
});

test('a trusted network that the OS will not drop is an error', async () => {
    const { run, phone } = await openApp();
    await run(trust('Hotel'), ON);
    phone.setFault('os-refuses');
    expect(await run(trust())).toMatchObject({ state: 'error', cause: 'not_applied' });
});

test('rules that never reached native code are an error too', async () => {
    const { run, faults } = await openApp();
    await run(trust('Hotel'), ON);
    faults.set('apply', 'fail');
    expect(await run(trust())).toMatchObject({ state: 'error', cause: 'not_applied' });
});

test.each([
    ['a preset', chooseResolver(QUAD9.id)],
    ['a hosted filter', chooseCustom({ protocol: 'doh', url: 'https://dns.nextdns.io/ab12cd' })],
])('inspection of %s is a warning everywhere, and DoT is the way out', async (_, choose) => {
    const { run, phone } = await openApp({ network: 'inspected' });
    const warning = { headline: 'Lookups may be read', tone: 'warning' };
    expect(await run(choose, ON)).toMatchObject({
        ...warning,
        facts: { alternative: { protocol: 'dot', usable: true } },
    });
    expect(phone.widget()).toMatchObject(warning);
    expect(phone.runAction('getStatus').message).toContain(warning.headline);
    expect(await run(setActiveProtocol('dot'))).toMatchObject({ state: 'connected' });
});

test('a resolver at a private address may have a root of its own, also on a port of its own', async () => {
    const { run } = await openApp({ network: { inspectedPorts: [8443], rootInstalled: true } });
    const resolver = { protocol: 'doh', url: 'https://nas.example.net:8443/q', bootstrapIps: ['192.168.1.5'] };
    expect(await run(chooseCustom(resolver), ON)).toMatchObject({ cause: 'connected' });
});

test('the other protocol is not offered if it is inspected too', async () => {
    const { run } = await openApp({ network: { inspectedPorts: [443, 853], rootInstalled: true } });
    expect(await run(ON)).toMatchObject({ cause: 'inspected', facts: { alternative: { usable: false } } });
});

test.each([
    ['a preset', DOT],
    ['a hosted filter', chooseCustom(NEXTDNS)],
])('where port 853 is blocked, DoH is offered for %s and not taken unasked', async (_, choose) => {
    const { run, phone } = await openApp({ network: 'dot-blocked' });
    expect(await run(choose, ON)).toMatchObject({
        cause: 'port_blocked',
        facts: { alternative: { protocol: 'doh', usable: true } },
    });
    expect(phone.resolverInUse().protocol).toBe('dot');
    expect(await run(setActiveProtocol('doh'))).toMatchObject({ state: 'connected' });
});

test('a widget states the rule whichever network the app was closed on, also 30 days later', async () => {
    const { run, phone, close } = await openApp({ network: 'cellular' });
    expect(await run(TRUST_HOME, ON)).toMatchObject({ state: 'connected' });
    close();
    phone.setNetwork({ ssid: 'Home' });
    expect(phone.widget().headline).toBe('On, except on trusted Wi-Fi');
    await play(30 * 24 * 3_600_000 - 1e9).then(() => play(1e9));
    expect(phone.widget().headline).toBe('On, except on trusted Wi-Fi');
});

test.each(['wifi', 'vpn'])('a DoH resolver with a bootstrap IP is never looked up in the clear (%s)', async network => {
    const { run, traffic } = await openApp({ network });
    await run(chooseCustom({ protocol: 'doh', url: 'https://doh.example.org/q', bootstrapIps: ['192.0.2.53'] }), ON);
    expect(traffic).not.toHaveLength(0);
    expect(traffic.filter(({ readable }) => readable?.includes('doh.example.org'))).toEqual([]);
});

test.each([
    ['a slowish link', { delayMs: 300 }],
    ['a portal', 'portal'],
    ['a network that blocks DoH', { blockedPorts: [443] }],
])('on %s, an account id in a DoH path is never put in a hostname', async (_, network) => {
    const { run, traffic } = await openApp({ network });
    await run(chooseCustom({ protocol: 'doh', url: 'https://dns.nextdns.io/ab12cd' }), ON, pauseAndSignIn());
    expect(traffic).not.toHaveLength(0);
    expect(JSON.stringify(traffic)).not.toContain('ab12cd');
});

test.each([
    ['wifi', 'connected'],
    ['inspected', 'inspected'],
])('a certificate that could not be read at first is read again (%s)', async (network, cause) => {
    const { run, phone } = await openApp({ network });
    jest.spyOn(phone.services.transport, 'inspect').mockRejectedValueOnce(new Failure('refused'));
    expect(await run(ON)).toMatchObject({ cause });
});

test('being deselected is told from first set-up', async () => {
    const { run, phone } = await openApp({ permission: 'missing' });
    expect(await run(ON)).toMatchObject({ cause: 'needs_setup' });
    phone.setPermission('granted');
    expect(await run()).toMatchObject({ state: 'connected' });
    phone.setPermission('missing');
    expect(await run()).toMatchObject({
        headline: 'Was changed in Settings',
        summary: 'This phone now uses the network’s DNS, or another app’s.',
    });
});

test('a refusal of the Local Network prompt is named', async () => {
    const { run } = await openApp({ localNetwork: false });
    const status = await run(chooseCustom({ serverName: 'nas.example.net', bootstrapIps: ['192.168.1.5'] }), ON);
    expect(status).toMatchObject({ cause: 'local_network_denied', outage: false });
});

test.each([
    ['a VPN takes DNS over', { vpn: true }, 'granted', 'vpn'],
    ['a VPN blocks the resolver', { vpn: true, silenced: ['Cloudflare'] }, 'granted', 'vpn'],
    ['a VPN is up and the transport is not named', { vpn: true, namesTransport: false }, 'granted', 'unconfirmed_vpn'],
    [
        'a trusted Wi-Fi whose name the app cannot read blocks the resolver',
        { ssid: 'Home', silenced: ['Cloudflare'] },
        'denied',
        'unread_name',
    ],
    ['neither the name nor the transport is known', { namesTransport: false }, 'denied', 'unconfirmed_name'],
    ['only the transport is unknown', { namesTransport: false }, 'granted', 'connected'],
])('there is no outage when %s', async (_, network, location, cause) => {
    const { run } = await openApp({ network, location });
    expect(await run(TRUST_HOME, ON)).toMatchObject({ cause, outage: false });
});
