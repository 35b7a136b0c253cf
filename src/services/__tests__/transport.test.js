import { encode } from 'dns-packet';

import { native } from '../native';
import { transport } from '../transport';

jest.mock('../native', () => ({
    native: Object.fromEntries(['request', 'connect', 'write', 'read', 'lookup', 'close'].map(name => [name, jest.fn()])),
}));

const peer = { host: 'ab12cd.dns.example.net', port: 853, tls: true, timeoutMs: 3000 };

beforeEach(() => jest.resetAllMocks());

test('bytes cross as base64, and deadlines as whole milliseconds', async () => {
    native.request.mockResolvedValue('{"status":200,"headers":[],"body":"AP8=","truncated":false}');
    const response = await transport.request({ url: 'https://example.net/', body: Uint8Array.of(1, 2, 3), timeoutMs: 99.2 });

    expect(JSON.parse(native.request.mock.calls[0][1])).toEqual({
        url: 'https://example.net/',
        body: 'AQID',
        timeoutMs: 100,
    });
    expect([...response.body]).toEqual([0, 255]);
});

test('a stream keeps to its own socket, and reads null at its end', async () => {
    native.connect.mockResolvedValue('{}');
    native.read.mockResolvedValueOnce('AQ==').mockResolvedValueOnce('');
    const stream = await transport.connect(peer);
    await transport.connect(peer);
    const [[id], [otherId]] = native.connect.mock.calls;

    expect([...(await stream.read({ timeoutMs: 10 }))]).toEqual([1]);
    expect(await stream.read({ timeoutMs: 10 })).toBeNull();
    stream.close();
    expect(native.close.mock.calls).toEqual([[id]]);
    expect(otherId).not.toBe(id);
});

test('aborting closes the socket and reads as cancelled', async () => {
    native.connect.mockReturnValue(
        new Promise((_, reject) => native.close.mockImplementation(() => reject({ code: 'refused' }))),
    );
    const controller = new AbortController();
    const connecting = transport.connect({ ...peer, signal: controller.signal });
    controller.abort();
    await expect(connecting).rejects.toMatchObject({ code: 'cancelled' });
});

test('a native error keeps its code and loses the host', async () => {
    native.connect.mockRejectedValue(Object.assign(new Error(`No name matching ${peer.host}`), { code: 'tls' }));
    await expect(transport.connect(peer)).rejects.toMatchObject({
        code: 'tls',
        message: expect.not.stringContaining('ab12cd'),
    });
});

describe('a system lookup that returns the reply as it came', () => {
    const lookUp = message => {
        native.lookup.mockResolvedValue(
            JSON.stringify({ reply: encode({ type: 'response', ...message }).toString('base64'), transport: 'encrypted' }),
        );
        return transport.lookup({ name: 'a.example', type: 'A', timeoutMs: 10 });
    };

    test('is decoded', () =>
        expect(lookUp({ answers: [{ name: 'a.example', type: 'A', data: '192.0.2.1' }] })).resolves.toMatchObject({
            answers: [{ type: 'A', text: '192.0.2.1' }],
            transport: 'encrypted',
        }));

    test('fails on SERVFAIL', () => expect(lookUp({ flags: 2 })).rejects.toMatchObject({ code: 'refused' }));
});
