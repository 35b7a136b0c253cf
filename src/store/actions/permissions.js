import { permissionsRead } from '../reducers/permissions';
import { callPhone } from './phone';
import { reconcile } from './protection';

/** Never rejects: the store keeps what it last knew. */
export const readPermissions =
    () =>
    (dispatch, getState, { permissions, log }) =>
        callPhone('unconfirmed', () => permissions.read()).then(
            states => dispatch(permissionsRead(states)),
            error => log.error('Could not read the permissions', error),
        );

/** Asks for the next step of the location permission. The answer can change what the rules mean. */
export const requestLocation =
    () =>
    async (dispatch, getState, { permissions }) => {
        await permissions.requestLocation();
        await dispatch(reconcile({ quietly: true }));
    };

/** Asks once, at the moment when a pause or a rule first has something to notify about. */
export const requestNotifications =
    () =>
    async (dispatch, getState, { permissions }) => {
        if (getState().permissions.notifications !== 'undetermined') return;
        await permissions.requestNotifications();
        await dispatch(readPermissions());
    };

/** @param {Parameters<import('~/services/permissions').Permissions['openSettings']>[0]} page */
export const openSettings =
    page =>
    (dispatch, getState, { permissions }) =>
        callPhone('no_settings_page', () => permissions.openSettings(page));
