import { setStringAsync } from 'expo-clipboard';

import { chooseResolver } from '~/store/actions/protection';
import { deleteResolver, saveResolver } from '~/store/actions/resolvers';
import { finishOnboarding } from '~/store/actions/setup';
import { selectActiveResolver } from '~/store/selectors';

import { createPhone } from '../../../../test/standIns/phone';
import { openApp } from '../../../../test/support/openApp';
import { expectNoText, expectText, press, renderApp, settle } from '../../../../test/support/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.useFakeTimers();

const NO_GRANT = { kind: 'android', permission: 'missing' };
const tapSwitch = () => press('Protection', 'switch');
const copied = () => setStringAsync.mock.lastCall[0];

async function openSteps(options) {
    const phone = await renderApp(createPhone({ ...NO_GRANT, ...options }));
    await press('Install DNS configuration');
    return phone;
}

/** An Android phone past Onboarding, whose selected resolver is a hosted filter that was saved as DoH. */
async function withHostedFilter() {
    const opened = await openApp(NO_GRANT);
    const fields = { name: 'Kids', protocol: 'doh', url: 'https://dns.nextdns.io/ab12cd', bootstrapIps: [] };
    await opened.run(finishOnboarding(), async dispatch =>
        dispatch(chooseResolver(await dispatch(saveResolver({ ...fields, filtering: 'family', synced: false })))),
    );
    return opened;
}

async function relaunchAtSteps({ phone, close }) {
    close();
    phone.foreground();
    await renderApp(phone);
    await press('Show me how');
}

describe('by hand', () => {
    test('one button copies the hostname and opens Settings, and the steps close on and off', async () => {
        const phone = await openSteps();
        await press('Copy and open Settings');
        expect([copied(), phone.memory.opened]).toEqual(['one.one.one.one', 'dns']);
        await settle(() => phone.setPrivateDns(copied()));
        expectText('Connected');

        await tapSwitch();
        expectText(/goes on using Cloudflare/);
        await settle(() => phone.setPrivateDns(null));
        expectText('Off');
    });

    test('a hosted filter that was saved as DoH gives its DoT name', async () => {
        const opened = await withHostedFilter();
        await relaunchAtSteps(opened);
        await press('Copy and open Settings');
        expect(copied()).toBe('ab12cd.dns.nextdns.io');

        await settle(() => opened.phone.setPrivateDns(copied()));
        expectText(/go straight to Kids/);
    });

    test('a deleted resolver that is still in use goes by its name', async () => {
        const opened = await withHostedFilter();
        opened.phone.setPrivateDns('ab12cd.dns.nextdns.io');
        await opened.run();
        await opened.run(deleteResolver(selectActiveResolver(opened.app.getState()).id));
        await relaunchAtSteps(opened);

        expectText('This phone still uses Kids');
        expectText('Switch to Cloudflare');
        expectNoText(/ab12cd/);
    });

    test.each(['Copy and open Settings', 'Copy hostname'])(
        'after "%s", a wrong hostname is shown with its outage',
        async button => {
            const phone = await openSteps();
            await press(button);
            phone.background();
            await settle(() => phone.setPrivateDns('nonexistent.one.one'));
            await settle(phone.foreground);
            expectText('nonexistent.one.one does not answer');
            expectText(/^Sites won’t load/);
            expectNoText('Keep it');

            await settle(() => phone.setPrivateDns('one.one.one.one'));
            expectText('Connected');
        },
    );

    test('a later change in Settings is not worded as a first time, also after copying again', async () => {
        const phone = await openSteps();
        await settle(() => phone.setPrivateDns('one.one.one.one'));
        await settle(() => phone.setPrivateDns('dns.example.net'));
        await press('Show me how');
        await press('Copy and open Settings');

        expectText('Private DNS was changed to dns.example.net');
        expectText('Switch back to Cloudflare');
    });

    test('Settings opens although the disk is full', async () => {
        const phone = await openSteps();
        phone.setFault('disk-full');
        await press('Copy and open Settings');
        expect(phone.memory.opened).toBe('dns');
        expectText(/could not be saved/);
    });
});

test.each([
    ['iphone', 'Open Settings', phone => phone.setPermission('granted')],
    ['android', 'Copy and open Settings', phone => phone.setPrivateDns('one.one.one.one')],
])('offline, the switch opens the steps, and they can be finished (%s)', async (kind, button, finish) => {
    const phone = await renderApp(createPhone({ kind, permission: 'missing', network: 'offline' }));
    await press('Not now');
    await tapSwitch();
    await press(button);
    await settle(() => finish(phone));
    expectText(/^Protection resumes when/);

    await settle(() => phone.setNetwork('wifi'));
    expectText('Connected');
});

test('an iPhone on which Sotto was deselected is not told that this is needed once', async () => {
    const phone = await openSteps({ kind: 'iphone' });
    expectText(/Do it once/);
    await settle(() => phone.setPermission('granted'));
    await tapSwitch();
    await settle(() => phone.setPermission('missing'));
    await press('Show me how');

    expectText('Select Sotto again');
    expectNoText(/once/);
});

describe('the grant', () => {
    async function openGrant(shizuku) {
        const phone = await openSteps({ shizuku });
        await press('One tap', 'radio');
        return phone;
    }

    test('Shizuku is installed, started and asked, with the adb command beside it throughout', async () => {
        const phone = await openGrant('not_installed');
        for (const [button, opened, shizuku] of [
            ['Get Shizuku', 'https://shizuku.rikka.app/download/', 'not_running'],
            ['Open Shizuku', 'shizuku', 'grants'],
        ]) {
            await press(button);
            expect(phone.memory.opened).toBe(opened);
            await settle(() => phone.changeInSettings({ shizuku }));
            expectText('adb shell pm grant app.sotto.dns android.permission.WRITE_SECURE_SETTINGS');
        }

        await press('Allow with Shizuku');
        expectText('Set-up is done');
        expect(phone.resolverInUse()).toBeNull();
    });

    test.each([
        ['refuses', 'Shizuku did not allow Sotto'],
        ['fails', 'Shizuku could not give the permission'],
    ])('a Shizuku that %s is named, and can be tried again', async (shizuku, title) => {
        const phone = await openGrant(shizuku);
        await press('Allow with Shizuku');
        expectText(title);

        await settle(() => phone.changeInSettings({ shizuku: 'grants' }));
        await press('Try again');
        expectText('Set-up is done');
    });

    test('a Shizuku that has stopped unseen leads back to starting it', async () => {
        const phone = await openGrant('grants');
        phone.memory.shizuku = 'not_running';
        await press('Allow with Shizuku');
        expectText(/start Shizuku/);
    });

    test('the adb command, which Android does not announce, is checked on request', async () => {
        const phone = await openGrant('not_installed');
        await press('I have run the command');
        expectText(/does not have the permission yet/);

        phone.memory.permission = 'granted';
        await press('I have run the command');
        expectText('Set-up is done');
    });

    test('Automation leads to it, on a phone that is not set by hand either', async () => {
        await openSteps();
        for (const name of ['Back', 'Settings', /^Automation/, 'Show the steps']) await press(name);
        expectText('Allow one-tap switching');
    });
});
