import { useEffect } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { useDispatch } from 'react-redux';

import Screen from '~/components/Screen';
import Touchable from '~/components/Touchable';
import { colors, radius, space, type } from '~/global/theme';
import { domainEntered } from '~/store/reducers/tools';
import { TOOLS } from '~/tools/table';

import { TOOL_ICONS } from './icons';

/** Past this, a name such as "WHOIS/RDAP" no longer fits half of a small phone. */
const LARGEST_TEXT_FOR_TWO_COLUMNS = 1.25;

function ToolCard({ tool, onPress }) {
    const { fontScale } = useWindowDimensions();
    const { name, summary } = TOOLS[tool];
    const Icon = TOOL_ICONS[tool];
    return (
        <Touchable
            role="button"
            borderless
            style={[styles.card, fontScale > LARGEST_TEXT_FOR_TWO_COLUMNS && styles.wide]}
            onPress={onPress}
        >
            <View style={styles.content}>
                <Icon size={24} color={colors.accent} />
                <Text style={styles.name}>{name}</Text>
                <Text style={type.note}>{summary}</Text>
            </View>
        </Touchable>
    );
}

export default function Tools({ navigation }) {
    const dispatch = useDispatch();
    // A domain carries from one tool to the next only until the user leaves the tools.
    useEffect(() => () => void dispatch(domainEntered('')), [dispatch]);

    return (
        <Screen>
            <View style={styles.grid}>
                {Object.keys(TOOLS).map(tool => (
                    <ToolCard key={tool} tool={tool} onPress={() => navigation.navigate('Tool', { tool })} />
                ))}
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
    card: { flexGrow: 1, flexBasis: '40%', borderRadius: radius.card, backgroundColor: colors.surface },
    wide: { flexBasis: '100%' },
    content: { minHeight: 128, padding: space.lg, paddingRight: space.sm },
    name: { ...type.body, marginTop: space.md },
});
