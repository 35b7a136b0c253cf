import { createClient, queryPlain } from '~/dns/client';
import { PRESETS } from '~/dns/presets';
import { DEFAULT_PORTS, endpointOf } from '~/dns/resolver';

import { hostsOf, NETWORK_DNS, startLab } from './lab';

const LIMITS = { timeoutMs: 10_000 };
const QUESTIONS = [
    ['hop1.lab.test', 'A'],
    ['www.lab.test', 'AAAA'],
    ['alias.lab.test', 'CNAME'],
    ['_sip._tcp.lab.test', 'SRV'],
    ['129.2.0.192.in-addr.arpa', 'PTR'],
    ...['MX', 'TXT', 'NS', 'SOA', 'CAA', 'HTTPS'].map(type => ['lab.test', type]),
    ['large.lab.test', 'TXT'],
    ['missing.lab.test', 'A'],
    ['outside.example', 'A'],
];

let lab;
jest.setTimeout(30_000);
beforeEach(async () => (lab = await startLab()));
afterEach(() => expect(lab.transport.openSockets()).toBe(0));
afterEach(() => lab?.stop());

describe.each(['doh', 'dot'])('over %s', protocol => {
    // One address, so that a slow machine starts no race and connections can be counted.
    const preset = { ...endpointOf(PRESETS[0], protocol), bootstrapIps: ['1.1.1.1'] };
    const port = DEFAULT_PORTS[protocol];

    test('every record type reads as kdig reads it, on one connection', async () => {
        // TTLs count down between the two askings, and kdig leaves out the quotes that dig puts around alpn.
        const essence = ({ rcode, answers }) => [
            rcode,
            ...answers.map(({ name, type, text }) => `${name} ${type} ${text.replace(/alpn="(.*?)"/, 'alpn=$1')}`),
        ];
        const client = createClient(lab.transport, preset);
        const replies = [];
        for (const [name, type] of QUESTIONS) replies.push(await client.query(name, type, LIMITS));
        client.close();

        expect(lab.network.contacts).toMatchObject([{ host: '1.1.1.1', port }]);
        expect(new Set(replies.flatMap(({ answers }) => answers.map(({ type }) => type))).size).toBe(11);
        expect(replies.map(essence)).toEqual((await lab.kdig(preset, ...QUESTIONS)).map(essence));
    });

    test('queries made at once each get their own answer', async () => {
        const names = Array.from({ length: 12 }, (_, index) => `n${index}.any.lab.test.`);
        const client = createClient(lab.transport, preset);
        await client.query('www.lab.test', 'A', LIMITS);
        const replies = await Promise.all(names.map(name => client.query(name, 'A', LIMITS)));
        client.close();
        expect(replies.map(({ answers }) => answers[0].name)).toEqual(names);
    });

    test('the network can read neither a name nor its length', async () => {
        const client = createClient(lab.transport, preset);
        const bytesSent = () =>
            Buffer.concat(
                lab.network.contacts[0].chunks.filter(({ direction }) => direction === 'up').map(({ bytes }) => bytes),
            ).length;
        async function sizeOf(label) {
            const before = bytesSent();
            await client.query(`${label}.any.lab.test`, 'A', LIMITS);
            return bytesSent() - before;
        }
        // HTTP/2 is still settling its connection during the first two.
        await client.query('secret.any.lab.test', 'A', LIMITS);
        await sizeOf('secret');
        expect(await sizeOf('secret'.repeat(10))).toBe(await sizeOf('secret'));
        client.close();
        expect(lab.network.revealing('secret')).toEqual([]);
    });

    test('a client outlives a restart of its server', async () => {
        async function startServer() {
            const unbound = await lab.startResolver({ identity: await lab.authority.issue(hostsOf(preset)) });
            lab.network.route(hostsOf(preset), port, unbound.ports[protocol]);
            return unbound;
        }
        const client = createClient(lab.transport, preset);
        const first = await startServer();
        await client.query('www.lab.test', 'A', LIMITS);
        await startServer();
        await first.stop();
        expect(await client.query('www.lab.test', 'A', LIMITS)).toMatchObject({ answers: [{ text: '192.0.2.1' }] });
        client.close();
        expect(lab.network.contacts).toHaveLength(2);
    });
});

describe('a plain query', () => {
    const ask = (name, type) =>
        queryPlain(lab.transport, { addresses: [NETWORK_DNS], random: { bytes: () => [0xbe, 0xef] } }, name, type, LIMITS);

    test('is one datagram, which the network can read', async () => {
        expect(await ask('canary.any.lab.test', 'A')).toMatchObject({ id: 0xbeef, answers: [{ text: '192.0.2.2' }] });
        expect(lab.network.revealing('canary')).toMatchObject([{ host: NETWORK_DNS, port: 53, udp: true }]);
    });

    test('is asked again over TCP when the answer does not fit', async () => {
        const { answers } = await ask('large.lab.test', 'TXT');
        expect(answers[0].text.match(/x/g)).toHaveLength(2000);
        expect(lab.network.contacts).toMatchObject([{ udp: true }, { udp: false }]);
    });
});
