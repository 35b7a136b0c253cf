import { dnsApplier } from '~/services/dnsApplier';

import { change, dohResolver, OFF, readJson, runAction, turnOn } from './fixtures';
import { describeOnPhone, NO_ANSWER, phone } from './phone';

const ENDLESS_MS = 3_600_000;
/** For a limit that one wait must pass and the others must not, even on a busy machine. */
const AMPLE_MS = 3000;

const setTimeouts = ({ call = ENDLESS_MS, answer = ENDLESS_MS, link = ENDLESS_MS }) =>
    phone.call('setTimeouts', call, answer, link);

describeOnPhone('the routine’s queue', () => {
    test('runs calls in the order they were made, and never loads between another call’s load and its save', async () => {
        const resolvers = Array.from({ length: 50 }, (_, index) => dohResolver(`r${index}`));
        const statuses = await Promise.all(resolvers.map(resolver => turnOn(resolver)));

        expect(statuses.map(({ inUse }) => inUse.name)).toEqual(resolvers.map(({ name }) => name));
        const revisions = statuses.map(({ desired }) => desired.revision);
        expect(revisions).toEqual(revisions.toSorted((a, b) => a - b));
        expect(phone.profileCalls()).toEqual(resolvers.flatMap(() => ['load', 'save', 'load']));
    });

    test('shows the app no status from the middle of an action', async () => {
        await turnOn();
        let release;
        phone.os.errors.save = [new Promise(resolve => (release = resolve))];
        const action = runAction('turnOff');
        await phone.next('save');

        const status = dnsApplier.status();
        await phone.call('readLog');
        release();
        expect(await status).toMatchObject({ cause: 'off' });
        expect(await action).toMatchObject({ ok: true });
    });

    test('tells iOS to turn off without waiting for the network, also during a pause on one Wi-Fi', async () => {
        await turnOn();
        await change({ pause: 'network' });
        phone.os.errors.readLink = [NO_ANSWER];
        change({ enabled: false });
        await phone.next('save');
        await phone.next('load');
        expect(phone.os.saved.rules).toEqual(OFF);
    });

    test.each([
        ['readLink', { link: 1 }],
        ['setReminder', { answer: AMPLE_MS }],
    ])('answers a call whose %s never returns', async (wait, timeouts) => {
        await setTimeouts(timeouts);
        phone.os.errors[wait] = [NO_ANSWER];
        expect(await turnOn()).toMatchObject({ cause: 'on' });
    });

    test('turns off behind a call that iOS never answers', async () => {
        await turnOn();
        await setTimeouts({ answer: AMPLE_MS });
        phone.os.errors.load = [NO_ANSWER];
        const statuses = await Promise.all([dnsApplier.status(), change({ enabled: false })]);
        expect(statuses.map(({ cause }) => cause)).toEqual(['os_silent', 'off']);
    });

    test('counts a call’s time in the queue towards its deadline, and records an off that has none left', async () => {
        await turnOn();
        await setTimeouts({ call: 100 });
        phone.os.errors.load = Array(2).fill(NO_ANSWER);
        dnsApplier.status();
        await expect(change({ enabled: false })).rejects.toThrow('disabled_by_os, caused by timeout');
        expect(readJson('desired-state.json').enabled).toBe(false);
    });
});
