import { useState } from 'react';
import { useStore } from 'react-redux';

import { fromToolRun, requestToRepeat } from '~/tools/report/toolRun';
import { TOOLS } from '~/tools/table';

import Benchmark from './Benchmark';
import FormTool from './FormTool';
import OneTapTool from './OneTapTool';
import ResolverTest from './ResolverTest';

/** With `repeatId`, it repeats that run from History. A link cannot know such an id, and so cannot start a run. */
export default function Tool({ route }) {
    const { tool, repeatId } = route.params;
    const store = useStore();
    const [firstRequest] = useState(() => {
        const past = store.getState().history.find(({ id }) => id === repeatId);
        return past && requestToRepeat(fromToolRun(past));
    });

    if (tool === 'benchmark') return <Benchmark firstRequest={firstRequest} />;
    if (tool === 'resolverTest') return <ResolverTest firstRequest={firstRequest} />;
    const Layout = TOOLS[tool].field ? FormTool : OneTapTool;
    return <Layout key={tool} tool={tool} firstRequest={firstRequest} />;
}
