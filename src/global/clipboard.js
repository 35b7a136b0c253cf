import { setStringAsync } from 'expo-clipboard';

import { toastDone } from './toast';

export async function copyText(text) {
    await setStringAsync(text);
    toastDone('Copied');
}
