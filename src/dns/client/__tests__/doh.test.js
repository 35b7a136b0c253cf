import { Failure } from '~/dns/failure';

import { createClient } from '..';
import { addressesOf, dohResponse, outcomeOf, replyTo, scriptedTransport } from '../../../../test/support/scriptedTransport';

const [FIRST, SECOND] = ['192.0.2.53', '192.0.2.54'];
const ENDPOINT = { protocol: 'doh', url: 'https://dns.example:8443/A1b2c3/My%20Phone?x=1', bootstrapIps: [FIRST, SECOND] };
const ANSWERED = { value: { answers: [{ text: '192.0.2.1' }] } };
const REFUSED = 5;

let transport, client;
jest.useFakeTimers();
afterEach(() => {
    expect(transport.exchange).not.toHaveBeenCalled();
    expect(transport.connect).not.toHaveBeenCalled();
    expect(jest.getTimerCount()).toBe(0);
});

function start(options) {
    transport = scriptedTransport(options);
    client = createClient(transport, ENDPOINT);
}

const ask = () => outcomeOf(client.query('a.test', 'A', { timeoutMs: 3000 }));

function askServerThatSends(reply, response) {
    start();
    transport.request.mockImplementation(async ({ body }) => dohResponse(replyTo(body, reply), response));
    return ask();
}

test('posts a padded query with the id 0 to the URL as it is', async () => {
    start();
    expect(await ask()).toMatchObject(ANSWERED);
    const [[{ url, method, headers, body }]] = transport.request.mock.calls;
    expect([url, method, body.length, body[0], body[1]]).toEqual([ENDPOINT.url, 'POST', 128, 0, 0]);
    expect(headers).toEqual({ accept: 'application/dns-message', 'content-type': 'application/dns-message' });
});

test('keeps to the address that answered, until that one fails', async () => {
    const failures = { [FIRST]: 'silent' };
    start({ failures });
    await ask();
    expect(await ask()).toMatchObject({ ...ANSWERED, ms: 10 });
    Object.assign(failures, { [FIRST]: null, [SECOND]: 'refused' });
    expect(await ask()).toMatchObject(ANSWERED);
    expect(addressesOf(transport.request)).toEqual([FIRST, SECOND, SECOND, SECOND, FIRST]);
});

describe('where an https request cannot dial an address', () => {
    test.each(['silent', 'refused', 'tls'])('a %s server gets one request', async failure => {
        start({ dialsHttps: false, failures: { 'by name': failure } });
        expect((await ask()).error).toBeInstanceOf(Failure);
        expect(addressesOf(transport.request)).toStrictEqual([undefined]);
    });

    test('a connection that the server has closed is replaced', async () => {
        start({ dialsHttps: false });
        await ask();
        transport.request.mockRejectedValueOnce(new Failure('refused'));
        expect(await ask()).toMatchObject(ANSWERED);
    });
});

test.each([
    ['a redirect', {}, { status: 302, headers: [['location', ENDPOINT.url]] }, 'redirected'],
    ['a web page', {}, { headers: [['content-type', 'Text/HTML; charset=utf-8']] }, 'web page'],
    ['no media type', {}, { headers: [] }, 'other than a DNS answer'],
    ['an endless body', {}, { truncated: true }, 'other than a DNS answer'],
    ['a DNS answer under a 404', {}, { status: 404 }, 'HTTP 404'],
    ['a 429', {}, { status: 429 }, 'too many'],
    ['a 505', {}, { status: 505 }, 'HTTP 505'],
    ['an empty body', {}, { body: new Uint8Array(0) }, 'malformed'],
    ['another id', { id: 1 }, {}, 'does not match'],
    ['another type', { questions: [{ name: 'a.test', type: 'AAAA' }] }, {}, 'does not match'],
    ['an answer with no question', { questions: [] }, {}, 'does not match'],
])('fails on %s, without quoting the address', async (_, reply, response, words) => {
    const { error } = await askServerThatSends(reply, response);
    expect(error).toBeInstanceOf(Failure);
    expect(error).toMatchObject({ code: 'refused', message: expect.stringContaining(words) });
    expect(error.message).not.toMatch(/a1b2c3|dns\.example|192/i);
});

test.each([
    ['its question in another case', { questions: [{ name: 'A.Test', type: 'A' }] }, {}, 'NOERROR'],
    ['a media type with a parameter', {}, { headers: [['content-type', 'Application/DNS-Message; x=y']] }, 'NOERROR'],
    ['a refusal with no question', { flags: REFUSED, questions: [], answers: [] }, {}, 'REFUSED'],
])('takes %s', async (_, reply, response, rcode) => {
    expect(await askServerThatSends(reply, response)).toMatchObject({ value: { rcode } });
});
