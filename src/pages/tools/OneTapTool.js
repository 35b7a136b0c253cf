import Screen from '~/components/Screen';

import RunPanel from './RunPanel';
import useToolRun from './useToolRun';

export default function OneTapTool({ tool, firstRequest }) {
    const { run, start } = useToolRun(firstRequest);
    return (
        <Screen>
            <RunPanel tool={tool} run={run} onRun={start} />
        </Screen>
    );
}
