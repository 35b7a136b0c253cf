import Cloud from 'lucide-react-native/icons/cloud';
import { useDispatch, useSelector } from 'react-redux';

import Banner from '~/components/Banner';
import Card from '~/components/Card';
import Section from '~/components/Section';
import SwitchRow from '~/components/SwitchRow';
import { toastFailure } from '~/global/toast';
import { setSync } from '~/store/actions/settings';
import { synchronize } from '~/store/actions/sync';
import { selectOs, selectSettings } from '~/store/selectors';

const WORDING = {
    select: {
        heading: 'Sync',
        title: 'Cloud sync',
        subtitle: 'Share custom resolvers with your other devices through iCloud',
        note: 'Only resolvers whose own sync switch is on are shared. Their addresses, with any account ID in them, are stored in your iCloud account.',
    },
    grant: {
        heading: 'Backup',
        title: 'Cloud backup',
        subtitle: 'Include custom resolvers in this phone’s Android backup',
        note: 'Only resolvers whose own backup switch is on are included. Android restores them when Sotto is installed, and does not keep two phones in step.',
    },
};

const RETRY = 'Your resolvers are safe on this phone, and Sotto tries again each time you open it.';

const TROUBLES = {
    unavailable: { title: 'Cloud storage is unavailable', message: RETRY, label: 'Try again' },
    full: { title: 'Cloud storage is full', message: RETRY, label: 'Try again' },
    other_account: {
        title: 'Sync is paused',
        message: 'This phone is now signed in to another cloud account. Nothing has been sent to it.',
        label: 'Sync with this account',
        asked: true,
    },
};

export default function SyncSection() {
    const dispatch = useDispatch();
    const { heading, note, ...row } = WORDING[useSelector(selectOs).setup];
    const { syncEnabled } = useSelector(selectSettings);
    const trouble = TROUBLES[useSelector(state => state.sync.trouble)];
    const change = enabled => dispatch(setSync(enabled)).catch(toastFailure);
    const resume = () => dispatch(synchronize({ asked: trouble.asked }));

    return (
        <Section title={heading} note={note}>
            <Card>
                <SwitchRow icon={Cloud} {...row} value={syncEnabled} onChange={change} />
            </Card>
            {syncEnabled && trouble && (
                <Banner
                    title={trouble.title}
                    message={trouble.message}
                    actions={[{ label: trouble.label, kind: 'tonal', onPress: resume }]}
                />
            )}
        </Section>
    );
}
