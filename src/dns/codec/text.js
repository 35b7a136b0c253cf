// Zone-file notation (RFC 1035 section 5.1), which keeps whatever a server sends within printable ASCII.

const CHARS = Array.from({ length: 256 }, (_, byte) => String.fromCharCode(byte));

const escape = char => (char > ' ' && char <= '~' ? `\\${char}` : `\\${String(char.charCodeAt(0)).padStart(3, '0')}`);

/** How each byte is written in a name. */
export const LABEL_TEXT = CHARS.map(char => char.replace(/[^!-~]|["$().;@\\]/, escape));

/** How each byte is written between quotes, or null if it stands for itself. */
export const ESCAPES = CHARS.map(char => (/[^ -~]|["\\]/.test(char) ? escape(char) : null));
