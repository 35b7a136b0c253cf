import { sameServer } from '../resolver';
import { hangsOnUnreadName, matchRule, protectsOn } from '../rules';

/**
 * @typedef {object} Situation The wish beside the facts that cost no traffic.
 * @property {import('~/services/sharedContainer').Wish} wish
 * @property {import('~/services/sharedContainer').Plan} plan
 * @property {import('~/services/dnsApplier').DnsStatus} os
 * @property {import('~/services/networkMonitor').Network} network
 *
 * @typedef {object} Facts The four things that "connected" rests on. One that was not looked at is absent.
 * @property {boolean} [held] The OS holds the wished-for configuration and has it selected.
 * @property {boolean} [rulesApply]
 * @property {{ ok: boolean, ms?: number, code?: string }} [probe] The app's own query to the resolver.
 * @property {'encrypted' | 'plain' | 'unknown' | 'failed'} [lookup] A lookup through the system resolver.
 *
 * @typedef {object} Verdict
 * @property {keyof typeof CAUSES} cause
 * @property {'checking' | 'connected' | 'error' | 'off'} state
 * @property {string | null} errorCode
 * @property {Facts} facts
 * @property {'doh' | 'dot'} [alternative] The other protocol, when the probe failed and that one is reachable.
 * @property {boolean} [inspected] The resolver is trusted on the word of a root certificate that someone installed.
 */

/** Every reason for a status, with the state and the error code that it gives. */
const CAUSES = {
    checking: ['checking'],
    connected: ['connected'],
    off: ['off'],
    trusted_network: ['off'],
    outside_mode: ['off'],
    unread_name: ['off'],
    no_network: ['error', 'no_network'],
    finish_in_settings: ['error', 'disabled_by_os'],
    still_on: ['error', 'disabled_by_os'],
    needs_setup: ['error', 'disabled_by_os'],
    changed_outside: ['error', 'disabled_by_os'],
    not_applied: ['error', 'disabled_by_os'],
    resolver_missing: ['error', 'disabled_by_os'],
    taken_over: ['error', 'disabled_by_os'],
    timeout: ['error', 'timeout'],
    tls: ['error', 'tls'],
    refused: ['error', 'refused'],
    unusable: ['error', 'refused'],
    unconfirmed_vpn: ['error', 'unconfirmed'],
    unconfirmed_name: ['error', 'unconfirmed'],
    os_silent: ['error', 'unconfirmed'],
};

/** @returns {Verdict} */
export function verdictOf(cause, facts = {}) {
    const [state, errorCode = null] = CAUSES[cause];
    return { cause, state, errorCode, facts };
}

/** The configuration that the wish names, or null if its resolver is gone or cannot be applied. */
export function wishedConfig({ wish, plan }) {
    return plan.resolvers.find(({ id }) => wish.resolverId === null || id === wish.resolverId)?.config ?? null;
}

/** Whether the OS holds the wished-for configuration and has it selected. */
export function holdsWish(situation) {
    const { selected, config } = situation.os;
    const wished = wishedConfig(situation);
    return Boolean(wished && selected && config && sameServer(config, wished));
}

/** The configuration that the OS sends lookups to on this network, whoever set it, or null. */
export function configInUse({ os, network }) {
    return os.selected && os.config && (!os.rules || protectsOn(os.rules, network)) ? os.config : null;
}

/** The plan's entry for a configuration, if it is one of Sotto's resolvers. */
export const plannedFor = (plan, config) => plan.resolvers.find(entry => entry.config && sameServer(entry.config, config));

function usesOneOfOurs(situation) {
    const { os, plan } = situation;
    const config = configInUse(situation);
    if (!config) return false;
    // iOS shows an app only its own configuration. Android shows the phone's, whoever set it.
    if (os.setup === 'select') return true;
    return Boolean(plannedFor(plan, config)) || (os.lastApplied !== null && sameServer(os.lastApplied.config, config));
}

/** Rules are inert where the app may not write, since nothing could carry them out. */
const rulesApply = ({ os, plan, network }) => !os.canWrite || protectsOn(plan.onRules, network);

/** Whether the user wants lookups encrypted here and now. Only then may Sotto send anything unasked. */
export const isWanted = situation => situation.wish.enabled && situation.network.type !== 'none' && rulesApply(situation);

function causeWithoutTraffic(situation, facts) {
    const { wish, plan, os, network } = situation;
    const stillOn = usesOneOfOurs(situation);

    if (!os.canWrite && stillOn && !(wish.enabled && facts.held)) return 'finish_in_settings';
    if (!wish.enabled) return stillOn ? 'still_on' : 'off';
    if (network.type === 'none') return 'no_network';
    if (!facts.rulesApply && stillOn) return 'still_on';
    if (!facts.rulesApply) return matchRule(plan.onRules, network).ssids ? 'trusted_network' : 'outside_mode';
    if (facts.held && stillOn) return null;
    if (!wishedConfig(situation)) return 'resolver_missing';
    if (needsSetup(os)) return 'needs_setup';
    return os.overridden ? 'changed_outside' : 'not_applied';
}

/** Whether the one-time step is still to do, so that a tap alone cannot switch this phone. */
export const needsSetup = os => (os.setup === 'select' ? !os.selected : !os.canWrite);

/** The verdict if the situation alone settles it, or null when the resolver and the system must be asked. */
export function judgeSituation(situation) {
    const facts = { held: holdsWish(situation), rulesApply: rulesApply(situation) };
    const cause = causeWithoutTraffic(situation, facts);
    return cause && verdictOf(cause, facts);
}

function causeFromTraffic({ os, network }, { probe, lookup }) {
    const unreadName = os.rules !== null && hangsOnUnreadName(os.rules, network);

    if (!probe.ok) return probe.code;
    if (lookup === 'failed') return 'unusable';
    if (lookup === 'plain') return unreadName ? 'unread_name' : 'taken_over';
    if (lookup === 'unknown' && network.vpn) return 'unconfirmed_vpn';
    if (lookup === 'unknown' && unreadName) return 'unconfirmed_name';
    return 'connected';
}

/** The verdict on a situation that `judgeSituation` left open, given the probe and, if that passed, the system lookup. */
export function judgeTraffic(situation, traffic) {
    return verdictOf(causeFromTraffic(situation, traffic), { held: true, rulesApply: true, ...traffic });
}

/** Whether the OS is still on its way to the wish, so that a verdict now would be about a passing moment. */
export function isSettling(situation) {
    const { settled, watcher, overridden } = situation.os;
    const behind = ['still_on', 'not_applied'].includes(judgeSituation(situation)?.cause);
    return !settled || (behind && watcher === 'running' && !overridden);
}

/** Whether the wish now waits for the user to change something in system Settings. */
export const waitsOnUser = situation => ['needs_setup', 'finish_in_settings'].includes(judgeSituation(situation)?.cause);
