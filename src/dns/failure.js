const MESSAGES = {
    timeout: 'There was no answer in time.',
    tls: 'The secure connection could not be verified.',
    refused: 'The connection was refused, or the server could not be found.',
    disabled_by_os: 'The phone did not accept the DNS configuration.',
    unconfirmed: 'The phone did not report its DNS setting.',
    storage: 'That could not be saved. Free some space on the phone, then try again.',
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
