import { useImperativeHandle, useState } from 'react';

import ConfirmDialog from '~/components/ConfirmDialog';
import { disclosureDialog } from '~/global/locationDisclosure';

/** Google Play requires the words about a closed app before each prompt. */
const USE =
    'Sotto uses location to read the Wi-Fi name for your rules, even when the app is closed or not in use. It never reads where you are.';

const STEPS = {
    undetermined: { title: 'Allow location', next: 'Next, allow precise location.', confirmLabel: 'Continue' },
    foreground: { title: 'Allow it all the time', next: 'Next, choose “Allow all the time”.', confirmLabel: 'Continue' },
    settings: {
        title: 'Allow location in Settings',
        next: 'Under Permissions, allow precise location all the time. The phone’s location must be on too.',
        confirmLabel: 'Open Settings',
    },
};

/** Draws what `discloseLocation` asks for. */
export default function LocationDisclosure() {
    // The step outlasts the answer, so that the words stay while the dialog fades out.
    const [{ step, resolve }, setRequest] = useState({});

    useImperativeHandle(disclosureDialog, () => ({
        show(nextStep) {
            resolve?.(false);
            return new Promise(nextResolve => setRequest({ step: nextStep, resolve: nextResolve }));
        },
    }));

    function answer(agreed) {
        setRequest({ step });
        resolve?.(agreed);
    }

    if (!step) return null;
    const { title, next, confirmLabel } = STEPS[step];
    return (
        <ConfirmDialog
            visible={Boolean(resolve)}
            title={title}
            message={`${USE}\n\n${next}`}
            confirmLabel={confirmLabel}
            confirmKind="text"
            cancelLabel="Not now"
            onConfirm={() => answer(true)}
            onCancel={() => answer(false)}
        />
    );
}
