import { Failure } from '~/dns/failure';
import { ruleModeError, validate, WifiNames } from '~/dns/schema';

import { selectSettings } from '../selectors';
import { identifyNetwork, saveRules } from './rules';

/** Adds the Wi-Fi that the phone is on to the trusted networks, asking for location if its name cannot be read without. */
export const trustCurrentWifi = () => async (dispatch, getState) => {
    const { ssid } = await dispatch(identifyNetwork());
    if (ssid === null) throw new Failure('unconfirmed', 'Network name unavailable. Type it in Rules instead.');

    const { ruleMode, includeSsids, excludeSsids } = selectSettings(getState());
    const rules = { ruleMode, includeSsids, excludeSsids: [...new Set([...excludeSsids, ssid])] };
    const error = validate(WifiNames, rules.excludeSsids).error ?? ruleModeError(rules);
    if (error) throw new Failure('invalid', error);
    await dispatch(saveRules(rules));
};
