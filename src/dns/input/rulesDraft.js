/**
 * @typedef {{ names: string[], typed: string }} ListDraft Wi-Fi names, and one that is typed but not yet added.
 * @typedef {{ ruleMode: string, included: ListDraft, trusted: ListDraft }} RulesDraft The rules as their form holds them.
 */

const MAX_NAMES = 100;
const MAX_NAME_BYTES = 32;
/** What Android reports, and shows in places, when it withholds a name. */
const ANDROID_NO_NAME = '<unknown ssid>';

const listOf = names => ({ names, typed: '' });

/** @returns {RulesDraft} */
export const draftOf = ({ ruleMode, includeSsids, excludeSsids }) => ({
    ruleMode,
    included: listOf(includeSsids),
    trusted: listOf(excludeSsids),
});

function nameError(names, name) {
    if (name.trim() === '' || name === ANDROID_NO_NAME) return 'Enter the name of a Wi-Fi network.';
    if (new TextEncoder().encode(name).length > MAX_NAME_BYTES) {
        return `A Wi-Fi name is ${MAX_NAME_BYTES} bytes at most. An accent or an emoji takes several.`;
    }
    if (names.includes(name)) return `“${name}” is already on this list.`;
    if (names.length >= MAX_NAMES) return `A list holds ${MAX_NAMES} names at most. Remove one to add another.`;
}

/**
 * Adds a name exactly as it is, because that is how the OS matches it: case, spaces and commas count.
 *
 * @returns {{ names: string[], error?: string }} With an error, the names are unchanged.
 */
export function addName(names, name) {
    const error = nameError(names, name);
    return error ? { names, error } : { names: [...names, name] };
}

/** A name that was typed is meant to count, whether or not Add was pressed. */
const readList = ({ names, typed }) => (typed.trim() === '' || names.includes(typed) ? { names } : addName(names, typed));

function modeError({ ruleMode, includeSsids, excludeSsids }) {
    if (ruleMode !== 'ssids') return undefined;
    if (includeSsids.length === 0) return 'Add at least one Wi-Fi network, or choose another mode.';
    if (includeSsids.every(name => excludeSsids.includes(name))) {
        return 'Every network here is also trusted, so protection would never apply. Add another, or stop trusting one.';
    }
}

/**
 * @param {RulesDraft} draft
 * @returns {{ settings: object, errors?: { included?: string, trusted?: string } }} The settings are always there to be
 *     explained, and fit to save only without errors.
 */
export function readRules(draft) {
    const included = readList(draft.included);
    const trusted = readList(draft.trusted);
    const settings = { ruleMode: draft.ruleMode, includeSsids: included.names, excludeSsids: trusted.names };
    const errors = { included: included.error ?? modeError(settings), trusted: trusted.error };
    return errors.included || errors.trusted ? { settings, errors } : { settings };
}
