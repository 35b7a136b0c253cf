import { settingsChanged } from '../reducers/settings';
import { callPhone } from './phone';
import { reapply, reconcileIfChanged } from './protection';
import { save } from './storage';

/** Stores validated `{ ruleMode, includeSsids, excludeSsids }` and applies them at once. */
export const saveRules = rules => async dispatch => {
    await dispatch(save(settingsChanged(rules)));
    // The rules are saved by now. If the phone does not take them, the status says so.
    await dispatch(reapply()).catch(() => {});
};

/** Asks for the next step of the location permission. The answer can change what the rules mean, so they are caught up. */
export const requestLocation =
    () =>
    async (dispatch, getState, { networkMonitor }) => {
        await networkMonitor.requestLocation();
        await dispatch(reconcileIfChanged());
    };

/** Resolves with the network, asking for location only if its name cannot be read without. */
export const identifyNetwork =
    () =>
    async (dispatch, getState, { networkMonitor }) => {
        const look = () => callPhone('unconfirmed', () => networkMonitor.current());
        const network = await look();
        const unread = network.type === 'wifi' && network.ssid === null;
        if (!unread || !['undetermined', 'denied'].includes(network.location)) return network;
        await dispatch(requestLocation());
        return look();
    };

export const openPermissions =
    () =>
    (dispatch, getState, { networkMonitor }) =>
        networkMonitor.openPermissions();
