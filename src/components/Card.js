import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { colors, radius } from '~/global/theme';

/** A rounded surface with a line between each of its children. */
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

const styles = StyleSheet.create({
    card: { backgroundColor: colors.surface, borderRadius: radius.card, overflow: 'hidden' },
});
