import { StyleSheet, Text, View } from 'react-native';
import Check from 'lucide-react-native/icons/check';

import { colors, radius, size, space, tones, type } from '~/global/theme';

import Touchable from './Touchable';

/**
 * Picks one of a few `options`, each `{ value, label }`. Unlike Paper's SegmentedButtons, they wrap when they do not fit.
 * With a `flexBasis` they are equally wide, whatever their labels.
 */
export default function Choices({ label, options, value, flexBasis, onChange }) {
    return (
        <View role="radiogroup" aria-label={label} style={styles.group}>
            {options.map(option => {
                const checked = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role="radio"
                        aria-checked={checked}
                        borderless
                        style={[styles.choice, { flexBasis }, checked && styles.checked]}
                        onPress={() => onChange(option.value)}
                    >
                        <View style={styles.content}>
                            {checked && <Check size={16} color={colors.accent} />}
                            <Text style={[styles.label, checked ? styles.checkedLabel : styles.uncheckedLabel]}>
                                {option.label}
                            </Text>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    choice: { flexGrow: 1, justifyContent: 'center', borderRadius: radius.field, backgroundColor: colors.surface },
    checked: { backgroundColor: tones.good.wash },
    content: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.xs,
        minHeight: size.touch,
        paddingHorizontal: space.sm,
    },
    label: { ...type.label, flexShrink: 1, textAlign: 'center' },
    // As wide as the tick and its gap, so that choosing moves nothing.
    uncheckedLabel: { paddingHorizontal: 10 },
    checkedLabel: { color: colors.accent },
});
