import { useState } from 'react';
import { useNavigation, usePreventRemove } from '@react-navigation/native';

import ConfirmDialog from './ConfirmDialog';

/** While `active`, leaving the screen by any route asks first. */
export default function DiscardGuard({ active }) {
    const navigation = useNavigation();
    const [departure, setDeparture] = useState(null);
    usePreventRemove(active, ({ data }) => setDeparture(data.action));

    function discard() {
        setDeparture(null);
        navigation.dispatch(departure);
    }

    return (
        <ConfirmDialog
            visible={departure !== null}
            title="Discard changes?"
            message="What you changed here has not been saved."
            confirmLabel="Discard"
            cancelLabel="Keep editing"
            onConfirm={discard}
            onCancel={() => setDeparture(null)}
        />
    );
}
