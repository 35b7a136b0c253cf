import { settingsChanged } from '../reducers/settings';
import { requestLocation } from './permissions';
import { readNetwork } from './phone';
import { reconcile } from './protection';
import { save } from './storage';

/** Stores validated `{ ruleMode, includeSsids, excludeSsids }` and applies them at once. */
export const saveRules = rules => async dispatch => {
    await dispatch(save(settingsChanged(rules)));
    // The rules are saved by now. If the phone does not take them, the status says so.
    await dispatch(reconcile());
};

/** Resolves with the network, asking for location only if its name cannot be read without. */
export const identifyNetwork = () => async dispatch => {
    const network = await dispatch(readNetwork());
    const unread = network.type === 'wifi' && network.ssid === null;
    if (!unread || !['undetermined', 'denied'].includes(network.location)) return network;
    await dispatch(requestLocation());
    return dispatch(readNetwork());
};
