import fc from 'fast-check';

import { PRESETS } from '~/dns/presets';
import { cloudIdOf, profileOf } from '~/dns/sync/record';

import stored from '../../../test/fixtures/storedFormat1.json';
import { createCloud } from '../../../test/standIns/cloud';
import { playOut } from '../../../test/support/clock';
import { resolverNamed, startDevice } from '../../../test/support/syncedDevice';
import { recordRun } from '../actions/history';
import { chooseResolver } from '../actions/protection';
import { deleteResolver, saveResolver } from '../actions/resolvers';
import { setSync } from '../actions/settings';
import { save } from '../actions/storage';
import { settingsChanged } from '../reducers/settings';
import { selectActiveResolver, selectDesired } from '../selectors';

const START = Date.UTC(2030, 0, 1);
const HOUR_MS = 3_600_000;

/** What the users did, noted apart from the app. Every save gives a new name, by which that version can be traced. */
function createDiary() {
    const shared = [];
    const kept = new Map();
    let saves = 0;

    async function change(device, before, synced) {
        const name = synced === undefined ? undefined : `${synced ? 'shared' : 'secret'}-${++saves}`;
        // Cut off, the device cannot hear of a rival change before its own has been noted.
        const { online } = device;
        device.syncStore.cutOff();
        await device.act(name ? saveResolver(resolverNamed(name, { id: before?.id, synced })) : deleteResolver(before.id));

        const id = cloudIdOf(device.find(name) ?? before);
        kept.delete(before?.name);
        if (synced === false) kept.set(name, device);
        if (synced || before?.synced) {
            const at = Date.parse(device.state().sync.records[id].updatedAt);
            if (before?.synced) expect(at).toBeGreaterThan(Date.parse(before.updatedAt));
            shared.push({ id, at, name: synced ? name : undefined });
        }
        if (online) device.syncStore.reconnect();
    }

    /** The names that may stand for a resolver in the end. Undefined stands for its removal, which wins a tie. */
    function lastWords(id) {
        const changes = shared.filter(each => each.id === id);
        const latest = Math.max(...changes.map(({ at }) => at));
        const names = changes.filter(({ at }) => at === latest).map(({ name }) => name);
        return names.includes(undefined) ? [undefined] : names;
    }

    return { change, lastWords, kept, sharedIds: () => new Set(shared.map(({ id }) => id)) };
}

const STEPS = {
    add: ({ diary, device, pick }) => diary.change(device, undefined, pick > 0),
    edit: ({ diary, device, resolver }) => resolver && diary.change(device, resolver, resolver.synced),
    flip: ({ diary, device, resolver }) => resolver && diary.change(device, resolver, !resolver.synced),
    delete: ({ diary, device, resolver }) => resolver && diary.change(device, resolver),
    select: ({ device, resolver }) => resolver && device.act(chooseResolver(resolver.id)),
    cutOff({ device }) {
        device.online = false;
        device.syncStore.cutOff();
    },
    reconnect({ device }) {
        device.online = true;
        device.syncStore.reconnect();
    },
    deliver: ({ device, pick }) => device.syncStore.deliver(pick),
    async fault({ device, pick }) {
        device.syncStore.setFault(['unavailable', 'full'][pick] ?? null);
        await device.foreground();
    },
    switchSync: ({ device, pick }) => device.act(setSync(pick > 1)),
    restart: ({ device }) => device.restart(),
};

const anyStep = fc.record({
    name: fc.constantFrom(...Object.keys(STEPS), 'edit', 'edit', 'cutOff'),
    actor: fc.nat(2),
    pick: fc.nat(5),
    elapsedMs: fc.constantFrom(0, 0, 1, HOUR_MS),
});
const anySkew = fc.constantFrom(0, -1, HOUR_MS, -HOUR_MS, 9000 * HOUR_MS);

const syncedOn = device =>
    Object.fromEntries(device.resolvers().flatMap(each => (each.synced ? [[cloudIdOf(each), profileOf(each)]] : [])));

async function startWithSecrets(cloud) {
    const device = await startDevice(cloud);
    await device.act(save(settingsChanged({ excludeSsids: ['secret Wi-Fi'] })));
    await device.act(recordRun({ ...stored.storage['sotto/history'].history[0], input: 'secret.example' }));
    return Object.assign(device, { online: true, writes: jest.spyOn(device.syncStore, 'write').mock.calls });
}

async function heal(devices) {
    for (const device of devices) {
        device.syncStore.setFault(null);
        device.syncStore.reconnect();
        await device.act(chooseResolver(PRESETS[0].id));
        await device.act(setSync(true));
    }
}

async function play(skews, steps) {
    const cloud = createCloud();
    const diary = createDiary();
    const devices = [await startWithSecrets(cloud), await startWithSecrets(cloud), await startWithSecrets(cloud)];
    let now = START;
    jest.setSystemTime(now);
    await diary.change(devices[0], undefined, true);
    await playOut();

    for (const { name, actor, pick, elapsedMs } of steps) {
        const device = devices[actor];
        now += elapsedMs;
        jest.setSystemTime(now + skews[actor]);
        await STEPS[name]({ diary, device, pick, resolver: device.resolvers()[pick % device.resolvers().length] });
        await playOut();
        for (const state of devices.map(each => each.state())) {
            expect(selectActiveResolver(state).id).toBe(selectDesired(state).resolverId ?? PRESETS[0].id);
        }
    }
    await heal(devices);

    const agreed = syncedOn(devices[0]);
    const entries = cloud.entriesOf();
    const fresh = await startDevice(cloud);
    expect([...devices, fresh].map(syncedOn)).toEqual([agreed, agreed, agreed, agreed]);
    expect(cloud.entriesOf()).toEqual(entries);
    expect(Object.keys(entries)).toHaveLength(diary.sharedIds().size);
    diary.sharedIds().forEach(id => expect(diary.lastWords(id)).toContain(agreed[id]?.name));
    diary.kept.forEach((device, name) => expect(device.names()).toContain(name));
    expect(devices.flatMap(({ writes }) => writes).join()).not.toContain('secret');
}

test('three devices end up agreeing, with no resolver lost, revived or leaked', async () => {
    jest.useFakeTimers();
    const story = fc.array(anyStep, { maxLength: 40, size: 'max' });
    await fc.assert(fc.asyncProperty(fc.tuple(anySkew, anySkew, anySkew), story, play), { seed: 853, numRuns: 30 });
}, 60_000);
