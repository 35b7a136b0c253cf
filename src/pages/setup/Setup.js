import { useCallback, useEffect, useRef, useState } from 'react';
import { useFocusEffect } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';

import Button from '~/components/Button';
import Choices from '~/components/Choices';
import Dock from '~/components/Dock';
import Screen from '~/components/Screen';
import Steps from '~/components/Steps';
import { toastFailure } from '~/global/toast';
import { keepChecking } from '~/store/actions/recheck';
import { selectOs, selectWaitsOnUser } from '~/store/selectors';

import GrantSteps from './GrantSteps';
import Intro from './Intro';
import InUseNotice from './InUseNotice';
import useSettingsGuide from './useSettingsGuide';

const ANDROID_ROUTES = [
    { value: 'hand', label: 'By hand' },
    { value: 'grant', label: 'One tap' },
];

/** What the user has come to do. On a phone that is on its resolver already, only the grant is left. */
function goalOf({ cause, desired }, waitsOnUser) {
    if (cause === 'on') return 'grant';
    return waitsOnUser && !desired.enabled ? 'off' : 'on';
}

/**
 * The steps that only the user can take. The screen closes by itself once the OS shows that they were taken. With the
 * parameter `route: 'grant'`, it opens on Android's grant.
 */
export default function Setup({ navigation, route: { params } }) {
    const dispatch = useDispatch();
    const os = useSelector(selectOs);
    const waitsOnUser = useSelector(selectWaitsOnUser);
    const [goal] = useState(goalOf(os, waitsOnUser));
    const [route, setRoute] = useState(goal === 'grant' ? 'grant' : (params?.route ?? 'hand'));
    const guide = useSettingsGuide(goal === 'off');
    const scrollView = useRef(null);

    const done = os.setupDone || (goal === 'on' && os.cause === 'on') || (goal === 'off' && !waitsOnUser);
    useEffect(() => {
        if (done) navigation.goBack();
    }, [done, navigation]);

    useFocusEffect(useCallback(() => dispatch(keepChecking()), [dispatch]));

    // The user comes back from Settings to the last step, and a wrong hostname is reported at the top.
    const hostInUse = os.inUse?.host;
    useEffect(() => {
        scrollView.current.scrollTo({ y: 0, animated: false });
    }, [hostInUse]);

    const { needsGrant } = os.capabilities;
    const showsGrant = needsGrant && route === 'grant';
    const footer = !showsGrant && (
        <Dock>
            <Button onPress={() => guide.open().catch(toastFailure)}>{guide.label}</Button>
        </Dock>
    );

    return (
        <Screen ref={scrollView} footer={footer}>
            <InUseNotice turningOff={goal === 'off'} />
            {needsGrant && goal !== 'grant' && (
                <Choices label="How to switch" options={ANDROID_ROUTES} value={route} onChange={setRoute} />
            )}
            {showsGrant ? (
                <GrantSteps />
            ) : (
                <>
                    <Intro title={guide.title} lead={guide.lead} />
                    <Steps steps={guide.steps} />
                </>
            )}
        </Screen>
    );
}
