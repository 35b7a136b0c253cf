import { Buffer } from 'buffer';
import ipaddr from 'ipaddr.js';

import { domainOf, exists, firstLabel, hashOf, isUnder } from './names';

/**
 * @typedef {object} Answer What a resolver has to say, with records as dns-packet takes them.
 * @property {'NOERROR' | 'SERVFAIL' | 'NXDOMAIN' | 'REFUSED'} rcode
 * @property {object[]} answers
 * @property {object[]} [authorities]
 * @property {number} [ede] An Extended DNS Error.
 * @property {boolean} [recursive] False clears the RA flag.
 */

const FIXED_ADDRESSES = {
    'a.root-servers.net': '198.41.0.4',
    'k.root-servers.net': '193.0.14.129',
    'dns.msftncsi.com': '131.107.255.255',
};

/** What a domain's owner has published: the zero address, and that of OpenDNS's block page. */
const ADDRESSES_BY_LABEL = new Map([
    ['zero', '0.0.0.0'],
    ['block-page', '146.112.61.106'],
]);

const FIXED_POINTERS = {
    '1.1.1.1': 'one.one.one.one',
    '2606:4700:4700::1111': 'one.one.one.one',
    '8.8.8.8': 'dns.google',
    '9.9.9.9': 'dns9.quad9.net',
};

// Priority 1, the owner's own name, alpn=h3,h2. dns-packet has no encoder for this type.
const SERVICE_BINDING = Buffer.from('00010000010006026833026832', 'hex');

export const record = (name, type, data, ttl = 300) => ({ name, type, ttl, data });

export const found = (...answers) => ({ rcode: 'NOERROR', answers });

const soaOf = domain => ({
    mname: `ns1.${domain}`,
    rname: `hostmaster.${domain}`,
    serial: 2026010100 + (hashOf(domain) % 90),
    refresh: 7200,
    retry: 900,
    expire: 1209600,
    minimum: 300,
});

const denial = (rcode, zone) => ({ rcode, answers: [], authorities: [record(zone, 'SOA', soaOf(zone))] });

export const noSuchName = name => denial('NXDOMAIN', exists(domainOf(name)) ? domainOf(name) : name.split('.').at(-1));

export const noSuchRecord = name => denial('NOERROR', domainOf(name));

/** Stands in for a key or a digest. */
const filler = (name, length) => Buffer.from(Array.from({ length }, (_, index) => hashOf(`${index}${name}`) % 251));

/** The data of each type at a name, given the domain that the name is in. */
const DATA = {
    A: name => [
        FIXED_ADDRESSES[name] ?? ADDRESSES_BY_LABEL.get(firstLabel(name)) ?? `198.51.100.${(hashOf(name) % 250) + 1}`,
    ],
    AAAA: name => [`2001:db8::${((hashOf(name) % 0xfffe) + 1).toString(16)}`],
    MX: (name, domain) => [10, 20].map((preference, index) => ({ preference, exchange: `mail${index + 1}.${domain}` })),
    TXT: name => [firstLabel(name) === '_dmarc' ? 'v=DMARC1; p=reject' : 'v=spf1 mx -all'],
    NS: (name, domain) => (name === domain ? [`ns1.${domain}`, `ns2.${domain}`] : []),
    SOA: (name, domain) => (name === domain ? [soaOf(domain)] : []),
    SRV: (name, domain) => (name.startsWith('_') ? [{ priority: 10, weight: 5, port: 5061, target: `sip.${domain}` }] : []),
    CAA: (name, domain) => (name === domain ? [{ flags: 0, tag: 'issue', value: 'ca.example' }] : []),
    HTTPS: () => [SERVICE_BINDING],
    DS: (name, domain) =>
        name === domain ? [{ keyTag: 2371, algorithm: 13, digestType: 2, digest: filler(name, 32) }] : [],
    DNSKEY: (name, domain) => (name === domain ? [{ flags: 257, algorithm: 13, key: filler(name, 64) }] : []),
    TLSA: name => (name.startsWith('_') ? [{ usage: 3, selector: 1, matchingType: 1, certificate: filler(name, 32) }] : []),
    SSHFP: name => [{ algorithm: 4, hash: 2, fingerprint: filler(name, 32).toString('hex') }],
};

const TTLS = { MX: 3600, NS: 86400, SOA: 1800, CAA: 3600 };

function addressIn(reverseName) {
    const digits = reverseName.split('.').slice(0, -2).reverse();
    const text = isUnder(reverseName, 'ip6.arpa') ? digits.join('').replace(/(.{4})(?=.)/g, '$1:') : digits.join('.');
    return ipaddr.isValid(text) ? ipaddr.parse(text) : null;
}

function lookUpPointer(name) {
    const address = addressIn(name);
    if (!address || !['unicast', 'reserved'].includes(address.range())) return noSuchName(name);
    const text = address.toString();
    const host = FIXED_POINTERS[text] ?? `host-${text.replace(/[.:]+/g, '-')}.isp.example`;
    if (!text.startsWith('192.0.2.')) return found(record(name, 'PTR', host, 1800));
    // A block smaller than a /24 is delegated through a CNAME (RFC 2317).
    const delegated = name.replace('.', '.customers.');
    return found(record(name, 'CNAME', delegated, 1800), record(delegated, 'PTR', host, 1800));
}

/**
 * What an honest resolver with no filter finds.
 *
 * @returns {Answer}
 */
export function lookUp(name, type) {
    const domain = domainOf(name);
    if (name === '.' && type === 'NS')
        return found(...[...'abc'].map(each => record(name, type, `${each}.root-servers.net`)));
    if (isUnder(name, 'lan')) return denial('NXDOMAIN', 'lan');
    if (isUnder(name, 'arpa')) return type === 'PTR' ? lookUpPointer(name) : noSuchRecord(name);
    if (firstLabel(name) === 'servfail' || domain === 'brokendnssec.net') return { rcode: 'SERVFAIL', answers: [], ede: 6 };
    if (domain === 'root-servers.net' && !/^([a-m]\.)?root-servers/.test(name)) return noSuchName(name);
    // The real example.com is signed with compact denial, which never says NXDOMAIN.
    if (!exists(name)) return domain === 'example.com' ? noSuchRecord(name) : noSuchName(name);

    if (name === `www.${domain}`) {
        const target = type === 'CNAME' ? found() : lookUp(domain, type);
        return { ...target, answers: [record(name, 'CNAME', domain, 3600), ...target.answers] };
    }
    const records = (DATA[type]?.(name, domain) ?? []).map(data => record(name, type, data, TTLS[type]));
    return records.length > 0 ? found(...records) : noSuchRecord(name);
}
