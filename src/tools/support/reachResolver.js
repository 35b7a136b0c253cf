import { Failure } from '~/dns/failure';
import { parseIp } from '~/dns/input/ip';
import { dialsByAddress, PROBE_TIMEOUT_MS } from '~/dns/probe';
import { endpointOf, peerOf } from '~/dns/resolver';

import { isBlocked } from '../blocking';
import { resolverBehind } from '../sources';
import { realAddressesIn } from './dns';
import { attempt } from './failures';
import { succeedsQuickly } from './headStart';

// To reach some endpoints the phone must first look their host up. When its own DNS is down, or filters that host, the
// query fails without the resolver having been asked.

export class ResolverNotFound extends Failure {
    constructor(cause) {
        super('refused', 'The phone could not find its address.', { cause });
    }
}

const needsPhoneDns = (transport, endpoint) => !dialsByAddress(transport, endpoint) && !parseIp(peerOf(endpoint).host);

/**
 * Awaits a query to an endpoint.
 *
 * @throws {ResolverNotFound} If the phone's own DNS is what keeps the query from the resolver.
 */
export async function requireFound(context, endpoint, query) {
    const { transport, timeLeft } = context;
    if (!needsPhoneDns(transport, endpoint) || (await succeedsQuickly(query))) return query;

    const { host } = peerOf(endpoint);
    const lookup = attempt(transport.lookup({ name: host, type: 'A', ...timeLeft(PROBE_TIMEOUT_MS) }));
    const checked = lookup.then(({ value: answer, failure }) => {
        const found =
            answer && realAddressesIn(answer).length > 0 && !isBlocked(answer, resolverBehind(context, host, answer));
        if (!found) throw new ResolverNotFound(failure);
        return query;
    });
    // A reply settles the matter, whatever the lookup says.
    return Promise.race([query.catch(() => checked), checked]);
}

/**
 * Runs `work` on the endpoint that this phone uses for a resolver. If the phone cannot find that one, runs it again on the
 * resolver's DoT endpoint, provided that can be dialled by address.
 */
export async function withDotFallback({ transport, endpointFor }, resolver, work) {
    try {
        return await work(endpointFor(resolver));
    } catch (error) {
        const overDot = endpointOf(resolver, 'dot');
        if (!(error instanceof ResolverNotFound) || needsPhoneDns(transport, overDot)) throw error;
        return work(overDot);
    }
}
