import * as v from 'valibot';

import { parseJsonObject } from '~/dns/json';

import { Damage } from './damage';
import { mendHistory } from './mendHistory';
import { mendResolvers } from './mendResolvers';
import { mendSettings } from './mendSettings';
import { mendSync } from './mendSync';

const FORMAT_VERSION = 2;

/**
 * Format 1 marks a resolver that was deleted while sync was off as 'deleted', which would take it from the other devices
 * when sync goes on. The settings that format 1 lacks take their defaults, like any missing setting.
 */
function migrateFormat1(data) {
    if (data.settings.syncEnabled) return data;
    const records = Object.entries(data.sync.records).map(([id, record]) => [
        id,
        record.removed ? { ...record, removed: 'withdrawn' } : record,
    ]);
    return { ...data, sync: { ...data.sync, records: Object.fromEntries(records) } };
}

/** A document is written whole, under one key, so its parts can never disagree. */
const DOCUMENTS = {
    data: {
        select: ({ settings, resolvers, sync: { account, records } }) => ({
            settings,
            resolvers,
            sync: { account, records },
        }),
        read(stored, report, newId) {
            const data = {
                settings: mendSettings(stored.settings, report),
                resolvers: mendResolvers(stored.resolvers, report, newId),
                sync: mendSync(stored.sync, report),
            };
            return stored.version === 1 ? migrateFormat1(data) : data;
        },
    },
    history: {
        select: ({ history }) => ({ history: history.map(run => ({ ...run, headline: undefined })) }),
        read: (stored, report) => ({ history: mendHistory(stored.history, report) }),
    },
};

/** @param {'data' | 'history'} name */
export const serializeDocument = (name, state) =>
    JSON.stringify({ version: FORMAT_VERSION, ...DOCUMENTS[name].select(state), damage: state.app.documents[name].damage });

/**
 * @param {'data' | 'history'} name
 * @param {() => string} newId
 * @returns {{ content: object, damage: object[], setAside: string | null } | null} Null if a newer release wrote it.
 *     `content` is always valid. `setAside` holds the parts that were found damaged in this reading.
 */
export function parseDocument(name, text, newId) {
    const stored = parseJsonObject(text);
    if (Number.isInteger(stored?.version) && stored.version > FORMAT_VERSION) return null;

    const damage = [stored?.damage].flat().filter(entry => v.is(Damage, entry));
    const originals = [];
    function report(kind, original, resolverName) {
        damage.push({ kind, name: resolverName });
        originals.push({ kind, original });
    }
    const content = DOCUMENTS[name].read(stored ?? {}, report, newId);

    if (originals.length === 0) return { content, damage, setAside: null };
    // A part that was not found may still be somewhere in the text, so then all of the text is kept.
    const partMissing = originals.some(({ original }) => original === undefined);
    return { content, damage, setAside: partMissing ? text : JSON.stringify(originals) };
}
