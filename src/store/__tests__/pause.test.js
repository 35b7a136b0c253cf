import { setMaxListeners } from 'node:events';

import { createPhone } from '../../../test/standIns/phone';
import { chooseCustom, ON, TRUST_HOME } from '../../../test/support/changes';
import { play } from '../../../test/support/clock';
import { openApp } from '../../../test/support/openApp';
import { pauseAndSignIn, pauseProtection, resumeProtection, selectCanPauseOnWifi } from '../actions/pause';
import { reconcile, setActiveProtocol, setPresetProtocol } from '../actions/protection';
import { keepChecking } from '../actions/recheck';
import { selectCheck } from '../selectors';

const MINUTE = 60_000;
const SIGNED_IN = { ssid: 'Hotel Guest', dnsServers: ['172.16.0.1'] };

// Node suspects a leak at ten listeners on one signal. A check during a sign-in can have more calls than that under way.
setMaxListeners(20);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each(['iphone', 'android'])('on %s', kind => {
    test('Pause and sign in opens the portal with no prompt, and ends as soon as the resolver answers on return, even on a full disk', async () => {
        const { run, phone } = await openApp({ kind, network: 'portal' });
        expect((await run(ON)).notice.remedies[0]).toBe('signIn');
        expect(await run(pauseAndSignIn())).toMatchObject({ headline: 'Paused' });
        expect(phone.memory).toMatchObject({ opened: expect.stringMatching(/^http:/), notifications: 'undetermined' });
        expect(phone.lookupPath()).toBe('plain');

        phone.background();
        phone.setFault('disk-full');
        phone.setNetwork(SIGNED_IN);
        phone.foreground();
        expect(await run()).toMatchObject({ state: 'connected' });
    });

    test('a block that outlasts the sign-in is named without flicker, and the pause ends when the block does', async () => {
        const { app, run, phone } = await openApp({ kind, network: 'portal' });
        await run(setPresetProtocol('dot'), ON, pauseAndSignIn());
        phone.setNetwork({ ...SIGNED_IN, blockedPorts: [853] });
        const status = await run(reconcile());
        expect(status).toMatchObject({
            headline: 'Paused',
            notice: { title: 'This network blocks port 853' },
        });

        const causes = new Set();
        app.subscribe(() => causes.add(selectCheck(app.getState()).cause));
        const stop = app.dispatch(keepChecking());
        await play(MINUTE);
        expect([[...causes], phone.lookupPath()]).toEqual([[status.cause], 'plain']);
        phone.setNetwork(SIGNED_IN);
        await play(10_000);
        stop();
        expect(phone.lookupPath()).toBe('encrypted');
    });

    test('a sign-in pause that cannot be ended is tried again at the next check, and not before', async () => {
        const phone = createPhone({ kind, network: 'portal' });
        const { apply } = phone.services.dnsApplier;
        const endPause = jest.fn().mockRejectedValue(Object.assign(new Error(), { code: 'storage' }));
        phone.services.dnsApplier.apply = (...args) => (args[2].pause === 'end' ? endPause(...args) : apply(...args));
        const { run } = await openApp({}, phone);
        await run(ON, pauseAndSignIn());
        phone.background();
        phone.setNetwork(SIGNED_IN);
        await play(1000);
        phone.foreground();
        expect(await run()).toMatchObject({ headline: 'Paused' });
        expect(endPause).toHaveBeenCalledTimes(1);

        endPause.mockImplementation(apply);
        expect(await run(reconcile())).toMatchObject({ state: 'connected' });
    });

    test('a sign-in pause that the OS refused ends too, once the resolver answers', async () => {
        const { run, phone } = await openApp({ kind, network: 'portal' });
        await run(ON);
        phone.setFault('os-refuses');
        await expect(run(pauseAndSignIn())).rejects.toMatchObject({ code: 'disabled_by_os' });
        phone.signInAtPortal();
        expect(await run()).toMatchObject({ state: 'connected' });
    });

    test('a portal that opens a moment late is not said to block a port', async () => {
        const { app, run, phone } = await openApp({ kind, network: 'portal' });
        await run(setPresetProtocol('dot'), ON, pauseAndSignIn());
        const causes = new Set();
        app.subscribe(() => causes.add(selectCheck(app.getState()).cause));
        phone.setNetwork({ ...SIGNED_IN, silenced: ['Cloudflare'] });
        phone.foreground();
        await play(500);
        phone.setNetwork(SIGNED_IN);
        expect(await run()).toMatchObject({ state: 'connected' });
        expect(causes).not.toContain('paused_out_of_reach');
    });

    test('a resolver that shows its own expired certificate is past the portal', async () => {
        const { run, phone } = await openApp({ kind, network: 'portal' });
        await run(chooseCustom({ serverName: 'expired.example.net' }), ON, pauseAndSignIn());
        phone.signInAtPortal();
        expect((await run()).notice).toMatchObject({ title: 'Signing in was not enough', remedies: ['checkNetwork'] });
    });

    test.each([1000, 2000])('a sign-in pause ends on a link with %i ms of delay too', async delayMs => {
        const { run, phone } = await openApp({ kind, network: 'portal' });
        await run(setPresetProtocol('dot'), ON, pauseAndSignIn());
        phone.setNetwork({ ...SIGNED_IN, delayMs });
        await run(reconcile());
        expect(phone.lookupPath()).toBe('encrypted');
    });

    test('a sign-in pause ends at the next launch too, on a full disk', async () => {
        const { run, phone, close, relaunch } = await openApp({ kind, network: 'portal' });
        await run(ON, pauseAndSignIn());
        close();
        phone.setFault('disk-full');
        phone.setNetwork(SIGNED_IN);
        expect(await (await relaunch()).run()).toMatchObject({ state: 'connected' });
    });

    test('after a sign-in, the phone is protected on the next network with the app closed', async () => {
        const { run, phone, close } = await openApp({ kind, network: 'portal' });
        await run(ON, pauseAndSignIn());
        close();
        phone.setNetwork('wifi');
        await play(1000);
        expect(phone.lookupPath()).toBe('encrypted');
    });

    test('a pause asks for notifications, sends nothing, and lasts until Resume', async () => {
        const { run, phone, traffic } = await openApp({ kind });
        await run(ON);
        traffic.length = 0;
        expect(await run(pauseProtection('network'))).toMatchObject({
            headline: 'Paused',
            summary: expect.stringContaining('leave this Wi-Fi'),
        });
        expect(phone.widget().headline).toMatch(/^Paused/);
        expect(phone.memory.notifications).toBe('granted');
        expect(traffic).toEqual([]);
        expect(await run(resumeProtection())).toMatchObject({ state: 'connected' });
    });

    test('a timed pause is over by the next launch after its deadline', async () => {
        const { run, phone, close, relaunch } = await openApp({ kind });
        await run(ON, pauseProtection('timed'));
        close();
        await play(16 * MINUTE);
        expect(phone.lookupPath()).toBe(kind === 'android' ? 'encrypted' : 'plain');
        expect(await (await relaunch()).run()).toMatchObject({ state: 'connected' });
    });
});

test.each([
    ['dot', 853, 'doh'],
    ['doh', 443, 'dot'],
])(
    'an iPhone on %s that finds port %i blocked after a sign-in is offered %s, which ends the pause',
    async (from, port, to) => {
        const { run, phone } = await openApp({ network: 'portal' });
        expect(await run(setPresetProtocol(from), ON, pauseAndSignIn())).toMatchObject({
            cause: 'paused_for_sign_in',
            notice: null,
        });
        phone.setNetwork({ ...SIGNED_IN, blockedPorts: [port] });
        expect(await run(reconcile())).toMatchObject({
            notice: { remedies: ['otherProtocol'] },
            facts: { alternative: { protocol: to, usable: true } },
        });
        expect(await run(setActiveProtocol(to))).toMatchObject({ state: 'connected' });
    },
);

test('an iPhone ends a sign-in pause even if its one-time location permission ran out meanwhile', async () => {
    const { run, phone } = await openApp({ network: 'portal' });
    await run(ON, pauseAndSignIn());
    phone.setLocation('undetermined');
    phone.setNetwork({ ...SIGNED_IN, blockedPorts: [443] });
    expect(await run(reconcile())).toMatchObject({ notice: { remedies: ['otherProtocol'] } });
    phone.setNetwork(SIGNED_IN);
    expect(await run(reconcile())).toMatchObject({ state: 'connected' });
});

test('on Android, a pause gets sites loading where the earlier Private DNS is blocked too', async () => {
    const { run, phone } = await openApp({ kind: 'android', network: 'dot-blocked' });
    phone.setPrivateDns('dns.google');
    await run(ON, pauseProtection('network'));
    expect(phone.lookupPath()).toBe('plain');
});

test('an iPhone asks for location to pause on this Wi-Fi, and without it promises only a reminder', async () => {
    const unasked = await openApp({ location: 'undetermined' });
    expect(await unasked.run(ON, pauseProtection('network'))).toMatchObject({ cause: 'paused_here' });

    const { app, run, phone } = await openApp({ location: 'denied', network: 'portal' });
    expect(selectCanPauseOnWifi(app.getState())).toBe(false);
    expect(await run(ON, pauseAndSignIn())).toMatchObject({ cause: 'paused_for_sign_in' });
    expect(phone.widget().footnote).toBe('Until you resume');
    expect(phone.memory.notifications).toBe('granted');
});

test('an iPhone that is refused the Wi-Fi’s name does not pause everywhere instead', async () => {
    const { run, phone } = await openApp({ location: 'undetermined' });
    await run(ON);
    phone.services.permissions.requestLocation = async () => phone.setLocation('denied');
    await expect(run(pauseProtection('network'))).rejects.toMatchObject({ code: 'no_wifi_name' });
    expect(phone.lookupPath()).toBe('encrypted');
});

test('a location prompt that fails does not stand in the way of a sign-in', async () => {
    const { run, phone } = await openApp({ location: 'undetermined', network: 'portal' });
    await run(ON);
    phone.services.permissions.requestLocation = () => Promise.reject(Object.assign(new Error(), { code: 'no_prompt' }));
    expect(await run(pauseAndSignIn())).toMatchObject({ cause: 'paused_for_sign_in' });
});

test('an iPhone that is paused on one Wi-Fi, and can no longer read names, still names trouble on another', async () => {
    const { run, phone } = await openApp();
    await run(ON, pauseProtection('network'));
    phone.setLocation('undetermined');
    expect(await run(reconcile())).toMatchObject({ cause: 'paused_on_one_wifi' });
    phone.setNetwork('portal');
    expect(await run()).toMatchObject({ cause: 'portal_likely', outage: true });
});

test('on Android, the way around a blocked Private DNS on a trusted Wi-Fi ends protected', async () => {
    const { run, phone } = await openApp({ kind: 'android' });
    phone.setPrivateDns('dns.google');
    await run(TRUST_HOME, ON);
    phone.setNetwork({ ssid: 'Home', blockedPorts: [853] });
    expect((await run()).notice).toMatchObject({ title: 'dns.google does not answer', remedies: ['pause'] });
    await run(pauseProtection('network'));
    expect(phone.lookupPath()).toBe('plain');
    phone.setNetwork('cellular');
    expect(await run()).toMatchObject({ state: 'connected', resolverInUse: 'Cloudflare' });
});
