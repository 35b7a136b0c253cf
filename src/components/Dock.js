import { StyleSheet, View } from 'react-native';

import { colors, space } from '~/global/theme';

import { useColumnStyle } from './Screen';

/** The foot of a screen, which stays in view while the rest scrolls. It grows upwards, so nothing moves under a finger. */
export default function Dock({ children }) {
    return (
        <View style={styles.dock}>
            <View style={[useColumnStyle(), styles.column]}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    dock: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.raised },
    column: { flexGrow: 0, gap: space.md, paddingTop: space.md },
});
