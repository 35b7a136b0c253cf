import { useNavigation } from '@react-navigation/native';
import { useSelector, useStore } from 'react-redux';

import { hasFilter, PROTOCOL_NAMES } from '~/dns/resolver';
import { toastFailure } from '~/global/toast';
import useAllowLocation from '~/pages/rules/useAllowLocation';
import { keepResolverInUse } from '~/store/actions/keepInUse';
import { pauseAndSignIn, resumeProtection } from '~/store/actions/pause';
import { openSettings } from '~/store/actions/permissions';
import {
    applySavedSettings,
    chooseResolver,
    installConfiguration,
    reconcile,
    setActiveProtocol,
    setProtection,
} from '~/store/actions/protection';
import { selectActiveResolver, selectOs, selectPreviousResolver, selectWaitsOnUser } from '~/store/selectors';

/** Going back may drop a filter or change its kind, and then the button says so. */
function goBackLabel(previous, active) {
    // Sotto cannot know what a custom resolver filters.
    const mayFilter = resolver => hasFilter(resolver) || !resolver.isPreset;
    const keepsFilter = !mayFilter(active) || (previous.filtering !== 'none' && previous.filtering === active.filtering);
    if (keepsFilter) return `Go back to ${previous.name}`;
    return `Go back to ${previous.name} (${mayFilter(previous) ? 'filters differently' : 'no filter'})`;
}

/**
 * Turns the names of a status's remedies into a banner's actions.
 *
 * @param {import('~/dns/status/describe').Status} status
 * @param {string[]} [names] In place of the notice's own.
 */
export default function useRemedies({ notice, facts: { alternative } }, names = notice?.remedies ?? []) {
    const { dispatch, getState } = useStore();
    const { navigate } = useNavigation();
    const { setupDone, inUse, cause } = useSelector(selectOs);
    const active = useSelector(selectActiveResolver);
    const previous = useSelector(selectPreviousResolver);
    const allowLocation = useAllowLocation();

    const run = (label, thunk) => ({ label, onPress: () => dispatch(thunk).catch(toastFailure) });
    const open = (label, ...route) => ({ label, onPress: () => navigate(...route) });

    async function setUp() {
        await dispatch(installConfiguration());
        if (!selectOs(getState()).setupDone) navigate('Setup');
    }

    const thenShowSteps = thunk => async () => {
        await dispatch(thunk);
        if (selectWaitsOnUser(getState())) navigate('Setup');
    };

    // Without Android's grant, the only way to pause is by hand.
    const openDnsSettings = run('Open Settings', openSettings('dns'));
    const remedies = {
        turnOn: run(`Turn on with ${active.name}`, thenShowSteps(setProtection(true))),
        setUp: run('Show me how', setUp),
        applyAgain: run('Try again', applySavedSettings()),
        switchBack: run(`Switch back to ${active.name}`, setProtection(true)),
        checkAgain: run('Check again', reconcile()),
        keepInUse: inUse && run(cause === 'off_other_dns' ? 'Keep it' : `Keep ${inUse.name}`, keepResolverInUse()),
        otherProtocol:
            alternative?.usable &&
            run(`Use ${PROTOCOL_NAMES[alternative.protocol]}`, setActiveProtocol(alternative.protocol)),
        previousResolver: previous && run(goBackLabel(previous, active), thenShowSteps(chooseResolver(previous.id))),
        pause: setupDone ? open('Pause', 'Pause') : openDnsSettings,
        signIn: run('Pause and sign in', pauseAndSignIn()),
        resume: run('Resume', resumeProtection()),
        allowLocation,
        openDnsSettings,
        openDateSettings: run('Check the date', openSettings('date')),
        openAppSettings: run('Open Settings', openSettings('app')),
        checkNetwork: open('Check this network', 'Tool', { tool: 'hijackDetector' }),
    };
    return names.map(name => remedies[name]).filter(Boolean);
}
