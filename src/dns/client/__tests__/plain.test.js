import packet from 'dns-packet';

import { queryPlain } from '..';
import { outcomeOf, replyTo, scriptedStream, scriptedTransport, silence } from '../../../../test/support/scriptedTransport';

const ROUTER = '192.168.1.1';
const ANSWERED = { value: { id: 0xbeef, answers: [{ text: '192.0.2.1' }] } };

let transport;
jest.useFakeTimers();
beforeEach(() => (transport = scriptedTransport()));
afterEach(() => expect(jest.getTimerCount()).toBe(0));

const ask = (addresses = [ROUTER]) =>
    outcomeOf(
        queryPlain(transport, { addresses, random: { bytes: () => [0xbe, 0xef] } }, 'a.test', 'A', { timeoutMs: 10_000 }),
    );

test('sends one unpadded datagram to port 53', async () => {
    expect(await ask()).toMatchObject(ANSWERED);
    expect(transport.exchange.mock.calls).toMatchObject([[{ address: ROUTER, port: 53, body: { length: 24 } }]]);
});

test('sends it again if it is lost', async () => {
    transport.exchange.mockImplementationOnce(silence);
    expect(await ask()).toMatchObject({ ...ANSWERED, ms: 2010 });
});

test('gives a silent server all of the time', async () => {
    transport.exchange.mockImplementation(silence);
    expect(await ask()).toMatchObject({ error: { code: 'timeout' }, ms: 10_000 });
});

test('asks over TCP after a truncated reply, even one that ends inside a record', async () => {
    const stream = scriptedStream();
    transport.connect.mockResolvedValue(stream);
    transport.exchange.mockImplementation(async ({ body }) =>
        replyTo(body, { flags: packet.TRUNCATED_RESPONSE }).subarray(0, -2),
    );
    expect(await ask()).toMatchObject(ANSWERED);
    expect(transport.connect.mock.calls).toMatchObject([[{ address: ROUTER, port: 53, tls: false }]]);
    expect(stream.close).toHaveBeenCalled();
});

test('takes no reply that has another id', async () => {
    transport.exchange.mockImplementation(async ({ body }) => replyTo(body, { id: 1 }));
    expect(await ask()).toMatchObject({ error: { message: expect.stringContaining('does not match') } });
});

test('says so when the network’s servers are not known', async () => {
    expect(await ask([])).toMatchObject({ error: { code: 'refused', message: expect.stringContaining('cannot tell') } });
});
