import { test as base } from '@playwright/test';

/**
 * A worker's tests share one tab, because opening a browser context and compiling the bundle in it costs more than most
 * tests do. The preview keeps nothing but localStorage. That, the clipboard and the clock are reset for each test, so a test
 * must not add a route or an init script, and of the context's options it can set only `viewport`.
 */
export const test = base.extend({
    sharedTab: [
        async ({ browser }, use, { project }) => {
            const { baseURL, deviceScaleFactor, permissions, timezoneId, viewport } = project.use;
            const context = await browser.newContext({
                baseURL,
                deviceScaleFactor,
                permissions,
                timezoneId,
                viewport,
                reducedMotion: 'reduce',
            });
            await use(await context.newPage());
            await context.close();
        },
        { scope: 'worker' },
    ],

    context: ({ page }, use) => use(page.context()),

    page: async ({ sharedTab: page, viewport, actionTimeout }, use) => {
        const context = page.context();
        context.setDefaultTimeout(actionTimeout);
        // Any file that the preview serves will do: it ends the last test's app, and has the same localStorage.
        await page.goto('/metadata.json');
        await page.evaluate(() => {
            localStorage.clear();
            return navigator.clipboard.writeText('');
        });
        await page.setViewportSize(viewport);
        await page.emulateMedia({ reducedMotion: 'reduce' });
        // The clock runs at its normal pace until a test stops it or runs it ahead.
        await page.clock.install();
        await page.clock.resume();

        await use(page);

        await Promise.all(context.pages().map(other => other !== page && other.close()));
    },
});
