import { dequal } from 'dequal';

import { endpointOf, unsupportedReason } from '../resolver';
import { profileOf, writeRecord } from './record';

/**
 * @typedef {'deleted' | 'withdrawn' | 'readdressed' | 'unusable'} Elsewhere What another device did to a resolver. It stays
 *     on the resolver, as `elsewhere`, until the user has seen it or saves the resolver.
 */

/** The time of a change made here: later than the record that it replaces, whatever this phone's clock says. */
export const timeAfter = (record, now) =>
    new Date(Math.max(now, record ? Date.parse(record.updatedAt) + 1 : 0)).toISOString();

/** What other devices must hear of a change made here, if anything. `after` is undefined for a deletion. */
export function recordOfChange(before, after, updatedAt) {
    if (after?.synced) return { updatedAt, profile: profileOf(after) };
    return before?.synced ? { updatedAt, removed: after ? 'withdrawn' : 'deleted' } : undefined;
}

/** The last writer wins, and a tie goes to the tombstone. Any other tie goes by the text, so that all devices agree. */
function beats(record, rival) {
    if (record.updatedAt !== rival.updatedAt) return record.updatedAt > rival.updatedAt;
    if (Boolean(record.removed) !== Boolean(rival.removed)) return Boolean(record.removed);
    return writeRecord(record) > writeRecord(rival);
}

/** The winning record for each resolver. One that a side lacks is kept: absence is never deletion. */
export function mergeRecords(ours, theirs) {
    const newer = Object.entries(theirs).filter(([id, record]) => !ours[id] || beats(record, ours[id]));
    return { ...ours, ...Object.fromEntries(newer) };
}

const resolverOf = (id, { profile, updatedAt }) => ({ ...profile, id, isPreset: false, synced: true, updatedAt });

const copyOf = (resolver, elsewhere) => ({ ...resolver, synced: false, elsewhere });

function afterRemoval(local, removed, active) {
    if (!local.synced) return [local];
    return removed === 'withdrawn' || active ? [copyOf(local, removed)] : [];
}

function afterEdit(local, shared, active, { protocols, newId }) {
    const follows = local.synced || local.elsewhere === 'withdrawn' || dequal(profileOf(local), profileOf(shared));
    // Both versions are kept. The wish names the active one by its id, so that one gives the id up only once it is left.
    if (!follows) return active ? [local] : [{ ...local, id: newId() }, shared];
    if (!active) return [shared];

    const readdressed = !dequal(endpointOf(local), endpointOf(shared));
    if (readdressed && unsupportedReason(shared, protocols)) return [copyOf(local, 'unusable')];
    return [readdressed || local.elsewhere === 'readdressed' ? { ...shared, elsewhere: 'readdressed' } : shared];
}

/**
 * The custom resolvers as the records leave them. The active resolver is never removed or made unusable, and nothing that
 * exists only on this phone is overwritten.
 *
 * @param {import('../resolver').Resolver[]} resolvers
 * @param {import('./record').SyncRecords} records
 * @param {{ activeIds: string[], protocols: string[], newId: () => string }} phone
 */
export function applyRecords(resolvers, records, phone) {
    const known = resolvers.flatMap(local => {
        const record = records[local.id];
        const active = phone.activeIds.includes(local.id);
        if (!record) return [local];
        if (record.removed) return afterRemoval(local, record.removed, active);
        return afterEdit(local, resolverOf(local.id, record), active, phone);
    });
    const arrived = Object.entries(records)
        .filter(([id, record]) => record.profile && !resolvers.some(local => local.id === id))
        .map(([id, record]) => resolverOf(id, record))
        .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
    return [...known, ...arrived];
}
