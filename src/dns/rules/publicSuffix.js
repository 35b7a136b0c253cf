import { LOCAL_DOMAINS } from './exceptions';

/** The list leaves out a country's domain, such as za, if nobody can register directly under it. */
const COUNTRY_CODE = /^[a-z]{2}$/;

/** Whether unrelated sites are registered under this domain, as under com or co.uk. A private ending such as corp is not one. */
export function isPublicSuffix(domain) {
    if (LOCAL_DOMAINS.includes(domain)) return false;
    // Required here, so that a launch evaluates the list only if the user has exceptions of their own.
    const { parse } = require('tldts-icann');
    const { isIcann, publicSuffix } = parse(`site.${domain}`, { extractHostname: false });
    return COUNTRY_CODE.test(domain) || Boolean(isIcann && publicSuffix.length >= domain.length);
}
