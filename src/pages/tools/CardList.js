import { FlatList, StyleSheet, View } from 'react-native';

import { useColumnStyle } from '~/components/Screen';
import { colors, radius, space } from '~/global/theme';

/** A screen that is one long card. It draws only the rows near the view, so it opens as fast as a short one. */
export default function CardList({ data, renderRow, header, footer, ...props }) {
    const renderItem = ({ item, index }) => (
        <View style={[styles.row, index === 0 ? styles.first : styles.divided, index === data.length - 1 && styles.last]}>
            {renderRow(item)}
        </View>
    );
    return (
        <FlatList
            data={data}
            renderItem={renderItem}
            ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
            ListFooterComponent={footer && <View style={styles.footer}>{footer}</View>}
            contentContainerStyle={useColumnStyle()}
            windowSize={3}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    header: { gap: space.lg, marginBottom: space.sm },
    footer: { marginTop: space.lg },
    row: { overflow: 'hidden', backgroundColor: colors.surface },
    first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
    divided: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.raised },
    last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
