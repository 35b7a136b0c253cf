import { queryOnce } from '~/dns/client';
import { Failure } from '~/dns/failure';
import { parseIp } from '~/dns/input/ip';

import { isBlocked } from '../blocking';
import { isLocalName, resolverBehind } from '../sources';
import { addressesIn } from './dns';
import { attempt } from './failures';

/** A filter blocks the host's name. */
export class BlockedHost extends Failure {
    constructor(blockedBy) {
        super('refused', `It is blocked by ${blockedBy}.`);
        this.blockedBy = blockedBy;
    }
}

/** The phone's DNS gave no answer about the host. */
export class LookupFailed extends Failure {
    constructor(cause) {
        super(cause.code, 'The phone could not look its name up. Resolver Test may show why.', { cause });
    }
}

/** @returns {Promise<Failure | null>} Why the phone's own DNS gives no real address for a host, or null if it gives one. */
async function findLookupError(context, host) {
    const { transport, endpointFor, timeLeft } = context;
    if (parseIp(host)) return null;
    const askSystem = type => attempt(transport.lookup({ name: host, type, ...timeLeft() }));
    const { value: answer, failure } = await askSystem('A');
    if (failure) return new LookupFailed(failure);

    const resolver = resolverBehind(context, host, answer);
    if (isBlocked(answer, resolver)) return new BlockedHost(resolver?.name ?? 'this phone’s DNS');
    if (addressesIn(answer).length > 0) return null;

    // The system does not say why it found nothing. The resolver's own reply does.
    if (resolver && !isLocalName(host, 'A')) {
        const direct = await attempt(queryOnce(transport, endpointFor(resolver), host, 'A', timeLeft()));
        if (direct.failure) return new LookupFailed(direct.failure);
        if (isBlocked(direct.value, resolver)) return new BlockedHost(resolver.name);
    }
    const { value: ipv6 } = await askSystem('AAAA');
    if (ipv6 && addressesIn(ipv6).length > 0) return null;
    return new Failure('refused', 'The phone found no address for its name.');
}

/**
 * Awaits a request to a host that the phone has to look up, and looks the host up alongside it. Without that, a blocked name
 * or dead DNS would read as a server that is down, and a filter's block page as the server itself.
 *
 * @throws {BlockedHost | LookupFailed | Failure}
 */
export async function withHostLookup(context, host, request) {
    const [{ value, failure }, lookupError] = await Promise.all([attempt(request), findLookupError(context, host)]);
    if (lookupError instanceof BlockedHost) throw lookupError;
    if (!failure) return value;
    const unreached = failure.code === 'refused' || failure.code === 'timeout';
    throw unreached && lookupError ? lookupError : failure;
}

/**
 * The result of a tool whose subject is blocked.
 *
 * @returns {import('../report/result').Result}
 */
export const describeBlockedHost = (host, { blockedBy }) => ({
    outcome: 'warn',
    headline: `Blocked by ${blockedBy}`,
    detail: `A filter withholds the address of ${host}, so this phone cannot reach it.`,
    sections: [],
});
