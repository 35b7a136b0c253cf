import { Failure } from '~/dns/failure';
import { PRESETS } from '~/dns/presets';
import { unsupportedReason } from '~/dns/resolver';
import { recordOfChange, timeAfter } from '~/dns/sync/merge';
import { profileOf } from '~/dns/sync/record';

import { resolverDeleted, resolverSaved } from '../reducers/resolvers';
import { selectActiveResolver, selectOs, selectResolver } from '../selectors';
import { applySavedSettings, chooseResolver, reapply } from './protection';
import { save } from './storage';
import { synchronize } from './sync';

const saving = (id, fields) => state => {
    const before = selectResolver(state, id);
    const updatedAt = timeAfter(state.sync.records[id], Date.now());
    const profile = profileOf({ ...before, ...fields, createdAt: before?.createdAt ?? updatedAt });
    const resolver = { ...profile, id, isPreset: false, synced: fields.synced ?? before.synced, updatedAt };
    return resolverSaved(resolver, recordOfChange(before, resolver, updatedAt));
};

const deleting = id => state => {
    const deletedAt = timeAfter(state.sync.records[id], Date.now());
    return resolverDeleted({ id }, recordOfChange(selectResolver(state, id), undefined, deletedAt));
};

/** Adds a custom resolver or, given an `id`, changes only the given fields of that one. Resolves with its id. */
export const saveResolver =
    fields =>
    async (dispatch, getState, { random }) => {
        const id = fields.id ?? random.uuid();
        const active = id === selectActiveResolver(getState()).id;
        const unsupported =
            active && unsupportedReason({ ...selectActiveResolver(getState()), ...fields }, selectOs(getState()).protocols);
        if (unsupported)
            throw new Failure('disabled_by_os', `${unsupported} To keep this change, select another resolver first.`);

        await dispatch(save(saving(id, fields)));
        dispatch(synchronize());
        // The resolver is saved by now. If the phone does not take it, the status says so and the next reconcile tries again.
        await dispatch(active ? reapply() : applySavedSettings()).catch(() => {});
        return id;
    };

/** The wish moves first, so that it never names a resolver that is gone. */
export const deleteResolver = id => async (dispatch, getState) => {
    if (id === selectActiveResolver(getState()).id) await dispatch(chooseResolver(PRESETS[0].id));
    await dispatch(save(deleting(id)));
    dispatch(synchronize());
    await dispatch(applySavedSettings());
};
