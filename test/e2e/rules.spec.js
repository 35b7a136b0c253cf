import { expect, test } from './fixtures';

const HERE = 'Café Aroma';

function listOf(app, title) {
    const group = app.screen.getByRole('group', { name: title });
    const button = name => group.getByRole('button', { name, exact: true });
    const field = group.getByRole('textbox');
    return {
        field,
        error: group.getByRole('alert').first(),
        addCurrent: () => button('Add current network').click(),
        remove: name => button(`Remove “${name}”`).click(),
        async add(name) {
            await field.fill(name);
            await button('Add').click();
        },
    };
}

async function openRules(app, query) {
    await app.start(query);
    await app.turnOn();
    await app.visit('Rules');
    return { included: listOf(app, 'Included networks'), trusted: listOf(app, 'Trusted networks') };
}

async function save(app) {
    await app.button('Save').click();
    await expect(app.toggle).toBeVisible();
}

const savedRules = async app => (await app.memory()).plan.onRules;

for (const phone of ['iphone', 'android']) {
    test.describe(phone, () => {
        test('Acceptance 5: protection is not applied on a trusted network', async ({ app }) => {
            const { trusted } = await openRules(app, { phone });
            await trusted.addCurrent();
            await expect(app.status).toHaveText(`Protection does not apply on “${HERE}”, because you trust it.`);
            expect(await app.phone('resolverInUse')).not.toBeNull();
            await save(app);

            await expect(app.screen.getByTestId('network-row')).toContainText('Excluded as a trusted network');
            await expect.poll(() => app.phone('resolverInUse')).toBeNull();
            await expect(app.toggle).toBeChecked();

            await app.phone('setNetwork', 'cellular');
            await expect(app.status).toContainText('Connected');
        });

        test('Acceptance 6: specific networks cannot be saved with none, or with all of them trusted', async ({ app }) => {
            const { included, trusted } = await openRules(app, { phone });
            await app.radio('Specific Wi-Fi networks').click();
            await app.button('Save').click();
            await expect(included.error).toContainText('Add at least one Wi-Fi network');

            await included.add('Hotel');
            await trusted.add('Hotel');
            await app.button('Save').click();
            await expect(included.error).toContainText('also trusted');
            await expect(included.error).toBeInViewport();
            expect(await savedRules(app)).toEqual([{ action: 'connect', interface: 'any' }]);
        });

        test('without location, specific networks fall back to every Wi-Fi', async ({ app }) => {
            const { included } = await openRules(app, { phone, location: 'denied' });
            await app.radio('Specific Wi-Fi networks').click();
            await included.addCurrent();
            await expect(included.error).toContainText('Network name unavailable');

            await included.add('Hotel');
            await app.button('Open Settings').click();
            await expect.poll(async () => (await app.memory()).opened).toBe('permissions');
            await save(app);
            await expect(app.status).toContainText('Connected');

            await app.phone('setNetwork', 'cellular');
            await expect.poll(() => app.phone('resolverInUse')).toBeNull();
        });
    });
}

test('names are kept exactly, and one that is typed but not added is saved too', async ({ app }) => {
    const { trusted } = await openRules(app);
    await trusted.add('Up, Stairs');
    await trusted.add('Mistake');
    await trusted.remove('Mistake');
    await trusted.field.fill(`${HERE} `);
    await save(app);

    expect((await savedRules(app))[0].ssids).toEqual(['Up, Stairs', `${HERE} `]);
    await expect(app.status).toContainText('Connected');
    await app.visit('Rules');
    await expect(app.text('Ends with a space')).toBeVisible();
});

test('on a small phone, Save brings the list at fault into view', async ({ app }) => {
    await app.page.setViewportSize({ width: 320, height: 568 });
    const { included } = await openRules(app);
    await app.radio('Specific Wi-Fi networks').click();
    await app.button('Save').click();

    await expect(included.error).toBeInViewport({ ratio: 1 });
});

test('leaving with unsaved rules asks first, and applies nothing', async ({ app }) => {
    await openRules(app);
    await app.radio('Cellular only').click();
    await app.back();
    await app.button('Discard').click();

    await expect(app.screen.getByTestId('network-row')).toContainText('Rule: always on');
    expect(await app.phone('resolverInUse')).not.toBeNull();
});

test('Android asks for location when a name is needed, and then for it all the time', async ({ app }) => {
    const { trusted } = await openRules(app, { phone: 'android' });
    await app.phone('setLocation', 'undetermined');
    await expect(app.status).toContainText('this Wi-Fi');
    await expect(app.button('Allow location')).toBeHidden();

    await trusted.addCurrent();
    await expect(app.text('Allow location “all the time”')).toBeVisible();
    await expect(app.status).toContainText('Protection applies');
    await app.button('Allow location').click();

    await expect(app.status).toContainText('because you trust it');
    await expect(app.button('Allow location')).toBeHidden();
    await expect(app.text('force stop')).toBeVisible();
});

test('Android says when its watcher has stopped, and starts it again', async ({ app }) => {
    await openRules(app, { phone: 'android' });
    await app.radio('Wi-Fi only').click();
    await save(app);
    await app.visit('Rules');
    await app.phone('killWatcher');

    await expect(app.text('Rules are not being followed')).toBeVisible();
    await app.button('Apply again').click();
    await expect(app.text('Rules are not being followed')).toBeHidden();
    await app.phone('setNetwork', 'cellular');
    await expect.poll(() => app.phone('resolverInUse')).toBeNull();
});

test('Android without the grant says that rules do nothing', async ({ app }) => {
    await app.start({ phone: 'android', permission: 'missing' });
    await app.visit('Rules');

    await expect(app.text('Rules do nothing on this phone yet')).toBeVisible();
    await app.button('Show me how').click();
    await expect(app.text('WRITE_SECURE_SETTINGS')).toBeVisible();
});
