export const MESSAGES = {
    timeout: 'There was no answer in time.',
    tls: 'The secure connection could not be verified.',
    refused: 'The connection was refused, or the server could not be found.',
    disabled_by_os: 'The phone did not accept the DNS configuration.',
    unconfirmed: 'The phone did not report its DNS setting.',
    storage: 'That could not be saved. Free some space on the phone, then try again.',
    state_unreadable: 'Sotto could not read its saved choices, so nothing was changed. Turning off still works.',
    not_set_up: 'Sotto could not read its settings, so it has nothing to turn on.',
    nothing_to_pause: 'Protection is not on, so there is nothing to pause.',
    needs_grant: 'Sotto needs its one-time permission to change Private DNS.',
    watcher_unavailable: 'Not paused: Android would not let Sotto stay running to end the pause.',
    local_network_denied: 'Sotto is not allowed to reach your local network. Allow that in Settings › Sotto.',
    no_settings_page: 'That page could not be opened. Open Settings yourself.',
    no_browser: 'No browser could be opened. Open any web page yourself to reach the sign-in.',
    cancelled: 'Cancelled.',
};

/** An expected failure of the network or the OS. Its message is fit to show, so it never holds a resolver's address. */
export class Failure extends Error {
    /** @param {{ cause?: unknown }} [options] */
    constructor(code, message = MESSAGES[code], options = undefined) {
        super(message, options);
        this.name = 'Failure';
        this.code = code;
    }
}

/** A Failure with the code's usual message, which keeps the error that led to it. */
export const failureFrom = (cause, code) => new Failure(code, MESSAGES[code], { cause });

/** Whether an error is one that no code expected, such as a TypeError. */
export const isBug = error => error instanceof Error && !(error instanceof Failure);

/** The code with which native code reports an error that it did not expect. */
export const NATIVE_BUG = 'bug';

/** Whether native code expected this error. Every error from the bridge has a code, so one without is a bug in the app. */
export const isNativeFailure = error => Boolean(error.code) && error.code !== NATIVE_BUG;
