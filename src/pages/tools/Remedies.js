import { useCallback, useState } from 'react';
import { useFocusEffect } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';

import Button from '~/components/Button';
import StatusLine from '~/pages/home/StatusLine';
import useRemedies from '~/pages/home/useRemedies';
import { keepChecking } from '~/store/actions/recheck';
import { selectStatus } from '~/store/selectors';

function remedyNames({ cause, tone, notice }, offerTurnOn) {
    if (notice && tone !== 'neutral') return notice.remedies.filter(name => name !== 'checkNetwork');
    return cause === 'off' && offerTurnOn ? ['turnOn'] : [];
}

/**
 * Home's buttons, for beneath a tool's headline. When one has done its work, the status takes their place. With
 * `showStatus`, it is shown whenever there are no buttons.
 */
export default function Remedies({ offerTurnOn, showStatus, onUse }) {
    const dispatch = useDispatch();
    const status = useSelector(selectStatus);
    const remedies = useRemedies(status, remedyNames(status, offerTurnOn));
    const [used, setUsed] = useState(false);
    useFocusEffect(useCallback(() => dispatch(keepChecking()), [dispatch]));

    function press(remedy) {
        setUsed(true);
        onUse?.();
        remedy.onPress();
    }

    if (remedies.length === 0) return (used || showStatus) && <StatusLine omitRemedy="checkNetwork" />;
    return remedies.map((remedy, index) => (
        <Button key={remedy.label} kind={index === 0 ? 'filled' : 'tonal'} onPress={() => press(remedy)}>
            {remedy.label}
        </Button>
    ));
}
