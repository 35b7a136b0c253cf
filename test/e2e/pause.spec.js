import { expect, test, WITH_PANEL } from './fixtures';

test.use({ viewport: WITH_PANEL });

const expectLookups = (app, path) => expect.poll(() => app.phone('lookupPath')).toBe(path);

async function pauseAtPortal(app, phone) {
    await app.start({ phone });
    await app.turnOn();
    await app.panel.getByRole('combobox', { name: 'Network' }).selectOption('Captive portal');
    await app.expectStatus('a sign-in');
    await expectLookups(app, 'failed');

    await app.button('Pause and sign in').click();
    await expect(app.region('Last opened')).toContainText('http://');
    await expectLookups(app, 'plain');
}

async function pauseFor15Minutes(app, phone) {
    await app.start({ phone });
    await app.phone('changeInSettings', { batteryExempt: true });
    await app.turnOn();
    await app.button('Pause').click();
    await app.button(/15 minutes/).click();
    await app.expectStatus('Paused');
    await expect(app.toggle).toBeChecked();
    await expectLookups(app, 'plain');
}

for (const phone of ['iphone', 'android']) {
    test(`from a portal to browsing is one tap, and the next network is protected with the app closed (${phone})`, async ({
        app,
    }) => {
        await pauseAtPortal(app, phone);
        await app.panelButton('Close the app').click();
        await app.panelButton('Sign in at the portal').click();
        await expectLookups(app, 'plain');

        await app.phone('setNetwork', 'cellular');
        await expectLookups(app, 'encrypted');
        await app.phone('setNetwork', 'hijacked');
        await expectLookups(app, 'encrypted');
        await expect(app.toggle).toBeHidden();
    });

    test(`the sign-in page can be opened again, and protection resumes on returning signed in (${phone})`, async ({
        app,
    }) => {
        await pauseAtPortal(app, phone);
        await app.phone('changeInSettings', { opened: null });
        await app.button('Open sign-in page').click();
        await expect(app.region('Last opened')).toContainText('http://');

        await app.panelButton('Sign in at the portal').click();
        await app.expectStatus('Connected');
        await expectLookups(app, 'encrypted');
    });
}

test('an iPhone that finds its protocol blocked after a sign-in gets back to Connected with one tap', async ({ app }) => {
    await pauseAtPortal(app, 'iphone');
    await app.phone('setNetwork', { ssid: 'Hotel Guest', blockedPorts: [443] });
    await app.button('Use DoT').click();
    await app.expectStatus('Connected');
    await expectLookups(app, 'encrypted');
});

test('Resolvers and Resolver Test offer that same tap, and no Resume that would fail', async ({ app }) => {
    await pauseAtPortal(app, 'iphone');
    await app.phone('setNetwork', { ssid: 'Hotel Guest', blockedPorts: [443] });
    await app.expectStatus('still out of reach');
    await app.visit('Resolvers');
    await expect(app.button('Resume')).toBeHidden();
    await expect(app.button('Use DoT')).toBeVisible();

    await app.back();
    await app.visit('Tools');
    await app.button(/Resolver Test/).click();
    await app.button('Run').click();
    await app.skipUntil(app.button('Use DoT'));
    await app.button('Use DoT').click();
    await app.expectStatus('Connected');
    await expectLookups(app, 'encrypted');
});

test('an iPhone reminds after 15 minutes, and Resume works with the app closed', async ({ app }) => {
    const notifications = app.region('Notifications');
    await pauseFor15Minutes(app, 'iphone');
    await app.panelButton('Close the app').click();
    await expect(notifications.getByRole('button')).toHaveCount(0);

    await app.panelButton('15 minutes').click();
    await expect(notifications).toContainText('Resume protection?');
    await expectLookups(app, 'plain');
    await notifications.getByRole('button', { name: 'Resume', exact: true }).click();
    await expectLookups(app, 'encrypted');
    await expect(notifications.getByRole('button')).toHaveCount(0);
});

test('Android shows a pause and its end outside the app, and ends it with the app closed', async ({ app }) => {
    const notifications = app.region('Notifications');
    await pauseFor15Minutes(app, 'android');
    const [until] = /\d+:\d+\s[AP]M/.exec(await app.status.innerText());
    await app.panelButton('Close the app').click();
    await expect(notifications).toContainText(/Paused.*Resume/);
    await expect(notifications).toContainText(until);
    await expect(app.widget('Small')).toContainText(until);
    await expect(app.region('Quick Settings')).toContainText(until);

    await app.panelButton('15 minutes').click();
    await expectLookups(app, 'encrypted');
    await expect(notifications.getByRole('button')).toHaveCount(0);
});

test('after a force stop that outlasted a pause, Android says so at the next launch', async ({ app }) => {
    await pauseFor15Minutes(app, 'android');
    await app.panel.getByText('Things that go wrong').click();
    await app.panelButton('Force stop').click();
    await app.panelButton('1 hour').click();
    await app.panelButton('Reopen the app').click();

    await expect(app.screen.getByRole('alert')).toContainText('This phone was left unprotected');
    await app.expectStatus('Connected');
    await app.button('OK').click();
    await expect(app.screen.getByRole('alert')).toBeHidden();
});

test('a pause can be ended from the status line of another screen', async ({ app }) => {
    await pauseFor15Minutes(app, 'iphone');
    await app.visit('Resolvers');
    await app.button('Resume').click();
    await app.expectStatus('Connected to Cloudflare');
});
