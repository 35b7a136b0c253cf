import { PRESETS } from '~/dns/presets';

import { createCloud } from '../../../test/standIns/cloud';
import { play, playOut } from '../../../test/support/clock';
import { add, addMany, edit, remove, resolverNamed, startDevice } from '../../../test/support/syncedDevice';
import { chooseResolver, protectWith } from '../actions/protection';
import { acceptDocument } from '../actions/recovery';
import { saveResolver, syncAllResolvers } from '../actions/resolvers';
import { setSync } from '../actions/settings';
import { synchronize } from '../actions/sync';
import { selectActiveResolver, selectCheck } from '../selectors';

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
        await a.runAction('setResolver', 'teens');
        expect(selectActiveResolver(a.state()).name).toBe('teens');
        await a.act(chooseResolver(PRESETS[0].id));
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
        await edit(b, 'kids', { name: 'mine', serverName: 'mine.example.net' });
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

    test('exchange nothing while sync is off, and leave the other its copy of what was deleted meanwhile', async () => {
        await b.act(setSync(false));
        await remove(b, 'kids');
        await add(a, 'work');
        expect([a.names(), b.names()]).toEqual([['kids', 'work'], []]);
        await b.act(setSync(true));
        expect([a.names(), b.names()]).toEqual([['kids', 'work'], ['work']]);
    });

    test('save only what the user changed in a form that was open while the other made a change', async () => {
        const { id } = b.find('kids');
        await edit(a, 'kids', { serverName: 'new.example.net' });
        await b.act(saveResolver({ id, name: 'teens' }));
        expect(a.resolvers()).toMatchObject([{ name: 'teens', serverName: 'new.example.net' }]);
        expect(b.resolvers()).toEqual(a.resolvers());
    });

    test('revive nothing from a form that was open while the other deleted its resolver', async () => {
        const { id } = b.find('kids');
        await remove(a, 'kids');
        await b.act(saveResolver({ id }));
        await expect(b.act(saveResolver({ id, name: 'teens' }))).rejects.toMatchObject({ code: 'not_found' });
        expect([a.names(), b.names()]).toEqual([[], []]);
    });

    test('never change a resolver that was un-synced here, whatever the other does with its copy', async () => {
        await edit(a, 'kids', { synced: false });
        const own = a.resolvers();
        await edit(b, 'kids', { synced: true });
        expect(a.resolvers()).toEqual(own);
        await remove(b, 'kids');
        expect(a.resolvers()).toEqual(own);
    });

    test('do not write over the other’s version when an un-synced resolver is shared again', async () => {
        await edit(a, 'kids', { synced: false });
        await edit(b, 'kids', { name: 'teens', serverName: 'teens.example.net', synced: true });
        await edit(a, 'kids', { synced: true });
        expect([a.names(), b.names()]).toEqual([
            ['kids', 'teens'],
            ['teens', 'kids'],
        ]);
    });

    test('share the resolvers from before sync was on only when asked', async () => {
        await add(a, 'private', { synced: false });
        expect(b.names()).toEqual(['kids']);
        await a.act(syncAllResolvers());
        expect(b.resolvers()).toEqual(a.resolvers());
    });

    test('go on syncing when iCloud Drive goes on and off', async () => {
        for (const [name, driveOn] of Object.entries({ one: true, two: false, three: true })) {
            a.syncStore.setDrive(driveOn);
            await add(a, name);
            expect([b.names().at(-1), a.state().sync.error]).toEqual([name, null]);
        }
    });

    test('give up on a cloud that does not answer, and try again later', async () => {
        a.syncStore.delayNext('read', 60_000);
        await add(a, 'work');
        expect([b.names(), a.state().sync.error]).toEqual([['kids'], 'unavailable']);
        await a.foreground();
        expect(b.names()).toEqual(['kids', 'work']);
    });

    test('list no more than 200 resolvers, and lose none of the rest', async () => {
        b.syncStore.cutOff();
        await b.act(addMany(199));
        await add(a, 'work');
        b.syncStore.reconnect();
        await playOut();
        expect([b.names().length, b.state().sync.error]).toEqual([200, 'limit']);
        await expect(add(b, 'extra')).rejects.toMatchObject({ code: 'limit' });

        await remove(b, 'kids');
        expect([b.names().at(-1), b.state().sync.error]).toEqual(['work', null]);
        expect(a.names().sort()).toEqual(b.names().sort());
    });

    describe('whose cloud has a record with unknown fields', () => {
        let key, known, extended;
        const writeEntry = record => cloud.connect().write(key, JSON.stringify(record)).then(playOut);

        beforeEach(async () => {
            [key] = Object.keys(cloud.entriesOf());
            known = JSON.parse(inCloud());
            extended = { ...known, device: 'iPad', profile: { ...known.profile, colour: 'teal' } };
            await writeEntry(extended);
        });

        test('leave it alone, and keep those fields through a restart and an edit', async () => {
            expect(JSON.parse(inCloud())).toEqual(extended);
            await b.restart();
            await edit(b, 'kids', { protocol: 'doh', url: 'https://kids.example.net/q' });
            const { serverName, port, ...rest } = extended.profile;
            expect(JSON.parse(inCloud())).toEqual({
                ...extended,
                updatedAt: expect.any(String),
                profile: { ...rest, protocol: 'doh', url: 'https://kids.example.net/q' },
            });
        });

        test('do not fight a phone that strips them', async () => {
            await writeEntry(known);
            expect(JSON.parse(inCloud())).toEqual(known);
            await edit(a, 'kids', { name: 'teens' });
            expect(JSON.parse(inCloud())).toMatchObject({ device: 'iPad', profile: { colour: 'teal' } });
        });

        test('do not write over a later change that has an unknown value', async () => {
            await writeEntry({
                ...known,
                updatedAt: '2099-01-01T00:00:00.000Z',
                profile: { ...known.profile, protocol: 'doq' },
            });
            expect([inCloud(), a.names()]).toEqual([expect.stringContaining('doq'), ['kids']]);
        });
    });

    test.each(['unavailable', 'full'])('keep the local copy while the store is %s, and retry on foreground', async code => {
        a.syncStore.setFault(code);
        await add(a, 'work');
        expect([a.names(), b.names(), a.state().sync.error]).toEqual([['kids', 'work'], ['kids'], code]);
        a.syncStore.setFault(null);
        await a.foreground();
        expect([b.names(), a.state().sync.error]).toEqual([['kids', 'work'], null]);
    });

    test('share a deletion even while another record does not fit', async () => {
        await add(a, 'work');
        const { write } = a.syncStore;
        a.syncStore.write = (key, text) => (text.includes('teens') ? Promise.reject({ code: 'full' }) : write(key, text));
        await edit(a, 'kids', { name: 'teens' });
        await remove(a, 'work');
        expect([b.names(), a.state().sync.error]).toEqual([['kids'], 'full']);
    });

    test('upload nothing to another account until asked', async () => {
        a.syncStore.signIn('second');
        await add(a, 'work');
        await a.restart();
        expect([inCloud('second'), a.state().sync.error]).toEqual(['', 'other_account']);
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
        b.phone.background();
        await Promise.all([b.phone.runAction('setResolver', 'kids'), playOut()]);
        await remove(a, 'kids');
        await b.act(synchronize());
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

    test('is blank in the end when a write lands after backup was turned off', async () => {
        old.syncStore.delayNext('write', 60_000);
        old.dispatch(saveResolver(resolverNamed('late')));
        await play(10_000);
        await old.act(setSync(false));
        expect(inCloud()).toBe('');
    });

    test('is left alone while the stored data is damaged, and restores the resolvers afterwards', async () => {
        const before = inCloud();
        old.phone.memory.storage['sotto/data'] = '{';
        await old.restart();
        expect([inCloud(), old.names()]).toEqual([before, []]);
        await old.act(acceptDocument('data'));
        expect(old.names()).toEqual(['kids']);
    });

    test('holds nothing while backup is off', async () => {
        await old.act(setSync(false));
        expect([inCloud(), old.names()]).toEqual(['', ['kids', 'private']]);
        expect((await restore()).state()).toMatchObject({ resolvers: [], settings: { syncEnabled: false } });
        await old.act(setSync(true));
        expect((await restore()).names()).toEqual(['kids']);
    });
});
