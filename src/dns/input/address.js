import { DEFAULT_PORTS } from '../resolver';
import { parseHostname } from './hostname';
import { parseIp, parseIpList } from './ip';
import { escapePath, foldWidth, unwrap } from './pasted';

const MAX_LENGTH = 2048;

/** None of these quotes the address, which can hold an account id. */
const REFUSALS = {
    empty: 'An address is needed. Paste the DoH URL or DoT name from your provider.',
    tooLong: 'An address can be 2,048 characters at most.',
    several: 'Enter one address, on one line, with nothing else around it.',
    plainHttp: 'A DoH URL must use https. Plain http is not encrypted.',
    stamp: 'Enter the DoH URL or DoT name instead of a stamp.',
    otherScheme: 'Only DoH and DoT can be used. Enter an https:// URL or a DoT name.',
    noScheme: 'If this is a DoH URL, start it with https://. A DoT name has no path.',
    noPath: 'A DoH URL needs a path, usually /dns-query.',
    password: 'A user name or password in the address is not supported.',
    bareIpv6: 'Put an IPv6 address in brackets, as in https://[2001:db8::53]/dns-query.',
    port: 'The port is out of range. Use 1 to 65535.',
    hostname: 'That is not a valid hostname. Use letters, digits, hyphens and dots, as in dns.example.net.',
    ipForName: 'DoT needs the name on the certificate, not an IP address. Put the IP under Bootstrap IPs.',
    placeholder: 'Replace the part in { } or < > with your own value.',
    remark: 'Only IP addresses can follow in brackets. Correct or remove that part.',
    strayEnd: 'The address ends in punctuation that was probably copied with it. Remove it.',
};

const refuse = reason => ({ error: REFUSALS[reason] });

/** What systemd-resolved and unbound put before a server, and providers' set-up pages show with it. */
const CONFIG_KEY = /^(?:DNS\s*=|forward-addr:)\s*/i;
/** The variable that ends a DoH URI template (RFC 8484), also as a browser's address bar escapes it. */
const DNS_VARIABLE = /(?:\{|%7B)[?&]dns(?:\}|%7D)$/i;

const isPort = port => port >= 1 && port <= 65535;

function parseDoh(text) {
    const [, typedAuthority, typedPath] = /^([^/?#]*)([^#]*)/.exec(text);
    const authority = foldWidth(typedAuthority);
    if (authority.includes('@')) return refuse('password');
    if (/^[^[].*:.*:|^::/.test(authority)) return refuse('bareIpv6');

    const [, typedHost, digits = DEFAULT_PORTS.doh] = /^(.*?)(?::(\d+))?$/.exec(authority);
    const host = parseIp(typedHost) ?? parseHostname(typedHost);
    const port = Number(digits);
    if (!host) return refuse('hostname');
    if (!isPort(port)) return refuse('port');

    // The path and query select the user's filter, so nothing in them is guessed at: they pass as they are, or are refused.
    const path = typedPath.trimEnd().replace(DNS_VARIABLE, '');
    if (!path.startsWith('/')) return refuse('noPath');
    if (/\{.*\}|<.*>/.test(path)) return refuse('placeholder');
    if (/\s\(.*\)$/.test(path)) return refuse('remark');
    if (/\s[\w-]+\.[\w-]+\.\w/.test(path)) return refuse('several');
    if (/[.,;。…"'”’`>]$/.test(path)) return refuse('strayEnd');

    const origin = `https://${host.includes(':') ? `[${host}]` : host}${port === DEFAULT_PORTS.doh ? '' : `:${port}`}`;
    const url = origin + escapePath(path);
    return url.length > MAX_LENGTH ? refuse('tooLong') : { protocol: 'doh', url, bootstrapIps: [] };
}

/** Takes `name` and `ip#name`, with an optional `:port` or `@port` after whichever comes first. */
function parseDot(text) {
    const [, peer, certified] = /^([^#]*)(?:#(.*))?$/.exec(foldWidth(text).replace(/[,;]$/, ''));
    if (peer.includes('/')) return refuse('noScheme');

    const ported = parseIp(peer) ? null : /^(.*)[:@](\d+)$/.exec(peer);
    const [host, port] = ported ? [ported[1], Number(ported[2])] : [peer, DEFAULT_PORTS.dot];
    const ip = parseIp(host);
    const serverName = parseHostname(ip ? (certified ?? '') : host);
    if (!serverName) return refuse(ip && !/\D/.test(certified ?? '') ? 'ipForName' : 'hostname');
    if (!ip && certified) return refuse('hostname');
    return isPort(port) ? { protocol: 'dot', serverName, port, bootstrapIps: ip ? [ip] : [] } : refuse('port');
}

function parseEndpoint(text) {
    if (text === '') return refuse('empty');
    if (/[\p{Cc}\p{Cs}\p{Zl}\p{Zp}]|[\s,;]\w+:\/\//u.test(text)) return refuse('several');

    const [, scheme, rest] = /^(?:([^:：/.]+)[:：][/／]{2})?(.*)$/.exec(text);
    if (/^[^?#]*:\/\//.test(rest)) return refuse('several');
    switch (scheme && foldWidth(scheme).toLowerCase()) {
        case undefined:
            return parseDot(rest);
        case 'tls':
        case 'dot':
            return parseDot(rest.replace(/\/$/, ''));
        case 'https':
            return parseDoh(rest);
        case 'http':
            return refuse('plainHttp');
        case 'sdns':
            return refuse('stamp');
        default:
            return refuse('otherScheme');
    }
}

/** Splits off the IP addresses that a provider lists after an address, with or without brackets. */
function splitIps(text) {
    const [, address, list] = /^(.*)\s\(([^()]+)\)$/s.exec(text) ?? /^(\S+)\s(.+)$/s.exec(text) ?? [];
    const ips = list && parseIpList(list).ips;
    return ips ? [unwrap(address), ips] : [text, []];
}

/**
 * The one door for a resolver's address, as people type or paste it. Equal addresses come out equal, and a result parses
 * to itself.
 *
 * @returns {import('../resolver').Endpoint | { error: string }} The error is fit to show, and says what to do.
 */
export function parseResolverAddress(text) {
    if (text.trim().length > MAX_LENGTH) return refuse('tooLong');
    const [address, ips] = splitIps(unwrap(unwrap(text).replace(CONFIG_KEY, '')));
    const endpoint = parseEndpoint(address);
    return endpoint.error ? endpoint : withBootstrapIps(endpoint, ips);
}

/** The endpoint with these addresses after its own, each once. */
export const withBootstrapIps = (endpoint, ips) => ({
    ...endpoint,
    bootstrapIps: [...new Set([...endpoint.bootstrapIps, ...ips])],
});

/** An endpoint's address as the user would type it. */
export function formatAddress({ protocol, url, serverName, port }) {
    if (protocol === 'doh') return url;
    return port === DEFAULT_PORTS.dot ? serverName : `${serverName}:${port}`;
}
