/* global require */
import { HOSTS } from './hosts';
import { readDomain, readIp, readPeer, readQuestion, readUrl } from './input';

/**
 * @typedef {object} Tool
 * @property {string} name
 * @property {string} summary A few words for its card.
 * @property {(resolverName: string) => string} about What it does, and whom it contacts.
 * @property {{ label: string, example: string, types?: string[], read: (text: string, type?: string) => { label: string } }}
 *     [field] What the user types, and the record types to pick from.
 * @property {() => (context: import('./run').Context, input: object) => Promise<import('./report/result').Result>} load
 *     Each diagnostic is required when it first runs, which keeps certificate and public-suffix code out of the launch.
 */

const RECORD_TYPES = ['A', 'AAAA', 'CNAME', 'MX', 'TXT', 'NS', 'SOA', 'SRV', 'CAA', 'PTR', 'HTTPS'];

/**
 * In the order of the grid. History refers to the keys, so those never change.
 *
 * @type {Record<string, Tool>}
 */
export const TOOLS = {
    resolverTest: {
        name: 'Resolver Test',
        summary: 'Is this phone using it?',
        about: resolver =>
            `Checks that this phone’s lookups reach ${resolver} encrypted. Contacts ${resolver}, and its provider’s check service if it has one.`,
        load: () => require('./diagnostics/resolverTest').resolverTest,
    },
    hijackDetector: {
        name: 'Hijack Detector',
        summary: 'Five checks for tampering',
        about: resolver =>
            `Looks for forged DNS answers, a captive portal and TLS inspection. Contacts ${resolver} and ${HOSTS.knownSite.host}, and sends unencrypted tests to this network’s DNS and ${HOSTS.portalProbe.host}.`,
        load: () => require('./diagnostics/hijackDetector').hijackDetector,
    },
    benchmark: {
        name: 'Benchmark',
        summary: 'Fastest resolver here',
        about: () => 'Times five queries to each resolver that you tick, and contacts nobody else.',
        load: () => require('./diagnostics/benchmark').benchmark,
    },
    dnsLookup: {
        name: 'DNS Lookup',
        summary: 'Any name, any record',
        about: resolver => `Asks ${resolver} directly, encrypted.`,
        field: { label: 'Domain', example: 'example.com', types: RECORD_TYPES, read: readQuestion },
        load: () => require('./diagnostics/dnsLookup').dnsLookup,
    },
    myIp: {
        name: 'My IP',
        summary: 'Address and location',
        about: () => 'Shows the address that sites see, and where it seems to be. Contacts GeoJS (geojs.io).',
        load: () => require('./diagnostics/myIp').myIp,
    },
    reverseDns: {
        name: 'Reverse DNS',
        summary: 'Names for an address',
        about: resolver => `Asks ${resolver} directly, encrypted.`,
        field: { label: 'IP address', example: '192.0.2.1', read: readIp },
        load: () => require('./diagnostics/reverseDns').reverseDns,
    },
    whois: {
        name: 'WHOIS/RDAP',
        summary: 'Who registered it',
        about: () =>
            'Contacts IANA and the domain’s registry. A registry without RDAP is asked over WHOIS, which is unencrypted.',
        field: { label: 'Domain', example: 'example.com', read: readDomain },
        load: () => require('./diagnostics/whois').whois,
    },
    domainCertificate: {
        name: 'Domain Certificate',
        summary: 'Issuer and days left',
        about: () => 'Connects to the host and reads its certificate.',
        field: { label: 'Host', example: 'example.com', read: readPeer },
        load: () => require('./diagnostics/domainCertificate').domainCertificate,
    },
    certInspector: {
        name: 'Cert Inspector',
        summary: 'Your resolver’s chain',
        about: resolver =>
            `Connects to ${resolver} and shows each certificate that it sends. If the phone cannot find a custom resolver, this network’s DNS is asked for it.`,
        load: () => require('./diagnostics/certInspector').certInspector,
    },
    httpHeaders: {
        name: 'HTTP Headers',
        summary: 'Status and headers',
        about: () => 'Sends one request to the URL, with no cookies, and follows no redirect.',
        field: { label: 'URL', example: 'https://example.com', read: readUrl },
        load: () => require('./diagnostics/httpHeaders').httpHeaders,
    },
};
