import { addressKey, formatAddress } from '../input/address';
import { nameKey } from '../resolver';

/**
 * A map whose keys are resolvers, in which duplicates share a value. Duplicates have exactly the same address, or the same
 * name and equivalent addresses. So a hosted profile that the user saved twice, as DoH and as DoT, stays two resolvers.
 */
export function createResolverMap(entries = []) {
    const values = new Map();
    const keysOf = resolver => [formatAddress(resolver), `${addressKey(resolver)} ${nameKey(resolver.name)}`];

    function get(resolver) {
        const [exact, equivalent] = keysOf(resolver);
        return values.get(exact) ?? values.get(equivalent);
    }

    const set = (resolver, value) => keysOf(resolver).forEach(key => values.set(key, value));

    entries.forEach(([resolver, value]) => set(resolver, value));
    return { get, set };
}
