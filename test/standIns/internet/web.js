import { domainOf, firstLabel, isUnder } from './names';
import { serveRdap } from './registries';
import { encryptedResolver } from './resolvers';
import { json, notFound, page, redirect, response } from './responses';
import { replyTo } from './wire';

const DNS_MESSAGE = 'application/dns-message';

const SITE_HEADERS = [
    ['server', 'nginx'],
    ['cache-control', 'private, max-age=0'],
    ['strict-transport-security', 'max-age=31536000; includeSubDomains'],
    ['set-cookie', 'session=7f3a9c1e5b; Path=/; Secure; HttpOnly'],
    ['set-cookie', 'region=eu-west; Path=/; Max-Age=86400'],
];

const homePage = () => page(200, 'Welcome', SITE_HEADERS);

/** Servers that give every request the same answer, by the first label of their name. */
const ODD_SERVERS = new Map([
    ['moved', ({ host }) => redirect(301, `https://www.${domainOf(host)}/`)],
    ['broken', () => page(500, 'Internal server error')],
    ['huge', () => response(200, [['content-type', 'application/octet-stream']], new Uint8Array(2 ** 21))],
    ['website', homePage],
]);

function servePortal({ secure }, { portal }) {
    if (!portal || secure) return undefined;
    return portal === 302 ? redirect(302, 'http://login.hotel.example/') : page(portal, 'Sign in to Wi-Fi');
}

function serveDoh({ method, headers, body }, resolver) {
    if (method !== 'POST') return undefined;
    const [, type] = Object.entries(headers).find(([name]) => name.toLowerCase() === 'content-type') ?? [];
    return type === DNS_MESSAGE ? response(200, [['content-type', type]], replyTo(body, resolver)) : response(415, []);
}

function serveGeoJs({ host, path }, { exit }) {
    if (!isUnder(host, 'geojs.io')) return undefined;
    if (path !== '/v1/ip/geo.json') return notFound();
    return json({
        ip: firstLabel(host) === 'ipv4' ? exit.ipv4 : (exit.ipv6 ?? exit.ipv4),
        country: 'Portugal',
        country_code: 'PT',
        city: exit.city,
        organization_name: exit.operator,
        asn: 64496,
        latitude: '38.7057',
        longitude: '-9.1359',
    });
}

function serveSite({ secure, host, path }) {
    if (path === '/generate_204') return response(204, []);
    return secure ? homePage() : redirect(301, `https://${host}${path}`);
}

/** The response to a request that came over a link. Each server passes on what is not its own. */
export function serve(request, link, { traits, checkNames }) {
    return (
        servePortal(request, traits) ??
        ODD_SERVERS.get(firstLabel(request.host))?.(request) ??
        serveDoh(request, encryptedResolver(checkNames, { ...link, path: request.path }, 'doh')) ??
        checkNames.page(request) ??
        serveGeoJs(request, traits) ??
        serveRdap(request) ??
        serveSite(request)
    );
}
