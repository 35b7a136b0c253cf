import { version } from '../../../package.json';
import { traitsOf } from '../internet';

const OS_WRITE_MS = 120;
const BUILT_AT = Date.parse('2027-01-01');

/** What the user answers when asked for location: yes, to each step that the OS will still ask about. */
const NEXT_LOCATION = {
    iphone: { undetermined: 'granted' },
    android: { undetermined: 'foreground', foreground: 'granted' },
};

/** By the state of Shizuku on the phone: what the app can see of it, and what asking it for the grant leads to. */
const SHIZUKU = {
    not_installed: { seen: 'not_installed', outcome: 'not_running' },
    not_running: { seen: 'not_running', outcome: 'not_running' },
    refuses: { seen: 'running', outcome: 'refused' },
    fails: { seen: 'running', outcome: 'failed' },
    grants: { seen: 'running', outcome: 'granted' },
};

const overBridge = value => value && JSON.parse(JSON.stringify(value));

const nativeError = code => Object.assign(new Error(code), { code });

/** @returns {import('~/services/device').Services} */
export function createServices({
    kind,
    memory,
    os,
    transport,
    syncStore,
    events,
    announce,
    after,
    setSurroundings,
    isLimited,
}) {
    const { device } = os;
    const isAndroid = kind === 'android';

    const writing =
        work =>
        async (...args) => {
            try {
                return work(...args);
            } finally {
                announce();
            }
        };

    // The routine's one queue. The OS takes a moment over each change that the user asks for.
    let tail = Promise.resolve();
    function enqueue(isSlow, name, ...args) {
        const sent = overBridge(args);
        const result = tail.then(async () => {
            if (isSlow) await new Promise(resolve => after(OS_WRITE_MS, resolve));
            return writing(() => overBridge(os.call(name, ...sent)))();
        });
        tail = Promise.allSettled([result]);
        return result;
    }

    async function readNetwork() {
        if (device.linksUnreadable) throw nativeError('refused');
        const { type, ssid, dnsServers, vpn, vpnDetected, portal } = traitsOf(memory.network);
        return {
            type,
            ssid: ['granted', 'foreground'].includes(memory.location) ? ssid : null,
            location: memory.location,
            dnsServers: !isAndroid && vpn && vpnDetected ? [] : [...dnsServers],
            vpn: vpn && (isAndroid || vpnDetected),
            portal: isAndroid && portal !== null,
            limited: isLimited(),
        };
    }

    return {
        dnsApplier: {
            apply: (resolver, rules, { config, ...options } = {}) =>
                enqueue(resolver !== null || Object.keys(options).length > 0, 'apply', {
                    resolver,
                    rules,
                    config,
                    ...options,
                }),
            remove: () => enqueue(true, 'remove'),
            status: () => enqueue(false, 'status'),
            onChange: events.dns.subscribe,
        },
        sharedContainer: { writeSnapshot: checked => enqueue(false, 'writeSnapshot', checked) },
        networkMonitor: { current: readNetwork, onChange: events.network.subscribe },
        permissions: {
            read: async () => ({
                notifications: memory.notifications,
                batteryExempt: !isAndroid || memory.batteryExempt,
                shizuku: isAndroid ? SHIZUKU[memory.shizuku].seen : 'unsupported',
            }),
            requestLocation: async () =>
                setSurroundings({ location: NEXT_LOCATION[kind][memory.location] ?? memory.location }),
            requestNotifications: writing(() => {
                if (memory.notifications === 'undetermined') memory.notifications = 'granted';
            }),
            grantWithShizuku: writing(() => {
                if (memory.shizuku === 'grants') memory.permission = 'granted';
                return SHIZUKU[memory.shizuku].outcome;
            }),
            openSettings: writing(page => void (memory.opened = page)),
        },
        storage: {
            getItem: async key => memory.storage[key] ?? null,
            setItem: writing((key, text) => {
                if (device.diskFull) throw new Error('database or disk is full');
                memory.storage[key] = text;
            }),
            getAllKeys: async () => Object.keys(memory.storage),
            multiRemove: writing(keys => keys.forEach(key => delete memory.storage[key])),
        },
        logFile: {
            append: async line =>
                void (device.log = [...device.log, `${new Date(os.now()).toISOString()} ${line}`].slice(-300)),
            read: async () => device.log.join('\n'),
        },
        shareSheet: { share: writing(text => void (memory.sharedText = text)) },
        clock: { now: os.now },
        syncStore,
        transport,
        random: { uuid: () => crypto.randomUUID(), bytes: count => crypto.getRandomValues(new Uint8Array(count)) },
        application: {
            id: 'app.sotto.dns',
            version,
            builtAt: BUILT_AT,
            openUrl: writing(url => void (memory.opened = url)),
            inBackground: () => memory.appState !== 'active',
            onForeground: events.foreground.subscribe,
        },
    };
}
