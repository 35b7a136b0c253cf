import { Failure, failureFrom, isNativeFailure } from '~/dns/failure';

import { settingsChanged } from '../reducers/settings';
import { selectDesired, selectOs } from '../selectors';
import { openSettings, readPermissions } from './permissions';
import { installConfiguration, reconcile, setProtection } from './protection';
import { save } from './storage';

const SHIZUKU_HOST = 'shizuku.rikka.app';

export const finishOnboarding = () => save(settingsChanged({ onboarded: true }));

/** iOS lists Sotto only once its configuration has been added. */
export const openSettingsToSelect = () => async dispatch => {
    await dispatch(installConfiguration());
    await dispatch(openSettings('dns'));
};

/** Turns the switch on first, so that whatever is pasted gets checked. Pasting works without that, so Settings opens anyway. */
export const openSettingsToPaste = () => async (dispatch, getState) => {
    try {
        if (!selectDesired(getState()).enabled) await dispatch(setProtection(true));
    } finally {
        await dispatch(openSettings('dns'));
    }
};

/** Resolves with whether Sotto has Android's grant. It can arrive while the app is in front, and Android announces nothing. */
export const checkGrant = () => async (dispatch, getState) => {
    await dispatch(reconcile());
    return selectOs(getState()).setupDone;
};

/** Resolves with 'granted', 'refused', 'not_running' or 'failed'. It has no deadline, since Shizuku waits for the user. */
export const grantWithShizuku =
    () =>
    async (dispatch, getState, { permissions, log }) => {
        const answer = await permissions.grantWithShizuku().catch(error => {
            if (!isNativeFailure(error)) throw error;
            log.error('Could not ask Shizuku', failureFrom(error, 'disabled_by_os'));
            return 'failed';
        });
        log.info(`Shizuku: ${answer}`);

        const [granted] = await Promise.all([dispatch(checkGrant()), dispatch(readPermissions())]);
        if (granted) return 'granted';
        return answer === 'granted' ? 'failed' : answer;
    };

export const openShizukuDownload =
    () =>
    (dispatch, getState, { application }) =>
        application.openUrl(`https://${SHIZUKU_HOST}/download/`).catch(cause => {
            throw new Failure('no_browser', `No browser could be opened. Shizuku is at ${SHIZUKU_HOST}.`, { cause });
        });
