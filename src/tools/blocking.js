import { isUnder } from '~/dns/domains';
import { providerOf, PROVIDERS } from '~/dns/providers';

import { addressesIn, isZeroAddress } from './support/dns';

/** The Extended DNS Errors "blocked", "censored" and "filtered" (RFC 8914). */
const BLOCKING_CODES = [15, 16, 17];

const BLOCK_PAGES = PROVIDERS.flatMap(({ blockPage }) => blockPage ?? []);

/** A block page's own name has that address by right. */
function leadsToBlockPage(reply) {
    const addresses = addressesIn(reply).map(address => address.replace('::ffff:', ''));
    const askedName = reply.answers[0]?.name?.replace(/\.$/, '') ?? '';
    return BLOCK_PAGES.some(
        page => page.addresses.some(address => addresses.includes(address)) && !isUnder(askedName, page.domain),
    );
}

/** A true NXDOMAIN cites its zone, or comes from a server that owns the zone or offers recursion. */
const isBareDenial = ({ rcode, authority, flags }) =>
    rcode === 'NXDOMAIN' && authority.length === 0 && !flags.includes('ra') && !flags.includes('aa');

/**
 * Whether a filter withheld the real answer.
 *
 * @param {import('~/dns/codec/decode').Message | import('~/services/transport').SystemAnswer} reply An answer from the
 *     system has no flags, so a block that is a bare NXDOMAIN cannot be seen in it.
 * @param {import('~/dns/resolver').Resolver | null} resolver The one that gave the reply, or null if it is not known.
 */
export function isBlocked(reply, resolver) {
    if (reply.ede?.some(({ code }) => BLOCKING_CODES.includes(code)) || leadsToBlockPage(reply)) return true;

    const hasZeroAddress = addressesIn(reply).some(isZeroAddress);
    if (!resolver?.isPreset) return hasZeroAddress || isBareDenial(reply);
    // A domain's owner can publish the zero address too, so it counts only from a preset that is known to block with it.
    if (resolver.filtering === 'none') return false;
    return providerOf(resolver.serverName).blocksWithNxdomain ? isBareDenial(reply) : hasZeroAddress;
}
