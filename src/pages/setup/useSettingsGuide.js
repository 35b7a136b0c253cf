import { useDispatch, useSelector } from 'react-redux';

import { copyText } from '~/global/clipboard';
import { openSettings } from '~/store/actions/permissions';
import { openSettingsToPaste, openSettingsToSelect } from '~/store/actions/setup';
import { selectActiveEndpoint, selectActiveResolver, selectOs } from '~/store/selectors';

import { selectInSettings, turnOffByHand, turnOnByHand } from './guides';

/**
 * What the user has to do in the phone's Settings, and the button that opens them.
 *
 * @returns {import('./guides').Guide & { label: string, open: () => Promise<void> }}
 */
export default function useSettingsGuide(turningOff) {
    const dispatch = useDispatch();
    const os = useSelector(selectOs);
    const { name } = useSelector(selectActiveResolver);
    const { serverName } = useSelector(selectActiveEndpoint);

    async function copyAndOpen() {
        await copyText(serverName);
        await dispatch(openSettingsToPaste());
    }

    const label = 'Open Settings';
    if (!os.capabilities.needsGrant) return { ...selectInSettings(os), label, open: () => dispatch(openSettingsToSelect()) };
    if (turningOff) return { ...turnOffByHand(os.inUse?.name ?? name), label, open: () => dispatch(openSettings('dns')) };
    return { ...turnOnByHand(os, name, serverName), label: 'Copy and open Settings', open: copyAndOpen };
}
