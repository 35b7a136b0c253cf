import { describeLocationNeed } from '~/dns/rules/locationWording';
import { disclosureDialog } from '~/global/locationDisclosure';

import { ON, trust } from '../../../test/support/changes';
import { openApp } from '../../../test/support/openApp';
import { pauseAndSignIn, pauseProtection } from '../actions/pause';
import { allowLocation, askForWatcher, selectShouldAskForWatcher } from '../actions/permissions';
import { identifyNetwork, saveRules } from '../actions/rules';
import { trustCurrentWifi } from '../actions/trustWifi';
import { selectStatusInputs } from '../selectors';

jest.useFakeTimers();

const TRUST_HERE = trust('Café Aroma');
const BOTH_STEPS = ['disclosure: undetermined', 'prompt', 'disclosure: foreground', 'prompt'];

/** A protected phone whose user gives these answers to the disclosures, and then agrees to the rest. `seen` lists all asking. */
async function openAsking(options, ...answers) {
    const opened = await openApp({ kind: 'android', location: 'undetermined', ...options });
    const { permissions } = opened.phone.services;
    const prompt = jest.fn(permissions.requestLocation);
    const seen = [];
    permissions.requestLocation = () => seen.push('prompt') && prompt();
    disclosureDialog.current = { show: async step => seen.push(`disclosure: ${step}`) && (answers.shift() ?? true) };
    await opened.run(ON);
    return { ...opened, seen, prompt };
}

describe('location on Android', () => {
    test.each([
        ['saving a trusted Wi-Fi', TRUST_HERE],
        ['the resolver form’s offer', trustCurrentWifi()],
    ])('%s asks through to "all the time", with a disclosure before each prompt', async (_, thunk) => {
        const { run, phone, seen } = await openAsking();
        expect(await run(thunk)).toMatchObject({ cause: 'trusted_network' });
        expect(seen).toEqual(BOTH_STEPS);
        expect(phone.resolverInUse()).toBeNull();
    });

    test('reading one name asks for the first step only', async () => {
        const { run, seen } = await openAsking();
        await run(identifyNetwork());
        expect(seen).toEqual(BOTH_STEPS.slice(0, 2));
    });

    test.each([
        [[false], 1],
        [[true, false], 3],
    ])('after the answers %j the rules stay saved, and Home’s button finishes the asking', async (answers, count) => {
        const { run, phone, seen } = await openAsking({}, ...answers);
        expect(await run(TRUST_HERE)).toMatchObject({ cause: 'needs_location' });
        expect(seen).toEqual(BOTH_STEPS.slice(0, count));
        expect(phone.resolverInUse()).not.toBeNull();
        expect(await run(allowLocation())).toMatchObject({ cause: 'trusted_network' });
    });

    test.each([
        ['need no name', {}, saveRules({ ruleMode: 'wifi' })],
        ['cannot be followed without the grant', { permission: 'missing' }, TRUST_HERE],
        ['have location', { location: 'granted' }, TRUST_HERE],
        ['were refused it', { location: 'denied' }, TRUST_HERE],
    ])('saving rules that %s asks nothing', async (_, options, thunk) => {
        const { run, seen } = await openAsking(options);
        await run(thunk);
        expect(seen).toEqual([]);
    });

    test.each([
        ['denied', ['disclosure: settings']],
        ['foreground', ['disclosure: foreground', 'prompt', 'disclosure: settings']],
    ])('when it is %s and Android will not prompt again, the button leads to Settings', async (location, expected) => {
        const { run, phone, seen, prompt } = await openAsking({ location });
        prompt.mockResolvedValue();
        await run(allowLocation());
        expect(seen).toEqual(expected);
        expect(phone.memory.opened).toBe('app');
    });

    test('a prompt that fails does not fail the save, but does fail the button', async () => {
        const { run, prompt } = await openAsking();
        prompt.mockRejectedValue(Object.assign(new Error('No activity'), { code: 'ERR_PERMISSIONS' }));
        expect(await run(TRUST_HERE)).toMatchObject({ cause: 'needs_location' });
        await expect(run(allowLocation())).rejects.toMatchObject({ code: 'no_prompt' });
    });
});

describe('location on an iPhone', () => {
    test('is not asked for by a save, and needs no disclosure', async () => {
        const { run, seen } = await openAsking({ kind: 'iphone' });
        await run(TRUST_HERE);
        expect(seen).toEqual([]);
        expect(await run(allowLocation())).toMatchObject({ cause: 'trusted_network' });
        expect(seen).toEqual(['prompt']);
    });
});

test.each([
    ['iphone', 'undetermined', false, 'For now iOS follows your lists by itself. If you refuse, your rules include every'],
    ['iphone', 'denied', true, 'your rules include every Wi-Fi that you do not trust'],
    ['android', 'undetermined', true, 'your rules include every Wi-Fi and trust none'],
    ['android', 'foreground', true, 'your rules include every Wi-Fi and trust none'],
])(
    'on an %s with location %s, the banner says what happens on an unlisted Wi-Fi',
    async (kind, location, protects, words) => {
        const { run, app, phone } = await openAsking({ kind, location }, false);
        await run(saveRules({ ruleMode: 'ssids', includeSsids: ['Hotel'] }));
        expect(phone.resolverInUse() !== null).toBe(protects);
        expect(describeLocationNeed(app.getState().settings, selectStatusInputs(app.getState())).message).toMatch(words);
    },
);

describe('notifications and the battery exemption', () => {
    const shouldAsk = ({ app }) => selectShouldAskForWatcher(app.getState());

    test.each([
        ['rules', [saveRules({ ruleMode: 'wifi' }), ON]],
        ['a pause', [ON, pauseProtection('timed')]],
    ])('are asked for once, when the watcher is first needed for %s', async (_, [first, second]) => {
        const opened = await openApp({ kind: 'android' });
        await opened.run(first);
        expect(shouldAsk(opened)).toBe(false);

        await opened.run(second);
        expect(await opened.app.dispatch(askForWatcher())).toBe(true);
        expect(opened.phone.memory.notifications).toBe('granted');
        expect(await opened.app.dispatch(askForWatcher())).toBe(false);
        expect(shouldAsk(await opened.relaunch())).toBe(false);
    });

    test('the exemption is not offered to a phone that has it', async () => {
        const { run, app } = await openApp({ kind: 'android', batteryExempt: true });
        await run(ON, TRUST_HERE);
        expect(await app.dispatch(askForWatcher())).toBe(false);
    });

    test('are not asked for during a sign-in', async () => {
        const opened = await openApp({ kind: 'android', network: 'portal' });
        expect(await opened.run(ON, pauseAndSignIn())).toMatchObject({ headline: 'Paused' });
        expect(shouldAsk(opened)).toBe(false);
        expect(opened.phone.memory.notifications).toBe('undetermined');
    });

    test('are not asked for by an iPhone’s rules', async () => {
        const opened = await openApp();
        await opened.run(ON, TRUST_HERE);
        expect(shouldAsk(opened)).toBe(false);
    });
});
