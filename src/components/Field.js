import { StyleSheet, View } from 'react-native';
import { HelperText, TextInput } from 'react-native-paper';

import { radius, space, type } from '~/global/theme';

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
            {Boolean(error || hint) && (
                <HelperText
                    key={error}
                    type={error ? 'error' : 'info'}
                    role={error ? 'alert' : undefined}
                    maxFontSizeMultiplier={0}
                    style={styles.note}
                >
                    {error || hint}
                </HelperText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    // The label rises above the outline, and needs the room.
    field: { gap: space.xs, marginTop: space.xs },
    outline: { borderRadius: radius.field },
    note: {
        fontSize: type.note.fontSize,
        lineHeight: type.note.lineHeight,
        letterSpacing: 0,
        paddingVertical: 0,
        paddingHorizontal: space.xs,
    },
});
