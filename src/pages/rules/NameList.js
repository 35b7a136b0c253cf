import { StyleSheet, View } from 'react-native';
import Plus from 'lucide-react-native/icons/plus';
import Wifi from 'lucide-react-native/icons/wifi';
import X from 'lucide-react-native/icons/x';
import { useDispatch } from 'react-redux';

import Button from '~/components/Button';
import Card from '~/components/Card';
import Field from '~/components/Field';
import IconButton from '~/components/IconButton';
import Row from '~/components/Row';
import Section from '~/components/Section';
import { addName } from '~/dns/input/rulesDraft';
import { NAME_UNAVAILABLE } from '~/dns/rules/wording';
import { colors, space } from '~/global/theme';
import { toastFailure } from '~/global/toast';
import { identifyNetwork } from '~/store/actions/rules';

const UNREAD = `${NAME_UNAVAILABLE}. Type the name, or allow location for Sotto in Settings.`;
const NOT_ON_WIFI = 'This phone is not on Wi-Fi. Type the name instead.';

/** A space at either end counts in a match but cannot be seen, and keyboards add one unasked. */
function spaceNote(name) {
    if (name.endsWith(' ')) return 'Ends with a space';
    return name.startsWith(' ') ? 'Starts with a space' : null;
}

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

    const remove = name => onChange(({ names, typed }) => ({ names: names.filter(each => each !== name), typed }));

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
                {list.names.length > 0 && (
                    <Card>
                        {[...list.names].reverse().map(name => (
                            <Row
                                key={name}
                                title={name}
                                subtitle={spaceNote(name)}
                                trailing={
                                    <View style={styles.remove}>
                                        <IconButton
                                            icon={X}
                                            label={`Remove “${name}”`}
                                            color={colors.muted}
                                            onPress={() => remove(name)}
                                        />
                                    </View>
                                }
                            />
                        ))}
                    </Card>
                )}
            </Section>
        </View>
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    button: { flexGrow: 1 },
    remove: { margin: -space.sm },
});
