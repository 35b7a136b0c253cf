import { compileRules } from '..';
import cases from '../../../../test/fixtures/ruleCases.json';
import { CAUSES } from '../../status/wording';
import { describeExceptions, explainRules, MODE_WORDS, networkLabel, ruleHeadline, ruleLabel } from '../wording';

const link = (type, ssid = null, location = 'granted') => ({ type, ssid, location });
const inMode = ruleMode => ({ ruleMode, includeSsids: ['Cafe'], excludeSsids: ['Home'] });
const explain = (settings, network, cause, followsRules = false) =>
    explainRules(settings, { os: { capabilities: { followsRules } }, network }, { cause, ...CAUSES[cause] });

test.each([
    [link('wifi', 'Up, Stairs '), 'Up, Stairs '],
    [link('wifi'), 'Network name unavailable'],
    [link('cellular'), 'Cellular'],
    [link('other'), 'Other network'],
    [{ ...link('other'), unreadable: true }, 'Unknown network'],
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
    ['always', link('wifi', 'Home', 'foreground'), 'Rule: always on, unless trusted'],
    ['wifi', link('cellular'), 'Rule: Wi-Fi only, so off here'],
    ['wifi', link('none'), 'Rule: Wi-Fi only'],
    ['cellular', link('cellular'), 'Rule: cellular only'],
    ['ssids', link('wifi', 'Cafe'), 'Rule: specific Wi-Fi only'],
    ['ssids', link('wifi', 'Hotel'), 'Rule: specific Wi-Fi only, so off here'],
    ['ssids', link('wifi', null, 'denied'), 'Rule: any Wi-Fi without location, unless trusted'],
])('mode %s on %j is labelled %j', (mode, network, label) => {
    expect(ruleLabel(inMode(mode), network)).toBe(label);
});

test.each([
    ['always', link('wifi', 'Home'), 'trusted_network', 'Protection does not apply on “Home”, because you trust it.'],
    ['always', link('wifi', 'Home'), 'connected', 'These rules leave “Home” out, because you trust it.'],
    ['wifi', link('wifi', 'Cafe'), 'connected', 'Protection applies on “Cafe”, because the rule is Wi-Fi only.'],
    ['wifi', link('wifi', 'Cafe'), 'vpn', 'These rules include “Cafe”, because the rule is Wi-Fi only.'],
    [
        'always',
        link('wifi', 'Home', 'foreground'),
        'needs_location',
        'These rules include “Home”, until Sotto can read Wi-Fi names in the background.',
    ],
    [
        'cellular',
        link('wifi'),
        'outside_mode',
        'Protection does not apply on this Wi-Fi, because the rule is cellular only.',
    ],
    ['wifi', link('none'), 'no_network', 'There is no network now, so these rules start with the next one.'],
])('mode %s on %j, with the status %s, is explained as %j', (mode, network, cause, sentence) => {
    expect(explain(inMode(mode), network, cause).sentence).toBe(sentence);
});

test('only Connected is told as protection, and every other status is named', () => {
    for (const [cause, { headline }] of Object.entries(CAUSES)) {
        const { sentence, now } = explain(inMode('always'), link('cellular'), cause);
        expect({ cause, claims: sentence.includes('Protection applies'), now }).toEqual({
            cause,
            claims: cause === 'connected',
            now: cause === 'connected' ? null : `Right now: ${headline}`,
        });
    }
});

test('no outcome is promised where the OS decides by a name that the app cannot read', () => {
    expect(explain(inMode('always'), link('wifi', null, 'denied'), 'connected', true).sentence).toMatch(/^Sotto cannot/);
});

test.each(cases.filter(({ settings }) => settings.enabled !== false))(
    'the words agree with the match: $name',
    ({ settings, locationDenied, network, action }) => {
        const here = link(network.type, network.ssid, locationDenied ? 'denied' : 'granted');
        const off = action === 'disconnect';
        expect(/Excluded|off here/.test(ruleLabel(settings, here))).toBe(off);
        expect(explain(settings, here, 'off').sentence.startsWith('These rules leave')).toBe(off);
    },
);

test('the exceptions in compiled rules are told by group', () => {
    const groupsOf = exceptions => describeExceptions(compileRules({ ...inMode('wifi'), ...exceptions }));
    const exceptedDomains = [...'abcdefg'].map(letter => `${letter}.org`);

    expect(describeExceptions(null)).toEqual([]);
    expect(groupsOf({})).toEqual([]);
    expect(groupsOf({ exceptedDomains: ['lan'] })).toEqual([{ title: 'Your own exceptions', detail: 'lan' }]);
    expect(groupsOf({ exceptCarrier: true, exceptLocal: true, exceptedDomains })).toEqual([
        { title: 'Carrier services', detail: 'Visual voicemail and Wi-Fi calling' },
        { title: 'Local names', detail: 'lan, home.arpa, internal' },
        { title: 'Your own exceptions', detail: 'a.org, b.org, c.org, d.org, e.org and 2 more' },
    ]);
});

test.each([
    ['always', ['Home'], 'On, except on trusted Wi-Fi'],
    ['wifi', [], 'On, for Wi-Fi only'],
    ['wifi', ['Home'], 'On, for untrusted Wi-Fi only'],
    ['cellular', ['Home'], 'On, for cellular only'],
    ['ssids', ['Home'], 'On, for chosen Wi-Fi only'],
])('a widget states mode %s, trusting %j, as %j', (mode, excludeSsids, headline) => {
    expect(ruleHeadline(compileRules({ ...inMode(mode), excludeSsids }))).toBe(headline);
});

test.each([
    ['always', link('cellular', null, 'denied'), 'Always on', 'include cellular, like every network that you do not trust.'],
    ['wifi', link('other'), 'Wi-Fi only', 'leave this network out, because the rule is Wi-Fi only.'],
    ['cellular', link('cellular'), 'Cellular only', 'include cellular, because the rule is cellular only.'],
    ['ssids', link('cellular'), 'Specific Wi-Fi networks', 'leave cellular out, because the rule is specific Wi-Fi only.'],
    [
        'ssids',
        link('cellular', null, 'denied'),
        'Specific Wi-Fi networks',
        'leave cellular out, because without location the rule is Wi-Fi only.',
    ],
])('mode %s on %j has a title and a reason', (mode, network, title, ending) => {
    expect([MODE_WORDS[mode].title, explain(inMode(mode), network, 'off').sentence]).toEqual([
        title,
        `These rules ${ending}`,
    ]);
});

test('five exceptions are named in full, and rules that never connect have none', () => {
    const exceptions = [...'abcde'].map(letter => `${letter}.example`);
    expect(describeExceptions([{ action: 'connect', exceptions }])[0].detail).toBe(exceptions.join(', '));
    expect(describeExceptions([{ action: 'disconnect' }])).toEqual([]);
});
