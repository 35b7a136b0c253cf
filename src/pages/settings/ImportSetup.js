import { useState } from 'react';
import { StyleSheet, Text } from 'react-native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useDispatch } from 'react-redux';

import Button from '~/components/Button';
import Dock from '~/components/Dock';
import Field from '~/components/Field';
import Screen from '~/components/Screen';
import useAnnouncement from '~/components/useAnnouncement';
import { readSetupText } from '~/dns/sharing/setupText';
import { space, type } from '~/global/theme';
import { readClipboard } from '~/store/actions/clipboard';

import ImportPreview from './ImportPreview';

/** A longer text is read, but is not put in the field, where it would freeze the screen. */
const MAX_SHOWN_LENGTH = 100_000;

const NOTHING_PASTED = { text: '', error: 'Nothing could be pasted. Copy the message first, or paste it into this field.' };

export default function ImportSetup() {
    const dispatch = useDispatch();
    const [{ text, setup, error }, setEntry] = useState({ text: '' });
    useAnnouncement(error);

    function enter(entered) {
        const shown = entered.length > MAX_SHOWN_LENGTH ? '' : entered;
        setEntry({ text: shown, ...(entered !== '' && readSetupText(entered)) });
    }

    async function paste() {
        const pasted = await dispatch(readClipboard());
        if (pasted === '') setEntry(NOTHING_PASTED);
        else enter(pasted);
    }

    if (setup) return <ImportPreview setup={setup} onCancel={() => enter('')} />;
    return (
        <>
            <Screen>
                <Text style={type.body}>
                    On the other phone, use Share set-up in Sotto’s Settings. Then copy the whole message, and paste it here.
                </Text>
                <Field
                    label="Shared set-up"
                    hint="Nothing changes until you have seen what it holds and confirmed."
                    value={text}
                    error={error}
                    onChangeText={enter}
                    contentStyle={styles.text}
                    multiline
                />
            </Screen>
            <Dock>
                <Button icon={ClipboardPaste} onPress={paste}>
                    Paste
                </Button>
            </Dock>
        </>
    );
}

const styles = StyleSheet.create({
    // A margin in place of padding keeps scrolled text clear of the label.
    text: { height: 96, marginVertical: space.lg, paddingTop: 0, paddingBottom: 0 },
});
