import { useEffect, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { useFrameSize } from '@react-navigation/elements';
import { useNavigation } from '@react-navigation/native';
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import PauseIcon from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useDispatch, useSelector, useStore } from 'react-redux';

import Badge from '~/components/Badge';
import Button from '~/components/Button';
import { colors, size, space, tones, type } from '~/global/theme';
import { toastFailure } from '~/global/toast';
import { pauseAndSignIn, resumeProtection } from '~/store/actions/pause';
import { setProtection } from '~/store/actions/protection';
import { selectDesired, selectNetwork, selectOs, selectWaitsOnUser } from '~/store/selectors';

import ProtectionSwitch from './ProtectionSwitch';
import useCheckedAgo from './useCheckedAgo';

const CAN_PAUSE = ['connected', 'slow'];

/** While a pause is asked for, these causes mean that the phone has not taken it. */
const PAUSE_REFUSED = ['not_applied', 'still_on'];

/** For a tablet, a phone and a small phone. */
const LAYOUTS = [
    { minHeight: 1000, alone: { diameter: 208 }, withNotice: { diameter: 208 } },
    { minHeight: 700, alone: { diameter: 168 }, withNotice: { diameter: 112 } },
    { minHeight: 0, alone: { diameter: 112 }, withNotice: { diameter: 88, compact: true } },
];

/** On a phone a longer headline is set narrower, so that its two lines are of about the same length. */
const ONE_LINE_HEADLINE_LENGTH = 21;
const WRAPPED_HEADLINE_WIDTH = 220;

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

/** A banner beneath has the screen's one filled button. At a portal, resuming before the sign-in would only fail again. */
function PausedButtons({ status: { cause, notice }, onResume }) {
    const dispatch = useDispatch();
    const { desired, capabilities } = useSelector(selectOs);
    const { portal, type: linkType } = useSelector(selectNetwork);
    const mayNeedSignIn = capabilities.flagsPortals ? portal : linkType === 'wifi';
    const offersSignIn = desired.pause.forSignIn && mayNeedSignIn && !notice;
    const refused = PAUSE_REFUSED.includes(cause);

    return (
        <>
            <View style={styles.pausedButtons}>
                {offersSignIn && (
                    <Button onPress={() => dispatch(pauseAndSignIn()).catch(toastFailure)}>Open sign-in page</Button>
                )}
                <Button kind={offersSignIn || notice ? 'tonal' : 'filled'} icon={!refused && Play} onPress={onResume}>
                    {refused ? 'Cancel the pause' : 'Resume'}
                </Button>
            </View>
            {/* Until a portal lets it through, Android sends the browser over mobile data. */}
            {offersSignIn && capabilities.flagsPortals && (
                <Text style={[type.note, styles.hint]}>If no page opens, turn mobile data off.</Text>
            )}
        </>
    );
}

function ProtectingButtons({ status: { cause, notice, tone } }) {
    const { navigate } = useNavigation();
    const { setupDone } = useSelector(selectOs);
    const checkedAgo = useCheckedAgo();

    return (
        <>
            <Button kind="text" icon={tone === 'good' ? ShieldCheck : undefined} onPress={() => navigate('HowWeKnow')}>
                {notice ? 'How we know' : `${checkedAgo} · How we know`}
            </Button>
            {setupDone && CAN_PAUSE.includes(cause) && (
                <Button kind="tonal" icon={PauseIcon} onPress={() => navigate('Pause')}>
                    Pause
                </Button>
            )}
        </>
    );
}

function StatusWords({ status: { cause, headline, notice, summary, tone }, compact }) {
    const { fontScale } = useWindowDimensions();
    const narrow = useFrameSize(frame => frame.width < size.column);
    const wraps = narrow && !compact && headline.length > ONE_LINE_HEADLINE_LENGTH;

    return (
        <View role="status" style={[styles.words, narrow && styles.narrowWords, compact && styles.compactWords]}>
            <Text
                style={[
                    compact ? type.title : type.display,
                    styles.centered,
                    wraps && { maxWidth: WRAPPED_HEADLINE_WIDTH * fontScale },
                    tone !== 'neutral' && { color: tones[tone].ink },
                ]}
            >
                {headline}
            </Text>
            <Text style={[compact ? type.note : type.body, styles.summary, !notice && styles.twoLines]}>
                {cause === 'off' ? 'Tap to encrypt this phone’s DNS.' : summary}
            </Text>
        </View>
    );
}

/**
 * The switch and the status beneath it. They give up room to a notice, so that its main button is in view on any phone. A
 * small phone has no room for a second notice, so there they are counted.
 */
export default function Hero({ status, noticeCount }) {
    const { dispatch, getState } = useStore();
    const { navigate } = useNavigation();
    const { enabled } = useSelector(selectDesired);
    const paused = useSelector(state => selectOs(state).desired.pause !== null);
    const height = useFrameSize(frame => frame.height);
    const layout = LAYOUTS.find(({ minHeight }) => height >= minHeight);
    const { diameter, compact } = noticeCount > 0 ? layout.withNotice : layout.alone;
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
            <ProtectionSwitch enabled={enabled} status={status} diameter={diameter} onPress={toggle} />
            <StatusWords status={status} compact={compact} />
            <View style={[styles.buttons, !status.notice && styles.twoButtons]}>
                {enabled && paused && <PausedButtons status={status} onResume={resume} />}
                {enabled && !paused && status.state !== 'checking' && <ProtectingButtons status={status} />}
            </View>
            {compact && noticeCount > 1 && (
                <View style={styles.noticeCount}>
                    <Badge tone="warning">{noticeCount} notices below</Badge>
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
    words: { alignItems: 'center', gap: space.xs, marginTop: space.md },
    narrowWords: { maxWidth: 288 },
    compactWords: { marginTop: space.sm },
    centered: { textAlign: 'center' },
    summary: { alignSelf: 'stretch', color: colors.muted, textAlign: 'center' },
    buttons: { alignItems: 'center' },
    noticeCount: { marginTop: space.sm, marginBottom: -space.sm },
    hint: { textAlign: 'center', marginTop: space.sm },
    pausedButtons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.sm, marginTop: space.lg },
    // These two keep their room when empty, so that the switch stays under the thumb from off to connected.
    twoLines: { minHeight: type.body.lineHeight * 2 },
    twoButtons: { minHeight: size.touch * 2 },
});
