import { useDispatch, useSelector } from 'react-redux';

import ConfirmDialog from '~/components/ConfirmDialog';
import { PRESETS } from '~/dns/presets';
import { hasFilter } from '~/dns/resolver';
import { toastFailure } from '~/global/toast';
import { deleteResolver } from '~/store/actions/resolvers';
import { selectActiveResolver, selectCapabilities, selectSettings } from '~/store/selectors';

const LOSSES = { none: 'its filter', malware: 'malware blocking', ads: 'ad blocking', family: 'family filtering' };

function consequences(state, resolver) {
    const { id, filtering, synced } = resolver;
    const copies = selectCapabilities(state).syncsLive ? 'your other devices' : 'your backup';
    const active = selectActiveResolver(state).id === id;
    const sentences = [
        active && `It is the selected resolver, so ${PRESETS[0].name} takes over.`,
        active && hasFilter(resolver) && `You will lose ${LOSSES[filtering]}.`,
        synced && selectSettings(state).syncEnabled && `It is also removed from ${copies}.`,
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
