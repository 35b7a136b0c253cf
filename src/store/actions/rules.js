import { Failure } from '~/dns/failure';
import { needsNames } from '~/dns/rules/needs';
import { ExceptedDomains, validate } from '~/dns/schema';

import { settingsChanged } from '../reducers/settings';
import { selectOs, selectSettings } from '../selectors';
import { requestFullLocation, requestLocation } from './permissions';
import { readNetwork } from './phone';
import { applySavedSettings, reconcile } from './protection';
import { save } from './storage';

/** Stores validated rules and applies them at once. If Android's watcher needs Wi-Fi names for them, it asks for location. */
export const saveRules =
    rules =>
    async (dispatch, getState, { log }) => {
        await dispatch(save(settingsChanged(rules)));
        // The rules are saved by now. If the phone does not take them, or lacks location for them, the status says so.
        await dispatch(reconcile());

        const { capabilities, setupDone } = selectOs(getState());
        if (capabilities.followsRules || !setupDone || !needsNames(selectSettings(getState()))) return;
        await dispatch(requestFullLocation()).catch(error => log.error('Could not ask for location', error));
    };

/** Resolves with the network, asking for location only if its name cannot be read without. */
export const identifyNetwork = () => async dispatch => {
    const network = await dispatch(readNetwork());
    if (network.type !== 'wifi' || network.ssid !== null || network.location !== 'undetermined') return network;
    await dispatch(requestLocation());
    return dispatch(readNetwork());
};

const withException = (state, domain) =>
    validate(ExceptedDomains, [...new Set([...selectSettings(state).exceptedDomains, domain])]);

/** Why `addException` would refuse this domain, if it would. */
export const selectExceptionError = (state, domain) => withException(state, domain).error;

export const addException = domain => async dispatch => {
    await dispatch(
        save(state => {
            const { value, error } = withException(state, domain);
            if (error) throw new Failure('invalid', error);
            return settingsChanged({ exceptedDomains: value });
        }),
    );
    await dispatch(applySavedSettings());
};
