import { addressField, rowOf, storedData } from './customResolvers';
import { expect, test } from './fixtures';

const PROFILE_URL = 'https://dns.nextdns.io/ab12cd';
const IN_USE = { iphone: { url: PROFILE_URL }, android: { serverName: 'ab12cd.dns.nextdns.io' } };

/** Three taps and a paste, from Home. */
async function pasteIntoForm(app, text) {
    await app.page.evaluate(copied => navigator.clipboard.writeText(copied), text);
    await app.visit('Resolvers');
    await app.button('Add resolver').click();
    await addressField(app).click();
    await app.page.keyboard.press('ControlOrMeta+V');
}

for (const phone of ['iphone', 'android']) {
    test(`${phone}: a subscriber is Connected on their own profile after four taps and a paste`, async ({ app }) => {
        await app.start({ phone });
        await pasteIntoForm(app, PROFILE_URL);
        await app.button('Save and use').click();

        await expect(app.toggle).toBeChecked();
        await expect(app.status).toContainText(/Connected.*NextDNS/);
        expect(await app.phone('resolverInUse')).toMatchObject(IN_USE[phone]);
        expect(JSON.stringify((await storedData(app)).resolvers)).not.toContain(IN_USE.android.serverName);
        await app.visit('Resolvers');
        await expect(rowOf(app, 'NextDNS')).toContainText('Your own filter');
    });
}

test('a bare id is completed, and Save and use leads to the steps where the phone needs them', async ({ app }) => {
    await app.start({ phone: 'android', permission: 'missing' });
    await pasteIntoForm(app, 'AB12CD');
    await app.button('NextDNS').click();
    await app.button('Save and use').click();

    await expect(app.text(IN_USE.android.serverName)).toBeVisible();
});
