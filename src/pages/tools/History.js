import { memo } from 'react';
import { Text } from 'react-native';
import Clock from 'lucide-react-native/icons/clock';
import { useSelector } from 'react-redux';

import Badge from '~/components/Badge';
import Button from '~/components/Button';
import EmptyState from '~/components/EmptyState';
import Row from '~/components/Row';
import Screen from '~/components/Screen';
import { type } from '~/global/theme';
import { HISTORY_LENGTH } from '~/store/reducers/history';
import { TOOLS } from '~/tools/table';

import CardList from './CardList';
import { formatWhen } from './formatWhen';
import { TOOL_ICONS } from './icons';
import { OUTCOMES } from './outcomes';

const KEPT = `The last ${HISTORY_LENGTH} results are kept here, on this phone only.`;

const Entry = memo(function Entry({ run, navigation }) {
    const { tone, word } = OUTCOMES[run.outcome];
    return (
        <Row
            icon={TOOL_ICONS[run.tool]}
            title={TOOLS[run.tool].name}
            badge={<Badge tone={tone}>{word}</Badge>}
            trailing={null}
            onPress={() => navigation.navigate('PastRun', { id: run.id, tool: run.tool })}
        >
            <Text style={type.note} numberOfLines={2}>
                {run.input || run.headline}
            </Text>
            <Text style={type.note}>{formatWhen(run.at)}</Text>
        </Row>
    );
});

export default function History({ navigation }) {
    const history = useSelector(state => state.history);
    if (history.length === 0) {
        return (
            <Screen>
                <EmptyState icon={Clock} title="No results yet" message={KEPT}>
                    <Button onPress={() => navigation.popTo('Tools')}>Choose a tool</Button>
                </EmptyState>
            </Screen>
        );
    }
    return (
        <CardList
            data={history}
            renderRow={run => <Entry run={run} navigation={navigation} />}
            // The screen starts to slide in with the newest run, and the list draws the others while it does.
            initialNumToRender={1}
            footer={<Text style={type.note}>{KEPT} You can clear them in Settings.</Text>}
        />
    );
}
