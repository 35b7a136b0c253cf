import Banner from '~/components/Banner';
import useAnnouncement from '~/components/useAnnouncement';
import { isBug } from '~/dns/failure';

import Report from './Report';
import Sections from './Sections';

function describeFailure(failure) {
    // A bug's message is not fit to show, and might quote a resolver's address.
    if (isBug(failure)) return { title: 'Sotto ran into a bug', message: '“Copy log” in Settings has the details.' };
    const { code, message } = failure;
    if (code === 'no_network') return { title: message, message: 'Connect to Wi-Fi or cellular, then run it again.' };
    return { title: 'No result', message };
}

/** What a run has to show so far. A screen reader is told when it ends. Children go beneath a result's summary. */
export default function Findings({ partial, report, concealed, failure, children }) {
    const words = failure && describeFailure(failure);
    useAnnouncement(words ? `${words.title}. ${words.message}` : report?.result.headline);

    if (failure) return <Banner tone="bad" {...words} />;
    if (!report) return partial ? <Sections sections={partial.sections} /> : null;
    return (
        <Report report={report} concealed={concealed}>
            {children}
        </Report>
    );
}
