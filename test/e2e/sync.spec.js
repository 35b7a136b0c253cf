import { actOn, addResolver, addressField, LAB_URL, rowOf } from './customResolvers';
import { drive, expect, test } from './fixtures';

const cloudSwitch = app => app.screen.getByRole('switch', { name: /^Cloud (sync|backup)/ });

/** Starts a phone, turns sync on, and ends at Resolvers. */
async function startSyncing(app, query) {
    await app.start(query);
    await app.visit('Settings');
    await expect(cloudSwitch(app)).not.toBeChecked();
    await cloudSwitch(app).click();
    await expect(cloudSwitch(app)).toBeChecked();
    await app.back();
    await app.visit('Resolvers');
    return app;
}

const startSecond = async context => startSyncing(drive(await context.newPage()), { device: 'b' });

const tellCloud = (app, control, ...args) =>
    app.page.evaluate(([name, values]) => window.phone.services.syncStore[name](...values), [control, args]);

test('Acceptance 12: a resolver created on one iPhone appears on the other', async ({ app, context }) => {
    await startSyncing(app);
    const other = await startSecond(context);
    await expect(other.text('No custom resolvers yet.')).toBeVisible();

    await app.page.bringToFront();
    await addResolver(app, 'Home lab', LAB_URL);
    await expect(rowOf(other, 'Home lab')).toBeVisible();
});

test('a phone stays protected, and says so, when its resolver is changed or deleted elsewhere', async ({ app, context }) => {
    await startSyncing(app);
    await addResolver(app, 'Kids', LAB_URL, 'Family filter');
    const child = await startSecond(context);
    await rowOf(child, 'Kids').click();
    await child.back();
    await child.turnOn();

    const url = 'https://lab.example.net/stricter';
    await app.page.bringToFront();
    await actOn(app, 'Kids', 'Edit');
    await addressField(app).fill(url);
    await app.button('Save').click();
    await expect(child.text('Kids got a new address on another device')).toBeVisible();
    await expect.poll(() => child.phone('resolverInUse')).toMatchObject({ url });

    await actOn(app, 'Kids', 'Delete');
    await app.button('Delete').click();
    const notice = child.text('Kids was deleted on another device');
    await expect(notice).toBeVisible();
    await child.page.reload();
    await expect(child.status).toContainText('Connected');
    await child.button('OK').click();
    await expect(notice).toBeHidden();
    expect(await child.phone('resolverInUse')).toMatchObject({ url });
});

test('Settings says why sync stopped, and offers a way on', async ({ app }) => {
    await startSyncing(app);
    await tellCloud(app, 'setFault', 'full');
    await addResolver(app, 'Home lab', LAB_URL);
    await app.back();
    await app.visit('Settings');
    await expect(app.text('Cloud storage is full')).toBeVisible();
    await tellCloud(app, 'setFault', null);
    await tellCloud(app, 'delayNext', 'read', 1000);
    await app.stopClock();
    await app.button('Try again').click();
    await expect(app.button('Try again')).toBeDisabled();
    await app.page.clock.resume();
    await expect(app.text('Cloud storage is full')).toBeHidden();

    const stored = async () => Object.values((await tellCloud(app, 'read')).entries).join();
    await tellCloud(app, 'signIn', 'someone-else');
    await expect(app.text('Sync is paused')).toBeVisible();
    expect(await stored()).toBe('');
    await app.button('Sync with this account').click();
    await expect(app.text('Sync is paused')).toBeHidden();
    expect(await stored()).toContain(LAB_URL);
});

test('turning backup on asks to include a resolver, and reinstalling on Android restores it', async ({ app }) => {
    await app.start({ phone: 'android' });
    await app.visit('Resolvers');
    await addResolver(app, 'Home lab', 'lab.example.net');
    await app.page.reload();
    await app.visit('Settings');
    await cloudSwitch(app).click();
    await expect(app.text('“Home lab” will be copied to your Android backup')).toBeVisible();
    await app.button('Include').click();
    await expect(app.button(/^Include 1 resolver/)).toBeHidden();

    await Promise.all([app.page.waitForEvent('load'), app.phone('erase')]);
    await app.start({ phone: 'android' });
    await app.visit('Resolvers');
    await expect(rowOf(app, 'Home lab')).toBeVisible();
});
