import { StyleSheet, Text, View } from 'react-native';
import { TextInput } from 'react-native-paper';

import { colors, radius, space, type } from '~/global/theme';

/**
 * A labelled input with its hint or error beneath. Names and addresses must arrive exactly as typed, so it does not
 * capitalise or correct. iOS stops its smart quotes and dashes only for the keyboard types 'url' and 'ascii-capable'.
 */
export default function Field({ label, hint, error, style, ...props }) {
    return (
        <View style={[styles.field, style]}>
            <TextInput
                mode="outlined"
                label={label}
                aria-label={label}
                error={Boolean(error)}
                autoCapitalize="none"
                autoComplete="off"
                autoCorrect={false}
                spellCheck={false}
                smartInsertDelete={false}
                keyboardAppearance="dark"
                outlineStyle={styles.outline}
                {...props}
            />
            {error ? (
                <Text role="alert" style={[styles.note, styles.error]}>
                    {error}
                </Text>
            ) : (
                hint && <Text style={styles.note}>{hint}</Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    // The label rises above the outline, and needs the room.
    field: { gap: space.xs, marginTop: space.xs },
    outline: { borderRadius: radius.field },
    note: { ...type.note, paddingHorizontal: space.xs },
    error: { color: colors.danger },
});
