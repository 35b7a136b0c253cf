import { expect, test } from './fixtures';

for (const phone of ['iphone', 'android']) {
    test(`Acceptance 1: a fresh install connects to the first preset with one tap (${phone})`, async ({ app, page }) => {
        await page.clock.install();
        await app.start({ phone });
        await expect(app.toggle).not.toBeChecked();

        // With the clock stopped, "checking" lasts until it has been seen.
        await page.clock.pauseAt(Date.now() + 60_000);
        await app.toggle.click();
        await expect(app.status).toContainText('Checking');
        await page.clock.resume();

        await expect(app.status).toContainText('Connected');
        await expect(app.status).toContainText('go straight to Cloudflare');
        await expect(app.screen.getByTestId('resolver-row')).toContainText(phone === 'iphone' ? 'DoH' : 'DoT');

        await page.reload();
        await expect(app.status).toContainText('Connected');
        await expect(app.toggle).toBeChecked();
    });

    test(`Home follows the network, and off works without one (${phone})`, async ({ app }) => {
        await app.start({ phone });
        await app.turnOn();
        await app.phone('setNetwork', 'cellular');
        await expect(app.screen.getByTestId('network-row')).toContainText('Cellular');
        await app.phone('setNetwork', 'offline');
        await expect(app.status).toContainText('No network');

        await app.toggle.click();
        await expect(app.status).toContainText('Off');
        expect(await app.phone('resolverInUse')).toBeNull();
    });

    test(`behind a portal, Home gives the cause and ways out (${phone})`, async ({ app }) => {
        await app.start({ phone, network: 'portal' });
        await app.toggle.click();
        await expect(app.status).toContainText('DNS error');
        await expect(app.screen.getByRole('alert')).toContainText('sign in');

        await app.button('Check this network').click();
        await expect(app.screen.getByRole('heading', { name: 'Hijack Detector' })).toBeVisible();
        await app.back();
        await app.button('Turn off').click();
        await expect(app.status).toContainText('Off');
    });
}

test('"How we know" lists the four facts', async ({ app }) => {
    await app.start();
    await app.turnOn();
    await app.button(/How we know/).click();
    await expect(app.text(/^Pass$/)).toHaveCount(4);

    await app.phone('setNetwork', 'vpn');
    await expect(app.text('The system reports that it sent a lookup unencrypted.')).toBeVisible();
});

test('a network that blocks DoT gets the offer of DoH', async ({ app }) => {
    await app.start({ network: 'dot-blocked' });
    await app.turnOn();
    await app.visit('Resolvers');
    await app.radio(/DoT/).first().click();
    await app.back();

    await expect(app.text('This network seems to block DoT')).toBeVisible();
    await app.button('Use DoH').click();
    await expect(app.status).toContainText('Connected');
});

test('a network that reads DoH through an installed root is not called a straight path', async ({ app }) => {
    await app.start({ network: 'inspected' });
    await app.toggle.click();
    await expect(app.status).toContainText('may be read on their way to Cloudflare');

    await app.phone('setNetwork', 'wifi');
    await expect(app.status).toContainText('go straight to Cloudflare');
});

test('a family filter that has worked is not offered up when a network fails', async ({ app }) => {
    await app.start();
    await app.turnOn();
    await app.phone('runAction', 'setResolver', 'AdGuard Family');
    await expect(app.status).toContainText('go straight to AdGuard Family');

    await app.phone('setNetwork', 'portal');
    await expect(app.screen.getByRole('alert').getByRole('button')).toHaveText(['Check this network', 'Turn off']);
});

test('iPhone: installing shows the steps, and returning from Settings is noticed', async ({ app }) => {
    await app.open({ permission: 'missing' });
    await app.button('Install DNS configuration').click();
    await app.button('Open Settings').click();
    await expect.poll(async () => (await app.memory()).opened).toBe('dns');

    await app.phone('setPermission', 'granted');
    await app.turnOn();
    await expect(app.screen.getByRole('alert')).toHaveCount(0);
});

test('iPhone: after skipping, Home has the banner and the toggle opens the steps', async ({ app }) => {
    await app.start({ permission: 'missing' });
    await expect(app.screen.getByRole('alert')).toContainText('Select Sotto in Settings');
    await app.toggle.click();
    await expect(app.text('Choose Sotto, and come back here.')).toBeVisible();

    await app.phone('setPermission', 'granted');
    await expect(app.status).toContainText('Connected');
});

test('Android without the grant is guided on and off, and is not called off too early', async ({ app, page }) => {
    await app.start({ phone: 'android', permission: 'missing' });
    await app.toggle.click();
    await app.button('Copy hostname').click();
    await expect(app.text('Copied')).toBeVisible();
    await app.phone('setPrivateDns', await page.evaluate(() => navigator.clipboard.readText()));
    await expect(app.status).toContainText('Connected');

    await app.toggle.click();
    await expect(app.text('Choose “Automatic”')).toBeVisible();
    await app.back();
    await expect(app.status).toContainText('Finish in Settings');
    await expect(app.status).toContainText('still uses Cloudflare');

    await app.phone('setPrivateDns', null);
    await expect(app.status).toContainText('Off');
});

test('Android: installing offers the adb grant too', async ({ app }) => {
    await app.open({ phone: 'android', permission: 'missing' });
    await app.button('Install DNS configuration').click();
    await app.radio('One tap').click();
    await expect(app.text('adb shell pm grant app.sotto.dns android.permission.WRITE_SECURE_SETTINGS')).toBeVisible();
    await app.button('I have run the command').click();
    await expect(app.text('does not have the permission yet')).toBeVisible();

    await app.phone('setPermission', 'granted');
    await app.turnOn();
});

test('Android: another Private DNS host is named before it is replaced, and restored afterwards', async ({ app }) => {
    await app.start({ phone: 'android' });
    await app.phone('setPrivateDns', 'kids.example.net');
    await expect(app.screen.getByRole('alert')).toContainText('This phone uses kids.example.net');

    await app.turnOn();
    await app.toggle.click();
    await expect(app.screen.getByRole('alert')).toContainText('This phone uses kids.example.net');
});

test('damaged data is reported on Home, and protection carries on', async ({ app, page }) => {
    await app.start();
    await app.turnOn();
    await page.evaluate(() => window.phone.services.storage.setItem('sotto/data', '{'));
    await page.reload();

    await expect(app.text('Your saved resolvers and rules could not be read')).toBeVisible();
    await expect(app.status).toContainText('Connected');
    await app.button('OK').click();
    await expect(app.screen.getByRole('alert')).toHaveCount(0);
});
