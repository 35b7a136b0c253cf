import { StyleSheet, View } from 'react-native';
import Plus from 'lucide-react-native/icons/plus';

import Button from '~/components/Button';
import Field from '~/components/Field';
import { addTyped } from '~/dns/input/rulesDraft';
import { space } from '~/global/theme';

/**
 * The field that adds to a list, above Add and an optional second `action`. Other props go to the field.
 *
 * @param {import('~/dns/input/rulesDraft').ListKind} props.kind
 * @param {import('~/dns/input/rulesDraft').ListDraft} props.list
 * @param {(update: Function) => void} props.onChange Is given a function from the list to its next value.
 */
export default function ListField({ kind, list, action, onChange, ...props }) {
    const add = () => onChange(latest => addTyped(kind, latest));
    return (
        <>
            <Field
                value={list.typed}
                onChangeText={typed => onChange(({ items }) => ({ items, typed }))}
                onSubmitEditing={() => list.typed && add()}
                returnKeyType="done"
                {...props}
            />
            <View style={styles.buttons}>
                <Button kind="tonal" icon={Plus} style={styles.button} onPress={add}>
                    Add
                </Button>
                {action && <Button kind="tonal" style={styles.button} {...action} />}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    button: { flexGrow: 1 },
});
