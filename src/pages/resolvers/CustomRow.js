import { memo, useRef, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { TouchableRipple } from 'react-native-paper';

import IconButton from '~/components/IconButton';
import { colors, radius, size, space, tones, type } from '~/global/theme';

import ResolverRow from './ResolverRow';

function SwipeAction({ icon: Icon, label, tone, ...props }) {
    const { ink, wash } = tones[tone];
    return (
        <TouchableRipple role="button" style={[styles.action, { backgroundColor: wash }]} {...props}>
            <>
                <Icon size={size.icon} color={ink} />
                <Text style={[type.label, { color: ink }]}>{label}</Text>
            </>
        </TouchableRipple>
    );
}

/** A custom resolver. Edit and Delete lie behind it, reached by a swipe, by its button or as screen reader actions. */
function CustomRow({ resolver, first, last, onDelete }) {
    const { navigate } = useNavigation();
    const swipeable = useRef(null);
    const [open, setOpen] = useState(false);

    const actions = [
        { label: 'Edit', icon: Pencil, tone: 'good', run: () => navigate('ResolverForm', { id: resolver.id }) },
        { label: 'Delete', icon: Trash, tone: 'bad', run: () => onDelete(resolver) },
    ];

    const renderActions = (progress, translation, { close }) => (
        <View aria-hidden={!open} style={styles.actions}>
            {actions.map(({ run, ...action }) => (
                <SwipeAction
                    key={action.label}
                    {...action}
                    aria-label={`${action.label} ${resolver.name}`}
                    disabled={!open}
                    onPress={() => {
                        close();
                        run();
                    }}
                />
            ))}
        </View>
    );

    return (
        <Swipeable
            ref={swipeable}
            containerStyle={[first ? styles.first : styles.divided, last && styles.last]}
            childrenContainerStyle={styles.face}
            overshootRight={false}
            renderRightActions={renderActions}
            onSwipeableOpenStartDrag={() => setOpen(true)}
            onSwipeableWillOpen={() => setOpen(true)}
            onSwipeableClose={() => setOpen(false)}
        >
            <View style={styles.fill}>
                <ResolverRow
                    resolver={resolver}
                    // The end of a swipe would otherwise count as a tap, and switch resolver.
                    disabled={open}
                    accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
                    onAccessibilityAction={event =>
                        actions.find(({ label }) => label === event.nativeEvent.actionName).run()
                    }
                />
            </View>
            <IconButton
                icon={EllipsisVertical}
                label={`Actions for ${resolver.name}`}
                color={colors.muted}
                aria-expanded={open}
                disabled={open}
                onPress={() => swipeable.current.openRight()}
            />
        </Swipeable>
    );
}

export default memo(CustomRow);

const styles = StyleSheet.create({
    first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
    last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
    divided: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.raised },
    face: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.surface },
    fill: { flex: 1 },
    actions: { flexDirection: 'row' },
    action: { minWidth: 72, alignItems: 'center', justifyContent: 'center', gap: space.xs, paddingHorizontal: space.sm },
});
