import { useState } from 'react';
import { Text } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useSelector, useStore } from 'react-redux';

import Button from '~/components/Button';
import ConfirmDialog from '~/components/ConfirmDialog';
import { hasFilter, unsupportedReason } from '~/dns/resolver';
import { type } from '~/global/theme';
import { toastFailure } from '~/global/toast';
import StatusLine from '~/pages/home/StatusLine';
import { chooseResolver } from '~/store/actions/protection';
import { selectActiveResolver, selectCapabilities, selectResolvers, selectWaitsOnUser } from '~/store/selectors';
import { betterResolvers, keepsFilter } from '~/tools/recommendation';

function describeFilterChange(from, to) {
    if (!hasFilter(from)) return `${to.name} blocks sites that ${from.name} lets through.`;
    return `${to.name} has ${hasFilter(to) ? 'a different' : 'no'} filter, so sites that ${from.name} blocks may open.`;
}

/**
 * Offers the best resolver of a benchmark that keeps the selected one's kind of filter. Failing that it offers the best of
 * all, and asks first. After a choice it shows the status, since the phone may not have taken the change.
 */
export default function UseBetter({ result }) {
    const { dispatch, getState } = useStore();
    const { navigate } = useNavigation();
    const selected = useSelector(selectActiveResolver);
    const resolvers = useSelector(selectResolvers);
    const { protocols } = useSelector(selectCapabilities);
    const [step, setStep] = useState('offered');
    if (step === 'chosen') return <StatusLine />;

    const usable = resolvers.filter(resolver => !unsupportedReason(resolver, protocols));
    const better = betterResolvers(result.sections[0].rows, selected, usable);
    const alike = better.find(resolver => keepsFilter(selected, resolver));
    const offered = alike ?? better[0];
    if (!offered) return null;

    async function choose() {
        setStep('chosen');
        await dispatch(chooseResolver(offered.id)).catch(toastFailure);
        if (selectWaitsOnUser(getState())) navigate('Setup');
    }

    if (alike) {
        return (
            <>
                {alike !== better[0] && <Text style={type.note}>{alike.name} is the best with your kind of filter.</Text>}
                <Button onPress={choose}>Use {alike.name}</Button>
            </>
        );
    }
    return (
        <>
            <Button kind="tonal" onPress={() => setStep('asking')}>
                Use {offered.name}
            </Button>
            <ConfirmDialog
                visible={step === 'asking'}
                title="Change the filter?"
                message={describeFilterChange(selected, offered)}
                confirmLabel="Change"
                onConfirm={choose}
                onCancel={() => setStep('offered')}
            />
        </>
    );
}
