import { useDispatch, useSelector } from 'react-redux';

import ConfirmDialog from '~/components/ConfirmDialog';
import { PRESETS } from '~/dns/presets';
import { toastFailure } from '~/global/toast';
import { deleteResolver } from '~/store/actions/resolvers';
import { selectActiveResolver, selectOs, selectSettings } from '~/store/selectors';

const LOSSES = { malware: 'malware blocking', ads: 'ad blocking', family: 'family filtering' };
const COPIES = { select: 'your other devices', grant: 'your backup' };

function consequences(state, { id, filtering, synced }) {
    const active = selectActiveResolver(state).id === id;
    const sentences = [
        active && `It is the selected resolver, so ${PRESETS[0].name} takes over.`,
        active && filtering in LOSSES && `You will lose ${LOSSES[filtering]}.`,
        synced && selectSettings(state).syncEnabled && `It is also removed from ${COPIES[selectOs(state).setup]}.`,
        'This cannot be undone.',
    ];
    return sentences.filter(Boolean).join(' ');
}

export default function DeleteDialog({ resolver, onClose }) {
    const dispatch = useDispatch();
    const message = useSelector(state => consequences(state, resolver));

    function confirm() {
        onClose();
        dispatch(deleteResolver(resolver.id)).catch(toastFailure);
    }

    return (
        <ConfirmDialog
            visible
            title={`Delete ${resolver.name}?`}
            message={message}
            confirmLabel="Delete"
            onConfirm={confirm}
            onCancel={onClose}
        />
    );
}
