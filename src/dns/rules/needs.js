import { compileRules } from '.';

export const needsNames = ({ ruleMode, excludeSsids }) =>
    ruleMode === 'ssids' || (ruleMode !== 'cellular' && excludeSsids.length > 0);

/** Whether these rules depend on Sotto running in the background. A lone catch-all does not. */
export const needsWatcher = (settings, os) => !os.capabilities.followsRules && compileRules(settings).length > 1;

/**
 * What keeps Sotto from reading the Wi-Fi names that these rules need, if anything does.
 *
 * @returns {'undetermined' | 'denied' | 'foreground' | 'withheld' | null} 'withheld' is a name that cannot be read although
 *     location is allowed: it is switched off, or only approximate.
 */
export function locationNeed(settings, os, { type, ssid, location }) {
    if (!needsNames(settings)) return null;

    const unread = type === 'wifi' && ssid === null;
    if (location === 'granted') return unread ? 'withheld' : null;
    if (!os.capabilities.followsRules) return location;
    return unread || (location === 'denied' && settings.ruleMode === 'ssids') ? location : null;
}
