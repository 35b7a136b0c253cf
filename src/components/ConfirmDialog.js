import { ScrollView, StyleSheet, Text } from 'react-native';
import { Dialog } from 'react-native-paper';

import { colors, type } from '~/global/theme';

import Button from './Button';
import TitledDialog from './TitledDialog';

/** Asks before an act, which is destructive unless `confirmKind` says otherwise. While it fades out, its buttons do nothing. */
export default function ConfirmDialog({
    visible,
    title,
    message,
    confirmLabel,
    confirmKind = 'danger',
    cancelLabel = 'Cancel',
    onConfirm,
    onCancel,
}) {
    return (
        <TitledDialog visible={visible} onDismiss={onCancel} title={title}>
            <Dialog.Content style={styles.content}>
                <ScrollView alwaysBounceVertical={false}>
                    <Text style={styles.message}>{message}</Text>
                </ScrollView>
            </Dialog.Content>
            <Dialog.Actions style={styles.actions}>
                <Button kind="text" disabled={!visible} onPress={onCancel}>
                    {cancelLabel}
                </Button>
                <Button kind={confirmKind} disabled={!visible} onPress={onConfirm}>
                    {confirmLabel}
                </Button>
            </Dialog.Actions>
        </TitledDialog>
    );
}

const styles = StyleSheet.create({
    content: { flexShrink: 1 },
    message: { ...type.body, color: colors.muted },
    actions: { flexWrap: 'wrap' },
});
