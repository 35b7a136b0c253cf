import { PRESETS } from '~/dns/presets';

import { createCloud } from '../../../test/standIns/cloud';
import { playOut } from '../../../test/support/clock';
import { resolverNamed, startDevice } from '../../../test/support/syncedDevice';
import { chooseResolver, protectWith } from '../actions/protection';
import { deleteResolver, saveResolver } from '../actions/resolvers';
import { setSync } from '../actions/settings';
import { selectActiveResolver, selectCheck } from '../selectors';

const add = (device, name, fields) => device.act(saveResolver(resolverNamed(name, fields)));
const edit = (device, name, fields) => device.act(saveResolver({ ...device.find(name), ...fields }));
const remove = (device, name) => device.act(deleteResolver(device.find(name).id));

let cloud;
const inCloud = account => Object.values(cloud.entriesOf(account)).join('');

beforeEach(() => {
    jest.useFakeTimers();
    cloud = createCloud();
});

describe('two iPhones', () => {
    let a, b;

    beforeEach(async () => {
        a = await startDevice(cloud);
        b = await startDevice(cloud);
        await add(a, 'kids');
    });

    test('share additions, edits and deletions, and tell the actions of them', async () => {
        expect(b.resolvers()).toEqual(a.resolvers());
        await edit(b, 'kids', { name: 'teens' });
        expect(a.phone.memory.plan.resolvers.at(-1).name).toBe('teens');
        await remove(a, 'teens');
        expect(b.names()).toEqual([]);
        expect(inCloud()).not.toMatch(/kids|teens/);
    });

    test('keep a copy each of a resolver that was un-synced, and share it again on request', async () => {
        await edit(a, 'kids', { synced: false });
        expect(b.resolvers()).toMatchObject([{ name: 'kids', synced: false }]);
        expect(inCloud()).not.toContain('kids');
        await edit(a, 'kids', { name: 'teens', synced: true });
        expect(b.resolvers()).toEqual(a.resolvers());
    });

    test('keep both when a copy was edited before it was shared again', async () => {
        await edit(a, 'kids', { synced: false });
        await edit(b, 'kids', { name: 'mine' });
        await edit(a, 'kids', { synced: true });
        expect([a.names(), b.names()]).toEqual([['kids'], ['mine', 'kids']]);
    });

    test('let an edit win over the version that it was made on, whatever the clock says', async () => {
        jest.setSystemTime(0);
        await edit(b, 'kids', { name: 'teens' });
        expect(a.names()).toEqual(['teens']);
    });

    test('give a tie to the deletion', async () => {
        jest.setSystemTime(0);
        b.syncStore.cutOff();
        await remove(a, 'kids');
        await edit(b, 'kids', { name: 'teens' });
        b.syncStore.reconnect();
        await playOut();
        expect([a.names(), b.names()]).toEqual([[], []]);
    });

    test('exchange nothing while sync is off, and catch up afterwards', async () => {
        await b.act(setSync(false));
        await remove(b, 'kids');
        await add(a, 'work');
        expect([a.names(), b.names()]).toEqual([['kids', 'work'], []]);
        await b.act(setSync(true));
        expect([a.names(), b.names()]).toEqual([['work'], ['work']]);
    });

    test.each(['unavailable', 'full'])('keep the local copy while the store is %s, and retry on foreground', async fault => {
        a.syncStore.setFault(fault);
        await add(a, 'work');
        expect([a.names(), b.names(), a.state().sync.trouble]).toEqual([['kids', 'work'], ['kids'], fault]);
        a.syncStore.setFault(null);
        await a.foreground();
        expect([b.names(), a.state().sync.trouble]).toEqual([['kids', 'work'], null]);
    });

    test('share a deletion even while another record does not fit', async () => {
        await add(a, 'work');
        const { write } = a.syncStore;
        a.syncStore.write = (key, text) => (text.includes('teens') ? Promise.reject({ code: 'full' }) : write(key, text));
        await edit(a, 'kids', { name: 'teens' });
        await remove(a, 'work');
        expect([b.names(), a.state().sync.trouble]).toEqual([['kids'], 'full']);
    });

    test('upload nothing to another account until asked', async () => {
        a.syncStore.signIn('second');
        await add(a, 'work');
        await a.restart();
        expect([inCloud('second'), a.state().sync.trouble]).toEqual(['', 'other_account']);
        await a.act(setSync(true));
        expect(inCloud('second')).toMatch(/kids.*work/);
    });

    test('write nothing when there is no news', async () => {
        const writes = [jest.spyOn(b.syncStore, 'write'), jest.spyOn(b.phone.services.storage, 'setItem')];
        await b.restart();
        writes.forEach(write => expect(write).not.toHaveBeenCalled());
    });

    test('mend a damaged entry, and leave one in a newer format alone', async () => {
        const [[key, whole]] = Object.entries(cloud.entriesOf());
        await cloud.connect().write(key, whole.slice(0, 40));
        await playOut();
        expect(inCloud()).toBe(whole);
        await cloud.connect().write(key, '{"version":2}');
        await playOut();
        expect([inCloud(), b.names()]).toEqual(['{"version":2}', ['kids']]);
    });

    describe('one of which uses the resolver', () => {
        beforeEach(() => b.act(protectWith(b.find('kids').id)));

        function expectProtected(serverName, resolver) {
            expect(b.phone.resolverInUse()).toMatchObject({ serverName });
            expect(selectCheck(b.state()).state).toBe('connected');
            expect(selectActiveResolver(b.state())).toMatchObject({ serverName, ...resolver });
        }

        test('leave it there when the other deletes it, without reviving it', async () => {
            await remove(a, 'kids');
            await b.restart();
            expectProtected('kids.example.net', { synced: false, elsewhere: 'deleted' });
            expect(a.names()).toEqual([]);
        });

        test('apply its new address, and keep saying so through later edits', async () => {
            await edit(a, 'kids', { serverName: 'new.example.net' });
            await edit(a, 'kids', { name: 'teens' });
            expectProtected('new.example.net', { name: 'teens', synced: true, elsewhere: 'readdressed' });
        });

        test('keep its old address if the new one cannot be applied, and lose neither', async () => {
            await edit(a, 'kids', { port: 8853 });
            await b.foreground();
            expectProtected('kids.example.net', { port: 853, synced: false, elsewhere: 'unusable' });
            await b.act(chooseResolver(PRESETS[0].id));
            await b.foreground();
            expect([a, b].map(device => device.resolvers().map(({ port }) => port))).toEqual([[8853], [853, 8853]]);
        });
    });

    test('keep a deleted resolver that an action chose before the app heard of it', async () => {
        await b.phone.services.sharedContainer.changeWish({ resolverId: b.find('kids').id });
        await remove(a, 'kids');
        expect(b.names()).toEqual(['kids']);
    });
});

test('a new iPhone leaves the cloud alone until sync is turned on', async () => {
    await add(await startDevice(cloud), 'kids');
    const fresh = await startDevice(cloud, { sync: false });
    await add(fresh, 'work');
    expect(fresh.names()).toEqual(['work']);
    expect(inCloud()).not.toContain('work');
});

describe('an Android backup', () => {
    let old;

    /** Android copies the file into a new install once, and from then on the two phones share nothing. */
    async function restore() {
        const file = createCloud();
        for (const entry of Object.entries(cloud.entriesOf())) await file.connect().write(...entry);
        return startDevice(file, { kind: 'android', sync: false });
    }

    beforeEach(async () => {
        old = await startDevice(cloud, { kind: 'android' });
        await add(old, 'kids');
        await add(old, 'private', { synced: false });
        await add(old, 'gone');
        await remove(old, 'gone');
    });

    test('gives a fresh install its synced resolvers, and goes on backing them up', async () => {
        const fresh = await restore();
        expect(fresh.resolvers()).toEqual([old.find('kids')]);
        expect(fresh.state().settings).toMatchObject({ syncEnabled: true, onboarded: false });
        expect(fresh.phone.resolverInUse()).toBeNull();
    });

    test('holds nothing while backup is off', async () => {
        await old.act(setSync(false));
        expect([inCloud(), old.names()]).toEqual(['', ['kids', 'private']]);
        expect((await restore()).state()).toMatchObject({ resolvers: [], settings: { syncEnabled: false } });
        await old.act(setSync(true));
        expect((await restore()).names()).toEqual(['kids']);
    });
});
