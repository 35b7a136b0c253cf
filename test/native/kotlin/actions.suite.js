import { copyFileSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { actionCases } from '../actionCases';
import { ANDROID_MAIN } from './harness';
import { ALWAYS, CAFE, CLOUDFLARE, createPhone, FOREIGN, HOME, planWith, QUAD9, setting, strict } from './phone';

const INTENT_ACTIONS = {
    setResolver: 'app.sotto.action.SET_RESOLVER',
    turnOn: 'app.sotto.action.TURN_ON',
    turnOff: 'app.sotto.action.TURN_OFF',
    getStatus: 'app.sotto.action.GET_STATUS',
};

const runAction = (phone, type, name) => phone.call('runAction', INTENT_ACTIONS[type], name);

/** A phone of which the case's snapshot is true. */
async function phoneFor({ phone: condition, plan, wish, snapshot }) {
    const phone = await createPhone({ plan });
    const host = plan?.resolvers.find(({ id }) => id === wish.resolverId)?.config?.serverName;
    writeFileSync(join(phone.folder, 'wish.json'), JSON.stringify(wish));
    if (snapshot) await phone.call('writeSnapshot', snapshot);
    if (wish.enabled && snapshot.state === 'off') {
        phone.link = { type: 'wifi', ssid: plan.onRules[0].ssids[0] };
        await phone.apply(host, plan.onRules);
    } else if (wish.enabled && host) {
        phone.settings = strict(host);
    }
    return Object.assign(phone, { granted: condition !== 'ungranted', ignoresWrites: condition === 'refusing' });
}

describe('actions', () => {
    test.each(actionCases('android'))('$name', async ({ action, expected: { applied, ...expected }, ...given }) => {
        const phone = await phoneFor(given);
        const before = await phone.status();
        const [ok, message] = await runAction(phone, action.type, action.name);

        const [wish, snapshot] = [await phone.call('readWish'), await phone.call('storedSnapshot')];
        expect({ ok, message, wish, snapshot }).toEqual(expected);
        expect(await phone.status()).toMatchObject(applied ? { lastApplied: applied, selected: wish.enabled } : before);
    });

    test('Turn on says so when the rules pause protection here', async () => {
        const phone = await createPhone({ plan: planWith({ excludeSsids: ['Home'] }), link: HOME });
        expect(await runAction(phone, 'turnOn')).toEqual([true, 'Protection is paused by your network rules.']);
        expect(await phone.call('storedSnapshot')).toMatchObject({ state: 'off' });
    });

    test('an action whose wish cannot be saved says so', async () => {
        const phone = await createPhone();
        mkdirSync(join(phone.folder, 'wish.json.draft'));
        expect(await runAction(phone, 'turnOn')).toEqual([false, expect.stringContaining('could not save')]);
    });

    test.each([
        ['0a1b', '0a1b', true],
        ['0a1b', ' 0a1b\n', true],
        ['0a1b', '0a1', false],
        ['0a1b', '', false],
        ['0a1b', null, false],
        [null, null, false],
        [null, 'null', false],
        ['', '', false],
    ])('with the token %p, another app that shows %j is admitted: %p', async (automationToken, shown, admitted) => {
        const phone = await createPhone({ plan: planWith({ automationToken }) });
        expect(await phone.call('admits', shown)).toBe(admitted);
    });
});

describe('the snapshot, while the app is closed', () => {
    const CHECKED = { resolverName: 'Cloudflare', networkLabel: 'Cafe', checkedAt: '2026-03-01T09:30:00.000Z' };
    const CONNECTED = { ...CHECKED, state: 'connected', errorCode: null };
    const UNCHECKED = { resolverName: 'Cloudflare', networkLabel: '', checkedAt: null, errorCode: null };
    const DISABLED = { ...UNCHECKED, state: 'error', errorCode: 'disabled_by_os' };

    async function protectedPhone(snapshot = CONNECTED) {
        const phone = await createPhone({ plan: planWith({ excludeSsids: ['Home'] }) });
        await runAction(phone, 'turnOn');
        await phone.call('writeSnapshot', snapshot);
        return phone;
    }

    async function snapshotAfter(phone, change) {
        await phone.undergo(change);
        return phone.call('currentSnapshot');
    }

    test.each([CONNECTED, { ...CHECKED, state: 'error', errorCode: 'timeout' }])(
        'keeps a check that gave $state',
        async snapshot => {
            expect(await snapshotAfter(await protectedPhone(snapshot), { link: CAFE })).toEqual(snapshot);
        },
    );

    test('follows the watcher, and claims no check', async () => {
        const phone = await protectedPhone();
        expect(await snapshotAfter(phone, { link: HOME })).toEqual({ ...UNCHECKED, state: 'off' });
        expect(await snapshotAfter(phone, { link: CAFE })).toEqual({ ...UNCHECKED, state: 'applied' });
    });

    test.each([setting('off'), strict(FOREIGN), strict(QUAD9)])('is an error once Settings says %j', async settings => {
        expect(await snapshotAfter(await protectedPhone(), { settings })).toEqual(DISABLED);
    });

    test('stops being an error once the user has set the resolver in Settings', async () => {
        const phone = await createPhone({ granted: false });
        await phone.call('changeWish', { enabled: true });
        await phone.call('writeSnapshot', { ...DISABLED, ...CHECKED });
        expect(await phone.call('currentSnapshot')).toMatchObject({ state: 'error' });
        expect(await snapshotAfter(phone, { settings: strict(CLOUDFLARE) })).toEqual({ ...UNCHECKED, state: 'applied' });
    });

    test('drops the check of a resolver that the app has since left', async () => {
        const phone = await protectedPhone();
        const { id, name } = planWith().resolvers.find(({ config }) => config.serverName === QUAD9);
        await phone.call('changeWish', { resolverId: id });
        await phone.apply(QUAD9, ALWAYS);
        expect(await phone.call('currentSnapshot')).toEqual({ ...UNCHECKED, state: 'applied', resolverName: name });
    });

    test('is never off while the phone uses one of Sotto’s resolvers', async () => {
        const phone = await protectedPhone();
        await runAction(phone, 'turnOff');
        expect(await snapshotAfter(phone, { settings: strict(CLOUDFLARE) })).toEqual(DISABLED);
    });
});

describe('stored data', () => {
    test('a change to the wish keeps the other field, and one that cannot be saved keeps both', async () => {
        const phone = await createPhone();
        expect(await phone.call('readWish')).toEqual({ enabled: false, resolverId: null, revision: 0 });
        await phone.call('changeWish', { enabled: true });
        const wish = await phone.call('changeWish', { resolverId: 'a' });
        expect(wish).toEqual({ enabled: true, resolverId: 'a', revision: 2 });

        mkdirSync(join(phone.folder, 'wish.json.draft'));
        await expect(phone.call('changeWish', { enabled: false })).rejects.toThrow();
        expect(await phone.call('readWish')).toEqual(wish);
    });

    test.each(['backup', 'extraction'])('the %s rules carry the synced entries to a new phone, and no more', async kind => {
        const [old, fresh] = [await createPhone(), await createPhone({ plan: null })];
        await runAction(old, 'turnOn');
        await old.call('writeCloud', 'a', '{"name":"Café"}');
        await old.call('writeCloud', 'b', '');

        const rules = readFileSync(join(ANDROID_MAIN, `res/xml/sotto_${kind}_rules.xml`), 'utf8');
        for (const [, file] of rules.matchAll(/path="(.+?)"/g))
            copyFileSync(join(old.folder, file), join(fresh.folder, file));
        expect(await fresh.call('readCloud')).toEqual({ account: 'backup', entries: { a: '{"name":"Café"}', b: '' } });
        expect(await fresh.call('readWish')).toMatchObject({ revision: 0 });
        expect(await fresh.status()).toMatchObject({ lastApplied: null });
    });
});
