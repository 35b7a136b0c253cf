import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { HeaderHeightContext } from '@react-navigation/elements';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space } from '~/global/theme';

/** The style of a screen's content: one centred column, clear of the notch and the home bar. Lists use it directly. */
export function useColumnStyle() {
    const insets = useSafeAreaInsets();
    const headerHeight = useContext(HeaderHeightContext);
    return {
        ...styles.column,
        paddingTop: space.lg + (headerHeight ? 0 : insets.top),
        paddingBottom: space.lg + insets.bottom,
        paddingHorizontal: space.lg + Math.max(insets.left, insets.right),
    };
}

/** A scrolling page above an optional `footer`, both clear of the keyboard. `ref` is its ScrollView's. */
export default function Screen({ ref, footer, children }) {
    const column = useColumnStyle();
    return (
        <KeyboardAvoidingView
            style={styles.fill}
            behavior="padding"
            keyboardVerticalOffset={useContext(HeaderHeightContext)}
        >
            <ScrollView
                ref={ref}
                tabIndex={0}
                contentContainerStyle={[column, styles.spaced]}
                keyboardShouldPersistTaps="handled"
            >
                {children}
            </ScrollView>
            {footer}
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    column: { flexGrow: 1, alignSelf: 'center', width: '100%', maxWidth: size.column },
    spaced: { gap: space.lg },
});
