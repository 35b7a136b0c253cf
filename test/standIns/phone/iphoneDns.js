import { protectsOn } from '~/dns/rules';

/**
 * iOS's DNS settings. Saving never selects the configuration, saving again keeps the selection, and removing loses it.
 * The OS follows the rules by itself, with the true Wi-Fi name, and gives way to a VPN.
 */
export function createIphoneDns({ memory, link, changed }) {
    memory.dns ??= { saved: null };
    const { dns } = memory;
    const selected = () => dns.saved !== null && memory.permission === 'granted';

    return {
        apply(config, rules) {
            dns.saved = { config, rules };
            changed();
        },
        remove() {
            dns.saved = null;
            memory.permission = 'missing';
            changed();
        },
        status: () => ({
            protocols: ['doh', 'dot'],
            setup: 'select',
            canWrite: true,
            config: dns.saved?.config ?? null,
            selected: selected(),
            rules: dns.saved?.rules ?? null,
            lastApplied: dns.saved,
            overridden: false,
            settled: true,
            watcher: 'unneeded',
        }),
        resolverInUse: () => (selected() && !link().vpn && protectsOn(dns.saved.rules, link()) ? dns.saved.config : null),
    };
}
