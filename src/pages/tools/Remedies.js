import { useCallback, useState } from 'react';
import { useFocusEffect } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';

import Button from '~/components/Button';
import StatusLine from '~/pages/home/StatusLine';
import useRemedies from '~/pages/home/useRemedies';
import { keepChecking } from '~/store/actions/recheck';
import { selectStatus } from '~/store/selectors';

function remedyNames({ cause, state, notice }, finding) {
    if (state === 'error') return notice?.remedies.filter(name => name !== 'checkNetwork') ?? [];
    return cause === 'off' && finding === 'tampering' ? ['turnOn'] : [];
}

/** Home's buttons, for beneath the Hijack Detector's headline. When one has done its work, the status takes their place. */
export default function Remedies({ finding }) {
    const dispatch = useDispatch();
    const status = useSelector(selectStatus);
    const remedies = useRemedies(status, remedyNames(status, finding));
    const [used, setUsed] = useState(false);
    useFocusEffect(useCallback(() => dispatch(keepChecking()), [dispatch]));

    function press(remedy) {
        setUsed(true);
        remedy.onPress();
    }

    if (remedies.length === 0) return used && <StatusLine />;
    return remedies.map((remedy, index) => (
        <Button key={remedy.label} kind={index === 0 ? 'filled' : 'tonal'} onPress={() => press(remedy)}>
            {remedy.label}
        </Button>
    ));
}
