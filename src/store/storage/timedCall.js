import { withDeadline } from '~/dns/deadline';

/** Both stores are files on the phone, which answer in milliseconds when they work. */
const TIMEOUT_MS = 5000;

/**
 * Gives a call to AsyncStorage or the cloud store a deadline. Neither can cancel a write, so one that has missed its
 * deadline may still land. `onLateSuccess` is called if it does.
 *
 * @throws The call's own error, or a Failure with the code `timeout`.
 */
export async function timedCall(call, onLateSuccess = () => {}) {
    return withDeadline({ timeoutMs: TIMEOUT_MS }, async ({ signal }) => {
        const result = await call();
        if (signal.aborted) onLateSuccess();
        return result;
    });
}
