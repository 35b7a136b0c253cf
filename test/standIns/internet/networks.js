/**
 * @typedef {object} Traits How a network behaves.
 * @property {string} label
 * @property {'wifi' | 'cellular' | 'other' | 'none'} type
 * @property {string | null} ssid
 * @property {string[]} dnsServers
 * @property {boolean} vpn
 * @property {boolean} vpnDetected Whether the OS lets an app see the VPN.
 * @property {number} delayMs Added to every round trip.
 * @property {{ ipv4: string, ipv6: string | null, city?: string, operator: string }} exit How the internet sees the phone.
 *     Without `ipv6`, packets to IPv6 addresses go nowhere.
 * @property {number[]} blockedPorts Packets to these are dropped.
 * @property {string[]} silenced Providers, by name, and hosts whose packets are dropped.
 * @property {boolean} forgesAnswers Plain DNS points every name that exists at the network's own relay.
 * @property {boolean} rewritesNxdomain Plain DNS does so for names that do not exist.
 * @property {200 | 302 | 511 | null} portal The status with which a captive portal answers plain http.
 * @property {number[]} inspectedPorts TLS on these ends at a proxy, which issues certificates from a root of its own.
 * @property {boolean} rootInstalled Whether the phone has that root.
 * @property {boolean} namesTransport Whether the OS says how it made a lookup.
 * @property {boolean} keepsCache An iPhone keeps its cached answers even when the network or the resolver changes.
 * @property {boolean} failsAsEmpty An iPhone reports every failed lookup as an empty answer.
 * @property {string[]} unresolvedHosts The network's own DNS says that these do not exist.
 */

/** Where forged answers point. It passes connections on untouched. */
export const RELAY_ADDRESS = '10.66.0.66';

/** @type {Traits} */
const WIFI = {
    label: 'Wi-Fi',
    type: 'wifi',
    ssid: 'Café Aroma',
    dnsServers: ['192.168.1.1'],
    vpn: false,
    vpnDetected: true,
    delayMs: 0,
    exit: { ipv4: '203.0.113.24', ipv6: null, city: 'Lisbon', operator: 'Example Broadband' },
    blockedPorts: [],
    silenced: [],
    forgesAnswers: false,
    rewritesNxdomain: false,
    portal: null,
    inspectedPorts: [],
    rootInstalled: false,
    namesTransport: true,
    keepsCache: false,
    failsAsEmpty: false,
    unresolvedHosts: [],
};

const network = traits => ({ ...WIFI, ...traits });

/** @type {Record<string, Traits>} */
export const NETWORKS = {
    wifi: WIFI,
    cellular: network({
        label: 'Cellular',
        type: 'cellular',
        ssid: null,
        dnsServers: ['10.177.0.34', '10.177.0.210'],
        delayMs: 25,
        exit: { ipv4: '198.51.100.77', ipv6: '2001:db8:4f:a1::77', operator: 'Example Mobile' },
    }),
    offline: network({ label: 'Airplane mode', type: 'none', ssid: null, dnsServers: [] }),
    portal: network({ label: 'Captive portal', ssid: 'Hotel Guest', dnsServers: ['172.16.0.1'], portal: 302 }),
    'dot-blocked': network({ label: 'Port 853 blocked', ssid: 'Campus', dnsServers: ['10.10.0.53'], blockedPorts: [853] }),
    hijacked: network({
        label: 'Hijacked DNS',
        ssid: 'Free Airport WiFi',
        dnsServers: ['10.66.0.1'],
        forgesAnswers: true,
        rewritesNxdomain: true,
    }),
    inspected: network({
        label: 'TLS inspection',
        ssid: 'Office',
        dnsServers: ['10.0.0.53'],
        inspectedPorts: [443],
        rootInstalled: true,
    }),
    vpn: network({
        label: 'VPN',
        vpn: true,
        delayMs: 15,
        exit: { ipv4: '192.0.2.140', ipv6: null, city: 'Porto', operator: 'Example VPN' },
    }),
};

/** Takes the name of a network, or the traits in which one differs from a clean Wi-Fi. */
export function traitsOf(nameOrTraits) {
    if (typeof nameOrTraits !== 'string') return network(nameOrTraits);
    if (!NETWORKS[nameOrTraits]) throw new Error(`There is no stand-in network called ${nameOrTraits}.`);
    return NETWORKS[nameOrTraits];
}
