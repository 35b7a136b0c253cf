import { useRef } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';

import Button from '~/components/Button';
import Card from '~/components/Card';
import Row from '~/components/Row';
import Screen from '~/components/Screen';
import { space, type } from '~/global/theme';
import { selectActiveResolver } from '~/store/selectors';
import { TOOLS } from '~/tools/table';

import Contenders from './Contenders';
import Findings from './Findings';
import { TOOL_ICONS } from './icons';
import ToolForm from './ToolForm';
import UseFastest from './UseFastest';
import useToolRun from './useToolRun';

/** A tool that takes input keeps its form at the top, with the findings beneath it. */
function FormFirst({ tool, about, run, onRun }) {
    const page = useRef(null);
    const { height } = useWindowDimensions();
    const error = run.failure?.code === 'invalid' && run.failure.message;

    // On a small phone the form leaves no room for the answer.
    function reveal({ nativeEvent: { layout } }) {
        if (layout.y > height / 2) page.current.scrollTo({ y: layout.y - height / 8 });
    }

    return (
        <Screen ref={page}>
            <ToolForm field={TOOLS[tool].field} hint={about} error={error} running={run.running} onRun={onRun} />
            {(run.report || run.failure) && !error && (
                <View style={styles.findings} onLayout={reveal}>
                    <Findings {...run} />
                </View>
            )}
        </Screen>
    );
}

/** A tool that takes none introduces itself, and its findings then take the introduction's place. */
function FindingsFirst({ tool, about, run, onRun }) {
    const found = run.partial || run.report;
    return (
        <Screen>
            {!found && (
                <Card>
                    <Row icon={TOOL_ICONS[tool]} title={TOOLS[tool].summary} subtitle={about} />
                </Card>
            )}
            <Findings {...run} />
            {tool === 'benchmark' && run.report && <UseFastest result={run.report.result} />}
            <Button kind={found ? 'tonal' : 'filled'} loading={run.running} onPress={() => onRun()}>
                {run.report ? 'Run again' : 'Run'}
            </Button>
            {found && <Text style={type.note}>{about}</Text>}
            {tool === 'benchmark' && <Contenders />}
        </Screen>
    );
}

export default function Tool({ route }) {
    const { tool } = route.params;
    const [run, start] = useToolRun(tool);
    const resolver = useSelector(selectActiveResolver);
    const Layout = TOOLS[tool].field ? FormFirst : FindingsFirst;
    return <Layout tool={tool} about={TOOLS[tool].about(resolver.name)} run={run} onRun={start} />;
}

const styles = StyleSheet.create({ findings: { gap: space.lg } });
