import { replyTo } from '../../../../test/standIns/internet/wire';
import { inputsOf } from '../../../../test/support/statusInputs';
import { Failure } from '../../failure';
import { diagnose } from '../diagnose';

const HOST = 'dns.example.net';
const RESOLVER = { protocol: 'dot', serverName: HOST, port: 853, bootstrapIps: [] };
const NO_RECORD = { rcode: 'NOERROR', answers: [] };

const found = (...records) => ({ rcode: 'NOERROR', answers: records.map(([type, data]) => ({ name: HOST, type, data })) });

/** Resolves with the diagnosis, and the addresses that were then dialled, on a network whose DNS gives these answers. */
async function diagnoseWith(answers, overrides) {
    const dialled = new Set();
    async function refuse({ address }) {
        dialled.add(address);
        throw new Failure('refused');
    }
    const exchange = async ({ body }) => replyTo(body, (name, type) => answers[type]);
    const subject = {
        resolver: RESOLVER,
        endpoint: RESOLVER,
        inputs: inputsOf({ kind: 'android' }),
        transport: { exchange, connect: refuse, inspect: refuse, ...overrides },
        random: { bytes: count => new Uint8Array(count) },
    };
    const diagnosis = await diagnose(subject, { lookupWorks: false, timeLeft: () => ({ timeoutMs: 3000 }) });
    return { ...diagnosis, dialled: [...dialled] };
}

test.each([
    ['an address behind an alias', { A: found(['CNAME', 'edge.example.net'], ['A', '192.0.2.1']) }, ['192.0.2.1']],
    ['only an IPv6 address', { A: NO_RECORD, AAAA: found(['AAAA', '2001:db8::1']) }, ['2001:db8::1']],
    ['no address of either kind', { A: NO_RECORD, AAAA: NO_RECORD }, []],
    ['no such name', { A: { rcode: 'NXDOMAIN', answers: [] } }, []],
    ['the address that filters block with', { A: found(['A', '0.0.0.0']) }, []],
])('the network’s DNS gives %s', async (_, answers, addresses) => {
    const { nameFound, dialled } = await diagnoseWith(answers);
    expect(dialled).toEqual(addresses);
    expect(nameFound === false).toBe(addresses.length === 0);
});

test('a bug is not taken for a server that showed no certificate', async () => {
    await expect(diagnoseWith({ A: found(['A', '192.0.2.1']) }, { inspect: async () => null.chain })).rejects.toThrow(
        'chain',
    );
});
