import { ExceptedDomains, ruleModeError, validate, WifiNames } from '../schema';
import { parseDomainList } from './domainList';

/**
 * @typedef {object} ListDraft
 * @property {string[]} items
 * @property {string} typed The text in the list's field, which has yet to be added.
 * @property {string} [error] Why that text could not be added. Any edit of the list drops it.
 *
 * @typedef {object} RulesDraft The rules as their form holds them.
 * @property {string} ruleMode
 * @property {ListDraft} included
 * @property {ListDraft} trusted
 * @property {boolean} exceptCarrier
 * @property {boolean} exceptLocal
 * @property {ListDraft} excepted
 *
 * @typedef {object} ListKind
 * @property {object} schema For the whole list.
 * @property {(typed: string) => { entered?: string[], error?: string }} parse
 */

/** @type {ListKind} A name is taken exactly as it is typed, because that is how the OS matches it. */
export const WIFI_LIST = { schema: WifiNames, parse: typed => ({ entered: [typed] }) };

/** @type {ListKind} */
export const DOMAIN_LIST = {
    schema: ExceptedDomains,
    parse(typed) {
        const { domains, error } = parseDomainList(typed);
        return { entered: domains, error };
    },
};

const listOf = items => ({ items, typed: '' });

/** @returns {RulesDraft} */
export const draftOf = ({ ruleMode, includeSsids, excludeSsids, exceptCarrier, exceptLocal, exceptedDomains }) => ({
    ruleMode,
    included: listOf(includeSsids),
    trusted: listOf(excludeSsids),
    exceptCarrier,
    exceptLocal,
    excepted: listOf(exceptedDomains),
});

/** The items with whatever is new in the typed text. If nothing is, or with an error, they are the same array. */
function merge({ schema, parse }, { items, typed }) {
    const { entered, error: parseError } = parse(typed);
    if (parseError) return { items, error: parseError };

    const added = entered.filter(item => !items.includes(item));
    if (added.length === 0) return { items };
    const { value = items, error } = validate(schema, [...items, ...added]);
    return { items: value, error };
}

/**
 * Moves the typed text into the list: all of it or, with an error, none.
 *
 * @param {ListKind} kind
 * @param {ListDraft} list
 * @returns {ListDraft}
 */
export function addTyped(kind, list) {
    const { items, error = 'That is already on this list.' } = merge(kind, list);
    return items === list.items ? { ...list, error } : listOf(items);
}

/** Adds a Wi-Fi's real name, if need be in place of a `mistyped` one in the list or in its field. */
export function addWifiName(list, name, mistyped) {
    const { items, error } = addTyped(WIFI_LIST, { items: list.items.filter(item => item !== mistyped), typed: name });
    return error ? { ...list, error } : { items, typed: list.typed === mistyped ? '' : list.typed };
}

export const removeItem = ({ items, typed }, removed) => ({ items: items.filter(item => item !== removed), typed });

/** What was typed is meant to count, whether or not Add was pressed. */
const readList = (kind, list) => (list.typed.trim() === '' ? { items: list.items } : merge(kind, list));

/**
 * @param {RulesDraft} draft
 * @returns {{ settings: object, errors: { included?: string, trusted?: string, excepted?: string } }} The settings are
 *     always there to be explained, and fit to save only without errors.
 */
export function readRules({ included, trusted, excepted, ...choices }) {
    const lists = {
        included: readList(WIFI_LIST, included),
        trusted: readList(WIFI_LIST, trusted),
        excepted: readList(DOMAIN_LIST, excepted),
    };
    const settings = {
        ...choices,
        includeSsids: lists.included.items,
        excludeSsids: lists.trusted.items,
        exceptedDomains: lists.excepted.items,
    };
    const errors = {
        included: lists.included.error ?? ruleModeError(settings),
        trusted: lists.trusted.error,
        excepted: lists.excepted.error,
    };
    return { settings, errors };
}
