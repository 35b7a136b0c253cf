import { FlatList, StyleSheet } from 'react-native';
import Check from 'lucide-react-native/icons/check';
import { Dialog, Portal } from 'react-native-paper';

import Button from '~/components/Button';
import Row from '~/components/Row';
import useDialogStyle from '~/components/useDialogStyle';
import { colors, size, space, type } from '~/global/theme';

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
        <Portal>
            <Dialog visible onDismiss={onClose} style={useDialogStyle()}>
                <Dialog.Title style={type.title}>{title}</Dialog.Title>
                <Dialog.ScrollArea style={styles.list}>
                    <FlatList role="radiogroup" aria-label={title} data={options} renderItem={renderOption} />
                </Dialog.ScrollArea>
                <Dialog.Actions style={styles.actions}>
                    <Button kind="text" onPress={onClose}>
                        Cancel
                    </Button>
                </Dialog.Actions>
            </Dialog>
        </Portal>
    );
}

const styles = StyleSheet.create({
    list: { marginBottom: space.sm, paddingHorizontal: space.sm },
    actions: { paddingBottom: space.sm },
});
