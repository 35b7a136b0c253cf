import { isUnderAny } from './domains';
import { isPrivateIp, parseIp } from './input/ip';
import { hostedFilterOf, otherEndpoint } from './providers';
import { LOCAL_DOMAINS } from './rules/exceptions';

/**
 * @typedef {object} Resolver A preset has both `url` and `serverName`, a `summary`, and no `protocol` or dates.
 * @property {string} id
 * @property {string} name
 * @property {'doh' | 'dot'} [protocol]
 * @property {string} [url]
 * @property {string} [serverName]
 * @property {number} [port] DoT's port.
 * @property {string[]} bootstrapIps The resolver's own addresses.
 * @property {boolean} isPreset
 * @property {'none' | 'malware' | 'ads' | 'family'} filtering
 * @property {boolean} synced
 * @property {import('./sync/apply').Elsewhere} [elsewhere]
 * @property {string} [createdAt] ISO 8601.
 * @property {string} [updatedAt] ISO 8601.
 *
 * @typedef {{ protocol: 'doh', url: string, bootstrapIps: string[] }
 *     | { protocol: 'dot', serverName: string, port: number, bootstrapIps: string[] }} Endpoint One way to reach a resolver.
 */

export const PROTOCOL_NAMES = { doh: 'DoH', dot: 'DoT' };
export const FILTERING_NAMES = { none: 'No filter', malware: 'Blocks malware', ads: 'Blocks ads', family: 'Family filter' };
export const DEFAULT_PORTS = { doh: 443, dot: 853 };

/** The form in which names are compared, both for uniqueness and by automation actions. */
export const nameKey = name => name.trim().normalize('NFC').toLowerCase();

/** The resolver's endpoint for this protocol, if it has one or one can be derived. Otherwise its own. */
export function endpointOf(resolver, protocol = resolver.protocol) {
    const { url, serverName, port, bootstrapIps } = resolver;
    const own =
        (resolver.protocol ?? protocol) === 'doh'
            ? { protocol: 'doh', url, bootstrapIps }
            : { protocol: 'dot', serverName, port, bootstrapIps };
    return protocol && protocol !== own.protocol ? (otherEndpoint(own) ?? own) : own;
}

/**
 * The endpoint that a phone with these protocols uses: the user's choice of protocol, or else the resolver's own, or else
 * any other that both have. If they have none in common it is the resolver's own, which can still be tested.
 *
 * @param {{ presetProtocol: string, protocolChoices?: Record<string, string> }} settings The choices are by resolver id.
 */
export function endpointFor(resolver, settings, protocols) {
    const chosen = resolver.isPreset ? settings.presetProtocol : settings.protocolChoices?.[resolver.id];
    const usable = protocol => protocols.includes(protocol) && endpointOf(resolver, protocol).protocol === protocol;
    return endpointOf(resolver, [chosen, resolver.protocol, ...protocols].find(usable));
}

/** A custom resolver's or an endpoint's DoH URL or DoT name. */
export const addressOf = ({ protocol, url, serverName }) => (protocol === 'doh' ? url : serverName);

/** Whether a large provider runs the resolver, and so keeps its certificate valid and knows no local names. */
export const hasKnownProvider = resolver => resolver.isPreset || hostedFilterOf(addressOf(resolver)) !== null;

/** Whether the resolver blocks anything. A hosted profile is taken to, even if the user has not said what. */
export function hasFilter(resolver) {
    if (resolver.filtering !== 'none') return true;
    const hosted = resolver.isPreset ? null : hostedFilterOf(addressOf(resolver));
    return Boolean(hosted?.profileId) && hosted.service.publicProfiles?.get(hosted.profileId) !== 'none';
}

/** What a badge says that the resolver blocks. */
export const filterName = resolver =>
    resolver.filtering === 'none' && hasFilter(resolver) ? 'Your own filter' : FILTERING_NAMES[resolver.filtering];

/** The host and port behind an endpoint. An IPv6 host comes without its brackets. */
export function peerOf({ protocol, url, serverName, port }) {
    if (protocol === 'dot') return { host: serverName, port };
    const [, ipv6, name, urlPort = DEFAULT_PORTS.doh] = /^https:\/\/(?:\[(.+?)\]|([^:/]+))(?::(\d+))?/.exec(url);
    return { host: ipv6 ?? name, port: Number(urlPort) };
}

/** A resolver on the user's own network may well have a certificate from their own root. A public one should not. */
export function isPublicResolver(resolver) {
    const { host } = peerOf(endpointOf(resolver));
    const addresses = [parseIp(host), ...resolver.bootstrapIps].filter(Boolean);
    return !addresses.some(isPrivateIp) && !isUnderAny(host, [...LOCAL_DOMAINS, 'local']);
}

/** Why a phone whose OS has these protocols cannot apply the resolver, or null if it can. */
export function unsupportedReason(resolver, protocols) {
    const { name } = resolver;
    const { protocol, port } = endpointFor(resolver, {}, protocols);
    if (!protocols.includes(protocol)) {
        return `This phone can only apply DoT, and ${name} uses DoH. Add the provider’s DoT name instead.`;
    }
    if (protocol === 'dot' && port !== DEFAULT_PORTS.dot) {
        return `This phone can only apply DoT on port 853, and ${name} uses port ${port}.`;
    }
    return null;
}

/** An endpoint as the OS takes it. */
export function serverOf(endpoint) {
    const { port, ...server } = endpoint;
    // iOS keeps to a URL's own port only when it is given no addresses.
    return peerOf(endpoint).port === DEFAULT_PORTS[endpoint.protocol] ? server : { ...server, bootstrapIps: [] };
}
