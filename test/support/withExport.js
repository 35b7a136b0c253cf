import { execFileSync } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Runs `expo export` into a folder that lasts for as long as `use` does. */
export async function withExport(args, use) {
    const folder = await mkdtemp(join(tmpdir(), 'sotto-export-'));
    try {
        execFileSync('npm', ['run', 'expo', '--', 'export', '--output-dir', folder, ...args], {
            env: { ...process.env, NODE_ENV: 'production' },
            stdio: 'pipe',
            encoding: 'utf8',
        });
        await use(folder);
    } finally {
        await rm(folder, { recursive: true, force: true });
    }
}
