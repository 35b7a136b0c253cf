import { requireNativeModule } from 'expo';

/**
 * The local module in modules/sotto-dns. Every function is asynchronous. Structured values cross as JSON text and bytes
 * as base64, so that Swift and Kotlin decode them in code that needs no SDK and can be tested anywhere. A function that
 * fails rejects with an error whose `code` is one of those in ~/dns/failure.
 */
export const native = requireNativeModule('SottoDns');

/** Subscribes to one of the module's events, none of which has a payload. Returns the function that unsubscribes. */
export function listen(event, listener) {
    const subscription = native.addListener(event, () => listener());
    return () => subscription.remove();
}
