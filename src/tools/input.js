import ipaddr from 'ipaddr.js';

import { typeCode, typeName } from '~/dns/codec';
import { Failure } from '~/dns/failure';
import { parseDnsName, parseWebHost } from '~/dns/input/hostname';
import { parseIp } from '~/dns/input/ip';
import { escapePath, foldWidth, unwrap, visibleText } from '~/dns/input/pasted';

// Each reader takes a field's text as it was typed or pasted. It returns what the tool needs, with a `label` for History
// and any `domain` to carry to the next tool, or throws a Failure with the code `invalid`. No message quotes the text, which
// may be a resolver's address.

const MAX_LENGTH = 2048;
const LOCATION = /^(?:([a-z][a-z\d+.-]*):\/\/|\/\/)?(?:([^/?#]*)@)?([^/?#]*)([^#]*)/i;

/** The one kind of name with a slash in it: a reverse zone for a block smaller than a /24 (RFC 2317). */
const CLASSLESS_REVERSE_NAME = /^[\d./-]+\.in-addr\.arpa\.?$/i;

/** Types that belong to a message or ask for a whole zone, by name and by number. */
const NOT_RECORDS = /^(OPT|TKEY|TSIG|IXFR|AXFR|TYPE0*(41|249|250|251|252))$/;

export const invalid = message => new Failure('invalid', message);

/** Takes apart a URL, a mail address, `host:port` or a bare host. It has an `ip` or a `domain`, or neither if it is not valid. */
function split(text, whenEmpty, parseName = parseWebHost) {
    if (text.trim().length > MAX_LENGTH) throw invalid('Enter 2,048 characters at most.');
    const location = unwrap(text);
    if (location === '') throw invalid(whenEmpty);
    if (/[\p{Cc}\p{Cs}]|\s\w+:\/\//u.test(location)) throw invalid('Enter one at a time, on one line.');
    if (/^sdns:/i.test(location)) throw invalid('That is a DNS stamp. Add it under Resolvers to see its address.');
    if (CLASSLESS_REVERSE_NAME.test(location)) return { domain: parseName(location), path: '' };

    const [, scheme, user, typedAuthority, path] = LOCATION.exec(location);
    const authority = foldWidth(typedAuthority).replace(/[,;]$/, '');
    const [, typedHost, digits] = parseIp(authority) ? [null, authority] : /^(\.$|.*?)\.?(?::(\d+))?$/s.exec(authority);
    const port = digits && Number(digits);
    if (port < 1 || port > 65535) throw invalid('The port is out of range. Use 1 to 65535.');

    const ip = parseIp(typedHost);
    return { scheme: scheme?.toLowerCase(), user, ip, domain: ip ? null : parseName(typedHost), port, path };
}

const authorityOf = (host, port) => (host.includes(':') ? `[${host}]` : host) + (port ? `:${port}` : '');

function readName(text, parseName) {
    const { ip, domain } = split(text, 'Enter a domain, such as example.com.', parseName);
    if (ip) throw invalid('That is an IP address. Enter a domain, or use Reverse DNS.');
    if (!domain) throw invalid('That is not a valid domain. Use letters, digits, hyphens and dots, as in example.com.');
    return domain;
}

/** The domain in a pasted link, mail address or host. */
export function readDomain(text) {
    const name = readName(text, parseWebHost);
    return { name, domain: name, label: name };
}

/** A record type's name, from its name in any case, its number, or `TYPE` and its number. */
export function readRecordType(text) {
    const type = foldWidth(visibleText(text))
        .toUpperCase()
        .replace(/^(?:TYPE)?\s*(\d+)$/, 'TYPE$1');
    if (NOT_RECORDS.test(type)) throw invalid('That is not a type of record, and Sotto makes no zone transfers.');
    const code = typeCode(type);
    if (!code) throw invalid('Enter a record type by its name, such as TLSA, or by a number up to 65535.');
    return typeName(code);
}

export function readQuestion(text, { type: typed = 'A', source } = {}) {
    const name = readName(text, parseDnsName);
    const type = readRecordType(typed);
    return { name, type, source, domain: parseWebHost(name), label: `${name} ${type}` };
}

function pointerName(address) {
    if (address.kind() === 'ipv4') return `${address.toByteArray().reverse().join('.')}.in-addr.arpa`;
    return `${address.toFixedLengthString().match(/\w/g).reverse().join('.')}.ip6.arpa`;
}

/** The PTR question for an IP address. An IPv4 address that is written as IPv6 (`::ffff:192.0.2.1`) counts as IPv4. */
export function readReverseQuestion(text, { source } = {}) {
    const typed = split(text, 'Enter an IP address, such as 192.0.2.1.').ip;
    if (!typed) throw invalid('That is not an IP address. Enter one such as 192.0.2.1 or 2001:db8::1.');
    const address = ipaddr.process(typed);
    const ip = parseIp(address.toString());
    return { ip, name: pointerName(address), type: 'PTR', source, label: ip };
}

export function readPeer(text) {
    const { scheme, ip, domain, port = scheme === 'tls' ? 853 : 443 } = split(text, 'Enter a host, such as example.com.');
    const host = ip ?? domain;
    if (!host) throw invalid('That is not a valid host. Enter one such as example.com or example.com:8443.');
    return { host, port, domain, label: port === 443 ? host : authorityOf(host, port) };
}

export function readUrl(text) {
    const parts = split(text, 'Enter a URL, such as example.com.');
    const { user, ip, domain, port, path, scheme = port === 80 ? 'http' : 'https' } = parts;
    const host = ip ?? domain;
    if (scheme !== 'https' && scheme !== 'http') throw invalid('Only http and https URLs have headers to show.');
    if (user !== undefined) throw invalid('A user name or password in the URL is not supported.');
    if (!host) throw invalid('That is not a valid URL. Enter one such as https://example.com/page.');

    const target = escapePath(path.trimEnd().replace(/^\/?/, '/'));
    const url = `${scheme}://${authorityOf(host, port)}${target}`;
    return { url, host, domain, label: url };
}

/** Runs a reader, and gives `{ value }` or the `{ error }` message in place of throwing. */
export function tryReading(read, ...args) {
    try {
        return { value: read(...args) };
    } catch (error) {
        if (error.code !== 'invalid') throw error;
        return { error: error.message };
    }
}
