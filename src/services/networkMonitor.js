import { Platform } from 'react-native';
import NetInfo from '@react-native-community/netinfo';

import { listen, native } from './native';

/**
 * @typedef {object} Network
 * @property {'wifi' | 'cellular' | 'other' | 'none'} type The link that the rules go by. 'none' means no link at all; a
 *     captive portal is a link.
 * @property {string | null} ssid Null off Wi-Fi, and when the name cannot be read.
 * @property {'granted' | 'foreground' | 'denied' | 'undetermined'} location 'foreground' is Android's "while using the
 *     app", which lets the app read a name but not the watcher.
 * @property {string[]} dnsServers The network's own DNS servers; Wi-Fi's whenever Wi-Fi is attached. Empty when the OS
 *     shows only another link's, as iOS does behind a VPN or while it prefers cellular.
 * @property {boolean} vpn
 * @property {boolean} portal Android says that the Wi-Fi needs a sign-in.
 * @property {boolean} limited Android says that the network has no internet, as it does while Private DNS is unreachable.
 *
 * @typedef {object} NetworkMonitor
 * @property {() => Promise<Network>} current
 * @property {(listener: () => void) => () => void} onChange
 */

// By default NetInfo would call a Google host every minute.
NetInfo.configure({ reachabilityShouldRun: () => false });

/**
 * Not on Android, where the module reports every change anyway. NetInfo reads the Wi-Fi name there, which counts as using
 * location, and would go on doing so in the background: unsubscribing leaves its native listener in place.
 */
const listenToNetInfo = listener => (Platform.OS === 'android' ? () => {} : NetInfo.addEventListener(() => listener()));

/** @type {NetworkMonitor} */
export const networkMonitor = {
    // NetInfo is not asked, since it answers from a cache that goes stale in the background.
    current: async () => JSON.parse(await native.readNetwork()),
    onChange(listener) {
        // NetInfo reports a new kind of link; the module, one Wi-Fi giving way to another and a VPN coming or going.
        const stops = [listenToNetInfo(listener), listen('onNetworkChange', listener)];
        return () => stops.forEach(stop => stop());
    },
};
