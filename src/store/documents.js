const FORMAT_VERSION = 1;

const isText = value => typeof value === 'string';
const isRecord = value => value?.constructor === Object;
const isListOf = (list, isItem) => Array.isArray(list) && list.every(isItem);

const isResolver = item =>
    isRecord(item) &&
    [item.id, item.name, item.protocol === 'doh' ? item.url : item.serverName].every(isText) &&
    isListOf(item.bootstrapIps, isText);

const isSettings = item =>
    isRecord(item) && isText(item.ruleMode) && isListOf(item.includeSsids, isText) && isListOf(item.excludeSsids, isText);

/** What is stored. A document is written whole, under one key, so the slices in it can never disagree. */
export const DOCUMENTS = [
    {
        name: 'data',
        key: 'sotto/data',
        slices: ['settings', 'resolvers', 'sync'],
        isWhole: ({ settings, resolvers, sync }) =>
            isSettings(settings) && isListOf(resolvers, isResolver) && isRecord(sync?.records),
    },
    {
        name: 'history',
        key: 'sotto/history',
        slices: ['history'],
        isWhole: ({ history }) => isListOf(history, run => isRecord(run) && [run.id, run.tool, run.at].every(isText)),
    },
];

const slicesOf = (document, source) => Object.fromEntries(document.slices.map(name => [name, source[name]]));

export const writeDocument = (document, state) => JSON.stringify({ version: FORMAT_VERSION, ...slicesOf(document, state) });

/** @returns {{ slices: object } | { fault: 'newer' | 'damaged' }} */
export function readDocument(document, text) {
    let stored;
    try {
        stored = JSON.parse(text);
    } catch {
        return { fault: 'damaged' };
    }
    if (stored?.version > FORMAT_VERSION) return { fault: 'newer' };
    if (stored?.version !== FORMAT_VERSION || !document.isWhole(stored)) return { fault: 'damaged' };
    return { slices: slicesOf(document, stored) };
}
