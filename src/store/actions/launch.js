import { launched, launchFailed } from '../reducers/app';
import { phoneRead } from '../reducers/protection';
import { readPhone } from './phone';
import { reconcile, reconcileIfChanged } from './protection';
import { load } from './storage';
import { synchronize } from './sync';

// Nothing here runs in the background, where iOS starts the app for an action and Android keeps it alive. There the OS may
// freeze timers or cut the network, and a check would report a failure that never was.

const catchUp = () => dispatch => {
    dispatch(reconcile());
    dispatch(synchronize());
};

/** Loads what is stored and reads the phone, which is all that the first screen waits for. */
export const launch = () => async (dispatch, getState, services) => {
    const { id, version, inBackground } = services.application;
    if (inBackground()) return;
    try {
        const [phone] = await Promise.all([readPhone(services), dispatch(load())]);
        dispatch(phoneRead(phone));
    } catch {
        dispatch(launchFailed());
        return;
    }
    dispatch(launched({ id, version }));
    dispatch(catchUp());
};

/** Keeps the app in step with the phone. Returns the function that stops it, and any check under way. */
export const followPhone = () => (dispatch, getState, services) => {
    const { application, dnsApplier, networkMonitor, syncStore, tasks } = services;
    const isReady = () => getState().app.phase === 'ready';
    const whileInUse = thunk => () => isReady() && !application.inBackground() && dispatch(thunk());
    const stops = [
        application.onForeground(() => dispatch(isReady() ? catchUp() : launch())),
        networkMonitor.onChange(whileInUse(reconcile)),
        dnsApplier.onChange(whileInUse(reconcileIfChanged)),
        syncStore.onChange(whileInUse(synchronize)),
        tasks.nextCheck,
    ];
    return () => stops.forEach(stop => stop());
};
