import { useState } from 'react';
import { Text, View } from 'react-native';
import Wifi from 'lucide-react-native/icons/wifi';
import { useDispatch, useSelector } from 'react-redux';

import Banner from '~/components/Banner';
import Button from '~/components/Button';
import Section from '~/components/Section';
import { addWifiName, WIFI_LIST } from '~/dns/input/rulesDraft';
import { findLookAlike } from '~/dns/rules/lookAlike';
import { NAME_UNAVAILABLE } from '~/dns/rules/wording';
import { type } from '~/global/theme';
import { toastFailure } from '~/global/toast';
import { identifyNetwork } from '~/store/actions/rules';
import { selectNetwork } from '~/store/selectors';

import ListedItems from './ListedItems';
import ListField from './ListField';
import useAllowLocation from './useAllowLocation';

const NEEDS_LOCATION = `${NAME_UNAVAILABLE}. Type the name, or allow location for Sotto.`;

function noNameError(network) {
    if (network.type !== 'wifi') return 'This phone is not on Wi-Fi. Type the name instead.';
    if (network.ssid === null) return NEEDS_LOCATION;
}

/** A space at either end counts in a match but cannot be seen, and keyboards add one unasked. */
function spaceNote(name) {
    if (name.endsWith(' ')) return 'Ends with a space';
    return name.startsWith(' ') ? 'Starts with a space' : null;
}

/** Edits one list of Wi-Fi names. `onChange` is given a function from the list to its next value. */
export default function WifiList({ ref, title, note, list, error, onChange }) {
    const dispatch = useDispatch();
    const network = useSelector(selectNetwork);
    // The list as it was when "Add current network" found no name. That error lasts until the list changes or a name appears.
    const [listWithNoName, setListWithNoName] = useState(null);
    const nameError = listWithNoName === list && noNameError(network);
    const allowLocation = useAllowLocation();
    const lookAlike = findLookAlike([list.typed, ...list.items], network.ssid);

    async function addCurrent() {
        const { ssid } = await dispatch(identifyNetwork());
        if (ssid === null) setListWithNoName(list);
        else onChange(latest => addWifiName(latest, ssid));
    }

    return (
        <View ref={ref} collapsable={false} role="group" aria-label={title}>
            <Section title={title}>
                {note && <Text style={type.note}>{note}</Text>}
                <ListField
                    kind={WIFI_LIST}
                    list={list}
                    label="Wi-Fi name"
                    hint="Capitals and spaces count."
                    error={nameError || error}
                    keyboardType="ascii-capable"
                    action={{ icon: Wifi, children: 'Add current network', onPress: () => addCurrent().catch(toastFailure) }}
                    onChange={onChange}
                />
                {nameError === NEEDS_LOCATION && (
                    <Button kind="text" onPress={allowLocation.onPress}>
                        {allowLocation.label}
                    </Button>
                )}
                {lookAlike !== undefined && (
                    <Banner
                        title="Did you mean the Wi-Fi that you are on?"
                        message={`“${lookAlike}” will not match it, because a capital, an accent, a space or a mark differs.`}
                        actions={[
                            {
                                label: `Use “${network.ssid}”`,
                                kind: 'tonal',
                                onPress: () => onChange(latest => addWifiName(latest, network.ssid, lookAlike)),
                            },
                        ]}
                    />
                )}
                <ListedItems items={list.items} noteFor={spaceNote} onChange={onChange} />
            </Section>
        </View>
    );
}
