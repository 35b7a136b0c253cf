import { parseIp } from '~/dns/input/ip';
import { peerOf } from '~/dns/resolver';

/** Properties that hold the format's own words, which must survive even a host called "ok". */
const STRUCTURAL = new Set(['tool', 'at', 'outcome', 'kind', 'resolverId', 'filtering']);
const COMMON_PATHS = ['/', '/dns-query'];
/** A word that may be an account id, and so is hidden even when it turns up by itself. */
const ID_LIKE = /(?=[a-z]*\d)[a-z\d]{5,}|[a-z]{16,}/gi;

// A URL's escape, such as %2F, parts words too.
const WORD_START = '(?<=^|[^a-z\\d]|%..)';
const WORD_END = '(?:(?![a-z\\d])|(?<![a-z\\d]))';
const SUBDOMAINS = '(?:[\\w*-]{1,63}\\.){0,8}';

/** A certificate lists a host's relatives too: the wildcard over it, or a parent that is more than a bare domain. */
function relativeOf(host) {
    const parent = parseIp(host) ? [] : host.split('.').slice(1);
    return parent.length > 1 && (parent.length > 2 ? parent : ['*', ...parent]).join('.');
}

/** Every form in which a server might repeat part of a resolver's address, but for what its name says anyway. */
function tracesOf({ name, url, serverName, bootstrapIps }) {
    const hosts = [url && peerOf({ protocol: 'doh', url }).host, serverName].filter(Boolean);
    const target = url?.replace(/^https:\/\/[^/]+/, '') ?? '/';
    const paths = [target, target.split('?')[0]].filter(path => !COMMON_PATHS.includes(path));
    const subdomains = hosts.flatMap(host => host.split('.').slice(0, -2));
    const ids = [...subdomains, target].join(' ').match(ID_LIKE) ?? [];
    const traces = [url, ...hosts, ...hosts.map(relativeOf), ...paths, ...ids, ...bootstrapIps].filter(Boolean);
    return traces.map(trace => trace.toLowerCase()).filter(trace => !name.toLowerCase().includes(trace));
}

/** Looks only for the traces that occur in `haystack`, which is seldom any, so that many resolvers cost little. */
function createCensor(resolvers, haystack) {
    const owners = new Map(resolvers.flatMap(each => tracesOf(each).map(trace => [trace, each.name])));
    const present = [...owners.keys()].filter(trace => haystack.includes(trace)).sort((a, b) => b.length - a.length);
    if (present.length === 0) return text => text;

    const traces = present.map(trace => trace.replace(/\W/g, '\\$&')).join('|');
    const pattern = new RegExp(`(?:${WORD_START}${SUBDOMAINS}(?!/)|(?=/))(${traces})${WORD_END}`, 'gi');
    return text => text.replace(pattern, (match, trace) => `[${owners.get(trace.toLowerCase())}]`);
}

/**
 * A report as it may be copied or stored: these resolvers' addresses give way to their names, wherever they turn up, and
 * redacted fields lose their values.
 *
 * @param {import('./result').Report} report
 * @param {import('~/dns/resolver').Resolver[]} resolvers
 * @returns {import('./result').Report}
 */
export function conceal(report, resolvers) {
    const json = JSON.stringify(report);
    const censor = createCensor(resolvers, json.toLowerCase());
    return JSON.parse(json, (key, value) => {
        if (typeof value === 'string') return STRUCTURAL.has(key) ? value : censor(value);
        if (!value?.redacted) return value;
        const { redacted, ...field } = value;
        return { ...field, value: redacted };
    });
}
