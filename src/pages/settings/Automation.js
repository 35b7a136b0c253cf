import { useSelector } from 'react-redux';

import Banner from '~/components/Banner';
import Screen from '~/components/Screen';
import { selectOs } from '~/store/selectors';

import BroadcastHelp from './BroadcastHelp';
import ShortcutsHelp from './ShortcutsHelp';

export default function Automation({ navigation }) {
    const os = useSelector(selectOs);
    return (
        <Screen>
            {!os.setupDone && (
                <Banner
                    title="Actions need the one-time set-up"
                    message="Until it is done, they cannot change this phone’s DNS."
                    actions={[
                        {
                            label: 'Show the steps',
                            onPress: () =>
                                navigation.navigate('Setup', os.capabilities.needsGrant ? { route: 'grant' } : undefined),
                        },
                    ]}
                />
            )}
            {os.capabilities.hasShortcutsApp ? <ShortcutsHelp /> : <BroadcastHelp />}
        </Screen>
    );
}
