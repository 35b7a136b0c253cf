import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useDispatch, useSelector } from 'react-redux';

import Card from '~/components/Card';
import Row from '~/components/Row';
import Section from '~/components/Section';
import { colors } from '~/global/theme';
import { toastFailure } from '~/global/toast';
import { openSettings, requestNotifications } from '~/store/actions/permissions';

/** Says that Android's watcher follows these rules, and lists what it still lacks. */
export default function WatcherSection() {
    const dispatch = useDispatch();
    const { notifications, batteryExempt } = useSelector(state => state.permissions);
    const run = thunk => dispatch(thunk).catch(toastFailure);

    return (
        <Section
            title="In the background"
            note="To follow rules and end a pause, Sotto keeps running after you close it. Nothing survives a force stop: the phone stays as it was, even unprotected, until you open Sotto again."
        >
            {(notifications !== 'granted' || !batteryExempt) && (
                <Card>
                    {notifications !== 'granted' && (
                        <Row
                            icon={BellOff}
                            iconColor={colors.warning}
                            title="Allow notifications"
                            subtitle="Without them, Sotto cannot tell you if Android stops it."
                            onPress={() => run(notifications === 'denied' ? openSettings('app') : requestNotifications())}
                        />
                    )}
                    {!batteryExempt && (
                        <Row
                            icon={BatteryWarning}
                            iconColor={colors.warning}
                            title="Turn off battery optimisation"
                            subtitle="With it on for Sotto, Android may stop your rules to save power."
                            onPress={() => run(openSettings('battery'))}
                        />
                    )}
                </Card>
            )}
        </Section>
    );
}
