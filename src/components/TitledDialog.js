import { useEffect } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { type } from '~/global/theme';

/** Paper's Dialog with its title. It closes the keyboard, which would cover its buttons. */
export default function TitledDialog({ visible, title, onDismiss, children }) {
    const { width, height } = useWindowDimensions();
    // In points, because on iOS Paper gives the width to an outer view, and any limit to the view inside it.
    const style = { alignSelf: 'center', width: Math.min(width * 0.88, 420), maxHeight: height * 0.85 };

    useEffect(() => {
        if (visible) Keyboard.dismiss();
    }, [visible]);

    return (
        <Portal>
            <Dialog visible={visible} onDismiss={onDismiss} style={style}>
                <Dialog.Title style={type.title}>{title}</Dialog.Title>
                {children}
            </Dialog>
        </Portal>
    );
}
