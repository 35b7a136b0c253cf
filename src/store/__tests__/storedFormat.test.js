import { formatReport } from '~/tools/report/text';
import { fromToolRun } from '~/tools/report/toolRun';

import native from '../../../test/fixtures/nativeFormat1.json';
import stored from '../../../test/fixtures/storedFormat1.json';
import { createCloud } from '../../../test/standIns/cloud';
import { createPhone } from '../../../test/standIns/phone';
import { playOut } from '../../../test/support/clock';
import { startApp } from '../../../test/support/startApp';
import { add, edit, startDevice } from '../../../test/support/syncedDevice';
import { setSync } from '../actions/settings';
import { save } from '../actions/storage';
import { settingsChanged } from '../reducers/settings';
import { selectActiveResolver, selectCheck } from '../selectors';

// The fixtures are what format version 1 leaves on a phone and in its cloud. They never change: a new format adds its own.

const READY = { status: 'ready', damage: [] };
const NEW_SETTINGS = {
    exceptCarrier: true,
    exceptLocal: false,
    exceptedDomains: [],
    protocolChoices: {},
    watcherPermissionsAsked: false,
};

function expectWhole(state, { settings, resolvers, sync: { account, records } }) {
    expect(state.app.documents).toEqual({ data: READY, history: READY });
    expect(state.settings).toEqual({ ...settings, ...NEW_SETTINGS });
    expect(state.resolvers).toEqual(resolvers);
    expect(state.sync).toEqual({ account, records, error: null });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('what format version 1 stored opens whole', async () => {
    const phone = createPhone();
    phone.device.files = { ...native.iphone.files, 'wish.json': JSON.stringify(stored.wish) };
    for (const [key, value] of Object.entries(stored.storage)) phone.memory.storage[key] = JSON.stringify(value);
    const app = await startApp(phone);
    await playOut();

    const state = app.getState();
    expectWhole(state, stored.storage['sotto/data']);
    expect(selectActiveResolver(state).name).toBe('Kids');
    expect(selectCheck(state).state).toBe('connected');
    expect(phone.resolverInUse().url).toBe('https://dns.example.net/Ab12Cd/Kid%20Tablet?k=1');
    expect(state.history.map(run => formatReport(fromToolRun(run)))).toEqual(
        ['WHOIS reply for example.de', 'Cloudflare is fastest', '5. Website certificate: pass', 'Priority 10'].map(text =>
            expect.stringContaining(text),
        ),
    );
});

test('what format version 1 synced reaches a new phone', async () => {
    const phone = createPhone();
    for (const [key, value] of Object.entries(stored.cloud))
        await phone.services.syncStore.write(key, JSON.stringify(value));
    const app = await startApp(phone);
    await Promise.all([app.dispatch(setSync(true)), playOut()]);

    expect(app.getState().resolvers).toEqual(stored.storage['sotto/data'].resolvers.filter(({ synced }) => synced));
});

test.each(Object.keys(native))('format version 1 on %s is still whole once it is written as version 2', async platform => {
    const { storage } = native[platform];
    const data = JSON.parse(storage['sotto/data']);
    const kind = platform === 'android' ? 'android' : 'iphone';
    const device = await startDevice(createCloud({ account: data.sync.account }), { kind, sync: false });
    Object.assign(device.phone.memory.storage, storage);
    await device.restart();
    expectWhole(device.state(), data);

    await device.act(save(settingsChanged({})));
    expect(JSON.parse(device.phone.memory.storage['sotto/data']).version).toBe(2);
    await device.restart();
    expectWhole(device.state(), data);
});

test('a backup in format version 1 restores its resolvers to a new Android', async () => {
    const file = createCloud();
    for (const entry of Object.entries(JSON.parse(native.android.backupFile))) await file.connect().write(...entry);
    const device = await startDevice(file, { kind: 'android', sync: false });

    const { resolvers } = JSON.parse(native.android.storage['sotto/data']);
    expect(device.resolvers()).toEqual(resolvers.filter(({ synced }) => synced));
    expect(JSON.stringify(file.entriesOf())).toBe(native.android.backupFile);
});

test('an edit is written to the cloud exactly as format version 1 would write it', async () => {
    const cloud = createCloud();
    const [[key, record]] = Object.entries(stored.cloud);
    await cloud.connect().write(key, JSON.stringify(record));
    const device = await startDevice(cloud);
    await edit(device, 'Kids', { name: 'Teens' });

    const { updatedAt } = device.find('Teens');
    expect(cloud.entriesOf()[key]).toBe(
        JSON.stringify({ ...record, updatedAt, profile: { ...record.profile, name: 'Teens' } }),
    );
});

test('a resolver that format version 1 deleted while sync was off stays on the other phone', async () => {
    const cloud = createCloud();
    const other = await startDevice(cloud);
    const id = await add(other, 'kids');

    const device = await startDevice(cloud, { sync: false });
    const data = stored.storage['sotto/data'];
    device.phone.memory.storage['sotto/data'] = JSON.stringify({
        ...data,
        settings: { ...data.settings, syncEnabled: false },
        resolvers: [],
        sync: { ...data.sync, records: { [id]: { updatedAt: '2099-01-01T00:00:00.000Z', removed: 'deleted' } } },
    });
    await device.restart();
    await device.act(setSync(true));
    expect([device.names(), other.names()]).toEqual([[], ['kids']]);
});
