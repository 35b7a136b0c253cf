import { isUnderAny } from './domains';

/**
 * @typedef {object} Provider A company whose resolvers Sotto recognises.
 * @property {string} name
 * @property {string[]} domains Its resolvers are at these names or below them.
 * @property {HostedService[]} hosted
 * @property {ProviderCheck} [check]
 * @property {Record<string, string>} [filterTestNames] By the kind of filter: a harmless name that its preset blocks.
 * @property {{ domain: string, addresses: string[] }} [blockPage] Where it sends a blocked name, and that page's own domain.
 * @property {boolean} [blocksWithNxdomain] Its presets block with a bare NXDOMAIN, and never with the zero address.
 *
 * @typedef {object} ProviderCheck A name by which a provider shows whether a lookup reached it, and over which protocol.
 * @property {'statements' | 'record' | 'page'} kind With 'statements', names such as `X.is-dot.NAME` resolve only if they
 *     are true. With 'record', the name's TXT answer is the protocol. With 'page', a web page tells how its host was found.
 * @property {string} name
 * @property {string} [separator] What joins a random label to the name, to make the page's host.
 * @property {string} [path]
 * @property {(page: object) => { protocol?: string, hasProfile?: boolean }} [read]
 *
 * @typedef {object} HostedService A filter that the provider runs, selected by a profile id in the address.
 * @property {string} name
 * @property {RegExp} doh Matches a URL's host and path, and captures `id` and `device` where they are given.
 * @property {RegExp} dot The same for a DoT name.
 * @property {(id: string, device: string) => string} url `device` is a name that labels the provider's log, or ''.
 * @property {(id: string, device: string) => string} serverName
 * @property {RegExp} [dashboard] Matches the host and path of a page of its dashboard, and captures `id` where it is given.
 * @property {Map<string, string>} [publicProfiles] Present if the ids are shared by everyone: what the known ones filter.
 *
 * @typedef {object} HostedFilter What one address says about a hosted service.
 * @property {HostedService} service
 * @property {string | null} profileId In lower case. Without one, the service filters nothing.
 * @property {string | null} accountId The profile id, if it identifies a subscriber.
 * @property {string} device
 */

const DOT_PORT = 853;
const MAX_LABEL_LENGTH = 63;

const joinPresent = (separator, ...parts) => parts.filter(Boolean).join(separator);

/** As much of a device's name as a hostname label can hold beside the id. `space` is how the provider spells a space. */
const deviceLabel = (device, id, space) =>
    device
        .replace(/%20|[ +]/g, space)
        .replace(/%[\da-f]{2}|[^a-z\d-]/gi, '')
        .slice(0, Math.max(0, MAX_LABEL_LENGTH - id.length - 1))
        .replace(/^-+|-+$/g, '')
        .toLowerCase();

/** @type {Provider[]} */
export const PROVIDERS = [
    {
        name: 'NextDNS',
        domains: ['nextdns.io'],
        check: {
            kind: 'page',
            name: 'test.nextdns.io',
            separator: '.',
            path: '/',
            // It says 'unconfigured' both of a lookup that came without a profile and of one that never came.
            read: ({ status, protocol }) => (status === 'unconfigured' ? { hasProfile: false } : { protocol }),
        },
        hosted: [
            {
                name: 'NextDNS',
                // Its Apple profiles and router guides use other hosts, such as apple.dns and dns1, for the same profiles.
                doh: /^(?:(?:anycast|apple|firefox|ultralow)\.)?dns[12]?\.nextdns\.io(?:\/dns-query|\/(?<id>[a-z\d]{1,63})(?:\/(?<device>[^/]+))?)?$/i,
                dot: /^(?:(?:anycast|apple|firefox|ultralow)\.|(?:(?<device>[a-z\d-]+)-)?(?<id>[a-z\d]+)\.)?dns[12]?\.nextdns\.io$/i,
                url: (id, device) => joinPresent('/', 'https://dns.nextdns.io', id, device.replace(/--/g, '%20')),
                serverName: (id, device) => `${joinPresent('-', deviceLabel(device, id, '--'), id)}.dns.nextdns.io`,
                // Pages such as /signup have six letters too.
                dashboard: /^my\.nextdns\.io(?:\/(?<id>[a-f]{6}|(?=[a-z]*\d)[a-z\d]{6}))?(?:[/?#]\S*)?$/i,
            },
        ],
    },
    {
        name: 'Control D',
        domains: ['controld.com'],
        check: {
            kind: 'page',
            name: 'verify.controld.com',
            separator: '.',
            path: '/detect',
            read: ({ body }) => ({ protocol: body?.protocol }),
        },
        hosted: [
            {
                name: 'Control D',
                doh: /^dns\.controld\.com(?:\/dns-query|\/(?<id>[a-z\d]{1,63})(?:\/(?<device>[^/]+))?)?$/i,
                dot: /^(?:(?<id>[a-z\d]+)(?:-(?<device>[a-z\d-]+))?\.)?dns\.controld\.com$/i,
                url: (id, device) => joinPresent('/', 'https://dns.controld.com', id, device),
                serverName: (id, device) => `${joinPresent('-', id, deviceLabel(device, id, '-'))}.dns.controld.com`,
            },
            {
                name: 'Control D Free',
                doh: /^freedns\.controld\.com(?:\/dns-query|\/(?<id>[a-z\d](?:[a-z\d-]{0,61}[a-z\d])?))?$/i,
                dot: /^(?:(?<id>[a-z\d-]+)\.)?freedns\.controld\.com$/i,
                url: id => `https://freedns.controld.com/${id}`,
                serverName: id => `${id}.freedns.controld.com`,
                publicProfiles: new Map([
                    ['p0', 'none'],
                    ['p1', 'malware'],
                    ['p2', 'ads'],
                    ['p3', 'ads'],
                    ['family', 'family'],
                ]),
            },
        ],
    },
    {
        name: 'AdGuard',
        domains: ['adguard-dns.com'],
        check: {
            kind: 'page',
            name: 'dnscheck.adguard-dns.com',
            separator: '-',
            path: '/dnscheck/test',
            read: page => ({ protocol: page.protocol, hasProfile: Boolean(page.profile_id) }),
        },
        // AdGuard publishes no test name. Both of its presets block this advertising domain.
        filterTestNames: { ads: 'doubleclick.net', family: 'doubleclick.net' },
        blockPage: { domain: 'adguard.com', addresses: ['94.140.14.33', '94.140.14.35'] },
        hosted: [
            {
                name: 'AdGuard DNS',
                doh: /^d\.adguard-dns\.com(?:\/dns-query(?:\/(?<id>[a-z\d]{1,63}))?)?$/i,
                dot: /^(?:(?<id>[a-z\d]+)\.)?d\.adguard-dns\.com$/i,
                url: id => `https://d.adguard-dns.com/dns-query/${id}`,
                serverName: id => `${id}.d.adguard-dns.com`,
            },
        ],
    },
    {
        name: 'Cloudflare',
        domains: ['cloudflare-dns.com', 'one.one.one.one', 'cloudflare-gateway.com'],
        check: { kind: 'statements', name: 'help.every1dns.net' },
        filterTestNames: { family: 'nudity.testcategory.com' },
        hosted: [
            {
                name: 'Cloudflare Gateway',
                doh: /^(?<id>[a-z\d]+)\.cloudflare-gateway\.com\/dns-query$/i,
                dot: /^(?<id>[a-z\d]+)\.cloudflare-gateway\.com$/i,
                url: id => `https://${id}.cloudflare-gateway.com/dns-query`,
                serverName: id => `${id}.cloudflare-gateway.com`,
            },
        ],
    },
    {
        name: 'Quad9',
        domains: ['quad9.net'],
        check: { kind: 'record', name: 'proto.on.quad9.net' },
        filterTestNames: { malware: 'isitblocked.org' },
        blocksWithNxdomain: true,
        hosted: [],
    },
    {
        name: 'OpenDNS',
        domains: ['opendns.com'],
        blockPage: {
            domain: 'opendns.com',
            addresses: [104, 105, 106, 107, 108, 109, 110].map(last => `146.112.61.${last}`),
        },
        hosted: [],
    },
];

/** @type {HostedService[]} */
export const HOSTED_SERVICES = PROVIDERS.flatMap(provider => provider.hosted);

/** @returns {Provider | null} Whose resolver is at this lower-case hostname. */
export const providerOf = host => PROVIDERS.find(({ domains }) => isUnderAny(host, domains)) ?? null;

function matchService(protocol, text) {
    const service = HOSTED_SERVICES.find(candidate => candidate[protocol].test(text));
    if (!service) return null;
    const { id, device = '' } = service[protocol].exec(text).groups;
    const profileId = id?.toLowerCase() ?? null;
    return { service, profileId, accountId: service.publicProfiles ? null : profileId, device };
}

/**
 * @param {string} address A URL or a hostname. A port, a query and a final dot or slash are ignored.
 * @returns {HostedFilter | null}
 */
export function hostedFilterOf(address) {
    const [, scheme, host, path] = /^(https?:\/\/)?([^/?#:]*)[^/?#]*([^?#]*)/i.exec(address);
    return matchService(scheme || path ? 'doh' : 'dot', host.replace(/\.$/, '') + path.replace(/\/$/, ''));
}

/**
 * The same hosted profile in the other protocol. Bootstrap IPs are one host's addresses, so they carry over only when the
 * host stays the same.
 *
 * @param {import('./resolver').Endpoint} endpoint
 * @returns {import('./resolver').Endpoint | null} Null if it cannot be known, which includes an address with a port or a
 *     query of its own, since the other protocol has no place for those.
 */
export function otherEndpoint({ protocol, url, serverName, port = DOT_PORT, bootstrapIps = [] }) {
    const hosted = hostedFilterOf(protocol === 'doh' ? url : serverName);
    const customised = protocol === 'doh' ? /^https:\/\/[^/]*:|\?/.test(url) : port !== DOT_PORT;
    if (!hosted?.profileId || customised) return null;

    const { service, profileId, device } = hosted;
    const derived = { url: service.url(profileId, device), serverName: service.serverName(profileId, device) };
    const ips = derived.url.startsWith(`https://${derived.serverName}/`) ? bootstrapIps : [];
    return protocol === 'doh'
        ? { protocol: 'dot', serverName: derived.serverName, port: DOT_PORT, bootstrapIps: ips }
        : { protocol: 'doh', url: derived.url, bootstrapIps: ips };
}
