import { useRef, useState } from 'react';
import { FlatList, StyleSheet, Text, View } from 'react-native';
import { createSelector } from '@reduxjs/toolkit';
import Plus from 'lucide-react-native/icons/plus';
import { FAB } from 'react-native-paper';
import { useSelector } from 'react-redux';

import Dock from '~/components/Dock';
import { useColumnStyle } from '~/components/Screen';
import Section from '~/components/Section';
import { limitReachedReason } from '~/dns/input/resolverDraft';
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
    const [doomed, setDoomed] = useState(null);
    const list = useRef(null);
    const countBeforeAdding = useRef(Infinity);

    function add() {
        const reason = limitReachedReason(custom);
        if (reason) return toastFailure({ message: reason });
        countBeforeAdding.current = custom.length;
        navigation.navigate('ResolverForm');
    }

    /** The presets fill a phone's screen, so a resolver that was just added would be out of sight. */
    function revealAdded() {
        if (custom.length <= countBeforeAdding.current) return;
        countBeforeAdding.current = Infinity;
        // The list learns where its rows are just after it learns its size.
        setTimeout(() => list.current?.scrollToIndex({ index: 0, viewPosition: 0.5, animated: false }));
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
                            onDelete={setDoomed}
                        />
                    )}
                    ListHeaderComponent={Header}
                    ListEmptyComponent={<Text style={type.note}>No custom resolvers yet.</Text>}
                    contentContainerStyle={[column, styles.list]}
                    onContentSizeChange={revealAdded}
                    initialNumToRender={6}
                    windowSize={5}
                />
                <View style={[column, styles.corner]}>
                    <FAB icon={plusIcon} accessibilityLabel="Add resolver" customSize={FAB_SIZE} onPress={add} />
                </View>
            </View>
            <Dock>
                <StatusLine />
            </Dock>
            {doomed && <DeleteDialog resolver={doomed} onClose={() => setDoomed(null)} />}
        </>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    header: { gap: space.lg, marginBottom: space.sm },
    list: { paddingBottom: FAB_SIZE + 2 * space.lg },
    corner: { position: 'absolute', bottom: 0, alignItems: 'flex-end', paddingBottom: space.lg, pointerEvents: 'box-none' },
});
