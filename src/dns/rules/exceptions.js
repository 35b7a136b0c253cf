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

/** Whether a name is the domain or under it. Only whole labels match, so `lan` covers `nas.lan` and not `milan`. */
export const isUnder = (name, domain) => name === domain || name.endsWith(`.${domain}`);
