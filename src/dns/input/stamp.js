import { toByteArray } from 'base64-js';

const PROTOCOLS = { 2: 'doh', 3: 'dot' };
const OTHER_TYPES = {
    0: 'plain DNS',
    1: 'DNSCrypt',
    4: 'DNS over QUIC',
    5: 'Oblivious DoH',
    0x81: 'a relay',
    0x85: 'a relay',
};

/** The type byte and eight bytes of flags. */
const HEADER_LENGTH = 9;
/** Set in the length of a list's item when another item follows. */
const MORE_FOLLOW = 0x80;

const INCOMPLETE = { error: 'The stamp is incomplete. Copy all of it, or enter the DoH URL or DoT name.' };

/**
 * Decodes a DNS stamp. Its certificate hashes are skipped, since neither OS can pin a certificate. So are the addresses at
 * its end, which are other resolvers to look the host up with.
 *
 * @param {string} text What follows `sdns://`.
 * @returns {{ protocol: 'doh' | 'dot', address: string, host: string, path: string } | { error: string }} `address` is the
 *     server's IP address, or empty. It and `host` may each end in a port.
 */
export function decodeStamp(text) {
    const digits = text.replace(/=+$/, '');
    if (!/^[\w-]+$/.test(digits) || digits.length % 4 === 1) return INCOMPLETE;
    const bytes = toByteArray(digits.padEnd(Math.ceil(digits.length / 4) * 4, '='));

    const protocol = PROTOCOLS[bytes[0]];
    if (!protocol) {
        return { error: `This stamp is for ${OTHER_TYPES[bytes[0]] ?? 'another protocol'}. Only DoH and DoT can be used.` };
    }

    let offset = HEADER_LENGTH;
    function readText() {
        const length = bytes[offset++] ?? 0;
        offset += length;
        return new TextDecoder().decode(bytes.subarray(offset - length, offset));
    }
    function skipList() {
        const length = bytes[offset++] ?? 0;
        offset += length & ~MORE_FOLLOW;
        if (length & MORE_FOLLOW) skipList();
    }

    const address = readText();
    skipList();
    const host = readText();
    const path = protocol === 'doh' ? readText() : '';
    return offset > bytes.length ? INCOMPLETE : { protocol, address, host, path };
}
