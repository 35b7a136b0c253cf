import { NETWORKS } from '../standIns/internet/networks';
import { expect, test } from './fixtures';

test.use({ viewport: { width: 320, height: 568 } });

/** What Home says on each network where it does not say Connected, and then every button that it offers there. */
const PHONES = {
    'an iPhone': {
        query: { phone: 'iphone' },
        usually: ['Connected', 'Pause'],
        networks: {
            portal: ['This Wi-Fi may need a sign-in', 'Pause and sign in', 'Check this network'],
            // In this order, the phone is on DoT when it meets the blocked port.
            inspected: ['Lookups may be read', 'Use DoT', 'Check this network'],
            'dot-blocked': ['This network blocks port 853', 'Use DoH', 'Pause'],
            vpn: ['A VPN is handling DNS', 'Check again'],
            offline: ['No network'],
        },
    },
    Android: {
        query: { phone: 'android' },
        usually: ['Connected', 'Pause'],
        networks: {
            portal: ['This Wi-Fi needs a sign-in', 'Pause and sign in'],
            'dot-blocked': ['This network blocks port 853', 'Pause'],
            offline: ['No network'],
        },
    },
    'Android without the grant': {
        query: { phone: 'android', permission: 'missing' },
        usually: ['Connected'],
        networks: {
            portal: ['This Wi-Fi needs a sign-in', 'Open Settings'],
            'dot-blocked': ['This network blocks port 853', 'Open Settings'],
            offline: ['No network'],
        },
    },
};

/** Leaves out those that only open a screen to read or to set things up in. */
const buttonsOnHome = ({ page, screen }) =>
    screen
        .getByRole('button')
        .and(page.locator(':not([data-testid$="-row"], [aria-label=Settings])'))
        .filter({ hasNotText: /^Tools|How we know/ });

async function expectResult(app, status, lookupPath) {
    await app.expectStatus(status);
    expect(await app.phone('lookupPath')).toBe(lookupPath);
}

async function expectPause(app) {
    await expectResult(app, /^Paused/, 'plain');
    await app.button('Resume').click();
}

/** What must hold once a button has been pressed. Each ends on Home. */
const AFTER_PRESSING = {
    'Use DoH': app => expectResult(app, 'Connected', 'encrypted'),
    'Use DoT': app => expectResult(app, 'Connected', 'encrypted'),
    'Check again': (app, [status]) => expectResult(app, status, 'plain'),
    'Pause and sign in': expectPause,
    async Pause(app) {
        await app
            .button(/^Until I leave|15 minutes/)
            .first()
            .click();
        await expectPause(app);
    },
    async 'Check this network'(app, [, mainButton]) {
        await app.button('Run').click();
        await app.skipUntil(app.button(mainButton));
        await app.back();
    },
    async 'Open Settings'(app) {
        await expect(app.screen.getByRole('alert')).toContainText('set Private DNS to Automatic');
        expect((await app.memory()).opened).toBe('dns');
        await app.phone('setPrivateDns', null);
        await expectResult(app, 'Was changed in Settings', 'plain');
        await app.phone('setPrivateDns', 'one.one.one.one');
    },
};

for (const [name, { query, usually, networks }] of Object.entries(PHONES)) {
    test(`on ${name} and every network, each button gets lookups working or says what to do`, async ({ app }) => {
        await app.start(query);
        await app.phone('changeInSettings', { batteryExempt: true });
        await (query.permission ? app.phone('setPrivateDns', 'one.one.one.one') : app.toggle.click());

        for (const network of new Set([...Object.keys(networks), ...Object.keys(NETWORKS)])) {
            await test.step(network, async () => {
                const expected = networks[network] ?? usually;
                const [status, ...buttons] = expected;
                await app.phone('setNetwork', network);
                await app.expectStatus(status);
                await expect(buttonsOnHome(app)).toHaveText(buttons);
                await expect(app.toggle).toBeInViewport({ ratio: 1 });
                if (buttons.length > 0) await expect(app.button(buttons[0])).toBeInViewport({ ratio: 1 });

                // The main button goes last, since what it changes may last.
                for (const button of buttons.toReversed()) {
                    await app.expectStatus(status);
                    await app.button(button).click();
                    await AFTER_PRESSING[button](app, expected);
                }
            });
        }
    });
}
