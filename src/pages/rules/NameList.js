import { StyleSheet, View } from 'react-native';
import Plus from 'lucide-react-native/icons/plus';
import Wifi from 'lucide-react-native/icons/wifi';
import { useDispatch } from 'react-redux';

import Button from '~/components/Button';
import Field from '~/components/Field';
import Section from '~/components/Section';
import { addName } from '~/dns/input/rulesDraft';
import { NAME_UNAVAILABLE } from '~/dns/rules/wording';
import { space } from '~/global/theme';
import { toastFailure } from '~/global/toast';
import { identifyNetwork } from '~/store/actions/rules';

import ListedNames from './ListedNames';

const UNREAD = `${NAME_UNAVAILABLE}. Type the name, or allow location for Sotto in Settings.`;
const NOT_ON_WIFI = 'This phone is not on Wi-Fi. Type the name instead.';

function withTyped(list) {
    const { names, error } = addName(list.names, list.typed);
    return { names, error, typed: error ? list.typed : '' };
}

function withNetwork({ names, typed }, { type, ssid }) {
    if (ssid !== null) return { typed, ...addName(names, ssid) };
    return { names, typed, error: type === 'wifi' ? UNREAD : NOT_ON_WIFI };
}

/** Edits one `list` of `{ names, typed, error }`. `onChange` is given a function from the list to its next value. */
export default function NameList({ ref, title, note, list, onChange }) {
    const dispatch = useDispatch();

    async function addCurrent() {
        const network = await dispatch(identifyNetwork());
        onChange(latest => withNetwork(latest, network));
    }

    return (
        <View ref={ref} collapsable={false} role="group" aria-label={title}>
            <Section title={title} note={note}>
                <Field
                    label="Wi-Fi name"
                    hint="Capitals and spaces count."
                    value={list.typed}
                    error={list.error}
                    onChangeText={typed => onChange(({ names }) => ({ names, typed }))}
                    onSubmitEditing={() => list.typed && onChange(withTyped)}
                    keyboardType="ascii-capable"
                    returnKeyType="done"
                />
                <View style={styles.buttons}>
                    <Button kind="tonal" icon={Plus} style={styles.button} onPress={() => onChange(withTyped)}>
                        Add
                    </Button>
                    <Button kind="tonal" icon={Wifi} style={styles.button} onPress={() => addCurrent().catch(toastFailure)}>
                        Add current network
                    </Button>
                </View>
                {list.names.length > 0 && <ListedNames names={list.names} onChange={onChange} />}
            </Section>
        </View>
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    button: { flexGrow: 1 },
});
