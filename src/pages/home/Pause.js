import { useState } from 'react';
import { Text } from 'react-native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Timer from 'lucide-react-native/icons/timer';
import Wifi from 'lucide-react-native/icons/wifi';
import { useDispatch, useSelector } from 'react-redux';

import Card from '~/components/Card';
import Row from '~/components/Row';
import Screen from '~/components/Screen';
import Section from '~/components/Section';
import { colors, size, type } from '~/global/theme';
import { toastFailure } from '~/global/toast';
import { pauseProtection, selectCanPauseOnWifi } from '~/store/actions/pause';
import { selectCapabilities } from '~/store/selectors';

/** In place of a chevron, since a choice acts at once and opens nothing. */
const pauseMark = <CirclePause size={size.icon} color={colors.muted} />;

/** Promises no end that the OS cannot keep, and no reminder that it may not show. */
function timedChoice(endsTimedPause, notifications) {
    if (endsTimedPause) return { title: 'For 15 minutes', subtitle: 'Protection comes back by itself.' };
    if (notifications === 'denied') {
        return {
            title: 'Until I resume',
            subtitle: 'iOS has no timer for this, and with notifications off Sotto cannot remind you.',
        };
    }
    return {
        title: 'Remind me in 15 minutes',
        subtitle: 'iOS has no timer for this, so Sotto sends a notification with Resume.',
    };
}

export default function Pause({ navigation }) {
    const dispatch = useDispatch();
    const { endsTimedPause } = useSelector(selectCapabilities);
    const canPauseOnWifi = useSelector(selectCanPauseOnWifi);
    const notifications = useSelector(state => state.permissions.notifications);
    const [pausing, setPausing] = useState(false);

    async function pause(choice) {
        setPausing(true);
        try {
            await dispatch(pauseProtection(choice));
            navigation.popTo('Home');
        } catch (error) {
            toastFailure(error);
            setPausing(false);
        }
    }

    return (
        <Screen>
            <Text style={type.note}>
                While protection is paused, the network can read your lookups and nothing is filtered.
            </Text>
            <Section title="Choose how long">
                <Card>
                    {canPauseOnWifi && (
                        <Row
                            icon={Wifi}
                            title="Until I leave this Wi-Fi"
                            subtitle={`Protection comes back on the next network, ${endsTimedPause ? 'or after 12 hours' : 'even with Sotto closed'}.`}
                            trailing={pauseMark}
                            disabled={pausing}
                            onPress={() => pause('network')}
                        />
                    )}
                    <Row
                        icon={Timer}
                        {...timedChoice(endsTimedPause, notifications)}
                        trailing={pauseMark}
                        disabled={pausing}
                        onPress={() => pause('timed')}
                    />
                </Card>
            </Section>
        </Screen>
    );
}
