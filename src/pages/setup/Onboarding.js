import { useState } from 'react';
import { Image, StyleSheet, Text, View } from 'react-native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import SettingsIcon from 'lucide-react-native/icons/settings';
import Zap from 'lucide-react-native/icons/zap';
import { useSelector, useStore } from 'react-redux';

import Button from '~/components/Button';
import Card from '~/components/Card';
import Dock from '~/components/Dock';
import Row from '~/components/Row';
import Screen from '~/components/Screen';
import { colors, space, type } from '~/global/theme';
import { toastFailure } from '~/global/toast';
import { installConfiguration } from '~/store/actions/protection';
import { save } from '~/store/actions/storage';
import { settingsChanged } from '~/store/reducers/settings';
import { selectOs } from '~/store/selectors';

import mark from '../../../assets/splash-icon.png';

const PERMISSIONS = {
    select: 'Sotto adds a DNS configuration to iOS. You select it in Settings, once.',
    grant: 'Sotto uses Android’s Private DNS. Set it by hand, or grant a one-time permission.',
};

export default function Onboarding({ navigation }) {
    const { dispatch, getState } = useStore();
    const setup = useSelector(selectOs).capabilities.needsGrant ? 'grant' : 'select';
    const [installing, setInstalling] = useState(false);

    async function leaveFor(...names) {
        await dispatch(save(settingsChanged({ onboarded: true }))).catch(toastFailure);
        navigation.reset({ index: names.length - 1, routes: names.map(name => ({ name })) });
    }

    async function install() {
        setInstalling(true);
        await dispatch(installConfiguration()).catch(toastFailure);
        await (!selectOs(getState()).setupDone ? leaveFor('Home', 'Setup') : leaveFor('Home'));
    }

    return (
        <>
            <Screen>
                <View style={styles.welcome}>
                    <Image source={mark} alt="" style={styles.mark} />
                    <Text role="heading" style={styles.title}>
                        Welcome to Sotto
                    </Text>
                    <Text style={styles.lead}>
                        One tap encrypts this phone’s DNS, so networks can’t read what you look up.
                    </Text>
                </View>
                <Card>
                    <Row
                        icon={Zap}
                        title="No VPN"
                        subtitle="Lookups go straight to the resolver you choose, never through the app."
                    />
                    <Row icon={EyeOff} title="Nothing collected" subtitle="No account, no analytics, no servers." />
                    <Row icon={SettingsIcon} title="One system setting" subtitle={PERMISSIONS[setup]} />
                </Card>
            </Screen>
            <Dock>
                <View style={styles.buttons}>
                    <Button loading={installing} onPress={install}>
                        Install DNS configuration
                    </Button>
                    <Button kind="text" disabled={installing} onPress={() => leaveFor('Home')}>
                        Not now
                    </Button>
                </View>
            </Dock>
        </>
    );
}

const styles = StyleSheet.create({
    welcome: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, paddingVertical: space.sm },
    mark: { width: 104, height: 104, marginBottom: space.sm },
    title: { ...type.display, textAlign: 'center' },
    lead: { ...type.body, color: colors.muted, textAlign: 'center', maxWidth: 320 },
    buttons: { gap: space.xs },
});
