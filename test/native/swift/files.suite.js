import { mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';

import { dnsApplier } from '~/services/dnsApplier';

import released from '../../fixtures/nativeFormat1.json';
import { change, KIDS, OFF, ON, pathOf, readJson, runAction, turnOn, writeFiles } from './fixtures';
import { describeOnPhone, phone } from './phone';

const STATE = 'desired-state.json';

/** Waits for the log, whose writes leave a temporary file for a moment. */
async function listFiles() {
    await phone.call('readLog');
    return readdirSync(phone.shared).sort();
}

function updateFromFormat1(changed) {
    const { files, savedProfile } = released.iphone;
    writeFiles({ ...files, ...changed });
    phone.os.saved = { server: savedProfile.config, rules: savedProfile.rules };
}

describeOnPhone('the routine, on real files,', () => {
    test('keeps the state from one process to the next', async () => {
        await turnOn();
        const before = await change({ pause: 'network' });
        await phone.restart();
        expect(await dnsApplier.status()).toEqual(before);
    });

    test('migrates format 1 without touching the profile', async () => {
        updateFromFormat1();
        expect(await change({})).toMatchObject({ cause: 'on_by_rules', inUse: { name: 'Kids' }, desired: { notices: [] } });
        expect(phone.profileCalls()).toEqual(['load']);
        expect(await listFiles()).toEqual(['config.json', STATE, 'log.txt', 'snapshot.json']);
    });

    test('migrates a phone whose profile had been removed', async () => {
        updateFromFormat1({ 'lastApplied.json': 'null', 'wish.json': '{"enabled":false,"resolverId":null,"revision":3}' });
        phone.os.saved = null;
        expect(await change({})).toMatchObject({ cause: 'off', desired: { resolver: { name: 'Cloudflare' }, notices: [] } });
    });

    test('sets a damaged file aside in place of the one before it', async () => {
        await turnOn();
        for (const text of ['first', '\xff\x00second']) {
            writeFiles({ [STATE]: text });
            expect(await change({})).toMatchObject({ cause: 'on', inUse: { name: 'Kids' } });
            expect(readFileSync(pathOf(`${STATE}.damaged`), 'utf8')).toBe(text);
        }
    });

    test('takes a file that cannot be opened neither for absent nor for damaged, and still turns off', async () => {
        await turnOn();
        rmSync(pathOf(STATE));
        mkdirSync(pathOf(STATE));
        await expect(change({ pause: 'timed' })).rejects.toMatchObject({ code: 'state_unreadable' });
        expect(phone.os.saved.rules).toEqual(ON);

        expect(await change({ enabled: false })).toMatchObject({ cause: 'off' });
        expect(statSync(pathOf(`${STATE}.off`)).isDirectory()).toBe(true);
    });

    test('turns off when it has no folder to write in, and names the cause when it refuses to turn on', async () => {
        writeFileSync(phone.shared, '');
        phone.os.saved = { server: KIDS.server, rules: ON };
        expect(await runAction('turnOff')).toMatchObject({ ok: true });
        await expect(turnOn()).rejects.toThrow(/^state_unreadable, caused by storage, caused by NSCocoaErrorDomain \d+/);
        expect(phone.os.saved.rules).toEqual(OFF);
    });

    test('does not fail a change over its snapshot', async () => {
        mkdirSync(pathOf('snapshot.json'), { recursive: true });
        expect(await turnOn()).toMatchObject({ cause: 'on' });
        expect(readJson(STATE).enabled).toBe(true);
    });
});
