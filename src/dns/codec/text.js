// Zone-file notation (RFC 1035 section 5.1), which keeps whatever a server sends within printable ASCII.

const UNSAFE_IN_LABEL = /[^!-~]|["$().;@\\]/;
const UNSAFE_IN_QUOTES = /[^ !#-[\]-~]/g;

const escape = char => (char > ' ' && char <= '~' ? `\\${char}` : `\\${String(char.charCodeAt(0)).padStart(3, '0')}`);

/** How each byte is written in a name. */
export const LABEL_TEXT = Array.from({ length: 256 }, (_, byte) =>
    String.fromCharCode(byte).replace(UNSAFE_IN_LABEL, escape),
);

export const quote = chars => `"${chars.replace(UNSAFE_IN_QUOTES, escape)}"`;
