import { useEffect, useState } from 'react';
import Trash from 'lucide-react-native/icons/trash';
import { useDispatch, useSelector } from 'react-redux';

import { toastDone } from '~/global/toast';
import { clearHistory, hasUnlistedRuns } from '~/store/actions/history';
import { counted } from '~/tools/report/wording';

import ConfirmRow from './ConfirmRow';

function describeStored(runs, unlisted) {
    if (runs > 0) return `${counted(runs, 'tool run')} stored`;
    return unlisted ? 'Only tool runs that cannot be read are stored' : 'No tool runs stored';
}

export default function ClearHistoryRow() {
    const dispatch = useDispatch();
    const runs = useSelector(state => state.history.length);
    const [unlisted, setUnlisted] = useState(false);

    useEffect(() => {
        // If storage cannot say, clearing must still be on offer.
        dispatch(hasUnlistedRuns()).then(setUnlisted, () => setUnlisted(true));
    }, [dispatch]);

    async function clear() {
        await dispatch(clearHistory());
        setUnlisted(false);
        toastDone('History cleared');
    }

    return (
        <ConfirmRow
            icon={Trash}
            title="Clear History"
            subtitle={describeStored(runs, unlisted)}
            disabled={runs === 0 && !unlisted}
            question={{
                title: 'Clear History?',
                message: 'The results of all tool runs are erased from this phone.',
                confirmLabel: 'Clear',
            }}
            onConfirm={clear}
        />
    );
}
