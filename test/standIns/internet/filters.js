import { firstLabel, isUnder } from './names';
import { found, lookUp, noSuchRecord, record } from './zones';

// A filter is `(name, type) => Answer`, or undefined for a name that it lets through.

const LISTS = {
    malware: ['malware.testcategory.com', 'isitblocked.org'],
    adult: ['nudity.testcategory.com'],
    ads: ['doubleclick.net'],
};

const isListed = (list, name) => firstLabel(name) === list || LISTS[list].some(domain => isUnder(name, domain));

const blocking = (list, answer) => (name, type) => (isListed(list, name) ? answer(name, type) : undefined);

function pointAt(addresses, name, type) {
    return addresses[type] ? found(record(name, type, addresses[type], 60)) : noSuchRecord(name);
}

export const zeroAddress = (list, ede) =>
    blocking(list, (name, type) => ({ ...pointAt({ A: '0.0.0.0', AAAA: '::' }, name, type), ede }));

export const blockPage = (list, address) => blocking(list, (name, type) => pointAt({ A: address }, name, type));

/** Differs from a true NXDOMAIN only in having no authority record and no RA flag. */
export const bareNxdomain = list => blocking(list, () => ({ rcode: 'NXDOMAIN', answers: [], recursive: false }));

export function safeSearch(name, type) {
    if (name !== 'www.google.com') return undefined;
    const target = 'forcesafesearch.google.com';
    return found(record(name, 'CNAME', target), ...lookUp(target, type).answers);
}
