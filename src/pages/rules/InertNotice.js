import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';

import Banner from '~/components/Banner';
import { toastFailure } from '~/global/toast';
import { setProtection } from '~/store/actions/protection';
import { selectOs } from '~/store/selectors';

/** Says so when nothing on this phone is carrying the rules out. */
export default function InertNotice() {
    const dispatch = useDispatch();
    const { navigate } = useNavigation();
    const { setupDone, watcher, cause, capabilities } = useSelector(selectOs);

    if (!setupDone) {
        const { needsGrant } = capabilities;
        const condition = needsGrant
            ? 'Sotto can switch by itself only after a one-time permission.'
            : 'Sotto has to be selected in Settings first.';
        const showSteps = () => navigate('Setup', needsGrant ? { route: 'grant' } : undefined);
        return (
            <Banner
                title="Rules do nothing on this phone yet"
                message={`${condition} You can still save rules for later.`}
                actions={[{ label: 'Show me how', kind: 'tonal', onPress: showSteps }]}
            />
        );
    }
    if (watcher !== 'stopped') return null;

    const reason =
        cause === 'changed_outside' ? 'Private DNS was changed in Settings' : 'Android stopped Sotto in the background';
    return (
        <Banner
            title="Rules are not being followed"
            message={`${reason}, so nothing switches when the network changes.`}
            actions={[
                { label: 'Apply again', kind: 'tonal', onPress: () => dispatch(setProtection(true)).catch(toastFailure) },
            ]}
        />
    );
}
