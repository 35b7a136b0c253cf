import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { AccessibilityInfo, StyleSheet, Text, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import { colors, space, type } from '~/global/theme';

import Button from './Button';
import DiscardGuard from './DiscardGuard';
import Dock from './Dock';
import Screen from './Screen';

/**
 * A page of fields with Save always in view, beside an optional `action` and beneath an optional `summary`. Since a field
 * at fault may be out of view, its `ref` has `pointOut(view, error)`, which scrolls there and reads the error aloud.
 *
 * @param {() => Promise<boolean>} props.onSave Resolves with whether it saved, which closes the screen. If it rejects, the
 *     reason is shown and the fields stay as they are.
 */
export default function FormScreen({ ref, changed, onSave, summary, action, children }) {
    const navigation = useNavigation();
    const [{ saving, saved, failure }, setProgress] = useState({});
    const page = useRef(null);

    useImperativeHandle(ref, () => ({
        pointOut(view, error) {
            view.measureLayout(page.current.getInnerViewRef(), (x, y) => page.current.scrollTo({ y: y - space.lg }));
            AccessibilityInfo.announceForAccessibility(error);
        },
    }));

    // Leaving waits for the render that lowers the guard.
    useEffect(() => {
        if (saved) navigation.goBack();
    }, [saved, navigation]);

    async function submit() {
        setProgress({ saving: true });
        try {
            setProgress({ saved: await onSave() });
        } catch (error) {
            setProgress({ failure: error });
        }
    }

    return (
        <>
            <Screen ref={page}>{children}</Screen>
            <Dock>
                {summary}
                {failure && (
                    <Text role="alert" style={styles.failure}>
                        {failure.message}
                    </Text>
                )}
                <View style={styles.buttons}>
                    {action && <Button kind="tonal" style={styles.button} {...action} />}
                    <Button style={styles.button} loading={saving || saved} onPress={submit}>
                        Save
                    </Button>
                </View>
            </Dock>
            <DiscardGuard active={changed && !saved} />
        </>
    );
}

const styles = StyleSheet.create({
    failure: { ...type.note, color: colors.danger },
    buttons: { flexDirection: 'row', gap: space.sm },
    button: { flex: 1 },
});
