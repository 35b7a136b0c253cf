import { dequal } from 'dequal';

import { sleep } from '~/dns/deadline';

import { launched, launchFailed } from '../reducers/app';
import { checkStarted, phoneRead } from '../reducers/protection';
import { selectNetwork, selectOs, selectSettingsReadable } from '../selectors';
import { readPermissions } from './permissions';
import { readNetwork, readOs } from './phone';
import { reconcile } from './protection';
import { load } from './storage';
import { synchronize } from './sync';

// Nothing here runs in the background, where iOS starts the app for an action and Android keeps it alive. There the OS may
// freeze timers or cut the network, and a check would report an error that never was.

/** The phone's events come in bursts. The check waits for this much quiet. */
const QUIET_MS = 150;
/** After this many checks that events have started in quick succession, it waits for more. */
const FLAPPING = { checks: 3, withinMs: 10_000, quietMs: 2000 };

const reconcileAll =
    () =>
    (dispatch, getState, { tasks }) => {
        // Native code's copy may have been damaged meanwhile, so the config is sent again.
        tasks.sentConfig = null;
        dispatch(reconcile());
        dispatch(readPermissions());
        dispatch(synchronize());
    };

/** Loads what is stored and reads the phone, which is all that the first screen waits for. */
export const launch =
    () =>
    async (dispatch, getState, { application, dnsApplier, log }) => {
        if (application.inBackground()) return;
        try {
            const [os, network] = await Promise.all([readOs(dnsApplier), dispatch(readNetwork()), dispatch(load())]);
            dispatch(phoneRead({ os, network }));
        } catch (error) {
            log.error('Could not launch', error);
            dispatch(launchFailed());
            return;
        }
        dispatch(launched({ id: application.id, version: application.version }));
        dispatch(reconcileAll());
    };

/** Ends the check under way, and starts a new one once the events have stopped. */
const checkWhenQuiet =
    () =>
    (dispatch, getState, { tasks }) => {
        const { signal } = tasks.latestCheck.start();
        dispatch(checkStarted());
        const recent = tasks.eventCheckTimes.filter(time => performance.now() - time < FLAPPING.withinMs);
        tasks.checking = sleep(recent.length < FLAPPING.checks ? QUIET_MS : FLAPPING.quietMs, signal).then(() => {
            if (signal.aborted) return;
            tasks.eventCheckTimes = [...recent, performance.now()];
            dispatch(reconcile());
        });
    };

/**
 * An event may leave the network looking the same, as when Android says some seconds late that the internet has gone. That
 * interrupts no check, and the status stays in view during the next.
 */
const onNetworkChange =
    () =>
    async (dispatch, getState, { tasks }) => {
        const { signal } = tasks.latestNetworkEvent.start();
        const network = await dispatch(readNetwork());
        if (signal.aborted) return;
        if (!dequal(network, { ...selectNetwork(getState()), limited: network.limited })) return dispatch(checkWhenQuiet());

        await sleep(QUIET_MS, signal);
        const { checking } = tasks;
        await checking;
        if (!signal.aborted && checking === tasks.checking) dispatch(reconcile({ quietly: true }));
    };

/** The app's own changes are announced too, but the store has those already. */
const onDnsChange =
    () =>
    async (dispatch, getState, { dnsApplier }) => {
        const { basis } = await readOs(dnsApplier);
        if (basis !== selectOs(getState()).basis) dispatch(checkWhenQuiet());
    };

/** Keeps the app in step with the phone. Returns the function that stops it, and any check under way. */
export const observePhone = () => (dispatch, getState, services) => {
    const { application, dnsApplier, networkMonitor, syncStore, tasks } = services;
    const isReady = () => getState().app.phase === 'ready';
    const whileInUse = thunk => () => isReady() && !application.inBackground() && dispatch(thunk());
    const stops = [
        application.onForeground(() =>
            dispatch(isReady() && selectSettingsReadable(getState()) ? reconcileAll() : launch()),
        ),
        networkMonitor.onChange(whileInUse(onNetworkChange)),
        dnsApplier.onChange(whileInUse(onDnsChange)),
        syncStore.onChange(whileInUse(synchronize)),
        tasks.latestCheck.abort,
        tasks.latestNetworkEvent.abort,
    ];
    return () => stops.forEach(stop => stop());
};

export const logError =
    (event, error) =>
    (dispatch, getState, { log }) =>
        log.error(event, error);
