import Baby from 'lucide-react-native/icons/baby';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import Server from 'lucide-react-native/icons/server';
import ShieldBan from 'lucide-react-native/icons/shield-ban';

import { PRESETS } from '~/dns/presets';

const presetNamed = name => PRESETS.find(preset => preset.name === name);

const PURPOSES = [
    { title: 'Just privacy', icon: EyeOff, resolver: PRESETS[0] },
    { title: 'Block dangerous sites', icon: ShieldBan, resolver: presetNamed('Quad9') },
    { title: 'Block ads', icon: MegaphoneOff, resolver: presetNamed('AdGuard DNS') },
    {
        title: 'For a child',
        icon: Baby,
        resolver: presetNamed('AdGuard Family'),
        note: 'It blocks adult sites and ads, and turns Safe Search on. Whoever holds the phone can turn it off.',
    },
];

/** What Onboarding offers. A resolver that the phone has already is always among them, so that staying on it is a choice. */
export function purposesWith(current) {
    if (PURPOSES.some(({ resolver }) => resolver.id === current.id)) return PURPOSES;
    return [{ title: 'What this phone has now', icon: Server, resolver: current }, ...PURPOSES];
}
