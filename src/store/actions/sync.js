import { dequal } from 'dequal';

import { Failure, isBug } from '~/dns/failure';
import { matchAccount } from '~/dns/sync/account';
import { applyRecords } from '~/dns/sync/apply';
import { mergeDuplicates, mergeRecords, withMissingRecords } from '~/dns/sync/merge';
import { isRecordKey, keyOf, needsUpload, readRecords, writeRecord } from '~/dns/sync/record';

import { resolversChanged } from '../reducers/resolvers';
import { settingsChanged } from '../reducers/settings';
import { accountAgreed, syncEnded } from '../reducers/sync';
import { selectCapabilities, selectDesired, selectSettings, selectSettingsReadable } from '../selectors';
import { timedCall } from '../storage/timedCall';
import { readOs } from './phone';
import { reconcile } from './protection';
import { save } from './storage';

const isOn = state => selectSettings(state).syncEnabled;

async function callCloud(call, onLateSuccess) {
    try {
        return await timedCall(call, onLateSuccess);
    } catch (cause) {
        const code = cause?.code === 'full' ? 'full' : 'unavailable';
        throw new Failure(code, `Cloud storage is ${code}.`, { cause });
    }
}

/** A write that lands after its deadline may have replaced a newer one, which another sync puts back. */
const writeEntry =
    (key, text) =>
    (dispatch, getState, { syncStore }) =>
        callCloud(
            () => syncStore.write(key, text),
            () => dispatch(synchronize()),
        );

/** Resolves with whether a resolver was left out because the list is full. */
const download =
    (entries, account) =>
    async (dispatch, getState, { dnsApplier, random }) => {
        // An action may have chosen a resolver that the app has yet to hear of.
        const selectedId = (await readOs(dnsApplier)).desired.resolver?.id;
        const before = getState().resolvers;
        let applied;
        await dispatch(
            save(state => {
                const ours = withMissingRecords(state.sync.records, state.resolvers);
                const records = mergeDuplicates(mergeRecords(ours, readRecords(entries)));
                applied = applyRecords(state.resolvers, records, {
                    activeIds: [selectedId, selectDesired(state).resolverId],
                    protocols: selectCapabilities(state).protocols,
                    newId: random.uuid,
                });
                const resolvers = dequal(applied.resolvers, state.resolvers) ? state.resolvers : applied.resolvers;
                const unchanged =
                    resolvers === state.resolvers && account === state.sync.account && dequal(records, state.sync.records);
                return unchanged ? [] : [accountAgreed(account), resolversChanged({ resolvers, records })];
            }),
        );
        if (getState().resolvers !== before) await dispatch(reconcile({ quietly: true }));
        return applied.overLimit;
    };

/** A full store does not stop the rest, or one record too many would hold back every tombstone. */
const upload = entries => async (dispatch, getState) => {
    let fullError;
    for (const cloudId of Object.keys(getState().sync.records)) {
        // Read anew for each write, since the user may un-sync a resolver or switch sync off meanwhile.
        const record = getState().sync.records[cloudId];
        if (!isOn(getState()) || !needsUpload(cloudId, record, entries)) continue;
        try {
            await dispatch(writeEntry(keyOf(cloudId), writeRecord(record)));
        } catch (error) {
            if (error.code !== 'full') throw error;
            fullError = error;
        }
    }
    if (fullError) throw fullError;
};

/**
 * A backup is a file of this phone's own, which the OS copies whatever Sotto's switch says. So it is kept blank while the
 * switch is off, and records that a new install finds in it were restored from a phone that had it on.
 */
const restoreOrBlank = entries => async (dispatch, getState) => {
    if (getState().sync.account !== null) {
        const keys = Object.keys(entries).filter(key => isRecordKey(key) && entries[key] !== '');
        await Promise.all(keys.map(key => dispatch(writeEntry(key, ''))));
    } else if (Object.keys(readRecords(entries)).length > 0) {
        await dispatch(save(settingsChanged({ syncEnabled: true })));
    }
};

/** Resolves with 'other_account', 'limit' or null. */
const exchange =
    asked =>
    async (dispatch, getState, { syncStore }) => {
        const { syncsLive } = selectCapabilities(getState());
        if (!selectSettingsReadable(getState()) || (syncsLive && !isOn(getState()))) return null;
        const cloud = await callCloud(() => syncStore.read());
        if (!syncsLive && !isOn(getState())) await dispatch(restoreOrBlank(cloud.entries));
        if (!isOn(getState())) return null;

        const account = matchAccount(getState().sync.account, cloud.account);
        if (account === null && !asked) return 'other_account';
        const overLimit = await dispatch(download(cloud.entries, account ?? cloud.account));
        await dispatch(upload(cloud.entries));
        return overLimit ? 'limit' : null;
    };

/**
 * Merges the cloud's records with this phone's, in both directions. It never rejects: the local copy stays, Settings says
 * what went wrong, and the next foreground tries again.
 *
 * @param {{ asked?: boolean }} [options] `asked` is the user's consent to whichever account the phone is signed in to.
 */
export const synchronize =
    ({ asked = false } = {}) =>
    (dispatch, getState, { log, tasks }) => {
        const request = ++tasks.syncRequests;
        return tasks.syncQueue(async () => {
            // Skipped if a newer sync is already queued, unless this one carries the user's consent.
            if (request < tasks.syncRequests && !asked) return;
            try {
                dispatch(syncEnded(await dispatch(exchange(asked))));
            } catch (error) {
                log.error('Sync failed', error);
                dispatch(syncEnded(isBug(error) ? 'bug' : error.code));
            }
        });
    };
