import { launched, launchFailed } from '../reducers/app';
import { phoneRead } from '../reducers/protection';
import { readPhone } from './phone';
import { refresh, refreshIfChanged } from './protection';
import { load } from './storage';
import { synchronize } from './sync';

const catchUp = () => dispatch => {
    dispatch(refresh());
    dispatch(synchronize());
};

/** Loads what is stored and reads the phone, which is all that the first screen waits for. */
export const launch = () => async (dispatch, getState, services) => {
    const loading = dispatch(load());
    // In the background a check could be suspended halfway, and would then report a timeout that never was.
    await services.application.whenOpened();
    try {
        const [phone] = await Promise.all([readPhone(services), loading]);
        dispatch(phoneRead(phone));
    } catch {
        dispatch(launchFailed());
        return;
    }
    const { id, version } = services.application;
    dispatch(launched({ id, version }));
    dispatch(catchUp());
};

/** Keeps a launched app in step with the phone. Returns the function that stops it, and any check under way. */
export const followPhone =
    () =>
    (dispatch, getState, { application, dnsApplier, networkMonitor, syncStore, tasks }) => {
        const onceLaunched = thunk => () => getState().app.phase === 'ready' && dispatch(thunk());
        const stops = [
            application.onForeground(onceLaunched(catchUp)),
            networkMonitor.onChange(onceLaunched(refresh)),
            dnsApplier.onChange(onceLaunched(refreshIfChanged)),
            syncStore.onChange(onceLaunched(synchronize)),
            tasks.nextCheck,
        ];
        return () => stops.forEach(stop => stop());
    };
