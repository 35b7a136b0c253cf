import { getStringAsync } from 'expo-clipboard';

import { failureFrom } from '~/dns/failure';

/** Resolves with the clipboard's text, which is empty if it cannot be read. */
export const readClipboard =
    () =>
    (dispatch, getState, { log }) =>
        getStringAsync().catch(cause => {
            log.error('Could not read the clipboard', failureFrom(cause, 'no_clipboard'));
            return '';
        });
