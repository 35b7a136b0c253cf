import { addResolver, rowOf } from './customResolvers';
import { expectFinished, expectFits } from './finish';
import { expect, test } from './fixtures';
import { tour } from './tour';
import { expectOnlyResolverTraffic } from './traffic';

const LONGEST_NAME = 'W'.repeat(40);
const LONGEST_SSID = 'M'.repeat(32);
const LONG_HOST = `${'ab12-'.repeat(12)}cd.dns.example.net`;

const SMALL = { width: 320, height: 568 };
const MEDIUM = { width: 390, height: 844 };
const TABLET = { width: 820, height: 1180 };

test.use({ viewport: SMALL });
test.slow();

async function startWithLongestNames(app, query) {
    await app.start(query);
    await app.phone('setNetwork', { ssid: LONGEST_SSID });
    await app.visit('Resolvers');
    await addResolver(app, LONGEST_NAME, LONG_HOST, 'Family filter');
    await rowOf(app, LONGEST_NAME).click();
    await app.back();
}

async function expectFinishedAtBothSizes(app, name, larger) {
    await expectFinished(app, name);
    await app.page.setViewportSize(larger);
    await expectFits(app, `${name} at ${larger.width}`);
    await app.page.setViewportSize(SMALL);
}

// A tool's own screen is the same on both phones, so one tour opens those.
for (const { phone, larger, tools } of [
    { phone: 'iphone', larger: TABLET },
    { phone: 'android', larger: MEDIUM, tools: [] },
]) {
    test(`every screen is accessible, fits the longest names, and contacts nobody new (${phone})`, async ({ app }) => {
        await startWithLongestNames(app, { phone });
        await app.turnOn();
        await tour(app, name => expectFinishedAtBothSizes(app, name, larger), tools);
        await expectOnlyResolverTraffic(app, [LONG_HOST]);
    });
}

test('each kind of status is accessible, and keeps its main button in view with the longest names', async ({ app }) => {
    async function expectHome(status, mainButton) {
        await app.expectStatus(status);
        await app.toggle.scrollIntoViewIfNeeded();
        await expect(app.button(mainButton)).toBeInViewport({ ratio: 1 });
        await expectFinished(app, status);
    }
    await startWithLongestNames(app, { phone: 'android', permission: 'missing' });
    await expectHome('Off', 'Show me how');

    await app.phone('changeInSettings', { permission: 'granted', batteryExempt: true });
    await app.phone('setNetwork', { ssid: LONGEST_SSID, portal: 302 });
    await app.toggle.click();
    await expectHome('needs a sign-in', 'Pause and sign in');

    await app.button('Pause and sign in').click();
    await expectHome('Paused', 'Open sign-in page');

    await app.phone('setNetwork', { unresolvedHosts: [LONG_HOST] });
    await expectHome('DNS error', 'Pause');

    await app.phone('setNetwork', 'cellular');
    await app.phone('setFault', 'os-refuses');
    await app.phone('runAction', 'turnOff');
    await expectHome('Still on', 'Try again');
});

test('notices about damaged data leave the switch and the main button in view', async ({ app, page }) => {
    await app.start();
    await app.turnOn();
    for (const key of ['sotto/data', 'sotto/history']) {
        await page.evaluate(name => window.phone.services.storage.setItem(name, '{damaged'), key);
    }
    await page.reload();
    await app.expectStatus('Connected');
    await expect(app.toggle).toBeInViewport({ ratio: 1 });
    await expect(app.text('Your saved resolvers and rules could not be read')).toBeInViewport({ ratio: 1 });

    await app.phone('setNetwork', 'portal');
    await app.expectStatus('may need a sign-in');
    await expect(app.button('Pause and sign in')).toBeInViewport({ ratio: 1 });
    await expect(app.text('3 notices below')).toBeInViewport({ ratio: 1 });
});

test('the switch gives up room to a notice about damaged data', async ({ app, page }) => {
    await app.start();
    await app.turnOn();
    await page.evaluate(() => window.phone.services.storage.setItem('sotto/history', '{damaged'));
    await page.reload();
    await app.expectStatus('Connected');
    await expect(app.button('OK')).toBeInViewport({ ratio: 1 });
});

test('with reduced motion, the switch keeps still while checking', async ({ app, page }) => {
    await app.start();
    await app.phone('setNetwork', { silenced: ['Cloudflare'] });
    await app.stopClock();
    await app.toggle.click();

    await page.clock.runFor(100);
    const before = await app.toggle.innerHTML();
    await page.clock.runFor(400);
    await expect(app.status).toContainText('Checking');
    expect(await app.toggle.innerHTML()).toBe(before);
});
