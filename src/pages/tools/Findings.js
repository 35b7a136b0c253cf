import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import Banner from '~/components/Banner';

import Report from './Report';
import Sections from './Sections';

function wordFailure({ code, message }) {
    if (code === 'no_network') return { title: message, message: 'Connect to Wi-Fi or cellular, then run it again.' };
    return { title: 'No result', message };
}

/** What a run has to show so far. A screen reader is told when it ends. */
export default function Findings({ partial, report, concealed, failure }) {
    const ending = report?.result.headline ?? failure?.message;
    useEffect(() => {
        if (ending) AccessibilityInfo.announceForAccessibility(ending);
    }, [ending]);

    if (failure) return <Banner tone="bad" {...wordFailure(failure)} />;
    if (report) return <Report report={report} concealed={concealed} />;
    return partial ? <Sections sections={partial.sections} /> : null;
}
