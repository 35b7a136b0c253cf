/** Wi-Fi calling, and the visual voicemail of carriers that are known to answer for it only on their own DNS. */
export const CARRIER_DOMAINS = [
    '3gppnetwork.org',
    'dav.orange.fr',
    'vvm.mobistar.be',
    'vvm.mstore.msg.t-mobile.com',
    'tma.vvm.mone.pan-net.eu',
    'vvm.ee.co.uk',
    'vodafone.net.au',
];

export const LOCAL_DOMAINS = ['lan', 'home.arpa', 'internal'];

/** Every domain that these settings send to the network's own DNS. */
export const exceptedDomainsOf = ({ exceptCarrier, exceptLocal, exceptedDomains = [] }) => [
    ...new Set([...(exceptCarrier ? CARRIER_DOMAINS : []), ...(exceptLocal ? LOCAL_DOMAINS : []), ...exceptedDomains]),
];

/** The exceptions in compiled rules, which have at most one connect rule. */
export const exceptionsIn = rules => rules?.find(({ action }) => action === 'connect')?.exceptions ?? [];

/** The reverse of `exceptedDomainsOf`. */
export function groupExceptions(domains) {
    const hasAll = group => group.every(domain => domains.includes(domain));
    const switches = { exceptCarrier: hasAll(CARRIER_DOMAINS), exceptLocal: hasAll(LOCAL_DOMAINS) };
    const builtIn = exceptedDomainsOf(switches);
    return { ...switches, exceptedDomains: domains.filter(domain => !builtIn.includes(domain)) };
}
