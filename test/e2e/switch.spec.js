import { expect, test } from './fixtures';

for (const phone of ['iphone', 'android']) {
    test(`Acceptance 1: a fresh install connects to the first preset with one tap (${phone})`, async ({ app, page }) => {
        await app.open({ phone });
        await app.button('Install DNS configuration').click();
        await expect(app.status).toContainText('Off');
        await expect(app.toggle).not.toBeChecked();
        const whereTapped = await app.toggle.boundingBox();

        await app.stopClock();
        await app.toggle.click();
        await expect(app.status).toContainText('Checking');
        await page.clock.resume();

        await expect(app.status).toContainText('Connected');
        await expect(app.status).toContainText('go straight to Cloudflare');
        await expect(app.screen.getByTestId('resolver-row')).toContainText(phone === 'iphone' ? 'DoH' : 'DoT');
        expect(await app.phone('lookupPath')).toBe('encrypted');
        expect(await app.toggle.boundingBox()).toEqual(whereTapped);

        await page.reload();
        await expect(app.status).toContainText('Connected');
        await expect(app.toggle).toBeChecked();
    });

    test(`Home follows the network, and off needs neither a network nor a free disk (${phone})`, async ({ app }) => {
        await app.start({ phone });
        await app.turnOn();
        await app.phone('setNetwork', 'cellular');
        await expect(app.screen.getByTestId('network-row')).toContainText('Cellular');
        await app.phone('setNetwork', 'offline');
        await expect(app.status).toContainText('No network');

        await app.phone('setFault', 'disk-full');
        await app.toggle.click();
        await expect(app.status).toContainText('Off');
        expect(await app.phone('resolverInUse')).toBeNull();
    });
}

test('"How we know" lists the four facts, follows the network, and has one "Check again" in view', async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await app.start();
    await app.turnOn();
    await app.button(/How we know/).click();
    await expect(app.text(/^Pass$/)).toHaveCount(4);

    await app.phone('setNetwork', 'vpn');
    await app.skipUntil(app.text('The system reports that it sent a lookup unencrypted.'));
    await expect(app.button('Check again')).toHaveCount(1);
    await expect(app.button('Check again')).toBeInViewport({ ratio: 1 });
});

test('Android: another Private DNS is named before it is replaced, comes back after, and can be kept', async ({ app }) => {
    const notice = app.screen.getByRole('alert').filter({ hasText: 'Keep kids.example.net?' });
    await app.start({ phone: 'android' });
    await app.phone('setPrivateDns', 'kids.example.net');
    await app.skipUntil(notice);

    await app.turnOn();
    await app.toggle.click();
    await app.skipUntil(notice);

    await app.button('Keep it').click();
    await app.expectStatus('Connected');
    expect(await app.phone('resolverInUse')).toMatchObject({ serverName: 'kids.example.net' });
});

test('after a site check, the next link can be pasted without deleting the last', async ({ app, page }) => {
    await app.start();
    await app.phone('runAction', 'setResolver', 'AdGuard DNS');
    await app.phone('runAction', 'turnOn');
    await app.button('A site won’t open?').click();
    await app.field('Link or site name').fill('nonexistent.org');
    await app.button('Check').click();

    await app.button('Check another site').click();
    await page.evaluate(() => navigator.clipboard.writeText('https://ads.example.org/offer'));
    await app.button('Paste and check').click();
    await expect(app.text('AdGuard DNS blocks this site')).toBeVisible();
});
