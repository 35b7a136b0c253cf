import { StyleSheet, Text, View } from 'react-native';

import Card from '~/components/Card';
import OutcomeRow from '~/components/OutcomeRow';
import Section from '~/components/Section';
import { space, type } from '~/global/theme';

import RankedRow from './RankedRow';

/** Takes one line if it fits on one. A long value moves beneath its label, where it has the whole width. */
function FieldRow({ label, value, note, labelWidth }) {
    return (
        <View accessible testID="field-row" style={[styles.wrapping, styles.field]}>
            <Text style={[type.note, styles.part, { minWidth: labelWidth }]}>{label}</Text>
            <View style={[styles.wrapping, styles.part, styles.growing]}>
                <Text selectable style={[type.body, styles.part, styles.growing]}>
                    {value}
                </Text>
                {note ? <Text style={[type.note, styles.part]}>{note}</Text> : null}
            </View>
        </View>
    );
}

/** Lines the values up, in a column that starts further left when every label is as short as a record type. */
function fieldRows(rows) {
    const labelWidth = rows.every(({ label }) => label.length <= 6) ? 36 : 112;
    return rows.map((row, index) => <FieldRow key={index} {...row} labelWidth={labelWidth} />);
}

function StepRow({ index, name, outcome, detail }) {
    return (
        <View accessible testID="step-row">
            <OutcomeRow outcome={outcome} title={`${index}. ${name}`} detail={detail} />
        </View>
    );
}

const ROWS = {
    fields: fieldRows,
    steps: rows => rows.map(row => <StepRow key={row.index} {...row} />),
    ranking: rows => rows.map((row, index) => <RankedRow key={row.resolverId} row={row} index={index} rows={rows} />),
    lines: rows => (
        <Text selectable style={[type.code, styles.padded]}>
            {rows.join('\n')}
        </Text>
    ),
};

/** Draws the sections of any tool's result, finished or not. */
export default function Sections({ sections }) {
    return sections.map(({ kind, title, rows }, index) => (
        <Section key={index} title={title}>
            <Card>{ROWS[kind](rows)}</Card>
        </Section>
    ));
}

const styles = StyleSheet.create({
    padded: { paddingHorizontal: space.lg, paddingVertical: space.md },
    field: { paddingHorizontal: space.lg, paddingVertical: 10 },
    wrapping: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
    part: { maxWidth: '100%' },
    growing: { flexGrow: 1 },
});
