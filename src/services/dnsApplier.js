import { listen, native } from './native';

/**
 * @typedef {object} Config A resolver as the OS takes it. DoT is always on port 853.
 * @property {'doh' | 'dot'} protocol
 * @property {string} [url] Present for DoH only.
 * @property {string} [serverName] Present for DoT only.
 * @property {string[]} bootstrapIps
 *
 * @typedef {object} DnsStatus What this phone can do, and what its OS holds at this moment.
 * @property {('doh' | 'dot')[]} protocols What the OS can apply, the preferred one first.
 * @property {'select' | 'grant'} setup The one-time step: select Sotto in Settings (iOS) or grant it over adb (Android).
 * @property {boolean} canWrite Whether `apply` can work. False only on Android without the grant.
 * @property {Config | null} config On iOS, the saved configuration. On Android, the strict Private DNS host, whoever set it:
 *     the link's while there is a link, otherwise the setting's. It is in lower case, with no bootstrap IPs.
 * @property {boolean} selected Whether the OS has `config` selected. On Android, true whenever there is one.
 * @property {import('~/dns/rules').Rule[] | null} rules The rules that the OS itself holds. Null on Android.
 * @property {{ config: Config, rules: import('~/dns/rules').Rule[] } | null} lastApplied What the last successful `apply`
 *     was given, by the app, the tile or an action. Null before the first and after `remove`.
 * @property {boolean} overridden Android's setting is no longer what Sotto last left there. Always false on iOS.
 * @property {boolean} settled False while Android's link has yet to catch up with its setting. Always true on iOS.
 * @property {'unneeded' | 'running' | 'stopped'} watcher Android's rule watcher. Always 'unneeded' on iOS.
 *
 * @typedef {object} DnsApplier
 * @property {(resolver: Config, rules: import('~/dns/rules').Rule[]) => Promise<void>} apply The one native routine that
 *     changes the OS; the tile, the watcher and the actions go through it too. Rejects with `disabled_by_os`.
 * @property {() => Promise<void>} remove Leaves the phone as it was before Sotto's first write.
 * @property {() => Promise<DnsStatus>} status
 * @property {() => Promise<void>} openSettings Opens system Settings, as near to the DNS row as the OS allows.
 * @property {(listener: () => void) => () => void} onChange Fires when `status()` or the wish may have changed.
 */

/** @type {DnsApplier} */
export const dnsApplier = {
    apply: (resolver, rules) => native.apply(JSON.stringify({ config: resolver, rules })),
    remove: () => native.remove(),
    status: async () => JSON.parse(await native.status()),
    openSettings: () => native.openSettings(),
    onChange: listener => listen('onDnsChange', listener),
};
