import { actOn, addResolver, draftResolver, LAB_URL, rowOf, storeResolvers } from './customResolvers';
import { expect, test } from './fixtures';

async function openResolvers(app, query) {
    await app.start(query);
    await app.turnOn();
    await app.visit('Resolvers');
}

async function swipeLeft({ page }, row) {
    await row.hover();
    const { x, y, height } = await row.boundingBox();
    await page.mouse.down();
    await page.mouse.move(x, y + height / 2, { steps: 10 });
    await page.mouse.up();
}

test('Acceptance 4: deleting the active custom resolver hands over to the first preset', async ({ app }) => {
    await openResolvers(app);
    await addResolver(app, 'Home lab', LAB_URL, 'Family filter');
    await rowOf(app, 'Home lab').click();
    await expect(app.status).toHaveText('Connected to Home lab');

    await swipeLeft(app, rowOf(app, 'Home lab'));
    await app.button('Delete Home lab').click();
    await expect(app.text('Cloudflare takes over. You will lose family filtering.')).toBeVisible();
    await app.button('Delete').click();

    await expect(rowOf(app, 'Home lab')).toBeHidden();
    await expect(rowOf(app, 'Cloudflare')).toBeChecked();
    await app.back();
    await expect(app.status).toContainText(/Connected.*Cloudflare/);
    expect((await app.phone('resolverInUse')).url).toBe('https://cloudflare-dns.com/dns-query');
});

test('one row shows its actions at a time, with its name in view, and a swipe selects nothing', async ({ app }) => {
    await app.start();
    await storeResolvers(app, 2);
    await app.visit('Resolvers');
    await expect(app.button(/^Actions for/)).toHaveCount(2);
    await swipeLeft(app, rowOf(app, 'Site 1'));
    await app.button('Actions for Site 2').click();

    await expect(app.button('Delete Site 1')).toBeHidden();
    await expect(app.text('Site 2')).toBeInViewport({ ratio: 0.9 });
    await app.button('Delete Site 2').click();
    await app.button('Cancel').click();
    await expect(rowOf(app, 'Cloudflare')).toBeChecked();

    await rowOf(app, 'Site 2').click();
    await expect(rowOf(app, 'Site 2')).toBeChecked();
});

test('a double tap on Delete leaves the selection alone', async ({ app }) => {
    await openResolvers(app);
    await rowOf(app, 'Cloudflare for Families').click();
    await addResolver(app, 'Home lab', LAB_URL);
    await actOn(app, 'Home lab', 'Delete');
    await app.button('Delete').dblclick({ delay: 30 });

    await expect(app.text('No custom resolvers yet.')).toBeVisible();
    await expect(app.status).toContainText('Connected to Cloudflare for Families');
});

test('an iPhone uses a preset over DoH, or DoT by choice', async ({ app }) => {
    await openResolvers(app);
    await rowOf(app, 'Quad9').click();
    await expect(app.status).toHaveText('Connected to Quad9');
    await expect(rowOf(app, 'Quad9')).toContainText('DoH');

    await app.radio('DoT').click();
    await expect(rowOf(app, 'Quad9')).toContainText('DoT');
    await expect.poll(() => app.phone('resolverInUse')).toMatchObject({ protocol: 'dot', serverName: 'dns.quad9.net' });
});

test('a resolver that fails says so in place, with the way back', async ({ app }) => {
    await openResolvers(app, { network: 'cellular' });
    await addResolver(app, 'Old lab', 'closed.example.net');
    await rowOf(app, 'Old lab').click();
    await expect(app.status).toContainText('DNS error');

    await app.button('Go back to Cloudflare (no filter)').click();
    await expect(app.status).toHaveText('Connected to Cloudflare');
});

test('Android says why it cannot select a DoH server, and offers its host once that answers over DoT', async ({ app }) => {
    await openResolvers(app, { phone: 'android' });
    await expect(rowOf(app, 'Cloudflare')).toContainText('DoT');
    await expect(app.radio('DoH')).toBeHidden();

    await draftResolver(app, 'Home lab', LAB_URL);
    await expect(app.text('but not select it')).toBeVisible();
    await expect(app.button('Save and use')).toBeHidden();
    await app.button('Save').click();
    await rowOf(app, 'Home lab').click();
    await expect(app.text('can only apply DoT, and Home lab uses DoH')).toBeVisible();
    expect((await app.phone('resolverInUse')).serverName).toBe('one.one.one.one');

    await app.page.reload();
    await app.visit('Resolvers');
    await actOn(app, 'Home lab', 'Edit');
    await app.button('Try its host over DoT').click();
    await expect(app.text('can use it only that way. DoT has no path')).toBeVisible();
    await app.button('Use DoT').click();
    await app.button('Save and use').click();
    await expect(app.status).toContainText(/Connected.*Home lab/);
    expect((await app.phone('resolverInUse')).serverName).toBe('lab.example.net');
});

test('200 custom resolvers are drawn as they come into view, and one more is refused', async ({ app }) => {
    await app.start();
    await storeResolvers(app, 200);
    await app.visit('Resolvers');
    await rowOf(app, 'Site 200').hover();
    expect(await app.radio(/^Site/).count()).toBeLessThan(50);

    await expect(async () => {
        await app.page.mouse.wheel(0, 2000);
        await expect(rowOf(app, 'Site 1')).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [0] });

    await app.button('Add resolver').click();
    await expect(app.text('200 custom resolvers at most')).toBeVisible();
});
