import { compileRules, dependsOnUnreadName, matchRule, protectsOn } from '..';
import cases from '../../../../test/fixtures/ruleCases.json';

// Android's watcher is held to the same table.
test.each(cases)('$name', ({ settings, locationDenied, rules, network, action }) => {
    expect(compileRules(settings, { locationDenied })).toStrictEqual(rules);
    expect(matchRule(rules, network).action).toBe(action);
});

test('an empty list gives no rule, since iOS does not say what an empty match means', () => {
    expect(compileRules({ ruleMode: 'ssids', includeSsids: [], excludeSsids: [] })).toStrictEqual([
        { action: 'disconnect', interface: 'any' },
    ]);
});

test.each([
    [['Home'], { type: 'wifi', ssid: null }, true],
    [['Home'], { type: 'wifi', ssid: 'Cafe' }, false],
    [['Home'], { type: 'cellular', ssid: null }, false],
    [[], { type: 'wifi', ssid: null }, false],
])('with %j trusted, whether the rules depend on the name of %j is %s', (excludeSsids, network, hangs) => {
    expect(dependsOnUnreadName(compileRules({ ruleMode: 'always', includeSsids: [], excludeSsids }), network)).toBe(hangs);
});

test('named networks protect where they match, and with none named nothing is protected', () => {
    const rulesFor = includeSsids => compileRules({ ruleMode: 'ssids', includeSsids, excludeSsids: [] });
    expect(['Cafe', 'Hotel'].map(ssid => protectsOn(rulesFor(['Cafe']), { type: 'wifi', ssid }))).toEqual([true, false]);
    expect(rulesFor([])).toEqual([{ action: 'disconnect', interface: 'any' }]);
});
