import { native } from './native';

/**
 * @typedef {object} PermissionStates
 * @property {'granted' | 'denied' | 'undetermined'} notifications
 * @property {boolean} batteryExempt Android will not stop the watcher to save power. Always true on iOS.
 * @property {'unsupported' | 'not_installed' | 'not_running' | 'running'} shizuku
 *
 * @typedef {object} Permissions A request resolves when the user has answered, or at once if the OS will not ask.
 * @property {() => Promise<PermissionStates>} read
 * @property {() => Promise<void>} requestLocation Asks for the next step of the permission: first to have it at all, then
 *     on Android to have it all the time. The answer is in `NetworkMonitor.current()`.
 * @property {() => Promise<void>} requestNotifications
 * @property {() => Promise<'granted' | 'refused' | 'not_running' | 'failed'>} grantWithShizuku Asks Shizuku to give Sotto
 *     Android's grant.
 * @property {(page: 'dns' | 'app' | 'date' | 'battery' | 'shizuku') => Promise<void>} openSettings Opens system Settings
 *     as near to that page as the OS allows, or the Shizuku app.
 */

/** @type {Permissions} */
export const permissions = {
    read: async () => JSON.parse(await native.readPermissions()),
    requestLocation: () => native.requestLocation(),
    requestNotifications: () => native.requestNotifications(),
    grantWithShizuku: () => native.grantWithShizuku(),
    openSettings: page => native.openSettings(page),
};
