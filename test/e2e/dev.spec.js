import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { expect, test } from './fixtures';

const START_TIMEOUT_MS = 480_000;

// The other tests use a production build of the preview. This one runs the command that the README gives.
test.use({
    baseURL: async ({ baseURL }, use) => {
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

test('npm run dev goes from one tap to Connected on both phones', async ({ app }) => {
    for (const phone of ['iphone', 'android']) {
        await app.start({ phone });
        await app.turnOn();
        expect(await app.phone('resolverInUse')).not.toBeNull();
    }
});
