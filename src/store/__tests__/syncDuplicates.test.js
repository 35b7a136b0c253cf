import fc from 'fast-check';

import { createCloud } from '../../../test/standIns/cloud';
import { playOut } from '../../../test/support/clock';
import { add, edit, remove, startDevice } from '../../../test/support/syncedDevice';
import { chooseResolver, protectWith } from '../actions/protection';
import { deleteResolver, saveResolver } from '../actions/resolvers';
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

test.each([
    ['NextDNS', ['kids', 'NextDNS']],
    ['NextDNS over DoT', ['kids', 'NextDNS', 'NextDNS over DoT']],
])('a hosted profile that is also saved over DoT, as %s, gives %j', async (name, names) => {
    await add(a, 'NextDNS', { protocol: 'doh', url: 'https://dns.nextdns.io/abc123' });
    await add(b, name, { serverName: 'abc123.dns.nextdns.io' });
    await reconnect(a, b);
    expect([a.names(), b.names().sort()]).toEqual([names, [...names].sort()]);
});

test('two resolvers that share only a name both stay', async () => {
    await add(b, 'kids', { serverName: 'other.example.net' });
    await reconnect(a, b);
    expect([a.names(), b.names()]).toEqual([
        ['kids', 'kids'],
        ['kids', 'kids'],
    ]);
});

describe('three phones that keep making the same three resolvers', () => {
    const addressOf = pick => ({ serverName: `site${pick % 3}.example.net` });
    const change = (device, { id }, fields) => device.act(saveResolver({ id, ...fields }));
    const STEPS = {
        add: (device, pick) => add(device, `made${pick}`, { ...addressOf(pick), synced: pick > 0 }),
        move: (device, pick, resolver) => resolver && change(device, resolver, addressOf(pick)),
        flip: (device, pick, resolver) => resolver && change(device, resolver, { synced: !resolver.synced }),
        delete: (device, pick, resolver) => resolver && device.act(deleteResolver(resolver.id)),
        select: (device, pick, resolver) => resolver && device.act(chooseResolver(resolver.id)),
        cutOff: device => device.syncStore.cutOff(),
        reconnect: device => reconnect(device),
    };
    const anyStep = fc.tuple(fc.constantFrom(...Object.keys(STEPS), 'add'), fc.nat(2), fc.nat(5));

    const ownOn = device => ({
        selected: selectActiveResolver(device.state()).id,
        selectedIsListed: device.resolvers().includes(selectActiveResolver(device.state())),
        unsynced: device.resolvers().filter(({ synced, elsewhere }) => !synced && !elsewhere),
    });
    const addressesOn = (device, keep = () => true) =>
        device
            .resolvers()
            .filter(keep)
            .map(({ serverName }) => serverName);

    async function playSteps(steps) {
        const shared = createCloud();
        const devices = [await startDevice(shared), await startDevice(shared), await startDevice(shared)];
        for (const [name, actor, pick] of [...steps, ...devices.map((_, index) => ['reconnect', index])]) {
            const device = devices[actor];
            const passive = devices.filter(each => each !== device || name === 'reconnect');
            const before = passive.map(ownOn);
            jest.advanceTimersByTime(10);
            await STEPS[name](device, pick, device.resolvers()[pick % device.resolvers().length]);
            expect(passive.map(ownOn)).toEqual(before);
        }

        const inCloud = addressesOn(await startDevice(shared));
        for (const device of devices) {
            const synced = addressesOn(device, resolver => resolver.synced);
            expect(synced.sort()).toEqual([...new Set(inCloud)].filter(address => synced.includes(address)).sort());
        }
    }

    test('never sync an address twice, and never lose a selection or an unsynced resolver to another phone', async () => {
        const story = fc.array(anyStep, { maxLength: 30, size: 'max' });
        await fc.assert(fc.asyncProperty(story, playSteps), { seed: 853, numRuns: 30 });
    }, 60_000);
});
