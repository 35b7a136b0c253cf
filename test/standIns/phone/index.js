import { version } from '../../../package.json';
import { createCloud } from '../cloud';
import { createEmitter } from '../emitter';
import { createTransport, traitsOf } from '../internet';
import { runAction } from './actions';
import { createAndroidDns } from './androidDns';
import { createContainer } from './container';
import { createIphoneDns } from './iphoneDns';

const APPLY_MS = 120;

/** What the user answers when asked for location: yes, to each step that the OS will still ask about. */
const NEXT_LOCATION = {
    iphone: { undetermined: 'granted' },
    android: { undetermined: 'foreground', foreground: 'granted' },
};

const overBridge = value => value && JSON.parse(JSON.stringify(value));

/**
 * A phone: the `services` to hand to the app, and controls for what its user and its surroundings can do.
 *
 * @param {object} [options]
 * @param {'iphone' | 'android'} [options.kind]
 * @param {'granted' | 'missing'} [options.permission] Whether Sotto is selected in iOS Settings, or has Android's grant.
 * @param {import('~/services/networkMonitor').Network['location']} [options.location]
 * @param {string | object} [options.network] A name from NETWORKS, or traits like theirs.
 * @param {object} [options.memory] All that outlasts the app, as plain data. Hand it to a new phone to carry on from it.
 * @param {number} [options.latency] Scales every simulated delay.
 */
export function createPhone({
    kind = 'iphone',
    permission = 'granted',
    location = 'granted',
    network = 'wifi',
    memory = { permission, location, network, storage: {} },
    cloud = createCloud(),
    latency = 1,
    onTraffic,
} = {}) {
    const events = { dns: createEmitter(), network: createEmitter(), foreground: createEmitter() };
    const anyChange = createEmitter();
    const announce = (...names) => [anyChange, ...names.map(name => events[name])].forEach(({ emit }) => emit());
    const after = (ms, act) => setTimeout(act, ms * latency);
    const link = () => traitsOf(memory.network);

    const createDns = kind === 'iphone' ? createIphoneDns : createAndroidDns;
    const dns = createDns({ memory, link, after, changed: () => announce('dns') });
    const container = createContainer(memory);

    const reading =
        read =>
        async (...args) =>
            overBridge(read(...overBridge(args)));
    const writing =
        write =>
        (...args) =>
            reading(write)(...args).finally(announce);
    const slowly =
        call =>
        (...args) =>
            new Promise(resolve => after(APPLY_MS, resolve)).then(() => call(...args));

    let inBackground = false;
    function foreground() {
        inBackground = false;
        announce('foreground');
    }

    function setSurroundings(change) {
        Object.assign(memory, change);
        dns.networkChanged?.();
        announce('network');
    }

    const services = {
        dnsApplier: {
            apply: slowly(writing(dns.apply)),
            remove: slowly(writing(dns.remove)),
            status: reading(dns.status),
            openSettings: writing(() => void (memory.opened = 'dns')),
            onChange: events.dns.subscribe,
        },
        sharedContainer: {
            readWish: reading(container.readWish),
            changeWish: writing(container.changeWish),
            writePlan: writing(container.writePlan),
            writeSnapshot: writing(container.writeSnapshot),
        },
        networkMonitor: {
            current: reading(() => {
                const { type, ssid, dnsServers, vpn } = link();
                const readable = ['granted', 'foreground'].includes(memory.location);
                return { type, ssid: readable ? ssid : null, location: memory.location, dnsServers, vpn };
            }),
            requestLocation: async () =>
                setSurroundings({ location: NEXT_LOCATION[kind][memory.location] ?? memory.location }),
            openPermissions: writing(() => void (memory.opened = 'permissions')),
            onChange: events.network.subscribe,
        },
        storage: {
            getItem: async key => memory.storage[key] ?? null,
            setItem: writing((key, text) => void (memory.storage[key] = text)),
            getAllKeys: async () => Object.keys(memory.storage),
            multiRemove: writing(keys => keys.forEach(key => delete memory.storage[key])),
        },
        logFile: {
            append: async line => void (memory.log = [...(memory.log ?? []), line].slice(-300)),
            read: async () => (memory.log ?? []).join('\n'),
        },
        shareSheet: { share: writing(text => void (memory.sharedText = text)) },
        clock: { now: () => Date.now() },
        syncStore: cloud.connect(),
        transport: createTransport({
            kind,
            network: () => memory.network,
            systemResolver: dns.resolverInUse,
            onTraffic,
            latency,
        }),
        random: { uuid: () => crypto.randomUUID(), bytes: count => crypto.getRandomValues(new Uint8Array(count)) },
        application: {
            id: 'app.sotto.dns',
            version,
            inBackground: () => inBackground,
            onForeground: events.foreground.subscribe,
        },
    };

    return {
        ...dns.controls,
        kind,
        services,
        memory,
        /** The truth that Home is judged against: where the OS sends lookups now, or null for the network's plain DNS. */
        resolverInUse: dns.resolverInUse,
        setNetwork: next => setSurroundings({ network: next }),
        setLocation: next => setSurroundings({ location: next }),
        /** Both are done outside the app, so this ends with coming back to it. */
        setPermission(next) {
            memory.permission = next;
            foreground();
        },
        runAction: (type, name) => runAction({ memory, dns, container }, type, name),
        background: () => void (inBackground = true),
        foreground,
        onChange: anyChange.subscribe,
        listenerCount: () => Object.values(events).reduce((sum, event) => sum + event.listenerCount(), 0),
    };
}
