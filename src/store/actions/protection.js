import { dequal } from 'dequal';

import { Failure } from '~/dns/failure';
import { unsupportedReason } from '~/dns/resolver';

import { settingsChanged } from '../reducers/settings';
import { selectCheck, selectOs, selectResolver } from '../selectors';
import { readPhone, writePlan } from './phone';
import { save } from './storage';
import { matchWish } from './switch';

export const setProtection = enabled => matchWish('apply', { enabled });

export const protectWith = resolverId => matchWish('apply', { enabled: true, resolverId });

export const chooseResolver = resolverId => async (dispatch, getState) => {
    const resolver = selectResolver(getState(), resolverId);
    const unsupported = resolver ? unsupportedReason(resolver, selectOs(getState()).protocols) : 'Resolver not found';
    if (unsupported) throw new Failure('disabled_by_os', unsupported);
    await dispatch(matchWish('apply', { resolverId }));
};

/** Applies the wish again because the user asked, or changed what it means. This does replace an outside change. */
export const reapply = () => matchWish('apply');

export const setPresetProtocol = presetProtocol => async dispatch => {
    await dispatch(save(settingsChanged({ presetProtocol })));
    await dispatch(reapply());
};

export const installConfiguration = () => matchWish('install');

export const removeConfiguration = () => matchWish('remove', { enabled: false });

/** Looks at the phone again. It never rejects: the status says what went wrong. */
export const reconcile = () => dispatch => dispatch(matchWish('follow')).catch(() => {});

/** Refreshes unless the phone is as the app last saw it, which is the case after each of the app's own changes. */
export const reconcileIfChanged = () => async (dispatch, getState, services) => {
    const unchanged = await services.tasks.switchTurn(async () => {
        const phone = await readPhone(services).catch(() => null);
        const { wish, os, network, verdict } = getState().protection;
        // A check that is waiting for the OS to settle reads it back by itself, and starting over would waste its probe.
        const awaited = verdict.state === 'checking' && !os.settled;
        return verdict.cause !== 'os_silent' && dequal(phone, { wish, network, os: awaited ? phone?.os : os });
    });
    if (!unchanged) await dispatch(reconcile());
};

/** Refreshes, and resolves with the verdict once no newer check is under way. */
export const checkNow =
    () =>
    async (dispatch, getState, { tasks }) => {
        dispatch(reconcile());
        let awaited;
        while (awaited !== tasks.checking) {
            awaited = tasks.checking;
            await awaited;
        }
        return selectCheck(getState());
    };

/** Gives the tile and the actions the current resolvers and token, without touching the OS. */
export const applySavedSettings =
    () =>
    (dispatch, getState, { tasks }) =>
        tasks.switchTurn(() => dispatch(writePlan()));

export const openDnsSettings =
    () =>
    (dispatch, getState, { dnsApplier }) =>
        dnsApplier.openSettings();
