import { AppState, Linking, Share } from 'react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { applicationId, nativeApplicationVersion } from 'expo-application';
import Constants from 'expo-constants';
import { getRandomValues, randomUUID } from 'expo-crypto';

import { dnsApplier } from './dnsApplier';
import { logFile } from './logFile';
import { networkMonitor } from './networkMonitor';
import { permissions } from './permissions';
import { sharedContainer } from './sharedContainer';
import { syncStore } from './syncStore';
import { transport } from './transport';

/**
 * @typedef {object} Services All that the app asks of the phone. Thunks get it as their extra argument.
 * @property {import('./dnsApplier').DnsApplier} dnsApplier
 * @property {import('./logFile').LogFile} logFile
 * @property {import('./networkMonitor').NetworkMonitor} networkMonitor
 * @property {import('./permissions').Permissions} permissions
 * @property {import('./sharedContainer').SharedContainer} sharedContainer
 * @property {import('./syncStore').SyncStore} syncStore
 * @property {import('./transport').Transport} transport
 * @property {Pick<typeof AsyncStorage, 'getItem' | 'setItem' | 'getAllKeys' | 'multiRemove'>} storage
 * @property {{ share(text: string): Promise<unknown> }} shareSheet Resolves whether or not the user sends the text.
 * @property {{ now(): number }} clock The phone's date and time, which the user can set wrong.
 * @property {{ uuid(): string, bytes(count: number): Uint8Array }} random
 * @property {Application} application
 *
 * @typedef {object} Application
 * @property {string} id
 * @property {string} version
 * @property {number} builtAt When this app was built. A phone whose date is earlier has a wrong clock.
 * @property {(url: string) => Promise<void>} openUrl
 * @property {() => boolean} inBackground
 * @property {(listener: () => void) => () => void} onForeground
 */

function onForeground(listener) {
    const subscription = AppState.addEventListener('change', state => state === 'active' && listener());
    return () => subscription.remove();
}

const inBackground = () => AppState.currentState === 'background';

/** @type {Services} */
export const deviceServices = {
    dnsApplier,
    logFile,
    networkMonitor,
    permissions,
    sharedContainer,
    syncStore,
    transport,
    storage: AsyncStorage,
    shareSheet: { share: message => Share.share({ message }) },
    clock: { now: Date.now },
    random: { uuid: randomUUID, bytes: count => getRandomValues(new Uint8Array(count)) },
    application: {
        id: applicationId,
        version: nativeApplicationVersion,
        builtAt: Constants.expoConfig.extra.builtAt,
        openUrl: url => Linking.openURL(url),
        inBackground,
        onForeground,
    },
};
