import { createResolverMap } from './duplicates';
import { cloudIdOf, knownText, recordOf } from './record';

/** @typedef {import('./record').SyncRecords} SyncRecords */

const STRONGEST_FILTER_FIRST = ['family', 'ads', 'malware', 'none'];

/** The time of a change made here: later than the record that it replaces, whatever this phone's clock says. */
export const timeAfter = (record, now) =>
    new Date(Math.max(now, record ? Date.parse(record.updatedAt) + 1 : 0)).toISOString();

/** The last writer wins, and a tie goes to the tombstone. Any other tie goes by the text, so that all devices agree. */
function latestOf(ours, theirs) {
    if (ours.updatedAt !== theirs.updatedAt) return ours.updatedAt > theirs.updatedAt ? ours : theirs;
    if (Boolean(ours.removed) !== Boolean(theirs.removed)) return ours.removed ? ours : theirs;
    if (knownText(ours) !== knownText(theirs)) return knownText(ours) > knownText(theirs) ? ours : theirs;
    // They are the same change, but one side may have lost the unknown fields.
    return { ...ours, ...theirs, ...(ours.profile && { profile: { ...ours.profile, ...theirs.profile } }) };
}

/** @returns {SyncRecords} The winning record for each id. One that a side lacks is kept: absence is never deletion. */
export function mergeRecords(ours, theirs) {
    const merged = { ...ours };
    for (const [id, record] of Object.entries(theirs)) merged[id] = ours[id] ? latestOf(ours[id], record) : record;
    return merged;
}

/** Gives a record to each synced resolver whose own was damaged and set aside. */
export function withMissingRecords(records, resolvers) {
    const missing = resolvers.filter(resolver => resolver.synced && !records[cloudIdOf(resolver)]);
    return { ...records, ...Object.fromEntries(missing.map(resolver => [cloudIdOf(resolver), recordOf(resolver)])) };
}

/** The ids of the records that hold a profile, oldest resolver first, in an order that all devices agree on. */
export function liveIds(records) {
    const sortKey = id => records[id].profile.createdAt + id;
    return Object.keys(records)
        .filter(id => records[id].profile)
        .sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1));
}

/** The first record, with the strongest filter label among them all, and with bootstrap IPs if any has them. */
function combine([first, ...others]) {
    const profiles = [first, ...others].map(({ profile }) => profile);
    const filtering = STRONGEST_FILTER_FIRST.find(label => profiles.some(profile => profile.filtering === label));
    const { bootstrapIps } =
        profiles.find(profile => profile.protocol === first.profile.protocol && profile.bootstrapIps.length > 0) ??
        first.profile;

    if (filtering === first.profile.filtering && bootstrapIps === first.profile.bootstrapIps) return first;
    return { ...first, updatedAt: timeAfter(first, 0), profile: { ...first.profile, filtering, bootstrapIps } };
}

/**
 * Leaves the oldest of each set of duplicates. The others are withdrawn, not deleted, so no device can lose a resolver
 * by it. Each change is dated 1 ms after the record that it replaces, so all devices write the same and a user's edit wins.
 *
 * @returns {SyncRecords}
 */
export function mergeDuplicates(records) {
    const groupOf = createResolverMap();
    const groups = new Set();
    for (const id of liveIds(records)) {
        const group = groupOf.get(records[id].profile) ?? [];
        if (group.length === 0) groupOf.set(records[id].profile, group);
        group.push(id);
        groups.add(group);
    }

    const merged = { ...records };
    for (const ids of groups) {
        merged[ids[0]] = combine(ids.map(id => records[id]));
        for (const id of ids.slice(1)) merged[id] = { updatedAt: timeAfter(records[id], 0), removed: 'withdrawn' };
    }
    return merged;
}
