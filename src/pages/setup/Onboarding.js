import { useState } from 'react';
import { Image, StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { useSelector, useStore } from 'react-redux';

import Banner from '~/components/Banner';
import Button from '~/components/Button';
import Dock from '~/components/Dock';
import Screen from '~/components/Screen';
import Section from '~/components/Section';
import { colors, space, type } from '~/global/theme';
import { toastFailure } from '~/global/toast';
import { keepResolverInUse } from '~/store/actions/keepInUse';
import { chooseResolver, installConfiguration } from '~/store/actions/protection';
import { finishOnboarding } from '~/store/actions/setup';
import { selectActiveResolver, selectOs, selectResolver } from '~/store/selectors';

import mark from '../../../assets/splash-icon.png';
import { describeInUse } from './inUse';
import PurposePicker from './PurposePicker';
import { purposesWith } from './purposes';

/** In a taller window, half of the extra height goes above the content. */
const TALLEST_PHONE = 960;

const describePermission = ({ needsGrant }) =>
    needsGrant
        ? 'Sotto uses Android’s Private DNS. Set it by hand, or give Sotto a one-time permission.'
        : 'Sotto adds a DNS configuration to iOS. You select it in Settings, once.';

/** The default choice: the listed resolver that the phone is set to already, or else the selected one. */
const selectCurrentResolver = state => selectResolver(state, selectOs(state).inUse?.id) ?? selectActiveResolver(state);

export default function Onboarding({ navigation }) {
    const { dispatch, getState } = useStore();
    const os = useSelector(selectOs);
    const current = useSelector(selectCurrentResolver);
    const extraHeight = Math.max(0, useWindowDimensions().height - TALLEST_PHONE);
    const [pickedId, setPickedId] = useState(null);
    const [pressed, setPressed] = useState(null);

    const purposes = purposesWith(current);
    const chosen = purposes.find(({ resolver }) => resolver.id === pickedId)?.resolver ?? current;
    const attempt = thunk => dispatch(thunk).catch(toastFailure);

    async function leaveFor(...names) {
        await attempt(finishOnboarding());
        navigation.reset({ index: names.length - 1, routes: names.map(name => ({ name })) });
    }

    /** Stays on this screen if the choice cannot be stored, since going on would set up another resolver. */
    const withChosen = next => async () => {
        const isSelected = () => selectActiveResolver(getState()).id === chosen.id;
        if (!isSelected()) await attempt(chooseResolver(chosen.id));
        if (isSelected()) await next();
        else setPressed(null);
    };

    async function install() {
        await attempt(installConfiguration());
        await (selectOs(getState()).setupDone ? leaveFor('Home') : leaveFor('Home', 'Setup'));
    }

    const skip = () => leaveFor('Home');

    async function keep() {
        await attempt(keepResolverInUse());
        await leaveFor('Home');
    }

    /** Each of the buttons leaves this screen, so the first press disables them all. */
    const buttonProps = (name, action) => ({
        loading: pressed === name,
        disabled: pressed !== null,
        onPress() {
            setPressed(name);
            action();
        },
    });

    return (
        <>
            <Screen>
                <View style={[styles.welcome, { marginTop: extraHeight / 2 }]}>
                    <View style={styles.masthead}>
                        <Image source={mark} style={styles.mark} />
                        <Text role="heading" style={styles.title}>
                            Welcome to Sotto
                        </Text>
                    </View>
                    <Text style={type.body}>
                        DNS is how your phone looks up each site by name. Sotto encrypts those lookups, with no VPN.{' '}
                        <Text style={styles.limit}>
                            The network still sees the addresses you connect to, and often the site’s name.
                        </Text>
                    </Text>
                </View>
                {os.inUse && (
                    <Banner
                        {...describeInUse(os, chosen)}
                        actions={[{ label: 'Keep it', kind: 'tonal', ...buttonProps('keep', keep) }]}
                    />
                )}
                <PurposePicker purposes={purposes} value={chosen.id} onChange={setPickedId} />
                <Section
                    title="One system setting"
                    note={`${describePermission(os.capabilities)} Sotto collects no data.`}
                />
            </Screen>
            <Dock>
                <View style={styles.buttons}>
                    <Button {...buttonProps('install', withChosen(install))}>Install DNS configuration</Button>
                    <Button kind="text" {...buttonProps('skip', withChosen(skip))}>
                        Not now
                    </Button>
                </View>
            </Dock>
        </>
    );
}

const styles = StyleSheet.create({
    welcome: { gap: space.md },
    masthead: { flexDirection: 'row', alignItems: 'center', gap: space.md },
    mark: { width: 48, height: 48 },
    title: { ...type.display, flexShrink: 1 },
    limit: { color: colors.muted },
    buttons: { gap: space.xs },
});
