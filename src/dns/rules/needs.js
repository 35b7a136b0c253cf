import { compileRules } from '.';

/** iOS carries the rules out itself, and reads Wi-Fi names without any permission. Android leaves both to Sotto's watcher. */
export const osRunsRules = os => os.setup === 'select';

/** Whether these rules depend on Sotto running in the background. A lone catch-all does not. */
export const needsWatcher = (settings, os) => !osRunsRules(os) && compileRules(settings).length > 1;

/**
 * What keeps Sotto from reading the Wi-Fi names that these rules need, if anything does.
 *
 * @returns {'undetermined' | 'denied' | 'foreground' | 'withheld' | null} 'withheld' is a name that cannot be read although
 *     location is allowed: it is switched off, or only approximate.
 */
export function locationNeed({ ruleMode, excludeSsids }, os, { type, ssid, location }) {
    const namesMatter = ruleMode === 'ssids' || (ruleMode !== 'cellular' && excludeSsids.length > 0);
    if (!namesMatter) return null;

    const unread = type === 'wifi' && ssid === null;
    if (location === 'granted') return unread ? 'withheld' : null;
    if (!osRunsRules(os)) return location;
    return unread || (location === 'denied' && ruleMode === 'ssids') ? location : null;
}
