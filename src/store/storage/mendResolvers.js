import * as v from 'valibot';

import { isObject } from '~/dns/json';
import { DEFAULT_PORTS } from '~/dns/resolver';
import {
    BootstrapIp,
    CustomResolverId,
    Filtering,
    MAX_BOOTSTRAP_IPS,
    Protocol,
    ResolverName,
    StoredResolver,
    Timestamp,
    validate,
} from '~/dns/schema';

/** The earliest time, so that a mended resolver never wins a sync conflict by a date that was made up. */
const UNKNOWN_TIME = new Date(0).toISOString();

const validOr = (schema, value, replacement) => (v.is(schema, value) ? value : replacement);

/** Replaces every damaged field but the address, which is never guessed. Returns undefined if that is damaged. */
function mend(stored, id) {
    const { name, protocol, url, serverName, port, bootstrapIps, filtering, synced, cloudId, createdAt, updatedAt } = stored;
    const validIps = [bootstrapIps].flat().filter(ip => v.is(BootstrapIp, ip));
    return validate(StoredResolver, {
        id,
        name: validOr(ResolverName, name, 'Unnamed resolver'),
        protocol: validOr(Protocol, protocol, url === undefined ? 'dot' : 'doh'),
        url,
        serverName,
        port: port ?? DEFAULT_PORTS.dot,
        bootstrapIps: validIps.slice(0, MAX_BOOTSTRAP_IPS),
        filtering: validOr(Filtering, filtering, 'none'),
        isPreset: false,
        synced: synced === true,
        ...(v.is(CustomResolverId, cloudId) && { cloudId }),
        createdAt: validOr(Timestamp, createdAt, UNKNOWN_TIME),
        updatedAt: validOr(Timestamp, updatedAt, UNKNOWN_TIME),
    }).value;
}

/**
 * Valid custom resolvers, each with an id of its own, from stored ones.
 *
 * @param {import('./damage').ReportDamage} report
 * @param {() => string} newId
 */
export function mendResolvers(list, report, newId) {
    if (!Array.isArray(list)) {
        report('all_resolvers', list);
        return [];
    }

    const byId = new Map();
    for (const stored of list) {
        const hasOwnId = v.is(CustomResolverId, stored?.id) && !byId.has(stored.id);
        let resolver = hasOwnId ? validate(StoredResolver, stored).value : undefined;
        if (!resolver) {
            if (isObject(stored)) resolver = mend(stored, hasOwnId ? stored.id : newId());
            if (resolver) report('resolver_detail', stored, resolver.name);
            else report('resolver', stored, validOr(ResolverName, stored?.name, undefined));
        }
        if (resolver) byId.set(resolver.id, resolver);
    }
    return [...byId.values()];
}
