import Screen from '~/components/Screen';

import Remedies from './Remedies';
import RunPanel from './RunPanel';
import useToolRun from './useToolRun';

export default function OneTapTool({ tool, firstRequest }) {
    const { run, start } = useToolRun(firstRequest);
    const tampering = run.report?.result.finding === 'tampering';
    const remedies = tool === 'hijackDetector' && <Remedies offerTurnOn={tampering} showStatus={tampering} />;
    return (
        <Screen>
            <RunPanel tool={tool} run={run} onRun={start}>
                {remedies}
            </RunPanel>
        </Screen>
    );
}
