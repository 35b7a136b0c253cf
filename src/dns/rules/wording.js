import { compileRules, dependsOnUnreadName, matchRule } from '.';
import { exceptionsIn, groupExceptions, LOCAL_DOMAINS } from './exceptions';
import { needsNames } from './needs';

export const NAME_UNAVAILABLE = 'Network name unavailable';

const LINK_LABELS = { wifi: 'Wi-Fi', cellular: 'Cellular', other: 'Other network', none: 'No network' };
const LINK_PLACES = { wifi: 'this Wi-Fi', cellular: 'cellular', other: 'this network' };

/** Each mode's `title` in the picker, its `label` after "Rule:", and its `reason` for the outcome on a network. */
export const MODE_WORDS = {
    always: { title: 'Always on', label: 'always on', reason: 'like every network that you do not trust' },
    wifi: { title: 'Wi-Fi only', label: 'Wi-Fi only', reason: 'because the rule is Wi-Fi only' },
    cellular: { title: 'Cellular only', label: 'cellular only', reason: 'because the rule is cellular only' },
    ssids: {
        title: 'Specific Wi-Fi networks',
        label: 'specific Wi-Fi only',
        reason: 'because the rule is specific Wi-Fi only',
    },
};

/** What mode 'ssids' becomes without location. */
const FALLBACK_WORDS = { label: 'any Wi-Fi without location', reason: 'because without location the rule is Wi-Fi only' };

function decide(settings, network) {
    const locationDenied = network.location === 'denied';
    const rules = compileRules(settings, { locationDenied });
    // Android's watcher carries the rules out, and it cannot read a name that is allowed only while the app is in use.
    const seen = network.location === 'foreground' ? { ...network, ssid: null } : network;
    const { action, ssids } = matchRule(rules, seen);
    const applies = action === 'connect';
    return {
        ...(settings.ruleMode === 'ssids' && locationDenied ? FALLBACK_WORDS : MODE_WORDS[settings.ruleMode]),
        applies,
        trusted: !applies && ssids !== undefined,
        guessed: applies && dependsOnUnreadName(rules, seen),
    };
}

/** A Wi-Fi whose name cannot be read is just "Wi-Fi", until a rule needs the name. */
export function networkLabel({ type, ssid, unreadable }, settings) {
    if (unreadable) return 'Unknown network';
    return ssid ?? (type === 'wifi' && needsNames(settings) ? NAME_UNAVAILABLE : LINK_LABELS[type]);
}

/** The rule that decides on this network, in a few words. */
export function ruleLabel(settings, network) {
    const { label, applies, trusted, guessed } = decide(settings, network);
    if (trusted) return 'Excluded as a trusted network';
    if (guessed && settings.excludeSsids.length > 0) return `Rule: ${label}, unless trusted`;
    return applies || network.type === 'none' ? `Rule: ${label}` : `Rule: ${label}, so off here`;
}

const LEFT_OUT_CAUSES = ['trusted_network', 'outside_mode'];

/**
 * What these rules, saved or not, ask for on this network. It speaks of what the phone does only as far as the status does.
 *
 * @param {import('../status/judge').StatusInputs} inputs
 * @param {import('../status/describe').Status} status
 * @returns {{ sentence: string, now: string | null }} `now` gives the status when that differs from what the rules ask for.
 */
export function explainRules(settings, { os, network }, status) {
    if (network.type === 'none') {
        return { sentence: 'There is no network now, so these rules start with the next one.', now: null };
    }

    const { reason, applies, trusted, guessed } = decide(settings, network);
    const now = `Right now: ${status.headline}`;
    if (guessed && os.capabilities.followsRules) {
        return { sentence: 'Sotto cannot read the name of this Wi-Fi, so it cannot tell which rule matches.', now };
    }

    const place = network.ssid === null ? LINK_PLACES[network.type] : `“${network.ssid}”`;
    const why =
        (trusted && 'because you trust it') || (guessed && 'until Sotto can read Wi-Fi names in the background') || reason;
    if (applies && status.state === 'connected') return { sentence: `Protection applies on ${place}, ${why}.`, now: null };
    if (applies) return { sentence: `These rules include ${place}, ${why}.`, now };
    if (LEFT_OUT_CAUSES.includes(status.cause))
        return { sentence: `Protection does not apply on ${place}, ${why}.`, now: null };
    return { sentence: `These rules leave ${place} out, ${why}.`, now };
}

const MAX_NAMED_DOMAINS = 5;

function nameSome(domains) {
    const rest = domains.length - MAX_NAMED_DOMAINS;
    return domains.slice(0, MAX_NAMED_DOMAINS).join(', ') + (rest > 0 ? ` and ${rest} more` : '');
}

/** The exceptions in compiled rules, as `{ title, detail }` for each group that has any. */
export function describeExceptions(rules) {
    const { exceptCarrier, exceptLocal, exceptedDomains } = groupExceptions(exceptionsIn(rules));
    return [
        exceptCarrier && { title: 'Carrier services', detail: 'Visual voicemail and Wi-Fi calling' },
        exceptLocal && { title: 'Local names', detail: nameSome(LOCAL_DOMAINS) },
        exceptedDomains.length > 0 && { title: 'Your own exceptions', detail: nameSome(exceptedDomains) },
    ].filter(Boolean);
}

/** The rules as a widget's headline, which stays true whichever network the phone is on. */
export function ruleHeadline(rules) {
    const connect = rules.find(({ action }) => action === 'connect');
    if (connect.interface === 'cellular') return 'On, for cellular only';
    if (connect.ssids) return 'On, for chosen Wi-Fi only';
    if (connect.interface === 'any') return 'On, except on trusted Wi-Fi';
    return rules[0] === connect ? 'On, for Wi-Fi only' : 'On, for untrusted Wi-Fi only';
}
