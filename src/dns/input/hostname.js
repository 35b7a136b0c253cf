import { toASCII } from 'punycode/punycode.js';

import { foldWidth, visibleText } from './pasted';

const MAX_LENGTH = 253;
const LABEL = /^(?!-)[a-z0-9_-]{1,63}$/;

/** Spaces, controls and punctuation beyond ASCII, which Punycode would hide inside a label that looks valid. */
const STRAY = /(?![._-])[\p{Z}\p{Cc}\p{P}]/u;

/**
 * A name whose last label is a number is refused: it is an IP address, or a mistyped one.
 *
 * @param {{ underscores?: boolean }} [options] Underscores belong in names such as `_dmarc.example.org`, never in a host's.
 * @returns {string | null} The name in lower-case ASCII without the final dot, or null if the text is not one.
 */
export function parseHostname(text, { underscores = false } = {}) {
    const typed = foldWidth(visibleText(text)).toLowerCase().replace(/\.$/, '');
    if (typed.length > MAX_LENGTH || STRAY.test(typed) || (!underscores && typed.includes('_'))) return null;

    const name = toASCII(typed);
    const wellFormed = name.split('.').every(label => LABEL.test(label) && !label.endsWith('-'));
    return wellFormed && name.length <= MAX_LENGTH && !/(^|\.)\d+$/.test(name) ? name : null;
}
