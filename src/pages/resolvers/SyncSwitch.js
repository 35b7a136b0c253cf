import { useSelector } from 'react-redux';

import Card from '~/components/Card';
import SwitchRow from '~/components/SwitchRow';
import { selectCapabilities, selectSettings } from '~/store/selectors';

const SYNC = { title: 'Sync this resolver', place: 'iCloud', feature: 'sync' };
const BACKUP = { title: 'Back up this resolver', place: 'Android backup', feature: 'backup' };

export default function SyncSwitch({ value, onChange }) {
    const { syncEnabled } = useSelector(selectSettings);
    const { title, place, feature } = useSelector(selectCapabilities).syncsLive ? SYNC : BACKUP;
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
