import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { DEFAULT_WORDING, nativeWording } from '../nativeWording';

const MODULE = join(__dirname, '../../../../modules/sotto-dns');

test.each(['ios/Core/DefaultWording.swift', 'android/src/main/java/expo/modules/sottodns/core/DefaultWording.kt'])(
    '%s has the current wording, as `npm run wording` writes it',
    file => {
        const [, json] = readFileSync(join(MODULE, file), 'utf8').split('"""');
        expect(JSON.parse(json)).toEqual(DEFAULT_WORDING);
    },
);

test('the app’s own wording differs from the default in the rule that it states', () => {
    const { statuses, messages } = DEFAULT_WORDING;
    const stated = { ...statuses.on_by_rules, headline: 'On, for Wi-Fi only' };
    expect(nativeWording(stated.headline)).toEqual({ statuses: { ...statuses, on_by_rules: stated }, messages });
});
