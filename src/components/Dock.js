import { StyleSheet, Text, View } from 'react-native';

import { isBug } from '~/dns/failure';
import { colors, space, type } from '~/global/theme';
import { toastFailure } from '~/global/toast';

import Button from './Button';
import { useColumnStyle } from './Screen';
import useAnnouncement from './useAnnouncement';

/** The foot of a screen, which stays in view while the rest scrolls. It grows upwards, so nothing moves under a finger. */
export default function Dock({ children }) {
    return (
        <View style={styles.dock}>
            <View style={[useColumnStyle(), styles.column]}>{children}</View>
        </View>
    );
}

/** The `error` for DockButtons when a button's action rejects. A bug is shown in a toast instead, and gives null. */
export function toDockError(error) {
    if (!isBug(error)) return error.message;
    toastFailure(error);
    return null;
}

/** A dock's row of buttons, beneath any `error`. Each is a Button's props with a `label`, and the last is the filled one. */
export function DockButtons({ buttons, error }) {
    useAnnouncement(error);
    return (
        <>
            {error ? (
                <Text role="alert" style={styles.error}>
                    {error}
                </Text>
            ) : null}
            <View style={styles.buttons}>
                {buttons.map(({ label, ...button }, index) => (
                    <Button
                        key={label}
                        kind={index === buttons.length - 1 ? 'filled' : 'tonal'}
                        style={styles.button}
                        {...button}
                    >
                        {label}
                    </Button>
                ))}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    dock: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.raised },
    column: { flexGrow: 0, gap: space.md, paddingTop: space.md },
    error: { ...type.note, color: colors.danger },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    button: { flexGrow: 1 },
});
