import { inputsOf } from '../../../../test/support/statusInputs';
import { describeStatus } from '../describe';
import { describeFacts } from '../facts';
import { resultOf } from '../judge';
import { CAUSES } from '../wording';

const ANDROID = { kind: 'android' };
const OTHER = { id: null, name: 'dns.example.org' };
const OFF = { enabled: false };
const PAUSE = { desired: { pause: { until: new Date(2027, 2, 1, 9, 5).getTime() } }, os: { inUse: null } };
const CHECKED = { applied: true, rulesApply: true, probe: { ok: true, ms: 20 }, lookup: 'encrypted' };

const failing = (code, facts) => ({
    ...CHECKED,
    probe: { ok: false, code, message: 'It said no.' },
    lookup: 'failed',
    ...facts,
});
const byHand = os => ({ ...ANDROID, os: { setupDone: false, ...os } });

/** Every cause, in each of the circumstances that change its words: the cause, the inputs and the facts. */
const CASES = [
    ['checking'],
    ['on'],
    ['on_by_rules'],
    ['connected', {}, CHECKED],
    ['connected', {}, { ...CHECKED, lookup: 'unknown', remembered: true }],
    ['off', { desired: OFF, os: { inUse: null } }],
    ['off', { desired: OFF, os: { inUse: null, setupDone: false } }],
    ['off', { desired: { ...OFF, wasSelected: true }, os: { inUse: null, setupDone: false } }],
    ['off_other_dns', { ...ANDROID, desired: OFF }],
    ['off_other_dns', { ...ANDROID, desired: OFF, os: { inUse: OTHER } }],
    ['off_other_dns', { ...ANDROID, desired: OFF, os: { inUse: OTHER } }, { lookup: 'failed' }],
    ['off_other_dns', { ...ANDROID, desired: OFF, network: { portal: true } }, { lookup: 'failed' }],
    ['still_on', { ...ANDROID, desired: OFF }, { lookup: 'failed' }],
    ['paused_timed', { ...ANDROID, ...PAUSE, os: { inUse: OTHER } }, { lookup: 'failed' }],
    ['tls', {}, failing('tls', { certificate: { otherHost: true } })],
    ['trusted_network', {}, { applied: true, rulesApply: false }],
    ['outside_mode', { ...ANDROID, os: { inUse: OTHER } }, { applied: true, rulesApply: false }],
    ...['outside_mode', 'trusted_network'].map(cause => [
        cause,
        { ...ANDROID, os: { cause, inUse: OTHER } },
        { applied: true, rulesApply: false, lookup: 'failed' },
    ]),
    ...[
        'paused_timed',
        'paused_network',
        'paused_until_resumed',
        'paused_on_one_wifi',
        'paused_here',
        'paused_for_sign_in',
    ].map(cause => [cause, PAUSE]),
    ...[null, { protocol: 'doh', usable: false }, { protocol: 'doh', usable: true }, { protocol: 'dot', usable: true }].map(
        alternative => ['paused_out_of_reach', PAUSE, { probe: { ok: false, code: 'timeout' }, alternative }],
    ),
    ['paused_out_of_reach', { ...PAUSE, desired: { pause: { wifi: 'Hotel' } } }, { probe: { ok: false, code: 'tls' } }],
    ['needs_setup', { os: { setupDone: false, inUse: null } }, { applied: false }],
    ['needs_setup', byHand({ inUse: null })],
    ['needs_setup', byHand({ inUse: OTHER })],
    ['needs_setup', byHand({ inUse: OTHER }), { lookup: 'failed' }],
    ['finish_in_settings', byHand({ inUse: OTHER })],
    ['finish_in_settings', { ...byHand(), desired: OFF }],
    ['finish_in_settings', { ...byHand(), desired: OFF }, { lookup: 'failed' }],
    ['changed_outside', { os: { setupDone: false, inUse: null } }],
    ['changed_outside', { ...ANDROID, os: { inUse: OTHER } }],
    ['changed_outside', byHand({ inUse: null })],
    ...['not_applied', 'still_on', 'os_silent', 'bug', 'no_network'].map(cause => [cause]),
    ['portal', ANDROID],
    ['portal', byHand()],
    ['portal_likely', {}, failing('tls')],
    ['port_blocked', {}, failing('timeout', { alternative: { protocol: 'doh', usable: true } })],
    ['port_blocked', ANDROID, failing('timeout', { alternative: { protocol: 'doh', usable: false }, lookup: 'pending' })],
    ['port_blocked', byHand(), failing('timeout')],
    ['wrong_clock', {}, failing('tls')],
    ['name_not_found', ANDROID, { ...CHECKED, nameFound: false, lookup: 'failed' }],
    ['local_network_denied', {}, failing('local_network_denied', { lookup: 'encrypted' })],
    ['local_network_denied', {}, failing('local_network_denied')],
    ['timeout', ANDROID, failing('timeout')],
    ['refused', ANDROID, failing('refused')],
    ...[null, { userRoot: true }, { otherHost: true }, { outsideDates: true }].map(certificate => [
        'tls',
        ANDROID,
        failing('tls', { certificate }),
    ]),
    ['unusable', ANDROID, { ...CHECKED, lookup: 'failed' }],
    ['slow', {}, failing('timeout', { lookup: 'encrypted' })],
    ['inspected', {}, CHECKED],
    ['inspected', {}, { ...CHECKED, alternative: { protocol: 'dot', usable: true } }],
    ...['undetermined', 'foreground', 'denied', 'granted'].map(location => [
        'needs_location',
        { ...ANDROID, network: { location } },
    ]),
    ...['vpn', 'taken_over', 'unread_name'].map(cause => [cause, {}, { lookup: 'plain' }]),
    ...['unconfirmed_vpn', 'unconfirmed_name', 'unconfirmed_cache'].map(cause => [cause, {}, { lookup: 'cached' }]),
];

function asText([cause, options, facts]) {
    const status = describeStatus(resultOf(cause, facts), inputsOf(options), { name: 'Quad9' });
    const { state, errorCode, tone, headline, summary, notice, outage, resolverInUse } = status;
    const worded = describeFacts(status, { resolver: { name: 'Quad9' }, endpoint: { protocol: 'dot' } });
    return [
        `${cause}: ${state}, ${errorCode}, ${tone}, uses ${resolverInUse}${outage ? ', outage' : ''}`,
        // The time is written in the phone's own style.
        `${headline} / ${summary.replace(/0?9[:.]05(\sAM)?/i, '9:05')}`,
        ...(notice ? [`${notice.tone ?? tone}: ${notice.title} / ${notice.message} [${notice.remedies}]`] : []),
        ...worded
            .filter(({ outcome }) => outcome !== 'skipped')
            .map(({ label, outcome, detail }) => `${label}: ${outcome}. ${detail}`),
    ].join('\n    ');
}

test('the cases cover every cause', () => {
    expect(new Set(CASES.map(([cause]) => cause))).toEqual(new Set(Object.keys(CAUSES)));
});

test('what the user is told in each case', () => {
    const text = CASES.map(asText).join('\n');
    expect(text).not.toMatch(/undefined|NaN|[{}]/);
    expect(text).toMatchSnapshot();
});

test('“Sites won’t load” is said after a failed system lookup, and only then', () => {
    for (const each of CASES)
        expect([each[0], asText(each).includes('won’t load')]).toEqual([each[0], each[2]?.lookup === 'failed']);
});

test('a resolver’s name is shown as it was typed', () => {
    const name = '{time} $& {inUse}';
    expect(describeStatus(resultOf('connected'), inputsOf(), { name }).summary).toContain(name);
});
