import ipaddr from 'ipaddr.js';

export const readIpv4 = reader => `${reader.u8()}.${reader.u8()}.${reader.u8()}.${reader.u8()}`;

/** In RFC 5952's form. */
export function readIpv6(reader) {
    const address = ipaddr.fromByteArray(reader.take(16));
    return address.isIPv4MappedAddress() ? `::ffff:${address.toIPv4Address()}` : address.toRFC5952String();
}
