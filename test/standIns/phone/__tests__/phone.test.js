import { pauseProtection } from '~/store/actions/pause';
import { setProtection } from '~/store/actions/protection';

import { createPhone } from '..';
import { play } from '../../../support/clock';
import { openApp } from '../../../support/openApp';
import { createCloud } from '../../cloud';

beforeEach(() => jest.useFakeTimers());

test.each(['offline', 'portal'])('nothing reaches or leaves the cloud from %s, also across a restart', async network => {
    const cloud = createCloud();
    const before = createPhone({ cloud });
    before.setNetwork(network);
    await before.services.syncStore.write('ours', '1');
    await cloud.connect().write('theirs', '2');

    const phone = createPhone({ cloud, memory: JSON.parse(JSON.stringify(before.memory)) });
    expect((await phone.services.syncStore.read()).entries).toEqual({ ours: '1' });
    expect(cloud.entriesOf()).toEqual({ theirs: '2' });

    phone.setNetwork('cellular');
    expect((await phone.services.syncStore.read()).entries).toEqual({ ours: '1', theirs: '2' });
    expect(cloud.entriesOf()).toEqual({ ours: '1', theirs: '2' });
});

test.each([
    ['closeApp', 'encrypted'],
    ['forceStop', 'plain'],
])('on a paused Android, %s and a reboot leave lookups %s', async (leave, path) => {
    const { phone, run, close } = await openApp({ kind: 'android' });
    await run(setProtection(true), pauseProtection('timed'));
    close();
    phone[leave]();
    phone.reboot();
    await play(1000);
    expect(phone.lookupPath()).toBe(path);
});

test('Android’s alert shows only while notifications are allowed, and until it is dismissed', async () => {
    const { phone, run } = await openApp({ kind: 'android', notifications: 'denied' });
    await run(setProtection(true));
    phone.setPrivateDns('off');
    await run();
    expect(phone.notifications()).toEqual([]);

    phone.changeInSettings({ notifications: 'granted' });
    expect(phone.notifications()).toMatchObject([{ id: 'alert', title: 'Private DNS was changed in Settings' }]);
    phone.dismissNotification('alert');
    await run();
    expect(phone.notifications()).toEqual([]);
});
