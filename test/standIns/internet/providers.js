import { bareNxdomain, blockPage, safeSearch, zeroAddress } from './filters';
import { covers, isOneTypoFrom } from './names';

/**
 * @typedef {object} Provider
 * @property {string} name
 * @property {string} operator Whose check names it answers.
 * @property {string[]} hosts The names on its certificate.
 * @property {string[]} addresses Empty if it is found at whatever address is dialled.
 * @property {number} roundTripMs
 * @property {Function[]} filters
 */

const ADGUARD_FILTERS = [zeroAddress('ads', 17), blockPage('malware', '94.140.14.33')];

/**
 * Written out apart from the app's presets, so that a mistyped preset fails here as it would on the internet.
 *
 * @type {Provider[]}
 */
const PROVIDERS = [
    {
        name: 'Cloudflare',
        operator: 'Cloudflare',
        hosts: ['cloudflare-dns.com', 'one.one.one.one'],
        addresses: ['1.1.1.1', '1.0.0.1', '2606:4700:4700::1111', '2606:4700:4700::1001'],
        roundTripMs: 14,
        filters: [],
    },
    {
        name: 'Cloudflare for Families',
        operator: 'Cloudflare',
        hosts: ['family.cloudflare-dns.com'],
        addresses: ['1.1.1.3', '1.0.0.3', '2606:4700:4700::1113', '2606:4700:4700::1003'],
        roundTripMs: 31,
        filters: [zeroAddress('malware', 16), zeroAddress('adult', 17)],
    },
    {
        name: 'AdGuard DNS',
        operator: 'AdGuard',
        hosts: ['dns.adguard-dns.com'],
        addresses: ['94.140.14.14', '94.140.15.15', '2a10:50c0::ad1:ff', '2a10:50c0::ad2:ff'],
        roundTripMs: 58,
        filters: ADGUARD_FILTERS,
    },
    {
        name: 'AdGuard Family',
        operator: 'AdGuard',
        hosts: ['family.adguard-dns.com'],
        addresses: ['94.140.14.15', '94.140.15.16', '2a10:50c0::bad1:ff', '2a10:50c0::bad2:ff'],
        roundTripMs: 72,
        filters: [...ADGUARD_FILTERS, blockPage('adult', '94.140.14.35'), safeSearch],
    },
    {
        name: 'Control D',
        operator: 'Control D',
        hosts: ['freedns.controld.com', 'p0.freedns.controld.com', '*.freedns.controld.com'],
        addresses: ['76.76.2.11', '76.76.10.11', '2606:1a40::11', '2606:1a40:1::11'],
        roundTripMs: 44,
        filters: [],
    },
    {
        name: 'Quad9',
        operator: 'Quad9',
        hosts: ['dns.quad9.net'],
        addresses: ['9.9.9.9', '149.112.112.112', '2620:fe::fe', '2620:fe::9'],
        roundTripMs: 22,
        filters: [bareNxdomain('malware')],
    },
    {
        name: 'AdGuard private',
        operator: 'AdGuard',
        hosts: ['d.adguard-dns.com', '*.d.adguard-dns.com'],
        addresses: [],
        roundTripMs: 58,
        filters: ADGUARD_FILTERS,
    },
    {
        name: 'NextDNS',
        operator: 'NextDNS',
        hosts: ['dns.nextdns.io', '*.dns.nextdns.io'],
        addresses: [],
        roundTripMs: 27,
        filters: [zeroAddress('ads', 17)],
    },
    {
        name: 'Control D private',
        operator: 'Control D',
        hosts: ['dns.controld.com', '*.dns.controld.com'],
        addresses: [],
        roundTripMs: 44,
        filters: [zeroAddress('ads')],
    },
    {
        name: 'Cloudflare Gateway',
        operator: 'Cloudflare Gateway',
        hosts: ['*.cloudflare-gateway.com'],
        addresses: [],
        roundTripMs: 18,
        filters: [zeroAddress('malware', 15)],
    },
];

export const providerNamed = host => PROVIDERS.find(({ hosts }) => covers(hosts, host));

/** Whether a name is one typo away from a provider's host. */
export const isMistypedProvider = name =>
    !providerNamed(name) && PROVIDERS.some(({ hosts }) => hosts.some(host => isOneTypoFrom(name, host)));

export const providerAt = address => PROVIDERS.find(({ addresses }) => addresses.includes(address));
