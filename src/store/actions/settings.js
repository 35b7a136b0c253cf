import { Failure } from '~/dns/failure';

import { settingsChanged } from '../reducers/settings';
import { selectSettings } from '../selectors';
import { timedCall } from '../storage/timedCall';
import { applySavedSettings, reconcile } from './protection';
import { save } from './storage';
import { synchronize } from './sync';

const TOKEN_BYTES = 16;

export const setSync = syncEnabled => async dispatch => {
    await dispatch(save(settingsChanged({ syncEnabled })));
    dispatch(synchronize({ asked: syncEnabled }));
};

/** A token that the phone does not take is undone, so that Settings never shows one that the receiver does not know. */
const setAutomationToken = automationToken => async (dispatch, getState) => {
    const previous = selectSettings(getState()).automationToken;
    await dispatch(save(settingsChanged({ automationToken })));
    try {
        await dispatch(applySavedSettings());
    } catch (error) {
        await dispatch(save(settingsChanged({ automationToken: previous })));
        await dispatch(reconcile({ quietly: true }));
        throw error;
    }
};

/** Switches Android's automation receiver on, with a new token. Any earlier one stops working. */
export const issueAutomationToken =
    () =>
    (dispatch, getState, { random }) => {
        const token = Array.from(random.bytes(TOKEN_BYTES), byte => byte.toString(16).padStart(2, '0')).join('');
        return dispatch(setAutomationToken(token));
    };

export const revokeAutomationToken = () => setAutomationToken(null);

/** Resolves with the log, under a line that gives the app's version. */
export const readLog =
    () =>
    async (dispatch, getState, { application, logFile }) => {
        try {
            return `Sotto ${application.version}\n${await timedCall(() => logFile.read())}`;
        } catch (cause) {
            throw new Failure('storage', 'The log could not be read. Try again.', { cause });
        }
    };
