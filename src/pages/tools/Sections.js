import { StyleSheet, Text, View } from 'react-native';

import Card from '~/components/Card';
import OutcomeRow from '~/components/OutcomeRow';
import Section from '~/components/Section';
import { space, type } from '~/global/theme';

import RankedRow from './RankedRow';

function FieldRow({ label, value, note }) {
    return (
        <View accessible testID="field-row" style={styles.padded}>
            <Text style={type.note}>{label}</Text>
            <Text selectable style={type.body}>
                {value}
            </Text>
            {note ? <Text style={type.note}>{note}</Text> : null}
        </View>
    );
}

function StepRow({ index, name, outcome, detail }) {
    return (
        <View accessible testID="step-row">
            <OutcomeRow outcome={outcome} title={`${index}. ${name}`} detail={detail} />
        </View>
    );
}

const ROWS = {
    fields: rows => rows.map((row, index) => <FieldRow key={index} {...row} />),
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

const styles = StyleSheet.create({ padded: { paddingHorizontal: space.lg, paddingVertical: space.md } });
