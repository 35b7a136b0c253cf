import { parseWebHost } from './hostname';
import { parseIp } from './ip';
import { foldWidth, visibleText } from './pasted';

/** Room for a full list of the longest names. */
const MAX_TEXT_LENGTH = 30_000;
const MAX_QUOTED_LENGTH = 40;

const SCHEME = /(?:[a-z]+:\/\/\[?)?/;
/** Ends at a space, a separator, a quote, a bracket or the start of a path. */
const AUTHORITY = /([^\s,;、"'`“”‘’„«»<>()[\]/?#]+)/;
/** A path may hold commas, so it ends only at a space or the next link. */
const PATH = /(?:[/?#](?:(?![,;]\W?[a-z]+:\/\/)\S)*)?/;
const ENTRY = new RegExp(SCHEME.source + AUTHORITY.source + PATH.source, 'gi');

const LIST_MARKER = /^([-*•–.]|\d+\.)$/;

/** Without a user name, a leading `*.` or `.`, and a port. */
const hostOf = authority =>
    authority
        .slice(authority.lastIndexOf('@') + 1)
        .replace(/^\*?\./, '')
        .replace(/^([^:]*):\d+$/, '$1');

function errorFor(host, isAlone) {
    const quoted = `“${host.length > MAX_QUOTED_LENGTH ? `${host.slice(0, MAX_QUOTED_LENGTH)}…` : host}”`;
    const domain = parseWebHost(host);
    if (parseIp(host)) return `${quoted} is an IP address, which needs no lookup and so no exception.`;
    if (host.includes('*')) return `${quoted} has a wildcard inside it. Enter the domain, which covers every name under it.`;
    if (!domain) return `${quoted} is not a valid domain. Use letters, digits, hyphens and dots.`;
    // Among others, a word with no dot is more likely part of a sentence than a private ending such as corp.
    if (!isAlone && !domain.includes('.')) return `${quoted} has no dot. If it is a domain, add it by itself.`;
}

/**
 * The domains in a typed or pasted text, which may be one or several names, links or mail addresses.
 *
 * @returns {{ domains: string[] } | { error: string }} The domains are in lower-case ASCII, and each is there once.
 */
export function parseDomainList(text) {
    if (text.length > MAX_TEXT_LENGTH) return { error: 'That text is too long. Paste only the domains.' };
    const authorities = Array.from(foldWidth(visibleText(text)).matchAll(ENTRY), match => match[1]);
    const hosts = [...new Set(authorities.filter(each => !LIST_MARKER.test(each)).map(hostOf))].filter(Boolean);
    if (hosts.length === 0) return { error: 'Enter a domain, such as example.org.' };

    const error = hosts.map(host => errorFor(host, hosts.length === 1)).find(Boolean);
    return error ? { error } : { domains: [...new Set(hosts.map(parseWebHost))] };
}
