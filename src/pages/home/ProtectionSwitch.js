import { useEffect } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Power from 'lucide-react-native/icons/power';
import Animated, {
    cancelAnimation,
    Easing,
    useAnimatedStyle,
    useSharedValue,
    withRepeat,
    withTiming,
} from 'react-native-reanimated';

import { colors, radius, tones } from '~/global/theme';

const FADE = { duration: 280 };
const SPIN = { duration: 1000, easing: Easing.linear };
const HALOS = [
    { scale: 1.3, opacity: 0.06 },
    { scale: 1.15, opacity: 0.13 },
];

// Reanimated skips every animation here when the system asks for reduced motion.

function Halo({ color, shown, scale, opacity }) {
    const animated = useAnimatedStyle(() => ({
        opacity: withTiming(shown ? opacity : 0, FADE),
        transform: [{ scale: withTiming(shown ? scale : 1, FADE) }],
    }));
    return <Animated.View style={[styles.disc, { backgroundColor: color }, animated]} />;
}

function Spinner() {
    const turn = useSharedValue(0);
    const animated = useAnimatedStyle(() => ({ transform: [{ rotate: `${turn.get() * 360}deg` }] }));
    useEffect(() => {
        turn.set(withRepeat(withTiming(1, SPIN), -1));
        return () => cancelAnimation(turn);
    }, [turn]);
    return <Animated.View style={[styles.disc, styles.arc, animated]} />;
}

/** The one tap. Its position is the desired state and its look is the status: it fills only once protection is proven. */
export default function ProtectionSwitch({ enabled, status: { state, tone }, diameter, onPress }) {
    const proven = tone === 'good';
    const { ink } = tones[state === 'checking' ? 'good' : tone];
    const outlined = tone !== 'neutral' || (state === 'off' && enabled);
    const fill = useAnimatedStyle(() => ({ opacity: withTiming(proven ? 1 : 0, FADE) }));

    return (
        <Pressable
            role="switch"
            aria-label="Protection"
            aria-checked={enabled}
            onPress={onPress}
            style={({ pressed }) => [
                styles.button,
                { width: diameter, height: diameter, margin: diameter * 0.15 },
                pressed && styles.pressed,
            ]}
        >
            {HALOS.map(halo => (
                <Halo key={halo.scale} color={ink} shown={enabled} {...halo} />
            ))}
            <View style={[styles.disc, styles.face, outlined && { borderColor: ink }]} />
            <Animated.View style={[styles.disc, styles.fill, fill]} />
            {state === 'checking' && <Spinner />}
            <View>
                <Power size={diameter * 0.38} strokeWidth={1.8} color={proven ? colors.onAccent : ink} />
            </View>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
    pressed: { transform: [{ scale: 0.96 }] },
    disc: { position: 'absolute', inset: 0, borderRadius: radius.round },
    face: { backgroundColor: colors.surface, borderWidth: 3, borderColor: colors.raised },
    fill: { backgroundColor: colors.accent },
    arc: { borderWidth: 3, borderColor: colors.raised, borderTopColor: colors.accent },
});
