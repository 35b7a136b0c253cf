import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { nameKey } from '~/dns/resolver';
import { dnsApplier } from '~/services/dnsApplier';
import { sharedContainer } from '~/services/sharedContainer';

import { actionCases } from '../actionCases';
import { phone } from './phone';

const CASES = actionCases('iphone');
const PLAN = CASES[0].plan;

const perform = (type, name = '') =>
    phone.call('perform', type, name).then(
        message => ({ ok: true, message }),
        ({ message }) => ({ ok: false, message }),
    );

describe('actions', () => {
    test.each(CASES)('$name', async ({ phone: condition, plan, wish, snapshot, action, expected }) => {
        writeFileSync(join(phone.shared, 'wish.json'), JSON.stringify(wish));
        if (plan) await sharedContainer.writePlan(plan);
        if (snapshot) await sharedContainer.writeSnapshot(snapshot);
        phone.os.selected = condition !== 'unselected';
        if (condition === 'refusing') phone.os.errors = [{ domain: 'NEDNSSettingsErrorDomain', code: 1 }];
        phone.events = [];

        expect({
            ...(await perform(action.type, action.name)),
            wish: await sharedContainer.readWish(),
            snapshot: await phone.read('readSnapshot'),
            applied: phone.os.saved,
        }).toEqual(expected);
        const announcements = phone.events.filter(event => event === 'redraw' || event === 'wishChanged');
        expect(announcements).toEqual(expected.applied ? ['redraw', 'wishChanged'] : []);
    });

    test.each(['ΟΙΚΟΣ', 'İstanbul', 'STRAẞE', '家 🏠'])('Set resolver finds %s by the key that the app made', async name => {
        await sharedContainer.writePlan({ ...PLAN, resolvers: [{ ...PLAN.resolvers[0], name, key: nameKey(name) }] });
        expect(await perform('setResolver', `\u00a0${name} `)).toMatchObject({ ok: true });
    });

    test('the app cannot read the status between an action’s save and its wish', async () => {
        await sharedContainer.writePlan(PLAN);
        let release;
        phone.os.hold = new Promise(resolve => (release = resolve));
        const action = perform('turnOn');
        await phone.next('save');

        const status = dnsApplier.status();
        expect(await sharedContainer.readWish()).toMatchObject({ enabled: false });
        release();
        expect(await status).toMatchObject({ lastApplied: { rules: PLAN.onRules } });
        await action;
        expect(phone.events).toEqual(['load', 'save', 'load', 'redraw', 'wishChanged', 'load']);
    });

    test('an action that was carried out does not fail over its snapshot', async () => {
        await sharedContainer.writePlan(PLAN);
        mkdirSync(join(phone.shared, 'snapshot.json'));
        expect(await perform('turnOn')).toEqual({ ok: true, message: 'Protection is on with Cloudflare.' });
    });

    test('an action that cannot be recorded says so, and leaves the wish and iOS as they were', async () => {
        await sharedContainer.writePlan(PLAN);
        await perform('turnOn');
        const record = join(phone.shared, 'lastApplied.json');
        phone.os.hold = phone.next('save').then(() => {
            rmSync(record);
            mkdirSync(record);
        });

        expect(await perform('turnOff')).toEqual({ ok: false, message: expect.stringContaining('could not be saved') });
        expect(await sharedContainer.readWish()).toMatchObject({ enabled: true, revision: 1 });
        expect(phone.os.saved.rules).toEqual(PLAN.onRules);
    });
});

describe('the widgets', () => {
    const CHECKED = { resolverName: 'Café', networkLabel: 'Home', checkedAt: '2026-03-17T09:30:00.000Z' };

    test('ask to be tapped until there is a snapshot', async () => {
        expect(await phone.read('readWidget')).toEqual(['Sotto', 'neutral', '', '', 'Tap to open']);
    });

    test.each([
        ['connected', null, 'Connected', 'good'],
        ['off', null, 'Off', 'neutral'],
        ['error', 'timeout', 'DNS error', 'bad'],
        ['error', 'disabled_by_os', 'DNS error', 'bad'],
        ['error', 'no_network', 'No network', 'bad'],
        ['error', 'unconfirmed', 'Can’t confirm', 'warning'],
    ])('show %s with the code %s as "%s", and when that was checked', async (state, errorCode, title, tone) => {
        await sharedContainer.writeSnapshot({ ...CHECKED, state, errorCode });
        const checked = expect.stringMatching(/^Checked .*17.*9.30/);
        expect(await phone.read('readWidget')).toEqual([title, tone, 'Café', 'Home', checked]);
    });

    test('follow an action, and claim no check', async () => {
        await sharedContainer.writePlan(PLAN);
        await sharedContainer.changeWish({ enabled: true });
        await perform('setResolver', 'Home lab');
        expect(await phone.read('readWidget')).toEqual(['Applied', 'good', 'Home lab', '', 'Not checked']);
    });
});
