import { decodeMessage, DnsFormatError } from '../codec';
import { Failure } from '../failure';

/** The server was reached, and what it sent is no answer. */
export class BadReply extends Failure {
    constructor(message) {
        super('refused', message);
    }
}

export const isBadReply = error => error instanceof BadReply || error instanceof DnsFormatError;

/** Whether a failure on a kept connection may only mean that the server has closed it since. */
export const mayBeStale = error => (error.code === 'refused' || error.code === 'tls') && !isBadReply(error);

/** Whether the server said something about the name, as against failing or declining to look it up. */
export const isAnswer = ({ rcode }) => rcode === 'NOERROR' || rcode === 'NXDOMAIN';

const describe = ({ questions }) => questions.map(({ name, type }) => `${name.toLowerCase()} ${type}`).join();

/** Decodes `bytes`, provided that they are the reply to the encoded `query`. */
export function readReply(query, bytes) {
    const asked = decodeMessage(query);
    const reply = decodeMessage(bytes);
    // A server that turns a query down need not repeat it.
    const sameQuestion = reply.questions.length > 0 ? describe(reply) === describe(asked) : !isAnswer(reply);
    if (!reply.flags.includes('qr') || reply.id !== asked.id || !sameQuestion) {
        throw new BadReply('The server’s reply does not match the question.');
    }
    return reply;
}
