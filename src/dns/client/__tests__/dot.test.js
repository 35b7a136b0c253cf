import fc from 'fast-check';

import { Failure } from '~/dns/failure';

import { createClient, queryOnce } from '..';
import { framed, outcomeOf, replyTo, scriptedStream, scriptedTransport } from '../../../../test/support/scriptedTransport';

const ENDPOINT = { protocol: 'dot', serverName: 'a1b2c3.dns.example', port: 8853, bootstrapIps: ['192.0.2.53'] };
const LIMITS = { timeoutMs: 3000 };
const answerFor = name => ({ value: { answers: [{ name: `${name}.`, text: '192.0.2.1' }] } });

let transport, client;
jest.useFakeTimers();
beforeEach(() => {
    transport = scriptedTransport();
    client = createClient(transport, ENDPOINT);
});
afterEach(() => {
    expect(transport.exchange).not.toHaveBeenCalled();
    expect(transport.connect).not.toHaveBeenCalledWith(expect.objectContaining({ tls: false }));
    expect(jest.getTimerCount()).toBe(0);
});

const ask = name => outcomeOf(client.query(name, 'A', LIMITS));

function nextConnection(respond) {
    const stream = scriptedStream(respond);
    transport.connect.mockResolvedValueOnce(stream);
    return stream;
}

test('dials the bootstrap IP under the server’s name, and writes one padded frame', async () => {
    const stream = nextConnection();
    expect(await outcomeOf(queryOnce(transport, ENDPOINT, 'a.test', 'A', LIMITS))).toMatchObject(answerFor('a.test'));
    expect(transport.connect.mock.calls).toMatchObject([
        [{ host: ENDPOINT.serverName, port: 8853, address: '192.0.2.53', tls: true }],
    ]);
    expect(stream.write.mock.calls.map(([bytes]) => [bytes[0], bytes[1], bytes.length])).toEqual([[0, 128, 130]]);
    expect(stream.close).toHaveBeenCalled();
});

test('keeps its connection until it is closed', async () => {
    const stream = nextConnection();
    await ask('a.test');
    expect(await ask('b.test')).toMatchObject(answerFor('b.test'));
    expect(transport.connect).toHaveBeenCalledTimes(1);
    expect(stream.close).not.toHaveBeenCalled();
    client.close();
    expect(stream.close).toHaveBeenCalled();
});

test('finds its reply among stray ones, however the stream is split', async () => {
    const property = fc.asyncProperty(fc.integer({ min: 1, max: 150 }), async size => {
        let unsent = [];
        client = createClient(transport, ENDPOINT);
        nextConnection(query => {
            const stray = [...framed(replyTo(query, { id: 999 }))];
            const bytes = [...unsent, ...stray, ...framed(replyTo(query)), ...stray.slice(0, size)];
            unsent = stray.slice(size);
            return Array.from({ length: Math.ceil(bytes.length / size) }, () => Uint8Array.from(bytes.splice(0, size)));
        });
        expect([await ask('a.test'), await ask('b.test')]).toMatchObject([
            answerFor('a.test'),
            { ...answerFor('b.test'), ms: 0 },
        ]);
    });
    await fc.assert(property, { seed: 1, examples: [[1]] });
});

test.each([
    ['closed', null],
    ['reset', new Failure('refused')],
    ['cut without a TLS goodbye', new Failure('tls')],
])('dials again when the kept connection was %s', async (_, ending) => {
    const stream = nextConnection(query => [framed(replyTo(query)), ending]);
    await ask('a.test');
    expect(await ask('b.test')).toMatchObject(answerFor('b.test'));
    expect(stream.close).toHaveBeenCalled();
});

test.each([
    ['a close', () => [null], 'closed the connection'],
    ['half a reply', query => [framed(replyTo(query)).subarray(0, 9), null], 'closed the connection'],
    ['a malformed reply', query => [framed(replyTo(query).subarray(0, 20))], 'malformed'],
    ['an empty frame', () => [Uint8Array.of(0, 0)], 'malformed'],
    ['an echo of the query', query => [framed(query)], 'does not match'],
    [
        'the answer to another name',
        query => [framed(replyTo(query, { questions: [{ name: 'b.test', type: 'A' }] }))],
        'does not match',
    ],
])('fails at once, and for good, when a new connection gives %s', async (_, respond, words) => {
    const stream = nextConnection(respond);
    expect(await ask('a.test')).toMatchObject({
        error: { code: 'refused', message: expect.stringContaining(words) },
        ms: 0,
    });
    expect(stream.close).toHaveBeenCalled();
    expect(transport.connect).toHaveBeenCalledTimes(1);
});

test('connecting and asking share one time limit', async () => {
    const stream = scriptedStream(() => []);
    transport.connect.mockImplementationOnce(() => new Promise(resolve => setTimeout(resolve, 2000, stream)));
    expect(await ask('a.test')).toMatchObject({ error: { code: 'timeout' }, ms: 3000 });
    expect(stream.close).toHaveBeenCalled();
});

test('cancelling one of several queries leaves the others their answers', async () => {
    const stalled = nextConnection(() => []);
    const controller = new AbortController();
    setTimeout(() => controller.abort(), 5);
    const queries = [controller.signal, undefined, undefined].map((signal, index) =>
        client.query(`n${index}.test`, 'A', { ...LIMITS, signal }),
    );
    const { value } = await outcomeOf(Promise.allSettled(queries));
    expect(value).toMatchObject([{ reason: { code: 'cancelled' } }, answerFor('n1.test'), answerFor('n2.test')]);
    expect(stalled.close).toHaveBeenCalled();
});

test('a query that outlasts its client frees its own connection', async () => {
    const stream = nextConnection();
    const asking = ask('a.test');
    client.close();
    expect(await asking).toMatchObject(answerFor('a.test'));
    expect(stream.close).toHaveBeenCalled();
});
