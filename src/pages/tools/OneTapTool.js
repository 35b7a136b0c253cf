import Screen from '~/components/Screen';

import Remedies from './Remedies';
import RunPanel from './RunPanel';
import useToolRun from './useToolRun';

function remediesFor(tool, { outcome, finding }) {
    if (tool === 'resolverTest') return outcome !== 'ok' && <Remedies offerTurnOn />;
    const tampering = finding === 'tampering';
    return tool === 'hijackDetector' && <Remedies offerTurnOn={tampering} showStatus={tampering} />;
}

export default function OneTapTool({ tool, firstRequest }) {
    const { run, start } = useToolRun(firstRequest);
    return (
        <Screen>
            <RunPanel tool={tool} run={run} onRun={start}>
                {run.report && remediesFor(tool, run.report.result)}
            </RunPanel>
        </Screen>
    );
}
