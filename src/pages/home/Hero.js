import { useEffect, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import PauseIcon from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useSelector, useStore } from 'react-redux';

import Button from '~/components/Button';
import { colors, size, space, tones, type } from '~/global/theme';
import { toastFailure } from '~/global/toast';
import { resumeProtection } from '~/store/actions/pause';
import { setProtection } from '~/store/actions/protection';
import { selectDesired, selectOs, selectWaitsOnUser } from '~/store/selectors';

import ProtectionSwitch from './ProtectionSwitch';
import useCheckedAgo from './useCheckedAgo';

const HAPTICS = { connected: NotificationFeedbackType.Success, error: NotificationFeedbackType.Error };

/** Returns a function to call on a tap. The status that follows it, and no later one, is then felt and spoken. */
function useStatusFeedback({ state, headline }) {
    const awaited = useRef(false);
    useEffect(() => {
        if (!awaited.current || state === 'checking') return;
        awaited.current = false;
        AccessibilityInfo.announceForAccessibility(headline);
        if (HAPTICS[state]) notificationAsync(HAPTICS[state]);
    }, [state, headline]);
    return () => {
        awaited.current = true;
        impactAsync(ImpactFeedbackStyle.Medium);
    };
}

const CAN_PAUSE = ['connected', 'slow'];

/** The switch and the status beneath it. */
export default function Hero({ status }) {
    const { dispatch, getState } = useStore();
    const { navigate } = useNavigation();
    const { enabled } = useSelector(selectDesired);
    const { desired, setupDone } = useSelector(selectOs);
    const { height } = useWindowDimensions();
    const checkedAgo = useCheckedAgo();
    const onTap = useStatusFeedback(status);

    async function toggle() {
        onTap();
        await dispatch(setProtection(!enabled)).catch(toastFailure);
        if (selectWaitsOnUser(getState())) navigate('Setup');
    }

    function resume() {
        onTap();
        dispatch(resumeProtection()).catch(toastFailure);
    }

    return (
        <View style={styles.hero}>
            <ProtectionSwitch
                enabled={enabled}
                status={status}
                diameter={status.notice || height < 700 ? 112 : 168}
                onPress={toggle}
            />
            <View role="status" style={styles.words}>
                <Text style={[styles.headline, status.tone !== 'neutral' && { color: tones[status.tone].ink }]}>
                    {status.headline}
                </Text>
                <Text style={[styles.summary, !status.notice && styles.twoLines]}>
                    {status.cause === 'off' ? 'Tap to encrypt this phone’s DNS.' : status.summary}
                </Text>
            </View>
            <View style={[styles.buttons, !status.notice && styles.twoButtons]}>
                {enabled && desired.pause ? (
                    <Button icon={Play} style={styles.resume} onPress={resume}>
                        Resume
                    </Button>
                ) : (
                    enabled &&
                    status.state !== 'checking' && (
                        <Button
                            kind="text"
                            icon={status.tone === 'good' ? ShieldCheck : undefined}
                            onPress={() => navigate('HowWeKnow')}
                        >
                            {checkedAgo} · How we know
                        </Button>
                    )
                )}
                {setupDone && CAN_PAUSE.includes(status.cause) && (
                    <Button kind="tonal" icon={PauseIcon} onPress={() => navigate('Pause')}>
                        Pause
                    </Button>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
    words: { gap: space.xs, marginTop: space.md, maxWidth: 288 },
    headline: { ...type.display, textAlign: 'center' },
    summary: { ...type.body, color: colors.muted, textAlign: 'center' },
    buttons: { alignItems: 'center' },
    resume: { marginTop: space.md, minWidth: 160 },
    // These two keep their room when empty, so that the switch stays under the thumb from off to connected.
    twoLines: { minHeight: type.body.lineHeight * 2 },
    twoButtons: { minHeight: size.touch * 2 },
});
