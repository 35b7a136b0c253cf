import { StyleSheet, Text, View } from 'react-native';

import { colors, radius, space, tones, type } from '~/global/theme';

import Button from './Button';

/**
 * A tinted message with its ways out. `actions` are `{ label, onPress, kind? }`; the first is the filled button unless it
 * says otherwise. Paper's Banner is a full-width strip with no title, whose buttons cannot wrap.
 */
export default function Banner({ tone = 'warning', title, message, actions = [], children }) {
    return (
        <View role="alert" style={[styles.banner, { backgroundColor: tones[tone].wash }]}>
            <View style={styles.words}>
                <Text style={styles.title}>{title}</Text>
                {message ? <Text style={styles.message}>{message}</Text> : null}
            </View>
            {children}
            {actions.length > 0 && (
                <View style={styles.actions}>
                    {actions.map(({ label, ...action }, index) => (
                        <Button key={label} kind={index === 0 ? 'filled' : 'tonal'} {...action}>
                            {label}
                        </Button>
                    ))}
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    banner: { borderRadius: radius.card, padding: space.lg, gap: space.md },
    words: { gap: space.xs },
    title: { ...type.body, fontWeight: '500' },
    message: { ...type.note, color: colors.text, opacity: 0.85 },
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
