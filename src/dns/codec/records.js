import { readIpv4, readIpv6 } from './addresses';
import { readServiceBinding } from './svcb';

/** EDNS's pseudo-record (RFC 6891), which says something of the message and nothing of a name. */
export const OPT = 41;

const readName = reader => reader.name();
const readString = reader => `"${reader.text(reader.u8())}"`;

function readSoa(reader) {
    const names = `${reader.name()} ${reader.name()}`;
    return `${names} ${reader.u32()} ${reader.u32()} ${reader.u32()} ${reader.u32()} ${reader.u32()}`;
}

const HEX = Array.from({ length: 256 }, (_, byte) => byte.toString(16).toUpperCase().padStart(2, '0'));

/** RFC 3597's form, which fits any type. */
function readGeneric(reader) {
    let text = reader.remaining > 0 ? `\\# ${reader.remaining} ` : '\\# 0';
    while (reader.remaining > 0) text += HEX[reader.u8()];
    return text;
}

/** `read` gives a record's data as dig writes it. */
const TYPES = [
    { code: 1, name: 'A', read: readIpv4 },
    { code: 2, name: 'NS', read: readName },
    { code: 5, name: 'CNAME', read: readName },
    { code: 6, name: 'SOA', read: readSoa },
    { code: 12, name: 'PTR', read: readName },
    { code: 15, name: 'MX', read: reader => `${reader.u16()} ${reader.name()}` },
    { code: 16, name: 'TXT', read: reader => reader.untilEnd(readString).join(' ') },
    { code: 28, name: 'AAAA', read: readIpv6 },
    { code: 33, name: 'SRV', read: reader => `${reader.u16()} ${reader.u16()} ${reader.u16()} ${reader.name()}` },
    { code: 39, name: 'DNAME', read: readName },
    { code: 46, name: 'RRSIG', read: readGeneric },
    { code: 47, name: 'NSEC', read: readGeneric },
    { code: 64, name: 'SVCB', read: readServiceBinding },
    { code: 65, name: 'HTTPS', read: readServiceBinding },
    { code: 257, name: 'CAA', read: reader => `${reader.u8()} ${reader.text(reader.u8())} "${reader.text()}"` },
];

const BY_CODE = new Map(TYPES.map(type => [type.code, type]));

export const typeByCode = code => BY_CODE.get(code) ?? { code, name: `TYPE${code}`, read: readGeneric };

export const typeByName = name => TYPES.find(type => type.name === name);
