import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';

import Banner from '~/components/Banner';
import { toastFailure } from '~/global/toast';
import { trustCurrentWifi } from '~/store/actions/trustWifi';
import { selectCapabilities, selectNetwork, selectOs, selectSettings } from '~/store/selectors';

/** Offers to trust this Wi-Fi, which is how a phone uses a server that only exists there, such as a Pi-hole. */
export default function LocalServerNotice() {
    const dispatch = useDispatch();
    const { navigate } = useNavigation();
    const { type, ssid, location } = useSelector(selectNetwork);
    const { excludeSsids } = useSelector(selectSettings);
    const { followsRules } = useSelector(selectCapabilities);
    const { setupDone } = useSelector(selectOs);
    const [failed, setFailed] = useState(false);

    const openRules = { label: 'Open Rules', kind: 'tonal', onPress: () => navigate('Rules') };

    function trust() {
        dispatch(trustCurrentWifi()).catch(error => {
            setFailed(true);
            toastFailure(error);
        });
    }

    if (!excludeSsids.includes(ssid)) {
        return (
            <Banner
                tone="neutral"
                title="This server is on a local network"
                message="It cannot be reached from anywhere else. If its Wi-Fi already uses it for DNS, trust that Wi-Fi instead. The phone then uses this server there, and stays protected elsewhere."
                actions={[
                    type === 'wifi' && !failed ? { label: 'Trust this Wi-Fi', kind: 'tonal', onPress: trust } : openRules,
                ]}
            />
        );
    }
    if (followsRules || (setupDone && location === 'granted')) {
        return (
            <Banner
                tone="good"
                title={`“${ssid}” is trusted`}
                message="On this Wi-Fi the phone uses the network’s own DNS, so you need not add this resolver."
            />
        );
    }
    const missing = setupDone ? 'location “all the time”, to read Wi-Fi names in the background' : 'the one-tap permission';
    return (
        <Banner
            title="One step is left"
            message={`“${ssid}” is on the trusted list. For that to apply, Sotto needs ${missing}.`}
            actions={[openRules]}
        />
    );
}
