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
        removeButton: name => button(`Remove “${name}”`),
        async add(name) {
            await field.fill(name);
            await field.press('Enter');
        },
    };
}

async function openRules(app, { batteryExempt = true, ...query } = {}) {
    await app.start(query);
    await app.phone('changeInSettings', { batteryExempt });
    await app.turnOn();
    await app.visit('Rules');
    return {
        included: listOf(app, 'Included networks'),
        trusted: listOf(app, 'Trusted networks'),
        excepted: listOf(app, 'Your own exceptions'),
    };
}

async function save(app) {
    await app.button('Save').click();
    await expect(app.toggle).toBeVisible();
}

const appliedRules = async app => (await app.memory()).device.profile.rules;

for (const phone of ['iphone', 'android']) {
    test(`Acceptance 5: protection is not applied on a trusted network (${phone})`, async ({ app }) => {
        const { trusted } = await openRules(app, { phone });
        await trusted.addCurrent();
        await expect(app.status).toContainText(`These rules leave “${HERE}” out, because you trust it.`);
        expect(await app.phone('resolverInUse')).not.toBeNull();
        await save(app);

        await expect(app.screen.getByTestId('network-row')).toContainText('Excluded as a trusted network');
        await expect.poll(() => app.phone('resolverInUse')).toBeNull();
        await expect(app.toggle).toBeChecked();

        await app.phone('setNetwork', 'cellular');
        await expect(app.status).toContainText('Connected');
    });
}

test('Acceptance 6: specific networks cannot be saved with none, and each error clears once corrected', async ({ app }) => {
    await app.page.setViewportSize({ width: 320, height: 568 });
    const { included, trusted } = await openRules(app);
    await app.radio('Specific Wi-Fi networks').click();
    await app.button('Save').click();
    await expect(included.error).toContainText('Add at least one Wi-Fi network');
    await expect(included.error).toBeInViewport({ ratio: 1 });

    await included.add('Hotel');
    await expect(included.error).toBeHidden();
    await trusted.add('Hotel');
    await app.button('Save').click();
    await expect(included.error).toContainText('also trusted');
    await trusted.removeButton('Hotel').click();
    await expect(included.error).toBeHidden();

    await app.back();
    await app.button('Discard').click();
    await expect(app.screen.getByTestId('network-row')).toContainText('Rule: always on');
    expect(await appliedRules(app)).toMatchObject([{ action: 'connect', interface: 'any' }]);
});

test('names are kept exactly, a look-alike is pointed out, and a double tap removes one', async ({ app }) => {
    const { trusted } = await openRules(app);
    await app.phone('setNetwork', { ssid: 'Mia’s_Net' });
    for (const name of ["Mia's_Net", 'Up, Stairs', 'Mistake']) await trusted.add(name);
    await trusted.removeButton('Mistake').dblclick();
    await app.button('Use “Mia’s_Net”').click();
    await trusted.field.fill('Typed only ');
    await save(app);

    expect((await appliedRules(app))[0].ssids).toEqual(['Up, Stairs', 'Mia’s_Net', 'Typed only ']);
    await app.visit('Rules');
    await expect(app.text('Ends with a space')).toBeVisible();
});

test('with location refused, “Add current network” leads to Settings, and works once it is allowed', async ({ app }) => {
    const { trusted } = await openRules(app, { location: 'denied' });
    await trusted.addCurrent();
    await expect(trusted.error).toContainText('Network name unavailable');
    await app.button('Open Settings').click();
    await expect.poll(async () => (await app.memory()).opened).toBe('app');

    await app.phone('setLocation', 'granted');
    await expect(app.button('Open Settings')).toBeHidden();
    await trusted.addCurrent();
    await expect(trusted.removeButton(HERE)).toBeVisible();
});

test('Rules claims no protection behind a VPN, or with Sotto not selected', async ({ app }) => {
    await openRules(app);
    await expect(app.status).toContainText('Protection applies');
    await app.phone('setNetwork', 'vpn');
    await expect(app.status).toHaveText(/^These rules include.*A VPN is handling DNS$/);
    await app.phone('setPermission', 'missing');
    await expect(app.status).toHaveText(/^These rules include.*Was changed in Settings$/);
    await expect(app.text('Sotto has to be selected in Settings')).toBeVisible();
});

test('pasted exceptions reach the iPhone, and “How we know” names them', async ({ app }) => {
    await app.page.setViewportSize({ width: 320, height: 568 });
    const { excepted } = await openRules(app);
    await excepted.add('*.CO.UK');
    await expect(excepted.error).toContainText('every site');
    await expect(excepted.error).toBeInViewport({ ratio: 1 });
    await excepted.add('https://Bank.example/login, *.bücher.example. c.org d.org e.org f.org');
    await app.screen.getByRole('switch', { name: /^Carrier services/ }).click();
    await app.screen.getByRole('switch', { name: /^Local names/ }).click();
    await save(app);

    const own = ['bank.example', 'xn--bcher-kva.example', 'c.org', 'd.org', 'e.org', 'f.org'];
    expect((await appliedRules(app))[0].exceptions).toEqual(['lan', 'home.arpa', 'internal', ...own]);
    await app.button(/How we know/).click();
    await app.button(/bank\.example.* and 1 more/).click();
    await app.button('Show all 6').click();
    await expect(excepted.removeButton('f.org')).toBeVisible();
});

test('Android discloses before each location prompt, offers the battery exemption, and shows what is missing', async ({
    app,
}) => {
    const { trusted } = await openRules(app, { phone: 'android', location: 'undetermined', batteryExempt: false });
    await expect(app.text('it has no exceptions')).toBeVisible();
    await trusted.add(HERE);
    await app.button('Save').click();

    for (const [location, nextStep] of [
        ['undetermined', /even when the app is closed or not in use.*allow precise location/s],
        ['foreground', /even when the app is closed or not in use.*Allow all the time/s],
    ]) {
        await expect(app.text(nextStep)).toBeVisible();
        expect(await app.memory()).toMatchObject({ location });
        await app.button('Continue').last().click();
    }
    await expect(app.text('Let Sotto keep running?')).toBeVisible();
    await app.button('Not now').and(app.page.locator(':enabled')).click();
    await expect(app.status).toContainText('Off on this network');
    expect(await app.memory()).toMatchObject({ location: 'granted', notifications: 'granted' });

    await app.visit('Rules');
    await app.button(/^Turn off battery optimisation/).click();
    await expect.poll(async () => (await app.memory()).opened).toBe('battery');
    await app.phone('stopWatcher', true);
    await expect(app.text('Rules are not being followed')).toBeVisible();
});

test('a dialog that is taller than the screen keeps its buttons in view', async ({ app }) => {
    const { trusted } = await openRules(app, { phone: 'android', location: 'undetermined' });
    await trusted.addCurrent();
    await app.text(/^Sotto uses location/).evaluate(({ style }) => (style.font = '48px sans-serif'));
    await expect(app.button('Not now')).toBeInViewport({ ratio: 1 });
});

test.describe('“A site won’t open?”', () => {
    async function checkBlockedLink(app, query) {
        await app.start(query);
        if (query.permission === 'missing') await app.phone('setPrivateDns', 'dns.adguard-dns.com');
        else for (const action of [['setResolver', 'AdGuard DNS'], ['turnOn']]) await app.phone('runAction', ...action);
        await app.button('A site won’t open?').click();
        await app.page.evaluate(() => navigator.clipboard.writeText('https://Ad.DoubleClick.net/click?id=1'));
        await app.button('Paste and check').click();
        await expect(app.text('AdGuard DNS blocks this site')).toBeVisible();
    }

    test('an iPhone allows the site, having said who sees its name', async ({ app }) => {
        await checkBlockedLink(app, { phone: 'iphone' });
        await expect(app.text('every network that you join sees this name')).toBeVisible();
        await app.button('Allow this site').click();
        await expect(app.text('This site is allowed')).toBeVisible();
        expect(await app.phone('resolverInUse', 'ad.doubleclick.net')).toBeNull();
    });

    test('Android offers a pause', async ({ app }) => {
        await checkBlockedLink(app, { phone: 'android' });
        await expect(app.button('Allow this site')).toBeHidden();
        await expect(app.text('This phone cannot let one site through')).toBeVisible();
        await app.button('Pause').click();
        await app.button(/^For 15 minutes/).click();
        await expect.poll(() => app.phone('resolverInUse')).toBeNull();
    });

    test('Android without the grant says how to pause by hand', async ({ app }) => {
        await checkBlockedLink(app, { phone: 'android', permission: 'missing' });
        await expect(app.text('set Private DNS to Automatic')).toBeVisible();
        await app.button('Open Settings').click();
        await expect.poll(async () => (await app.memory()).opened).toBe('dns');
    });
});
