import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

function show(type, text, visibilityTime) {
    Toast.show({ type, text1: text, visibilityTime });
    AccessibilityInfo.announceForAccessibility(text);
}

export const toastDone = text => show('success', text, 2500);

/** Shows an error whose message is fit to show, as a Failure's is. */
export const toastFailure = ({ message }) => show('error', message, 6000);
