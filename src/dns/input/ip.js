import ipaddr from 'ipaddr.js';

import { foldWidth, visibleText } from './pasted';

/**
 * Shorthand such as `1.1` and leading zeros are refused, since systems disagree on what they mean. So is an IPv6 zone,
 * which names an interface of one device.
 *
 * @param {string} text It may have outer spaces and brackets.
 * @returns {string | null} The address in canonical form (RFC 5952 for IPv6), or null if the text is not one.
 */
export function parseIp(text) {
    const bare = foldWidth(visibleText(text)).replace(/^\[(.*)\]$/, '$1');
    // ipaddr.js refuses other text by catching an error of its own, which is slow over hundreds of stored addresses.
    if (/^[\d.]+$/.test(bare) && ipaddr.IPv4.isValidFourPartDecimal(bare)) return bare;
    if (bare.includes('%') || !ipaddr.IPv6.isValid(bare)) return null;
    return ipaddr.IPv6.parse(bare).toRFC5952String();
}

/** Splits off a final `:port`, or `@port` as unbound writes it. The end of a bare IPv6 address is not a port. */
export function splitPort(text) {
    const match = parseIp(text) ? null : /^(.*)[:@](\d+)$/.exec(text);
    return match ? { host: match[1], port: Number(match[2]) } : { host: text };
}

/**
 * @param {string} text Addresses between commas, semicolons, spaces or line breaks. Each may end in a port.
 * @returns {{ addresses: { ip: string, port?: number }[] } | { stray: string }} `stray` is the first item that is not one.
 */
export function parseIpList(text) {
    const items = foldWidth(visibleText(text))
        .split(/[\s,;、"'“”‘’]+/)
        .filter(Boolean);
    const addresses = items.map(splitPort).map(({ host, port }) => ({ ip: parseIp(host), port }));
    const stray = items.find((_, index) => !addresses[index].ip);
    return stray ? { stray } : { addresses };
}

/** Whether the text has the shape of an IPv4 address, and an end that no hostname has, without being one. */
export const isMistypedIp = text =>
    /^\d{1,4}([.,][\da-z]{1,4}){2,4}$/i.test(text) && !/\.[a-z]{2,}$/i.test(text) && !parseIp(text);

/** Whether an address belongs to a home or office network. */
export const isPrivateIp = ip => ['private', 'uniqueLocal'].includes(ipaddr.process(ip).range());

/** Why no server can be reached at this address, or undefined if one can. */
export function unusableIpReason(ip) {
    const address = ipaddr.process(ip);
    const reasons = {
        unspecified: 'stands for no address at all',
        multicast: 'is a multicast address',
        broadcast: 'is the broadcast address',
        ...(address.kind() === 'ipv6' && { linkLocal: 'is a link-local address' }),
    };
    const reason = reasons[address.range()];
    return reason && `${ip} ${reason}, so no resolver can be reached there. Enter the resolver’s own IP address.`;
}
