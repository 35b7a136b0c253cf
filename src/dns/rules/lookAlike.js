/** A name without what is easy to get wrong in typing it: case, accents, spaces and punctuation. */
const simplified = name =>
    name
        .normalize('NFKD')
        .toLowerCase()
        .replace(/[^\p{L}\p{N}]|\u02bc/gu, '');

/** The one of these names that looks like a Wi-Fi's real name but will never match it, unless the real name is there too. */
export function findLookAlike(names, ssid) {
    if (ssid === null || names.includes(ssid)) return undefined;
    const wanted = simplified(ssid);
    return wanted === '' ? undefined : names.find(name => simplified(name) === wanted);
}
