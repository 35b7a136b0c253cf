import { expect } from '@playwright/test';

import { test as base } from './sharedTab';

const SKIP_STEP_MS = 1000;

/** A viewport that is wide enough to show the panel beside the phone. */
export const WITH_PANEL = { width: 1200, height: 900 };

/** Drives one page of the preview. The app's locators see its front screen only, never the panel or a screen beneath. */
export function drive(page) {
    const screen = page.locator('main.phone');
    const exactly = name => ({ name, exact: true });
    const panel = page.getByRole('complementary', exactly('Simulator'));

    const app = {
        page,
        screen,
        toggle: screen.getByRole('switch', exactly('Protection')),
        status: screen.getByRole('status'),
        button: name => screen.getByRole('button', exactly(name)),
        field: name => screen.getByRole('textbox', exactly(name)),
        radio: name => screen.getByRole('radio', exactly(name)),
        text: text => screen.getByText(text).filter({ visible: true }),

        panel,
        panelButton: name => panel.getByRole('button', exactly(name)),
        region: name => panel.getByRole('region', exactly(name)),
        widget: size => panel.getByRole('group', exactly(`${size} widget`)),

        /** Calls one of the stand-in phone's controls, such as `app.phone('setNetwork', 'portal')`. */
        phone: (control, ...args) => page.evaluate(([name, values]) => window.phone[name](...values), [control, args]),
        memory: () => page.evaluate(() => window.phone.memory),
        traffic: () => page.evaluate(() => window.phone.traffic),

        /** Opens the preview with this query string. A new phone starts at Onboarding. */
        open: (query = {}) => page.goto(`/?${new URLSearchParams(query)}`),

        /** Opens a new phone that is past Onboarding, at Home with protection off. */
        async start(query = {}) {
            await app.open({ ...query, onboarding: 'skip' });
            await expect(app.status).toContainText('Off');
        },

        /** So that a passing state lasts until it has been seen. `page.clock.resume()` starts the clock again. */
        stopClock: async () => page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000),

        /** Runs the page's clock ahead until this is visible. For whatever waits on a timeout, such as a silent resolver. */
        skipUntil: locator =>
            expect(async () => {
                if (!(await locator.isVisible())) await page.clock.runFor(SKIP_STEP_MS);
                expect(await locator.isVisible(), `${locator} is visible`).toBe(true);
            }).toPass({ intervals: [20] }),

        /** Runs the page's clock ahead until the status has this text. */
        expectStatus: text => app.skipUntil(app.status.filter({ hasText: text })),

        async turnOn() {
            await app.toggle.click();
            await app.expectStatus(/Connected/);
        },

        /** From Home, opens Resolvers, Rules, Tools or Settings. */
        async visit(name) {
            const entries = {
                Resolvers: screen.getByTestId('resolver-row'),
                Rules: screen.getByTestId('network-row'),
                Tools: app.button(/^Tools/),
                Settings: app.button('Settings'),
            };
            await entries[name].click();
        },

        back: () => app.button('Back').click(),
    };
    return app;
}

/** Every test gets `app`, and fails if the page throws or reaches for anything but the preview's own server. */
export const test = base.extend({
    app: async ({ page, context }, use) => {
        const problems = [];
        const onError = webError => problems.push(webError.error().stack);
        function onRequest(request) {
            const { protocol, hostname, href } = new URL(request.url());
            if (protocol !== 'data:' && hostname !== 'localhost') problems.push(`Request to ${href}`);
        }

        context.on('weberror', onError).on('request', onRequest);
        await use(drive(page));
        context.off('weberror', onError).off('request', onRequest);
        expect(problems).toEqual([]);
    },
});

export { expect };
