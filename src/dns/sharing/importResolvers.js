import { dequal } from 'dequal';

import { addressKey, formatAddress } from '../input/address';
import { createNamer } from '../naming';
import { PRESETS } from '../presets';
import { endpointOf } from '../resolver';
import { MAX_RESOLVERS } from '../schema';

/**
 * @typedef {object} ImportedResolver What importing does with one resolver of a set-up.
 * @property {'add' | 'change' | 'same'} outcome
 * @property {object} resolver As it will be on this phone.
 * @property {string} sharedName Its name in the set-up.
 * @property {object} [change] The fields to save, with an `id` if the resolver is here already.
 */

/** What the shared version says about a resolver that is here already. It never takes a filter label or all the IPs away. */
function newFields(existing, shared) {
    if (existing.isPreset) return {};
    const { filtering, bootstrapIps, protocol } = shared;
    const hasOtherIps =
        protocol === existing.protocol && bootstrapIps.length > 0 && !dequal(bootstrapIps, existing.bootstrapIps);
    return {
        ...(filtering !== 'none' && filtering !== existing.filtering && { filtering }),
        ...(hasOtherIps && { bootstrapIps }),
    };
}

/**
 * Matches a set-up's resolvers to this phone's by address. None that is here is removed, renamed or given a new address.
 *
 * @returns {{ items: ImportedResolver[], error?: string }}
 */
export function importResolvers(setup, custom) {
    const byAddress = new Map([
        ...PRESETS.flatMap(preset => ['doh', 'dot'].map(protocol => [addressKey(endpointOf(preset, protocol)), preset])),
        ...custom.map(resolver => [addressKey(resolver), resolver]),
    ]);
    const byExactAddress = new Map(custom.map(resolver => [formatAddress(resolver), resolver]));
    const freeName = createNamer([...PRESETS, ...custom]);
    const sharedByAddress = new Map(setup.resolvers.map(shared => [formatAddress(shared), shared]));

    const items = Array.from(sharedByAddress, ([address, shared]) => {
        const existing = byExactAddress.get(address) ?? byAddress.get(addressKey(shared));
        if (!existing) {
            const resolver = { ...shared, name: freeName(shared.name) };
            return { outcome: 'add', resolver, sharedName: shared.name, change: resolver };
        }
        const fields = newFields(existing, shared);
        const item = { outcome: 'same', resolver: { ...existing, ...fields }, sharedName: shared.name };
        return Object.keys(fields).length === 0
            ? item
            : { ...item, outcome: 'change', change: { id: existing.id, ...fields } };
    });

    const added = items.filter(({ outcome }) => outcome === 'add').length;
    const excess = custom.length + added - MAX_RESOLVERS;
    if (added === 0 || excess <= 0) return { items };
    return { items, error: `Sotto holds ${MAX_RESOLVERS} custom resolvers at most. Delete ${excess}, then import again.` };
}
