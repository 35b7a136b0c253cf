/**
 * What to remember as the agreed cloud account, or null if the phone is signed in to another. An account reads
 * `changes:identity`, or `changes` alone while iCloud Drive is off, and is the same one with or without its identity.
 *
 * @param {string | null} agreed Null until the first sync.
 */
export function matchAccount(agreed, current) {
    if (agreed === null || agreed === current || current.startsWith(`${agreed}:`)) return current;
    return agreed.startsWith(`${current}:`) ? agreed : null;
}
