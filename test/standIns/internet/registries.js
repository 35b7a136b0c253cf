import { domainOf, exists, firstLabel, hashOf } from './names';
import { json, notFound, response } from './responses';

const REGISTRAR = 'Example Registrar, Inc.';

const RDAP_SERVICES = [
    [['com'], ['https://rdap.verisign.com/com/v1/']],
    [['net'], ['https://rdap.verisign.com/net/v1/']],
    [['org'], ['https://rdap.publicinterestregistry.org/rdap/']],
    [['uk'], ['https://rdap.nominet.uk/uk/']],
    ['ai app au br ca cz dev example fr google gov in info nl no one pl tv xyz'.split(' '), ['https://rdap.nic.example/']],
];

// These have neither RDAP nor a WHOIS server that IANA lists.
const WITHOUT_WHOIS = ['es', 'gr', 'vn', 'za', 'mil'];

function registrationOf(name) {
    if (name !== domainOf(name) || !exists(name)) return null;
    const hash = hashOf(name);
    const anniversary = year => new Date(Date.UTC(year, hash % 12, (hash % 28) + 1, 12)).toISOString().replace('.000', '');
    const thisYear = new Date().getUTCFullYear();
    return {
        created: anniversary(1995 + (hash % 25)),
        changed: anniversary(thisYear - 1),
        expires: anniversary(thisYear + 2),
        nameservers: [`ns1.${name}`, `ns2.${name}`],
    };
}

function rdapDomain(name) {
    if (firstLabel(name) === 'busy') return response(429, [['retry-after', '60']]);
    const registration = registrationOf(name);
    if (!registration) return notFound();
    const vcard = [
        ['version', {}, 'text', '4.0'],
        ['fn', {}, 'text', REGISTRAR],
    ];
    const basics = {
        objectClassName: 'domain',
        ldhName: name.toUpperCase(),
        events: [{ eventAction: 'registration', eventDate: registration.created }],
        nameservers: registration.nameservers.map(host => ({ objectClassName: 'nameserver', ldhName: host.toUpperCase() })),
    };
    const full = {
        ...basics,
        status: ['client delete prohibited', 'client transfer prohibited'],
        entities: [{ objectClassName: 'entity', roles: ['registrar'], vcardArray: ['vcard', vcard] }],
        events: [
            ...basics.events,
            { eventAction: 'expiration', eventDate: registration.expires },
            { eventAction: 'last update of RDAP database', eventDate: new Date().toISOString() },
        ],
    };
    return json(firstLabel(name) === 'sparse' ? basics : full, 'application/rdap+json');
}

/** Answers for IANA's bootstrap file and the registries in it, and gives undefined for any other URL. */
export function serveRdap({ url }) {
    if (url === 'https://data.iana.org/rdap/dns.json') return json({ version: '1.0', services: RDAP_SERVICES });
    const base = RDAP_SERVICES.flatMap(([, bases]) => bases).find(each => url.startsWith(each));
    if (!base) return undefined;
    const [, name] = /^domain\/([^/]+)$/.exec(url.slice(base.length)) ?? [];
    return name ? rdapDomain(name.toLowerCase()) : response(400, []);
}

function ianaLines(query) {
    const tld = query.split('.').at(-1);
    const server = tld === 'de' ? 'whois.denic.de' : `whois.nic.${tld}`;
    return [
        '% IANA WHOIS server',
        `domain:       ${tld.toUpperCase()}`,
        `whois:        ${WITHOUT_WHOIS.includes(tld) ? '' : server}`,
        'status:       ACTIVE',
        'created:      1986-11-05',
    ];
}

function denicLines(name, registration, query) {
    if (!registration) return [`Domain: ${name}`, 'Status: free'];
    if (!query.startsWith('-t dn')) return [`Domain: ${name}`, 'Status: connect'];
    const nameservers = registration.nameservers.map(host => `Nserver: ${host}`);
    return [`Domain: ${name}`, ...nameservers, 'Status: connect', `Changed: ${registration.changed}`];
}

function registryLines(host, query) {
    const name = query.split(' ').at(-1);
    const registration = registrationOf(name);
    if (host === 'whois.denic.de') return denicLines(name, registration, query);
    if (!registration) return ['Domain not found.'];
    return [
        `Domain Name: ${name}`,
        `Creation Date: ${registration.created}`,
        `Registry Expiry Date: ${registration.expires}`,
        `Registrar: ${REGISTRAR}`,
        'Domain Status: clientTransferProhibited',
        ...registration.nameservers.map(nameserver => `Name Server: ${nameserver}`),
    ];
}

/** Serves WHOIS on a stream: one line in, then the reply, then the end of the stream. */
export function whoisServer(host) {
    let received = '';
    return bytes => {
        received += new TextDecoder().decode(bytes);
        if (!received.endsWith('\r\n')) return [];
        const query = received.trim().toLowerCase();
        const lines = host === 'whois.iana.org' ? ianaLines(query) : registryLines(host, query);
        return [...lines.map(line => new TextEncoder().encode(`${line}\r\n`)), null];
    };
}
