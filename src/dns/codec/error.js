import { Failure } from '../failure';

/** The only error that the codec throws. Its message quotes none of the offending bytes or names. */
export class DnsFormatError extends Failure {
    constructor(reason) {
        super('refused', `The DNS message is malformed: ${reason}.`);
        this.name = 'DnsFormatError';
    }
}
