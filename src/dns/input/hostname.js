import { toASCII } from 'punycode/punycode.js';

import { foldWidth, visibleText } from './pasted';

const MAX_LENGTH = 253;
// An escape takes four characters for one byte.
const MAX_TYPED_LENGTH = 4 * MAX_LENGTH;

const HOSTNAME_LABEL = /^(?!-)[a-z0-9-]{1,63}(?<!-)$/;
const WEB_LABEL = /^[a-z0-9_-]{1,63}$/;
const DNS_LABEL = /^[a-z0-9_*/+=-]{1,63}$/;

/** How a zone file writes any other byte: `\.` or `\032`. */
const ESCAPE = /\\(?:[01]\d\d|2[0-4]\d|25[0-5]|[!-/:-~])/g;

/** Variation selectors, as in "❤️", and the other invisible characters that IDNA drops (UTS 46). */
const IGNORED = /(?![\u200c-\u200d])\p{Default_Ignorable_Code_Point}/gu;

/**
 * Spaces, controls and punctuation beyond ASCII, which Punycode would hide inside a label that looks valid. The five
 * exceptions are part of the spelling in Catalan, Hebrew, Tibetan and Japanese (RFC 5892).
 */
const STRAY = /(?![!-~\u00b7\u05f3\u05f4\u0f0b\u30fb])[\p{Z}\p{Cc}\p{P}]/u;

/** Case folding as IDNA does it, one character at a time: `toLowerCase` on a whole word would end it in ς. */
function foldCase(char) {
    if ('ßςı'.includes(char)) return char;
    const capital = char.toUpperCase();
    const isCherokee = capital >= '\u13a0' && capital <= '\u13f5';
    return isCherokee ? capital : capital.toLowerCase();
}

function toAsciiName(text) {
    const visible = foldWidth(visibleText(text).replace(IGNORED, ''));
    if (visible.length > MAX_TYPED_LENGTH || STRAY.test(visible)) return '';
    return toASCII(Array.from(visible, foldCase).join('').normalize('NFC')).replace(/(?<!\\)\.$/, '');
}

/** A name whose last label is a number is an IP address, or a mistyped one. */
const isWellFormed = (name, label) =>
    name.length <= MAX_LENGTH && name.split('.').every(part => label.test(part)) && !/(^|\.)\d+$/.test(name);

// Each parser gives the name in lower-case ASCII without the final dot, or null if the text is not such a name.

/** A name that a certificate can be issued for: letters, digits and inner hyphens. */
export function parseHostname(text) {
    const name = toAsciiName(text);
    return isWellFormed(name, HOSTNAME_LABEL) ? name : null;
}

/** A name that a browser would open, which may also have underscores, and hyphens at the ends of a label. */
export function parseWebHost(text) {
    const name = toAsciiName(text);
    return isWellFormed(name, WEB_LABEL) ? name : null;
}

/** A name that can be looked up, which may also be the root (`.`), or have a wildcard, a slash or zone-file escapes. */
export function parseDnsName(text) {
    if (foldWidth(visibleText(text)) === '.') return '.';
    const name = toAsciiName(text);
    return isWellFormed(name.replace(ESCAPE, '_'), DNS_LABEL) ? name : null;
}
