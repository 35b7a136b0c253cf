import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createWorkspace } from './swift/toolchain';

jest.setTimeout(600_000);

describe('the Swift sources, with those that only the SDK can compile', () => {
    let workspace;

    beforeAll(() => {
        workspace = createWorkspace(['.swift-format', 'modules/sotto-dns/ios', 'targets', 'test/native/swift']);
    });
    afterAll(() => workspace?.remove());

    test('parse', async () => {
        expect(workspace.swiftFiles).toContain('modules/sotto-dns/ios/SottoDnsModule.swift');
        expect(await workspace.run('swiftc', '-frontend', '-parse', ...workspace.swiftFiles)).toBe('');
    });

    test('pass swift-format', async () => {
        expect(await workspace.run('swift', 'format', 'lint', '--strict', ...workspace.swiftFiles)).toBe('');
    });
});

test('the widgets’ colours are the theme’s', () => {
    const read = path => readFileSync(join(__dirname, '../..', path), 'utf8');
    const palette = [...read('targets/widget/Palette.swift').matchAll(/let (\w+) = color\(0x(\w+)\)/g)];
    expect(palette).not.toHaveLength(0);
    for (const [, name, hex] of palette) expect(read('src/global/theme.js')).toContain(`${name}: '#${hex}'`);
});
