import { listen, native } from './native';

/**
 * @typedef {import('~/dns/rules').Rule} Rule
 *
 * @typedef {object} Server A resolver's address as the OS takes it. DoT is always on port 853.
 * @property {'doh' | 'dot'} protocol
 * @property {string} [url] Present for DoH only.
 * @property {string} [serverName] Present for DoT only.
 * @property {string[]} bootstrapIps
 *
 * @typedef {{ id: string, name: string, server: Server }} NativeResolver
 *
 * @typedef {object} Pause
 * @property {'network' | 'timed'} kind It lasts until the phone leaves this Wi-Fi (12 hours at most), or for 15 minutes.
 * @property {boolean} forSignIn The app ends it as soon as the resolver answers.
 * @property {number} startedAt Milliseconds since 1970.
 * @property {number} until
 * @property {string | null} wifi For the kind 'network': the Wi-Fi's name on iOS, and the connection's id on Android.
 * @property {number | null} bootId Android's count of restarts.
 *
 * @typedef {object} DesiredState What the user asked for. Native code stores it, and one native routine changes it.
 * @property {2} version
 * @property {number} revision Goes up with each change.
 * @property {boolean} enabled
 * @property {NativeResolver | null} resolver
 * @property {Rule[] | null} rules The rules that apply while `enabled` is true.
 * @property {Pause | null} pause
 * @property {boolean} wasSelected iOS has had Sotto selected since the configuration was last removed.
 * @property {('state_rebuilt' | 'left_unprotected')[]} notices What happened unseen, until the user dismisses it.
 *
 * @typedef {object} Capabilities What this kind of phone can do. Screens branch on these, and never on the platform.
 * @property {('doh' | 'dot')[]} protocols What the OS can apply, the preferred one first.
 * @property {boolean} followsRules The OS follows network rules itself. Otherwise Sotto's watcher does.
 * @property {boolean} takesExceptions
 * @property {boolean} endsTimedPause A pause can end at its deadline while the app is closed.
 * @property {boolean} trustsInstalledRoots The OS accepts a resolver's certificate from a root that someone installed.
 * @property {boolean} usesBootstrapIps Otherwise the OS asks the network's DNS for the resolver's address.
 * @property {boolean} flagsPortals The OS says when a network needs a sign-in.
 * @property {boolean} needsGrant Set-up is a permission from outside the app. Otherwise it is selecting Sotto in Settings.
 * @property {boolean} hasShortcutsApp Actions are in the Shortcuts app. Otherwise they are broadcasts.
 * @property {boolean} syncsLive The cloud store syncs between devices. Otherwise it is a backup.
 *
 * @typedef {object} DnsStatus The desired state beside what the OS has at this moment.
 * @property {Capabilities} capabilities
 * @property {DesiredState} desired
 * @property {import('~/dns/status/wording').NativeCause} cause As much of the status as is known without any traffic.
 * @property {boolean} setupDone iOS has Sotto selected, or Android has given the grant.
 * @property {{ id: string | null, name: string, host: string | null } | null} inUse The encrypted resolver that the OS is
 *     set to use, whoever set it. `host` is Android's. For one that Sotto does not know, `id` is null and `name` is the host.
 * @property {boolean} settled False while Android's link has yet to take up the setting.
 * @property {'unneeded' | 'running' | 'stopped'} watcher Always 'unneeded' where the OS follows rules.
 * @property {string} basis An opaque value that changes with the desired state, the cause, `inUse` and the link.
 *
 * @typedef {object} ApplyOptions Whatever is left out stays as it is.
 * @property {boolean} [enabled] Either value ends a pause. Only true replaces a setting that is not Sotto's.
 * @property {'network' | 'timed' | 'signIn' | 'end'} [pause] Where no Wi-Fi can be identified, every pause is timed.
 * @property {boolean} [install] Adds Sotto to iOS Settings even while it is off.
 * @property {boolean} [dismissNotices]
 * @property {import('~/dns/nativeConfig').NativeConfig} [config] Also renews the selected resolver's name and server.
 *
 * @typedef {object} DnsApplier Its calls run one at a time, in the order they were made.
 * @property {(resolver: NativeResolver | null, rules: Rule[] | null, options?: ApplyOptions) => Promise<DnsStatus>} apply
 *     Records the change, makes the OS match, reads the OS back and redraws the widgets. Null leaves the resolver or the
 *     rules as they are, so a call with no change finishes one that was cut short. It rejects with `disabled_by_os` if
 *     the OS refuses a change, which stays recorded. If the change was not made, it rejects with `storage`,
 *     `state_unreadable`, `not_set_up`, `nothing_to_pause`, `needs_grant` or `watcher_unavailable`.
 * @property {() => Promise<DnsStatus>} remove Turns off, and takes Sotto's configuration out of the OS.
 * @property {() => Promise<DnsStatus>} status Changes nothing.
 * @property {(listener: () => void) => () => void} onChange Fires when `status()` may have changed.
 */

/** @type {DnsApplier} */
export const dnsApplier = {
    apply: async (resolver, rules, options) =>
        JSON.parse(await native.apply(JSON.stringify({ resolver, rules, ...options }))),
    remove: async () => JSON.parse(await native.remove()),
    status: async () => JSON.parse(await native.status()),
    onChange: listener => listen('onDnsChange', listener),
};
