import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius } from '~/global/theme';

/** A rounded surface with a line between each of its children. */
export default function Card({ children, style, ...props }) {
    return (
        <View style={[styles.card, style]} {...props}>
            {Children.toArray(children).map((child, index) => (
                <View key={child.key} style={index > 0 && styles.divided}>
                    {child}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    card: { backgroundColor: colors.surface, borderRadius: radius.card, overflow: 'hidden' },
    divided: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.raised },
});
