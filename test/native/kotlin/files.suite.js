import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import released from '../../fixtures/nativeFormat1.json';
import {
    action,
    checked,
    FOREIGN,
    KIDS,
    kill,
    openApp,
    reconcile,
    select,
    TRUST_HOME,
    turnOff,
    turnOn,
} from '../../scenarios/steps';
import { strict } from '../../standIns/phone/device';
import { fieldChanges } from '../../support/fieldChanges';
import { harness, kotlin } from './harness';
import { createPhone } from './phone';

const BACKUP = 'sotto_sync.json';

function folderWith(files = {}) {
    const folder = mkdtempSync(join(harness.folder, 'files-'));
    for (const [name, text] of Object.entries(files)) writeFileSync(join(folder, name), text);
    return folder;
}

/** Makes each write of this file fail. Returns the function that ends that. */
function blockWrites(folder, name) {
    const draft = join(folder, `${name}.draft`);
    mkdirSync(draft);
    return () => rmdirSync(draft);
}

describe('the switch, on real files', () => {
    test('replaces the files of format 1, and keeps the earlier setting', () => {
        const folder = folderWith(released.android.files);
        const { run, device } = createPhone({ folder, setting: released.android.privateDns });
        expect(run(reconcile)).toMatchObject({ cause: 'on', inUse: { name: 'Kids' }, watcher: 'running' });
        expect(readdirSync(folder)).toEqual(['config.json', 'desired-state.json', 'ownership.json', 'snapshot.json']);
        run(kill, turnOff);
        expect(device.setting).toEqual(strict(FOREIGN));
    });

    test('keeps a file whole when a write fails, and still turns off for good', () => {
        const folder = folderWith();
        const { run } = createPhone({ folder });
        run(openApp(), select('Kids'), turnOn);
        const unblock = blockWrites(folder, 'desired-state.json');
        expect(() => run(select('Quad9'))).toThrow('storage');
        expect(run(kill, reconcile).inUse.host).toBe(KIDS);
        expect(run(turnOff, kill, unblock, reconcile)).toMatchObject({
            cause: 'off',
            desired: { resolver: { id: 'kids' } },
        });
    });

    test('does not take a state file that cannot be read for an absent one', () => {
        const folder = folderWith();
        mkdirSync(join(folder, 'desired-state.json'));
        expect(() => createPhone({ folder }).run(openApp())).toThrow('state_unreadable');
    });
});

describe('no change to one field of a stored file stops the user from turning off', () => {
    function turnsOffAfterEveryChange({ files, setting }, name) {
        // One entry of each long list stands for the rest.
        const isSampled = ({ path }) => path.length < 3 || path[1] === '0' || ['off', 'turn_on'].includes(path[2]);
        const all = fieldChanges(JSON.parse(files[name]));
        const changes = all.length > 400 ? all.filter(isSampled) : all;
        expect(changes.length).toBeGreaterThan(20);
        for (const { path, value, text } of changes) {
            const { run } = createPhone({ files: { ...files, [name]: text }, setting });
            const { desired, cause } = run(action('getStatus'), turnOff, kill, phone => phone.call('status'));
            expect({ path, value, enabled: desired.enabled, cause }).toEqual({
                path,
                value,
                enabled: false,
                cause: expect.stringMatching(/^off/),
            });
        }
    }

    test.each(['desired-state.json', 'ownership.json', 'config.json', 'snapshot.json'])('%s', name => {
        const { run, device } = createPhone();
        run(openApp(TRUST_HOME), turnOn, checked());
        turnsOffAfterEveryChange(device, name);
    });

    test.each(['wish.json', 'ledger.json', 'plan.json'])('%s, of format 1', name => {
        turnsOffAfterEveryChange({ files: released.android.files, setting: released.android.privateDns }, name);
    });
});

describe('the backup file', () => {
    test('of format 1 opens whole, and takes more entries', async () => {
        const folder = folderWith({ [BACKUP]: released.android.backupFile });
        const entries = JSON.parse(released.android.backupFile);
        expect(await kotlin.readCloud(folder)).toEqual({ account: 'backup', entries });
        await kotlin.writeCloud(folder, 'a', '{"name":"Café"}');
        expect(JSON.parse(readFileSync(join(folder, BACKUP), 'utf8'))).toEqual({ ...entries, a: '{"name":"Café"}' });
        expect(readdirSync(folder)).toEqual(['requested', BACKUP]);
    });

    test('is set aside when it is damaged', async () => {
        const folder = folderWith({ [BACKUP]: '{' });
        expect((await kotlin.readCloud(folder)).entries).toEqual({});
        expect(readdirSync(folder)).toEqual([`${BACKUP}.damaged`]);
    });

    test('is unavailable while it cannot be written', async () => {
        const folder = folderWith();
        blockWrites(folder, BACKUP);
        await expect(kotlin.writeCloud(folder, 'a', '')).rejects.toMatchObject({ code: 'unavailable' });
    });
});
