import { StyleSheet } from 'react-native';
import { IconButton as PaperIconButton } from 'react-native-paper';

import { colors, radius, size } from '~/global/theme';

import { singleTap } from './DoubleTapGuard';

/** Paper's IconButton, with a Lucide icon and a full-sized touch target. */
export default function IconButton({ icon: Icon, label, color = colors.text, onPress, ...props }) {
    return (
        <PaperIconButton
            icon={() => <Icon size={size.icon} color={color} />}
            iconColor={color}
            accessibilityLabel={label}
            hitSlop={0}
            style={styles.button}
            onPress={singleTap(onPress)}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    button: { width: size.touch, height: size.touch, margin: 0, borderRadius: radius.round },
});
