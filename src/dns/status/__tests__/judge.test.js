import { inputsOf, NOT_AT_HOME } from '../../../../test/support/statusInputs';
import { judgeTraffic, judgeWithoutTraffic, otherResolverMayBeDown } from '../judge';

const ANDROID = { kind: 'android' };
const OFF = { enabled: false };
const OFFLINE = { type: 'none', ssid: null };
const CELLULAR = { network: { type: 'cellular', ssid: null } };
const VPN = { network: { vpn: true } };
const BY_RULES = { os: { cause: 'on_by_rules' }, desired: { rules: NOT_AT_HOME } };
const UNREAD_NAME = { ...BY_RULES, network: { ssid: null } };
const PAUSED_AT_HOTEL = { os: { cause: 'paused_on_one_wifi' }, desired: { pause: { wifi: 'Hotel' } } };
const WIFI_ONLY = [
    { action: 'connect', interface: 'wifi' },
    { action: 'disconnect', interface: 'any' },
];

describe('without traffic', () => {
    const NOT_APPLIED = { applied: false };
    const LEFT_OUT = { applied: true, rulesApply: false };

    test.each([
        [
            'off, even with newer settings and no network',
            { os: { cause: 'off' }, desired: OFF, network: OFFLINE, upToDate: false },
            'off',
            {},
        ],
        ['an off that the OS refused', { os: { cause: 'still_on' }, desired: OFF }, 'still_on', {}],
        ['an OS that does not answer', { os: { cause: 'os_silent' } }, 'os_silent', {}],
        [
            'set-up comes before having no network',
            { os: { cause: 'needs_setup' }, network: OFFLINE },
            'needs_setup',
            NOT_APPLIED,
        ],
        ['saved settings that native code lacks', { upToDate: false }, 'not_applied', NOT_APPLIED],
        [
            'the same on a trusted network',
            { ...BY_RULES, network: { ssid: 'Home' }, upToDate: false },
            'not_applied',
            NOT_APPLIED,
        ],
        ['a link that never took up the setting', { ...ANDROID, os: { settled: false } }, 'not_applied', NOT_APPLIED],
        ['a pause on this very Wi-Fi', { ...PAUSED_AT_HOTEL, network: { ssid: 'Hotel' } }, 'paused_here', {}],
        [
            'a pause on a Wi-Fi that the phone has dropped',
            { ...PAUSED_AT_HOTEL, network: OFFLINE },
            'paused_on_one_wifi',
            {},
        ],
        [
            'a timed pause with no network',
            { os: { cause: 'paused_until_resumed' }, desired: { pause: { wifi: null } }, network: OFFLINE },
            'paused_until_resumed',
            {},
        ],
        [
            'a pause to sign in here',
            { ...ANDROID, os: { cause: 'paused_network' }, desired: { pause: { wifi: '7', forSignIn: true } } },
            'paused_for_sign_in',
            {},
        ],
        [
            'a pause to sign in on a Wi-Fi that the phone has dropped',
            { ...PAUSED_AT_HOTEL, desired: { pause: { wifi: 'Hotel', forSignIn: true } }, network: OFFLINE },
            'paused_on_one_wifi',
            {},
        ],
        ['a network that cannot be read', { network: { unreadable: true } }, 'os_silent', { applied: true }],
        ['no network', { ...BY_RULES, network: OFFLINE }, 'no_network', { applied: true }],
        ['a trusted Wi-Fi on iOS', { ...BY_RULES, network: { ssid: 'Home' } }, 'trusted_network', LEFT_OUT],
        [
            'cellular under Wi-Fi only on iOS',
            { ...BY_RULES, ...CELLULAR, desired: { rules: WIFI_ONLY } },
            'outside_mode',
            LEFT_OUT,
        ],
        [
            'a trusted Wi-Fi with a portal',
            { ...ANDROID, os: { cause: 'trusted_network' }, network: { portal: true } },
            'trusted_network',
            LEFT_OUT,
        ],
        ['a network that the watcher leaves out', { ...ANDROID, os: { cause: 'outside_mode' } }, 'outside_mode', LEFT_OUT],
        [
            'a portal that Android has flagged',
            { ...ANDROID, network: { portal: true } },
            'portal',
            { applied: true, rulesApply: true },
        ],
    ])('%s', (_, options, cause, facts) => {
        const result = judgeWithoutTraffic(inputsOf(options));
        expect([result.cause, result.facts]).toEqual([cause, facts]);
    });

    test.each([
        ['protection is on', {}],
        ['iOS’s rules apply here', BY_RULES],
        ['the Wi-Fi name cannot be read', UNREAD_NAME],
        [
            'the watcher protects a Wi-Fi whose name only the app can read',
            { ...ANDROID, desired: { rules: NOT_AT_HOME }, network: { ssid: 'Home' } },
        ],
    ])('traffic is needed when %s', (_, options) => expect(judgeWithoutTraffic(inputsOf(options))).toBeNull());

    test.each([
        [{ ...ANDROID, os: { cause: 'needs_setup' } }, true],
        [{ ...ANDROID, os: { cause: 'needs_setup', inUse: null } }, false],
        [{ ...ANDROID, os: { cause: 'needs_setup' }, network: OFFLINE }, false],
        [{ ...ANDROID, os: { cause: 'off_other_dns' } }, false],
        [{ ...ANDROID, os: { cause: 'off_other_dns' }, network: { limited: true } }, true],
        [{ ...ANDROID, network: { limited: true } }, false],
        [{ os: { cause: 'still_on' } }, false],
    ])('whether another resolver is looked at, given %j, is %s', (options, expected) => {
        expect(otherResolverMayBeDown(inputsOf(options))).toBe(expected);
    });
});

describe('with traffic', () => {
    const judge = ({ context, ...options }, facts) =>
        judgeTraffic(
            { ...inputsOf(options), hasKnownProvider: true, mayBeInspected: true, beforeBuild: false, ...context },
            { probe: { ok: true }, lookup: 'encrypted', ...facts },
        );
    const failing = (code, facts) => ({ probe: { ok: false, code }, lookup: 'failed', ...facts });
    const untrusted = certificate => failing('tls', { certificate: { trusted: false, ...certificate } });
    const INSTALLED_ROOT = { certificate: { trusted: true, userRoot: true } };
    const OWN_RESOLVER = { context: { hasKnownProvider: false, mayBeInspected: false } };
    const NEEDS_NAME = { ...ANDROID, desired: { rules: NOT_AT_HOME } };

    test.each([
        ['all four facts hold', {}, { certificate: { trusted: true, userRoot: false } }, 'connected'],
        ['the OS does not name the transport', BY_RULES, { lookup: 'unknown' }, 'connected'],
        ['an encrypted lookup beside a VPN', VPN, {}, 'connected'],
        ['an encrypted lookup on a Wi-Fi with no readable name', UNREAD_NAME, {}, 'connected'],
        ['an own resolver with an own root', OWN_RESOLVER, INSTALLED_ROOT, 'connected'],
        ['only cached answers', {}, { lookup: 'cached' }, 'unconfirmed_cache'],
        ['an unnamed transport beside a VPN', VPN, { lookup: 'unknown' }, 'unconfirmed_vpn'],
        ['cached answers beside a VPN', VPN, { lookup: 'cached' }, 'unconfirmed_vpn'],
        ['an unnamed transport and no readable name', UNREAD_NAME, { lookup: 'unknown' }, 'unconfirmed_name'],
        ['a plain lookup', {}, { lookup: 'plain' }, 'taken_over'],
        ['a plain lookup beside a VPN that blocks the resolver', VPN, failing('timeout', { lookup: 'plain' }), 'vpn'],
        ['a plain lookup where iOS may trust the name', UNREAD_NAME, { lookup: 'plain' }, 'unread_name'],
        [
            'a plain lookup where the watcher trusts no unread name',
            { ...NEEDS_NAME, network: { ssid: null } },
            { lookup: 'plain' },
            'taken_over',
        ],
        [
            'a watcher that cannot read the name',
            { ...NEEDS_NAME, network: { ssid: null } },
            { lookup: 'unknown' },
            'needs_location',
        ],
        [
            'location only while the app is in use',
            { ...NEEDS_NAME, network: { location: 'foreground' } },
            {},
            'needs_location',
        ],
        [
            'no grant, so that rules need nothing',
            { ...NEEDS_NAME, os: { setupDone: false }, network: { ssid: null } },
            {},
            'connected',
        ],
        ['an installed root', {}, INSTALLED_ROOT, 'inspected'],
        ['an installed root, and no lookups', {}, { ...INSTALLED_ROOT, lookup: 'failed' }, 'unusable'],
        ['a system lookup that is still unanswered', {}, { lookup: 'pending' }, 'unusable'],
        ['a host that the network will not find', ANDROID, { lookup: 'failed', nameFound: false }, 'name_not_found'],
        ['a late probe while lookups work', {}, failing('timeout', { lookup: 'encrypted' }), 'slow'],
        ['a refused probe while lookups work', {}, failing('refused', { lookup: 'encrypted' }), 'refused'],
        [
            'a refused probe, with only a remembered lookup',
            {},
            failing('refused', { lookup: 'encrypted', remembered: true }),
            'portal_likely',
        ],
        ['a refusal of the Local Network prompt', {}, failing('local_network_denied'), 'local_network_denied'],
        ['a date before this build', { context: { beforeBuild: true } }, failing('tls'), 'wrong_clock'],
        [
            'a date before this build, and a silent resolver',
            { ...ANDROID, context: { beforeBuild: true } },
            failing('timeout'),
            'timeout',
        ],
        ['a preset’s certificate outside its dates', {}, untrusted({ outsideDates: true }), 'wrong_clock'],
        ['an own certificate outside its dates', OWN_RESOLVER, untrusted({ outsideDates: true }), 'tls'],
        ['a preset’s name from an unknown authority', {}, untrusted({}), 'tls'],
        [
            'an installed root that Android refuses',
            ANDROID,
            { ...untrusted({ userRoot: true }), lookup: 'encrypted' },
            'tls',
        ],
        ['a TLS error with no certificate', ANDROID, failing('tls'), 'tls'],
        [
            'another host’s expired certificate on Wi-Fi',
            {},
            untrusted({ otherHost: true, outsideDates: true }),
            'portal_likely',
        ],
        ['a silent resolver on Wi-Fi', {}, failing('timeout'), 'portal_likely'],
        ['the same where another has just worked', { context: { anotherWorked: true } }, failing('timeout'), 'timeout'],
        ['a silent resolver on cellular', CELLULAR, failing('timeout'), 'timeout'],
        ['a silent resolver where the OS flags portals', ANDROID, failing('timeout'), 'timeout'],
        [
            'a resolver that replies with a refusal',
            {},
            { probe: { ok: false, code: 'refused', reached: true }, lookup: 'failed' },
            'refused',
        ],
        [
            'DoT is silent, and DoH answers',
            ANDROID,
            failing('timeout', { alternative: { protocol: 'doh' } }),
            'port_blocked',
        ],
        ['DoT is intercepted, and DoH answers', {}, failing('tls', { alternative: { protocol: 'doh' } }), 'tls'],
        ['DoH is silent, and DoT answers', {}, failing('timeout', { alternative: { protocol: 'dot' } }), 'timeout'],
    ])('%s', (_, options, facts, cause) => {
        expect(judge(options, facts)).toMatchObject({ cause, facts: { applied: true, rulesApply: true } });
    });

    test.each([
        [untrusted({ otherHost: true }), 'tls'],
        [failing('refused', { alternative: { protocol: 'doh' } }), 'refused'],
        [failing('local_network_denied'), 'refused'],
        [{}, null],
    ])('the error code for %j is %s', (facts, errorCode) => expect(judge({}, facts).errorCode).toBe(errorCode));
});
