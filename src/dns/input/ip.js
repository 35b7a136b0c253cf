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
    if (ipaddr.IPv4.isValidFourPartDecimal(bare)) return bare;
    if (bare.includes('%') || !ipaddr.IPv6.isValid(bare)) return null;
    return ipaddr.IPv6.parse(bare).toRFC5952String();
}

/**
 * @param {string} text Addresses between commas, semicolons, spaces or line breaks.
 * @returns {{ ips: string[] } | { stray: string }} Each address once, in order, or the first item that is not one.
 */
export function parseIpList(text) {
    const items = foldWidth(visibleText(text))
        .split(/[\s,;、"'“”‘’]+/)
        .filter(Boolean);
    const stray = items.find(item => !parseIp(item));
    return stray ? { stray } : { ips: [...new Set(items.map(parseIp))] };
}
