import { version } from '../../package.json';
import { HOSTS } from '../../src/tools/hosts';
import { addResolver, rowOf } from './customResolvers';
import { expectFinished } from './finish';
import { drive, expect, test } from './fixtures';

const receiverSwitch = app => app.screen.getByRole('switch', { name: /^Allow automation apps/ });
const liveToken = async app => JSON.parse((await app.memory()).device.files['config.json']).automationToken;

async function openFromSettings(app, name) {
    await app.visit('Settings');
    await app.button(new RegExp(`^${name}`)).click();
}

test('History is cleared only after asking', async ({ app }) => {
    await app.start();
    await app.visit('Tools');
    await app.button(/^My IP/).click();
    await app.button('Run').click();
    await expect(app.text('Lisbon')).toBeVisible();
    await app.page.reload();

    await openFromSettings(app, 'Clear History');
    await app.button('Cancel').click();
    await expect(app.text('1 tool run stored')).toBeVisible();
    await app.button(/^Clear History/).click();
    await app.button('Clear').click();
    await expect(app.button(/^Clear History/)).toBeDisabled();
    expect(JSON.stringify((await app.memory()).storage)).not.toContain('Lisbon');
});

test('a set-up shared from an iPhone is imported on an Android, once confirmed', async ({ app, context }) => {
    await app.start();
    await app.visit('Resolvers');
    await addResolver(app, 'Home lab', 'lab.example.net');
    await app.page.reload();
    await openFromSettings(app, 'Share set-up');
    await expect(app.text('It can hold account ids')).toBeVisible();
    await expectFinished(app, 'Share set-up');
    await app.button('Share').click();
    const { sharedText } = await app.memory();

    const android = drive(await context.newPage());
    await android.start({ phone: 'android' });
    await openFromSettings(android, 'Import set-up');
    await android.field('Shared set-up').fill(sharedText.slice(0, -40));
    await expect(android.text('The end of the set-up is cut off')).toBeVisible();
    async function paste(text) {
        await android.page.evaluate(copied => navigator.clipboard.writeText(copied), text);
        await android.button('Paste').click();
    }
    await paste('> Some earlier words.\n'.repeat(40_000));
    await expect(android.text('There is no set-up in this text')).toBeVisible();
    await expect(android.field('Shared set-up')).toHaveValue('');
    await paste(sharedText);
    await expect(android.text('lab.example.net')).toBeVisible();
    await expectFinished(android, 'Import set-up');
    expect(JSON.stringify((await android.memory()).storage)).not.toContain('Home lab');

    await android.phone('setFault', 'disk-full');
    await android.button('Import').click();
    await expect(android.screen.getByRole('alert').filter({ hasText: 'could not be saved' })).toBeVisible();

    await android.phone('setFault', null);
    await android.button('Import').click();
    await android.visit('Resolvers');
    await expect(rowOf(android, 'Home lab')).toBeVisible();
});

test('a damaged resolver is reported on Home, and in a log that names neither it nor its address', async ({ app }) => {
    await app.start();
    await app.visit('Resolvers');
    await addResolver(app, 'Home lab', 'lab.example.net');
    const damaged = (await app.memory()).storage['sotto/data'].replace('lab.example.net', 'lab.example net');
    await app.page.evaluate(text => window.phone.services.storage.setItem('sotto/data', text), damaged);
    await app.page.reload();
    await expect(app.text('The address of “Home lab” is damaged')).toBeVisible();

    await openFromSettings(app, 'Copy log');
    const copied = () => app.page.evaluate(() => navigator.clipboard.readText());
    await expect.poll(copied).toContain('The stored data is damaged: resolver');
    expect(await copied()).not.toMatch(/Home lab|example/);
});

test('About gives the version, the promise and every host', async ({ app }) => {
    await app.start();
    await openFromSettings(app, 'About');
    await expect(app.text(`Version ${version}`)).toBeVisible();
    await expect(app.text('Sotto collects no data')).toBeVisible();
    for (const { host, when } of Object.values(HOSTS)) {
        await expect(app.screen).toContainText(host);
        await expect(app.screen).toContainText(when);
    }
    await expect(app.text('dns.quad9.net')).toBeVisible();
});

test('an iPhone gets an example for Shortcuts, and no receiver', async ({ app }) => {
    await app.start();
    await openFromSettings(app, 'Automation');
    await expect(app.text('Add Sotto’s “Set resolver”')).toBeVisible();
    await expect(receiverSwitch(app)).toBeHidden();
});

test('Android’s receiver is off until allowed, and knows only the newest token', async ({ app }) => {
    await app.start({ phone: 'android' });
    await openFromSettings(app, 'Automation');
    await expect(receiverSwitch(app)).not.toBeChecked();
    expect(await liveToken(app)).toBeNull();

    await receiverSwitch(app).click();
    await expect.poll(() => liveToken(app)).toMatch(/^[\da-f]{32}$/);
    await app.page.setViewportSize({ width: 320, height: 568 });
    await expectFinished(app, 'Automation with a token');
    const first = await liveToken(app);
    await app.button('Copy token').click();
    await expect.poll(() => app.page.evaluate(() => navigator.clipboard.readText())).toBe(first);

    await app.button('Regenerate token').click();
    await app.button('Regenerate').click();
    await expect.poll(() => liveToken(app)).not.toBe(first);
    await expect(app.text(`token:${await liveToken(app)}`)).toBeVisible();

    await receiverSwitch(app).click();
    await expect(app.text('the token changes')).toBeVisible();
    await app.button('Stop allowing').click();
    await expect.poll(() => liveToken(app)).toBeNull();
    await expect(app.button('Copy token')).toBeHidden();
});

test('a receiver that could not be switched off is not shown as off', async ({ app }) => {
    await app.start({ phone: 'android' });
    await openFromSettings(app, 'Automation');
    await receiverSwitch(app).click();
    await expect.poll(() => liveToken(app)).not.toBeNull();

    await app.phone('setFault', 'disk-full');
    await receiverSwitch(app).click();
    await app.button('Stop allowing').click();
    await expect(app.text('That could not be saved')).toBeVisible();
    await expect(receiverSwitch(app)).toBeChecked();
});

for (const phone of ['iphone', 'android']) {
    test(`removing the configuration leaves the ${phone} as it was`, async ({ app }) => {
        await app.start({ phone });
        await app.turnOn();
        await openFromSettings(app, 'Remove DNS configuration');
        await app.button('Remove').click();

        await expect(app.status).toContainText('Off');
        expect((await app.memory()).device).toMatchObject({ profile: null, setting: { mode: 'opportunistic' } });
    });

    test(`Automation on an ${phone} that is not set up leads to the steps`, async ({ app }) => {
        await app.start({ phone, permission: 'missing' });
        await openFromSettings(app, 'Automation');
        await app.button('Show the steps').click();
        await expect(phone === 'android' ? app.text('pm grant') : app.button('Open Settings')).toBeVisible();
    });
}
