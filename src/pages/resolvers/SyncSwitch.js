import { useSelector } from 'react-redux';

import Card from '~/components/Card';
import SwitchRow from '~/components/SwitchRow';
import { selectOs, selectSettings } from '~/store/selectors';

/** By the phone's kind of set-up. Android restores only at install, so there it is a backup. */
const WORDS = {
    select: { title: 'Sync this resolver', place: 'iCloud', feature: 'sync' },
    grant: { title: 'Back up this resolver', place: 'Android backup', feature: 'backup' },
};

export default function SyncSwitch({ value, onChange }) {
    const { syncEnabled } = useSelector(selectSettings);
    const { title, place, feature } = WORDS[useSelector(selectOs).setup];
    const when = syncEnabled ? '' : ` once ${feature} is on in Settings`;
    return (
        <Card>
            <SwitchRow
                title={title}
                subtitle={`Keeps a copy in your ${place}${when}. An address can hold your account id.`}
                value={value}
                onChange={onChange}
            />
        </Card>
    );
}
