import { createCloud } from '../../../test/standIns/cloud';
import { playOut } from '../../../test/support/clock';
import { add, edit, remove, startDevice } from '../../../test/support/syncedDevice';
import { protectWith } from '../actions/protection';
import { setSync } from '../actions/settings';
import { selectActiveResolver } from '../selectors';

const ADDRESS = { serverName: 'kids.example.net' };

let cloud, a, b;

async function reconnect(...devices) {
    devices.forEach(device => device.syncStore.reconnect());
    await playOut();
}

beforeEach(async () => {
    jest.useFakeTimers();
    cloud = createCloud();
    a = await startDevice(cloud);
    b = await startDevice(cloud);
    [a, b].forEach(device => device.syncStore.cutOff());
    await add(a, 'kids');
    jest.advanceTimersByTime(1000);
});

test('the same resolver made on two phones is one row, and both stay on it with its filter', async () => {
    await add(b, 'kids', { filtering: 'family' });
    for (const device of [a, b]) await device.act(protectWith(device.find('kids').id));
    await reconnect(a, b);

    for (const device of [a, b]) {
        await device.restart();
        expect(device.resolvers()).toEqual([selectActiveResolver(device.state())]);
        expect(device.find('kids')).toMatchObject({ filtering: 'family', synced: true });
        expect(device.find('kids')).not.toHaveProperty('elsewhere');
        expect(device.phone.resolverInUse()).toMatchObject(ADDRESS);
    }
    expect((await startDevice(cloud)).names()).toEqual(['kids']);
});

test('the merged resolver takes edits and a deletion from either phone', async () => {
    await add(b, 'kids');
    await reconnect(b, a);
    await edit(b, 'kids', { name: 'teens' });
    await edit(a, 'teens', { filtering: 'ads' });
    expect(b.resolvers()).toMatchObject([{ name: 'teens', filtering: 'ads' }]);
    await remove(b, 'teens');
    expect([a.names(), b.names()]).toEqual([[], []]);
});

test('the older name stays, and the phone whose name goes is told', async () => {
    await add(b, 'bedtime', { ...ADDRESS, bootstrapIps: ['192.0.2.53'] });
    await reconnect(a, b);
    await b.restart();
    expect(b.resolvers()).toMatchObject([{ name: 'kids', formerName: 'bedtime', bootstrapIps: ['192.0.2.53'] }]);
    expect(a.find('kids')).not.toHaveProperty('formerName');
});

test('a phone that lists both keeps the one that it uses', async () => {
    await a.act(setSync(false));
    const id = await add(a, 'kids');
    await a.act(protectWith(id));
    await a.act(setSync(true));
    await reconnect(a, b);
    expect(a.resolvers()).toMatchObject([{ id, synced: true }]);
    expect(b.names()).toEqual(['kids']);
});

test('a resolver that is not synced stands in for the same one from the cloud, and is not shared by it', async () => {
    await add(b, 'private', { ...ADDRESS, synced: false });
    await reconnect(a, b);
    expect(b.resolvers()).toMatchObject([{ name: 'private', synced: false }]);
    await remove(a, 'kids');
    expect(b.names()).toEqual(['private']);
});

test('a phone that hears of the merge only after the resolver was deleted keeps the one that it made', async () => {
    await reconnect(b);
    await add(b, 'kids');
    b.syncStore.cutOff();
    await reconnect(a);
    await remove(a, 'kids');
    await reconnect(b);
    expect([a.names(), b.names()]).toEqual([[], ['kids']]);
});

test('two resolvers that share only a name both stay', async () => {
    await add(b, 'kids', { serverName: 'other.example.net' });
    await reconnect(a, b);
    expect([a.names(), b.names()]).toEqual([
        ['kids', 'kids'],
        ['kids', 'kids'],
    ]);
});
