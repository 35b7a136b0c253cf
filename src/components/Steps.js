import { StyleSheet, Text, View } from 'react-native';

import { colors, radius, space, tones, type } from '~/global/theme';

import Card from './Card';
import CopyBox from './CopyBox';

/** Numbered instructions, each `{ text, note?, copy?, picture? }`. */
export default function Steps({ steps }) {
    return (
        <Card>
            {steps.map(({ text, note, copy, picture }, index) => (
                <View key={text} style={styles.step}>
                    <View style={styles.marker}>
                        <Text style={styles.number}>{index + 1}</Text>
                    </View>
                    <View style={styles.words}>
                        <Text style={type.body}>{text}</Text>
                        {copy && <CopyBox {...copy} />}
                        {picture}
                        {note && <Text style={type.note}>{note}</Text>}
                    </View>
                </View>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    step: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md, padding: space.lg },
    marker: {
        minWidth: 24,
        minHeight: 24,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.round,
        backgroundColor: tones.good.wash,
    },
    number: { ...type.label, color: colors.accent },
    words: { flex: 1, gap: space.sm },
});
