import { DnsFormatError } from './error';
import { MAX_LABEL_BYTES, MAX_NAME_BYTES } from './reader';
import { OPT, typeByName } from './records';

const RECURSION_DESIRED = 0x0100;
const INTERNET = 1;
// The most that crosses any IPv6 link in one piece.
const UDP_PAYLOAD_BYTES = 1232;
const PADDING = 12;
// RFC 8467's block for queries.
const PADDING_BLOCK = 128;

const words = (...values) => values.flatMap(value => [value >> 8, value & 0xff]);

function encodeLabel(label) {
    if (!/^[!-~]+$/.test(label)) throw new DnsFormatError('a name has a part that is empty or not printable ASCII');
    if (label.length > MAX_LABEL_BYTES) throw new DnsFormatError('a name is too long');
    return [label.length, ...Array.from(label, char => char.charCodeAt(0))];
}

function encodeName(name) {
    const labels = name === '.' ? [] : name.replace(/\.$/, '').split('.');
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
 * @param {{ id: number, name: string, type: string, padded?: boolean }} query The name's final dot is optional.
 * @returns {Uint8Array}
 * @throws {DnsFormatError}
 */
export function encodeQuery({ id, name, type, padded }) {
    const code = typeByName(type)?.code;
    if (!code) throw new DnsFormatError('its record type is unknown');

    const header = words(id, RECURSION_DESIRED, 1, 0, 0, padded ? 1 : 0);
    const query = [...header, ...encodeName(name), ...words(code, INTERNET)];
    return Uint8Array.from(padded ? [...query, ...encodePadding(query.length)] : query);
}
