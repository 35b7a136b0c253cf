export const isAddress = host => host.includes(':') || /^[\d.]+$/.test(host);

export const firstLabel = name => name.split('.')[0];

export const isUnder = (name, domain) => name === domain || name.endsWith(`.${domain}`);

/** Whether a certificate with these names, wildcards among them, is good for the host. */
export const covers = (names, host) => names.includes(host) || names.includes(host.replace(/^[^.]+/, '*'));

/** The name that somebody registered: the last two labels, or three under the likes of co.uk. */
export const domainOf = name => /[^.]+(?:\.(?:co|com|org|ac)(?=\.\w\w$))?\.[^.]+$/.exec(name)?.[0] ?? name;

/** A number that is always the same for a name, from which its made-up data is derived. */
export const hashOf = name => [...name].reduce((hash, char) => (hash * 31 + char.charCodeAt(0)) >>> 0, 7);

/** Exactly twenty letters is what the Hijack Detector makes up; seven consonants in a row is what a person does. */
const isMadeUp = label => /^nonexistent$|^[a-z]{20}$|[^aeiouy\d_-]{7}/.test(label);

export const exists = name => name.includes('.') && !/\.(invalid|local)$/.test(name) && !name.split('.').some(isMadeUp);

const withOneDropped = name => [name, ...Array.from(name, (_, at) => name.slice(0, at) + name.slice(at + 1))];

/** One character added, dropped, changed or moved. */
export function isOneTypoFrom(name, intended) {
    if (Math.abs(name.length - intended.length) > 1) return false;
    const shortened = withOneDropped(intended);
    return withOneDropped(name).some(each => shortened.includes(each));
}
