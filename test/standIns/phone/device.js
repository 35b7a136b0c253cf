/**
 * @typedef {{ mode: 'off' | 'opportunistic' | 'hostname', specifier: string }} PrivateDnsSetting
 * @typedef {{ server: import('~/services/dnsApplier').Server, rules: import('~/dns/rules').Rule[] }} DnsProfile
 *
 * @typedef {object} Device All that a native routine can see of a phone, or do to it. It is plain data, so that the
 *     stand-in's routine and the compiled Swift and Kotlin all run on the same one.
 * @property {number} processId A routine forgets what it has in memory when this changes.
 * @property {number} now
 * @property {Record<string, string>} files
 * @property {string[]} unreadableFiles Reading one of these fails, though it is there.
 * @property {boolean} diskFull Writing a file fails. Renaming and deleting still work.
 * @property {boolean} diskReadOnly Those fail too.
 * @property {boolean} osRefuses iOS rejects a save or a removal. Android ignores a write.
 * @property {{ id: string, type: 'wifi' | 'cellular' | 'other', ssid: string | null }[]} links In the order they were
 *     joined. The OS gives only the name of the first Wi-Fi among them.
 * @property {boolean} linksUnreadable
 * @property {any[][]} writes What the last call did, in order: ['file', name, text or null], ['rename', from, to],
 *     ['setting', 'mode' or 'specifier', value] and ['profile', profile or null].
 * @property {object | null} widget The snapshot that the widgets show.
 * @property {string[]} log
 *
 * @property {boolean} granted Android.
 * @property {PrivateDnsSetting} setting Android.
 * @property {{ host: string | null } | null} linkDns Android: the strict host that the default link has taken up so far. Null
 *     with no link.
 * @property {number} bootId Android.
 * @property {boolean} watcherRunning Android.
 * @property {boolean} watcherAllowed Android.
 * @property {number | null} wakeAt Android: when the routine has asked to be run again.
 * @property {{ title: string, body: string } | null} alert Android: the notification that is showing.
 *
 * @property {DnsProfile | null} profile iOS.
 * @property {boolean} selected iOS: whether the user has selected the profile, once there is one.
 * @property {boolean} profileUnreadable iOS.
 * @property {{ at: number, title: string, body: string, button: string } | null} reminder iOS.
 *
 * @typedef {(device: Device, name: string, ...args: any[]) => any} Routine Makes one call, changing the device in place.
 *     It throws an error with a `code`, as the bridge does. The calls are `apply(change)`, `remove()`, `status()`,
 *     `writeSnapshot(checked)` and `runAction(type, resolverName)`, and on Android also `observe()` and
 *     `receiveBroadcast(type, resolverName, token)`.
 */

export const AUTOMATIC = { mode: 'opportunistic', specifier: '' };
export const PRIVATE_DNS_OFF = { mode: 'off', specifier: '' };
export const strict = specifier => ({ mode: 'hostname', specifier });

let lastProcessId = 0;

/** @returns {Device} */
export const createDevice = fields => ({
    processId: ++lastProcessId,
    now: Date.now(),
    files: {},
    unreadableFiles: [],
    diskFull: false,
    diskReadOnly: false,
    osRefuses: false,
    links: [],
    linksUnreadable: false,
    writes: [],
    widget: null,
    log: [],

    granted: true,
    setting: AUTOMATIC,
    linkDns: null,
    bootId: 1,
    watcherRunning: false,
    watcherAllowed: true,
    wakeAt: null,
    alert: null,

    profile: null,
    selected: true,
    profileUnreadable: false,
    reminder: null,
    ...fields,
});

export const endProcess = device => Object.assign(device, { processId: ++lastProcessId, watcherRunning: false });

/** Carries out one entry of `writes`, and adds it to the list. */
export function write(device, entry) {
    const [kind, key, value] = entry;
    device.writes.push(entry);
    if (kind === 'setting') device.setting = { ...device.setting, [key]: value };
    if (kind === 'profile') Object.assign(device, { profile: key, selected: device.selected && key !== null });
    if (kind === 'rename') device.files[value] = device.files[key];
    if (kind === 'file' && value !== null) device.files[key] = value;
    else if (kind === 'file' || kind === 'rename') delete device.files[key];
}
