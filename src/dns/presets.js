const preset = fields => ({ ...fields, isPreset: true, synced: false, port: 853 });

/** The built-in resolvers, each with both of its endpoints. Stored data refers to the ids, so those never change. */
export const PRESETS = [
    preset({
        id: '5077d0a1-0000-4000-8000-000000000001',
        name: 'Cloudflare',
        summary: 'Fast. Logs erased within 25 hours',
        filtering: 'none',
        url: 'https://cloudflare-dns.com/dns-query',
        serverName: 'one.one.one.one',
        bootstrapIps: ['1.1.1.1', '1.0.0.1', '2606:4700:4700::1111', '2606:4700:4700::1001'],
    }),
    preset({
        id: '5077d0a1-0000-4000-8000-000000000002',
        name: 'Cloudflare for Families',
        summary: 'Blocks malware and adult sites',
        filtering: 'family',
        url: 'https://family.cloudflare-dns.com/dns-query',
        serverName: 'family.cloudflare-dns.com',
        bootstrapIps: ['1.1.1.3', '1.0.0.3', '2606:4700:4700::1113', '2606:4700:4700::1003'],
    }),
    preset({
        id: '5077d0a1-0000-4000-8000-000000000003',
        name: 'AdGuard DNS',
        summary: 'Blocks ads and trackers',
        filtering: 'ads',
        url: 'https://dns.adguard-dns.com/dns-query',
        serverName: 'dns.adguard-dns.com',
        bootstrapIps: ['94.140.14.14', '94.140.15.15', '2a10:50c0::ad1:ff', '2a10:50c0::ad2:ff'],
    }),
    preset({
        id: '5077d0a1-0000-4000-8000-000000000004',
        name: 'AdGuard Family',
        summary: 'Adds parental controls and Safe Search',
        filtering: 'family',
        url: 'https://family.adguard-dns.com/dns-query',
        serverName: 'family.adguard-dns.com',
        bootstrapIps: ['94.140.14.15', '94.140.15.16', '2a10:50c0::bad1:ff', '2a10:50c0::bad2:ff'],
    }),
    preset({
        id: '5077d0a1-0000-4000-8000-000000000005',
        name: 'Control D',
        summary: 'No query logs',
        filtering: 'none',
        url: 'https://freedns.controld.com/p0',
        serverName: 'p0.freedns.controld.com',
        bootstrapIps: ['76.76.2.11', '76.76.10.11', '2606:1a40::11', '2606:1a40:1::11'],
    }),
    preset({
        id: '5077d0a1-0000-4000-8000-000000000006',
        name: 'Quad9',
        summary: 'Non-profit. Blocks malicious domains',
        filtering: 'malware',
        url: 'https://dns.quad9.net/dns-query',
        serverName: 'dns.quad9.net',
        bootstrapIps: ['9.9.9.9', '149.112.112.112', '2620:fe::fe', '2620:fe::9'],
    }),
];
