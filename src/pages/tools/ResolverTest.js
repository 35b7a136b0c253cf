import { useState } from 'react';

import Screen from '~/components/Screen';
import StatusLine from '~/pages/home/StatusLine';

import Remedies from './Remedies';
import RunPanel from './RunPanel';
import useToolRun from './useToolRun';

/** A remedy makes this tool's result out of date, so the status takes its place until there is a new one. */
export default function ResolverTest({ firstRequest }) {
    const { run, start, clear } = useToolRun(firstRequest);
    const [remedyUsed, setRemedyUsed] = useState(false);

    function replaceResult() {
        clear();
        setRemedyUsed(true);
    }

    return (
        <Screen>
            {remedyUsed && !run.report && <StatusLine />}
            <RunPanel tool="resolverTest" run={run} onRun={start}>
                {run.report?.result.outcome !== 'ok' && <Remedies offerTurnOn onUse={replaceResult} />}
            </RunPanel>
        </Screen>
    );
}
