import { useEffect, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useSelector, useStore } from 'react-redux';

import Button from '~/components/Button';
import Choices from '~/components/Choices';
import Screen from '~/components/Screen';
import Steps from '~/components/Steps';
import { colors, space, type } from '~/global/theme';
import { toastFailure } from '~/global/toast';
import { openSettings } from '~/store/actions/permissions';
import { installConfiguration, reconcile, setProtection } from '~/store/actions/protection';
import {
    selectActiveEndpoint,
    selectActiveResolver,
    selectApplication,
    selectOs,
    selectWaitsOnUser,
} from '~/store/selectors';

import { grantOverAdb, selectInSettings, turnOffByHand, turnOnByHand } from './setupGuides';

const ANDROID_ROUTES = [
    { value: 'hand', label: 'By hand' },
    { value: 'grant', label: 'One tap' },
];

function firstRoute({ capabilities, cause }) {
    if (!capabilities.needsGrant) return 'select';
    return cause === 'on' ? 'grant' : 'hand';
}

/** The steps that only the user can take. The screen closes by itself once the OS shows that they were taken. */
export default function Setup({ navigation, route: { params } }) {
    const { dispatch, getState } = useStore();
    const os = useSelector(selectOs);
    const waitsOnUser = useSelector(selectWaitsOnUser);
    const { name } = useSelector(selectActiveResolver);
    const { serverName } = useSelector(selectActiveEndpoint);
    const application = useSelector(selectApplication);
    const [route, setRoute] = useState(() => params?.route ?? firstRoute(os));
    const [turningOff] = useState(!os.desired.enabled && waitsOnUser);

    const setByHand = turningOff ? !waitsOnUser : os.cause === 'on';
    const [alreadySet] = useState(setByHand);
    const done = os.setupDone || (setByHand && !alreadySet);
    useEffect(() => {
        if (done) navigation.goBack();
    }, [done, navigation]);

    async function openDnsSettings() {
        if (route === 'hand' && !turningOff) await dispatch(setProtection(true));
        if (route === 'select' && !os.config) await dispatch(installConfiguration());
        await dispatch(openSettings('dns'));
    }

    // The grant arrives while the app stays in front, and Android announces nothing.
    async function checkGrant() {
        await dispatch(reconcile());
        if (!selectOs(getState()).setupDone) toastFailure({ message: 'Sotto does not have the permission yet.' });
    }

    const { title, lead, steps } = {
        select: selectInSettings,
        hand: turningOff ? turnOffByHand : turnOnByHand(name, serverName),
        grant: grantOverAdb(application.id),
    }[route];
    const [label, act] = route === 'grant' ? ['I have run the command', checkGrant] : ['Open Settings', openDnsSettings];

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
