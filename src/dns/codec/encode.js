import { DnsFormatError } from './error';
import { MAX_LABEL_BYTES, MAX_NAME_BYTES } from './reader';
import { OPT, typeCode } from './records';

const RECURSION_DESIRED = 0x0100;
const INTERNET = 1;
// The most that crosses any IPv6 link in one piece.
const UDP_PAYLOAD_BYTES = 1232;
const PADDING = 12;
// RFC 8467's block for queries.
const PADDING_BLOCK = 128;

const words = (...values) => values.flatMap(value => [value >> 8, value & 0xff]);

/** One byte of a label, as a zone file writes it: `\032`, `\.` or a printable character. */
const BYTE = /\\(?:[01]\d\d|2[0-4]\d|25[0-5]|[!-/:-~])|(?![.\\])[!-~]/g;
const LABEL = new RegExp(`(?:${BYTE.source})+`, 'g');

const byteOf = text => (text.length > 2 ? Number(text.slice(1)) : text.charCodeAt(text.length - 1));

function encodeLabel(label) {
    const bytes = label.match(BYTE).map(byteOf);
    if (bytes.length > MAX_LABEL_BYTES) throw new DnsFormatError('a name is too long');
    return [bytes.length, ...bytes];
}

function encodeName(name) {
    const labels = name.match(LABEL) ?? [];
    const joined = labels.join('.');
    if (name === '' || (name !== joined && name !== `${joined}.`)) {
        throw new DnsFormatError('a name has a part that is empty or not printable ASCII');
    }
    const bytes = [...labels.flatMap(encodeLabel), 0];
    if (bytes.length > MAX_NAME_BYTES) throw new DnsFormatError('a name is too long');
    return bytes;
}

/** The OPT record that brings a message of `size` bytes to a whole number of blocks. */
function encodePadding(size) {
    const head = [...encodeName('.'), ...words(OPT, UDP_PAYLOAD_BYTES, 0, 0)];
    const withZeros = count => [...head, ...words(count + 4, PADDING, count), ...new Uint8Array(count)];
    const unpadded = size + withZeros(0).length;
    return withZeros(Math.ceil(unpadded / PADDING_BLOCK) * PADDING_BLOCK - unpadded);
}

/**
 * A recursive query. A `padded` one is for an encrypted transport: its EDNS hides the name's length and invites Extended
 * DNS Errors. Any other has no EDNS, which some routers and captive portals cannot read.
 *
 * @param {{ id: number, name: string, type: string, padded?: boolean }} query The name is written as in a zone file, and
 *     its final dot is optional. The type is one that `typeCode` takes.
 * @returns {Uint8Array}
 * @throws {DnsFormatError}
 */
export function encodeQuery({ id, name, type, padded }) {
    const code = typeCode(type);
    if (!code) throw new DnsFormatError('its record type is unknown');

    const header = words(id, RECURSION_DESIRED, 1, 0, 0, padded ? 1 : 0);
    const query = [...header, ...encodeName(name), ...words(code, INTERNET)];
    return Uint8Array.from(padded ? [...query, ...encodePadding(query.length)] : query);
}
