import { HOSTED_SERVICES, hostedFilterOf, otherEndpoint } from '../providers';
import { DEFAULT_PORTS, peerOf } from '../resolver';
import { BootstrapIps, Endpoint, Port, validate } from '../schema';
import { parseHostname } from './hostname';
import { isMistypedIp, parseIp, parseIpList, splitPort, unusableIpReason } from './ip';
import { escapePath, foldWidth, unwrap } from './pasted';
import { decodeStamp } from './stamp';

const MAX_LENGTH = 2048;

/** None of these quotes the address, which can hold an account id. */
const MESSAGES = {
    empty: 'An address is needed. Paste the DoH URL or DoT name from your provider.',
    tooLong: 'An address can be 2,048 characters at most.',
    several: 'Enter one address, on one line, with nothing else around it.',
    textAfter: 'There is other text after the address. Remove it.',
    plainHttp: 'A DoH URL must use https. Plain http is not encrypted.',
    otherScheme: 'Only DoH and DoT can be used. Enter an https:// URL or a DoT name.',
    noScheme: 'If this is a DoH URL, start it with https://. A DoT name has no path.',
    noPath: 'A DoH URL needs a path, usually /dns-query.',
    noProfile: 'This address has no profile id, and so no filter. Copy the whole address from your provider’s set-up page.',
    bareId: 'This looks like a profile id: say whose, or paste the whole address.',
    password: 'A user name or password in the address is not supported.',
    bareIpv6: 'Put an IPv6 address in brackets, as in https://[2001:db8::53]/dns-query.',
    hostname: 'That is not a valid hostname. Use letters, digits, hyphens and dots, as in dns.example.net.',
    mistypedIp: 'This looks like a mistyped IP address. One has four numbers, each from 0 to 255.',
    ipForName: 'DoT needs the name on the certificate, not an IP address. Put the IP under Bootstrap IPs.',
    placeholder: 'Replace the part in { } or < > with your own value.',
    remark: 'Only IP addresses can follow in brackets. Correct or remove that part.',
    strayEnd: 'The address ends in punctuation that was probably copied with it. Remove it.',
    stampAddress: 'The stamp’s server address is not an IP address. Enter the DoH URL or DoT name instead.',
};

const invalid = code => ({ error: MESSAGES[code] });

/** What systemd-resolved and unbound put before a server, and providers' set-up pages show with it. */
const CONFIG_KEY = /^(?:DNS\s*=|forward-addr:)\s*/i;
/** The variable that ends a DoH URI template (RFC 8484), also as a browser's address bar escapes it. */
const DNS_VARIABLE = /(?:\{|%7B)[?&]dns(?:\}|%7D)$/i;

function validateEndpoint(endpoint) {
    const { value, error } = validate(Endpoint, { ...endpoint, bootstrapIps: [] });
    return value ?? { error };
}

/** The text as a hosted filter's profile id, if it looks like one: a single word with a digit, or in hexadecimal. */
export function parseBareId(text) {
    const word = foldWidth(unwrap(text)).toLowerCase();
    return /^[a-z\d]{6,63}$/.test(word) && /\d|^[a-f]+$/.test(word) ? word : null;
}

/** A space belongs in a device's name, as in `/ab12cd/Kid Tablet`. Anywhere else it ends the address. */
function hasTextAfter(host, path) {
    const [first, ...rest] = path.split(/\s/);
    if (rest.length === 0) return false;
    return !/^\/[^?]+\/[^/?]+$/.test(first) || hostedFilterOf(host + first)?.device === '';
}

function parseDoh(text) {
    const [, typedAuthority, typedPath] = /^([^/?#]*)([^#]*)/.exec(text);
    const authority = foldWidth(typedAuthority);
    if (authority.includes('@')) return invalid('password');
    if (/^[^[].*:.*:|^::/.test(authority)) return invalid('bareIpv6');

    const { host: typedHost, port = DEFAULT_PORTS.doh } = splitPort(authority);
    const ip = parseIp(typedHost);
    const host = ip ?? parseHostname(typedHost);
    if (isMistypedIp(typedHost)) return invalid('mistypedIp');
    if (!host) return invalid('hostname');
    const error = validate(Port, port).error ?? (ip && unusableIpReason(ip));
    if (error) return { error };

    const path = typedPath.trimEnd().replace(DNS_VARIABLE, '');
    const hosted = hostedFilterOf(host);
    // Mail and chat apps turn a DoT name into a link.
    if (hosted?.profileId && port === DEFAULT_PORTS.doh && ['', '/'].includes(path)) return parseDot(host);

    // The path and query select the user's filter, so nothing in them is guessed at: they pass as they are, or are refused.
    if (!path.startsWith('/')) return invalid(hosted && !hosted.profileId ? 'noProfile' : 'noPath');
    if (/\{.*\}|<.*>/.test(path)) return invalid('placeholder');
    if (/\s\(.*\)$/.test(path)) return invalid('remark');
    if (/\s[\w-]+\.[\w-]+\.\w/.test(path)) return invalid('several');
    if (hasTextAfter(host, path)) return invalid('textAfter');
    if (/[.,;。…"'”’`>]$/.test(path)) return invalid('strayEnd');

    const origin = `https://${host.includes(':') ? `[${host}]` : host}${port === DEFAULT_PORTS.doh ? '' : `:${port}`}`;
    return validateEndpoint({ protocol: 'doh', url: origin + escapePath(path) });
}

/** Takes `name` and `ip#name`, with an optional `:port` or `@port` after whichever comes first. */
function parseDot(text) {
    const [, peer, certified] = /^([^#]*)(?:#(.*))?$/.exec(foldWidth(text).replace(/[,;]$/, ''));
    if (peer.includes('/')) return invalid('noScheme');
    if (/^\S+\.[a-z]{2,}(:\d+)?\s+[^.]+$/i.test(certified ?? peer)) return invalid('textAfter');

    const { host, port = DEFAULT_PORTS.dot } = splitPort(peer);
    if (isMistypedIp(host)) return invalid('mistypedIp');
    const ip = parseIp(host);
    const serverName = parseHostname(ip ? (certified ?? '') : host);
    if (parseBareId(serverName ?? host)) return invalid('bareId');
    if (!serverName) return invalid(ip && !/\D/.test(certified ?? '') ? 'ipForName' : 'hostname');
    if (!ip && certified) return invalid('hostname');
    return withBootstrapIps(validateEndpoint({ protocol: 'dot', serverName, port }), ip ? [{ ip }] : []);
}

function parseStamp(text) {
    if (/\s/.test(text)) return invalid('textAfter');
    const { error, protocol, address, host, path } = decodeStamp(text.replace(/[.,;]$/, ''));
    if (error) return { error };
    if (/[\s/?#@]/.test(host)) return invalid('hostname');
    if (protocol === 'doh' && !path.startsWith('/')) return invalid('noPath');

    const server = splitPort(address);
    const ip = parseIp(server.host);
    if (server.host && !ip) return invalid('stampAddress');

    const { host: name, port = server.port ?? DEFAULT_PORTS[protocol] } = splitPort(host);
    const endpoint = parseEndpoint(`${protocol === 'doh' ? 'https' : 'tls'}://${name}:${port}${path}`);
    return withBootstrapIps(endpoint, ip ? [{ ip }] : []);
}

/** A link to a hosted filter's dashboard stands for the profile that it shows. Null for any other text. */
function parseDashboardLink(text) {
    const service = HOSTED_SERVICES.find(({ dashboard }) => dashboard?.test(text));
    if (!service) return null;
    const { id } = service.dashboard.exec(text).groups;
    return id ? validateEndpoint({ protocol: 'doh', url: service.url(id.toLowerCase(), '') }) : invalid('noProfile');
}

function parseEndpoint(text) {
    if (text === '') return invalid('empty');
    if (/[\p{Cc}\p{Cs}\p{Zl}\p{Zp}]|[\s,;]\w+:\/\//u.test(text)) return invalid('several');

    const [, scheme, rest] = /^(?:([^:：/.]+)[:：][/／]{2})?(.*)$/.exec(text);
    if (/^[^?#]*:\/\//.test(rest)) return invalid('several');
    switch (scheme && foldWidth(scheme).toLowerCase()) {
        case undefined:
            if (rest.includes('/') && hostedFilterOf(rest)) return parseDoh(rest);
            return parseDashboardLink(rest) ?? parseDot(rest);
        case 'tls':
        case 'dot':
            return parseDot(rest.replace(/\/$/, ''));
        case 'https':
            return parseDashboardLink(rest) ?? parseDoh(rest);
        case 'http':
            return invalid('plainHttp');
        case 'sdns':
            return parseStamp(rest);
        default:
            return invalid('otherScheme');
    }
}

/** Splits off the IP addresses that a provider lists after an address, with or without brackets. */
function splitIps(text) {
    const [, address, list] = /^(.*)\s\(([^()]+)\)$/s.exec(text) ?? /^(\S+)\s(.+)$/s.exec(text) ?? [];
    const addresses = list && parseIpList(list).addresses;
    return addresses ? [unwrap(address), addresses] : [text, []];
}

/**
 * Reads a resolver's address as people type or paste it. Equal addresses come out equal, and a result parses to itself.
 *
 * @returns {import('../resolver').Endpoint | { error: string }} The error is fit to show, and says what to do.
 */
export function parseResolverAddress(text) {
    if (text.trim().length > MAX_LENGTH) return invalid('tooLong');
    const [address, ips] = splitIps(unwrap(unwrap(text).replace(CONFIG_KEY, '')));
    return withBootstrapIps(parseEndpoint(address), ips);
}

/**
 * The endpoint with these addresses after its own, each once. An error is passed on as it is.
 *
 * @param {{ ip: string, port?: number }[]} addresses
 * @returns {import('../resolver').Endpoint | { error: string }}
 */
export function withBootstrapIps(endpoint, addresses) {
    if (endpoint.error) return endpoint;
    const { port: ownPort } = peerOf(endpoint);
    for (const { ip, port = ownPort } of addresses) {
        const error = unusableIpReason(ip);
        if (error) return { error };
        if (port !== ownPort) {
            return {
                error: `${ip} is given with port ${port}, but this resolver uses port ${ownPort}. Correct one of them.`,
            };
        }
    }
    const ips = new Set([...endpoint.bootstrapIps, ...addresses.map(({ ip }) => ip)]);
    const { value: bootstrapIps, error } = validate(BootstrapIps, [...ips]);
    return error ? { error } : { ...endpoint, bootstrapIps };
}

/** An endpoint's address as the user would type it. */
export function formatAddress({ protocol, url, serverName, port }) {
    if (protocol === 'doh') return url;
    return port === DEFAULT_PORTS.dot ? serverName : `${serverName}:${port}`;
}

/**
 * Equal for two endpoints that are the same resolver. A hosted profile is the same over either protocol, and `%7e`, `%7E`
 * and `~` are the same to a server (RFC 3986, section 6.2.2). Bootstrap IPs do not count.
 */
export function addressKey(endpoint) {
    const overDot = endpoint.protocol === 'doh' ? otherEndpoint(endpoint) : null;
    return formatAddress(overDot ?? endpoint).replace(/%([0-9a-f]{2})/gi, (escaped, hex) => {
        const character = String.fromCharCode(parseInt(hex, 16));
        return /[\w.~-]/.test(character) ? character : escaped.toUpperCase();
    });
}
