import { dequal } from 'dequal';

import { Failure } from '../failure';
import { endpointOf } from '../resolver';
import { MAX_RESOLVERS, ResolverFields, TOO_MANY_RESOLVERS, validate } from '../schema';
import { timeAfter } from './merge';
import { cloudIdOf, recordOf } from './record';

/**
 * @typedef {object} SavedResolvers The custom resolvers and their sync records, which always change together.
 * @property {import('../resolver').Resolver[]} resolvers
 * @property {import('./record').SyncRecords} records
 */

const hasFields = change => Object.keys(change).some(field => field !== 'id');

/** The resolver's fields once `change` is laid over them. */
function fieldsAfter(before, change) {
    if (change.id && !before) throw new Failure('not_found', 'This resolver was deleted on another device.');
    const { value, error } = validate(ResolverFields, { ...before, ...change });
    if (error) throw new Failure('invalid', error);
    return value;
}

/** Whether an unsynced resolver's earlier record has become another resolver's, so that sharing it needs a new one. */
function recordIsTaken(resolver, { resolvers, records }) {
    const cloudId = cloudIdOf(resolver);
    return Boolean(records[cloudId]?.profile) || resolvers.some(other => other !== resolver && cloudIdOf(other) === cloudId);
}

/**
 * Adds a resolver for each change without an `id`, and gives each other resolver the fields in its change.
 *
 * @param {SavedResolvers} saved
 * @param {{ now: number, newId: () => string }} phone
 * @returns {SavedResolvers} `saved` itself if no field differs.
 * @throws {Failure} `not_found`, `invalid` or `limit`.
 */
export function withChanges(saved, changes, { now, newId }) {
    const byId = new Map(saved.resolvers.map(resolver => [resolver.id, resolver]));
    const records = { ...saved.records };
    let changed = false;

    for (const change of changes.filter(hasFields)) {
        const before = byId.get(change.id);
        const fields = fieldsAfter(before, change);
        if (before && dequal(fields, fieldsAfter(before, {}))) continue;
        if (!before && byId.size >= MAX_RESOLVERS) throw new Failure('limit', TOO_MANY_RESOLVERS);

        const id = before?.id ?? newId();
        const sharedAgain = before && !before.synced && fields.synced;
        const cloudId = sharedAgain && recordIsTaken(before, saved) ? newId() : (before?.cloudId ?? id);
        const updatedAt = timeAfter(records[cloudId], now);
        const resolver = { ...fields, id, isPreset: false, createdAt: before?.createdAt ?? updatedAt, updatedAt };
        if (cloudId !== id) resolver.cloudId = cloudId;
        if (before?.elsewhere === 'readdressed' && dequal(endpointOf(before), endpointOf(resolver))) {
            resolver.elsewhere = 'readdressed';
        }

        byId.set(id, resolver);
        if (resolver.synced) records[cloudId] = recordOf(resolver, records[cloudId]);
        else if (before?.synced) records[cloudId] = { updatedAt, removed: 'withdrawn' };
        changed = true;
    }
    return changed ? { resolvers: [...byId.values()], records } : saved;
}

/**
 * Removes a resolver. While sync is off that is this phone's business alone, so other devices will keep their copy.
 *
 * @param {SavedResolvers} saved
 * @returns {SavedResolvers}
 */
export function withoutResolver(saved, id, { now, syncEnabled }) {
    const resolver = saved.resolvers.find(each => each.id === id);
    if (!resolver) return saved;

    const records = { ...saved.records };
    const cloudId = cloudIdOf(resolver);
    if (resolver.synced) {
        records[cloudId] = { updatedAt: timeAfter(records[cloudId], now), removed: syncEnabled ? 'deleted' : 'withdrawn' };
    }
    return { resolvers: saved.resolvers.filter(each => each !== resolver), records };
}

/**
 * Undoes `withoutResolver`: puts the resolver and its record back as `earlier` had them, and keeps any other change since.
 *
 * @returns {SavedResolvers}
 */
export function withResolverRestored({ resolvers, records }, id, earlier) {
    const index = earlier.resolvers.findIndex(each => each.id === id);
    if (index < 0) return { resolvers, records };

    const resolver = earlier.resolvers[index];
    const cloudId = cloudIdOf(resolver);
    return {
        resolvers: [...resolvers.slice(0, index), resolver, ...resolvers.slice(index)],
        records: resolver.synced ? { ...records, [cloudId]: recordOf(resolver, earlier.records[cloudId]) } : records,
    };
}
