import { useState } from 'react';
import Cloud from 'lucide-react-native/icons/cloud';
import Server from 'lucide-react-native/icons/server';
import { useDispatch, useSelector } from 'react-redux';

import Banner from '~/components/Banner';
import Card from '~/components/Card';
import ConfirmDialog from '~/components/ConfirmDialog';
import Row from '~/components/Row';
import Section from '~/components/Section';
import SwitchRow from '~/components/SwitchRow';
import { TOO_MANY_RESOLVERS } from '~/dns/schema';
import { toastFailure } from '~/global/toast';
import { syncAllResolvers } from '~/store/actions/resolvers';
import { setSync } from '~/store/actions/settings';
import { synchronize } from '~/store/actions/sync';
import { selectCapabilities, selectCustomResolvers, selectSettings } from '~/store/selectors';
import { counted } from '~/tools/report/wording';

import { listNames } from './wording';

const SYNC_WORDING = {
    heading: 'Sync',
    title: 'Cloud sync',
    subtitle: 'Share custom resolvers with your other devices through iCloud',
    note: 'Only resolvers whose own sync switch is on are shared. Their addresses, with any account id in them, are stored in your iCloud account.',
    place: 'your iCloud account',
};

const BACKUP_WORDING = {
    heading: 'Backup',
    title: 'Cloud backup',
    subtitle: 'Include custom resolvers in this phone’s Android backup',
    note: 'Only resolvers whose own backup switch is on are included. Android restores them when Sotto is installed, and does not keep two phones in step.',
    place: 'your Android backup',
};

const RETRY = 'Your resolvers are safe on this phone, and Sotto tries again each time you open it.';

const ERRORS = {
    unavailable: { title: 'Cloud storage is unavailable', message: RETRY },
    full: { title: 'Cloud storage is full', message: RETRY },
    unconfirmed: { title: 'The phone did not say which resolver it uses', message: RETRY },
    storage: { title: 'Changes could not be saved here', message: 'Free some space on the phone, then try again.' },
    limit: { title: 'Some resolvers do not fit on this phone', message: TOO_MANY_RESOLVERS },
    bug: { title: 'Sotto ran into a bug', message: `“Copy log” below has the details. ${RETRY}` },
    other_account: {
        title: 'Sync is paused',
        message: 'This phone is now signed in to another cloud account. Nothing has been sent to it.',
        label: 'Sync with this account',
        asked: true,
    },
};

export default function SyncSection() {
    const dispatch = useDispatch();
    const { heading, note, place, ...row } = useSelector(selectCapabilities).syncsLive ? SYNC_WORDING : BACKUP_WORDING;
    const { syncEnabled } = useSelector(selectSettings);
    const leftOut = useSelector(selectCustomResolvers).filter(({ synced }) => !synced);
    const error = ERRORS[useSelector(state => state.sync.error)];
    const [retrying, setRetrying] = useState(false);
    // The question's words are kept, so that they do not change while the dialog fades out.
    const [question, setQuestion] = useState({ visible: false });
    const closeQuestion = () => setQuestion({ ...question, visible: false });

    function ask() {
        setQuestion({
            visible: true,
            title: `Include ${counted(leftOut.length, 'resolver')}?`,
            message: `${listNames(leftOut)} will be copied to ${place}, with any account id in an address.`,
        });
    }

    function change(enabled) {
        dispatch(setSync(enabled)).then(() => enabled && leftOut.length > 0 && ask(), toastFailure);
    }

    function include() {
        closeQuestion();
        dispatch(syncAllResolvers()).catch(toastFailure);
    }

    async function retry() {
        setRetrying(true);
        await dispatch(synchronize({ asked: error.asked }));
        setRetrying(false);
    }

    return (
        <Section title={heading} note={note}>
            <Card>
                <SwitchRow icon={Cloud} {...row} value={syncEnabled} onChange={change} />
                {syncEnabled && leftOut.length > 0 && (
                    <Row
                        icon={Server}
                        title={`Include ${counted(leftOut.length, 'resolver')}`}
                        subtitle="Kept on this phone only"
                        onPress={ask}
                    />
                )}
            </Card>
            {syncEnabled && error && (
                <Banner
                    title={error.title}
                    message={error.message}
                    actions={[{ label: error.label ?? 'Try again', kind: 'tonal', loading: retrying, onPress: retry }]}
                />
            )}
            <ConfirmDialog
                {...question}
                confirmLabel="Include"
                confirmKind="text"
                cancelLabel="Not now"
                onConfirm={include}
                onCancel={closeQuestion}
            />
        </Section>
    );
}
