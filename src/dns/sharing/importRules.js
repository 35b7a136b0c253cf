import { DEFAULT_SETTINGS, MAX_EXCEPTED_DOMAINS, MAX_WIFI_NAMES, ruleModeError } from '../schema';

function combinationError(settings) {
    if (Math.max(settings.includeSsids.length, settings.excludeSsids.length) > MAX_WIFI_NAMES) {
        return `With this phone’s own, a list would have more than ${MAX_WIFI_NAMES} Wi-Fi names. Remove some in Rules.`;
    }
    if (settings.exceptedDomains.length > MAX_EXCEPTED_DOMAINS) {
        return `With this phone’s own, there would be more than ${MAX_EXCEPTED_DOMAINS} exceptions. Remove some in Rules.`;
    }
    if (ruleModeError(settings)) {
        return 'This phone trusts every network that these rules protect, so protection would never apply. Stop trusting one in Rules.';
    }
}

/**
 * Lays a set-up's rules and exceptions over this phone's. The mode and the switches are replaced, and lists are added to.
 *
 * @returns {{ changes: object, exceptionsLeftOut: boolean, error?: string }} `changes` has the settings that differ.
 */
export function importRules({ rules, exceptions = {} }, settings, { takesExceptions }) {
    const changesTo = (current, shared) =>
        Object.entries(shared).flatMap(([name, value]) => {
            if (!Array.isArray(value)) return value === current[name] ? [] : [[name, value]];
            const list = [...new Set([...current[name], ...value])];
            return list.length === current[name].length ? [] : [[name, list]];
        });

    const changes = Object.fromEntries(changesTo(settings, takesExceptions ? { ...rules, ...exceptions } : rules));
    return {
        changes,
        exceptionsLeftOut: !takesExceptions && changesTo(DEFAULT_SETTINGS, exceptions).length > 0,
        error: combinationError({ ...settings, ...changes }),
    };
}
