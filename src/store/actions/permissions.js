import { Failure, isNativeFailure } from '~/dns/failure';
import { discloseLocation } from '~/global/locationDisclosure';

import { permissionsRead } from '../reducers/permissions';
import { settingsChanged } from '../reducers/settings';
import { selectCapabilities, selectNetwork, selectOs, selectSettings, selectSettingsReadable } from '../selectors';
import { callPhone } from './phone';
import { reconcile } from './protection';
import { save } from './storage';

const NO_PROMPT = 'The phone could not ask for that permission. Allow it in Settings.';

/** A prompt waits for the user, so unlike other calls to native code it has no deadline. */
const showPrompt = request =>
    request().catch(cause => {
        throw isNativeFailure(cause) ? new Failure('no_prompt', NO_PROMPT, { cause }) : cause;
    });

/** Never rejects: the store keeps what it last knew. */
export const readPermissions =
    () =>
    (dispatch, getState, { permissions, log }) =>
        callPhone('unconfirmed', () => permissions.read()).then(
            states => dispatch(permissionsRead(states)),
            error => log.error('Could not read the permissions', error),
        );

/** @param {Parameters<import('~/services/permissions').Permissions['openSettings']>[0]} page */
export const openSettings =
    page =>
    (dispatch, getState, { permissions }) =>
        callPhone('no_settings_page', () => permissions.openSettings(page));

const selectLocation = state => selectNetwork(state).location;

/** Whether the OS may still show a prompt for location. Otherwise only system Settings can change it. */
export const selectCanPromptForLocation = state => ['undetermined', 'foreground'].includes(selectLocation(state));

/** Where the watcher follows the rules, it reads Wi-Fi names in the background, and the user has to be told so first. */
const agreesToGoOn = (state, step) => selectCapabilities(state).followsRules || discloseLocation(step);

/**
 * The only way to the OS's location prompt. It asks for one step: to have location at all, and after that on Android to
 * have it all the time.
 *
 * @returns {Promise<'cancelled' | 'unchanged' | 'changed'>} 'cancelled' means that the OS was not asked.
 */
export const requestLocation =
    () =>
    async (dispatch, getState, { permissions }) => {
        const before = selectLocation(getState());
        if (!selectCanPromptForLocation(getState()) || !(await agreesToGoOn(getState(), before))) return 'cancelled';
        await showPrompt(() => permissions.requestLocation());
        // The answer can change what the rules mean.
        await dispatch(reconcile({ quietly: true }));
        return selectLocation(getState()) === before ? 'unchanged' : 'changed';
    };

/** Asks for each step that is left, for as long as the user says yes. Resolves as the last `requestLocation` did. */
export const requestFullLocation = () => async (dispatch, getState) => {
    const outcome = await dispatch(requestLocation());
    return outcome === 'changed' && selectLocation(getState()) === 'foreground' ? dispatch(requestLocation()) : outcome;
};

/** For a button that offers location: prompts where the OS still will, and otherwise opens Settings. */
export const allowLocation = () => async (dispatch, getState) => {
    // After repeated refusals Android answers without showing its prompt, and then too only Settings is left.
    if (selectCanPromptForLocation(getState()) && (await dispatch(requestFullLocation())) !== 'unchanged') return;
    if (await agreesToGoOn(getState(), 'settings')) await dispatch(openSettings('app'));
};

/** Asks once, when a pause or a rule first has something to notify about. Never rejects, since both work without. */
export const requestNotifications =
    () =>
    async (dispatch, getState, { permissions, log }) => {
        if (getState().permissions.notifications !== 'undetermined') return;
        await showPrompt(() => permissions.requestNotifications()).catch(error =>
            log.error('Could not ask for notifications', error),
        );
        await dispatch(readPermissions());
    };

/** Whether Android's watcher is needed for the first time, at a moment when the user is not trying to sign in to a Wi-Fi. */
export function selectShouldAskForWatcher(state) {
    const { watcher, desired } = selectOs(state);
    const signingIn = selectNetwork(state).portal || Boolean(desired.pause?.forSignIn);
    const neverAsked = selectSettingsReadable(state) && !selectSettings(state).watcherPermissionsAsked;
    return watcher !== 'unneeded' && neverAsked && !signingIn;
}

/** Asks for notifications if it is time to, and resolves with whether to go on and offer the battery exemption. */
export const askForWatcher = () => async (dispatch, getState) => {
    if (!selectShouldAskForWatcher(getState())) return false;
    await dispatch(save(settingsChanged({ watcherPermissionsAsked: true })));
    await dispatch(readPermissions());
    await dispatch(requestNotifications());
    return !getState().permissions.batteryExempt;
};
