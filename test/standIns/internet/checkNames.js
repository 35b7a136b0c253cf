import { isUnder } from './names';
import { json, notFound } from './responses';
import { found, noSuchName, noSuchRecord, record } from './zones';

const CHECK_SERVER = '192.0.2.53';

const addressOnly = (name, type) => (type === 'A' ? found(record(name, 'A', CHECK_SERVER, 0)) : noSuchRecord(name));

const aliasOf = (target, address) => (name, type) =>
    found(record(name, 'CNAME', target, 0), ...(type === 'A' ? [record(target, 'A', address, 0)] : []));

/**
 * The names by which each operator shows that its resolver is in use. Only that resolver gives `answer`; the others give
 * `elsewhere`. A web server at the name gives `page`, knowing how the operator's resolver was asked for it, if it was.
 */
const CHECKS = [
    {
        operator: 'Cloudflare',
        matches: name => isUnder(name, 'help.every1dns.net'),
        answer: (name, type, protocol) =>
            ['is-cf', `is-${protocol}`].includes(name.split('.').at(-4))
                ? aliasOf('target.every1dns.net', CHECK_SERVER)(name, type)
                : noSuchName(name),
    },
    {
        operator: 'Quad9',
        matches: name => name === 'proto.on.quad9.net',
        // The word comes as an alias, and no top-level domain goes by it.
        answer: (name, type, protocol) => ({ rcode: 'NXDOMAIN', answers: [record(name, 'CNAME', protocol, 60)] }),
    },
    {
        operator: 'AdGuard',
        matches: name => /^[\w-]{4,}-dnscheck\.adguard-dns\.com$/.test(name),
        answer: addressOnly,
        page: (path, { protocol, profile = '' }) =>
            protocol && path === '/dnscheck/test' ? json({ protocol, profile_id: profile }) : notFound(),
    },
    {
        operator: 'Control D',
        matches: name => isUnder(name, 'verify.controld.com'),
        answer: aliasOf('api.controld.com', '147.185.34.1'),
        page: (path, { protocol }) =>
            protocol && path === '/detect' ? json({ body: { uid: 'p0', protocol } }) : notFound(),
    },
    {
        operator: 'NextDNS',
        matches: name => isUnder(name, 'test.nextdns.io'),
        answer: addressOnly,
        elsewhere: addressOnly,
        page: (path, { protocol, profile }) =>
            json(profile ? { status: 'ok', protocol: protocol.toUpperCase(), profile } : { status: 'unconfigured' }),
    },
];

const checkAt = name => CHECKS.find(({ matches }) => matches(name));

/** Both of its functions give undefined for a name that is no check name. */
export function createCheckNames() {
    const askedOver = new Map();
    return {
        answer(name, type, { operator, protocol, profile }) {
            const check = checkAt(name);
            if (!check) return undefined;
            if (check.operator !== operator) return (check.elsewhere ?? noSuchName)(name, type);
            askedOver.set(name, { protocol, profile });
            return check.answer(name, type, protocol);
        },
        page: ({ host, path }) => checkAt(host)?.page?.(path, askedOver.get(host) ?? {}),
    };
}
