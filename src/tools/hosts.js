/**
 * Everyone that a tool may contact besides the active resolver, and only after Run is pressed. The tools take their
 * addresses from here, and About lists it. Where no one name can be given, `host` says which servers are meant.
 *
 * @type {Record<string, { host: string, operator: string, when: string }>}
 */
export const HOSTS = {
    cloudflareCheck: {
        host: 'help.every1dns.net',
        operator: 'Cloudflare',
        when: 'Resolver Test looks up a name under it if your resolver is Cloudflare’s.',
    },
    adGuardCheck: {
        host: 'dnscheck.adguard-dns.com',
        operator: 'AdGuard',
        when: 'Resolver Test asks it if your resolver is AdGuard’s.',
    },
    controlDCheck: {
        host: 'verify.controld.com',
        operator: 'Control D',
        when: 'Resolver Test asks it if your resolver is Control D’s.',
    },
    quad9Check: {
        host: 'proto.on.quad9.net',
        operator: 'Quad9',
        when: 'Resolver Test looks it up if your resolver is Quad9’s.',
    },
    nextDnsCheck: {
        host: 'test.nextdns.io',
        operator: 'NextDNS',
        when: 'Resolver Test asks it if your resolver is NextDNS’s.',
    },
    portalProbe: {
        host: 'cp.cloudflare.com',
        operator: 'Cloudflare',
        when: 'Hijack Detector asks it for an empty page, unencrypted, to find a captive portal.',
    },
    networkDns: {
        host: 'The network’s own DNS server',
        operator: 'Whoever runs the network',
        when: 'Hijack Detector asks it for five test names, unencrypted. That tool and Cert Inspector also ask it for a custom resolver that the phone cannot find.',
    },
    knownSite: {
        host: 'www.iana.org',
        operator: 'IANA',
        when: 'Hijack Detector reads its certificate, to find TLS inspection.',
    },
    tickedResolvers: {
        host: 'The resolvers that you tick',
        operator: 'Their providers',
        when: 'Benchmark sends each of them a few test queries.',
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
