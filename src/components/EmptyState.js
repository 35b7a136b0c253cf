import { StyleSheet, Text, View } from 'react-native';

import { colors, space, type } from '~/global/theme';

/** Fills a screen that has nothing else to show. Its children say what to do next. */
export default function EmptyState({ icon: Icon, title, message, children }) {
    return (
        <View style={styles.empty}>
            <Icon size={40} strokeWidth={1.5} color={colors.muted} />
            <Text role="heading" aria-level={2} style={[type.title, styles.centred]}>
                {title}
            </Text>
            <Text style={[type.note, styles.centred]}>{message}</Text>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.xl },
    centred: { textAlign: 'center', maxWidth: 320 },
});
