import { expect, test } from '../../test/e2e/fixtures';

const FADE_MS = 800;

test('the README’s screenshots', async ({ app, page }) => {
    async function capture(name, showing) {
        await expect(app.text(showing).first()).toBeVisible();
        await page.mouse.move(0, 0);
        await page.waitForTimeout(FADE_MS);
        await page.screenshot({ path: `docs/screenshots/${name}.png`, style: '.panel { display: none }' });
    }

    await app.start();
    await app.turnOn();
    await capture('home', 'Connected');

    await app.visit('Resolvers');
    await capture('resolvers', 'Presets');
    await app.back();

    await app.visit('Tools');
    await capture('tools', 'Cert Inspector');
    await app.button(/^Benchmark/).click();
    await app.button('Run').click();
    await capture('benchmark', 'is fastest');
});
