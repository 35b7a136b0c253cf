import { useEffect, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useSelector, useStore } from 'react-redux';

import Button from '~/components/Button';
import Choices from '~/components/Choices';
import Screen from '~/components/Screen';
import Steps from '~/components/Steps';
import { holdsWish, needsSetup, waitsOnUser } from '~/dns/status/verdict';
import { colors, space, type } from '~/global/theme';
import { toastFailure } from '~/global/toast';
import { installConfiguration, openDnsSettings, reconcile, setProtection } from '~/store/actions/protection';
import { selectActiveResolver, selectApplication, selectOs, selectStatusInputs } from '~/store/selectors';

import { grantOverAdb, selectInSettings, turnOffByHand, turnOnByHand } from './setupGuides';

const ANDROID_ROUTES = [
    { value: 'hand', label: 'By hand' },
    { value: 'grant', label: 'One tap' },
];

function firstRoute(situation) {
    if (situation.os.setup === 'select') return 'select';
    return situation.wish.enabled && holdsWish(situation) ? 'grant' : 'hand';
}

/** The steps that only the user can take. The screen closes by itself once the OS shows that they were taken. */
export default function Setup({ navigation, route: { params } }) {
    const { dispatch, getState } = useStore();
    const situation = useSelector(selectStatusInputs);
    const { name, serverName } = useSelector(selectActiveResolver);
    const application = useSelector(selectApplication);
    const { os, wish } = situation;
    const [route, setRoute] = useState(() => params?.route ?? firstRoute(situation));
    const [turningOff] = useState(!wish.enabled && waitsOnUser(situation));

    const setByHand = turningOff ? !waitsOnUser(situation) : holdsWish(situation);
    const [alreadySet] = useState(setByHand);
    const done = !needsSetup(os) || (setByHand && !alreadySet);
    useEffect(() => {
        if (done) navigation.goBack();
    }, [done, navigation]);

    async function openSettings() {
        if (route === 'hand' && !turningOff) await dispatch(setProtection(true));
        if (route === 'select' && !os.config) await dispatch(installConfiguration());
        await dispatch(openDnsSettings());
    }

    // The grant arrives while the app stays in front, and Android announces nothing.
    async function checkGrant() {
        await dispatch(reconcile());
        if (!selectOs(getState()).canWrite) toastFailure({ message: 'Sotto does not have the permission yet.' });
    }

    const { title, lead, steps } = {
        select: selectInSettings,
        hand: turningOff ? turnOffByHand : turnOnByHand(name, serverName),
        grant: grantOverAdb(application.id),
    }[route];
    const [label, act] = route === 'grant' ? ['I have run the command', checkGrant] : ['Open Settings', openSettings];

    return (
        <Screen>
            {route !== 'select' && (
                <Choices label="How to switch" options={ANDROID_ROUTES} value={route} onChange={setRoute} />
            )}
            <View style={styles.intro}>
                <Text role="heading" aria-level={2} style={type.title}>
                    {title}
                </Text>
                <Text style={styles.lead}>{lead}</Text>
            </View>
            <Steps steps={steps} />
            <Button onPress={() => act().catch(toastFailure)}>{label}</Button>
        </Screen>
    );
}

const styles = StyleSheet.create({
    intro: { gap: space.sm },
    lead: { ...type.body, color: colors.muted },
});
