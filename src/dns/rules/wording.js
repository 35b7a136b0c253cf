import { compileRules, dependsOnUnreadName, matchRule } from '.';
import { needsNames } from './needs';

export const NAME_UNAVAILABLE = 'Network name unavailable';

const LINK_LABELS = { wifi: 'Wi-Fi', cellular: 'Cellular', other: 'Other network', none: 'No network' };
const LINK_PLACES = { wifi: 'this Wi-Fi', cellular: 'cellular', other: 'this network' };

/** Each mode's `title` in the picker, its `label` after "Rule:", and its `reason` for the outcome on a network. */
export const MODE_WORDS = {
    always: { title: 'Always on', label: 'always on', reason: 'as on every network that you do not trust' },
    wifi: { title: 'Wi-Fi only', label: 'Wi-Fi only', reason: 'because the rule is Wi-Fi only' },
    cellular: { title: 'Cellular only', label: 'cellular only', reason: 'because the rule is cellular only' },
    ssids: {
        title: 'Specific Wi-Fi networks',
        label: 'specific Wi-Fi only',
        reason: 'because the rule is your included networks only',
    },
};

/** What mode 'ssids' becomes without location. */
const FALLBACK_WORDS = { label: 'any Wi-Fi without location', reason: 'because without location the rule is Wi-Fi only' };

function decide(settings, network) {
    const locationDenied = network.location === 'denied';
    const rules = compileRules(settings, { locationDenied });
    const { action, ssids } = matchRule(rules, network);
    const applies = action === 'connect';
    return {
        ...(settings.ruleMode === 'ssids' && locationDenied ? FALLBACK_WORDS : MODE_WORDS[settings.ruleMode]),
        applies,
        trusted: !applies && ssids !== undefined,
        guessed: applies && dependsOnUnreadName(rules, network),
    };
}

/** A Wi-Fi whose name cannot be read is just "Wi-Fi", until a rule needs the name. */
export function networkLabel({ type, ssid }, settings) {
    return ssid ?? (type === 'wifi' && needsNames(settings) ? NAME_UNAVAILABLE : LINK_LABELS[type]);
}

/** The rule that decides on this network, in a few words. */
export function ruleLabel(settings, network) {
    const { label, applies, trusted } = decide(settings, network);
    if (trusted) return 'Excluded as a trusted network';
    return applies || network.type === 'none' ? `Rule: ${label}` : `Rule: ${label}, so off here`;
}

/**
 * What the rules mean here and now, in one sentence.
 *
 * @param {import('../status/judge').StatusInputs} inputs
 */
export function ruleSentence(settings, { os, network }) {
    if (network.type === 'none') return 'There is no network now, so these rules start with the next one.';

    // Android's watcher carries the rules out, and it cannot read a name that is allowed only while the app is in use.
    const seen = network.location === 'foreground' ? { ...network, ssid: null } : network;
    const { reason, applies, trusted, guessed } = decide(settings, seen);
    if (guessed && os.capabilities.followsRules)
        return 'Sotto cannot read the name of this Wi-Fi, but the phone still follows your lists.';

    const [yes, no] =
        os.desired.enabled && os.setupDone ? ['applies', 'does not apply'] : ['would apply', 'would not apply'];
    const place = network.ssid === null ? LINK_PLACES[network.type] : `“${network.ssid}”`;
    const why = (trusted && 'because you trust it') || (guessed && 'because the rules cannot read its name') || reason;
    return `Protection ${applies ? yes : no} on ${place}, ${why}.`;
}

/** The rules as a widget's headline, which stays true whichever network the phone is on. */
export function ruleHeadline(rules) {
    const connect = rules.find(({ action }) => action === 'connect');
    if (connect.interface === 'cellular') return 'On, for cellular only';
    if (connect.ssids) return 'On, for chosen Wi-Fi only';
    if (connect.interface === 'any') return 'On, except on trusted Wi-Fi';
    return rules[0] === connect ? 'On, for Wi-Fi only' : 'On, for untrusted Wi-Fi only';
}
