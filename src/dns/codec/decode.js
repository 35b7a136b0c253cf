import { Reader } from './reader';
import { OPT, typeByCode } from './records';

/**
 * @typedef {{ name: string, ttl: number, type: string, text: string }} DnsRecord
 *
 * @typedef {object} Message Names end in a dot, and all is written as dig writes it.
 * @property {number} id
 * @property {string} rcode Such as NOERROR or NXDOMAIN.
 * @property {string[]} flags Those that are set, of qr, aa, tc, rd, ra, ad and cd.
 * @property {{ name: string, type: string }[]} questions
 * @property {DnsRecord[]} answers
 * @property {DnsRecord[]} authority
 * @property {{ code: number, text: string }[]} ede Extended DNS Errors (RFC 8914).
 */

const RCODES = {
    0: 'NOERROR',
    1: 'FORMERR',
    2: 'SERVFAIL',
    3: 'NXDOMAIN',
    4: 'NOTIMP',
    5: 'REFUSED',
    6: 'YXDOMAIN',
    9: 'NOTAUTH',
    16: 'BADVERS',
};
const TRUNCATED = 0x0200;
const FLAGS = [
    { name: 'qr', mask: 0x8000 },
    { name: 'aa', mask: 0x0400 },
    { name: 'tc', mask: TRUNCATED },
    { name: 'rd', mask: 0x0100 },
    { name: 'ra', mask: 0x0080 },
    { name: 'ad', mask: 0x0020 },
    { name: 'cd', mask: 0x0010 },
];
const EXTENDED_ERROR = 15;

const ignore = reader => reader.skip(reader.remaining);

function readQuestion(reader) {
    const name = reader.name();
    const type = typeByCode(reader.u16()).name;
    reader.skip(2); // The class.
    return { name, type };
}

function readRecord(reader) {
    const name = reader.name();
    const type = typeByCode(reader.u16());
    reader.skip(2); // The class.
    return { name, ttl: reader.u32(), type: type.name, text: reader.within(type.read) };
}

function readSection(reader, count, read) {
    const entries = [];
    while (entries.length < count) entries.push(read(reader));
    return entries;
}

// Some servers end the text as a C string.
const readExtendedError = reader => ({
    code: reader.u16(),
    text: new TextDecoder().decode(reader.take()).replace(/\0$/, ''),
});

/** Passes over the additional section, keeping only what its OPT record says. */
function readEdns(reader, count) {
    const edns = { upperRcode: 0, errors: [] };
    const readOption = () => {
        if (reader.u16() === EXTENDED_ERROR) edns.errors.push(reader.within(readExtendedError));
        else reader.within(ignore);
    };
    for (let index = 0; index < count; index++) {
        reader.name();
        const isOpt = reader.u16() === OPT;
        reader.skip(2); // The class.
        const ttl = reader.u32();
        if (isOpt) edns.upperRcode = ttl >>> 24;
        reader.within(isOpt ? () => reader.untilEnd(readOption) : ignore);
    }
    return edns;
}

/**
 * Bytes after the message are ignored, as phones ignore them. Refusing them would hide a forged answer that a phone takes.
 *
 * @param {Uint8Array} bytes
 * @returns {Message}
 * @throws {import('./error').DnsFormatError}
 */
export function decodeMessage(bytes) {
    const reader = new Reader(bytes);
    const id = reader.u16();
    const bits = reader.u16();
    const counts = [reader.u16(), reader.u16(), reader.u16(), reader.u16()];
    const questions = readSection(reader, counts[0], readQuestion);
    const answers = readSection(reader, counts[1], readRecord);
    const authority = readSection(reader, counts[2], readRecord);
    const { upperRcode, errors } = readEdns(reader, counts[3]);

    const rcode = (upperRcode << 4) | (bits & 0xf);
    const flags = FLAGS.filter(flag => bits & flag.mask).map(flag => flag.name);
    return { id, rcode: RCODES[rcode] ?? `RCODE${rcode}`, flags, questions, answers, authority, ede: errors };
}

/** Reads the TC flag alone, since a server may have cut the rest of such a message in the middle of a record. */
export const isTruncated = bytes => Boolean((bytes[2] << 8) & TRUNCATED);
