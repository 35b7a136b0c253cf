import { addTyped, addWifiName, DOMAIN_LIST, draftOf, readRules, removeItem, WIFI_LIST } from '../rulesDraft';

const EXCEPTIONS = { exceptCarrier: true, exceptLocal: false, exceptedDomains: ['bank.example'] };
const rules = (ruleMode, includeSsids, excludeSsids) => ({ ruleMode, includeSsids, excludeSsids, ...EXCEPTIONS });
const numbered = count => Array.from({ length: count }, (_, index) => `floor${index}.example`);

describe('a list of Wi-Fi names', () => {
    const add = (typed, items = ['Cafe']) => addTyped(WIFI_LIST, { items, typed });

    test.each(['Up, Stairs', 'Cafe ', 'cafe', '"Cafe"', 'a'.repeat(32), '📶'.repeat(8)])('takes %j as it is', name => {
        expect(add(name)).toStrictEqual({ items: ['Cafe', name], typed: '' });
    });

    test.each([
        ['', 'Enter the name'],
        ['  ', 'Enter the name'],
        ['<unknown ssid>', 'Enter the name'],
        ['a'.repeat(33), '32 bytes'],
        ['é'.repeat(17), '32 bytes'],
        ['Cafe', 'already on this list'],
    ])('refuses %j, and keeps the text: %s', (typed, words) => {
        expect(add(typed)).toEqual({ items: ['Cafe'], typed, error: expect.stringContaining(words) });
    });

    test('holds 100, and its error goes when one is removed', () => {
        expect(add('Roof', numbered(99)).items).toHaveLength(100);
        const full = add('Roof', numbered(100));
        expect(full.error).toMatch('100 names');
        expect(removeItem(full, 'floor99.example')).toEqual({ items: numbered(99), typed: 'Roof' });
    });

    test('takes a real name in place of a mistyped one, listed or not', () => {
        const correct = list => addWifiName(list, 'Mia’s_Net', "Mia's_Net");
        expect(correct({ items: ["Mia's_Net"], typed: 'Wo' })).toEqual({ items: ['Mia’s_Net'], typed: 'Wo' });
        expect(correct({ items: [], typed: "Mia's_Net" })).toEqual({ items: ['Mia’s_Net'], typed: '' });
    });
});

describe('a list of exceptions', () => {
    const add = (typed, items = ['a.org']) => addTyped(DOMAIN_LIST, { items, typed });

    test('takes those of several that are new', () => {
        expect(add('https://A.org/x, *.b.org')).toEqual({ items: ['a.org', 'b.org'], typed: '' });
        expect(add('A.org.').error).toMatch('already on this list');
    });

    test('takes none of several if one is refused, or if they do not all fit', () => {
        expect(add('b.org *.CO.UK')).toMatchObject({ items: ['a.org'], error: expect.stringContaining('“co.uk”') });
        expect(add('a.org b.org', numbered(98)).items).toHaveLength(100);
        expect(add('a.org b.org', numbered(99))).toMatchObject({
            items: numbered(99),
            error: expect.stringContaining('100 exceptions'),
        });
    });
});

test.each([rules('always', [], []), rules('wifi', ['Home'], ['Home']), rules('ssids', ['Home', 'home'], ['Home'])])(
    '%j comes through its form unchanged',
    settings => {
        expect(readRules(draftOf(settings))).toEqual({ settings, errors: {} });
    },
);

test.each([
    [rules('ssids', [], ['Home']), 'at least one'],
    [rules('ssids', ['Home'], ['Work', 'Home']), 'also trusted'],
])('%j would never apply, and is blocked', (settings, words) => {
    expect(readRules(draftOf(settings)).errors).toEqual({ included: expect.stringContaining(words) });
});

describe('text that was typed but not added', () => {
    const read = (included, trusted, excepted) =>
        readRules({
            ...draftOf(rules('ssids', [], [])),
            included: { items: [], typed: included },
            trusted: { items: ['Home'], typed: trusted },
            excepted: { items: [], typed: excepted },
        });

    test('counts, once', () => {
        expect(read('Cafe ', 'Home', 'https://Bank.example/')).toEqual({
            settings: rules('ssids', ['Cafe '], ['Home']),
            errors: {},
        });
    });

    test('blocks the save if it is not valid', () => {
        expect(read('Cafe', 'a'.repeat(33), 'com').errors).toEqual({
            trusted: expect.stringContaining('32 bytes'),
            excepted: expect.stringContaining('every site'),
        });
    });
});
