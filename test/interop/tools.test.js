import { createServer as createHttpServer } from 'node:http';
import { createServer as createTlsServer } from 'node:tls';
import { domainToASCII } from 'node:url';

import { PRESETS } from '~/dns/presets';
import { DEFAULT_PORTS, endpointOf } from '~/dns/resolver';
import { HOSTS } from '~/tools/hosts';
import { createLookupClient } from '~/tools/lookupClient';
import { runDiagnostic } from '~/tools/run';

import { valuesOf } from '../support/toolbox';
import { hostsOf, NETWORK_DNS, startLab } from './lab';
import { LOOPBACK } from './lab/loopback';
import { run as runProgram } from './lab/programs';
import { APEX, ZONES } from './lab/zones';

const [resolver] = PRESETS;

let lab;
jest.setTimeout(30_000);
beforeAll(async () => (lab = await startLab()));
afterEach(() => expect(lab.transport.openSockets()).toBe(0));
afterAll(() => lab?.stop());

async function run(tool, { endpoint = endpointOf(resolver, 'dot'), dnsServer = NETWORK_DNS, ...request } = {}) {
    const network = { type: 'wifi', dnsServers: [dnsServer] };
    const { result } = await runDiagnostic(
        { tool, ...request },
        {
            transport: lab.transport,
            lookupClient: createLookupClient(lab.transport),
            networkMonitor: { current: async () => network, onChange: () => () => {} },
            clock: Date,
            builtAt: 0,
            random: { bytes: count => crypto.getRandomValues(new Uint8Array(count)) },
            resolver,
            endpoint,
            resolverInUse: null,
            resolvers: PRESETS,
            tickedResolvers: PRESETS,
            endpointFor: preset => endpointOf(preset, endpoint.protocol),
            onProgress: () => {},
        },
    );
    return result;
}

describe.each(['doh', 'dot'])('over %s', protocol => {
    const endpoint = endpointOf(resolver, protocol);
    // The tools drop final dots, and kdig leaves out the quotes that dig puts around alpn.
    const tidy = line => line.replace(/(\w)\.( |$)/g, '$1$2').replace(/alpn="(.*?)"/, 'alpn=$1');

    async function expectSameAsKdig({ sections }, question) {
        const [{ answers }] = await lab.kdig(endpoint, question);
        const [askedName] = valuesOf(sections.at(-1)).Question.split(' ');
        const ours = sections
            .slice(0, -1)
            .flatMap(({ rows }) => rows)
            .map(({ label, value, note }) => {
                const [type, owner = askedName] = label.split(' · ');
                const numbers = note.match(/\d+/g);
                const ttl = Number(numbers.pop());
                const data = type === 'SOA' ? [value, ...numbers] : [...numbers, value];
                return [tidy(`${type} · ${owner} ${data.join(' ')}`), ttl];
            });
        // TTLs count down between the two askings.
        const theirs = answers.map(({ name, ttl, type, text }) => [
            tidy(`${type} · ${name} ${text}`),
            expect.closeTo(ttl, -2),
        ]);
        expect(theirs).not.toEqual([]);
        expect(Object.fromEntries(ours)).toEqual(Object.fromEntries(theirs));
    }

    test.each([
        ['hop1.lab.test', 'A'],
        ['www.lab.test', 'AAAA'],
        ['alias.lab.test', 'CNAME'],
        ['_sip._tcp.lab.test', 'SRV'],
        ['1.2.0.192.in-addr.arpa', 'PTR'],
        ...['MX', 'TXT', 'NS', 'SOA', 'CAA', 'HTTPS'].map(type => ['lab.test', type]),
        ['child.lab.test', 'DS'],
        ['_443._tcp.lab.test', 'TLSA'],
        ...['DNSKEY', 'CDS', 'CDNSKEY', 'SSHFP', 'SMIMEA', 'OPENPGPKEY', 'TYPE44'].map(type => ['keys.lab.test', type]),
        ...['NAPTR', 'URI', 'HINFO', 'RP', 'TYPE65280'].map(type => ['sip.lab.test', type]),
        ...['*.any', 'mia-', 'col·legi', 'i❤\ufe0f', 'my\\032printer\\.2', 'zero'].map(name => [`${name}.lab.test`, 'A']),
        ['129.128/26.2.0.192.in-addr.arpa', 'PTR'],
    ])('DNS Lookup agrees with kdig on %s %s', async (text, type) => {
        // kdig gets an international name as Node converts it, since its own conversion refuses emoji.
        const name = /^[!-~]+$/.test(text) ? text : domainToASCII(text);
        await expectSameAsKdig(await run('dnsLookup', { text, type, endpoint }), [name, type]);
    });

    test.each([
        ['missing.lab.test', 'NXDOMAIN', 'No such name'],
        ['www.lab.test', 'NOERROR', 'No MX record'],
        ['outside.example', 'REFUSED', 'Cloudflare refused the query'],
    ])('for %s, where kdig says %s, DNS Lookup says "%s"', async (text, rcode, headline) => {
        const [theirs] = await lab.kdig(endpoint, [text, 'MX']);
        const ours = await run('dnsLookup', { text, type: 'MX', endpoint });
        expect(theirs).toMatchObject({ rcode, answers: [] });
        expect(ours.headline).toBe(headline);
        expect(valuesOf(ours.sections.at(-1))).toMatchObject({ Status: rcode, Flags: theirs.flags });
    });

    test.each(['192.0.2.1', '192.0.2.9', '192.0.2.129', '2001:db8::1'])(
        'Reverse DNS agrees with kdig -x on %s',
        async text => {
            await expectSameAsKdig(await run('reverseDns', { text, endpoint }), ['-x', text]);
        },
    );

    test('DNS Lookup agrees with kdig on the root’s name servers', async () => {
        const other = endpointOf(PRESETS[1], protocol);
        const identity = await lab.authority.issue(hostsOf(other));
        const { ports } = await lab.startResolver({ identity, zones: { ...ZONES, '.': APEX } });
        lab.network.route(hostsOf(other), DEFAULT_PORTS[protocol], ports[protocol]);

        const [{ answers }] = await lab.kdig(other, ['.', 'NS']);
        const { sections } = await run('dnsLookup', { text: '.', type: 'NS', source: PRESETS[1].id, endpoint });
        expect(answers).toMatchObject([{ name: '.', text: 'ns1.lab.test.' }]);
        expect(sections[0].rows).toMatchObject([{ label: 'NS', value: 'ns1.lab.test' }]);
    });

    test('Benchmark gets five answers from each preset', async () => {
        const { sections } = await run('benchmark', { endpoint });
        expect(sections[0].rows.map(({ samplesMs, failures }) => samplesMs.length - failures)).toEqual(PRESETS.map(() => 5));
    });
});

const ODD_SUBJECT =
    '/jurisdictionC=PT/serialNumber=42/postalCode=1000/O=Café, "Inc."/OU=#1+UID=ca/emailAddress=ca@lab.test/CN=a\\+b';

describe.each([
    ['good.lab.test', 'good.lab.test', { daysLeft: 45.5 }, 'Verification: OK', 'Valid · 45 days left'],
    ['expired.lab.test', 'expired.lab.test', { daysLeft: -3 / 24 }, 'certificate has expired', 'Expired'],
    ['own.lab.test', 'own.lab.test', { selfSigned: true }, 'self-signed certificate', 'Self-signed'],
    [
        'corp.lab.test',
        'corp.lab.test',
        { daysLeft: 80, issuer: { subject: '/DC=test/DC=corp/CN=Issuing CA', daysLeft: 5.5 } },
        'Verification: OK',
        'An issuer has 5 days left',
    ],
    [
        'odd.lab.test',
        'odd.lab.test',
        { daysLeft: 9.5, issuer: { subject: ODD_SUBJECT } },
        'Verification: OK',
        'Valid · 9 days left',
    ],
    ['wrong.lab.test', 'other.lab.test', {}, 'hostname mismatch', 'Wrong name'],
])('the certificate at %s', (host, issuedTo, options, opensslSays, headline) => {
    const endpoint = { protocol: 'dot', serverName: host, port: 853, bootstrapIps: [] };
    const toMinute = date => Math.floor(Date.parse(date) / 60_000);
    let handshake, extension;

    beforeAll(async () => {
        const identity = await lab.authority.issue([issuedTo, `*.${issuedTo}`, '192.0.2.1'], options);
        await lab.serve(
            [host],
            853,
            createTlsServer(identity, socket => socket.on('error', () => {}).end()),
        );
        const port = await lab.network.portFor({ by: 'openssl', host, port: 853 });
        const checks = ['-CAfile', lab.authority.root.certFile, '-verify_hostname', host, '-nameopt', 'RFC2253,-esc_msb'];
        handshake = await runProgram('openssl', ['s_client', '-connect', `${LOOPBACK}:${port}`, ...checks]);
        extension = await runProgram('openssl', ['x509', '-in', identity.certFile, '-noout', '-ext', 'subjectAltName']);
    });

    test.each(['domainCertificate', 'certInspector'])('reads in %s as it does in openssl', async tool => {
        const result = await run(tool, { text: `${host}:853`, endpoint });
        expect(handshake).toContain(opensslSays);
        expect(result.headline).toBe(headline);

        const printed = [...handshake.matchAll(/^ *\d s:(.*)\n +i:(.*)\n.*\n +v:NotBefore: (.*); NotAfter: (.*)$/gm)];
        const theirs = printed.map(([, subject, issuer, from, until]) => [subject, issuer, toMinute(from), toMinute(until)]);
        const shown = result.sections.map(valuesOf);
        const ours = shown.map(values => [
            values.Subject,
            values.Issuer,
            ...[values['Valid from'], values['Valid until']].map(toMinute),
        ]);
        expect(ours).toEqual(tool === 'domainCertificate' && result.outcome === 'ok' ? theirs.slice(0, 1) : theirs);
        expect(shown[0]['Names (SANs)'].split('\n')).toEqual(extension.match(/(?<=DNS:|IP Address:)[^,\n]+/g));
    });
});

describe('Hijack Detector', () => {
    const outcomesOf = ({ sections }) => sections[0].rows.map(({ outcome }) => outcome).join(' ');
    const serveProbe = status =>
        lab.serve(
            [HOSTS.portalProbe.host],
            80,
            createHttpServer((_, response) => response.writeHead(status).end('Sign in')),
        );
    const serveSite = async authority =>
        lab.serve([HOSTS.knownSite.host], 443, createTlsServer(await authority.issue([HOSTS.knownSite.host])));

    test.each([
        ['a clean network', 204, 'authority', 'pass pass pass pass pass'],
        ['a portal', 200, 'userAuthority', 'pass pass fail pass warn'],
        ['TLS inspection', 204, 'userAuthority', 'pass pass pass pass fail'],
    ])('names the right step for %s', async (_, status, authority, outcomes) => {
        await Promise.all([serveProbe(status), serveSite(lab[authority])]);
        expect(outcomesOf(await run('hijackDetector'))).toBe(outcomes);
    });

    test('catches a DNS server that lies', async () => {
        const zones = { com: `${ZONES.com}* 300 A 192.0.2.66\n`, net: ZONES.net.replace('198.41.0.4', '192.0.2.66') };
        const { ports } = await lab.startResolver({ identity: await lab.authority.issue(['liar.lab.test']), zones });
        lab.network.route(['192.0.2.53'], 53, ports.plain);
        await Promise.all([serveProbe(204), serveSite(lab.authority)]);
        // The portal probe dials the invented address, where nothing listens.
        expect(outcomesOf(await run('hijackDetector', { dnsServer: '192.0.2.53' }))).toBe('fail fail warn pass pass');
    });
});

test('HTTP Headers shows a redirect and repeated headers, without waiting for a body that never ends', async () => {
    const headers = { location: '/next', 'set-cookie': ['a=1', 'b=2'] };
    await lab.serve(
        ['web.lab.test'],
        80,
        createHttpServer((_, response) => response.writeHead(301, headers).write('…')),
    );
    const { headline, sections } = await run('httpHeaders', { text: 'http://web.lab.test' });
    expect(headline).toContain('301');
    expect(sections[0].rows.slice(0, 3).map(({ value }) => value)).toEqual(['/next', 'a=1', 'b=2']);
});
