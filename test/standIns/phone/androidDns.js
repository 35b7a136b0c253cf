import { Failure } from '~/dns/failure';
import { protectsOn } from '~/dns/rules';

const SETTLE_MS = 300;
const WATCHER_LAG_MS = 80;

const strict = serverName => serverName && { protocol: 'dot', serverName, bootstrapIps: [] };

/**
 * Android's Private DNS, with the module's routine and watcher around it. It takes one hostname (null is Automatic), needs
 * a grant to write, and reaches the link a moment after the setting. It has no rules, so the watcher follows those.
 */
export function createAndroidDns({ memory, link, changed, after }) {
    memory.dns ??= { host: null, earlier: null, left: null, lastApplied: null, watcherKilled: false };
    const { dns } = memory;
    let linkHost = dns.host;

    const canWrite = () => memory.permission === 'granted';
    const overridden = () => dns.lastApplied !== null && dns.host !== dns.left;
    const heldHost = () => (link().type === 'none' ? dns.host : linkHost);
    const isOurs = host =>
        [dns.lastApplied, ...(memory.plan?.resolvers ?? [])].some(each => each?.config?.serverName === host);
    const fallback = () => (isOurs(dns.earlier) ? null : dns.earlier);

    function watcher() {
        if (!(dns.lastApplied?.rules.length > 1)) return 'unneeded';
        return dns.watcherKilled || overridden() || !canWrite() ? 'stopped' : 'running';
    }

    function setHost(host) {
        dns.host = host;
        changed();
        after(SETTLE_MS, () => {
            linkHost = dns.host;
            changed();
        });
    }

    /** Switches to `serverName`, or away from Sotto's resolvers if it is null. */
    function write(serverName) {
        if (!canWrite()) throw new Failure('disabled_by_os');
        if (serverName && !isOurs(dns.host)) dns.earlier = dns.host;
        dns.left = serverName ?? (isOurs(dns.host) ? fallback() : dns.host);
        setHost(dns.left);
    }

    function enforce({ config, rules }) {
        const { type, ssid } = link();
        const wanted = protectsOn(rules, { type, ssid: memory.location === 'granted' ? ssid : null });
        // With no link at all, rules that can turn protection on do so, ready for whichever network comes next.
        write(wanted || (type === 'none' && rules.length > 1) ? config.serverName : null);
    }

    return {
        apply(config, rules) {
            enforce({ config, rules });
            Object.assign(dns, { lastApplied: { config, rules }, watcherKilled: false });
        },
        remove() {
            write(null);
            dns.lastApplied = null;
        },
        status: () => ({
            protocols: ['dot'],
            setup: 'grant',
            canWrite: canWrite(),
            config: strict(heldHost()),
            selected: heldHost() !== null,
            rules: null,
            lastApplied: dns.lastApplied,
            overridden: overridden(),
            settled: heldHost() === dns.host,
            watcher: watcher(),
        }),
        resolverInUse: () => strict(heldHost()),
        networkChanged: () => after(WATCHER_LAG_MS, () => watcher() === 'running' && enforce(dns.lastApplied)),
        controls: {
            /** What the user does in Settings: types a hostname, or picks Automatic with null. */
            setPrivateDns: setHost,
            killWatcher() {
                dns.watcherKilled = true;
                changed();
            },
        },
    };
}
