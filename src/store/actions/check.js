import { dequal } from 'dequal';

import { resultWithin } from '~/dns/deadline';
import { isBug } from '~/dns/failure';
import { protectsOn } from '~/dns/rules';
import { networkLabel } from '~/dns/rules/wording';
import { checkProtection } from '~/dns/status/check';
import { asOsReachesIt, startDirectChecks } from '~/dns/status/gather';
import { resultOf } from '~/dns/status/judge';

import { checkFinished, phoneRead } from '../reducers/protection';
import {
    selectActiveEndpoint,
    selectActiveResolver,
    selectCheck,
    selectDesired,
    selectNetwork,
    selectOs,
    selectPreviousResolver,
    selectRules,
    selectSettings,
    selectStatus,
    selectStatusInputs,
} from '../selectors';
import { callPhone, readOs } from './phone';

/** Android can take several seconds to move a link to a new Private DNS, and does not always announce it. */
const SETTLE_TIMEOUT_MS = 10_000;
const SETTLE_POLL_MS = 250;

/** @returns {import('~/dns/status/check').Subject} */
function subjectOf(state, { transport, random, clock, application, tasks }, signal) {
    const inputs = selectStatusInputs(state);
    const resolver = selectActiveResolver(state);
    const endpoint = asOsReachesIt(selectActiveEndpoint(state), resolver, inputs.os.capabilities);
    const evidence = tasks.lookupEvidence(inputs);
    const anotherWorked = Boolean(selectPreviousResolver(state));
    return {
        inputs,
        resolver,
        endpoint,
        anotherWorked,
        evidence,
        transport,
        random,
        clock,
        builtAt: application.builtAt,
        signal,
    };
}

/** Contacts the resolver while the OS is still switching, provided that the phone is about to use it on this network. */
export const startEarlyChecks = signal => (dispatch, getState, services) => {
    const subject = subjectOf(getState(), services, signal);
    const { os, network } = subject.inputs;
    const wanted = selectDesired(getState()).enabled && os.setupDone && !os.desired.pause && os.cause !== 'changed_outside';
    if (!wanted || network.type === 'none' || !protectsOn(os.desired.rules ?? selectRules(getState()), network)) return null;
    return { endpoint: subject.endpoint, network, started: startDirectChecks(subject) };
};

const waitUntilSettled =
    signal =>
    async (dispatch, getState, { dnsApplier }) => {
        const endsAt = performance.now() + SETTLE_TIMEOUT_MS;
        while (!selectOs(getState()).settled && performance.now() < endsAt && !signal.aborted) {
            let unsubscribe;
            await resultWithin(SETTLE_POLL_MS, new Promise(resolve => (unsubscribe = dnsApplier.onChange(resolve))));
            unsubscribe();
            const os = await readOs(dnsApplier);
            if (!signal.aborted) dispatch(phoneRead({ os, network: selectNetwork(getState()) }));
        }
    };

/** What the widgets should show of this status, or null if what native code knows by itself is the better thing to say. */
function checkedStatusOf(state) {
    const { os, network } = selectStatusInputs(state);
    const status = selectStatus(state);
    const { cause, errorCode, tone, headline, summary } = status;
    // The phone changes network unseen, so there a widget states the rule, and not which side of it the phone was on.
    const byRules = os.cause === 'on_by_rules';
    const statesRule = byRules && (status.state !== 'error' || cause === 'slow');
    const resolverInUse = byRules ? null : status.resolverInUse;
    const isPaused = os.desired.pause !== null && status.state === 'off';
    if ((cause === os.cause && !status.outage) || statesRule || isPaused) return null;

    const place = { networkLabel: networkLabel(network, selectSettings(state)), checkedAt: state.protection.checkedAt };
    return { basis: os.basis, cause, state: status.state, errorCode, tone, headline, summary, resolverInUse, ...place };
}

const report =
    (result, signal) =>
    (dispatch, getState, { application, clock, log, sharedContainer, tasks }) => {
        // The OS may have cut the app's network as it left the screen, which says nothing about the resolver.
        if (signal.aborted || (result.state === 'error' && application.inBackground())) return;
        // An earlier status stays in view until the final one, so that it does not flicker.
        if (result.provisional && selectCheck(getState()).state !== 'checking') return;
        if (result.cause !== tasks.lastCause) log.info(`Status: ${result.cause}`);
        tasks.lastCause = result.cause;
        dispatch(checkFinished({ result, checkedAt: new Date(clock.now()).toISOString() }));
        if (!selectOs(getState())) return;

        const checked = checkedStatusOf(getState());
        callPhone('storage', () => sharedContainer.writeSnapshot(checked)).catch(error =>
            log.error('Could not update the widgets', error),
        );
    };

/**
 * Sets the status once the change has been sent, unless a newer check has aborted the signal. It never rejects.
 *
 * @param {{ sent: Promise<unknown>, early: object | null, signal: AbortSignal }} options
 */
export const check =
    ({ sent, early, signal }) =>
    async (dispatch, getState, services) => {
        const { log, tasks } = services;
        try {
            await sent;
            await dispatch(waitUntilSettled(signal));
            if (signal.aborted) return;
            const subject = subjectOf(getState(), services, signal);
            const { os, network } = subject.inputs;
            const started = dequal([early?.endpoint, early?.network], [subject.endpoint, network])
                ? early.started
                : undefined;
            const justChanged = os.basis !== tasks.checkedBasis;
            const lastCause = justChanged ? null : tasks.lastCause;
            const unprompted = selectCheck(getState()).state !== 'checking';
            tasks.checkedBasis = null;
            await checkProtection({ ...subject, started, justChanged, lastCause, unprompted }, result =>
                dispatch(report(result, signal)),
            );
            if (!signal.aborted) tasks.checkedBasis = os.basis;
        } catch (error) {
            log.error('The check failed', error);
            dispatch(report(resultOf(isBug(error) ? 'bug' : 'os_silent'), signal));
        }
    };
