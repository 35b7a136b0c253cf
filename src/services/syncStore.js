import { listen, native } from './native';

/**
 * @typedef {object} Cloud
 * @property {string} account How many changes of account the OS has announced, then a colon and the account's identity if
 *     the OS gives one.
 * @property {Record<string, string>} entries
 *
 * @typedef {object} SyncStore The platform's key-value store: iCloud's on iOS, and on Android the one file that is backed
 *     up. Its calls reject with the code `unavailable` or `full`.
 * @property {() => Promise<Cloud>} read
 * @property {(key: string, value: string) => Promise<void>} write Keys stay under 64 bytes.
 * @property {(listener: () => void) => () => void} onChange Fires when another device or account changed the entries.
 */

/** @type {SyncStore} */
export const syncStore = {
    read: async () => JSON.parse(await native.readCloud()),
    write: (key, value) => native.writeCloud(key, value),
    onChange: listener => listen('onCloudChange', listener),
};
