import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';

import { protectsOn } from '~/dns/rules';

import ruleCases from '../../fixtures/ruleCases.json';
import { kotlin } from './harness';
import {
    ALWAYS,
    CAFE,
    CELLULAR,
    CLOUDFLARE,
    createPhone,
    FOREIGN,
    HOME,
    NEVER,
    NOT_AT_HOME,
    QUAD9,
    rulesOf,
    setting,
    strict,
} from './phone';

const PAUSED = 'opportunistic';

describe('the rule match', () => {
    test.each(ruleCases)('$name', async ({ rules, network, action }) => {
        expect(await kotlin.connectOn(rules, network.type, network.ssid)).toBe(action === 'connect');
    });

    test.each([
        ['"Up, Stairs"', 'Up, Stairs'],
        ['"Cafe "', 'Cafe '],
        ['""quoted""', '"quoted"'],
        ['<unknown ssid>', null],
        ['c3e9ff', null],
        ['""', null],
        [null, null],
    ])('Android’s %p is the name %p', async (reported, name) => {
        expect(await kotlin.parseSsid(reported)).toBe(name);
    });
});

describe('the watcher', () => {
    async function pausedAtHome(fields) {
        const phone = await createPhone({ link: HOME, ...fields });
        await phone.apply(QUAD9, NOT_AT_HOME);
        return phone;
    }

    test('ends a pause even when nothing can be stored', async () => {
        const phone = await pausedAtHome();
        mkdirSync(join(phone.folder, 'ledger.json.draft'));
        await phone.undergo({ link: CAFE });
        expect(phone.effect()).toBe(QUAD9);
    });

    test.each([
        ['always', ALWAYS, 'unneeded', false],
        ['off', NEVER, 'unneeded', false],
        ['Wi-Fi only', rulesOf({ ruleMode: 'wifi' }), 'running', false],
        ['a trusted network', NOT_AT_HOME, 'running', true],
    ])('runs, and uses location, only as far as "%s" needs', async (_, rules, watcher, usedLocation) => {
        const phone = await createPhone();
        await phone.apply(QUAD9, rules);
        expect(await phone.status()).toMatchObject({ watcher });
        expect(phone).toMatchObject({ watching: watcher === 'running', usedLocation });
    });

    test.each([
        ['another Wi-Fi', CAFE],
        ['a Wi-Fi whose name cannot be read', { type: 'wifi', ssid: null }],
        ['cellular', CELLULAR],
        ['no link', null],
    ])('turns protection on for %s, and pauses it again at home', async (_, link) => {
        const phone = await pausedAtHome();
        expect(phone.history).toEqual([]);
        await phone.undergo({ link });
        expect(phone.effect()).toBe(QUAD9);
        await phone.undergo({ link: HOME });
        expect(phone.effect()).toBe(PAUSED);
    });

    test('leaves protection on for as long as it cannot start', async () => {
        const phone = await pausedAtHome({ letsWatcherStart: false });
        expect([phone.effect(), (await phone.status()).watcher]).toEqual([QUAD9, 'stopped']);
        phone.letsWatcherStart = true;
        await phone.call('resume');
        expect([phone.effect(), (await phone.status()).watcher]).toEqual([PAUSED, 'running']);
    });

    test.each([
        ['is destroyed', 'follow'],
        ['was killed, and the backstop cannot bring it back', 'resume'],
    ])('ends a pause when it %s', async (_, call) => {
        const phone = Object.assign(await pausedAtHome(), { watching: false, letsWatcherStart: false });
        await phone.call(call);
        expect(phone.effect()).toBe(QUAD9);
    });

    test.each([3, 4])('does not take its own write %i for the user’s after being killed', async killedAtWrite => {
        const phone = await createPhone({ killedAtWrite });
        await phone.apply(QUAD9, NOT_AT_HOME);
        await expect(phone.undergo({ link: HOME })).rejects.toThrow('killed');
        Object.assign(phone, { watching: false, link: CAFE });
        await phone.call('resume');
        expect([phone.effect(), phone.watching]).toEqual([QUAD9, true]);
    });

    test('stands down after a change in Settings, even one that is undone, until the next apply', async () => {
        const phone = await pausedAtHome();
        await phone.undergo({ settings: strict(FOREIGN) });
        await phone.undergo({ settings: setting(PAUSED), link: CAFE });
        await phone.call('resume');
        expect(phone.history).toEqual([]);
        expect(await phone.status()).toMatchObject({ overridden: true, watcher: 'stopped' });

        await phone.apply(QUAD9, NOT_AT_HOME);
        expect(await phone.status()).toMatchObject({ overridden: false, watcher: 'running', selected: true });
    });

    test('stops once the grant is gone', async () => {
        const phone = await pausedAtHome();
        await phone.undergo({ granted: false, link: CAFE });
        expect(phone).toMatchObject({ watching: false, history: [] });
    });

    test('after any story, the phone is on what the rules say or on what the user set last', async () => {
        const step = fc.oneof(
            fc.record({
                host: fc.constantFrom(QUAD9, CLOUDFLARE),
                rules: fc.constantFrom(ALWAYS, NEVER, NOT_AT_HOME, rulesOf({ ruleMode: 'cellular' })),
            }),
            fc.record({ link: fc.constantFrom(HOME, CAFE, CELLULAR) }),
            fc.record({ userSets: fc.constantFrom('off', 'opportunistic', FOREIGN) }),
        );
        const holds = async steps => {
            const phone = await createPhone();
            let [own, order] = ['opportunistic', null];
            for (const { host, rules, link, userSets } of steps) {
                if (host) {
                    order = { host, rules };
                    await phone.apply(host, rules);
                }
                if (link) await phone.undergo({ link });
                if (userSets && userSets !== phone.effect()) {
                    [own, order] = [userSets, null];
                    await phone.undergo({ settings: userSets === FOREIGN ? strict(FOREIGN) : setting(userSets) });
                }
                expect(phone.effect()).toBe(order && protectsOn(order.rules, phone.link) ? order.host : own);
            }
        };
        await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 12, maxLength: 12 }), holds), {
            seed: 853,
            numRuns: 40,
        });
    });
});
