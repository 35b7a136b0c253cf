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
    constructor(code, message = MESSAGES[code]) {
        super(message);
        this.name = 'Failure';
        this.code = code;
    }
}
