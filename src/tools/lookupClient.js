import axios from 'axios';

import { withDeadline } from '~/dns/deadline';
import { Failure } from '~/dns/failure';
import { parseIp } from '~/dns/input/ip';

import { GEO_HOSTS, HOSTS } from './hosts';
import { MAX_BODY_BYTES, tooLarge, unusable } from './support/failures';
import { parseRdapDirectory, parseRdapDomain } from './support/rdap';
import { redirectTarget } from './support/redirects';

/**
 * @typedef {import('~/services/transport').Limits} Limits
 * @typedef {{ ip: string, country?: string, city?: string, operator?: string }} Place
 *
 * @typedef {object} LookupClient The public lookup endpoints. Every call rejects with a Failure.
 * @property {(family: 'IPv4' | 'IPv6', limits: Limits) => Promise<Place | null>} locate Null if the request went out over
 *     the other family.
 * @property {(name: string, limits: Limits) => Promise<string | null>} findRegistry The base URL of the name's RDAP
 *     service, or null if IANA lists none with https.
 * @property {(registry: string, name: string, limits: Limits) => Promise<{ throttled: true, retryAfterSeconds?: number }
 *     | { registration: import('./support/rdap').Registration | null }>} fetchRegistration
 * @property {(url: string, limits: Limits) => Promise<object | null>} fetchJson Null for a 404.
 * @property {(url: string, limits: Limits) => Promise<{ status: number, headers: [string, string][] }>} fetchHeaders Of the
 *     URL itself, in the order sent. It does not wait for the body.
 */

const MAX_REDIRECTS = 5;
const DIRECTORY_LIFE_MS = 24 * 60 * 60 * 1000;

const unreadable = () => unusable('Its reply could not be read.');

/** axios's own adapters follow redirects, merge repeated headers, keep cookies and cache. Every status resolves here. */
const adapterOver = transport => async config => {
    const { url, timeout: timeoutMs, signal, maxContentLength: maxBytes } = config;
    const request = { url, method: 'GET', headers: { ...config.headers.toJSON(true) }, maxBytes, timeoutMs, signal };
    const { status, headers, body, truncated } = await transport.request(request);
    if (truncated) throw tooLarge();
    return {
        config,
        status,
        headers: Object.fromEntries(headers),
        rawHeaders: headers,
        data: new TextDecoder().decode(body),
    };
};

function jsonOf({ status, data }) {
    if (status === 404) return null;
    if (status !== 200) throw unusable(`It answered with HTTP ${status}.`);
    if (typeof data !== 'object' || data === null) throw unreadable();
    return data;
}

const textOrNothing = value => (typeof value === 'string' ? value : undefined);

/**
 * @param {import('~/services/transport').Transport} transport
 * @returns {LookupClient}
 */
export function createLookupClient(transport) {
    const http = axios.create({ adapter: adapterOver(transport), maxContentLength: MAX_BODY_BYTES });
    http.interceptors.response.use(null, error => Promise.reject(axios.isCancel(error) ? new Failure('cancelled') : error));
    let directory = null;

    const get = (url, accept, { timeoutMs, signal }, config) =>
        http.get(url, { headers: { Accept: accept }, timeout: timeoutMs, signal, ...config });

    const fetchJson = (url, limits) => get(url, 'application/json', limits).then(jsonOf);

    async function getRdap(url, limits, redirects = 0) {
        const response = await get(url, 'application/rdap+json', limits);
        const next = redirectTarget({ status: response.status, headers: response.rawHeaders }, url);
        const follows = next?.startsWith('https://') && redirects < MAX_REDIRECTS;
        return follows ? getRdap(next, limits, redirects + 1) : response;
    }

    async function fetchDirectory(limits) {
        const bases = parseRdapDirectory(await fetchJson(`https://${HOSTS.rdapDirectory.host}/rdap/dns.json`, limits));
        if (bases.size === 0) throw unusable('Its list of registries could not be read.');
        return { bases, staleAt: performance.now() + DIRECTORY_LIFE_MS };
    }

    return {
        fetchJson,

        async locate(family, limits) {
            const geo = await fetchJson(`https://${GEO_HOSTS[family]}/v1/ip/geo.json`, limits);
            const ip = parseIp(String(geo?.ip));
            if (!ip) throw unreadable();
            if (ip.includes(':') !== (family === 'IPv6')) return null;
            const [country, city, operator] = [geo.country, geo.city, geo.organization_name].map(textOrNothing);
            return { ip, country, city, operator };
        },

        async findRegistry(name, limits) {
            if (!directory || directory.staleAt < performance.now()) directory = await fetchDirectory(limits);
            const endings = name.split('.').map((_, index, labels) => labels.slice(index).join('.'));
            const urls = endings.map(ending => directory.bases.get(ending)).find(Boolean);
            return urls?.find(url => url.startsWith('https://') && URL.canParse(url)) ?? null;
        },

        async fetchRegistration(registry, name, limits) {
            const url = `${registry.replace(/\/$/, '')}/domain/${name}`;
            const response = await withDeadline(limits, shared => getRdap(url, shared));
            if (response.status === 429) {
                return { throttled: true, retryAfterSeconds: Number(response.headers['retry-after']) || undefined };
            }
            const record = jsonOf(response);
            if (record && record.objectClassName !== 'domain') throw unreadable();
            return { registration: record && parseRdapDomain(record) };
        },

        async fetchHeaders(url, limits) {
            const { status, rawHeaders } = await get(url, '*/*', limits, { maxContentLength: 0 });
            return { status, headers: rawHeaders };
        },
    };
}
