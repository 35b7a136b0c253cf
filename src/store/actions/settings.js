import { settingsChanged } from '../reducers/settings';
import { selectSettings } from '../selectors';
import { applySavedSettings } from './protection';
import { save } from './storage';
import { synchronize } from './sync';

const TOKEN_BYTES = 16;

export const setSync = syncEnabled => async dispatch => {
    await dispatch(save(settingsChanged({ syncEnabled })));
    await dispatch(synchronize({ asked: syncEnabled }));
};

/** The receiver reads the plan, so a token that the plan cannot take is undone: Settings never shows one that is not live. */
const setAutomationToken = automationToken => async (dispatch, getState) => {
    const previous = selectSettings(getState()).automationToken;
    await dispatch(save(settingsChanged({ automationToken })));
    try {
        await dispatch(applySavedSettings());
    } catch (failure) {
        await dispatch(save(settingsChanged({ automationToken: previous })));
        throw failure;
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
