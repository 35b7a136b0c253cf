import { addResolver } from './customResolvers';
import { expect, test, WITH_PANEL } from './fixtures';

test.use({ viewport: WITH_PANEL });

async function setResolver({ region }, name) {
    const actions = region('Automation actions');
    await actions.getByLabel('Resolver name').fill(name);
    await actions.getByRole('button', { name: 'Set resolver' }).click();
    return actions.getByLabel('Action result').innerText();
}

async function handOverToken(app) {
    await app.visit('Settings');
    await app.button(/^Automation/).click();
    await app.screen.getByRole('switch', { name: 'Allow automation apps' }).click();
    await app.panel.getByLabel('Token').fill(await app.text(/^[\da-f]{32}$/).innerText());
    await app.phone('openHome');
}

for (const phone of ['iphone', 'android']) {
    test(`Acceptance 11: "Set resolver: Home lab" makes it active and updates the widget (${phone})`, async ({ app }) => {
        await app.start({ phone });
        await app.turnOn();
        await app.visit('Resolvers');
        await addResolver(app, 'Home lab', 'lab.example.net');
        await app.back();
        if (phone === 'android') {
            expect(await setResolver(app, 'Home lab')).toContain('the token is wrong');
            await handOverToken(app);
        }

        await setResolver(app, ' home LAB ');
        await app.expectStatus('go straight to Home lab');
        await expect(app.widget('Small')).toContainText(/Connected\s*Home lab/);

        expect(await setResolver(app, 'Office')).toBe('Resolver not found');
        expect(await app.phone('resolverInUse')).toMatchObject({ serverName: 'lab.example.net' });
    });

    test(`the widget's button and the toggle switch with the app closed (${phone})`, async ({ app }) => {
        const toggle = app.region(phone === 'iphone' ? 'Control Center' : 'Quick Settings').getByRole('button');
        const wire = app.region('What the network can read');
        await app.start({ phone });
        await app.panelButton('Close the app').click();

        await app.widget('Medium').getByRole('button', { name: 'Turn on' }).click();
        await expect(toggle).toHaveAttribute('aria-pressed', 'true');
        await expect.poll(() => app.phone('lookupPath')).toBe('encrypted');
        await wire.getByRole('textbox').fill('https://My-Clinic.org/results');
        await app.panelButton('Look up').click();
        await expect(wire).toContainText('encrypted bytes');
        await expect(wire).not.toContainText('my-clinic.org');

        await toggle.click();
        await expect(app.widget('Medium')).toContainText('Turn on');
        await expect.poll(() => app.phone('lookupPath')).toBe('plain');
        await app.panelButton('Look up').click();
        await expect(wire).toContainText('Port 53: my-clinic.org');
    });
}

test('widgets say Connected for an hour, and a tap on one opens Home', async ({ app }) => {
    const widgets = app.region('Widgets').getByRole('group');
    await app.start();
    await app.turnOn();
    await app.visit('Tools');
    await app.widget('Lock-screen').click();
    await app.expectStatus('Connected');

    await app.panelButton('Close the app').click();
    await app.panelButton('15 minutes').click();
    await expect(widgets).toHaveText([/^Connected/, /^Connected/, /^Connected/]);
    await app.panelButton('1 hour').click();
    await expect(widgets).toHaveText([/^On/, /^On/, /^On/]);

    await app.widget('Small').click();
    await app.expectStatus('Connected');
});
