import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { ALWAYS, CLOUDFLARE, createPhone, FOREIGN, NEVER, NOT_AT_HOME, planWith, QUAD9, setting, strict } from './phone';

const DISABLED = { code: 'disabled_by_os' };

describe('writing Private DNS', () => {
    test('on never wakes a hostname that was lying in Settings, and off puts that back', async () => {
        const phone = await createPhone({ settings: setting('off', FOREIGN) });
        await phone.apply(QUAD9, ALWAYS);
        await phone.apply(QUAD9, NEVER);
        expect(phone.effects()).toEqual(['off', QUAD9, 'off', 'off']);
        expect(phone.settings).toEqual(setting('off', FOREIGN));
    });

    test('a change of resolver is one write, and a repeat is none', async () => {
        const phone = await createPhone({ settings: strict(QUAD9) });
        await phone.apply(CLOUDFLARE, ALWAYS);
        await phone.apply(CLOUDFLARE, ALWAYS);
        expect(phone.effects()).toEqual([CLOUDFLARE]);
    });

    test.each(['', '9.9.9.9', '2620:fe::fe', 'https://dns.quad9.net/', 'dns.quad9.net:853', 'a b.net', undefined])(
        'the host %p is never written',
        async host => {
            const phone = await createPhone();
            await expect(phone.apply(host, ALWAYS)).rejects.toMatchObject(DISABLED);
            expect(phone.history).toEqual([]);
        },
    );

    test.each([{ granted: false }, { ignoresWrites: true }])('with %j nothing counts as applied', async fields => {
        const phone = await createPhone(fields);
        await expect(phone.apply(QUAD9, NOT_AT_HOME)).rejects.toMatchObject(DISABLED);
        expect(await phone.status()).toMatchObject({ lastApplied: null, overridden: false, watcher: 'unneeded' });
        expect(phone.watching).toBe(false);
    });

    test('a refused change leaves the last order and its watcher in force', async () => {
        const phone = await createPhone();
        await phone.apply(QUAD9, NOT_AT_HOME);
        const before = await phone.status();
        phone.ignoresWrites = true;
        await expect(phone.apply(CLOUDFLARE, ALWAYS)).rejects.toMatchObject(DISABLED);
        expect(await phone.status()).toEqual(before);
    });

    test('the user’s setting is not replaced unless it could be noted first', async () => {
        const phone = await createPhone({ settings: strict(FOREIGN) });
        mkdirSync(join(phone.folder, 'ledger.json.draft'));
        await expect(phone.apply(QUAD9, ALWAYS)).rejects.toThrow();
        expect(phone.effect()).toBe(FOREIGN);
    });

    test.each([1, 2])('being killed after write %i loses nothing of the user’s setting', async killedAtWrite => {
        const phone = await createPhone({ settings: setting('off', FOREIGN), killedAtWrite });
        await expect(phone.apply(QUAD9, ALWAYS)).rejects.toThrow('killed');
        await phone.apply(QUAD9, ALWAYS);
        await phone.apply(QUAD9, NEVER);
        expect(phone.settings).toEqual(setting('off', FOREIGN));
    });
});

describe.each([
    ['turning off', phone => phone.apply(QUAD9, NEVER)],
    ['removing', phone => phone.call('remove')],
])('%s', (_, leave) => {
    test.each([
        ['an unset mode', {}, 'opportunistic'],
        ['a vendor’s own mode', setting('smart'), 'opportunistic'],
        ['Automatic', setting('opportunistic'), 'opportunistic'],
        ['Off', setting('off'), 'off'],
        ['another provider', strict(FOREIGN), FOREIGN],
        ['one of Sotto’s resolvers', strict('DNS.Quad9.net'), 'opportunistic'],
    ])('goes back from any number of switches, having found %s', async (found, settings, effect) => {
        const phone = await createPhone({ settings });
        await phone.apply(CLOUDFLARE, ALWAYS);
        await phone.apply(QUAD9, ALWAYS);
        await leave(phone);
        expect(phone.effect()).toBe(effect);
    });

    test('goes back to the setting that Sotto replaced most recently', async () => {
        const phone = await createPhone({ settings: setting('off') });
        await phone.apply(QUAD9, ALWAYS);
        phone.settings = strict(FOREIGN);
        await phone.apply(QUAD9, ALWAYS);
        await leave(phone);
        expect(phone.effect()).toBe(FOREIGN);
    });

    test('still goes back after the user has switched Private DNS off and on again in Settings', async () => {
        const phone = await createPhone({ settings: strict(FOREIGN) });
        await phone.apply(QUAD9, NOT_AT_HOME);
        await phone.undergo({ settings: setting('off', QUAD9) });
        await phone.undergo({ settings: strict(QUAD9) });
        await leave(phone);
        expect(phone.effect()).toBe(FOREIGN);
    });

    test('gives a setting back only once', async () => {
        const phone = await createPhone({ settings: strict(FOREIGN) });
        await phone.apply(QUAD9, ALWAYS);
        await leave(phone);
        phone.settings = strict(CLOUDFLARE);
        await leave(phone);
        expect(phone.effect()).toBe('opportunistic');
    });

    test('never goes back to a resolver that was typed in before the grant, and deleted since', async () => {
        const plan = planWith();
        const phone = await createPhone({ plan, settings: strict(CLOUDFLARE) });
        await phone.apply(QUAD9, ALWAYS);
        await phone.call('writePlan', { ...plan, resolvers: plan.resolvers.slice(1) });
        await leave(phone);
        expect(phone.effect()).toBe('opportunistic');
    });

    test('leaves a provider that the user has set since', async () => {
        const phone = await createPhone();
        await phone.apply(QUAD9, ALWAYS);
        phone.settings = strict(FOREIGN);
        await leave(phone);
        await leave(phone);
        expect(phone.effect()).toBe(FOREIGN);
    });

    test('ends one of Sotto’s resolvers that the user typed in', async () => {
        const phone = await createPhone({ settings: strict('One.One.One.One') });
        await leave(phone);
        expect(phone.effect()).toBe('opportunistic');
    });

    test('ends a resolver that has left the plan, and wipes its name', async () => {
        const phone = await createPhone();
        await phone.apply('account-7.example.net', NOT_AT_HOME);
        await leave(phone);
        expect(phone).toMatchObject({ settings: setting('opportunistic'), watching: false });
    });

    test('needs the grant', async () => {
        await expect(leave(await createPhone({ granted: false, settings: strict(QUAD9) }))).rejects.toMatchObject(DISABLED);
    });
});

describe('status', () => {
    const FRESH = {
        protocols: ['dot'],
        setup: 'grant',
        canWrite: true,
        config: null,
        selected: false,
        rules: null,
        lastApplied: null,
        overridden: false,
        settled: true,
        watcher: 'unneeded',
    };
    const ON_QUAD9 = { config: { protocol: 'dot', serverName: QUAD9, bootstrapIps: [] }, selected: true };

    test('gives back exactly what was applied, until it is removed', async () => {
        const plan = planWith({ excludeSsids: ['Up, "Stairs" ', 'Café ☕'] });
        const order = { config: plan.resolvers[0].config, rules: plan.onRules };
        const phone = await createPhone({ plan });
        expect(await phone.status()).toEqual(FRESH);
        await phone.call('apply', order);
        expect((await phone.status()).lastApplied).toStrictEqual(order);
        await phone.call('remove');
        expect(await phone.status()).toEqual(FRESH);
    });

    test('reports the link, and is unsettled until that has caught up', async () => {
        const phone = await createPhone({ linkDns: { host: null, active: true } });
        await phone.apply(QUAD9, ALWAYS);
        expect(await phone.status()).toMatchObject({ config: null, selected: false, settled: false });
        phone.linkDns = { host: QUAD9, active: true };
        expect(await phone.status()).toMatchObject({ ...ON_QUAD9, settled: true });
    });

    test.each([false, true])('sees a host typed in without the grant (keys hidden: %p)', async hidesKeys => {
        const host = 'DNS.Quad9.net';
        const phone = await createPhone({
            granted: false,
            hidesKeys,
            settings: strict(host),
            linkDns: { host, active: true },
        });
        expect(await phone.status()).toEqual({ ...FRESH, ...ON_QUAD9, canWrite: false });
    });

    test('is overridden from a change in Settings until the next apply', async () => {
        const phone = await createPhone();
        await phone.apply(QUAD9, ALWAYS);
        phone.settings = setting('off', QUAD9);
        await phone.call('resume');
        expect(await phone.status()).toMatchObject({ config: null, overridden: true });
        await phone.apply(QUAD9, ALWAYS);
        expect(await phone.status()).toMatchObject({ ...ON_QUAD9, overridden: false });
    });
});
