import { StyleSheet, Text, View } from 'react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { colors, size, space, type } from '~/global/theme';

import Touchable from './Touchable';

const chevron = <ChevronRight size={size.icon} color={colors.muted} />;

/**
 * One line of a card. With `onPress` it is a button and ends in a chevron, unless `trailing` is given (null for nothing).
 * `badge` sits beside the title, and children beneath the subtitle. Paper's List.Item has a place for neither.
 */
export default function Row({
    icon: Icon,
    iconColor = colors.accent,
    title,
    badge,
    subtitle,
    onPress,
    trailing = onPress && chevron,
    children,
    ...props
}) {
    const content = (
        <>
            {Icon && <Icon size={size.icon} color={iconColor} />}
            <View style={styles.words}>
                <View style={styles.heading}>
                    <Text style={styles.title}>{title}</Text>
                    {badge}
                </View>
                {subtitle ? <Text style={type.note}>{subtitle}</Text> : null}
                {children}
            </View>
            {trailing && <View>{trailing}</View>}
        </>
    );
    if (!onPress) return <View style={styles.row}>{content}</View>;
    return (
        <Touchable role="button" style={styles.row} onPress={onPress} {...props}>
            {content}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.lg,
        minHeight: 52,
        paddingHorizontal: space.lg,
        paddingVertical: space.md,
    },
    words: { flex: 1 },
    heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
    title: { ...type.body, flexShrink: 1, minWidth: 0 },
});
