/** Soft hyphens, zero-width spaces and direction marks, which web pages and chat apps put in copied text. */
const INVISIBLE = /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** Joiners are part of the spelling in emoji and some scripts, and mean nothing after ASCII. */
const IDLE_JOINERS = /(?<![\u0080-\uffff])[\u200c\u200d]+/g;

const WRAPPED = /^(?:["'`“”‘’„«»「](.*)["'`“”‘’«»」]|<(.*)>|\((.*)\))[.,;]?$/s;

/** The text as its reader sees it: without invisible characters or outer spaces. */
export const visibleText = text => text.replace(INVISIBLE, '').replace(IDLE_JOINERS, '').trim();

/** The visible text without the quotes or brackets that a sentence or a configuration file put around it. */
export function unwrap(text) {
    const visible = visibleText(text);
    return WRAPPED.test(visible) ? unwrap(visible.replace(WRAPPED, '$1$2$3')) : visible;
}

/** Turns the full-width letters, digits and punctuation of East Asian keyboards into their ASCII twins. */
export const foldWidth = text => text.normalize('NFKC').replace(/。/g, '.');

/** Escapes what cannot stand in a URL's path or query (RFC 3986). Existing escapes are left as they are. */
export const escapePath = path => path.replace(/%(?![\da-fA-F]{2})|[^\w%.~!$&'()*+,;=:@/?-]+/g, encodeURIComponent);
