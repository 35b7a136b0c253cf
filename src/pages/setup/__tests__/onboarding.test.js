import { screen } from '@testing-library/react-native';

import { PRESETS } from '~/dns/presets';

import { createPhone } from '../../../../test/standIns/phone';
import { expectNoText, expectText, press, renderApp, settle } from '../../../../test/support/renderApp';

jest.useFakeTimers();

const INSTALL = 'Install DNS configuration';
const tapSwitch = () => press('Protection', 'switch');

async function openAndroidOn(host, permission) {
    const phone = createPhone({ kind: 'android', permission });
    await settle(() => phone.setPrivateDns(host));
    return renderApp(phone);
}

test.each([
    ['Just privacy', INSTALL, 'https://cloudflare-dns.com/dns-query'],
    ['Block dangerous sites', INSTALL, 'https://dns.quad9.net/dns-query'],
    ['Block ads', INSTALL, 'https://dns.adguard-dns.com/dns-query'],
    ['For a child', 'Not now', 'https://family.adguard-dns.com/dns-query'],
])('"%s" and "%s" end with protection off, and the first tap goes to %s', async (purpose, button, url) => {
    const phone = await renderApp(createPhone());
    expect(screen.getByRole('radio', { name: /Just privacy/ })).toBeChecked();
    await press(new RegExp(purpose), 'radio');
    await press(button);
    expect(phone.resolverInUse()).toBeNull();

    await tapSwitch();
    expect(phone.resolverInUse().url).toBe(url);
});

test('the purpose is kept when iOS refuses the configuration', async () => {
    const phone = await renderApp(createPhone({ permission: 'missing' }));
    phone.setFault('os-refuses');
    await press(/For a child/, 'radio');
    await press(INSTALL);
    expectText('The phone did not accept the DNS configuration.');

    phone.setFault(null);
    await press('Open Settings');
    expect(phone.device.profile.server.url).toBe('https://family.adguard-dns.com/dns-query');
    expect(phone.memory.opened).toBe('dns');
});

test('a purpose that cannot be stored does not lead to the steps for another resolver', async () => {
    const phone = await renderApp(createPhone({ kind: 'android', permission: 'missing' }));
    phone.setFault('disk-full');
    await press(/For a child/, 'radio');
    await press(INSTALL);
    expectText(/^That could not be saved/);
    expect(screen.getByRole('radio', { name: /For a child/ })).toBeChecked();

    phone.setFault(null);
    await press(INSTALL);
    expectText('Switch to AdGuard Family');
});

test('after the steps Home says that one tap is left, until that tap', async () => {
    const phone = await renderApp(createPhone({ permission: 'missing' }));
    await press(INSTALL);
    await settle(() => phone.setPermission('granted'));
    expectText('Set-up is done');

    await tapSwitch();
    expectText('Connected');
    await tapSwitch();
    expectNoText('Set-up is done');
});

describe.each(['granted', 'missing'])('on Android with the grant %s', permission => {
    // One of these is offered for a purpose, and one is not.
    test.each(['Quad9', 'Cloudflare for Families'])('a phone that was set by hand to %s stays on it', async name => {
        const { serverName } = PRESETS.find(preset => preset.name === name);
        const phone = await openAndroidOn(serverName, permission);
        expectText(`This phone uses ${name}`);
        expect(screen.getByRole('radio', { name: new RegExp(name) })).toBeChecked();

        await press(INSTALL);
        expect(phone.resolverInUse().serverName).toBe(serverName);
        expect(phone.widget().resolverName).toBe(name);
        expectNoText(/^Switch to/);
    });

    test('another Private DNS is named, and "Keep it" makes it the resolver', async () => {
        const phone = await openAndroidOn('kids.example.net', permission);
        expectText('This phone uses kids.example.net');
        expectText(/^Switching to Cloudflare replaces it/);

        await press('Keep it');
        expectText('Connected');
        expect(phone.resolverInUse().serverName).toBe('kids.example.net');
    });

    test('another Private DNS outlasts installing, and is named again before it is replaced', async () => {
        const phone = await openAndroidOn('kids.example.net', permission);
        await press(/Block ads/, 'radio');
        await press(INSTALL);
        expect(phone.resolverInUse().serverName).toBe('kids.example.net');
        expectText(permission === 'granted' ? 'Keep kids.example.net?' : 'This phone uses kids.example.net');

        await press('Keep it');
        expectText(/go straight to kids\.example\.net/);
    });
});
