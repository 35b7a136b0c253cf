import { dequal } from 'dequal';

import { endpointOf, nameKey, unsupportedReason } from '../resolver';
import { MAX_RESOLVERS } from '../schema';
import { createResolverMap } from './duplicates';
import { liveIds } from './merge';
import { cloudIdOf, profileOf } from './record';

/**
 * @typedef {'deleted' | 'withdrawn' | 'readdressed' | 'unusable'} Elsewhere What another device did to a resolver. It stays
 *     on the resolver, as `elsewhere`, until the user has seen it or edits the resolver.
 */

/** A resolver that was un-synced on this phone, or edited since it was un-synced elsewhere, is never changed by sync. */
const followsCloud = ({ synced, elsewhere }) => synced || elsewhere === 'withdrawn';

const resolverOf = (id, cloudId, { profile, updatedAt }) => ({
    ...profileOf(profile),
    id,
    ...(cloudId !== id && { cloudId }),
    isPreset: false,
    synced: true,
    updatedAt,
});

const unsyncedCopy = (resolver, elsewhere) => ({ ...resolver, synced: false, elsewhere });

/** The resolvers that follow each live record. One whose own record is gone follows that of its duplicate. */
function findFollowers(resolvers, records) {
    const ids = liveIds(records);
    const idOfDuplicate = createResolverMap(ids.map(id => [records[id].profile, id]));
    const followers = new Map(ids.map(id => [id, []]));
    for (const resolver of resolvers.filter(followsCloud)) {
        const group = followers.get(cloudIdOf(resolver)) ?? followers.get(idOfDuplicate.get(resolver));
        group?.push(resolver);
    }
    return followers;
}

/** The one resolver that a record's followers become. It has the id of the active one, so that the selection stands. */
function followRecord(group, cloudId, record, { isActive, protocols }) {
    const isLinked = resolver => cloudIdOf(resolver) === cloudId;
    const local = group.find(isActive) ?? group.find(isLinked) ?? group[0];
    const shared = resolverOf(local.id, cloudId, record);

    const renamed = group.find(resolver => !isLinked(resolver) && nameKey(resolver.name) !== nameKey(shared.name));
    const formerName = renamed?.name ?? local.formerName;
    if (formerName) shared.formerName = formerName;
    if (!isActive(local)) return shared;

    const readdressed = !dequal(endpointOf(local), endpointOf(shared));
    if (readdressed && unsupportedReason(shared, protocols)) return unsyncedCopy(local, 'unusable');
    return readdressed || local.elsewhere === 'readdressed' ? { ...shared, elsewhere: 'readdressed' } : shared;
}

/** What becomes of a resolver that follows the cloud but has no record of its own left: a copy, or nothing. */
function afterRemoval(local, record, isDuplicate, active) {
    const removed = record?.removed ?? 'withdrawn';
    if (active) return local.synced ? [unsyncedCopy(local, removed)] : [local];
    if (isDuplicate) return [];
    if (!local.synced) return [local];
    return removed === 'withdrawn' ? [unsyncedCopy(local, removed)] : [];
}

/**
 * The custom resolvers as the records leave them. The active resolver is never removed or made unusable, and nothing that
 * exists only on this phone is overwritten.
 *
 * @param {import('../resolver').Resolver[]} resolvers
 * @param {import('./record').SyncRecords} records With duplicates already merged.
 * @param {{ activeIds: string[], protocols: string[], newId: () => string }} phone
 * @returns {{ resolvers: import('../resolver').Resolver[], overLimit: boolean }} `overLimit` says that a record was left
 *     out because the list is full.
 */
export function applyRecords(resolvers, records, { activeIds, protocols, newId }) {
    const isActive = ({ id }) => activeIds.includes(id);
    const followers = [...findFollowers(resolvers, records)];
    const following = new Set(followers.flatMap(([, group]) => group));
    const updated = new Map(
        followers
            .filter(([, group]) => group.length > 0)
            .map(([cloudId, group]) => followRecord(group, cloudId, records[cloudId], { isActive, protocols }))
            .map(resolver => [resolver.id, resolver]),
    );

    const kept = resolvers.flatMap(local => {
        if (!followsCloud(local)) return [local];
        if (updated.has(local.id)) return [updated.get(local.id)];
        return afterRemoval(local, records[cloudIdOf(local)], following.has(local), isActive(local));
    });

    // A record is not listed beside an unsynced duplicate, nor beside an active copy of itself.
    const listed = createResolverMap(kept.map(resolver => [resolver, true]));
    const activeCloudIds = kept.filter(isActive).map(cloudIdOf);
    const arriving = followers
        .filter(([, group]) => group.length === 0)
        .map(([cloudId]) => cloudId)
        .filter(cloudId => !listed.get(records[cloudId].profile) && !activeCloudIds.includes(cloudId));

    const takenIds = new Set(kept.map(({ id }) => id));
    const added = arriving
        .slice(0, Math.max(0, MAX_RESOLVERS - kept.length))
        .map(cloudId => resolverOf(takenIds.has(cloudId) ? newId() : cloudId, cloudId, records[cloudId]));
    return { resolvers: [...kept, ...added], overLimit: added.length < arriving.length };
}
