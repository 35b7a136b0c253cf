import { StyleSheet, Text, View } from 'react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { colors, radius, size, space, type } from '~/global/theme';

const ABOVE_DOCK_BUTTONS = space.lg + size.touch + space.xl;

function Message({ icon: Icon, color, text }) {
    if (!text) return null;
    return (
        <View style={styles.toast}>
            <View>
                <Icon size={size.icon} color={color} />
            </View>
            <Text style={styles.text}>{text}</Text>
        </View>
    );
}

const config = {
    success: ({ text1 }) => <Message icon={CircleCheck} color={colors.accent} text={text1} />,
    error: ({ text1 }) => <Message icon={CircleAlert} color={colors.danger} text={text1} />,
};

/** Draws what ~/global/toast is given. */
export default function ToastHost() {
    const insets = useSafeAreaInsets();
    return <Toast config={config} position="bottom" bottomOffset={insets.bottom + ABOVE_DOCK_BUTTONS} />;
}

const styles = StyleSheet.create({
    toast: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        maxWidth: size.column,
        marginHorizontal: space.xl,
        paddingHorizontal: space.lg,
        paddingVertical: space.md,
        borderRadius: radius.card,
        backgroundColor: colors.raised,
        boxShadow: `0 4px 16px ${colors.scrim}`,
    },
    text: { ...type.label, flexShrink: 1 },
});
