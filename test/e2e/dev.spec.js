import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { test as base, expect } from './fixtures';

const START_TIMEOUT_MS = 480_000;

// The other tests use a production build of the preview. This one runs the command that the README gives.
const test = base.extend({
    devServer: async ({ baseURL }, use) => {
        const port = Number(new URL(baseURL).port) + 1;
        const env = { ...process.env, BROWSER: 'none', CI: '1' };
        const server = spawn('npm', ['run', 'dev', '--', '--port', port], { env, detached: true });
        let output = '';
        for (const stream of [server.stdout, server.stderr]) stream.on('data', chunk => (output += chunk));
        try {
            await expect.poll(() => output, { timeout: START_TIMEOUT_MS }).toContain('Waiting on');
            await use(`http://localhost:${port}`);
        } finally {
            process.kill(-server.pid);
            await once(server, 'close');
        }
    },
});
test.describe.configure({ timeout: START_TIMEOUT_MS });

test('npm run dev goes from one tap to Connected on both phones', async ({ app, devServer }) => {
    // The other tests run with reduced motion.
    await app.page.emulateMedia({ reducedMotion: 'no-preference' });
    for (const phone of ['iphone', 'android']) {
        await app.page.goto(`${devServer}/?phone=${phone}`);
        await app.button('Install DNS configuration').click();
        await app.turnOn();
        expect(await app.phone('resolverInUse')).not.toBeNull();
    }
});
