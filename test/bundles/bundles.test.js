import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const BYTECODE_BUDGET = 5_000_000;

const output = mkdtempSync(path.join(tmpdir(), 'sotto-bundles-'));
const readJson = file => JSON.parse(readFileSync(path.join(output, file), 'utf8'));

beforeAll(() => {
    execFileSync('npm', ['run', 'expo', '--', 'export', '--source-maps', '--output-dir', output], {
        env: { ...process.env, NODE_ENV: 'production' },
    });
}, 1_200_000);

afterAll(() => rmSync(output, { recursive: true, force: true }));

describe.each(['ios', 'android'])('the %s bundle', platform => {
    const bundle = () => readJson('metadata.json').fileMetadata[platform].bundle;

    test('holds the device’s services, and no stand-in or preview code', () => {
        const { sources } = readJson(`${bundle()}.map`);
        expect(sources).toContain('/src/services/device.js');
        expect(sources.filter(source => /^\/(dev|test)\/|^\/src\/.*__tests__|dns-packet/.test(source))).toEqual([]);
    });

    test('is within the budget for Hermes bytecode', () => {
        expect(bundle()).toMatch(/\.hbc$/);
        expect(statSync(path.join(output, bundle())).size).toBeLessThanOrEqual(BYTECODE_BUDGET);
    });
});
