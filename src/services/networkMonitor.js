import { Linking } from 'react-native';
import NetInfo from '@react-native-community/netinfo';

import { listen, native } from './native';

/**
 * @typedef {object} Network
 * @property {'wifi' | 'cellular' | 'other' | 'none'} type 'none' means no link at all; a captive portal is a link.
 * @property {string | null} ssid Null off Wi-Fi, and when the name cannot be read.
 * @property {'granted' | 'foreground' | 'denied' | 'undetermined'} location 'foreground' is Android's "while using the
 *     app", which lets the app read a name but not the watcher.
 * @property {string[]} dnsServers The network's own DNS servers; Wi-Fi's whenever Wi-Fi is attached.
 * @property {boolean} vpn
 *
 * @typedef {object} NetworkMonitor
 * @property {() => Promise<Network>} current
 * @property {() => Promise<void>} requestLocation Asks for the next step of the permission: first to have it at all, then
 *     on Android to have it all the time. Resolves when the user has answered, or at once if the OS will not ask.
 * @property {() => Promise<void>} openPermissions Opens the app's own page in system Settings.
 * @property {(listener: () => void) => () => void} onChange
 */

// By default NetInfo would call a Google host every minute.
NetInfo.configure({ reachabilityShouldRun: () => false });

function linkType({ isConnected, type }) {
    if (isConnected === false) return 'none';
    return type === 'wifi' || type === 'cellular' ? type : 'other';
}

/** @type {NetworkMonitor} */
export const networkMonitor = {
    async current() {
        const [link, details] = await Promise.all([NetInfo.fetch(), native.readNetwork()]);
        // Android's details include the type too, so that Home goes by the same link as its watcher.
        return { type: linkType(link), ...JSON.parse(details) };
    },
    requestLocation: () => native.requestLocation(),
    openPermissions: () => Linking.openSettings(),
    onChange(listener) {
        // NetInfo reports a new kind of link; the module, one Wi-Fi giving way to another and a VPN coming or going.
        const stops = [NetInfo.addEventListener(() => listener()), listen('onNetworkChange', listener)];
        return () => stops.forEach(stop => stop());
    },
};
