import { dequal } from 'dequal';

import { createCloud } from '../cloud';
import { createEmitter } from '../emitter';
import { createTransport, traitsOf } from '../internet';
import { AUTOMATIC, endProcess, PRIVATE_DNS_OFF, strict } from './device';
import { createAndroidSwitch } from './native/androidSwitch';
import { createIphoneSwitch } from './native/iphoneSwitch';
import { createOs } from './os';
import { createServices } from './services';

const VALIDATION_LAG_MS = 5000;

const NEW_PHONE = {
    permission: 'granted',
    location: 'granted',
    network: 'wifi',
    linkId: 1,
    clockOffsetMs: 0,
    skippedMs: 0,
    notifications: 'undetermined',
    batteryExempt: false,
    localNetwork: true,
    shizuku: 'not_installed',
};

/** What the OS can see of a network. A change to anything else, such as a blocked resolver, is announced to nobody. */
function visibleTraits(network) {
    const { type, ssid, dnsServers, vpn, vpnDetected, portal } = traitsOf(network);
    return { link: [type, ssid], dnsServers, vpn: vpn && vpnDetected, portal };
}

function reachesInternet(network) {
    const { type, portal } = traitsOf(network);
    return type !== 'none' && portal === null;
}

/**
 * A phone: the `services` to hand to the app, and controls for what its user and its surroundings can do.
 *
 * @param {object} [options] Besides these, any field of NEW_PHONE.
 * @param {'iphone' | 'android'} [options.kind]
 * @param {'granted' | 'missing'} [options.permission] Whether Sotto is selected in iOS Settings, or has Android's grant.
 * @param {import('~/services/networkMonitor').Network['location']} [options.location]
 * @param {string | object} [options.network] A name from NETWORKS, or traits like theirs.
 * @param {object} [options.memory] All that outlasts the app, as plain data. Hand it to a new phone to carry on from it.
 * @param {import('./device').Routine} [options.routine] The compiled Swift or Kotlin, in place of the stand-in's routine.
 * @param {number} [options.latency] Scales every simulated delay.
 */
export function createPhone({
    kind = 'iphone',
    memory = {},
    cloud = createCloud(),
    routine = kind === 'iphone' ? createIphoneSwitch() : createAndroidSwitch(),
    latency = 1,
    onTraffic,
    ...start
} = {}) {
    Object.assign(memory, { ...NEW_PHONE, storage: {}, cloud: {}, ...start, ...memory, appState: 'active' });
    const events = { dns: createEmitter(), network: createEmitter(), foreground: createEmitter() };
    const anyChange = createEmitter();
    const announce = (...names) => [anyChange, ...names.map(name => events[name])].forEach(({ emit }) => emit());
    const after = (ms, act) => setTimeout(act, ms * latency);

    let closeCount = 0;

    function onDnsChange() {
        announce('dns');
        validateSoon();
    }

    const os = createOs({ kind, memory, routine, after, onDnsChange });
    const { device } = os;
    const transport = createTransport({
        kind,
        network: () => memory.network,
        systemResolver: os.resolverInUse,
        clockOffsetMs: () => memory.clockOffsetMs,
        allowsLocalNetwork: () => kind === 'android' || memory.localNetwork,
        onTraffic,
        latency,
    });

    const syncStore = cloud.connect(memory.cloud);
    const updateCloudLink = () => (reachesInternet(memory.network) ? syncStore.reconnect() : syncStore.cutOff());
    updateCloudLink();

    function isLimited() {
        const { type, portal } = traitsOf(memory.network);
        return kind === 'android' && type !== 'none' && (portal !== null || transport.lookupPath() === 'failed');
    }

    let announcedLimited = isLimited();
    let validation;

    function announceNetwork() {
        clearTimeout(validation);
        announcedLimited = isLimited();
        announce('network');
    }

    /** Android takes some seconds to notice that a network has lost the internet, or has it back. */
    function validateSoon() {
        clearTimeout(validation);
        if (isLimited() !== announcedLimited) validation = after(VALIDATION_LAG_MS, announceNetwork);
    }

    function setSurroundings(change) {
        const before = { ...visibleTraits(memory.network), location: memory.location };
        const wasOnline = reachesInternet(memory.network);
        Object.assign(memory, change);
        if (wasOnline !== reachesInternet(memory.network)) updateCloudLink();
        const now = { ...visibleTraits(memory.network), location: memory.location };
        if (!dequal(before.link, now.link)) memory.linkId++;
        if (dequal(before, now)) {
            announce();
            validateSoon();
        } else {
            os.observeSoon();
            announceNetwork();
        }
    }

    function foreground() {
        memory.appState = 'active';
        announce('foreground');
    }

    function returnToAppIfOpen() {
        if (memory.appState === 'closed') announce();
        else foreground();
    }

    function changeInSettings(change) {
        Object.assign(memory, change);
        device.selected = memory.permission === 'granted';
        validateSoon();
        returnToAppIfOpen();
    }

    const announcing =
        act =>
        (...args) => {
            announce();
            return act(...args);
        };

    function closeApp() {
        memory.appState = 'closed';
        closeCount++;
        if (!device.watcherRunning) endProcess(device);
    }

    return {
        kind,
        memory,
        device,
        services: createServices({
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
        }),

        /** The truth that every surface is judged against: where the OS sends lookups now, or null for plain DNS. */
        resolverInUse: os.resolverInUse,
        lookupPath: transport.lookupPath,
        /** The snapshot that the widgets and the tile show now, or null. */
        widget: os.widget,
        /** Those that are showing now, each as `{ id, title, body, button? }`. A button runs the action `turnOn`. */
        notifications: os.notifications,
        dismissNotification: announcing(os.dismissNotification),
        /** Null while the app is closed, and another number each time it is opened. */
        appRunId: () => (memory.appState === 'closed' ? null : closeCount),

        setNetwork: network => setSurroundings({ network }),
        /** The user signs in on the portal's page. The phone stays on the same Wi-Fi. */
        signInAtPortal() {
            setSurroundings({ network: { ...traitsOf(memory.network), label: 'Portal, signed in', portal: null } });
            returnToAppIfOpen();
        },
        setLocation: location => setSurroundings({ location }),
        setPermission: permission => changeInSettings({ permission }),
        /** @param {string | null} date Null puts the clock right. */
        setClock: date => changeInSettings({ clockOffsetMs: date ? Date.parse(date) - Date.now() : 0 }),
        /** Unlike with `setClock`, the phone's clock stays right. */
        passTime(ms) {
            os.passTime(ms);
            returnToAppIfOpen();
        },
        /** Sets `notifications`, `batteryExempt`, `localNetwork` or `shizuku`. */
        changeInSettings,
        /** What the user does in Android's Settings: types a hostname, or picks Automatic with null or Off with 'off'. */
        setPrivateDns: announcing(host =>
            os.changeSetting(host === 'off' ? PRIVATE_DNS_OFF : host ? strict(host) : AUTOMATIC),
        ),
        /** @param {'disk-full' | 'os-refuses' | null} fault */
        setFault: announcing(
            fault => void Object.assign(device, { diskFull: fault === 'disk-full', osRefuses: fault === 'os-refuses' }),
        ),

        /** From Shortcuts, a launcher shortcut, the tile, a widget or a notification. */
        runAction: announcing((type, name = null) => os.call('runAction', type, name)),
        /** From another Android app. */
        sendBroadcast: announcing((type, name = null, token = null) => os.call('receiveBroadcast', type, name, token)),

        background: () => void (memory.appState = 'background'),
        foreground,
        /** The caller stops the app itself. Opening it again is `foreground`. */
        closeApp: announcing(closeApp),
        forceStop: announcing(() => {
            closeApp();
            os.forceStop();
        }),
        reboot: announcing(() => {
            closeApp();
            os.reboot();
        }),
        /** Android stops the watcher, and with `forGood` will not let it start again. */
        stopWatcher: announcing((forGood = false) => {
            Object.assign(device, { watcherRunning: false, watcherAllowed: !forGood });
            if (!memory.forceStopped) os.call('observe');
        }),
        allowWatcher: announcing(() => void (device.watcherAllowed = true)),

        onChange: anyChange.subscribe,
        listenerCount: () => Object.values(events).reduce((sum, event) => sum + event.listenerCount(), 0),
    };
}
