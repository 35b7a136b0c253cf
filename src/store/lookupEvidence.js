import hash from '@emotion/hash';
import * as v from 'valibot';

import { withDeadline } from '~/dns/deadline';
import { failureFrom } from '~/dns/failure';

const KEY = 'sotto/lookup-evidence';
const MAX_ENTRIES = 50;
/** A check may be waiting for the read. */
const TIMEOUT_MS = 1000;

const Stored = v.nullable(
    v.pipe(
        v.string(),
        v.parseJson(),
        v.object({
            version: v.literal(2),
            entries: v.array(v.tuple([v.string(), v.picklist(['encrypted', 'unknown', 'plain'])])),
        }),
    ),
);

/** A hash, so that the stored list names no address and no Wi-Fi. */
const keyOf = ({ os: { desired }, network: { type, ssid, dnsServers, vpn } }) =>
    hash(JSON.stringify([desired.resolver, desired.rules, type, ssid, dnsServers, vpn]));

/**
 * Keeps the last fresh system lookup for each configuration and network, across launches. Losing it costs only a
 * "Can't confirm" until the next fresh one, so its errors are logged and no more.
 *
 * @returns {(inputs: import('~/dns/status/judge').StatusInputs) => import('~/dns/status/systemLookup').Evidence}
 */
export function createLookupEvidence(storage, log) {
    const attempt = (event, call) =>
        withDeadline({ timeoutMs: TIMEOUT_MS }, call).catch(error => log.error(event, failureFrom(error, 'storage')));

    let loading;
    function load() {
        loading ??= attempt('Could not read the lookup evidence', async () =>
            v.parse(Stored, await storage.getItem(KEY)),
        ).then(stored => new Map(stored?.entries));
        return loading;
    }

    async function write(key, lookup) {
        const entries = await load();
        if ((entries.get(key) ?? null) === lookup) return;
        entries.delete(key);
        if (lookup) entries.set(key, lookup);
        const text = JSON.stringify({ version: 2, entries: [...entries].slice(-MAX_ENTRIES) });
        await attempt('Could not save the lookup evidence', () => storage.setItem(KEY, text));
    }

    return inputs => ({
        read: async () => (await load()).get(keyOf(inputs)) ?? null,
        write: lookup => void write(keyOf(inputs), lookup),
    });
}
