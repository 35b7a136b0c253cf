import { createRef, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const DOUBLE_TAP_MS = 400;
/** How far from the first tap the second may land, in points. */
const REACH = 24;

const guard = createRef();

/**
 * Wraps a press handler so that a double tap is one act. The first tap may close a dialog, remove a row or open a screen,
 * and the second would then press whatever has come under the finger. The shared controls all use this already.
 */
export const singleTap = onPress => event => {
    // A press from a keyboard or a screen reader has no position.
    const repeated = event?.nativeEvent.pageX && guard.current?.isSecondTap(event.nativeEvent);
    if (!repeated) onPress(event);
};

/** Covers the spot of the latest `singleTap` for a moment. The app mounts one, in a view that fills the screen. */
export default function DoubleTapGuard() {
    const origin = useRef(null);
    const [tap, setTap] = useState(null);

    useImperativeHandle(guard, () => ({
        // The cover is not enough, because a second tap can arrive before it is drawn.
        isSecondTap({ pageX, pageY }) {
            const { left, top } = origin.current.getBoundingClientRect();
            const [x, y] = [pageX - left, pageY - top];
            if (tap && Math.abs(x - tap.x) < REACH && Math.abs(y - tap.y) < REACH) return true;
            setTap({ x, y });
            return false;
        },
    }));

    useEffect(() => {
        const timer = tap && setTimeout(() => setTap(null), DOUBLE_TAP_MS);
        return () => clearTimeout(timer);
    }, [tap]);

    return (
        <View ref={origin} collapsable={false} style={styles.origin}>
            {/* A new portal for each tap, so that it lies above a dialog that the tap opened. */}
            {tap && (
                <Portal key={`${tap.x} ${tap.y}`}>
                    <View collapsable={false} style={[styles.cover, { left: tap.x - REACH, top: tap.y - REACH }]} />
                </Portal>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    origin: { position: 'absolute', left: 0, top: 0 },
    cover: { position: 'absolute', width: 2 * REACH, height: 2 * REACH },
});
