import { useState } from 'react';
import { useSelector } from 'react-redux';

import Banner from '~/components/Banner';
import { selectDesired, selectOs, selectWaitsOnUser } from '~/store/selectors';

/** Finishing the steps does not turn protection on. From then until the first tap, this says so on Home. */
export default function SetupDoneNotice() {
    const { setupDone } = useSelector(selectOs);
    const isOff = useSelector(state => !selectDesired(state).enabled && !selectWaitsOnUser(state));
    const [neededSetup, setNeededSetup] = useState(false);

    const awaitsTap = isOff && (neededSetup || !setupDone);
    if (awaitsTap !== neededSetup) setNeededSetup(awaitsTap);

    if (!awaitsTap || !setupDone) return null;
    return <Banner tone="good" title="Set-up is done" message="One tap is left: tap the switch to turn protection on." />;
}
