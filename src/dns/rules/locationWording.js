import { locationNeed } from './needs';
import { NAME_UNAVAILABLE } from './wording';

const NEEDS_PERMISSION = 'Reading a Wi-Fi name needs the location permission. Sotto never reads where you are.';

const NEEDS = {
    undetermined: { title: NAME_UNAVAILABLE, cause: NEEDS_PERMISSION },
    denied: { title: NAME_UNAVAILABLE, cause: NEEDS_PERMISSION },
    withheld: { title: NAME_UNAVAILABLE, cause: 'Turn location on, and let Sotto use precise location.' },
    foreground: {
        title: 'Allow location “all the time”',
        cause: 'Otherwise Sotto cannot read Wi-Fi names while it is closed.',
    },
};

function effectOnRules({ ruleMode }, { followsRules }, need) {
    if (!followsRules) return 'Until it can read names, your rules include every Wi-Fi and trust none.';
    if (ruleMode === 'ssids' && need === 'denied') {
        return 'While location is refused, your rules include every Wi-Fi that you do not trust.';
    }
    if (ruleMode === 'ssids' && need === 'undetermined') {
        return 'For now iOS follows your lists by itself. If you refuse, your rules include every Wi-Fi that you do not trust.';
    }
    return 'iOS follows your lists by itself all the same.';
}

/**
 * Why Sotto cannot read the names that these rules need, and what the rules do meanwhile.
 *
 * @param {import('../status/judge').StatusInputs} inputs
 * @returns {{ title: string, message: string } | null}
 */
export function describeLocationNeed(settings, { os, network }) {
    const need = locationNeed(settings, os, network);
    if (!need || !os.setupDone) return null;
    const { title, cause } = NEEDS[need];
    return { title, message: `${cause} ${effectOnRules(settings, os.capabilities, need)}` };
}
