import * as v from 'valibot';

import { isObject } from '~/dns/json';
import { DEFAULT_SETTINGS, ruleModeError, Settings } from '~/dns/schema';

/** Whoever has damaged settings is no newcomer, and must reach Home to be told. */
export const REPLACEMENT_SETTINGS = { ...DEFAULT_SETTINGS, onboarded: true };

const RULE_SETTINGS = ['includeSsids', 'excludeSsids', 'exceptCarrier', 'exceptLocal', 'exceptedDomains'];

/** The valid items of a damaged list or table. Any other damaged value is replaced. */
function salvage(schema, value, replacement) {
    if (Array.isArray(replacement) && Array.isArray(value)) {
        return value.reduce((kept, item) => (v.is(schema, [...kept, item]) ? [...kept, item] : kept), []);
    }
    if (isObject(replacement) && isObject(value)) {
        return Object.fromEntries(Object.entries(value).filter(([key, item]) => v.is(schema, { [key]: item })));
    }
    return replacement;
}

function damageKind(name, { ruleMode }) {
    if (name === 'ruleMode') return 'rule_mode';
    if (name === 'includeSsids' && ruleMode === 'ssids') return 'protected_wifi';
    return RULE_SETTINGS.includes(name) ? 'rule' : 'setting';
}

/**
 * Valid settings from stored ones. Rules that are left protecting nowhere become "always".
 *
 * @param {import('./damage').ReportDamage} report
 */
export function mendSettings(stored, report) {
    if (!isObject(stored)) {
        report('all_settings', stored);
        return REPLACEMENT_SETTINGS;
    }

    const settings = {};
    const damaged = [];
    for (const [name, schema] of Object.entries(Settings.entries)) {
        const { success, output } = v.safeParse(schema, stored[name]);
        settings[name] = success ? output : salvage(schema, stored[name], REPLACEMENT_SETTINGS[name]);
        if (!success) damaged.push(name);
    }
    if (ruleModeError(settings)) {
        settings.ruleMode = 'always';
        damaged.push('ruleMode');
    }
    damaged.forEach(name => report(damageKind(name, settings), { [name]: stored[name] }));
    return settings;
}
