import { addResolver, rowOf } from './customResolvers';
import { expectFinished } from './finish';
import { expect, test } from './fixtures';
import { tour } from './tour';

const LONGEST_NAME = 'W'.repeat(40);
const LONGEST_SSID = 'M'.repeat(32);
const LONG_HOST = `${'ab12-'.repeat(12)}cd.dns.example.net`;

const VIEWPORTS = [
    { width: 320, height: 568 },
    { width: 390, height: 844 },
    { width: 820, height: 1180 },
];

test.slow();

for (const viewport of VIEWPORTS) {
    test.describe(`at ${viewport.width}×${viewport.height}, with the longest names`, () => {
        test.use({ viewport });

        async function start(app, query) {
            await app.start(query);
            await app.phone('setNetwork', { ssid: LONGEST_SSID });
            await app.visit('Resolvers');
            await addResolver(app, LONGEST_NAME, LONG_HOST, 'Family filter');
            await rowOf(app, LONGEST_NAME).click();
            await app.back();
        }

        test('every screen is accessible and fits', async ({ app }) => {
            await start(app, { phone: viewport.width === 390 ? 'iphone' : 'android' });
            await app.turnOn();
            await tour(app, name => expectFinished(app, name));
        });

        test('the set-up steps and each kind of status are accessible and fit', async ({ app }) => {
            async function showing(text) {
                await expect(app.text(text).first()).toBeVisible();
                await expectFinished(app, text);
            }
            const query = { phone: 'android', permission: 'missing' };
            await app.open(query);
            await showing('Welcome to Sotto');
            await start(app, query);
            await showing('Set up Private DNS');

            await app.toggle.click();
            await showing('Copy the resolver’s hostname');
            await app.radio('One tap').click();
            await showing('adb shell');

            await app.phone('setNetwork', { ssid: LONGEST_SSID, blockedPorts: [853] });
            await app.phone('setPrivateDns', LONG_HOST);
            await showing('Go back to Cloudflare');
            await app.button('Turn off').click();
            await showing('Finish in Settings');
        });
    });
}

test('with reduced motion, the switch keeps still while checking', async ({ app, page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await page.clock.install();
    await app.start();
    await app.phone('setNetwork', { silenced: ['Cloudflare'] });
    await page.clock.pauseAt(Date.now() + 60_000);
    await app.toggle.click();

    await page.clock.runFor(100);
    const before = await app.toggle.innerHTML();
    await page.clock.runFor(400);
    await expect(app.status).toContainText('Checking');
    expect(await app.toggle.innerHTML()).toBe(before);
});
