import { Failure } from '~/dns/failure';
import { PRESETS } from '~/dns/presets';
import { unsupportedReason } from '~/dns/resolver';
import { withChanges, withoutResolver, withResolverRestored } from '~/dns/sync/changes';

import { resolversChanged } from '../reducers/resolvers';
import { selectCapabilities, selectDesired, selectSettings } from '../selectors';
import { chooseResolver, reconcile } from './protection';
import { save } from './storage';
import { synchronize } from './sync';

const savedIn = state => ({ resolvers: state.resolvers, records: state.sync.records });

/**
 * The actions that add or change these resolvers, for `save`. See `withChanges`.
 *
 * @throws {Failure} Also if a change would leave the phone unable to apply its selected resolver.
 */
export function resolverActions(state, changes, { clock, random }) {
    const before = savedIn(state);
    const after = withChanges(before, changes, { now: clock.now(), newId: random.uuid });
    if (after === before) return [];

    const selected = after.resolvers.find(({ id }) => id === selectDesired(state).resolverId);
    if (selected && !before.resolvers.includes(selected)) {
        const reason = unsupportedReason(selected, selectCapabilities(state).protocols);
        if (reason) throw new Failure('disabled_by_os', `${reason} To keep this change, select another resolver first.`);
    }
    return [resolversChanged(after)];
}

/** Saves, and then tells the cloud and the phone. If either does not take it, its own status says so and it is retried. */
export const saveAndPublish = change => async dispatch => {
    await dispatch(save(change));
    dispatch(synchronize());
    await dispatch(reconcile({ quietly: true }));
};

/** Adds a custom resolver or, given an `id`, changes only the given fields of that one. Resolves with its id. */
export const saveResolver = fields => async (dispatch, getState, services) => {
    let { id } = fields;
    await dispatch(
        saveAndPublish(state => {
            const actions = resolverActions(state, [fields], services);
            id ??= actions[0].payload.resolvers.at(-1).id;
            return actions;
        }),
    );
    return id;
};

/** Turns on the sync switch of every custom resolver. */
export const syncAllResolvers = () => (dispatch, getState, services) => {
    const changesFor = state => state.resolvers.map(({ id }) => ({ id, synced: true }));
    return dispatch(saveAndPublish(state => resolverActions(state, changesFor(state), services)));
};

const deletion = (state, id, { clock }) =>
    resolversChanged(
        withoutResolver(savedIn(state), id, { now: clock.now(), syncEnabled: selectSettings(state).syncEnabled }),
    );

/**
 * The phone leaves the resolver last, so no failure can take its filter away. If it does not leave, the resolver is put
 * back. This runs in the sync queue, so that no other device hears of a deletion that may yet be undone.
 */
const deleteSelected = id => (dispatch, getState, services) =>
    services.tasks.syncQueue(async () => {
        const before = savedIn(getState());
        await dispatch(save(state => deletion(state, id, services)));
        try {
            await dispatch(chooseResolver(PRESETS[0].id));
        } catch (error) {
            await dispatch(save(state => resolversChanged(withResolverRestored(savedIn(state), id, before))));
            // A change that the OS refused stays recorded and would be retried, so the resolver is chosen again.
            await dispatch(chooseResolver(id));
            throw error;
        }
    });

/** Deletes a custom resolver. If it is the selected one, the first preset takes over. If this rejects, nothing changed. */
export const deleteResolver = id => async (dispatch, getState, services) => {
    if (id === selectDesired(getState()).resolverId) {
        await dispatch(deleteSelected(id));
        dispatch(synchronize());
    } else {
        await dispatch(saveAndPublish(state => deletion(state, id, services)));
    }
};
