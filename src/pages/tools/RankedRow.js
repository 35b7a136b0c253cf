import { StyleSheet, Text, View } from 'react-native';
import { useSelector } from 'react-redux';

import Badge from '~/components/Badge';
import { colors, radius, space, type } from '~/global/theme';
import { selectMarkedResolverId } from '~/store/actions/tools';
import { answeredMost, bestFirst } from '~/tools/report/ranking';
import { describeFailures, describeRanked, formatMs } from '~/tools/report/wording';

/** One resolver in a benchmark. Bars are scaled to the slowest that answered, so that a dead one does not flatten the rest. */
export default function RankedRow({ row, index, rows }) {
    const { resolverId, name, medianMs } = row;
    const active = useSelector(state => selectMarkedResolverId(state) === resolverId);
    const answered = answeredMost(row);
    const share = answered ? medianMs / (rows.findLast(answeredMost).medianMs || 1) : 1;
    const failures = describeFailures(row);

    return (
        <View accessible testID="ranked-row" style={styles.row}>
            <View style={styles.heading}>
                <Text style={styles.place}>{index + 1}</Text>
                <View style={styles.identity}>
                    <Text style={styles.name}>{name}</Text>
                    {row === bestFirst(rows)[0] && <Badge tone="good">{index === 0 ? 'Fastest' : 'Recommended'}</Badge>}
                    {active && <Badge tone="good">Active</Badge>}
                    {describeRanked(row).map(word => (
                        <Badge key={word}>{word}</Badge>
                    ))}
                    {failures && <Badge tone="bad">{failures}</Badge>}
                </View>
                <Text style={styles.time}>{formatMs(medianMs)}</Text>
            </View>
            <View style={styles.track}>
                <View
                    style={[
                        styles.bar,
                        active && styles.activeBar,
                        !answered && styles.failedBar,
                        { width: `${share * 100}%` },
                    ]}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.lg },
    heading: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
    place: { ...type.note, lineHeight: type.body.lineHeight, fontVariant: ['tabular-nums'] },
    identity: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
    name: { ...type.body, maxWidth: '100%', marginRight: space.xs },
    time: { ...type.body, fontVariant: ['tabular-nums'] },
    track: { borderRadius: radius.round, backgroundColor: colors.raised },
    bar: { height: 6, minWidth: 6, borderRadius: radius.round, backgroundColor: colors.outline },
    activeBar: { backgroundColor: colors.accent },
    failedBar: { backgroundColor: colors.danger },
});
