import * as v from 'valibot';

import { isObject } from '~/dns/json';
import { isRecord } from '~/dns/sync/record';

const Account = v.nullable(v.string());

/**
 * The valid part of the stored sync state. The next sync replaces what is left out, from the cloud and the resolvers.
 *
 * @param {import('./damage').ReportDamage} report
 */
export function mendSync(stored, report) {
    const sync = { account: null, records: {} };
    if (v.is(Account, stored?.account)) sync.account = stored.account;
    else report('sync', { account: stored?.account });

    if (!isObject(stored?.records)) {
        report('sync', { records: stored?.records });
        return sync;
    }
    for (const [id, record] of Object.entries(stored.records)) {
        if (isRecord(id, record)) sync.records[id] = record;
        else report('sync', { [id]: record });
    }
    return sync;
}
