import { StyleSheet, Text, View } from 'react-native';
import Copy from 'lucide-react-native/icons/copy';

import { copyText } from '~/global/clipboard';
import { colors, radius, space, type } from '~/global/theme';

import IconButton from './IconButton';

/** Text that the user must carry somewhere else. `label` names it, in lower case: "hostname", "command". */
export default function CopyBox({ label, text }) {
    return (
        <View style={styles.box}>
            <Text selectable style={styles.text}>
                {text}
            </Text>
            <IconButton icon={Copy} label={`Copy ${label}`} color={colors.accent} onPress={() => copyText(text)} />
        </View>
    );
}

const styles = StyleSheet.create({
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: space.md,
        borderRadius: radius.field,
        backgroundColor: colors.veil,
    },
    text: { ...type.code, flex: 1, minWidth: 0, paddingVertical: space.md },
});
