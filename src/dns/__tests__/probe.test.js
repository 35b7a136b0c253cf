import { decodeMessage } from '~/dns/codec';

import { dohResponse, outcomeOf, replyTo, scriptedStream, scriptedTransport } from '../../../test/support/scriptedTransport';
import { sleep } from '../deadline';
import { isReachable, probe } from '../probe';

const ADDRESS = '192.0.2.53';
const DOH = { protocol: 'doh', url: 'https://dns.example:8443/a1b2c3', bootstrapIps: [ADDRESS] };
const DOT = { protocol: 'dot', serverName: 'a1b2c3.dns.example', port: 853, bootstrapIps: [ADDRESS] };

jest.useFakeTimers();
afterEach(() => expect(jest.getTimerCount()).toBe(0));

describe.each([DOH, DOT])('over $protocol', endpoint => {
    test('passes, with its time', async () => {
        expect((await outcomeOf(probe(scriptedTransport(), endpoint))).value).toEqual({ ok: true, ms: 10 });
        expect((await outcomeOf(isReachable(scriptedTransport(), endpoint))).value).toBe(true);
    });

    test.each([
        ['tls', 'tls', 10],
        ['refused', 'refused', 10],
        ['silent', 'timeout', 3000],
    ])('a server that is %s gives %s', async (fault, code, ms) => {
        const transport = scriptedTransport({ faults: { [ADDRESS]: fault } });
        expect(await outcomeOf(probe(transport, endpoint))).toEqual({
            value: { ok: false, code, message: expect.any(String) },
            ms,
        });
        expect((await outcomeOf(isReachable(transport, endpoint))).value).toBe(false);
    });
});

test.each([
    ['NXDOMAIN', 3, { ok: true }],
    ['SERVFAIL', 2, { ok: false, code: 'refused', message: expect.stringContaining('SERVFAIL') }],
    ['REFUSED', 5, { ok: false, code: 'refused', message: expect.stringContaining('REFUSED') }],
])('a reply of %s', async (_, flags, result) => {
    const transport = scriptedTransport();
    transport.request.mockImplementation(async ({ body }) => dohResponse(replyTo(body, { flags, answers: [] })));
    expect(await probe(transport, DOH)).toMatchObject(result);
    expect(decodeMessage(transport.request.mock.lastCall[0].body).questions).toEqual([{ name: 'example.com.', type: 'A' }]);
});

describe('where an https request needs the phone’s DNS', () => {
    const phone = (request, handshake) =>
        scriptedTransport({ dialsHttps: false, faults: { 'by name': request, [ADDRESS]: handshake } });

    test.each([
        ['refused', 'tls', 'tls', 20],
        ['refused', 'refused', 'refused', 20],
        ['refused', 'silent', 'timeout', 3000],
        ['refused', undefined, 'refused', 20],
        ['silent', 'tls', 'tls', 3000],
        ['silent', 'refused', 'refused', 3000],
        ['silent', 'silent', 'timeout', 3000],
        ['silent', undefined, 'timeout', 3000],
    ])('a request that is %s and a handshake whose fault is %s give %s', async (request, handshake, code, ms) => {
        expect(await outcomeOf(probe(phone(request, handshake), DOH))).toMatchObject({ value: { ok: false, code }, ms });
    });

    test.each([
        ['is answered', undefined, DOH],
        ['meets a bad certificate', 'tls', DOH],
        ['fails and there is no bootstrap IP', 'refused', { ...DOH, bootstrapIps: [] }],
    ])('no handshake is made when the request %s', async (_, request, endpoint) => {
        const transport = phone(request);
        expect((await outcomeOf(probe(transport, endpoint))).value.code).toBe(request);
        expect(transport.connect).not.toHaveBeenCalled();
    });

    test('a slow answer passes, whatever the handshake found', async () => {
        const transport = phone(undefined, 'tls');
        transport.request.mockImplementation(({ body }) => sleep(2500).then(() => dohResponse(replyTo(body))));
        expect((await outcomeOf(probe(transport, DOH))).value).toEqual({ ok: true, ms: 2500 });
    });

    test.each(['silent', 'refused'])('cancelling after a %s request ends the handshake too', async request => {
        const controller = new AbortController();
        setTimeout(() => controller.abort(), 1500);
        const outcome = await outcomeOf(probe(phone(request, 'silent'), DOH, controller.signal));
        expect(outcome).toMatchObject({ error: { code: 'cancelled' }, ms: 1500 });
    });

    test('a handshake alone shows that DoH is reachable', async () => {
        const transport = phone('refused');
        const stream = scriptedStream();
        transport.connect.mockResolvedValue(stream);
        expect(await isReachable(transport, DOH)).toBe(true);
        expect(transport.connect.mock.calls).toMatchObject([
            [{ host: 'dns.example', port: 8443, address: ADDRESS, tls: true }],
        ]);
        expect(stream.close).toHaveBeenCalled();
    });
});
