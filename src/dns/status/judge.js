import { dependsOnUnreadName, matchRule } from '../rules';
import { isProtected, isUnanswered } from './systemLookup';
import { CAUSES } from './wording';

/**
 * @typedef {object} StatusInputs What is known without any traffic.
 * @property {import('~/services/dnsApplier').DnsStatus} os
 * @property {import('~/services/networkMonitor').Network & { unreadable?: true }} network
 * @property {boolean} upToDate The desired state has the rules and the resolver's address as the user last saved them.
 *
 * @typedef {object} BasicFacts
 * @property {boolean} [applied] The OS has the whole expected configuration, and has it selected.
 * @property {boolean} [rulesApply]
 * @property {import('../probe').ProbeResult} [probe] The app's own query to the resolver.
 *
 * @typedef {BasicFacts & Partial<import('./systemLookup').LookupFact> & import('./diagnose').Diagnosis} Facts One that was
 *     not looked at is absent.
 *
 * @typedef {object} CheckResult
 * @property {import('./wording').Cause} cause
 * @property {'checking' | 'connected' | 'error' | 'off'} state
 * @property {string | null} errorCode
 * @property {Facts} facts
 * @property {boolean} [endsPause] The pause is for a sign-in, and the resolver answers.
 * @property {true} [provisional] Part of the check is still under way.
 */

/** The native causes under which the OS has what the desired state asks for, with the switch on. */
const IN_EFFECT = ['on', 'on_by_rules', 'trusted_network', 'outside_mode'];

/** @returns {CheckResult} */
export function resultOf(cause, facts = {}) {
    const { state, errorCode } = CAUSES[cause];
    const takesProbeCode = cause === 'portal_likely' || cause === 'port_blocked';
    return { cause, state, errorCode: takesProbeCode ? facts.probe.code : errorCode, facts };
}

/** iOS pauses on a Wi-Fi by its name. If the app cannot read the name, only traffic shows whether this is that Wi-Fi. */
const mayBePausedHere = ({ os, network }) =>
    os.cause === 'paused_on_one_wifi' && network.type === 'wifi' && network.ssid === null;

/** Whether iOS may be sending lookups elsewhere than to the resolver, for a reason that the app cannot see into. */
export const mayGoElsewhere = inputs =>
    inputs.network.vpn || mayBePausedHere(inputs) || dependsOnUnreadName(inputs.os.desired.rules, inputs.network);

/** Android's watcher has matched the rules already. On iOS the app has to work out which rule the OS is following. */
function causeOnThisNetwork({ os: { cause, desired }, network }) {
    if (cause !== 'on_by_rules') return cause;
    const rule = matchRule(desired.rules, network);
    if (rule.action === 'connect') return 'on';
    return rule.ssids ? 'trusted_network' : 'outside_mode';
}

function causeOfPause({ os: { cause, desired }, network }) {
    const isHere = cause !== 'paused_on_one_wifi' || network.ssid === desired.pause.wifi;
    if (isHere && desired.pause.forSignIn) return 'paused_for_sign_in';
    return isHere && cause === 'paused_on_one_wifi' ? 'paused_here' : cause;
}

/**
 * @param {StatusInputs} inputs
 * @returns {CheckResult | null} Null when the resolver and the system have to be asked.
 */
export function judgeWithoutTraffic(inputs) {
    const { os, network, upToDate } = inputs;

    if (!os.desired.enabled || os.cause === 'os_silent') return resultOf(os.cause);
    if (CAUSES[os.cause].state === 'error') return resultOf(os.cause, { applied: false });
    if (!upToDate) return resultOf('not_applied', { applied: false });
    if (mayBePausedHere(inputs)) return null;
    if (!IN_EFFECT.includes(os.cause)) return resultOf(causeOfPause(inputs));

    if (network.unreadable) return resultOf('os_silent', { applied: true });
    if (network.type === 'none') return resultOf('no_network', { applied: true });
    const cause = causeOnThisNetwork(inputs);
    if (cause !== 'on') return resultOf(cause, { applied: true, rulesApply: false });
    if (network.portal) return resultOf('portal', { applied: true, rulesApply: true });
    return os.settled ? null : resultOf('not_applied', { applied: false });
}

/**
 * Whether Android is on a Private DNS other than the selected resolver, which may have left it with no DNS at all. While
 * Sotto is off, it looks only if Android itself has lost the internet.
 */
export function otherResolverMayBeDown({ os, network }) {
    if (os.capabilities.followsRules || !os.inUse || network.type === 'none' || os.cause === 'on') return false;
    return network.limited || CAUSES[os.cause].state === 'error';
}

/**
 * Adds to a check's result what was learned of the resolver during a pause for a sign-in.
 *
 * @returns {CheckResult}
 */
export function judgeSignIn({ os }, result, facts) {
    const { probe, certificate, alternative } = facts;
    if (probe.ok) return { ...result, endsPause: true };
    // Where the OS flags portals, the resolver is asked only once the flag has gone.
    const isPastPortal = os.capabilities.flagsPortals || alternative || (certificate && !certificate.otherHost);
    return isPastPortal && result.state === 'off' ? resultOf('paused_out_of_reach', facts) : result;
}

/** Whether a probe over DoT failed to get through while the same resolver answers over DoH. */
export const isPortBlocked = ({ probe, alternative }) => alternative?.protocol === 'doh' && probe.code !== 'tls';

function causeOfFailedProbe({ os, network, hasKnownProvider, beforeBuild, anotherWorked, wasSlow }, facts) {
    const { probe, lookup, remembered, certificate, alternative } = facts;
    const datesBlameClock = hasKnownProvider && certificate?.outsideDates && !certificate.otherHost;
    const lookupsWork = isProtected(lookup) && !remembered;
    const seemsOnlySlow = isProtected(lookup) && (!remembered || (certificate?.trusted ?? wasSlow));

    if (probe.code === 'local_network_denied') return probe.code;
    if (probe.code === 'tls' && (beforeBuild || datesBlameClock)) return 'wrong_clock';
    if (seemsOnlySlow && probe.code === 'timeout') return 'slow';
    if (probe.reached || lookupsWork) return probe.code;
    if (alternative) return isPortBlocked(facts) ? 'port_blocked' : probe.code;

    const looksLikePortal = !anotherWorked && (!certificate || certificate.otherHost);
    return looksLikePortal && network.type === 'wifi' && !os.capabilities.flagsPortals ? 'portal_likely' : probe.code;
}

function causeFromTraffic(context, facts) {
    const { os, network } = context;
    const { probe, lookup, certificate, nameFound } = facts;
    const { followsRules } = os.capabilities;
    // The watcher cannot read a name that is allowed only while the app is in use.
    const asRulesSeeIt = network.location === 'foreground' ? { ...network, ssid: null } : network;
    const unreadName = os.setupDone && dependsOnUnreadName(os.desired.rules, asRulesSeeIt);
    const lookupFails = isUnanswered(lookup);

    if (mayBePausedHere(context) && !lookupFails) return os.cause;
    if (lookup === 'plain' && network.vpn) return 'vpn';
    if (lookup === 'plain') return unreadName && followsRules ? 'unread_name' : 'taken_over';
    if (lookup === 'unknown' || lookup === 'cached') {
        if (network.vpn) return 'unconfirmed_vpn';
        if (unreadName && followsRules) return 'unconfirmed_name';
    }

    if (nameFound === false) return 'name_not_found';
    if (certificate?.trusted && certificate.userRoot && context.mayBeInspected && !lookupFails) return 'inspected';
    if (!probe.ok) return causeOfFailedProbe(context, facts);
    if (lookupFails) return 'unusable';
    if (lookup === 'cached') return 'unconfirmed_cache';
    // A probe over a kept connection can pass where the handshake, which would show inspection, runs out of time.
    if (certificate === null && context.mayBeInspected) return 'slow';
    return unreadName && !followsRules ? 'needs_location' : 'connected';
}

/**
 * The result for inputs that `judgeWithoutTraffic` left open.
 *
 * @param {StatusInputs & Record<'hasKnownProvider' | 'mayBeInspected' | 'beforeBuild' | 'anotherWorked' | 'wasSlow', boolean>} context
 *     `hasKnownProvider` means that a large provider runs the resolver, so its certificate is unlikely to have expired.
 *     `beforeBuild` means that the phone's date is earlier than this app.
 * @param {Facts} facts
 */
export const judgeTraffic = (context, facts) =>
    resultOf(causeFromTraffic(context, facts), { applied: true, rulesApply: true, ...facts });
