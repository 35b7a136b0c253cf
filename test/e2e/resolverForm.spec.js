import { actOn, addResolver, addressField, draftResolver, LAB_URL, rowOf, storedData } from './customResolvers';
import { expect, test } from './fixtures';

const EMPTY = 'No custom resolvers yet.';

test.beforeEach(async ({ app }) => {
    await app.start();
    await app.turnOn();
    await app.visit('Resolvers');
});

test('Acceptance 2: a custom DoH resolver passes Test and is added', async ({ app }) => {
    await expect(app.text(EMPTY)).toBeVisible();
    await draftResolver(app, 'Home lab', LAB_URL);
    await app.button('Test').click();
    await expect(app.status).toContainText(/Pass.*Answered in \d+ ms/);
    await app.button('Save').click();

    await expect(rowOf(app, 'Home lab')).toBeInViewport({ ratio: 0.9 });
    await expect(app.text(EMPTY)).toBeHidden();
    await app.page.reload();
    await app.visit('Resolvers');
    await expect(rowOf(app, 'Home lab')).not.toBeChecked();
});

test('Acceptance 3: an http URL is refused and nothing is saved', async ({ app }) => {
    await draftResolver(app, 'Home lab', 'http://lab.example.net/dns-query');
    await app.button('Save').click();

    await expect(app.screen.getByRole('alert')).toContainText('must use https');
    await expect(addressField(app)).toHaveValue('http://lab.example.net/dns-query');
    expect((await storedData(app)).resolvers).toEqual([]);
});

test('a pasted address sets the protocol, and reaches the OS with its bootstrap IPs', async ({ app }) => {
    await draftResolver(app, 'Office', ' “192.0.2.53@853#Dot.Example.org” ');
    await expect(app.radio('DoT')).toBeChecked();
    await app.field(/^Bootstrap/).fill('192.0.2.54;\n2001:DB8::53');
    await app.button('Save').click();
    await rowOf(app, 'Office').click();

    await expect(app.status).toHaveText('Connected to Office');
    expect(await app.phone('resolverInUse')).toEqual({
        protocol: 'dot',
        serverName: 'dot.example.org',
        bootstrapIps: ['192.0.2.53', '192.0.2.54', '2001:db8::53'],
    });
});

test('Test names the cause of a failure, forgets it on an edit, and is not needed to save', async ({ app }) => {
    await draftResolver(app, 'Home lab', 'https://expired.example.net/dns-query');
    await app.button('Test').click();
    await expect(app.status).toContainText(/Fail.*Expired/);

    await addressField(app).fill(LAB_URL);
    await expect(app.status).toBeHidden();

    await app.phone('setNetwork', 'offline');
    await app.button('Test').click();
    await expect(app.status).toContainText('No network connection');
    await app.button('Save').click();
    await expect(rowOf(app, 'Home lab')).toBeVisible();
});

test('a name or an address that is in use is refused at its field, until it is corrected', async ({ app }) => {
    await addResolver(app, 'Home lab', LAB_URL);
    await draftResolver(app, ' home LAB', 'HTTPS://Lab.example.net:443/Ab12Cd');
    await app.button('Save').click();

    await expect(app.screen.getByRole('alert')).toHaveText([/already a resolver named/, /Home lab already uses/]);

    await app.field('Name').fill('Home lab 2');
    await expect(app.screen.getByRole('alert')).toHaveText([/Home lab already uses/]);
});

test('correcting the active resolver applies it again, and Test does not blame the new address', async ({ app }) => {
    await addResolver(app, 'Home lab', 'closed.example.net');
    await rowOf(app, 'Home lab').click();
    await actOn(app, 'Home lab', 'Edit');
    await expect(addressField(app)).toHaveValue('closed.example.net');
    await addressField(app).fill(`${LAB_URL}/Kid Tablet?k=1`);
    await app.button('Test').click();
    await expect(app.status).toContainText('Home lab, the resolver in use, is failing');
    await app.button('Save').click();

    await expect(app.status).toHaveText('Connected to Home lab');
    expect((await app.phone('resolverInUse')).url).toBe(`${LAB_URL}/Kid%20Tablet?k=1`);
    expect((await storedData(app)).resolvers).toHaveLength(1);
});

test('what was typed outlasts a failed save, and is dropped only after a question', async ({ app }) => {
    await draftResolver(app, 'Home lab', LAB_URL);
    await app.page.evaluate(() => {
        window.phone.services.storage.setItem = () => Promise.reject(new Error('The disk is full'));
    });
    await app.button('Save').click();
    await expect(app.screen.getByRole('alert')).toContainText(/not (be )?saved/i);
    await app.field('Name').fill('Lab');
    await expect(app.screen.getByRole('alert')).toBeHidden();

    await app.back();
    await app.button('Keep editing').click();
    await expect(addressField(app)).toHaveValue(LAB_URL);

    await app.back();
    await app.button('Discard').click();
    await expect(app.text(EMPTY)).toBeVisible();
});

test('an address with no profile says so, and a private IP offers to trust this Wi-Fi', async ({ app }) => {
    await draftResolver(app, 'Mine', 'https://dns.nextdns.io/dns-query');
    await expect(app.text('No profile, so no filter')).toBeVisible();

    await addressField(app).fill('192.168.4.2');
    await app.button('Trust this Wi-Fi').click();
    await expect(app.text('“Café Aroma” is trusted')).toBeVisible();
    await expect.poll(() => app.phone('resolverInUse')).toBeNull();
});
