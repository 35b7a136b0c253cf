import { parseResolverAddress } from '../input/address';
import { parseHostname } from '../input/hostname';
import { parseIp } from '../input/ip';
import { PRESETS } from '../presets';
import { endpointOf, FILTERING_NAMES } from '../resolver';

/**
 * @typedef {object} SyncRecord The latest word on one resolver: its profile, or a tombstone that holds no address.
 * @property {string} updatedAt ISO 8601 in UTC with milliseconds, so that text order is time order.
 * @property {object} [profile]
 * @property {'deleted' | 'withdrawn'} [removed] 'withdrawn' means that it was un-synced, and other devices keep a copy.
 *
 * @typedef {Record<string, SyncRecord>} SyncRecords By resolver id.
 */

const VERSION = 1;
const KEY = /^resolver\.([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/;
const DATE = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

/** All of a resolver that ever leaves the phone. */
export const profileOf = resolver => ({
    name: resolver.name,
    ...endpointOf(resolver),
    filtering: resolver.filtering,
    createdAt: resolver.createdAt,
});

export const keyOf = id => `resolver.${id}`;

export const writeRecord = ({ updatedAt, profile, removed }) =>
    JSON.stringify({ version: VERSION, updatedAt, profile, removed });

const isText = value => typeof value === 'string' && value.trim() !== '';
const isDate = value => isText(value) && DATE.test(value) && !Number.isNaN(Date.parse(value));
const isPort = value => Number.isInteger(value) && value > 0 && value <= 0xffff;

function isEndpoint({ protocol, url, serverName, port, bootstrapIps }) {
    if (!Array.isArray(bootstrapIps) || !bootstrapIps.every(ip => isText(ip) && parseIp(ip) === ip)) return false;
    if (protocol === 'doh') return isText(url) && parseResolverAddress(url).url === url;
    return protocol === 'dot' && isText(serverName) && parseHostname(serverName) === serverName && isPort(port);
}

const isProfile = profile =>
    isText(profile?.name) &&
    isEndpoint(profile) &&
    Object.keys(FILTERING_NAMES).includes(profile.filtering) &&
    isDate(profile.createdAt);

function parse(text) {
    try {
        return JSON.parse(text) ?? {};
    } catch {
        return {};
    }
}

function readRecord(text) {
    const { version, updatedAt, profile, removed } = parse(text);
    if (version !== VERSION || !isDate(updatedAt)) return null;
    if (removed === 'deleted' || removed === 'withdrawn') return { updatedAt, removed };
    return isProfile(profile) ? { updatedAt, profile: profileOf(profile) } : null;
}

/**
 * The well-formed records among the cloud's entries. Only their format is checked, so duplicates are kept.
 *
 * @returns {SyncRecords}
 */
export function readRecords(entries) {
    const records = {};
    for (const [key, text] of Object.entries(entries)) {
        const id = KEY.exec(key)?.[1];
        const record = id && !PRESETS.some(preset => preset.id === id) && readRecord(text);
        if (record) records[id] = record;
    }
    return records;
}

/** Whether a cloud entry needs a record that has been merged with it. One in a newer format is never written over. */
export const lacksRecord = (entry, record) => entry !== writeRecord(record) && !(parse(entry).version > VERSION);
