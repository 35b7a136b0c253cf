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
 * @property {import('./sync/merge').Elsewhere} [elsewhere]
 * @property {string} [createdAt] ISO 8601.
 * @property {string} [updatedAt] ISO 8601.
 *
 * @typedef {{ protocol: 'doh', url: string, bootstrapIps: string[] }
 *     | { protocol: 'dot', serverName: string, port: number, bootstrapIps: string[] }} Endpoint One way to reach a resolver.
 */

export const PROTOCOL_NAMES = { doh: 'DoH', dot: 'DoT' };
export const FILTERING_NAMES = { none: 'No filter', malware: 'Malware', ads: 'Ads', family: 'Family' };
export const DEFAULT_PORTS = { doh: 443, dot: 853 };

/** The form in which names are compared, both for uniqueness and by automation actions. */
export const nameKey = name => name.trim().normalize('NFC').toLowerCase();

/** A custom resolver has one endpoint. A preset has two, and `presetProtocol` picks. */
export function endpointOf({ protocol, url, serverName, port, bootstrapIps }, presetProtocol) {
    return (protocol ?? presetProtocol) === 'doh'
        ? { protocol: 'doh', url, bootstrapIps }
        : { protocol: 'dot', serverName, port, bootstrapIps };
}

/** The host and port behind an endpoint. An IPv6 host comes without its brackets. */
export function peerOf({ protocol, url, serverName, port }) {
    if (protocol === 'dot') return { host: serverName, port };
    const [, ipv6, name, urlPort = DEFAULT_PORTS.doh] = /^https:\/\/(?:\[(.+?)\]|([^:/]+))(?::(\d+))?/.exec(url);
    return { host: ipv6 ?? name, port: Number(urlPort) };
}

/** Why a phone whose OS has these protocols cannot apply the resolver, or null if it can. */
export function unsupportedReason({ name, isPreset, protocol, port }, protocols) {
    if (isPreset) return null;
    if (!protocols.includes(protocol)) {
        return `This phone can only apply DoT, and ${name} uses DoH. Add the provider’s DoT name instead.`;
    }
    if (protocol === 'dot' && port !== DEFAULT_PORTS.dot) {
        return `This phone can only apply DoT on port 853, and ${name} uses port ${port}.`;
    }
    return null;
}

/** An endpoint as the OS takes it. */
export function configOf(endpoint) {
    const { port, ...config } = endpoint;
    // iOS keeps to a URL's own port only when it is given no addresses.
    return peerOf(endpoint).port === DEFAULT_PORTS[endpoint.protocol] ? config : { ...config, bootstrapIps: [] };
}

/** Whether two configurations name the same server. Bootstrap IPs do not count, since Android holds none. */
export const sameServer = (a, b) => a.protocol === b.protocol && (a.url ?? a.serverName) === (b.url ?? b.serverName);
