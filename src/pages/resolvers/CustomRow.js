import { memo, useEffect, useRef } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedReaction, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { cardRowStyle } from '~/components/Card';
import IconButton from '~/components/IconButton';
import Touchable from '~/components/Touchable';
import { colors, size, space, tones, type } from '~/global/theme';

import ResolverRow from './ResolverRow';

/** The buttons behind a row. Swipeable tells only them how far the row has moved, so they copy that to `offset`. */
function SwipeActions({ name, actions, open, translation, offset, onClose }) {
    useAnimatedReaction(
        () => translation.get(),
        moved => offset.set(moved),
    );

    return (
        <View aria-hidden={!open} style={styles.actions}>
            {actions.map(({ label, icon: Icon, tone, run }) => (
                <Touchable
                    key={label}
                    role="button"
                    aria-label={`${label} ${name}`}
                    disabled={!open}
                    style={[styles.action, { backgroundColor: tones[tone].wash }]}
                    onPress={() => {
                        onClose();
                        run();
                    }}
                >
                    <>
                        <Icon size={size.icon} color={tones[tone].ink} />
                        <Text style={[type.label, { color: tones[tone].ink }]}>{label}</Text>
                    </>
                </Touchable>
            ))}
        </View>
    );
}

/**
 * A custom resolver. Edit and Delete lie behind it, reached by a swipe, by its button or as screen reader actions. The list
 * holds the id of the one row that is `open`, and `setOpenId` is that state's setter.
 */
function CustomRow({ resolver, first, last, open, setOpenId, onDelete }) {
    const { navigate } = useNavigation();
    const swipeable = useRef(null);
    const offset = useSharedValue(0);
    // The row's background slides away, and its text moves back by as much, so that the name stays in view.
    const keepStill = useAnimatedStyle(() => ({ transform: [{ translateX: -offset.get() }] }));

    useEffect(() => {
        const row = swipeable.current;
        return open ? () => row.close() : undefined;
    }, [open]);

    const actions = [
        { label: 'Edit', icon: Pencil, tone: 'good', run: () => navigate('ResolverForm', { id: resolver.id }) },
        { label: 'Delete', icon: Trash, tone: 'bad', run: () => onDelete(resolver) },
    ];

    return (
        <Swipeable
            ref={swipeable}
            containerStyle={cardRowStyle({ first, last })}
            childrenContainerStyle={styles.face}
            overshootRight={false}
            renderRightActions={(progress, translation, { close }) => (
                <SwipeActions
                    name={resolver.name}
                    actions={actions}
                    open={open}
                    translation={translation}
                    offset={offset}
                    onClose={close}
                />
            )}
            onSwipeableOpenStartDrag={() => setOpenId(resolver.id)}
            onSwipeableWillOpen={() => setOpenId(resolver.id)}
            onSwipeableClose={() => setOpenId(openId => (openId === resolver.id ? null : openId))}
        >
            <Animated.View style={[styles.content, keepStill]}>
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
            </Animated.View>
        </Swipeable>
    );
}

export default memo(CustomRow);

const styles = StyleSheet.create({
    face: { backgroundColor: colors.surface, overflow: 'hidden' },
    content: { flexDirection: 'row', alignItems: 'center' },
    fill: { flex: 1 },
    actions: { flexDirection: 'row' },
    action: { minWidth: 64, alignItems: 'center', justifyContent: 'center', gap: space.xs, paddingHorizontal: space.sm },
});
