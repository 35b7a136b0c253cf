/**
 * @typedef {object} Rule
 * @property {'connect' | 'disconnect'} action
 * @property {'any' | 'wifi' | 'cellular'} interface
 * @property {string[]} [ssids] Never empty, and only with the interface 'wifi'.
 */

const rule = (action, link, ssids) => ({ action, interface: link, ...(ssids && { ssids }) });

const named = (action, ssids) => (ssids.length > 0 ? [rule(action, 'wifi', ssids)] : []);

/**
 * The one meaning of "rules": iOS maps this list onto its on-demand rules, Android's watcher takes its first match, and
 * Home explains that same match. Off is a rule too, because removing the configuration would lose iOS's selection.
 *
 * @returns {Rule[]} In order, ending in a catch-all.
 */
export function compileRules({ enabled = true, ruleMode, includeSsids, excludeSsids }, { locationDenied = false } = {}) {
    const elsewhere = rule('disconnect', 'any');
    if (!enabled) return [elsewhere];

    const trusted = named('disconnect', excludeSsids);
    if (ruleMode === 'always') return [...trusted, rule('connect', 'any')];
    if (ruleMode === 'ssids' && !locationDenied) return [...trusted, ...named('connect', includeSsids), elsewhere];
    return [...trusted, rule('connect', ruleMode === 'cellular' ? 'cellular' : 'wifi'), elsewhere];
}

/** The first rule that matches. An unknown name (null) errs towards protection: it is never trusted, and always included. */
export function matchRule(rules, { type, ssid }) {
    return rules.find(({ action, interface: link, ssids }) => {
        if (link !== 'any' && link !== type) return false;
        if (!ssids) return true;
        return ssid === null ? action === 'connect' : ssids.includes(ssid);
    });
}

export const protectsOn = (rules, network) => matchRule(rules, network).action === 'connect';

/** Whether the OS, which can read a Wi-Fi name that the app cannot, might decide otherwise than `matchRule` does. */
export const hangsOnUnreadName = (rules, { type, ssid }) =>
    type === 'wifi' && ssid === null && rules.some(each => each.ssids);
