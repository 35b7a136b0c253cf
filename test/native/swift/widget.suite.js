import { DEFAULT_WORDING } from '~/dns/status/nativeWording';
import { sharedContainer } from '~/services/sharedContainer';

import released from '../../fixtures/nativeFormat1.json';
import { ON, runAction, turnOn, writeFiles } from './fixtures';
import { describeOnPhone, phone } from './phone';

const HOUR_MS = 3_600_000;

const readTimeline = (now = Date.now()) => phone.read('readWidget', now);

/** Turns on, and reports a check. Returns when it was made. */
async function check(fields) {
    const { basis } = await turnOn();
    const at = Date.now();
    await sharedContainer.writeSnapshot({
        ...{ basis, cause: 'connected', state: 'connected', errorCode: null, tone: 'good' },
        ...{ headline: 'Connected', summary: 'All is well.', resolverInUse: 'Kids', networkLabel: 'Wi-Fi' },
        checkedAt: new Date(at).toISOString(),
        ...fields,
    });
    return at;
}

describeOnPhone('the widgets', () => {
    test('have nothing to read before the app has run', async () => {
        await expect(readTimeline()).rejects.toThrow('NSCocoaErrorDomain 260');
    });

    test('show a check for an hour, and have an entry ready for after it', async () => {
        const at = await check();
        const connected = { headline: 'Connected', networkLabel: 'Wi-Fi', footnote: expect.stringMatching(/^Checked at /) };
        expect(await readTimeline(at + 1)).toMatchObject([
            { at: at + 1, status: connected, resolver: 'Kids', symbol: 'checkmark.shield' },
            { at: at + HOUR_MS, status: { headline: 'On', networkLabel: '', footnote: '' }, symbol: 'shield' },
        ]);
    });

    test('leave the check off the control, where it could never expire', async () => {
        await check();
        expect(await phone.read('readControl')).toMatchObject({ headline: 'On', switchOn: true });
    });

    test.each([
        ['after its hour', HOUR_MS],
        ['once the clock is set back', -1000],
    ])('do not show a check %s', async (_, elapsedMs) => {
        expect(await readTimeline((await check()) + elapsedMs)).toMatchObject([{ status: { headline: 'On' } }]);
    });

    test.each([
        [{ tone: 'warning' }, 'exclamationmark.shield'],
        [{ state: 'error', errorCode: 'timeout', tone: 'bad' }, 'exclamationmark.shield'],
        [{ state: 'error', errorCode: 'no_network', tone: 'bad' }, 'wifi.slash'],
        [{ state: 'error', errorCode: 'unconfirmed', tone: 'warning' }, 'questionmark.circle'],
    ])('give %j a shape of its own', async (fields, symbol) => {
        await check(fields);
        expect((await readTimeline())[0]).toMatchObject({ status: fields, symbol });
    });

    test.each([
        ['turnOn', { headline: 'On', switchOn: true, buttonLabel: 'Turn off' }, 'shield'],
        ['turnOff', { headline: 'Off', switchOn: false, buttonLabel: 'Turn on' }, 'shield.slash'],
        ['pause', { headline: 'Paused', switchOn: false, buttonLabel: 'Resume' }, 'pause.circle'],
    ])('follow the action %s', async (action, status, symbol) => {
        await turnOn();
        await runAction(action);
        expect(await readTimeline()).toMatchObject([{ status, resolver: 'Kids', symbol }]);
    });

    const { files } = released.iphone;
    const edited = (name, fields) => ({ [name]: JSON.stringify({ ...JSON.parse(files[name]), ...fields }) });

    test.each([
        ['on_by_rules', true, {}],
        ['on_by_rules', true, edited('snapshot.json', { state: 'off' })],
        ['on', true, edited('plan.json', { onRules: ON })],
        ['off', false, { ...edited('snapshot.json', { state: 'off' }), ...edited('wish.json', { enabled: false }) }],
        ['off', false, { ...edited('snapshot.json', { state: 'off' }), 'wish.json': null }],
        ['os_silent', true, edited('snapshot.json', { state: 'error', errorCode: 'timeout' })],
    ])('word format 1 as the app words %s, until the app has run (%#)', async (cause, switchOn, changed) => {
        writeFiles({ ...files, ...changed });
        const { headline, tone, state } = DEFAULT_WORDING.statuses[cause];
        expect(await readTimeline()).toMatchObject([{ status: { headline, tone, state, switchOn }, resolver: 'Kids' }]);
    });
});
