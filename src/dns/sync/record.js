import * as v from 'valibot';

import { parseJsonObject } from '../json';
import { endpointOf } from '../resolver';
import { CustomResolverId, Profile, Timestamp } from '../schema';

/**
 * @typedef {object} SyncRecord One resolver in the cloud: its profile, or a tombstone that holds no name or address. A
 *     record and its profile may also have fields that a later release added.
 * @property {string} updatedAt
 * @property {object} [profile]
 * @property {'deleted' | 'withdrawn'} [removed] After 'withdrawn', other devices keep a copy.
 *
 * @typedef {Record<string, SyncRecord>} SyncRecords By cloud id.
 */

const VERSION = 1;
const KEY_PREFIX = 'resolver.';

const SyncRecord = v.union([
    v.object({ updatedAt: Timestamp, profile: Profile, removed: v.optional(v.never()) }),
    v.object({ updatedAt: Timestamp, profile: v.optional(v.never()), removed: v.picklist(['deleted', 'withdrawn']) }),
]);

export const isRecord = (cloudId, value) => v.is(CustomResolverId, cloudId) && v.is(SyncRecord, value);

export const keyOf = cloudId => KEY_PREFIX + cloudId;

export const isRecordKey = key => key.startsWith(KEY_PREFIX);

/** The id of a resolver's record. Its own id never changes, because the phone's selection refers to that. */
export const cloudIdOf = ({ id, cloudId = id }) => cloudId;

/** All of a resolver that ever leaves the phone. */
export const profileOf = resolver => ({
    name: resolver.name,
    ...endpointOf(resolver),
    filtering: resolver.filtering,
    createdAt: resolver.createdAt,
});

/** The record of a synced resolver. It keeps the unknown fields of the record that it replaces. */
export function recordOf(resolver, previous) {
    const { updatedAt } = resolver;
    if (!previous?.profile) return { updatedAt, profile: profileOf(resolver) };

    const known = profileOf(previous.profile);
    const unknown = Object.entries(previous.profile).filter(([field]) => !Object.hasOwn(known, field));
    return { ...previous, updatedAt, profile: { ...Object.fromEntries(unknown), ...profileOf(resolver) } };
}

export const writeRecord = record => JSON.stringify({ version: VERSION, ...record });

/** A record as every release writes it, which is without the fields that only some know. */
export const knownText = ({ updatedAt, profile, removed }) =>
    writeRecord({ updatedAt, profile: profile && profileOf(profile), removed });

/** @returns {SyncRecords} The valid records among the cloud's entries. */
export function readRecords(entries) {
    const records = {};
    for (const key of Object.keys(entries).filter(isRecordKey)) {
        const cloudId = key.slice(KEY_PREFIX.length);
        const { version, ...record } = parseJsonObject(entries[key]) ?? {};
        if (version === VERSION && isRecord(cloudId, record)) records[cloudId] = record;
    }
    return records;
}

/** Whether the cloud's entry should be replaced by a record that has been merged with it. */
export function needsUpload(cloudId, record, entries) {
    const { version, ...entry } = parseJsonObject(entries[keyOf(cloudId)]) ?? {};
    if (version > VERSION) return false;
    if (version !== VERSION) return true;
    // Sotto 1.0 strips unknown fields whenever it sees them, so putting them back would have two phones writing for ever.
    if (isRecord(cloudId, entry)) return knownText(entry) !== knownText(record);
    // A later change that cannot be read may have a value that a later release added.
    return !(v.is(Timestamp, entry.updatedAt) && entry.updatedAt > record.updatedAt);
}
