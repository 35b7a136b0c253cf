import { createClient } from '~/dns/client';
import { countDown } from '~/dns/client/countDown';
import { isAnswer } from '~/dns/client/reply';
import { isUnderAny } from '~/dns/domains';
import { hasKnownProvider } from '~/dns/resolver';

import { isBlocked } from './blocking';
import { invalid, readDomain } from './input';
import { isLocalName } from './sources';
import { realAddressesIn } from './support/dns';
import { onFailure } from './support/failures';

/**
 * @typedef {'blocked' | 'not_blocked' | 'no_such_name' | 'no_address' | 'lookup_failed' | 'resolver_down' | 'local'
 *     | 'never_sent' | 'excepted' | 'offline'} SiteOutcome 'local' is a name that only the network's own DNS can know, and
 *     'never_sent' one that the phone finds without any resolver.
 */

const TIMEOUT_MS = 6000;
const NEVER_SENT = ['local', 'localhost'];

/** The name in a pasted link or a typed address. */
export function readSite(text) {
    const { name } = readDomain(text);
    if (!name.includes('.')) throw invalid('Enter the whole name, such as example.org or nas.lan.');
    return name;
}

function outcomeOf(reply, resolver) {
    if (isBlocked(reply, resolver)) return 'blocked';
    if (!isAnswer(reply)) return 'lookup_failed';
    if (reply.rcode === 'NXDOMAIN') return 'no_such_name';
    return realAddressesIn(reply).length > 0 ? 'not_blocked' : 'no_address';
}

async function askResolver(name, { transport, resolver, endpoint, signal }) {
    const client = createClient(transport, endpoint);
    const timeLeft = countDown({ timeoutMs: TIMEOUT_MS, signal });
    const ask = async type => outcomeOf(await client.query(name, type, timeLeft()), resolver);
    try {
        const outcome = await ask('A');
        return outcome === 'no_address' ? await ask('AAAA') : outcome;
    } finally {
        client.close();
    }
}

/**
 * Finds out whether the resolver is what keeps a site from opening. Nobody else is asked, so the network does not see the
 * name.
 *
 * @param {{ transport: object, resolver: object, endpoint: object, network: object, exceptedDomains: string[],
 *     signal?: AbortSignal }} context
 * @returns {Promise<SiteOutcome>}
 */
export async function findSiteOutcome(name, context) {
    const { resolver, network, exceptedDomains } = context;
    const local = isLocalName(name, 'A');

    if (network.type === 'none') return 'offline';
    if (isUnderAny(name, NEVER_SENT)) return 'never_sent';
    if (isUnderAny(name, exceptedDomains)) return 'excepted';
    // A resolver of the user's own may know their local names.
    if (local && hasKnownProvider(resolver)) return 'local';

    const outcome = await askResolver(name, context).catch(onFailure(() => 'resolver_down'));
    return local && outcome === 'no_such_name' ? 'local' : outcome;
}
