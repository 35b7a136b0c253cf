import { FlatList, StyleSheet } from 'react-native';
import Check from 'lucide-react-native/icons/check';
import { Dialog } from 'react-native-paper';

import Button from '~/components/Button';
import Row from '~/components/Row';
import TitledDialog from '~/components/TitledDialog';
import { colors, size, space } from '~/global/theme';

/** Picks one of many `options`, each `{ id, title, subtitle?, badge? }`. */
export default function PickerDialog({ title, options, value, onPick, onClose }) {
    function renderOption({ item: { id, ...words } }) {
        const checked = id === value;
        const pick = () => {
            onClose();
            onPick(id);
        };
        const tick = checked ? <Check size={size.icon} color={colors.accent} /> : null;
        return <Row role="radio" aria-checked={checked} trailing={tick} onPress={pick} {...words} />;
    }

    return (
        <TitledDialog visible onDismiss={onClose} title={title}>
            <Dialog.ScrollArea style={styles.list}>
                <FlatList role="radiogroup" aria-label={title} data={options} renderItem={renderOption} />
            </Dialog.ScrollArea>
            <Dialog.Actions style={styles.actions}>
                <Button kind="text" onPress={onClose}>
                    Cancel
                </Button>
            </Dialog.Actions>
        </TitledDialog>
    );
}

const styles = StyleSheet.create({
    list: { marginBottom: space.sm, paddingHorizontal: space.sm },
    actions: { paddingBottom: space.sm },
});
