import { StyleSheet, Text, View } from 'react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import SettingsIcon from 'lucide-react-native/icons/settings';

import { colors, radius, space, tones, type } from '~/global/theme';

function PictureRow({ title, wanted, chevron }) {
    return (
        <View style={[styles.row, wanted && styles.wanted]}>
            <Text style={[wanted ? type.label : type.note, styles.words]}>{title}</Text>
            {chevron && <ChevronRight size={16} color={wanted ? colors.accent : colors.outline} />}
        </View>
    );
}

/** A drawing of one page of the phone's Settings, in which the `row` to tap is ringed between its neighbours. */
export default function SettingsPicture({ page, above, row, below, chevrons = false }) {
    return (
        <View accessible role="img" aria-label={`In ${page}, the row “${row}” is below “${above}”`} style={styles.page}>
            <View style={styles.header}>
                <SettingsIcon size={14} color={colors.muted} />
                <Text style={[styles.pageTitle, styles.words]}>{page}</Text>
            </View>
            <PictureRow title={above} chevron={chevrons} />
            <PictureRow title={row} chevron={chevrons} wanted />
            {below && <PictureRow title={below} chevron={chevrons} />}
        </View>
    );
}

const styles = StyleSheet.create({
    page: { maxWidth: 320, gap: space.xs, padding: space.sm, borderRadius: radius.field, backgroundColor: colors.ground },
    header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xs, padding: space.xs },
    pageTitle: { ...type.badge, color: colors.muted },
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingHorizontal: space.sm,
        paddingVertical: space.xs,
        borderWidth: 2,
        borderColor: 'transparent',
        borderRadius: radius.badge,
        backgroundColor: colors.surface,
    },
    wanted: { borderColor: colors.accent, backgroundColor: tones.good.wash },
    words: { flexShrink: 1 },
});
