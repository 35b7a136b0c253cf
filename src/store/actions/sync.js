import { dequal } from 'dequal';

import { applyRecords, mergeRecords } from '~/dns/sync/merge';
import { keyOf, lacksRecord, readRecords, writeRecord } from '~/dns/sync/record';

import { cloudMerged } from '../reducers/resolvers';
import { settingsChanged } from '../reducers/settings';
import { syncEnded } from '../reducers/sync';
import { selectActiveResolver, selectOs, selectSettings } from '../selectors';
import { applySavedSettings, reconcile } from './protection';
import { save } from './storage';

const isOn = state => selectSettings(state).syncEnabled;

/** Keeps the old value if the new one equals it, so that a sync with no news writes nothing. */
const unlessEqual = (old, next) => (dequal(old, next) ? old : next);

const download =
    cloud =>
    async (dispatch, getState, { sharedContainer, random }) => {
        // An action may have chosen a resolver that the app has yet to hear of.
        const wish = await sharedContainer.readWish();
        const before = getState();
        await dispatch(
            save(state => {
                const records = mergeRecords(state.sync.records, readRecords(cloud.entries));
                const resolvers = applyRecords(state.resolvers, records, {
                    activeIds: [wish.resolverId, selectActiveResolver(state).id],
                    protocols: selectOs(state).protocols,
                    newId: random.uuid,
                });
                return cloudMerged({
                    account: cloud.account,
                    records: unlessEqual(state.sync.records, records),
                    resolvers: unlessEqual(state.resolvers, resolvers),
                });
            }),
        );
        if (getState().resolvers === before.resolvers) return;
        const activeChanged = !dequal(selectActiveResolver(before), selectActiveResolver(getState()));
        await dispatch(activeChanged ? reconcile() : applySavedSettings());
    };

/** A write that fails does not stop the rest, or one record too many for a full store would hold back every tombstone. */
const upload =
    ({ entries }) =>
    async (dispatch, getState, { syncStore }) => {
        let failure;
        const note = error => void (failure ??= error);
        for (const id of Object.keys(getState().sync.records)) {
            // Read anew for each write, since the user may un-sync a resolver or switch sync off meanwhile.
            const record = getState().sync.records[id];
            const due = isOn(getState()) && lacksRecord(entries[keyOf(id)], record);
            if (due) await syncStore.write(keyOf(id), writeRecord(record)).catch(note);
        }
        if (failure) throw failure;
    };

/**
 * Android's store is a file of this phone's own, which the OS backs up whatever Sotto's switch says. So it is kept blank
 * while the switch is off, and records that a new install finds in it were restored from a phone that had it on.
 */
const restoreOrBlank =
    ({ entries }) =>
    async (dispatch, getState, { syncStore }) => {
        const ids = Object.keys(readRecords(entries));
        if (getState().sync.account !== null) await Promise.all(ids.map(id => syncStore.write(keyOf(id), '')));
        else if (ids.length > 0) await dispatch(save(settingsChanged({ syncEnabled: true })));
    };

/** Resolves with the trouble that stopped it, or null. */
const exchange =
    asked =>
    async (dispatch, getState, { syncStore }) => {
        const isBackup = selectOs(getState()).setup === 'grant';
        if (!isBackup && !isOn(getState())) return null;
        const cloud = await syncStore.read();
        if (isBackup && !isOn(getState())) await dispatch(restoreOrBlank(cloud));
        if (!isOn(getState())) return null;

        const agreed = getState().sync.account ?? cloud.account;
        if (agreed !== cloud.account && !asked) return 'other_account';
        await dispatch(download(cloud));
        await dispatch(upload(cloud));
        return null;
    };

/**
 * Merges the cloud's records with this phone's, in both directions. It never rejects: the local copy stays, Settings says
 * what went wrong, and the next foreground tries again.
 *
 * @param {{ asked?: boolean }} [options] `asked` is the user's consent to whichever account the phone is signed in to.
 */
export const synchronize =
    ({ asked = false } = {}) =>
    (dispatch, getState, { tasks }) =>
        tasks.syncTurn(async () => {
            const trouble = await dispatch(exchange(asked)).catch(({ code }) => (code === 'full' ? 'full' : 'unavailable'));
            if (trouble !== getState().sync.trouble) await dispatch(save(syncEnded(trouble))).catch(() => {});
        });
