import { Failure } from '~/dns/failure';

import { createCloud } from '../../../test/standIns/cloud';
import { add, remove, startDevice } from '../../../test/support/syncedDevice';
import { protectWith } from '../actions/protection';
import { selectActiveResolver } from '../selectors';

/** The stand-in reads `diskFull` or `osRefuses` once for each write, whether to AsyncStorage, a native file or the OS. */
function failOneWrite({ device }, index) {
    let writes = 0;
    const flag = { configurable: true, enumerable: false, get: () => writes++ === index };
    Object.defineProperties(device, { diskFull: flag, osRefuses: flag });
    return () => writes;
}

describe.each(['iphone', 'android'])('deleting the active family resolver on %s', kind => {
    let cloud, device;

    const observe = () => ({
        resolvers: device.resolvers(),
        active: selectActiveResolver(device.state()).name,
        inUse: device.phone.resolverInUse(),
        inCloud: cloud.entriesOf(),
    });

    function expectDeleted() {
        expect(observe()).toMatchObject({ resolvers: [{ name: 'work' }], active: 'Cloudflare' });
        expect(JSON.stringify(observe())).not.toContain('kids');
    }

    async function expectUnchanged(before) {
        expect(observe()).toEqual(before);
        await device.restart();
        expect(observe()).toEqual(before);
    }

    async function setUp() {
        jest.useFakeTimers();
        cloud = createCloud();
        device = await startDevice(cloud, { kind });
        await device.act(protectWith(await add(device, 'kids', { filtering: 'family' })));
        await add(device, 'work');
    }

    beforeEach(setUp);

    test('moves the phone to the first preset', async () => {
        await remove(device, 'kids');
        expectDeleted();
    });

    test.each(['disk-full', 'os-refuses'])('changes nothing, then or later, with %s', async condition => {
        const before = observe();
        device.phone.setFault(condition);
        await expect(remove(device, 'kids')).rejects.toBeInstanceOf(Failure);
        device.phone.setFault(null);
        await expectUnchanged(before);
    });

    test('either fails and changes nothing or is done in full, whichever one write fails', async () => {
        const errorCodes = new Set();
        for (let index = 0, reached = true; reached; index++) {
            await setUp();
            const before = observe();
            const countWrites = failOneWrite(device.phone, index);
            const error = await remove(device, 'kids').catch(thrown => thrown);
            reached = countWrites() > index;

            errorCodes.add(error?.code);
            if (error) await expectUnchanged(before);
            else expectDeleted();
        }
        expect(errorCodes).toEqual(new Set(['storage', 'disabled_by_os', undefined]));
    });
});
