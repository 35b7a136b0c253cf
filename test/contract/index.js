import { LOOKUP_ASSUMPTIONS } from './lookupServices';
import { RESOLVER_ASSUMPTIONS } from './resolvers';

/** All that Sotto assumes of the outside. Each is verified through the app's own clients, on the transport that it is given. */
export const ASSUMPTIONS = [...RESOLVER_ASSUMPTIONS, ...LOOKUP_ASSUMPTIONS];

/** Resolves with an object from the name of each assumption that does not hold to the reason. */
export async function findBrokenAssumptions(transport) {
    const broken = {};
    for (const { name, verify } of ASSUMPTIONS) await verify(transport).catch(error => (broken[name] = error.message));
    return broken;
}
