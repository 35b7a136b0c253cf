import { checkProtection } from '~/dns/check';
import { isReachable } from '~/dns/probe';
import { endpointOf } from '~/dns/resolver';
import { networkLabel } from '~/dns/ruleWording';
import { verdictOf } from '~/dns/verdict';

import { alternativeFound, checkFinished } from '../reducers/protection';
import { selectActiveEndpoint, selectActiveResolver, selectNetwork, selectOs, selectSituation } from '../selectors';
import { readBackOnChange } from './phone';

/** Tells the widgets. A snapshot that cannot be written is left to the next check; the old one shows its age. */
export const writeSnapshot =
    ({ state, errorCode = null }, checkedAt) =>
    (dispatch, getState, { sharedContainer }) => {
        const network = selectNetwork(getState());
        const resolverName = selectActiveResolver(getState()).name;
        if (!network) return;
        sharedContainer
            .writeSnapshot({ state, resolverName, networkLabel: networkLabel(network), errorCode, checkedAt })
            .catch(() => {});
    };

const offerOtherProtocol =
    signal =>
    async (dispatch, getState, { transport }) => {
        const resolver = selectActiveResolver(getState());
        const failed = selectActiveEndpoint(getState()).protocol;
        const other = resolver.isPreset && selectOs(getState()).protocols.find(protocol => protocol !== failed);
        const reachable = other && (await isReachable(transport, endpointOf(resolver, other), signal).catch(() => false));
        if (reachable && !signal.aborted) dispatch(alternativeFound(other));
    };

/**
 * Sets the status once the OS has been told, unless a newer check has aborted the signal. Never rejects.
 *
 * @param {Promise<{ earlyProbe?: Promise<object> }>} told Rejects if the phone could not be read.
 */
export const check =
    (told, signal) =>
    async (dispatch, getState, { application, transport, tasks }) => {
        let verdict;
        try {
            const { earlyProbe } = await told;
            if (signal.aborted) return;
            verdict = await checkProtection({
                situation: selectSituation(getState()),
                nextSituation: () => dispatch(readBackOnChange(signal)),
                endpoint: selectActiveEndpoint(getState()),
                names: tasks.lookupNames,
                earlyProbe,
                transport,
                signal,
            });
        } catch {
            verdict = verdictOf('os_silent');
        }
        if (signal.aborted) return;

        const checkedAt = new Date().toISOString();
        dispatch(checkFinished({ verdict, checkedAt }));
        // The OS may have cut the app's network as it left the screen, which says nothing about the resolver.
        if (verdict.state !== 'error' || !application.inBackground()) dispatch(writeSnapshot(verdict, checkedAt));
        if (verdict.facts.probe?.ok === false) await dispatch(offerOtherProtocol(signal));
    };
