import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { withExport } from '../support/withExport';

const readJson = file => JSON.parse(readFileSync(file, 'utf8'));

const forEachBundle = (args, look) =>
    withExport(args, folder => {
        const { ios, android } = readJson(join(folder, 'metadata.json')).fileMetadata;
        for (const { bundle } of [ios, android]) look(join(folder, bundle));
    });

jest.setTimeout(1_200_000);

test('each phone’s bundle holds the device’s services, and no stand-in or preview code', () =>
    forEachBundle(['--source-maps'], bundle => {
        const { sources } = readJson(`${bundle}.map`);
        expect(sources).toContain('/src/services/device.js');
        expect(sources.filter(source => /^\/(dev|test)\/|^\/src\/.*__tests__|dns-packet/.test(source))).toEqual([]);
    }));

// Without a source map the bytecode keeps its debug tables, as in an iOS release, and is a fifth larger.
test('each phone’s Hermes bytecode is 5.5 MB at most', () =>
    forEachBundle([], bundle => {
        expect(bundle).toMatch(/\.hbc$/);
        expect(statSync(bundle).size).toBeLessThanOrEqual(5_500_000);
    }));
