import { expectFinished } from './finish';
import { expect, test } from './fixtures';

test.use({ viewport: { width: 320, height: 568 } });

const WHOLLY = { ratio: 1 };

test('iPhone: from a purpose, through Settings, to one tap', async ({ app }) => {
    await app.open({ permission: 'missing' });
    await expect(app.radio(/For a child/)).toBeInViewport();
    await app.radio(/For a child/).click();
    await expectFinished(app, 'Onboarding');

    await app.button('Install DNS configuration').click();
    await expect(app.screen.getByRole('img', { name: /VPN & Device Management/ })).toBeVisible();
    await expect(app.button('Open Settings')).toBeInViewport(WHOLLY);
    await expectFinished(app, 'The steps');

    await app.phone('setPermission', 'granted');
    await expect(app.text('One tap is left')).toBeInViewport(WHOLLY);
    await app.turnOn();
    await expect(app.status).toContainText('AdGuard Family');
});

test('Android by hand: the main button stays in view, and a wrong hostname comes into view', async ({ app, page }) => {
    await app.start({ phone: 'android', permission: 'missing' });
    await app.toggle.click();
    await expect(app.button('Copy and open Settings')).toBeInViewport(WHOLLY);
    await app.text('paste, save').scrollIntoViewIfNeeded();
    await app.button('Copy and open Settings').click();
    await expect.poll(async () => (await app.memory()).opened).toBe('dns');

    await app.phone('setPrivateDns', 'nonexistent.one.one');
    await expect(app.screen.getByRole('alert').filter({ hasText: 'does not answer' })).toBeInViewport(WHOLLY);
    await app.phone('setPrivateDns', await page.evaluate(() => navigator.clipboard.readText()));
    await expect(app.status).toContainText('Connected');
});

test('Android without a computer: Shizuku gives the grant', async ({ app }) => {
    await app.open({ phone: 'android', permission: 'missing' });
    await app.button('Install DNS configuration').click();
    await app.radio('One tap').click();
    await expect(app.button('Get Shizuku')).toBeInViewport(WHOLLY);

    await app.phone('changeInSettings', { shizuku: 'grants' });
    await app.button('Allow with Shizuku').click();
    await expect(app.text('Set-up is done')).toBeVisible();
    await app.turnOn();
});
