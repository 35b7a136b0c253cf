import { decodeMessage } from '~/dns/codec';

import { dohResponse, outcomeOf, replyTo, scriptedStream, scriptedTransport } from '../../../test/support/scriptedTransport';
import { probe, probeByAddress } from '../probe';

const ADDRESS = '192.0.2.53';
const LIMITS = { timeoutMs: 3000 };
const DOH = { protocol: 'doh', url: 'https://dns.example:8443/a1b2c3', bootstrapIps: [ADDRESS] };
const DOT = { protocol: 'dot', serverName: 'a1b2c3.dns.example', port: 853, bootstrapIps: [ADDRESS] };

jest.useFakeTimers();
afterEach(() => expect(jest.getTimerCount()).toBe(0));

describe.each([DOH, DOT])('over $protocol', endpoint => {
    test('passes, with its time', async () => {
        expect((await outcomeOf(probe(scriptedTransport(), endpoint))).value).toEqual({ ok: true, ms: 10 });
        expect((await outcomeOf(probeByAddress(scriptedTransport(), endpoint, LIMITS))).value.ok).toBe(true);
    });

    test.each([
        ['tls', 'tls', 10],
        ['refused', 'refused', 10],
        ['silent', 'timeout', 3000],
    ])('a server that is %s gives %s', async (failure, code, ms) => {
        const transport = scriptedTransport({ failures: { [ADDRESS]: failure } });
        expect(await outcomeOf(probe(transport, endpoint))).toEqual({
            value: { ok: false, code, message: expect.any(String), reached: false },
            ms,
        });
        expect((await outcomeOf(probeByAddress(transport, endpoint, LIMITS))).value.code).toBe(code);
    });
});

test.each([
    ['NXDOMAIN', 3, { ok: true }],
    ['SERVFAIL', 2, { ok: false, code: 'refused', reached: true, message: expect.stringContaining('SERVFAIL') }],
    ['REFUSED', 5, { ok: false, code: 'refused', reached: true, message: expect.stringContaining('REFUSED') }],
])('a reply of %s', async (_, flags, result) => {
    const transport = scriptedTransport();
    transport.request.mockImplementation(async ({ body }) => dohResponse(replyTo(body, { flags, answers: [] })));
    expect(await probe(transport, DOH)).toMatchObject(result);
    expect(decodeMessage(transport.request.mock.lastCall[0].body).questions).toEqual([{ name: 'example.com.', type: 'A' }]);
});

describe('where an https request needs the phone’s DNS', () => {
    const phone = (request, handshake) =>
        scriptedTransport({ dialsHttps: false, failures: { 'by name': request, [ADDRESS]: handshake } });

    test.each([
        ['tls', 'tls'],
        ['refused', 'refused'],
        ['silent', 'timeout'],
    ])('a probe by address finds that the server is %s', async (server, code) => {
        const { value } = await outcomeOf(probeByAddress(phone('refused', server), DOH, LIMITS));
        expect(value).toMatchObject({ ok: false, code });
    });

    test('a handshake alone shows that DoH is reachable', async () => {
        const transport = phone('refused');
        const stream = scriptedStream();
        transport.connect.mockResolvedValue(stream);
        expect(await probeByAddress(transport, DOH, LIMITS)).toMatchObject({ ok: true });
        expect(transport.connect.mock.calls).toMatchObject([
            [{ host: 'dns.example', port: 8443, address: ADDRESS, tls: true }],
        ]);
        expect(stream.close).toHaveBeenCalled();
    });
});
