import { peerOf } from '~/dns/resolver';

/** Properties that hold the format's own words, which must survive even a host called "ok". */
const STRUCTURAL = new Set(['tool', 'at', 'outcome', 'kind', 'resolverId', 'filtering']);
const COMMON_PATHS = ['/', '/dns-query'];
/** A word that may be an account id, and so is hidden even when it turns up by itself. */
const ID_LIKE = /(?=[a-z]*\d)[a-z\d]{5,}|[a-z]{16,}/gi;

/** Every form in which a server might repeat part of a resolver's address. */
function tracesOf({ url, serverName, bootstrapIps }) {
    const hosts = [url && peerOf({ protocol: 'doh', url }).host, serverName].filter(Boolean);
    const wildcards = hosts.filter(host => host.includes('.')).map(host => host.replace(/^[^.]+/, '*'));
    const target = url?.replace(/^https:\/\/[^/]+/, '') ?? '/';
    const paths = [target, target.split('?')[0]].filter(path => !COMMON_PATHS.includes(path));
    const ids = [...hosts, target].join(' ').match(ID_LIKE) ?? [];
    return [url, ...hosts, ...wildcards, ...paths, ...ids, ...bootstrapIps].filter(Boolean);
}

/** Matches the text, but not inside a longer word or number. A URL's escape, such as %2F, parts words too. */
const asWholeWord = text =>
    text.replace(/\W/g, '\\$&').replace(/\w$/, '$&(?![a-z\\d])').replace(/^\w/, '(?<=^|[^a-z\\d]|%..)$&');

function createCensor(resolvers) {
    const owners = new Map(resolvers.flatMap(each => tracesOf(each).map(trace => [trace.toLowerCase(), each.name])));
    if (owners.size === 0) return text => text;
    const longestFirst = [...owners.keys()].sort((a, b) => b.length - a.length);
    const anyTrace = new RegExp(longestFirst.map(asWholeWord).join('|'), 'gi');
    return text => text.replace(anyTrace, trace => `[${owners.get(trace.toLowerCase())}]`);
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
    const censor = createCensor(resolvers);
    return JSON.parse(JSON.stringify(report), (key, value) => {
        if (typeof value === 'string') return STRUCTURAL.has(key) ? value : censor(value);
        if (!value?.redacted) return value;
        const { redacted, ...field } = value;
        return { ...field, value: redacted };
    });
}
