import Screen from '~/components/Screen';

import Remedies from './Remedies';
import RunPanel from './RunPanel';
import useToolRun from './useToolRun';

export default function OneTapTool({ tool, firstRequest }) {
    const { run, start } = useToolRun(firstRequest);
    const remedies = tool === 'hijackDetector' && <Remedies finding={run.report?.result.finding} />;
    return (
        <Screen>
            <RunPanel tool={tool} run={run} onRun={start}>
                {remedies}
            </RunPanel>
        </Screen>
    );
}
