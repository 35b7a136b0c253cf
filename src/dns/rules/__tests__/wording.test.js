import cases from '../../../../test/fixtures/ruleCases.json';
import { networkLabel, ruleLabel, ruleSentence } from '../wording';

const link = (type, ssid = null, location = 'granted') => ({ type, ssid, location });
const inMode = ruleMode => ({ ruleMode, includeSsids: ['Cafe'], excludeSsids: ['Home'] });
const on = (network, os) => ({
    os: { desired: { enabled: true }, capabilities: { followsRules: false }, setupDone: true, ...os },
    network,
});

test.each([
    [link('wifi', 'Up, Stairs '), 'Up, Stairs '],
    [link('wifi'), 'Network name unavailable'],
    [link('cellular'), 'Cellular'],
    [link('other'), 'Other network'],
    [link('none'), 'No network'],
])('%j is called %j', (network, label) => {
    expect(networkLabel(network, inMode('always'))).toBe(label);
});

test('a Wi-Fi with no readable name is just “Wi-Fi” until a rule needs the name', () => {
    expect(networkLabel(link('wifi'), { ruleMode: 'wifi', excludeSsids: [] })).toBe('Wi-Fi');
});

test.each([
    ['always', link('cellular'), 'Rule: always on'],
    ['always', link('wifi', 'Home'), 'Excluded as a trusted network'],
    ['wifi', link('cellular'), 'Rule: Wi-Fi only, so off here'],
    ['wifi', link('none'), 'Rule: Wi-Fi only'],
    ['cellular', link('cellular'), 'Rule: cellular only'],
    ['ssids', link('wifi', 'Cafe'), 'Rule: specific Wi-Fi only'],
    ['ssids', link('wifi', 'Hotel'), 'Rule: specific Wi-Fi only, so off here'],
    ['ssids', link('wifi', null, 'denied'), 'Rule: any Wi-Fi without location'],
])('mode %s on %j is labelled %j', (mode, network, label) => {
    expect(ruleLabel(inMode(mode), network)).toBe(label);
});

test.each([
    ['always', link('wifi', 'Home'), 'Protection does not apply on “Home”, because you trust it.'],
    ['always', link('wifi', null, 'denied'), 'Protection applies on this Wi-Fi, because the rules cannot read its name.'],
    ['always', link('wifi', 'Home', 'foreground'), 'Protection applies on “Home”, because the rules cannot read its name.'],
    ['cellular', link('wifi'), 'Protection does not apply on this Wi-Fi, because the rule is cellular only.'],
    ['wifi', link('none'), 'There is no network now, so these rules start with the next one.'],
])('mode %s on %j is explained as %j', (mode, network, sentence) => {
    expect(ruleSentence(inMode(mode), on(network))).toBe(sentence);
});

test('no outcome is promised where the OS decides by a name that the app cannot read', () => {
    expect(
        ruleSentence(inMode('always'), on(link('wifi', null, 'denied'), { capabilities: { followsRules: true } })),
    ).toMatch(/^Sotto cannot/);
});

test.each(cases.filter(({ settings }) => settings.enabled !== false))(
    'the words agree with the match: $name',
    ({ settings, locationDenied, network, action }) => {
        const here = link(network.type, network.ssid, locationDenied ? 'denied' : 'granted');
        const off = action === 'disconnect';
        expect(/Excluded|off here/.test(ruleLabel(settings, here))).toBe(off);
        expect(ruleSentence(settings, on(here)).includes('does not apply')).toBe(off);
    },
);

test('nothing is said to apply while protection is off, or where nothing can carry the rules out', () => {
    const off = on(link('cellular'), { desired: { enabled: false } });
    expect(ruleSentence(inMode('always'), off)).toMatch('would apply on cellular');
    expect(ruleSentence(inMode('wifi'), on(link('cellular'), { setupDone: false }))).toMatch('would not apply on cellular');
});
