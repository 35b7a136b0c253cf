import { useRef, useState } from 'react';
import { FlatList, StyleSheet, Text, View } from 'react-native';
import { createSelector } from '@reduxjs/toolkit';
import Plus from 'lucide-react-native/icons/plus';
import { FAB } from 'react-native-paper';
import { useSelector } from 'react-redux';

import Dock from '~/components/Dock';
import { singleTap } from '~/components/DoubleTapGuard';
import { useColumnStyle } from '~/components/Screen';
import Section from '~/components/Section';
import { MAX_RESOLVERS, TOO_MANY_RESOLVERS } from '~/dns/schema';
import { space, type } from '~/global/theme';
import { toastFailure } from '~/global/toast';
import StatusLine from '~/pages/home/StatusLine';
import { selectCustomResolvers } from '~/store/selectors';

import CustomRow from './CustomRow';
import DeleteDialog from './DeleteDialog';
import Presets from './Presets';

const FAB_SIZE = 56;

const selectNewestFirst = createSelector([selectCustomResolvers], custom => [...custom].reverse());

const plusIcon = ({ size, color }) => <Plus size={size} color={color} />;

function Header() {
    return (
        <View style={styles.header}>
            <Presets />
            <Section title="Custom" />
        </View>
    );
}

export default function Resolvers({ navigation }) {
    const column = useColumnStyle();
    const custom = useSelector(selectNewestFirst);
    const [deleting, setDeleting] = useState(null);
    const [openId, setOpenId] = useState(null);
    const [countBeforeAdding, setCountBeforeAdding] = useState(null);
    const list = useRef(null);

    const added = countBeforeAdding !== null && custom.length > countBeforeAdding;

    function add() {
        // The store holds the limit. Saying so here saves filling in a form for nothing.
        if (custom.length >= MAX_RESOLVERS) return toastFailure({ message: TOO_MANY_RESOLVERS });
        setCountBeforeAdding(custom.length);
        navigation.navigate('ResolverForm');
    }

    /** The presets fill a phone's screen, so a resolver that was just added would be out of sight. */
    function revealAdded() {
        if (!added) return;
        // The list learns where its rows are just after it learns its size.
        setTimeout(() => {
            list.current?.scrollToIndex({ index: 0, viewPosition: 0.5, animated: false });
            setCountBeforeAdding(null);
        });
    }

    return (
        <>
            <View style={styles.fill}>
                <FlatList
                    ref={list}
                    data={custom}
                    renderItem={({ item, index }) => (
                        <CustomRow
                            resolver={item}
                            first={index === 0}
                            last={index === custom.length - 1}
                            open={item.id === openId}
                            setOpenId={setOpenId}
                            onDelete={setDeleting}
                        />
                    )}
                    ListHeaderComponent={Header}
                    ListEmptyComponent={<Text style={type.note}>No custom resolvers yet.</Text>}
                    contentContainerStyle={[column, styles.list]}
                    onContentSizeChange={revealAdded}
                    // The presets fill a phone's screen, so the rows below them can wait until it has opened.
                    initialNumToRender={added ? 1 : 0}
                    windowSize={5}
                />
                <View style={[column, styles.corner]}>
                    <FAB icon={plusIcon} accessibilityLabel="Add resolver" customSize={FAB_SIZE} onPress={singleTap(add)} />
                </View>
            </View>
            <Dock>
                <StatusLine />
            </Dock>
            {deleting && <DeleteDialog resolver={deleting} onClose={() => setDeleting(null)} />}
        </>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    header: { gap: space.lg, marginBottom: space.sm },
    list: { paddingBottom: FAB_SIZE + 2 * space.lg },
    corner: { position: 'absolute', bottom: 0, alignItems: 'flex-end', paddingBottom: space.lg, pointerEvents: 'box-none' },
});
