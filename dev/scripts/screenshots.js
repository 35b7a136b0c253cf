import { test, WITH_PANEL } from '../../test/e2e/fixtures';

const FADE_MS = 800;

const pathOf = name => `docs/screenshots/${name}.png`;

async function capture(app, name, showing) {
    await app.skipUntil(app.text(showing).first());
    await app.page.mouse.move(0, 0);
    await app.page.waitForTimeout(FADE_MS);
    await app.page.screenshot({ path: pathOf(name), style: '.panel { display: none }' });
}

test('the screens', async ({ app }) => {
    await app.start();
    await app.turnOn();
    await capture(app, 'home', 'Connected');

    await app.visit('Resolvers');
    await capture(app, 'resolvers', 'Presets');
    await app.back();

    await app.visit('Tools');
    await capture(app, 'tools', 'Cert Inspector');
    await app.button(/^Benchmark/).click();
    await app.button('Run').click();
    await capture(app, 'benchmark', 'is fastest');
});

test('a portal and a pause', async ({ app }) => {
    await app.start({ network: 'portal' });
    await app.toggle.click();
    await capture(app, 'portal', 'Pause and sign in');
    await app.button('Pause and sign in').click();
    await capture(app, 'paused', 'Paused');
});

test('the widgets', async ({ app, page }) => {
    await page.setViewportSize(WITH_PANEL);
    await app.start();
    await app.turnOn();
    await page.locator('.widgets').screenshot({
        path: pathOf('widgets'),
        omitBackground: true,
        style: ':root { color-scheme: normal; background: none }',
    });
});
