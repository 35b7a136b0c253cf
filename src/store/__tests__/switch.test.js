import { PRESETS } from '~/dns/presets';

import { createPhone } from '../../../test/standIns/phone';
import { startApp } from '../../../test/support/startApp';
import { unreliable } from '../../../test/support/unreliable';
import { chooseResolver, reapply, removeConfiguration, setPresetProtocol, setProtection } from '../actions/protection';
import { saveResolver } from '../actions/resolvers';
import { save } from '../actions/storage';
import { settingsChanged } from '../reducers/settings';
import { selectActiveResolver, selectCheck, selectCustomResolvers, selectDesired } from '../selectors';

const [CLOUDFLARE, FAMILIES, , , , QUAD9] = PRESETS;
const PHONES = ['iphone', 'android'];
const TRUST_HOME = save(settingsChanged({ excludeSsids: ['Home'] }));
const ON = setProtection(true);
const OFF = setProtection(false);

const chooseCustom = fields => async (dispatch, getState) => {
    await dispatch(saveResolver({ name: 'Mine', port: 853, bootstrapIps: [], filtering: 'none', synced: false, ...fields }));
    await dispatch(chooseResolver(selectCustomResolvers(getState())[0].id));
};

/** `run` dispatches each thunk, lets all that follows play out, and returns the verdict. */
async function open(options, phone = createPhone(options)) {
    const process = unreliable(phone);
    const app = await startApp(process);
    async function run(...thunks) {
        for (const thunk of thunks) await Promise.all([app.dispatch(thunk), jest.runAllTimersAsync()]);
        await jest.runAllTimersAsync();
        return selectCheck(app.getState());
    }
    await run();
    return { phone, app, run, faults: process.faults };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each(PHONES)('on %s', kind => {
    test('a tap shows at once, and connected rests on four facts', async () => {
        const { app, run, phone } = await open({ kind });
        app.dispatch(ON);
        expect(selectDesired(app.getState()).enabled).toBe(true);
        expect(selectCheck(app.getState()).state).toBe('checking');

        expect(await run()).toMatchObject({
            state: 'connected',
            facts: { held: true, rulesApply: true, probe: { ok: true }, lookup: 'encrypted' },
        });
        expect(phone.memory.snapshot).toEqual({
            state: 'connected',
            resolverName: 'Cloudflare',
            networkLabel: 'Café Aroma',
            errorCode: null,
            checkedAt: expect.stringMatching(/Z$/),
        });
    });

    test('the probe starts before the OS has switched, and the system lookup only after', async () => {
        const contacts = [];
        const { run, phone } = await open({
            kind,
            onTraffic: ({ by }) => contacts.push([by, phone.resolverInUse() !== null]),
        });
        await run(setPresetProtocol('dot'), ON);
        expect(contacts[0]).toEqual(['app', false]);
        expect(contacts).toContainEqual(['system', true]);
        expect(contacts).not.toContainEqual(['system', false]);
    });

    test('off works with no network, and does not remove the configuration', async () => {
        const { run, phone } = await open({ kind });
        await run(ON);
        phone.setNetwork('offline');
        expect(await run()).toMatchObject({ state: 'error', errorCode: 'no_network' });

        expect(await run(OFF)).toMatchObject({ state: 'off' });
        expect((await phone.services.dnsApplier.status()).lastApplied.rules).toEqual([
            { action: 'disconnect', interface: 'any' },
        ]);
    });

    test('of several quick changes, only the last reaches the OS', async () => {
        const phone = createPhone({ kind });
        const apply = jest.spyOn(phone.services.dnsApplier, 'apply');
        const { app, run } = await open({}, phone);
        [ON, OFF, chooseResolver(FAMILIES.id), ON, chooseResolver(QUAD9.id)].forEach(app.dispatch);

        expect(await run()).toMatchObject({ state: 'connected' });
        expect(apply.mock.calls.map(([config]) => config.bootstrapIps)).toEqual([QUAD9.bootstrapIps]);
    });

    test('nothing is sent on a trusted network, and protection resumes on leaving it', async () => {
        const onTraffic = jest.fn();
        const { run, phone } = await open({ kind, network: { ssid: 'Home' }, onTraffic });
        expect(await run(TRUST_HOME, ON)).toMatchObject({ state: 'off', cause: 'trusted_network' });
        expect(onTraffic).not.toHaveBeenCalled();

        phone.setNetwork('cellular');
        expect(await run()).toMatchObject({ state: 'connected' });
    });

    test.each([
        ['silent', 'timeout', 'timeout'],
        ['closed', 'refused', 'refused'],
        ['wrong-name', 'tls', 'tls'],
        ['app-only', 'unusable', 'refused'],
    ])('a %s resolver gives %s, and the phone stays on it', async (label, cause, errorCode) => {
        const { run, phone } = await open({ kind });
        const serverName = `${label}.example.net`;
        expect(await run(chooseCustom({ protocol: 'dot', serverName }), ON)).toMatchObject({
            state: 'error',
            cause,
            errorCode,
        });
        expect(phone.resolverInUse().serverName).toBe(serverName);
    });

    test('a change that the OS refuses is reported, and finished at the next foreground', async () => {
        const { run, phone, faults } = await open({ kind });
        await run(ON);
        faults.set('apply', 'fail');
        await expect(run(OFF)).rejects.toMatchObject({ code: 'disabled_by_os' });
        expect(await run()).toMatchObject({ state: 'error', cause: 'still_on' });

        phone.foreground();
        expect(await run()).toMatchObject({ state: 'off' });
    });

    test('a change cut short by the app being killed is finished at the next launch', async () => {
        const { app, run, phone, faults } = await open({ kind });
        await run(ON);
        faults.set('apply', 'kill');
        app.dispatch(chooseResolver(QUAD9.id)).catch(() => {});
        await run();
        app.stop();

        const relaunched = await open({}, phone);
        expect(await relaunched.run()).toMatchObject({ state: 'connected' });
        expect(selectActiveResolver(relaunched.app.getState())).toBe(QUAD9);
    });

    test('the app adopts what an action did while it was closed, and writes nothing over it', async () => {
        const { app, run, phone } = await open({ kind });
        await run(ON);
        app.stop();
        phone.runAction('setResolver', 'quad9');

        const apply = jest.spyOn(phone.services.dnsApplier, 'apply');
        const relaunched = await open({}, phone);
        expect(await relaunched.run()).toMatchObject({ state: 'connected' });
        expect(selectActiveResolver(relaunched.app.getState())).toBe(QUAD9);
        expect(apply).not.toHaveBeenCalled();
    });

    test('in the background the app sends nothing, even if it was started there, and it catches up on return', async () => {
        const onTraffic = jest.fn();
        const { app, run, phone } = await open({ kind, onTraffic });
        await run(ON);
        onTraffic.mockClear();
        phone.background();
        phone.setNetwork('cellular');
        await run();
        app.stop();
        const relaunched = await open({}, phone);
        expect(onTraffic).not.toHaveBeenCalled();

        phone.foreground();
        await relaunched.run();
        expect(phone.memory.snapshot).toMatchObject({ state: 'connected', networkLabel: 'Cellular' });
    });

    test('once removed, the configuration does not come back by itself', async () => {
        const { run, phone } = await open({ kind });
        await run(ON, removeConfiguration(), chooseResolver(QUAD9.id));
        phone.foreground();
        expect(await run()).toMatchObject({ state: 'off' });
        expect(await phone.services.dnsApplier.status()).toMatchObject({ config: null, lastApplied: null });
    });

    test('losing the stored resolvers does not move the phone to another provider', async () => {
        const { app, run, phone } = await open({ kind });
        await run(chooseCustom({ protocol: 'dot', serverName: 'kids.example.net' }), ON);
        app.stop();
        phone.memory.storage['sotto/data'] = '{';

        expect(await (await open({}, phone)).run(reapply())).toMatchObject({ cause: 'resolver_missing' });
        expect(phone.resolverInUse().serverName).toBe('kids.example.net');
    });
});

describe('on iphone', () => {
    test('the selection is noticed on return from Settings', async () => {
        const { run, phone } = await open({ permission: 'missing' });
        expect(await run(ON)).toMatchObject({ cause: 'needs_setup', errorCode: 'disabled_by_os' });
        phone.setPermission('granted');
        expect(await run()).toMatchObject({ state: 'connected' });
    });

    test('where DoT is blocked, DoH is offered and not taken unasked', async () => {
        const { run, phone } = await open({ network: 'dot-blocked' });
        expect(await run(setPresetProtocol('dot'), ON)).toMatchObject({ errorCode: 'timeout', alternative: 'doh' });
        expect(phone.resolverInUse().protocol).toBe('dot');
        expect(await run(setPresetProtocol('doh'))).toMatchObject({ state: 'connected' });
    });

    test('DoH on another port goes to the OS without its bootstrap IPs', async () => {
        const { run, phone } = await open();
        const url = 'https://doh.example.org:8443/Ab12?k=1';
        await run(chooseCustom({ protocol: 'doh', url, bootstrapIps: ['192.0.2.53'] }), ON);
        expect(phone.resolverInUse()).toEqual({ protocol: 'doh', url, bootstrapIps: [] });
    });

    test.each([
        ['a VPN takes DNS over', { vpn: true }, 'granted', 'taken_over', 'disabled_by_os'],
        [
            'a VPN is up and the transport is not named',
            { vpn: true, namesTransport: false },
            'granted',
            'unconfirmed_vpn',
            'unconfirmed',
        ],
        ['the OS trusts a name that the app cannot read', { ssid: 'Home' }, 'denied', 'unread_name', null],
        [
            'neither the name nor the transport is known',
            { namesTransport: false },
            'denied',
            'unconfirmed_name',
            'unconfirmed',
        ],
        ['only the transport is unknown', { namesTransport: false }, 'granted', 'connected', null],
    ])('when %s', async (_, network, location, cause, errorCode) => {
        const { run } = await open({ network, location });
        expect(await run(TRUST_HOME, ON)).toMatchObject({ cause, errorCode });
    });
});

describe('on android', () => {
    const kind = 'android';

    test('without the grant, the status follows what the user sets by hand', async () => {
        const { run, phone } = await open({ kind, permission: 'missing', network: { ssid: 'Home' } });
        expect(await run(TRUST_HOME, ON)).toMatchObject({ cause: 'needs_setup' });
        phone.setPrivateDns(CLOUDFLARE.serverName);
        expect(await run()).toMatchObject({ state: 'connected' });

        expect(await run(chooseResolver(QUAD9.id))).toMatchObject({ state: 'error', cause: 'finish_in_settings' });
        expect(await run(OFF)).toMatchObject({ state: 'error', cause: 'finish_in_settings' });
        phone.setPrivateDns(null);
        expect(await run()).toMatchObject({ state: 'off' });
    });

    test('a change made in Settings is reported and left alone until the user applies again', async () => {
        const { run, phone } = await open({ kind });
        await run(save(settingsChanged({ ruleMode: 'ssids', includeSsids: ['Café Aroma'] })), ON);
        phone.setPrivateDns('filter.example.net');
        phone.setLocation('denied');
        phone.foreground();
        expect(await run()).toMatchObject({ cause: 'changed_outside', errorCode: 'disabled_by_os' });
        expect(phone.resolverInUse().serverName).toBe('filter.example.net');

        expect(await run(reapply())).toMatchObject({ state: 'connected' });
    });

    test('the user’s own Private DNS survives turning off, even when the wished-for resolver is gone', async () => {
        const phone = createPhone({ kind });
        phone.setPrivateDns('filter.example.net');
        await phone.services.sharedContainer.changeWish({ resolverId: 'gone' });

        expect(await (await open({}, phone)).run(OFF, OFF)).toMatchObject({ state: 'off' });
        expect(phone.resolverInUse().serverName).toBe('filter.example.net');
    });

    test('a dead watcher is never passed off as a trusted network', async () => {
        const { run, phone } = await open({ kind });
        await run(TRUST_HOME, ON);
        phone.killWatcher();
        phone.setNetwork({ ssid: 'Home' });
        expect(await run()).toMatchObject({ state: 'error', cause: 'still_on' });
    });

    test('no error shows while the link catches up', async () => {
        const { app, run } = await open({ kind, latency: 20 });
        const states = new Set();
        app.subscribe(() => states.add(selectCheck(app.getState()).state));
        await run(ON);
        expect([...states]).toEqual(['checking', 'connected']);
    });
});
