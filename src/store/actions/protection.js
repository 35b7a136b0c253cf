import { Failure } from '~/dns/failure';
import { unsupportedReason } from '~/dns/resolver';

import { settingsChanged } from '../reducers/settings';
import { selectActiveResolver, selectCapabilities, selectResolver, selectStatus } from '../selectors';
import { save } from './storage';
import { applyChange } from './switch';

export const setProtection = enabled => applyChange({ enabled });

const select = change => async (dispatch, getState) => {
    const resolver = selectResolver(getState(), change.resolverId);
    const reason = resolver ? unsupportedReason(resolver, selectCapabilities(getState()).protocols) : 'Resolver not found';
    if (reason) throw new Failure('disabled_by_os', reason);
    await dispatch(applyChange(change));
};

export const chooseResolver = resolverId => select({ resolverId });

export const protectWith = resolverId => select({ resolverId, enabled: true });

export const installConfiguration = () => applyChange({ install: true });

export const removeConfiguration = () => applyChange({ enabled: false, remove: true });

export const dismissNotices = () => applyChange({ dismissNotices: true }, { quietly: true });

/** Hands the saved rules and resolvers to the phone. The status goes back to "Checking" only if that changes anything. */
export const applySavedSettings = () => applyChange({}, { quietly: true });

/** Finishes any change that was cut short, and checks again. It never rejects: the status says what went wrong. */
export const reconcile =
    options =>
    (dispatch, getState, { log }) =>
        dispatch(applyChange({}, options)).catch(error => log.error('Could not reconcile', error));

/** Reconciles, and resolves with the status once no newer check is under way. */
export const checkNow =
    () =>
    async (dispatch, getState, { tasks }) => {
        dispatch(reconcile());
        let awaited;
        while (awaited !== tasks.checking) {
            awaited = tasks.checking;
            await awaited;
        }
        return selectStatus(getState());
    };

const saveAndApply = change => async dispatch => {
    await dispatch(save(change));
    await dispatch(applySavedSettings());
};

export const setPresetProtocol = presetProtocol => saveAndApply(settingsChanged({ presetProtocol }));

/** Reaches the selected resolver over this protocol from now on. */
export const setActiveProtocol = protocol =>
    saveAndApply(state => {
        const { id, isPreset } = selectActiveResolver(state);
        const protocolChoices = { ...state.settings.protocolChoices, [id]: protocol };
        return settingsChanged(isPreset ? { presetProtocol: protocol } : { protocolChoices });
    });
