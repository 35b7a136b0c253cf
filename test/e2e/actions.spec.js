import { addResolver } from './customResolvers';
import { expect, test } from './fixtures';

// Wide enough for the panel, which plays Shortcuts and shows the widget's snapshot.
test.use({ viewport: { width: 1200, height: 960 } });

async function setResolver(page, name) {
    await page.getByLabel('Resolver name').fill(name);
    await page.getByRole('button', { name: 'Set resolver' }).click();
}

for (const phone of ['iphone', 'android']) {
    test(`Acceptance 11: "Set resolver: Home lab" makes it active and updates the widget (${phone})`, async ({
        app,
        page,
    }) => {
        await app.start({ phone });
        await app.turnOn();
        await app.visit('Resolvers');
        await addResolver(app, 'Home lab', 'lab.example.net');
        await app.back();

        await setResolver(page, ' home LAB ');
        await expect(app.status).toContainText('go straight to Home lab');
        await expect(page.getByLabel('Widget snapshot')).toContainText('state: connected resolverName: Home lab');

        const { wish } = await app.memory();
        await setResolver(page, 'Office');
        await expect(page.getByLabel('Action result')).toHaveText('Resolver not found');
        expect((await app.memory()).wish).toEqual(wish);
    });
}

test('the open app follows an action at once, and the panel shows what that hides', async ({ app, page }) => {
    const panel = page.getByRole('complementary');
    await app.start();
    await panel.getByRole('button', { name: /^Look up/ }).click();
    await expect(panel).toContainText('Port 53: my-bank.com');

    await panel.getByRole('button', { name: 'Turn on' }).click();
    await expect(app.toggle).toBeChecked();
    await expect(app.status).toContainText('Connected');
    await panel.getByRole('button', { name: /^Look up/ }).click();
    await expect(panel).toContainText('Port 443: encrypted bytes');
});
