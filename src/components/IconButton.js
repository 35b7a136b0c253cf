import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { colors, radius, size } from '~/global/theme';

export default function IconButton({ icon: Icon, label, color = colors.text, ...props }) {
    return (
        <TouchableRipple role="button" aria-label={label} borderless style={styles.button} {...props}>
            <Icon size={size.icon} color={color} />
        </TouchableRipple>
    );
}

const styles = StyleSheet.create({
    button: {
        width: size.touch,
        height: size.touch,
        borderRadius: radius.round,
        alignItems: 'center',
        justifyContent: 'center',
    },
});
