import { useNavigation } from '@react-navigation/native';
import { useSelector, useStore } from 'react-redux';

import { PROTOCOL_NAMES } from '~/dns/resolver';
import { needsSetup } from '~/dns/status/verdict';
import { toastFailure } from '~/global/toast';
import {
    chooseResolver,
    installConfiguration,
    openDnsSettings,
    protectWith,
    reapply,
    reconcile,
    setPresetProtocol,
    setProtection,
} from '~/store/actions/protection';
import { selectOs, selectPreviousResolver } from '~/store/selectors';

/** Turns the names of a status's ways out into a banner's actions. */
export default function useRemedies({ notice, alternative, resolverInUse }) {
    const { dispatch, getState } = useStore();
    const { navigate } = useNavigation();
    const previous = useSelector(selectPreviousResolver);

    const run = (label, thunk) => ({ label, onPress: () => dispatch(thunk).catch(toastFailure) });
    const open = (label, ...route) => ({ label, onPress: () => navigate(...route) });

    async function setUp() {
        await dispatch(installConfiguration());
        if (needsSetup(selectOs(getState()))) navigate('Setup');
    }

    const remedies = {
        setUp: run('Show me how', setUp),
        applyAgain: run('Apply again', reapply()),
        checkAgain: run('Check again', reconcile()),
        turnOff: run('Turn off', setProtection(false)),
        keepInUse: resolverInUse && run(`Keep ${resolverInUse.name}`, protectWith(resolverInUse.id)),
        otherProtocol: alternative && run(`Use ${PROTOCOL_NAMES[alternative]}`, setPresetProtocol(alternative)),
        previousResolver: previous && run(`Go back to ${previous.name}`, chooseResolver(previous.id)),
        openSettings: run('Open Settings', openDnsSettings()),
        openResolvers: open('Open Resolvers', 'Resolvers'),
        openRules: open('Open Rules', 'Rules'),
        checkNetwork: open('Check this network', 'Tool', { tool: 'hijackDetector' }),
    };
    return (notice?.remedies ?? []).map(name => remedies[name]).filter(Boolean);
}
