import { isUnderAny } from '~/dns/domains';
import { LOCAL_DOMAINS } from '~/dns/rules/exceptions';

/** @typedef {'phone' | 'network' | string} Source Whom a lookup asks: the phone, the network's DNS, or a resolver's id. */

export const PHONE = 'phone';
export const NETWORK = 'network';

const PRIVATE_DOMAINS = [...LOCAL_DOMAINS, ...'corp fritz.box home intranet local localdomain localhost private'.split(' ')];

/** The reverse zones of private, loopback, link-local and carrier-grade NAT addresses (RFC 6303, RFC 7793). */
const PRIVATE_IPV4_ZONE =
    /(^|\.)(10|127|168\.192|254\.169|(1[6-9]|2\d|3[01])\.172|(6[4-9]|[7-9]\d|1[01]\d|12[0-7])\.100)\.in-addr\.arpa$/;
const PRIVATE_IPV6_ZONE = /((^|\.)([cd]|[89ab]\.e)\.f|^1(\.0){31})\.ip6\.arpa$/;

/** With these types, a name of one label is taken for a top-level domain and not for a device. */
const ZONE_TYPES = ['NS', 'SOA', 'DS', 'DNSKEY'];

/** Whether only the network that the phone is on can know this name. */
export function isLocalName(name, type) {
    if (!name.includes('.') && !ZONE_TYPES.includes(type)) return true;
    return isUnderAny(name, PRIVATE_DOMAINS) || PRIVATE_IPV4_ZONE.test(name) || PRIVATE_IPV6_ZONE.test(name);
}

/**
 * Whom to ask when the user has not chosen. A local name would mean nothing to a public resolver, and is not for it to see.
 *
 * @returns {Source}
 */
export const defaultSource = ({ name, type }, selectedResolver) => (isLocalName(name, type) ? NETWORK : selectedResolver.id);

/** Whether a resolver is in use, and an exception sends this name to the network's DNS all the same. */
export const isExcepted = ({ resolverInUse, exceptedDomains = [] }, name) =>
    Boolean(resolverInUse) && isUnderAny(name, exceptedDomains);

/** The one of Sotto's resolvers that gave the phone this answer for a name, or null if some other server did. */
export const resolverBehind = (context, name, answer) =>
    isExcepted(context, name) || answer.transport === 'plain' ? null : context.resolverInUse;
