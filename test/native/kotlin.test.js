import { readdirSync, readFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';

import { describeModel } from '../model/run';
import { describeScenarios } from '../scenarios/run';
import { ANDROID_MAIN, harness, routine, run, SOURCES } from './kotlin/harness';
// The suites share this file so that they share one compilation.
import './kotlin/switch.suite';
import './kotlin/files.suite';
import './kotlin/unit.suite';
import './kotlin/sockets.suite';

const TOOL_TIMEOUT_MS = 600_000;

jest.setTimeout(60_000);
beforeAll(harness.start, TOOL_TIMEOUT_MS);
afterAll(harness.stop);

describeScenarios('android', routine);
describeModel({ kind: 'android', count: 100, seed: 2120, routine });

const filesIn = (folder, ending) =>
    readdirSync(folder, { recursive: true })
        .filter(path => path.endsWith(ending))
        .map(path => ({ path, text: readFileSync(join(folder, path), 'utf8') }));

const matchesIn = (text, pattern) => Array.from(text.matchAll(pattern), ([, ...groups]) => groups.join('.'));

test('CI installs the version of Kotlin that React Native builds the app with', () => {
    const read = path => readFileSync(join(__dirname, '../..', path), 'utf8');
    const [version] = matchesIn(read('node_modules/react-native/gradle/libs.versions.toml'), /^kotlin = "(.+)"/gm);
    expect(read('.ci/run')).toContain(`local version=${version}\n`);
});

describe('the Kotlin sources, with those that only the SDK can compile', () => {
    const sources = filesIn(SOURCES, '.kt');
    const used = pattern => [...new Set(sources.flatMap(({ text }) => matchesIn(text, pattern)))];

    test(
        'parse, and pass ktlint',
        () => {
            expect(() =>
                run('ktlint', ['modules/sotto-dns/android/src/**/*.kt', 'test/native/kotlin/**/*.kt']),
            ).not.toThrow();
        },
        TOOL_TIMEOUT_MS,
    );

    test('import nothing from each other that is not declared', () => {
        const declared = sources.flatMap(({ text }) => {
            const names = matchesIn(
                text,
                /^(?!private)(?:\w+ )*(?:class|interface|typealias|fun|val) (?:<.+?> )?(?:[\w<*>]+\.)?(\w+)/gm,
            );
            return names.map(name => `${matchesIn(text, /^package (.+)/g)}.${name}`);
        });
        const imported = used(/^import (expo\.modules\.sottodns\.(?!R$).+)/gm);
        expect(imported).toContain('expo.modules.sottodns.core.switching.DnsSwitch');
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
