import { StyleSheet, Text, View } from 'react-native';

import { colors, space, type } from '~/global/theme';

/** A titled part of a screen, with an optional note beneath it. */
export default function Section({ title, note, children }) {
    return (
        <View style={styles.section}>
            <Text role="heading" aria-level={2} style={styles.title}>
                {title}
            </Text>
            {children}
            {note ? <Text style={type.note}>{note}</Text> : null}
        </View>
    );
}

const styles = StyleSheet.create({
    section: { gap: space.sm },
    title: { ...type.label, color: colors.accent },
});
