import { Buffer } from 'buffer';
import dnsPacket from 'dns-packet';

const RCODES = { NOERROR: 0, SERVFAIL: 2, NXDOMAIN: 3, REFUSED: 5 };
const EDE_OPTION = 15;
// dns-packet knows the HTTPS type by number only.
const HTTPS = 'UNKNOWN_65';

function optRecord(ede) {
    const options = ede === undefined ? [] : [{ code: EDE_OPTION, data: Buffer.from([0, ede]) }];
    return { type: 'OPT', name: '.', udpPayloadSize: 1232, options };
}

/** Puts the question in a query's bytes to a resolver, and gives the bytes of its reply. */
export function replyTo(queryBytes, resolver) {
    const { id, questions, additionals } = dnsPacket.decode(Buffer.from(queryBytes));
    const [{ name, type }] = questions;
    const answer = resolver(name.toLowerCase(), type === HTTPS ? 'HTTPS' : type);
    const available = answer.recursive === false ? 0 : dnsPacket.RECURSION_AVAILABLE;
    const reply = dnsPacket.encode({
        id,
        type: 'response',
        flags: dnsPacket.RECURSION_DESIRED | available | RCODES[answer.rcode],
        questions,
        answers: answer.answers.map(each => (each.type === 'HTTPS' ? { ...each, type: HTTPS } : each)),
        authorities: answer.authorities,
        additionals: additionals.some(each => each.type === 'OPT') ? [optRecord(answer.ede)] : [],
    });
    return new Uint8Array(reply);
}

/** Serves DNS on a stream. Each reply leaves in two pieces, cut inside its length, as TCP is free to deliver it. */
export function framedServer(resolver) {
    let unread = Buffer.alloc(0);
    return bytes => {
        const pieces = [];
        unread = Buffer.concat([unread, Buffer.from(bytes)]);
        while (unread.length >= 2 && unread.length >= 2 + unread.readUInt16BE(0)) {
            const end = 2 + unread.readUInt16BE(0);
            const reply = replyTo(unread.subarray(2, end), resolver);
            pieces.push(Uint8Array.of(reply.length >> 8), Uint8Array.of(reply.length & 0xff, ...reply));
            unread = unread.subarray(end);
        }
        return pieces;
    };
}
