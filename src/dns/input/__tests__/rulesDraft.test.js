import { addName, draftOf, readRules } from '../rulesDraft';

const rules = (ruleMode, includeSsids, excludeSsids) => ({ ruleMode, includeSsids, excludeSsids });
const someNames = count => Array.from({ length: count }, (_, index) => `Floor ${index}`);

test.each(['Up, Stairs', 'Cafe ', 'cafe', '"Cafe"', 'a'.repeat(32), '📶'.repeat(8)])('%j is added as it is', name => {
    expect(addName(['Cafe'], name)).toStrictEqual({ names: ['Cafe', name] });
});

test.each([
    ['', 'Enter the name'],
    ['  ', 'Enter the name'],
    ['<unknown ssid>', 'Enter the name'],
    ['a'.repeat(33), '32 bytes'],
    ['é'.repeat(17), '32 bytes'],
    ['Cafe', 'already on this list'],
])('%j is refused: %s', (name, words) => {
    expect(addName(['Cafe'], name)).toEqual({ names: ['Cafe'], error: expect.stringContaining(words) });
});

test('a list holds 100 names', () => {
    expect(addName(someNames(99), 'Roof').names).toHaveLength(100);
    expect(addName(someNames(100), 'Roof').error).toMatch('100 names');
});

test.each([rules('always', [], []), rules('wifi', ['Home'], ['Home']), rules('ssids', ['Home', 'home'], ['Home'])])(
    '%j comes through its form unchanged',
    settings => {
        expect(readRules(draftOf(settings))).toStrictEqual({ settings });
    },
);

test.each([
    [rules('ssids', [], ['Home']), 'at least one'],
    [rules('ssids', ['Home'], ['Work', 'Home']), 'also trusted'],
])('%j would never apply, and is blocked', (settings, words) => {
    expect(readRules(draftOf(settings)).errors).toEqual({ included: expect.stringContaining(words) });
});

describe('a name that was typed but not added', () => {
    const read = (included, trusted) =>
        readRules({
            ruleMode: 'ssids',
            included: { names: [], typed: included },
            trusted: { names: ['Home'], typed: trusted },
        });

    test('counts, once', () => {
        expect(read('Cafe ', 'Home')).toEqual({ settings: rules('ssids', ['Cafe '], ['Home']) });
    });

    test('blocks the save if it is no name', () => {
        expect(read('Cafe', 'a'.repeat(33)).errors).toEqual({ trusted: expect.stringContaining('32 bytes') });
    });
});
