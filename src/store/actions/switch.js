import { checkStarted, phoneRead } from '../reducers/protection';
import { selectCheck, selectNativeConfig, selectRules, selectSettingsReadable } from '../selectors';
import { check, startEarlyChecks } from './check';
import { callPhone, readNetwork, readOs } from './phone';

/**
 * @typedef {Omit<import('~/services/dnsApplier').ApplyOptions, 'config'> & { resolverId?: string, remove?: true }} Change
 */

/** Hands a change to native code, with the saved rules and resolvers unless those could not be read. */
async function send({ resolverId, remove, ...options }, state, { dnsApplier, tasks }) {
    // Off depends on nothing else, so that nothing else can stop it.
    if (remove) return dnsApplier.remove();
    if (options.enabled === false) return dnsApplier.apply(null, null, options);

    const config = selectNativeConfig(state);
    const listed = config.resolvers.find(({ id }) => id === resolverId);
    const resolver = listed ? { id: listed.id, name: listed.name, server: listed.server } : null;
    if (!selectSettingsReadable(state)) return dnsApplier.apply(resolver, null, options);

    // The config can list 200 resolvers, so it is sent only when it has changed.
    const isNew = config !== tasks.sentConfig;
    tasks.sentConfig = config;
    try {
        return await dnsApplier.apply(resolver, selectRules(state), isNew ? { ...options, config } : options);
    } catch (error) {
        tasks.sentConfig = null;
        throw error;
    }
}

/** Resolves with `{ changeError }` once the store has what the phone is doing. Rejects if that is unknown. */
const sendAndRead = (change, signal) => async (dispatch, getState, services) => {
    const before = getState();
    const sequence = ++services.tasks.changeCount;
    const network = dispatch(readNetwork());
    let changeError = null;
    const os = await callPhone('disabled_by_os', () => send(change, before, services)).catch(error => {
        changeError = error;
        services.log.error('The phone did not take a change', error);
        return readOs(services.dnsApplier);
    });
    dispatch(phoneRead({ os, network: await network, sequence, isLatest: sequence === services.tasks.changeCount }));

    // The rules depend on the location permission, which this reading may show to have changed.
    const outdated = before.protection.network && selectRules(before) !== selectRules(getState());
    return outdated && !changeError && !signal.aborted ? dispatch(sendAndRead({}, signal)) : { changeError };
};

/** A pause for a sign-in ends as soon as a check finds that the resolver answers. */
const endPauseIfSignedIn =
    () =>
    (dispatch, getState, { log }) => {
        if (!selectCheck(getState()).endsPause) return;
        dispatch(applyChange({ pause: 'end' }, { quietly: true })).catch(error =>
            log.error('Could not end the pause', error),
        );
    };

/**
 * Asks native code for a change, and then checks the result. With no change, it makes the OS match what is already
 * recorded and saved. It settles once the OS has been told, and the check goes on. Only the latest check sets the status.
 *
 * @param {Change} change
 * @param {{ quietly?: boolean }} [options] With `quietly`, the last status stays in view until there is a new one.
 */
export const applyChange =
    (change, { quietly = false } = {}) =>
    async (dispatch, getState, { tasks }) => {
        const thisCheck = tasks.latestCheck.start();
        const { signal } = thisCheck;
        if (!quietly) dispatch(checkStarted(change));

        const sent = dispatch(sendAndRead(change, signal));
        const early = change.enabled || change.resolverId ? dispatch(startEarlyChecks(signal)) : null;
        tasks.checking = dispatch(check({ sent, early, signal })).then(() => {
            // A pause that has just failed to end waits for the next check, or this would repeat without a break.
            if (!signal.aborted && change.pause !== 'end') dispatch(endPauseIfSignedIn());
            thisCheck.abort();
        });
        const { changeError } = await sent;
        if (changeError) throw changeError;
    };
