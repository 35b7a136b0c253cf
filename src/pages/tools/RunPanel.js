import { Text } from 'react-native';
import { useSelector } from 'react-redux';

import Button from '~/components/Button';
import Card from '~/components/Card';
import Row from '~/components/Row';
import { type } from '~/global/theme';
import { selectActiveResolver } from '~/store/selectors';
import { TOOLS } from '~/tools/table';

import Findings from './Findings';
import { TOOL_ICONS } from './icons';

/**
 * A tool that takes no input introduces itself, and its findings then take the introduction's place. Once there is a result,
 * children go beneath its summary.
 */
export default function RunPanel({ tool, run, onRun, children }) {
    const about = TOOLS[tool].about(useSelector(selectActiveResolver).name);
    const found = run.partial || run.report;
    return (
        <>
            {!found && (
                <Card>
                    <Row icon={TOOL_ICONS[tool]} title={TOOLS[tool].summary} subtitle={about} />
                </Card>
            )}
            <Findings {...run}>{children}</Findings>
            <Button kind={found ? 'tonal' : 'filled'} loading={run.running} onPress={() => onRun({ tool })}>
                {run.report ? 'Run again' : 'Run'}
            </Button>
            {found && <Text style={type.note}>{about}</Text>}
        </>
    );
}
