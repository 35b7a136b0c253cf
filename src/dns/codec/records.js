import { fromByteArray } from 'base64-js';

import { readIpv4, readIpv6 } from './addresses';
import { readServiceBinding } from './svcb';

/** EDNS's pseudo-record (RFC 6891), which says something of the message and nothing of a name. */
export const OPT = 41;

const MAX_TYPE_CODE = 0xffff;
const HEX = Array.from({ length: 256 }, (_, byte) => byte.toString(16).toUpperCase().padStart(2, '0'));

function readHex(reader) {
    let text = '';
    while (reader.remaining > 0) text += HEX[reader.u8()];
    return text;
}

const readU8 = reader => reader.u8();
const readU16 = reader => reader.u16();
const readU32 = reader => reader.u32();
const readName = reader => reader.name();
const readString = reader => `"${reader.text(reader.u8())}"`;
const readStrings = reader => reader.untilEnd(readString).join(' ');
const readBase64 = reader => fromByteArray(reader.take());

/** RFC 3597's form, which fits any type. */
const readGeneric = reader => (reader.remaining > 0 ? `\\# ${reader.remaining} ${readHex(reader)}` : '\\# 0');

/** Makes a reader of several fields, which it joins with spaces. */
function sequence(first, ...rest) {
    return reader => rest.reduce((text, read) => `${text} ${read(reader)}`, first(reader));
}

const readPreferredHost = sequence(readU16, readName);
const readDelegationSigner = sequence(readU16, readU8, readU8, readHex);
const readKey = sequence(readU16, readU8, readU8, readBase64);
const readCertificateAssociation = sequence(readU8, readU8, readU8, readHex);

/** `read` gives a record's data as a zone file has it. A type without one is written in the generic form. */
const TYPES = [
    { code: 1, name: 'A', read: readIpv4 },
    { code: 2, name: 'NS', read: readName },
    { code: 5, name: 'CNAME', read: readName },
    { code: 6, name: 'SOA', read: sequence(readName, readName, readU32, readU32, readU32, readU32, readU32) },
    { code: 10, name: 'NULL' },
    { code: 12, name: 'PTR', read: readName },
    { code: 13, name: 'HINFO', read: readStrings },
    { code: 14, name: 'MINFO', read: sequence(readName, readName) },
    { code: 15, name: 'MX', read: readPreferredHost },
    { code: 16, name: 'TXT', read: readStrings },
    { code: 17, name: 'RP', read: sequence(readName, readName) },
    { code: 18, name: 'AFSDB', read: readPreferredHost },
    { code: 25, name: 'KEY', read: readKey },
    { code: 28, name: 'AAAA', read: readIpv6 },
    { code: 29, name: 'LOC' },
    { code: 33, name: 'SRV', read: sequence(readU16, readU16, readU16, readName) },
    { code: 35, name: 'NAPTR', read: sequence(readU16, readU16, readString, readString, readString, readName) },
    { code: 36, name: 'KX', read: readPreferredHost },
    { code: 37, name: 'CERT', read: sequence(readU16, readU16, readU8, readBase64) },
    { code: 39, name: 'DNAME', read: readName },
    { code: 42, name: 'APL' },
    { code: 43, name: 'DS', read: readDelegationSigner },
    { code: 44, name: 'SSHFP', read: sequence(readU8, readU8, readHex) },
    { code: 45, name: 'IPSECKEY' },
    { code: 46, name: 'RRSIG' },
    { code: 47, name: 'NSEC' },
    { code: 48, name: 'DNSKEY', read: readKey },
    { code: 49, name: 'DHCID', read: readBase64 },
    { code: 50, name: 'NSEC3' },
    { code: 51, name: 'NSEC3PARAM' },
    { code: 52, name: 'TLSA', read: readCertificateAssociation },
    { code: 53, name: 'SMIMEA', read: readCertificateAssociation },
    { code: 55, name: 'HIP' },
    { code: 59, name: 'CDS', read: readDelegationSigner },
    { code: 60, name: 'CDNSKEY', read: readKey },
    { code: 61, name: 'OPENPGPKEY', read: readBase64 },
    { code: 62, name: 'CSYNC' },
    { code: 63, name: 'ZONEMD', read: sequence(readU32, readU8, readU8, readHex) },
    { code: 64, name: 'SVCB', read: readServiceBinding },
    { code: 65, name: 'HTTPS', read: readServiceBinding },
    { code: 99, name: 'SPF', read: readStrings },
    { code: 104, name: 'NID' },
    { code: 105, name: 'L32', read: sequence(readU16, readIpv4) },
    { code: 106, name: 'L64' },
    { code: 107, name: 'LP', read: readPreferredHost },
    { code: 108, name: 'EUI48' },
    { code: 109, name: 'EUI64' },
    { code: 255, name: 'ANY' },
    { code: 256, name: 'URI', read: reader => `${reader.u16()} ${reader.u16()} "${reader.text()}"` },
    { code: 257, name: 'CAA', read: reader => `${reader.u8()} ${reader.text(reader.u8())} "${reader.text()}"` },
];

const BY_CODE = new Map(TYPES.map(({ code, name, read = readGeneric }) => [code, { name, read }]));
const CODES = new Map(TYPES.map(({ code, name }) => [name, code]));

export const typeByCode = code => BY_CODE.get(code) ?? { name: `TYPE${code}`, read: readGeneric };

/** A record type's name, or `TYPEn` if the codec knows none. */
export const typeName = code => typeByCode(code).name;

/**
 * @param {string} type A record type's name in capitals, or `TYPEn` for the type with that number.
 * @returns {number | null} Null if there is no such type.
 */
export function typeCode(type) {
    const code = CODES.get(type) ?? Number(/^TYPE(\d+)$/.exec(type)?.[1]);
    return code >= 1 && code <= MAX_TYPE_CODE ? code : null;
}
