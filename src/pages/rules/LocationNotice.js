import { useDispatch, useSelector } from 'react-redux';

import Banner from '~/components/Banner';
import { locationNeed } from '~/dns/rules/needs';
import { NAME_UNAVAILABLE } from '~/dns/rules/wording';
import { toastFailure } from '~/global/toast';
import { openSettings, requestLocation } from '~/store/actions/permissions';
import { selectNetwork, selectOs } from '~/store/selectors';

const ALLOW = { label: 'Allow location', thunk: requestLocation };
const OPEN = { label: 'Open Settings', thunk: () => openSettings('app') };
const WHY = 'Reading a Wi-Fi name needs the location permission. Sotto never reads where you are.';

const NOTICES = {
    undetermined: { title: NAME_UNAVAILABLE, cause: WHY, remedies: [ALLOW] },
    denied: { title: NAME_UNAVAILABLE, cause: WHY, remedies: [OPEN] },
    withheld: { title: NAME_UNAVAILABLE, cause: 'Turn location on, and let Sotto use precise location.', remedies: [OPEN] },
    foreground: {
        title: 'Allow location “all the time”',
        cause: 'Otherwise Sotto cannot read Wi-Fi names while it is closed.',
        remedies: [ALLOW, OPEN],
    },
};

function meanwhile({ ruleMode }, os, need) {
    if (!os.capabilities.followsRules) return 'Until then, protection applies on every Wi-Fi whose name it cannot read.';
    if (need === 'denied' && ruleMode === 'ssids')
        return 'Without it, protection applies on every Wi-Fi that you do not trust.';
    return 'The phone follows your lists either way.';
}

/** Asks for location when these settings need Wi-Fi names that Sotto cannot read. */
export default function LocationNotice({ settings }) {
    const dispatch = useDispatch();
    const os = useSelector(selectOs);
    const need = locationNeed(settings, os, useSelector(selectNetwork));
    if (!need) return null;

    const { title, cause, remedies } = NOTICES[need];
    const actions = remedies.map(({ label, thunk }) => ({
        label,
        kind: 'tonal',
        onPress: () => dispatch(thunk()).catch(toastFailure),
    }));
    return <Banner title={title} message={`${cause} ${meanwhile(settings, os, need)}`} actions={actions} />;
}
