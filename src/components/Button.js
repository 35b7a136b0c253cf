import { ActivityIndicator, StyleSheet, Text, View } from 'react-native';

import { colors, radius, size, space, type } from '~/global/theme';

import Touchable from './Touchable';

const KINDS = {
    filled: { backgroundColor: colors.accent, color: colors.onAccent },
    tonal: { backgroundColor: colors.veil, color: colors.text },
    text: { color: colors.accent },
    danger: { color: colors.danger },
};

/** A pill button. Unlike Paper's, its label wraps, so a long resolver name or large text is never cut short. */
export default function Button({ kind = 'filled', icon: Icon, loading, disabled = loading, style, children, ...props }) {
    const { backgroundColor, color } = KINDS[kind];
    return (
        <Touchable
            role="button"
            borderless
            disabled={disabled}
            style={[styles.button, { backgroundColor }, disabled && styles.disabled, style]}
            {...props}
        >
            <View style={styles.content}>
                {Icon && <Icon size={18} color={color} opacity={loading ? 0 : 1} />}
                <Text style={[styles.label, { color }, loading && styles.hidden]}>{children}</Text>
                {loading && <ActivityIndicator aria-hidden color={color} style={StyleSheet.absoluteFill} />}
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { borderRadius: radius.round, maxWidth: '100%' },
    disabled: { opacity: 0.6 },
    // The label keeps its room while loading, so that no button beside this one moves.
    hidden: { opacity: 0 },
    content: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.sm,
        minHeight: size.touch,
        paddingHorizontal: space.lg,
        paddingVertical: space.sm,
    },
    label: { ...type.label, flexShrink: 1, minWidth: 0, textAlign: 'center' },
});
