import { createCloud } from '../../../test/standIns/cloud';
import { add, remove, startDevice } from '../../../test/support/syncedDevice';
import { protectWith } from '../actions/protection';
import { selectActiveResolver } from '../selectors';

describe.each(['iphone', 'android'])('deleting the active family resolver on %s', kind => {
    let cloud, device;

    const observe = () => ({
        resolvers: device.resolvers(),
        active: selectActiveResolver(device.state()).name,
        inUse: device.phone.resolverInUse(),
        inCloud: cloud.entriesOf(),
    });

    beforeEach(async () => {
        jest.useFakeTimers();
        cloud = createCloud();
        device = await startDevice(cloud, { kind });
        await device.act(protectWith(await add(device, 'kids', { filtering: 'family' })));
        await add(device, 'work');
    });

    test('moves the phone to the first preset', async () => {
        await remove(device, 'kids');
        expect(observe()).toMatchObject({ resolvers: [{ name: 'work' }], active: 'Cloudflare' });
        expect(JSON.stringify(observe())).not.toContain('kids');
    });

    test.each([
        ['storage', 'setItem'],
        ['dnsApplier', 'apply'],
    ])('changes nothing, then or later, if %s.%s fails once', async (service, method) => {
        const before = observe();
        jest.spyOn(device.phone.services[service], method).mockRejectedValueOnce(new Error('No space left'));
        await expect(remove(device, 'kids')).rejects.toThrow();
        expect(observe()).toEqual(before);
        await device.restart();
        expect(observe()).toEqual(before);
    });
});
