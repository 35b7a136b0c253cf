/** Soft hyphens, zero-width characters and direction marks, which web pages and chat apps put in copied text. */
const INVISIBLE = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** The text as its reader sees it: without invisible characters or outer spaces. */
export const visibleText = text => text.replace(INVISIBLE, '').trim();

/** Turns the full-width letters, digits and punctuation of East Asian keyboards into their ASCII twins. */
export const foldWidth = text => text.normalize('NFKC').replace(/。/g, '.');
