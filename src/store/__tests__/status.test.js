import { PRESETS } from '~/dns/presets';
import { CHECK_NAMES } from '~/dns/status/systemLookup';

import { chooseCustom, OFF, ON, trust, TRUST_HOME } from '../../../test/support/changes';
import { play } from '../../../test/support/clock';
import { openApp } from '../../../test/support/openApp';
import {
    chooseResolver,
    installConfiguration,
    reconcile,
    setActiveProtocol,
    setPresetProtocol,
} from '../actions/protection';
import { keepChecking } from '../actions/recheck';
import { selectCheck, selectPreviousResolver, selectStatus, selectWaitsOnUser } from '../selectors';

const [CLOUDFLARE, , , ADGUARD_FAMILY, , QUAD9] = PRESETS;
const DOT = setPresetProtocol('dot');
const UNDETECTED_VPN = { vpn: true, vpnDetected: false };
const NEXTDNS = { serverName: 'ab12cd.dns.nextdns.io' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each(['iphone', 'android'])('on %s', kind => {
    test('Connected rests on four facts, and the widget says what Home says', async () => {
        const { run, phone } = await openApp({ kind });
        const status = await run(ON);
        expect(status).toMatchObject({
            state: 'connected',
            facts: { applied: true, rulesApply: true, probe: { ok: true }, lookup: 'encrypted' },
        });
        const { state, errorCode, headline, summary, tone } = status;
        expect(phone.widget()).toMatchObject({
            state,
            errorCode,
            headline,
            summary,
            tone,
            resolverName: 'Cloudflare',
            resolverInUse: 'Cloudflare',
            networkLabel: 'Café Aroma',
            checkedAt: expect.stringMatching(/Z$/),
        });
    });

    test('a check that goes well contacts the resolver only, and nothing is readable', async () => {
        const { run, traffic } = await openApp({ kind });
        await run(installConfiguration(), DOT, ON);
        expect(traffic[0].by).toBe('app');
        expect(new Set(traffic.map(({ host, readable }) => readable ?? host))).toEqual(new Set([CLOUDFLARE.serverName]));
    });

    test('nothing is sent on a trusted network, and protection resumes on leaving it', async () => {
        const { run, phone, traffic } = await openApp({ kind, network: { ssid: 'Home' } });
        expect(await run(TRUST_HOME, ON)).toMatchObject({ state: 'off', cause: 'trusted_network', resolverInUse: null });
        expect(traffic).toEqual([]);
        phone.setNetwork('cellular');
        expect(await run()).toMatchObject({ state: 'connected' });
    });

    test.each([
        ['silent', 'timeout', 'timeout'],
        ['closed', 'refused', 'refused'],
        ['refusing', 'refused', 'refused'],
        ['wrong-name', 'tls', 'tls'],
        ['expired', 'tls', 'tls'],
        ['app-only', 'unusable', 'refused'],
        ['nonexistent', 'name_not_found', 'refused'],
    ])('a %s resolver with no bootstrap IP gives %s, and the phone stays on it', async (label, cause, errorCode) => {
        const { run, phone } = await openApp({ kind, network: 'cellular' });
        const serverName = `${label}.example.net`;
        const status = await run(chooseCustom({ serverName }), ON);
        expect(status).toMatchObject({ cause, errorCode, notice: { message: expect.stringContaining('Sites won’t load') } });
        expect(phone.resolverInUse().serverName).toBe(serverName);
    });

    test.each([1200, 2500, 4000])('a link with %i ms of delay is slow, and no outage', async delayMs => {
        const { run } = await openApp({ kind, network: { delayMs } });
        expect(await run(ON)).toMatchObject({ cause: 'slow', errorCode: 'timeout', tone: 'warning', outage: false });
    });

    test.each(['doh', 'dot'])(
        'a resolver that answers within 3 seconds over a satellite link is not slow (%s)',
        async protocol => {
            const { run } = await openApp({ kind, network: { delayMs: 700 } });
            expect(await run(setPresetProtocol(protocol), ON)).toMatchObject({ cause: 'connected' });
        },
    );

    test.each(['1970-01-02', '2099-01-01'])('a clock that says %s is named', async date => {
        const { run, phone } = await openApp({ kind });
        phone.setClock(date);
        expect(await run(ON)).toMatchObject({
            headline: 'Check the date and time',
            notice: { remedies: ['openDateSettings', 'pause'] },
        });
    });

    test('a certificate outside its dates blames the clock for a hosted filter, and only suggests it for your own', async () => {
        const { run, phone } = await openApp({ kind });
        phone.setClock('2099-01-01');
        expect(await run(chooseCustom(NEXTDNS), ON)).toMatchObject({ cause: 'wrong_clock' });
        const status = await run(chooseCustom({ name: 'Own', serverName: 'dns.example.net' }));
        expect(status.cause).toBe('tls');
        expect(status.notice.remedies).toContain('openDateSettings');
    });

    test('offline and not set up, a tap leads to the steps', async () => {
        const { app, run } = await openApp({ kind, permission: 'missing', network: 'offline' });
        expect(await run(ON)).toMatchObject({ cause: 'needs_setup' });
        expect(selectWaitsOnUser(app.getState())).toBe(true);
    });

    test('Get status with no network uses Home’s words', async () => {
        const { run, phone } = await openApp({ kind, network: 'offline' });
        const { headline, summary } = await run(ON);
        expect(headline).toBe('No network');
        expect(phone.runAction('getStatus').message).toContain(`${headline}. ${summary}`);
    });

    test('while Home is in view, it notices a resolver that is blocked and one that comes back', async () => {
        const { app, run, phone } = await openApp({ kind });
        await run(ON);
        const stop = app.dispatch(keepChecking());
        const states = [];
        app.subscribe(() => states.push(selectCheck(app.getState()).state));

        phone.setNetwork({ silenced: ['Cloudflare'] });
        await play(45_000);
        expect(selectStatus(app.getState())).toMatchObject({ errorCode: 'timeout', outage: true });
        phone.setNetwork('wifi');
        await play(12_000);
        expect(selectStatus(app.getState()).state).toBe('connected');
        expect(states).not.toContain('checking');

        stop();
        await play(0);
        expect(jest.getTimerCount()).toBe(0);
    });

    test('while Sotto is off, Home sends nothing however long it is in view', async () => {
        const { app, traffic } = await openApp({ kind });
        const stop = app.dispatch(keepChecking());
        await play(120_000);
        stop();
        expect(traffic).toEqual([]);
    });

    test('1,000 network flaps in 10 seconds make one check', async () => {
        const { run, phone, traffic } = await openApp({ kind });
        await run(ON);
        traffic.length = 0;
        for (let flap = 0; flap < 1000; flap++) {
            phone.setNetwork(flap % 2 ? 'wifi' : 'cellular');
            await play(10);
        }
        expect(await run()).toMatchObject({ state: 'connected' });
        expect(traffic.length).toBeLessThanOrEqual(8);
    });

    test('flaps that come in bursts make few checks too', async () => {
        const { run, phone, traffic } = await openApp({ kind });
        await run(ON);
        traffic.length = 0;
        for (let burst = 0; burst < 50; burst++) {
            phone.setNetwork(burst % 2 ? 'wifi' : 'cellular');
            await play(300);
        }
        expect(await run()).toMatchObject({ state: 'connected' });
        expect(traffic.length).toBeLessThanOrEqual(50);
    });

    test('on a very slow link, Home does not flicker between slow and down', async () => {
        const { app, run } = await openApp({ kind, network: { delayMs: 4000 } });
        await run(ON);
        const causes = new Set();
        app.subscribe(() => causes.add(selectCheck(app.getState()).cause));
        const stop = app.dispatch(keepChecking());
        await play(40_000);
        stop();
        expect([...causes]).toEqual(['slow']);
    });

    test('a widget does not go on showing an outage that ended while the app was closed', async () => {
        const { run, phone, close } = await openApp({ kind, network: 'offline' });
        await run(ON);
        close();
        phone.setNetwork('cellular');
        await play(5 * 60_000);
        expect(phone.widget().headline).toBe('On');
    });

    test('a bug in the check is logged as a bug, without its message, and the phone is not blamed', async () => {
        const { run, phone } = await openApp({ kind });
        phone.services.transport.lookup = async () => {
            throw new TypeError('Cannot read secret.example.net');
        };
        const status = await run(ON);
        expect(status.cause).toBe('bug');
        expect(JSON.stringify(status)).not.toMatch(/restart/i);
        const log = await phone.services.logFile.read();
        expect(log).toContain('BUG. The check failed: TypeError');
        expect(log).not.toContain('secret');
    });

    test('the log names no resolver address, Wi-Fi or looked-up name', async () => {
        const { run, phone } = await openApp({ kind, network: 'portal' });
        await run(chooseCustom(NEXTDNS), TRUST_HOME, ON);
        phone.setFault('os-refuses');
        await expect(run(OFF)).rejects.toThrow();
        const log = await phone.services.logFile.read();
        expect(log).toMatch(/native: Could not[^]*app: .*disabled_by_os/);
        expect(log).not.toMatch(/ab12cd|nextdns|Hotel|Home|example\.com/i);
    });

    test('the previous resolver is offered only if it was Connected on this network, and has not failed since', async () => {
        const { app, run, phone } = await openApp({ kind, network: { silenced: ['Quad9'] } });
        const previous = () => selectPreviousResolver(app.getState());
        await run(chooseResolver(QUAD9.id), ON);
        expect(previous()).toBeUndefined();
        await run(chooseResolver(CLOUDFLARE.id), chooseResolver(QUAD9.id));
        expect(previous()).toBe(CLOUDFLARE);
        expect(selectStatus(app.getState()).notice.remedies).toContain('previousResolver');

        phone.setNetwork({ silenced: ['Quad9', 'Cloudflare'] });
        await run(chooseResolver(CLOUDFLARE.id));
        expect(previous()).toBeUndefined();
        await run(chooseResolver(QUAD9.id));
        expect(previous()).toBeUndefined();

        await run(chooseResolver(ADGUARD_FAMILY.id));
        phone.setNetwork('portal');
        await run(chooseResolver(QUAD9.id));
        expect(previous()).toBeUndefined();
    });
});

describe('on iphone', () => {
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
        for (let check = 0; check < 20; check++)
            expect(await opened.run(reconcile())).toMatchObject({ cause: 'taken_over' });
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
});

describe('on android', () => {
    const kind = 'android';

    test.each(['1.1.1.1', '2001:db8::53'])('the bootstrap IP %s, which Android never uses, fails nothing', async ip => {
        const { run } = await openApp({ kind });
        expect(await run(chooseCustom({ serverName: 'dot.example.net', bootstrapIps: [ip] }), ON)).toMatchObject({
            state: 'connected',
        });
    });

    test('a network whose DNS will not find the resolver is named', async () => {
        const { run } = await openApp({ kind, network: { unresolvedHosts: [CLOUDFLARE.serverName] } });
        const status = await run(ON);
        expect(status).toMatchObject({ summary: 'This network’s DNS will not find Cloudflare.', outage: true });
        expect(status.notice.message).not.toMatch(/bootstrap/i);
    });

    test.each([
        ['portal', ON, 'This Wi-Fi needs a sign-in'],
        ['dot-blocked', ON, 'This network blocks port 853'],
        ['dot-blocked', chooseCustom(NEXTDNS), 'This network blocks port 853'],
    ])('%s is named, and no other protocol or resolver is offered', async (network, choose, headline) => {
        const { run } = await openApp({ kind, network });
        const status = await run(choose, ON);
        expect(status.headline).toBe(headline);
        expect(status.facts.alternative?.usable).toBeFalsy();
        expect(status.notice.remedies).not.toContain('previousResolver');
    });

    test('an earlier Private DNS that is blocked too is reported after off', async () => {
        const { run, phone } = await openApp({ kind, network: 'dot-blocked' });
        phone.setPrivateDns('dns.google');
        expect(await run(ON, OFF)).toMatchObject({
            state: 'error',
            notice: { title: 'dns.google does not answer', remedies: ['openDnsSettings'] },
        });
    });

    test.each(['undetermined', 'foreground', 'denied'])(
        'trusting this Wi-Fi with location %s asks for “all the time”',
        async location => {
            const { app, run } = await openApp({ kind, location, network: { ssid: 'Home' } });
            await run(ON);
            app.dispatch(TRUST_HOME);
            await play(1000);
            expect(selectStatus(app.getState())).toMatchObject({
                cause: 'needs_location',
                notice: { title: expect.stringContaining('all the time'), remedies: ['allowLocation'] },
            });
        },
    );

    test.each(['granted', 'missing'])('a change in Settings is named (grant %s)', async permission => {
        const { run, phone } = await openApp({ kind, permission });
        await run(ON);
        phone.setPrivateDns(CLOUDFLARE.serverName);
        expect(await run()).toMatchObject({ state: 'connected' });
        phone.setPrivateDns('filter.example.net');
        expect(await run()).toMatchObject({
            headline: 'Was changed in Settings',
            summary: 'This phone now uses filter.example.net.',
        });
    });
});
