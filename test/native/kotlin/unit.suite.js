import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { kotlin } from './harness';

const FOLDER = join(__dirname, 'unit');

// The tests that are written in Kotlin: each function with a name in backticks, in each class named for its file.
describe.each(readdirSync(FOLDER).filter(file => file.endsWith('Test.kt')))('%s', file => {
    const names = Array.from(readFileSync(join(FOLDER, file), 'utf8').matchAll(/fun `(.+)`/g), match => match[1]);

    test.each(names)('%s', async name => {
        expect(await kotlin.runTest(basename(file, '.kt'), name)).toBe('passed');
    });
});
