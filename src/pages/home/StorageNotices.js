import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import Banner from '~/components/Banner';
import ConfirmDialog from '~/components/ConfirmDialog';
import { toastFailure } from '~/global/toast';
import { acceptDocument, retryLoad } from '~/store/actions/recovery';

import { describeDamage, DOCUMENT_WORDING } from './storageWording';

const needsNotice = ({ status, damage }) => status === 'unreadable' || status === 'newer' || damage.length > 0;

export const selectStorageNoticeCount = state => Object.values(state.app.documents).filter(needsNotice).length;

function Unreadable({ name, onAccept }) {
    const dispatch = useDispatch();
    const [asking, setAsking] = useState(false);
    const [retrying, setRetrying] = useState(false);
    const { unreadableTitle, untouched, startAfresh } = DOCUMENT_WORDING[name];

    async function retry() {
        setRetrying(true);
        await dispatch(retryLoad(name)).catch(toastFailure);
        setRetrying(false);
    }

    function confirm() {
        setAsking(false);
        onAccept();
    }

    return (
        <>
            <Banner
                title={unreadableTitle}
                message={`${untouched} If trying again does not help, restart the phone.`}
                actions={[
                    { label: 'Try again', kind: 'tonal', loading: retrying, onPress: retry },
                    { label: 'Start afresh', kind: 'danger', onPress: () => setAsking(true) },
                ]}
            />
            <ConfirmDialog
                visible={asking}
                title="Start afresh?"
                message={startAfresh}
                confirmLabel="Erase"
                onConfirm={confirm}
                onCancel={() => setAsking(false)}
            />
        </>
    );
}

function Notice({ name, status, damage }) {
    const dispatch = useDispatch();
    const accept = () => dispatch(acceptDocument(name)).catch(toastFailure);
    const { unreadableTitle, untouched } = DOCUMENT_WORDING[name];

    if (status === 'unreadable') return <Unreadable name={name} onAccept={accept} />;
    if (status === 'newer') {
        return (
            <Banner title={unreadableTitle} message={`${untouched} The data is from a newer Sotto, so update the app.`} />
        );
    }
    return <Banner {...describeDamage(damage)} actions={[{ label: 'OK', kind: 'tonal', onPress: accept }]} />;
}

/** Tells the user of each stored document that could not be read, or was mended. */
export default function StorageNotices() {
    const documents = useSelector(state => state.app.documents);
    return Object.entries(documents)
        .filter(([, document]) => needsNotice(document))
        .map(([name, document]) => <Notice key={name} name={name} {...document} />);
}
