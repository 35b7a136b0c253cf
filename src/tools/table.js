import { HOSTS } from './hosts';
import { readDomain, readPeer, readQuestion, readReverseQuestion, readUrl } from './input';

/**
 * @typedef {object} Tool
 * @property {string} name
 * @property {string} summary A few words for its card.
 * @property {(resolverName: string) => string} [about] What it does and whom it contacts, unless the user picks whom.
 * @property {Field} [field]
 * @property {boolean} [describesResolver] Its result repeats the selected resolver's address, which the user did not type.
 * @property {() => (context: import('./run').Context, input: object) => Promise<import('./report/result').Result>} load
 *     Each diagnostic is required when it first runs, which keeps certificate and public-suffix code out of the launch.
 *
 * @typedef {object} Field What the user types.
 * @property {string} label
 * @property {string} example
 * @property {(text: string, choices: { type?: string, source?: string }) => { label: string }} read
 * @property {boolean} [takesDomain] It starts with the domain that the last tool ran on.
 * @property {boolean} [takesType] The user also picks a record type.
 * @property {boolean} [takesSource] The user can pick whom to ask.
 */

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
            `Checks that this phone’s lookups reach ${resolver} encrypted, and that a preset’s filter works. Contacts ${resolver}, and its provider’s check service if it has one.`,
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
        field: {
            label: 'Domain',
            example: 'example.com',
            read: readQuestion,
            takesDomain: true,
            takesType: true,
            takesSource: true,
        },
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
        field: { label: 'IP address', example: '192.0.2.1', read: readReverseQuestion, takesSource: true },
        load: () => require('./diagnostics/reverseDns').reverseDns,
    },
    whois: {
        name: 'WHOIS/RDAP',
        summary: 'Who registered it',
        about: () =>
            'Contacts IANA and the domain’s registry. A registry without RDAP is asked over WHOIS, which is unencrypted.',
        field: { label: 'Domain', example: 'example.com', read: readDomain, takesDomain: true },
        load: () => require('./diagnostics/whois').whois,
    },
    domainCertificate: {
        name: 'Domain Certificate',
        summary: 'Issuer and days left',
        about: () => 'Connects to the host and reads its certificate.',
        field: { label: 'Host', example: 'example.com', read: readPeer, takesDomain: true },
        load: () => require('./diagnostics/domainCertificate').domainCertificate,
    },
    certInspector: {
        name: 'Cert Inspector',
        summary: 'Your resolver’s chain',
        about: resolver =>
            `Connects to ${resolver} and shows each certificate that it sends. If the phone cannot find a custom resolver, this network’s DNS is asked for it.`,
        describesResolver: true,
        load: () => require('./diagnostics/certInspector').certInspector,
    },
    httpHeaders: {
        name: 'HTTP Headers',
        summary: 'Status and headers',
        about: () => 'Sends one request to the URL, with no cookies.',
        field: { label: 'URL', example: 'https://example.com', read: readUrl, takesDomain: true },
        load: () => require('./diagnostics/httpHeaders').httpHeaders,
    },
};
