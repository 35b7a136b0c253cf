import { addResolver, rowOf } from './customResolvers';
import { expectFinished } from './finish';
import { expect, test } from './fixtures';

const shown = (app, testId) => app.screen.getByTestId(testId).filter({ visible: true });
const openTool = (app, name) => app.screen.getByRole('button', { name }).click();

async function run(app, name, text) {
    await openTool(app, name);
    if (text) await app.screen.getByRole('textbox').fill(text);
    await app.button('Run').click();
}

async function startAtTools(app, query) {
    await app.start(query);
    await app.visit('Tools');
}

async function copied(app) {
    await app.button('Copy').click();
    await expect(app.text('Copied')).toBeVisible();
    return app.page.evaluate(() => navigator.clipboard.readText());
}

test('Acceptance 7: Benchmark ranks the six presets by median, and marks timeouts', async ({ app }) => {
    await startAtTools(app);
    await app.phone('setNetwork', { silenced: ['Cloudflare'] });
    await run(app, 'Benchmark');

    await app.skipUntil(shown(app, 'summary'));
    const rows = shown(app, 'ranked-row');
    await expect(rows).toHaveCount(6);
    const medians = (await rows.getByText(/ ms$/).allTextContents()).map(text => Number(text.replace(/\D/g, '')));
    expect(medians).toEqual([...medians].sort((a, b) => a - b));
    await expect(rows.first()).toContainText('Fastest');
    await expect(rows.last()).toContainText(/Cloudflare.*No filter.*5 timeouts.*2,000 ms/);

    await app.button(/^Use /).click();
    await expect(rows.first()).toContainText('Active');
    await expect(app.button(/^Use /)).toBeHidden();
});

for (const phone of ['iphone', 'android']) {
    test(`Acceptance 8: on ${phone}, step 3 names a captive portal while encrypted DNS is dead`, async ({ app }) => {
        await app.start({ phone, network: 'portal' });
        await app.toggle.click();
        await app.visit('Tools');
        await run(app, 'Hijack Detector');

        const steps = shown(app, 'step-row');
        await app.skipUntil(app.button('Pause and sign in'));
        await expect(shown(app, 'summary')).toContainText('sign in');
        await expect(steps.nth(2)).toContainText(/^3\..*Fail.*captive portal/);
        await expect(steps.getByText('Fail', { exact: true })).toHaveCount(1);

        await app.button('Pause and sign in').click();
        await expect(app.status).toContainText('Paused');
    });
}

test('a failed Resolver Test offers Home’s way through', async ({ app }) => {
    await startAtTools(app, { network: 'inspected' });
    await run(app, 'Resolver Test');
    await app.button('Turn on with Cloudflare').click();
    await app.button('Use DoT').click();
    await expect(app.status).toHaveText('Connected to Cloudflare');
    await expect(shown(app, 'summary')).toBeHidden();

    await app.button('Run').click();
    await expect(shown(app, 'summary')).toContainText('This phone is using Cloudflare');
});

test('on a network that tampers, Hijack Detector says that protection is on already', async ({ app }) => {
    await app.start({ network: 'hijacked' });
    await app.turnOn();
    await app.visit('Tools');
    await run(app, 'Hijack Detector');
    await expect(shown(app, 'summary')).toContainText('tampers');
    await expect(app.status).toHaveText('Connected to Cloudflare');
});

test('Acceptance 9: an MX lookup shows priority and TTL, and History reopens it after a relaunch', async ({ app }) => {
    const answers = [/mail1\.wikipedia\.org.*Priority 10 · TTL 3600 s/, /mail2\.wikipedia\.org.*Priority 20/];
    await startAtTools(app);
    await openTool(app, 'DNS Lookup');
    await app.field('Domain').fill(' https://Wikipedia.org/wiki ');
    await app.radio('MX').click();
    await app.button('Run').click();
    await expect(shown(app, 'field-row')).toContainText(answers);

    await app.page.reload();
    await app.visit('Tools');
    await app.button('History').click();
    await expectFinished(app, 'History');
    await app.button(/^DNS Lookup.*wikipedia\.org MX/).click();
    await expect(shown(app, 'field-row')).toContainText(answers);
    expect(await copied(app)).toContain('mail1.wikipedia.org (Priority 10 · TTL 3600 s)');
    expect(await app.page.evaluate(() => window.phone.traffic)).toEqual([]);
});

test('Acceptance 10: offline, My IP says so and History stays empty', async ({ app }) => {
    await startAtTools(app, { network: 'offline' });
    await run(app, 'My IP');
    await expect(app.screen.getByRole('alert')).toContainText('No network connection');
    await app.back();
    await app.button('History').click();
    await expect(app.text('No results yet')).toBeVisible();
});

test('each tool shows its result in view with the time that it took, and copies it', async ({ app }) => {
    await app.page.setViewportSize({ width: 320, height: 568 });
    await app.start();
    await app.turnOn();
    await app.visit('Tools');

    for (const [name, text, headline, found] of [
        ['Resolver Test', null, 'This phone is using Cloudflare', 'A test lookup arrived encrypted'],
        ['Hijack Detector', null, 'No tampering found', '5. Website certificate'],
        ['Benchmark', null, 'is fastest', 'Median of five queries'],
        ['DNS Lookup', 'Bücher.example', 'A record', 'xn--bcher-kva.example'],
        ['My IP', null, '203.0.113.24', 'Example Broadband'],
        ['Reverse DNS', '[2001:db8::1]', '1 name', 'ip6.arpa'],
        ['WHOIS/RDAP', 'www.example.co.uk', 'example.co.uk is registered', 'Example Registrar, Inc.'],
        ['Domain Certificate', 'expired.example.org:443', 'Expired', 'CN=expired.example.org'],
        ['Cert Inspector', null, '60 days left', 'CN=Example Trust Services Root'],
        ['HTTP Headers', 'http://example.org', 'HTTP 301', 'https://example.org/'],
    ]) {
        await run(app, name, text);
        await expect(shown(app, 'summary')).toContainText(headline);
        await expect(shown(app, 'summary')).toContainText(/took [\d,]+ ms/);
        await expect(shown(app, /-row$/).first()).toBeInViewport();
        if (text) await expect(app.button('Run')).toBeInViewport({ ratio: 1 });
        await expect(app.text(found).first()).toBeVisible();
        // Between them, these three have every kind of row.
        if (/Hijack|Benchmark|Lookup/.test(name)) await expectFinished(app, name);
        expect(await copied(app)).toContain(found);
        await app.back();
    }
});

test('invalid input is refused beside its field, and Enter runs the correction', async ({ app }) => {
    await startAtTools(app);
    await run(app, 'Reverse DNS', 'example.org');
    await expect(app.screen.getByRole('alert')).toContainText('not an IP address');
    expect(await app.page.evaluate(() => window.phone.traffic)).toEqual([]);

    await app.field('IP address').fill('192.0.2.1');
    await expect(app.screen.getByRole('alert')).toBeHidden();
    await app.field('IP address').press('Enter');
    await expect(shown(app, 'summary')).toContainText('1 name');
});

test('on a full disk a result is shown, and the error names History', async ({ app }) => {
    await startAtTools(app);
    await app.phone('setFault', 'disk-full');
    await run(app, 'My IP');
    await expect(app.text('not saved to History')).toBeVisible();
    await expect(shown(app, 'summary')).toContainText('203.0.113.24');
});

test('leaving a tool cancels its run', async ({ app }) => {
    const openSockets = () => app.page.evaluate(() => window.phone.services.transport.openSockets());
    await startAtTools(app, { phone: 'android', network: 'dot-blocked' });
    await run(app, 'DNS Lookup', 'example.org');
    await expect.poll(openSockets).toBeGreaterThan(0);
    await app.back();
    await expect.poll(openSockets).toBe(0);
    await app.button('History').click();
    await expect(app.text('No results yet')).toBeVisible();
});

test('DNS Lookup asks whom you choose, once for a double tap, and History runs it again', async ({ app }) => {
    await startAtTools(app);
    await openTool(app, 'DNS Lookup');
    await app.field('Domain').fill('nas.lan');
    await expect(app.button(/^Ask this network’s DNS/)).toContainText('Unencrypted');
    await app.field('Domain').fill('ads.example.org');
    await app.button(/^Ask Cloudflare/).click();
    await app.radio('AdGuard DNS').click();
    await app.button('More record types').click();
    await app.radio(/^HTTPS/).click();
    await app.button('Run').dblclick({ delay: 80 });
    await expect(shown(app, 'summary')).toContainText(/Blocked by AdGuard DNS.*This phone is not using AdGuard DNS/);

    await app.field('Domain').fill('example.org');
    await expect(shown(app, 'summary')).toBeHidden();
    await app.back();
    await app.button('History').click();
    await expect(app.button(/^DNS Lookup/)).toHaveCount(1);
    await app.button(/^DNS Lookup/).click();
    await app.button('Run again').click();
    await expect(app.field('Domain')).toHaveValue('ads.example.org');
    await expect(app.radio('HTTPS')).toBeChecked();
    await expect(shown(app, 'summary').last()).toContainText('Blocked by AdGuard DNS');
});

test('HTTP Headers follows a redirect on request, and the domain carries to the next tool', async ({ app }) => {
    await startAtTools(app);
    await run(app, 'HTTP Headers', 'moved.example.org');
    await app.button('Follow redirect').click();
    await expect(shown(app, 'summary')).toContainText('HTTP 200');
    await expect(app.field('URL')).toHaveValue('https://www.example.org/');

    await app.back();
    await openTool(app, 'Domain Certificate');
    await expect(app.field('Host')).toHaveValue('www.example.org');
});

test('Benchmark’s main button keeps the kind of filter, and any other change asks first', async ({ app }) => {
    await app.start();
    await app.visit('Resolvers');
    await app.radio(/^AdGuard Family/).click();
    await app.back();
    await app.visit('Tools');
    await app.page.setViewportSize({ width: 320, height: 568 });
    await run(app, 'Benchmark');
    await expect(app.button('Use Cloudflare for Families')).toBeInViewport({ ratio: 1 });
    await expect(app.text('Cloudflare for Families is the best with your kind of filter')).toBeVisible();
    await app.button('Use Cloudflare for Families').click();
    await app.button('Run again').click();
    await app.button(/^Use (Cloudflare|Quad9)$/).click();
    await expect(app.text('Change the filter?')).toBeVisible();
    await app.button('Cancel').click();
    await expect(shown(app, 'ranked-row').filter({ hasText: 'Active' })).toContainText('Cloudflare for Families');
});

test('Benchmark’s headline is in view after Run again', async ({ app }) => {
    await app.page.setViewportSize({ width: 320, height: 568 });
    await startAtTools(app);
    // Unlike Chromium, a phone keeps its scroll offset when the content above it shrinks.
    await app.page.addStyleTag({ content: '* { overflow-anchor: none }' });
    await run(app, 'Benchmark');
    await app.button('Run again').click();
    await expect(shown(app, 'summary')).toBeInViewport({ ratio: 1 });
});

test('without Android’s grant, Benchmark’s Use opens the steps and marks nothing as active', async ({ app }) => {
    await app.start({ phone: 'android', permission: 'missing' });
    await app.toggle.click();
    await app.back();
    await app.visit('Tools');
    await openTool(app, 'Benchmark');
    await app.screen.getByRole('checkbox', { name: 'Cloudflare', exact: true }).click();
    await app.button('Run').click();
    await app.button('Use Quad9').click();
    await expect(app.text('dns.quad9.net')).toBeVisible();
    await app.back();
    await expect(app.status).toContainText('Set-up needed');
    await expect(shown(app, 'ranked-row').getByText('Active')).toHaveCount(0);
});

test('Benchmark’s ticks are kept, and a resolver that this phone cannot apply is not offered', async ({ app }) => {
    const scene = { phone: 'android' };
    await app.start(scene);
    await app.visit('Resolvers');
    await addResolver(app, 'Home lab', 'https://lab.example.net/dns-query');
    await app.back();
    await app.visit('Tools');
    await openTool(app, 'Benchmark');
    const ticks = app.screen.getByRole('checkbox');
    await expect(ticks).toHaveCount(7);
    for (const tick of await ticks.all()) await tick.click();
    await expect(app.screen.getByRole('checkbox', { checked: true })).toHaveText(['Home lab']);

    await app.open(scene);
    await app.visit('Tools');
    await run(app, 'Benchmark');
    await expect(shown(app, 'summary')).toContainText('Home lab is fastest');
    await expect(app.button(/^Use /)).toBeHidden();
});

test('an account id on a certificate is shown, but neither copied nor stored', async ({ app }) => {
    await app.start();
    await app.visit('Resolvers');
    await addResolver(app, 'Home lab', 'acct4711.example.net');
    await rowOf(app, 'Home lab').click();
    await app.back();
    await app.visit('Tools');
    await run(app, 'Cert Inspector');

    await expect(app.text('CN=acct4711.example.net')).toBeVisible();
    for (const text of [await copied(app), (await app.memory()).storage['sotto/history']]) {
        expect(text).toContain('CN=[Home lab]');
        expect(text).not.toContain('acct4711');
    }
});
