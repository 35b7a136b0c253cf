import { AccessibilityInfo, Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';

import { isBug } from '~/dns/failure';

const BUG_MESSAGE = 'Sotto ran into a bug. “Copy log” in Settings has the details.';

function show(type, text, visibilityTime) {
    Toast.show({ type, text1: text, visibilityTime });
    AccessibilityInfo.announceForAccessibility(text);
}

export const toastDone = text => show('success', text, 2500);

/** Shows a Failure, or any plain `{ message }`. The message of a bug is for the log, and not for the user. */
export function toastFailure(error) {
    // On Android a toast stays behind the keyboard.
    Keyboard.dismiss();
    show('error', isBug(error) ? BUG_MESSAGE : error.message, 6000);
}
