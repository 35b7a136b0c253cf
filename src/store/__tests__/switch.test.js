import { PRESETS } from '~/dns/presets';

import released from '../../../test/fixtures/nativeFormat1.json';
import { createPhone } from '../../../test/standIns/phone';
import { createDevice } from '../../../test/standIns/phone/device';
import { chooseCustom, OFF, ON, TRUST_HOME } from '../../../test/support/changes';
import { play } from '../../../test/support/clock';
import { openApp } from '../../../test/support/openApp';
import { startApp } from '../../../test/support/startApp';
import { unreliable } from '../../../test/support/unreliable';
import { keepResolverInUse } from '../actions/keepInUse';
import { chooseResolver, installConfiguration, removeConfiguration, setPresetProtocol } from '../actions/protection';
import { deleteResolver } from '../actions/resolvers';
import {
    selectActiveEndpoint,
    selectActiveResolver,
    selectCheck,
    selectCustomResolvers,
    selectDesired,
    selectOs,
    selectWaitsOnUser,
} from '../selectors';

const [CLOUDFLARE, FAMILIES, ADGUARD, , , QUAD9] = PRESETS;

const hostInUse = phone => phone.resolverInUse()?.serverName ?? null;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each(['iphone', 'android'])('on %s', kind => {
    test('a tap shows at once', async () => {
        const { app } = await openApp({ kind });
        app.dispatch(ON);
        expect(selectDesired(app.getState()).enabled).toBe(true);
        expect(selectCheck(app.getState()).state).toBe('checking');
    });

    test('of several quick changes the last wins, and the switch never jumps back meanwhile', async () => {
        const { app, run, phone } = await openApp({ kind });
        [ON, OFF, chooseResolver(FAMILIES.id), ON, chooseResolver(QUAD9.id)].forEach(app.dispatch);
        const shown = new Set();
        app.subscribe(() => shown.add(JSON.stringify(selectDesired(app.getState()))));

        expect(await run()).toMatchObject({ state: 'connected', resolverInUse: 'Quad9' });
        expect([...shown]).toEqual([JSON.stringify({ enabled: true, resolverId: QUAD9.id })]);
        expect(JSON.stringify(phone.resolverInUse())).toContain('quad9');
    });

    test.each([
        ['there is no network', ({ phone }) => phone.setNetwork('offline')],
        ['every write fails behind a portal', ({ phone }) => [phone.setNetwork('portal'), phone.setFault('disk-full')]],
        ['reading the network fails', ({ phone }) => (phone.device.linksUnreadable = true)],
    ])('off works, and lasts, when %s', async (_, breakPhone) => {
        const opened = await openApp({ kind });
        await opened.run(ON);
        breakPhone(opened);
        await opened.run();

        expect(await opened.run(OFF)).toMatchObject({ cause: 'off' });
        expect(await (await opened.relaunch()).run()).toMatchObject({ cause: 'off' });
        expect(opened.phone.resolverInUse()).toBeNull();
    });

    test('off does not wait for a network reading that hangs', async () => {
        const { app, run, phone, faults } = await openApp({ kind });
        await run(ON);
        faults.set('current', 60_000);
        app.dispatch(OFF);
        await play(500);
        expect(phone.resolverInUse()).toBeNull();
    });

    test('off works in an app that could not launch', async () => {
        const { run, phone, close } = await openApp({ kind });
        await run(ON);
        close();
        phone.foreground();
        await play(0);
        const app = await startApp(unreliable(phone, new Map([['status', 'fail']])));
        expect(app.getState().app.phase).toBe('failed');

        await Promise.all([app.dispatch(OFF), play(1000)]);
        expect(phone.resolverInUse()).toBeNull();
    });

    test('a change that the OS refuses is reported, and finished at the next foreground', async () => {
        const { run, phone } = await openApp({ kind });
        await run(ON);
        phone.setFault('os-refuses');
        await expect(run(OFF)).rejects.toMatchObject({ code: 'disabled_by_os', cause: expect.any(Error) });
        expect(await run()).toMatchObject({ state: 'error', cause: 'still_on' });

        phone.setFault(null);
        phone.foreground();
        expect(await run()).toMatchObject({ cause: 'off' });
    });

    test('a change that cannot be recorded puts the switch back', async () => {
        const { app, run, phone } = await openApp({ kind });
        phone.setFault('disk-full');
        await expect(run(ON)).rejects.toMatchObject({ code: 'storage' });
        expect(selectDesired(app.getState()).enabled).toBe(false);
        expect(await run()).toMatchObject({ cause: 'off' });
    });

    test('the app follows an action, whether it was open or closed', async () => {
        const { run, phone, close, relaunch } = await openApp({ kind });
        phone.runAction('turnOn');
        expect(await run()).toMatchObject({ state: 'connected', resolverInUse: 'Cloudflare' });
        close();
        phone.runAction('setResolver', 'quad9');
        expect(await (await relaunch()).run()).toMatchObject({ state: 'connected', resolverInUse: 'Quad9' });
    });

    test('in the background the app sends nothing, and it checks on return', async () => {
        const { run, phone, traffic } = await openApp({ kind });
        await run(ON);
        traffic.length = 0;
        phone.background();
        phone.setNetwork('cellular');
        await run();
        expect(traffic).toEqual([]);

        phone.foreground();
        await run();
        expect(phone.widget()).toMatchObject({ state: 'connected', networkLabel: 'Cellular' });
    });

    test.each([
        [
            'one read of the stored data fails',
            phone => jest.spyOn(phone.services.storage, 'getItem').mockRejectedValueOnce(new Error('I/O')),
        ],
        ['the stored data is damaged', phone => (phone.memory.storage['sotto/data'] = '{')],
    ])('no default reaches the phone when %s', async (_, damage) => {
        const { run, phone, relaunch } = await openApp({ kind });
        await run(chooseCustom({ serverName: 'kids.example.net' }), setPresetProtocol('dot'), TRUST_HOME, ON);
        const { profile, setting, files } = structuredClone(phone.device);
        damage(phone);

        const reopened = await relaunch();
        expect(await reopened.run()).toMatchObject({ state: 'connected', resolverInUse: 'Mine' });
        expect(selectActiveResolver(reopened.app.getState()).name).toBe('Mine');
        expect(selectActiveEndpoint(reopened.app.getState()).protocol).toBe('dot');
        expect(phone.device).toMatchObject({
            profile,
            setting,
            files: { 'config.json': files['config.json'], 'desired-state.json': files['desired-state.json'] },
        });
    });

    test('opening the app mends a damaged list of resolvers for the actions', async () => {
        const { run, phone } = await openApp({ kind });
        await run(ON);
        phone.background();
        phone.device.files['config.json'] = '{';
        phone.foreground();
        await run();
        phone.runAction('setResolver', 'Quad9');
        expect(await run()).toMatchObject({ state: 'connected', resolverInUse: 'Quad9' });
    });

    test('a damaged desired state is rebuilt from the phone, and reported', async () => {
        const { run, phone, relaunch } = await openApp({ kind });
        await run(chooseResolver(FAMILIES.id), ON);
        phone.device.files['desired-state.json'] = '{"enabled":';

        const reopened = await relaunch();
        expect(await reopened.run()).toMatchObject({ state: 'connected', resolverInUse: FAMILIES.name });
        expect(selectOs(reopened.app.getState()).desired.notices).toEqual(['state_rebuilt']);
        expect(await reopened.run(OFF)).toMatchObject({ cause: 'off' });
    });

    test('a phone that format 1 left protected opens on its own resolver, with its rules', async () => {
        const { files, storage, privateDns, savedProfile } = structuredClone(released[kind]);
        const os = privateDns
            ? { setting: privateDns }
            : { profile: { server: savedProfile.config, rules: savedProfile.rules } };
        const { run, phone } = await openApp({ kind, memory: { storage, device: createDevice({ files, ...os }) } });
        expect(await run()).toMatchObject({ state: 'connected', resolverInUse: 'Kids' });

        phone.setNetwork({ ssid: 'Home' });
        expect(await run()).toMatchObject({ cause: 'trusted_network' });
        await run(OFF);
        expect(hostInUse(phone)).toBe(kind === 'android' ? 'filter.example.org' : null);
    });
});

describe('on iphone', () => {
    test('a preset that is picked while the settings cannot be read keeps the protocol in use', async () => {
        const { run, phone, relaunch } = await openApp();
        await run(setPresetProtocol('dot'), ON);
        jest.spyOn(phone.services.storage, 'getItem').mockRejectedValue(new Error('I/O'));
        expect(await (await relaunch()).run(chooseResolver(FAMILIES.id))).toMatchObject({ state: 'connected' });
        expect(phone.resolverInUse()).toMatchObject({ protocol: 'dot', serverName: FAMILIES.serverName });
    });

    test('once removed, the configuration does not come back by itself', async () => {
        const { app, run, phone } = await openApp();
        await run(ON);
        app.dispatch(removeConfiguration());
        await run(chooseResolver(QUAD9.id), TRUST_HOME);
        phone.runAction('turnOff');
        phone.foreground();
        expect(await run()).toMatchObject({ cause: 'off' });
        expect(phone.device.profile).toBeNull();
    });

    test('DoH on another port goes to the OS without its bootstrap IPs', async () => {
        const { run, phone } = await openApp();
        const url = 'https://doh.example.org:8443/Ab12?k=1';
        await run(chooseCustom({ protocol: 'doh', url, bootstrapIps: ['192.0.2.53'] }), ON);
        expect(phone.resolverInUse()).toEqual({ protocol: 'doh', url, bootstrapIps: [] });
    });
});

describe('on android', () => {
    async function openWith(host, options) {
        const phone = createPhone({ kind: 'android', ...options });
        phone.setPrivateDns(host);
        await play(1000);
        return openApp({}, phone);
    }

    test.each([FAMILIES.serverName, 'filter.example.net'])('installing, selecting and saving leave %s alone', async host => {
        const { run, phone } = await openWith(host);
        const status = await run(
            installConfiguration(),
            chooseResolver(FAMILIES.id),
            TRUST_HOME,
            OFF,
            removeConfiguration(),
        );
        expect(status).toMatchObject({ cause: 'off_other_dns', notice: { remedies: ['keepInUse'] } });
        expect(hostInUse(phone)).toBe(host);
    });

    test.each([ADGUARD.serverName, 'off', null])('off and remove bring back %s', async host => {
        const { run, phone } = await openWith(host);
        const { setting } = phone.device;
        for (const leave of [OFF, removeConfiguration()]) {
            await run(ON, leave);
            expect(phone.device.setting).toEqual(setting);
        }
    });

    test.each([
        [FAMILIES.serverName, FAMILIES.name, 0],
        ['filter.example.net', 'filter.example.net', 1],
        ['ab12cd.dns.nextdns.io', 'NextDNS', 1],
    ])('“Keep it” makes %s the selected resolver, and turns on', async (host, name, added) => {
        const { app, run, phone } = await openWith(host);
        expect(await run(keepResolverInUse())).toMatchObject({ state: 'connected', resolverInUse: name });
        expect(selectCustomResolvers(app.getState())).toHaveLength(added);
        expect(hostInUse(phone)).toBe(host);
    });

    test('“Keep it” takes no name that a resolver already has', async () => {
        const { run } = await openWith('zz99yy.dns.nextdns.io');
        const status = await run(
            chooseCustom({ name: 'NextDNS', serverName: 'ab12cd.dns.nextdns.io' }),
            keepResolverInUse(),
        );
        expect(status.resolverInUse).toBe('NextDNS 2');
    });

    test('no error shows while the link takes up the setting', async () => {
        const { app, run } = await openApp({ kind: 'android', latency: 15 });
        const states = new Set();
        app.subscribe(() => states.add(selectCheck(app.getState()).state));
        await run(ON);
        expect([...states]).toEqual(['checking', 'connected']);
    });

    describe('without the grant', () => {
        const permission = 'missing';

        test('a preset that was set before the first launch, or is pasted later, is Connected', async () => {
            const { run, phone } = await openWith(QUAD9.serverName, { permission });
            expect(await run()).toMatchObject({ state: 'connected', resolverInUse: 'Quad9' });
            phone.setPrivateDns(ADGUARD.serverName);
            expect(await run()).toMatchObject({ state: 'connected', resolverInUse: ADGUARD.name });
        });

        test('after picking another resolver, Home and the widget agree on the one still in use', async () => {
            const { run, phone } = await openWith(CLOUDFLARE.serverName, { permission });
            const { headline, summary, tone, resolverInUse } = await run(chooseResolver(QUAD9.id));
            expect(summary).toBe('This phone still uses Cloudflare.');
            expect(phone.widget()).toMatchObject({ headline, summary, tone, resolverInUse });
        });

        test('a mistyped hostname is named, with the outage that it causes', async () => {
            const { run, phone } = await openWith(null, { permission });
            await run(ON);
            phone.setPrivateDns('nonexistent.one.one');
            expect(await run()).toMatchObject({
                outage: true,
                notice: { title: 'nonexistent.one.one does not answer', remedies: ['setUp', 'openDnsSettings'] },
            });
        });

        test('a deleted resolver that is still in use goes by its name, and leads to the steps', async () => {
            const { app, run, phone } = await openWith(null, { permission });
            await run(chooseCustom({ serverName: 'ab12cd.dns.nextdns.io' }));
            phone.setPrivateDns('ab12cd.dns.nextdns.io');
            await run();

            const status = await run(deleteResolver(selectActiveResolver(app.getState()).id));
            expect(status.summary).toBe('This phone still uses Mine.');
            expect(selectWaitsOnUser(app.getState())).toBe(true);
            expect(JSON.stringify([status, phone.widget()])).not.toContain('ab12cd');
        });
    });
});
