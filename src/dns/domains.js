/** Whether a name is the domain or under it. Only whole labels match, so `lan` covers `nas.lan` and not `milan`. */
export const isUnder = (name, domain) => name === domain || name.endsWith(`.${domain}`);

export const isUnderAny = (name, domains) => domains.some(domain => isUnder(name, domain));
