import { readdirSync, readFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';

import { ANDROID_MAIN, harness, run, SOURCES } from './kotlin/harness';
// The suites share this file so that they share one compilation.
import './kotlin/switch.suite';
import './kotlin/watcher.suite';
import './kotlin/actions.suite';
import './kotlin/app.suite';
import './kotlin/sockets.suite';

const TOOL_TIMEOUT_MS = 600_000;

jest.setTimeout(60_000);
beforeAll(harness.start, TOOL_TIMEOUT_MS);
afterAll(harness.stop);

const filesIn = (folder, ending) =>
    readdirSync(folder, { recursive: true })
        .filter(path => path.endsWith(ending))
        .map(path => ({ path, text: readFileSync(join(folder, path), 'utf8') }));

const matchesIn = (text, pattern) => Array.from(text.matchAll(pattern), ([, ...groups]) => groups.join('.'));

describe('the Kotlin sources, with those that only the SDK can compile', () => {
    const sources = filesIn(SOURCES, '.kt');
    const used = pattern => [...new Set(sources.flatMap(({ text }) => matchesIn(text, pattern)))];

    test(
        'parse, and pass ktlint',
        () => {
            expect(() => run('ktlint', ['modules/sotto-dns/android/src/**/*.kt', 'test/native/kotlin/*.kt'])).not.toThrow();
        },
        TOOL_TIMEOUT_MS,
    );

    test('import nothing from each other that is not declared', () => {
        const declared = sources.flatMap(({ text }) => {
            const names = matchesIn(text, /^(?!private)(?:\w+ )?(?:class|interface|fun|val) (?:\w+\.)?(\w+)/gm);
            return names.map(name => `${matchesIn(text, /^package (.+)/g)}.${name}`);
        });
        const imported = used(/^import (expo\.modules\.sottodns\.(?!R$).+)/gm);
        expect(imported).toContain('expo.modules.sottodns.core.DnsSwitch');
        expect(imported.filter(name => !declared.includes(name))).toEqual([]);
    });

    test('name no resource that is not there', () => {
        const declared = filesIn(join(ANDROID_MAIN, 'res'), '.xml').flatMap(({ path, text }) => [
            `${dirname(path)}.${basename(path, '.xml')}`,
            ...matchesIn(text, /<(string|color) name="(\w+)"/g),
            ...matchesIn(text, /@\+(id)\/(\w+)/g),
        ]);
        const named = used(/(?<!\.)\bR\.(\w+)\.(\w+)/g);
        expect(named).toContain('layout.sotto_widget_small');
        expect(named.filter(name => !declared.includes(name))).toEqual([]);
    });
});
