import { Failure } from '~/dns/failure';
import { parseWebHost } from '~/dns/input/hostname';
import { parseIp } from '~/dns/input/ip';
import { escapePath, foldWidth, unwrap } from '~/dns/input/pasted';

// Each reader takes a field's text as it was typed or pasted. It returns what the tool needs, with a `label` for History,
// or throws a Failure with the code `invalid`. No message quotes the text, which may be a resolver's address.

const MAX_LENGTH = 2048;
const LOCATION = /^(?:([a-z][a-z\d+.-]*):\/\/|\/\/)?(?:([^/?#]*)@)?([^/?#]*)([^#]*)/i;

export const invalid = message => new Failure('invalid', message);

/** Takes apart a URL, a mail address, `host:port` or a bare host. `host` is null if there is no valid one. */
function split(text, whenEmpty) {
    if (text.trim().length > MAX_LENGTH) throw invalid('Enter 2,048 characters at most.');
    const location = unwrap(text);
    if (location === '') throw invalid(whenEmpty);
    if (/[\p{Cc}\p{Cs}]|\s\w+:\/\//u.test(location)) throw invalid('Enter one at a time, on one line.');

    const [, scheme, user, typedAuthority, path] = LOCATION.exec(location);
    const authority = foldWidth(typedAuthority).replace(/[,;]$/, '');
    const [, typedHost, digits] = parseIp(authority) ? [null, authority] : /^(.*?)\.?(?::(\d+))?$/s.exec(authority);
    const port = digits && Number(digits);
    if (port < 1 || port > 65535) throw invalid('The port is out of range. Use 1 to 65535.');

    const ip = parseIp(typedHost);
    const host = ip ?? parseWebHost(typedHost);
    return { scheme: scheme?.toLowerCase(), user, ip, host, port, path };
}

const authorityOf = (host, port) => (host.includes(':') ? `[${host}]` : host) + (port ? `:${port}` : '');

export function readDomain(text) {
    const { ip, host } = split(text, 'Enter a domain, such as example.com.');
    if (ip) throw invalid('That is an IP address. Enter a domain, or use Reverse DNS.');
    if (!host) throw invalid('That is not a valid domain. Use letters, digits, hyphens and dots, as in example.com.');
    return { name: host, label: host };
}

export function readQuestion(text, type) {
    const { name } = readDomain(text);
    return { name, type, label: `${name} ${type}` };
}

export function readIp(text) {
    const { ip } = split(text, 'Enter an IP address, such as 192.0.2.1.');
    if (!ip) throw invalid('That is not an IP address. Enter one such as 192.0.2.1 or 2001:db8::1.');
    return { ip, label: ip };
}

export function readPeer(text) {
    const { scheme, host, port = scheme === 'tls' ? 853 : 443 } = split(text, 'Enter a host, such as example.com.');
    if (!host) throw invalid('That is not a valid host. Enter one such as example.com or example.com:8443.');
    return { host, port, label: port === 443 ? host : authorityOf(host, port) };
}

export function readUrl(text) {
    const {
        user,
        host,
        port,
        path,
        scheme = port === 80 ? 'http' : 'https',
    } = split(text, 'Enter a URL, such as example.com.');
    if (scheme !== 'https' && scheme !== 'http') throw invalid('Only http and https URLs have headers to show.');
    if (user !== undefined) throw invalid('A user name or password in the URL is not supported.');
    if (!host) throw invalid('That is not a valid URL. Enter one such as https://example.com/page.');

    const target = escapePath(path.trimEnd().replace(/^\/?/, '/'));
    const url = `${scheme}://${authorityOf(host, port)}${target}`;
    return { url, label: url };
}
