const { defineConfig } = require('@playwright/test');

const { launchOptions } = require('./test/support/chromium');

const baseURL = 'http://localhost:8081';

module.exports = defineConfig({
    testDir: 'test/e2e',
    fullyParallel: true,
    forbidOnly: true,
    reporter: 'list',
    timeout: 90_000,
    expect: { timeout: 20_000 },
    use: {
        baseURL,
        actionTimeout: 30_000,
        launchOptions,
        viewport: { width: 390, height: 844 },
        permissions: ['clipboard-read', 'clipboard-write'],
    },
    webServer: {
        command: 'npm run dev',
        env: { BROWSER: 'none', CI: '1' },
        // Waiting for the bundle keeps its first, slow build out of the first test's time.
        url: `${baseURL}/index.bundle?platform=web&dev=true&hot=false&lazy=true&transform.engine=hermes&transform.routerRoot=app&unstable_transformProfile=hermes-stable`,
        timeout: 300_000,
        reuseExistingServer: !process.env.CI,
    },
});
