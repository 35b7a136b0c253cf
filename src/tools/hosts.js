import { PRESETS } from '~/dns/presets';
import { PROVIDERS } from '~/dns/providers';
import { endpointOf, peerOf } from '~/dns/resolver';

const PROVIDER_CHECKS = PROVIDERS.filter(({ check }) => check).map(({ name, check }) => [
    name,
    { host: check.name, operator: name, when: `Resolver Test uses it if your resolver is ${name}’s.` },
]);

/**
 * Everyone that a tool may contact besides the active resolver, and only after Run is pressed. The tools take their
 * addresses from here, and About lists it. Where no one name can be given, `host` says which servers are meant.
 *
 * @type {Record<string, { host: string, operator: string, when: string }>}
 */
export const HOSTS = {
    ...Object.fromEntries(PROVIDER_CHECKS),
    portalProbe: {
        host: 'cp.cloudflare.com',
        operator: 'Cloudflare',
        when: 'Hijack Detector asks it for an empty page, unencrypted, to find a captive portal. “Pause and sign in” opens it in the browser.',
    },
    networkDns: {
        host: 'The network’s own DNS server',
        operator: 'Whoever runs the network',
        when: 'It is asked unencrypted: by Hijack Detector for five test names, by DNS Lookup and Reverse DNS for a local name or when you choose it, and by Hijack Detector and Cert Inspector for a custom resolver that the phone cannot find.',
    },
    knownSite: {
        host: 'www.iana.org',
        operator: 'IANA',
        when: 'Hijack Detector reads its certificate, to find TLS inspection.',
    },
    clockReference: {
        host: peerOf(endpointOf(PRESETS[0], 'doh')).host,
        operator: PRESETS[0].name,
        when: 'If the phone’s clock may be wrong and your resolver is a custom one, the certificate tools and Hijack Detector read the dates on its certificate.',
    },
    tickedResolvers: {
        host: 'The resolvers that you tick or choose',
        operator: 'Their providers',
        when: 'Benchmark sends each of them a few test queries. DNS Lookup and Reverse DNS ask the one that you choose.',
    },
    geoIpv4: { host: 'ipv4.geojs.io', operator: 'GeoJS', when: 'My IP asks it for your IPv4 address and its location.' },
    geoIpv6: { host: 'ipv6.geojs.io', operator: 'GeoJS', when: 'My IP asks it for your IPv6 address and its location.' },
    rdapDirectory: {
        host: 'data.iana.org',
        operator: 'IANA',
        when: 'WHOIS/RDAP fetches its list of registries.',
    },
    whoisDirectory: {
        host: 'whois.iana.org',
        operator: 'IANA',
        when: 'WHOIS/RDAP asks it, unencrypted, for a registry that is not on that list.',
    },
    registry: {
        host: 'The domain’s registry',
        operator: 'Whoever runs its top-level domain',
        when: 'WHOIS/RDAP asks it about the domain that you type.',
    },
    typedHost: {
        host: 'The host that you type',
        operator: 'Whoever runs it',
        when: 'Domain Certificate and HTTP Headers connect to it.',
    },
};

export const GEO_HOSTS = { IPv4: HOSTS.geoIpv4.host, IPv6: HOSTS.geoIpv6.host };
export const PORTAL_PROBE_URL = `http://${HOSTS.portalProbe.host}/generate_204`;
