import { networkLabel } from '~/dns/rules/wording';
import { checkProtection } from '~/dns/status/check';
import { lookCloser } from '~/dns/status/lookCloser';
import { verdictOf } from '~/dns/status/verdict';

import { checkFinished, verdictDetailed } from '../reducers/protection';
import {
    selectActiveEndpoint,
    selectActiveResolver,
    selectNetwork,
    selectOs,
    selectSituation,
    selectVerdict,
} from '../selectors';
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
    };

/** Adds to a verdict what would have taken too long to wait for. */
export const detailVerdict =
    signal =>
    async (dispatch, getState, { transport }) => {
        const state = getState();
        const verdict = selectVerdict(state);
        if (signal.aborted || !verdict.facts.probe) return;
        const details = await lookCloser(verdict, {
            resolver: selectActiveResolver(state),
            endpoint: selectActiveEndpoint(state),
            protocols: selectOs(state).protocols,
            transport,
            signal,
        });
        if (details && !signal.aborted) dispatch(verdictDetailed(details));
    };
