const { defineConfig } = require('@playwright/test');

const { launchOptions } = require('./test/support/chromium');

const port = Number(process.env.PREVIEW_PORT ?? 8090);
const baseURL = `http://localhost:${port}`;

const ONLY_LOCALHOST = '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost';

module.exports = defineConfig({
    testDir: 'test/e2e',
    fullyParallel: true,
    // A worker and its browser keep about one core busy.
    workers: '100%',
    forbidOnly: true,
    reporter: 'list',
    timeout: 90_000,
    expect: { timeout: 20_000, toPass: { timeout: 20_000 } },
    use: {
        baseURL,
        actionTimeout: 30_000,
        launchOptions: { ...launchOptions, args: [...launchOptions.args, ONLY_LOCALHOST] },
        viewport: { width: 390, height: 844 },
        // Not UTC, so that a time in the wrong zone shows.
        timezoneId: 'Asia/Kolkata',
        permissions: ['clipboard-read', 'clipboard-write'],
    },
    webServer: { command: `node test/support/servePreview.js ${port}`, url: baseURL, timeout: 600_000 },
});
