import { useEffect, useState } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';

import ConfirmDialog from '~/components/ConfirmDialog';
import { toastFailure } from '~/global/toast';
import { logError } from '~/store/actions/launch';
import { askForWatcher, openSettings, selectShouldAskForWatcher } from '~/store/actions/permissions';

/** The first time that Android's watcher is needed, asks for notifications and offers the battery exemption. */
export default function WatcherPrompt() {
    const dispatch = useDispatch();
    const inView = useIsFocused();
    const shouldAsk = useSelector(selectShouldAskForWatcher);
    const [offering, setOffering] = useState(false);

    useEffect(() => {
        if (!inView || !shouldAsk) return;
        dispatch(askForWatcher()).then(setOffering, error => dispatch(logError('Could not ask for the watcher', error)));
    }, [dispatch, inView, shouldAsk]);

    function openBatterySettings() {
        setOffering(false);
        dispatch(openSettings('battery')).catch(toastFailure);
    }

    return (
        <ConfirmDialog
            visible={offering}
            title="Let Sotto keep running?"
            message="Sotto follows your rules and ends a pause in the background, where Android may stop it to save power. To prevent that, find Sotto under “All apps” and turn its battery optimisation off."
            confirmLabel="Open Settings"
            confirmKind="text"
            cancelLabel="Not now"
            onConfirm={openBatterySettings}
            onCancel={() => setOffering(false)}
        />
    );
}
