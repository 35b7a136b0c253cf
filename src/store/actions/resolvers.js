import { Failure } from '~/dns/failure';
import { PRESETS } from '~/dns/presets';
import { obstacleTo } from '~/dns/resolver';

import { resolverDeleted, resolverSaved } from '../reducers/resolvers';
import { selectActiveResolver, selectOs, selectResolver } from '../selectors';
import { chooseResolver, publishPlan, reapply } from './protection';
import { save } from './storage';

/** Stores a custom resolver from its validated fields. With an `id` it replaces that resolver; without one it is new. */
export const saveResolver =
    fields =>
    async (dispatch, getState, { random }) => {
        const id = fields.id ?? random.uuid();
        const active = id === selectActiveResolver(getState()).id;
        const obstacle = active && obstacleTo(fields, selectOs(getState()).protocols);
        if (obstacle) throw new Failure('disabled_by_os', `${obstacle} To keep this change, select another resolver first.`);

        const now = new Date().toISOString();
        const createdAt = selectResolver(getState(), id)?.createdAt ?? now;
        await dispatch(save(resolverSaved({ ...fields, id, isPreset: false, createdAt, updatedAt: now })));
        // The resolver is saved by now. If the phone does not take it, the status says so and the next refresh tries again.
        await dispatch(active ? reapply() : publishPlan()).catch(() => {});
    };

/** The wish moves first, so that it never names a resolver that is gone. */
export const deleteResolver = id => async (dispatch, getState) => {
    if (id === selectActiveResolver(getState()).id) await dispatch(chooseResolver(PRESETS[0].id));
    await dispatch(save(resolverDeleted({ id })));
    await dispatch(publishPlan());
};
