import { FlatList, StyleSheet, View } from 'react-native';

import { cardRowStyle } from '~/components/Card';
import { useColumnStyle } from '~/components/Screen';
import { colors, space } from '~/global/theme';

/** A screen that is one long card. It draws only the rows near the view, so it opens as fast as a short one. */
export default function CardList({ data, renderRow, header, footer, ...props }) {
    const renderItem = ({ item, index }) => (
        <View style={[styles.row, cardRowStyle({ first: index === 0, last: index === data.length - 1 })]}>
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
});
