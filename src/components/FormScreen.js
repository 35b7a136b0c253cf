import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { dequal } from 'dequal';

import { space } from '~/global/theme';

import DiscardGuard from './DiscardGuard';
import Dock, { DockButtons, toDockError } from './Dock';
import Screen from './Screen';
import useKeyboardVisible from './useKeyboardVisible';

/**
 * A page of fields with Save always in view, beside an optional `action` and beneath an optional `summary`. Since a field
 * with an error may be out of view, its `ref` has `pointOut(view, error)`, which scrolls there and reads the error aloud.
 *
 * @param {() => Promise<boolean>} props.onSave Resolves with whether it saved, which closes the screen. If it rejects, the
 *     fields stay as they are, and the reason is shown until `values` change.
 * @param {object} [props.values] What the fields hold.
 * @param {{ label: string, onSave: () => Promise<boolean>, leave: () => void }} [props.mainSave] A second way to save,
 *     which becomes the filled button. `leave` navigates away once it has saved.
 */
export default function FormScreen({ ref, values, changed, onSave, mainSave, summary, action, children }) {
    const navigation = useNavigation();
    const typing = useKeyboardVisible();
    const [{ pressed, saved, failure, failedValues }, setProgress] = useState({});
    const page = useRef(null);

    useImperativeHandle(ref, () => ({
        pointOut(view, error) {
            view.measureLayout(page.current.getInnerViewRef(), (x, y) => page.current.scrollTo({ y: y - space.lg }));
            AccessibilityInfo.announceForAccessibility(error);
        },
    }));

    // Leaving waits for the render that turns DiscardGuard off.
    useEffect(() => {
        if (saved) pressed.leave();
    }, [saved, pressed]);

    async function submit(save) {
        setProgress({ pressed: save });
        try {
            setProgress((await save.onSave()) ? { pressed: save, saved: true } : {});
        } catch (error) {
            setProgress({ failure: toDockError(error), failedValues: values });
        }
    }

    const saves = [{ label: 'Save', onSave, leave: navigation.goBack }, mainSave].filter(Boolean);
    const saveButtons = saves.map(save => ({
        label: save.label,
        loading: save.label === pressed?.label,
        disabled: Boolean(pressed),
        onPress: () => submit(save),
    }));
    const footer = (
        <Dock>
            {/* On a small phone the keyboard leaves no room for it. */}
            {!typing && summary}
            <DockButtons
                buttons={action ? [action, ...saveButtons] : saveButtons}
                error={dequal(values, failedValues) && failure}
            />
        </Dock>
    );

    return (
        <>
            <Screen ref={page} footer={footer}>
                {children}
            </Screen>
            <DiscardGuard active={changed && !saved} />
        </>
    );
}
