import { networkLabel } from '~/dns/rules/wording';
import { checkProtection } from '~/dns/status/check';
import { findAlternative } from '~/dns/status/presetChecks';
import { verdictOf } from '~/dns/status/verdict';

import { alternativeFound, checkFinished } from '../reducers/protection';
import { selectActiveEndpoint, selectActiveResolver, selectNetwork, selectStatusInputs } from '../selectors';
import { readBackOnChange } from './phone';

/** Tells the widgets. A snapshot that cannot be written is left to the next check; the old one shows its age. */
export const writeSnapshot =
    ({ state, errorCode = null }, checkedAt) =>
    (dispatch, getState, { sharedContainer }) => {
        const network = selectNetwork(getState());
        const resolverName = selectActiveResolver(getState()).name;
        sharedContainer
            .writeSnapshot({ state, resolverName, networkLabel: networkLabel(network), errorCode, checkedAt })
            .catch(() => {});
    };

/**
 * Sets the status once the OS has been told, unless a newer check has aborted the signal. Never rejects.
 *
 * @param {Promise<{ earlyProbe?: Promise<object> }>} told Rejects if the phone could not be read.
 */
export const check = (told, signal) => async (dispatch, getState, services) => {
    const { application, transport, tasks } = services;
    const subject = () => ({
        situation: selectStatusInputs(getState()),
        resolver: selectActiveResolver(getState()),
        endpoint: selectActiveEndpoint(getState()),
        transport,
        signal,
    });
    const nextSituation = () => dispatch(readBackOnChange(signal));

    let verdict;
    try {
        const { earlyProbe } = await told;
        if (signal.aborted) return;
        verdict = await checkProtection({ ...subject(), nextSituation, earlyProbe, names: tasks.lookupNames });
    } catch {
        verdict = verdictOf('os_silent');
    }
    if (signal.aborted) return;

    const checkedAt = new Date().toISOString();
    dispatch(checkFinished({ verdict, checkedAt }));
    // The OS may have cut the app's network as it left the screen, which says nothing about the resolver.
    if (verdict.state !== 'error' || !application.inBackground()) dispatch(writeSnapshot(verdict, checkedAt));

    const alternative = verdict.facts.probe?.ok === false && (await findAlternative(subject()));
    if (alternative && !signal.aborted) dispatch(alternativeFound(alternative));
};
