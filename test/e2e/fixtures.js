import { test as base, expect } from '@playwright/test';

/** Drives one page of the preview. Its locators see the app's front screen only, never the panel or a screen beneath. */
export function drive(page) {
    const screen = page.locator('main.phone');
    const exactly = name => ({ name, exact: true });

    const app = {
        page,
        screen,
        toggle: screen.getByRole('switch', exactly('Protection')),
        status: screen.getByRole('status'),
        button: name => screen.getByRole('button', exactly(name)),
        field: name => screen.getByRole('textbox', exactly(name)),
        radio: name => screen.getByRole('radio', exactly(name)),
        text: text => screen.getByText(text).filter({ visible: true }),

        /** Calls one of the stand-in phone's controls, such as `app.phone('setNetwork', 'portal')`. */
        phone: (control, ...args) => page.evaluate(([name, values]) => window.phone[name](...values), [control, args]),
        memory: () => page.evaluate(() => window.phone.memory),

        /** Opens the preview with this query string. A new phone starts at Onboarding. */
        open: (query = {}) => page.goto(`/?${new URLSearchParams(query)}`),

        /** Opens a new phone and goes through Onboarding to Home, with protection off. */
        async start(query = {}) {
            await app.open(query);
            await app.button(query.permission === 'missing' ? 'Not now' : 'Install DNS configuration').click();
            await expect(app.status).toContainText('Off');
        },

        async turnOn() {
            await app.toggle.click();
            await expect(app.status).toContainText('Connected');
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
    app: async ({ page, context, baseURL }, use) => {
        const faults = [];
        context.on('weberror', fault => faults.push(fault.error().stack));
        await context.route(
            url => url.origin !== baseURL,
            route => {
                faults.push(`Request to ${route.request().url()}`);
                return route.abort();
            },
        );
        // Metro's sockets would reload the page whenever a file is saved during a run.
        await context.routeWebSocket(/.*/, () => {});

        await use(drive(page));
        expect(faults).toEqual([]);
    },
});

export { expect };
