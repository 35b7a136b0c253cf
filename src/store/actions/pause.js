import { Failure } from '~/dns/failure';
import { PORTAL_PROBE_URL } from '~/tools/hosts';

import { selectCapabilities, selectNetwork } from '../selectors';
import { requestLocation, requestNotifications } from './permissions';
import { callPhone } from './phone';
import { applyChange } from './switch';

/** Whether a pause can last until the phone leaves this Wi-Fi. iOS needs the name for that, or a chance to ask for it. */
export function selectCanPauseOnWifi(state) {
    const { type, ssid, location } = selectNetwork(state);
    return type === 'wifi' && (!selectCapabilities(state).followsRules || ssid !== null || location === 'undetermined');
}

const needsName = state =>
    selectCanPauseOnWifi(state) && selectCapabilities(state).followsRules && selectNetwork(state).ssid === null;

/** @param {'network' | 'timed' | 'signIn'} choice */
export const pauseProtection =
    choice =>
    async (dispatch, getState, { log }) => {
        if (choice !== 'timed' && needsName(getState())) {
            await dispatch(requestLocation()).catch(error => log.error('Could not ask for location', error));
        }
        if (choice === 'network' && selectCapabilities(getState()).followsRules && selectNetwork(getState()).ssid === null) {
            throw new Failure(
                'no_wifi_name',
                'Not paused: Sotto cannot read the name of this Wi-Fi, so iOS could not end the pause.',
            );
        }
        // At a portal the user is in a hurry, and the pause ends by itself. Only one that could not has to be notified about.
        if (choice !== 'signIn' || !selectCanPauseOnWifi(getState())) await dispatch(requestNotifications());
        await dispatch(applyChange({ pause: choice }));
    };

export const resumeProtection = () => applyChange({ pause: 'end' });

/** A portal answers any plain web request with its own page. */
export const pauseAndSignIn =
    () =>
    async (dispatch, getState, { application }) => {
        await dispatch(pauseProtection('signIn'));
        await callPhone('no_browser', () => application.openUrl(PORTAL_PROBE_URL));
    };
