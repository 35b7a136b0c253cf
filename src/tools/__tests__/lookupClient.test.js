import { createLookupClient } from '../lookupClient';

const LIMITS = { timeoutMs: 10_000 };
const REGISTRY = 'https://rdap.example/v1/';

const reply = (status, body = '', headers = []) => ({
    status,
    headers,
    body: new TextEncoder().encode(body),
    truncated: false,
});
const json = value => reply(200, JSON.stringify(value));
const redirect = location => reply(302, '', [['location', location]]);

/** A client whose requests get these replies in turn, and then the last one again. */
function clientGetting(...replies) {
    const request = jest.fn(async () => (replies.length > 1 ? replies.shift() : replies[0]));
    return { ...createLookupClient({ request }), request, urls: () => request.mock.calls.map(([{ url }]) => url) };
}

test('a request carries the caller’s limits, and no header but Accept', async () => {
    const client = clientGetting(json({}));
    const { signal } = new AbortController();
    await client.fetchJson(REGISTRY, { timeoutMs: 1234, signal });
    expect(client.request.mock.calls[0][0]).toStrictEqual({
        url: REGISTRY,
        method: 'GET',
        headers: { Accept: 'application/json' },
        maxBytes: 2 ** 20,
        timeoutMs: 1234,
        signal,
    });
});

test('a call that was cancelled beforehand sends nothing', async () => {
    const client = clientGetting(json({}));
    const leaving = new AbortController();
    leaving.abort();
    await expect(client.fetchJson(REGISTRY, { ...LIMITS, signal: leaving.signal })).rejects.toMatchObject({
        code: 'cancelled',
    });
    expect(client.urls()).toEqual([]);
});

test('the registry is the one with the longest ending, over https only', async () => {
    const services = [
        [['uk'], ['https://uk.example/']],
        [['co.uk'], ['http://co.example/', 'https://co.example/']],
        [['kg'], ['http://kg.example/']],
    ];
    const client = clientGetting(json({ services }));
    const found = await Promise.all(['a.co.uk', 'taco.uk', 'a.kg', 'a.de'].map(name => client.findRegistry(name, LIMITS)));
    expect(found).toEqual(['https://co.example/', 'https://uk.example/', null, null]);
});

test.each([{}, { services: 'none' }, { services: [null, 5, [], ['com', 'https://a.example/'], [['com'], [7]]] }])(
    'the list of registries %j is reported as unreadable',
    file => expect(clientGetting(json(file)).findRegistry('a.com', LIMITS)).rejects.toThrow('registries could not be read'),
);

test('one malformed entry in that list costs only itself', async () => {
    const client = clientGetting(json({ services: [[null], [['com'], [null, REGISTRY]]] }));
    expect(await client.findRegistry('a.com', LIMITS)).toBe(REGISTRY);
});

test('a registry’s redirects are followed', async () => {
    const client = clientGetting(
        redirect('https://new.example/a'),
        redirect('/b/c'),
        redirect('../d'),
        json({ objectClassName: 'domain', status: ['active'] }),
    );
    expect(await client.fetchRegistration(REGISTRY, 'a.test', LIMITS)).toMatchObject({
        registration: { status: ['active'] },
    });
    expect(client.urls()).toEqual([
        `${REGISTRY}domain/a.test`,
        'https://new.example/a',
        'https://new.example/b/c',
        'https://new.example/d',
    ]);
});

test.each([
    ['a redirect to plain http', redirect('http://new.example/'), 'HTTP 302', 1],
    ['a loop of redirects', redirect('/again'), 'HTTP 302', 6],
    ['a server error', reply(503), 'HTTP 503', 1],
    ['a web page', reply(200, '<html>'), 'could not be read', 1],
    ['an error sent as a success', json({ errorCode: 400 }), 'could not be read', 1],
    ['a body over 1 MB', { ...json({}), truncated: true }, 'larger than 1 MB', 1],
])('%s is no registration', async (_, response, words, requests) => {
    const client = clientGetting(response);
    await expect(client.fetchRegistration(REGISTRY, 'a.test', LIMITS)).rejects.toThrow(words);
    expect(client.urls()).toHaveLength(requests);
});

test('an address of the other family is not passed off as the one asked for', async () => {
    expect(await clientGetting(json({ ip: '192.0.2.1' })).locate('IPv6', LIMITS)).toBeNull();
});
