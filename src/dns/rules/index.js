import { exceptedDomainsOf } from './exceptions';

/**
 * @typedef {object} Rule
 * @property {'connect' | 'disconnect'} action
 * @property {'any' | 'wifi' | 'cellular'} interface
 * @property {string[]} [ssids] Never empty, and only with the interface 'wifi'.
 * @property {string[]} [exceptions] Domains that go to the network's own DNS. Never empty, and only on a connect rule.
 */

const rule = (action, link, ssids) => ({ action, interface: link, ...(ssids && { ssids }) });

/**
 * The one meaning of "rules": iOS maps this list onto its on-demand rules, Android's watcher takes its first match, and
 * Home explains that same match. Off is a rule too, because removing the configuration would lose iOS's selection.
 *
 * @returns {Rule[]} In order, ending in a catch-all.
 */
export function compileRules(settings, { locationDenied = false, takesExceptions = true } = {}) {
    const { enabled = true, ruleMode, includeSsids, excludeSsids } = settings;
    const elsewhere = rule('disconnect', 'any');
    if (!enabled) return [elsewhere];

    const exceptions = takesExceptions ? exceptedDomainsOf(settings) : [];
    const connect = (link, ssids) => ({ ...rule('connect', link, ssids), ...(exceptions.length > 0 && { exceptions }) });
    const trusted = excludeSsids.length > 0 ? [rule('disconnect', 'wifi', excludeSsids)] : [];

    if (ruleMode === 'always') return [...trusted, connect('any')];
    if (ruleMode === 'cellular') return [...trusted, connect('cellular'), elsewhere];
    if (ruleMode === 'wifi' || locationDenied) return [...trusted, connect('wifi'), elsewhere];
    return [...trusted, ...(includeSsids.length > 0 ? [connect('wifi', includeSsids)] : []), elsewhere];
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
export const dependsOnUnreadName = (rules, { type, ssid }) =>
    type === 'wifi' && ssid === null && rules.some(each => each.ssids);
