import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { colors, radius } from '~/global/theme';

/** A rounded surface with a line between each of its children. Paper's Card is for one subject, and has no lines. */
export default function Card({ children, style, ...props }) {
    return (
        <View style={[styles.card, style]} {...props}>
            {Children.toArray(children).map((child, index) => (
                <Fragment key={child.key}>
                    {index > 0 && <Divider />}
                    {child}
                </Fragment>
            ))}
        </View>
    );
}

/** The corners and dividing line that make a list's rows look like one card. */
export const cardRowStyle = ({ first, last }) => [first ? styles.first : styles.divided, last && styles.last];

const styles = StyleSheet.create({
    card: { backgroundColor: colors.surface, borderRadius: radius.card, overflow: 'hidden' },
    first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
    divided: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.raised },
    last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
