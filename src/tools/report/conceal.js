import { parseIp } from '~/dns/input/ip';
import { hostedFilterOf, providerOf } from '~/dns/providers';
import { addressOf, endpointOf, peerOf } from '~/dns/resolver';

export const HIDDEN = '[hidden]';

/** Properties that hold the format's own words, which must survive even an id such as "ok". */
const STRUCTURAL = new Set(['tool', 'at', 'outcome', 'kind', 'resolverId', 'filtering', 'protocol', 'source']);

/** A word that may be an account id, and so is hidden even when it turns up by itself. */
const ID_LIKE = /(?=[a-z]*\d)[a-z\d]{5,}|[a-z]{16,}/gi;
/** Self-hosted servers take a client's id as a query, or as a path below the usual one. */
const PATH_WITH_ID = /\?.|^\/dns-query\/./;
/** NextDNS's dashboard and set-up pages have the id in their addresses too. */
const DASHBOARD = /^(?:my|link-ip)\.nextdns\.io\/([\da-f]{6})\b/;
const HOST_AND_PATH = /([a-z\d.-]+)(?::\d+)?(\/[\w%/+-]*)?/g;

// A URL's escape, such as %2F, parts words too.
const WORD = /%[\da-f]{2}|[a-z\d]+/gi;
const WORD_START = '(?<=^|[^a-z\\d]|%..)';
const WORD_END = '(?:(?![a-z\\d])|(?<![a-z\\d]))';
const SUBDOMAINS = '(?:[\\w*-]{1,63}\\.){0,8}';

/** The account ids in any hosted filter's address that the text holds, saved or not, or in a name under one. */
function accountIdsIn(text) {
    const unescaped = text.replace(/%2f/g, '/').replace(/%3a/g, ':');
    return Array.from(unescaped.matchAll(HOST_AND_PATH)).flatMap(([, dotted, path = '']) => {
        const host = dotted.replace(/\.$/, '');
        if (!providerOf(host)) return [];
        const parents = host.split('.').map((_, index, labels) => labels.slice(index).join('.'));
        const ids = [host + path, ...parents].map(address => hostedFilterOf(address)?.accountId);
        return [...ids, DASHBOARD.exec(host + path)?.[1]].filter(Boolean);
    });
}

const pathOf = ({ url }) => url?.replace(/^https:\/\/[^/]+/, '') ?? '';

/** What identifies the owner in a saved resolver's address: a hosted filter's account id, or an id in a DoH path. */
function savedIdsOf(resolver) {
    const hosted = hostedFilterOf(addressOf(resolver));
    return (hosted ? hosted.accountId : pathOf(resolver).toLowerCase().match(ID_LIKE)) ?? [];
}

/** A certificate lists a host's relatives too: the wildcard over it, or a parent that is more than a bare domain. */
function relativeOf(host) {
    const parent = parseIp(host) ? [] : host.split('.').slice(1);
    return parent.length > 1 && (parent.length > 2 ? parent : ['*', ...parent]).join('.');
}

/** Every form in which a resolver's certificate might repeat its address, but for what its name says anyway. */
function addressesOf(resolver) {
    const hosts = ['doh', 'dot'].map(protocol => peerOf(endpointOf(resolver, protocol)).host);
    const ids = hosts.flatMap(host => host.split('.').slice(0, -2).join('.').match(ID_LIKE) ?? []);
    const parts = [...hosts, ...hosts.map(relativeOf), ...ids, ...resolver.bootstrapIps].filter(Boolean);
    return parts.filter(part => !resolver.name.toLowerCase().includes(part));
}

/** Makes a function that replaces each of these words. Only those in `haystack` count, so many resolvers cost little. */
function createReplacer(words, haystack, { prefix = '', replacement }) {
    const present = [...new Set(words)].filter(word => haystack.includes(word.toLowerCase()));
    if (present.length === 0) return text => text;

    const longestFirst = present.sort((a, b) => b.length - a.length).map(word => word.replace(/\W/g, '\\$&'));
    const pattern = new RegExp(`(?:${WORD_START}${prefix}(?!/)|(?=/))(?:${longestFirst.join('|')})${WORD_END}`, 'gi');
    return text => text.replace(pattern, () => replacement);
}

/** A copy of the report with `change` applied to its text, and with redacted fields in place of their values. */
function mapText(report, change) {
    return JSON.parse(JSON.stringify(report), (key, value) => {
        if (typeof value === 'string') return STRUCTURAL.has(key) ? value : change(value);
        if (!value?.redacted) return value;
        const { redacted, ...field } = value;
        return { ...field, value: redacted };
    });
}

const textsIn = value => (typeof value === 'string' ? value : Object.values(value ?? {}).flatMap(textsIn));

/**
 * A report as it may be copied or stored. What the user typed and the answers to it stay whole, except for account ids and
 * redacted fields.
 *
 * @param {import('./result').Report} report
 * @param {import('~/dns/resolver').Resolver[]} customResolvers
 * @param {import('~/dns/resolver').Resolver} [subject] The resolver that the report describes. Unless it is a preset, its
 *     address gives way to its name.
 * @returns {import('./result').Report}
 */
export function conceal(report, customResolvers, subject) {
    const haystack = textsIn(report).join('\n').toLowerCase();
    const ids = new Set([...accountIdsIn(haystack), ...customResolvers.flatMap(savedIdsOf)]);
    const paths = customResolvers.map(pathOf).filter(path => PATH_WITH_ID.test(path));
    const hidePaths = createReplacer(paths, haystack, { replacement: `/${HIDDEN}` });
    const hideIds = text => hidePaths(text).replace(WORD, word => (ids.has(word.toLowerCase()) ? HIDDEN : word));
    if (!subject || subject.isPreset) return mapText(report, hideIds);

    const useName = createReplacer(addressesOf(subject), haystack, { prefix: SUBDOMAINS, replacement: `[${subject.name}]` });
    return mapText(report, text => hideIds(useName(text)));
}
