import { useState } from 'react';

import ConfirmDialog from '~/components/ConfirmDialog';
import Row from '~/components/Row';
import { colors } from '~/global/theme';
import { toastFailure } from '~/global/toast';

/** A row that asks before it acts, and shows why if `onConfirm` rejects. `question` holds the dialog's words. */
export default function ConfirmRow({ question, onConfirm, ...row }) {
    const [asking, setAsking] = useState(false);

    function confirm() {
        setAsking(false);
        onConfirm().catch(toastFailure);
    }

    return (
        <>
            <Row
                {...row}
                iconColor={row.disabled ? colors.muted : colors.danger}
                trailing={null}
                onPress={() => setAsking(true)}
            />
            <ConfirmDialog {...question} visible={asking} onConfirm={confirm} onCancel={() => setAsking(false)} />
        </>
    );
}
