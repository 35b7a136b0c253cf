import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { transport } from '~/services/transport';

import { freePorts, listen, LOOPBACK } from '../../interop/lab/loopback';
import { describeOnPhone } from './phone';

const ROUTES = {
    '/echo': async (request, response) => response.setHeader('X-Kind', 'Echo').end(await buffer(request)),
    '/moved': (_, response) => response.writeHead(302, { location: '/echo' }).end(),
    // On Linux, URLSession heeds the header only in this spelling.
    '/cookie': (_, response) => response.setHeader('Set-Cookie', 'id=1').end(),
    '/reset': request => request.socket.resetAndDestroy(),
    '/endless': (_, response) => response.write(Buffer.alloc(4096)),
    '/silent': () => {},
};

describeOnPhone('an HTTP request', () => {
    let http, server, seen;

    beforeEach(async () => {
        seen = [];
        http = createServer((request, response) => {
            seen.push(request.headers);
            ROUTES[request.url](request, response);
        });
        server = await listen(http);
    });
    afterEach(() => server.close());

    function send(path, options) {
        const url = `http://${LOOPBACK}:${server.port}${path}`;
        return transport.request({ url, method: 'GET', headers: {}, maxBytes: 256, timeoutMs: 30_000, ...options });
    }

    test('carries every byte both ways, and names headers in lower case', async () => {
        const body = Uint8Array.from({ length: 256 }, (_, byte) => byte);
        const response = await send('/echo', {
            method: 'POST',
            headers: { 'content-type': 'application/dns-message' },
            body,
        });
        expect(response).toEqual({
            status: 200,
            headers: expect.arrayContaining([['x-kind', 'Echo']]),
            body,
            truncated: false,
        });
        expect(seen[0]['content-type']).toBe('application/dns-message');
    });

    test('names neither the app nor the user’s languages', async () => {
        await send('/echo');
        expect(seen).toMatchObject([{ 'user-agent': 'CFNetwork', 'accept-language': '*' }]);
    });

    test('follows no redirect', async () => {
        expect(await send('/moved')).toMatchObject({
            status: 302,
            headers: expect.arrayContaining([['location', '/echo']]),
        });
        expect(seen).toHaveLength(1);
    });

    test('keeps no cookie', async () => {
        await send('/cookie');
        await send('/cookie');
        expect(seen.map(headers => headers.cookie)).toEqual([undefined, undefined]);
    });

    test('is sent once more, and only once, if its connection is lost before any answer', async () => {
        await expect(send('/reset', { method: 'POST' })).rejects.toMatchObject({ code: 'refused' });
        expect(seen).toHaveLength(2);
    });

    test.each([
        [100, true],
        [0, false],
    ])('stops after %i bytes of a body that has no end', async (maxBytes, truncated) => {
        expect(await send('/endless', { maxBytes })).toMatchObject({
            status: 200,
            body: new Uint8Array(maxBytes),
            truncated,
        });
    });

    test('dials the address that it is given, under the URL’s host', async () => {
        // Nothing listens on this second loopback address.
        const host = `127.0.0.2:${server.port}`;
        await send('', { url: `http://${host}/echo`, address: LOOPBACK });
        expect(seen).toMatchObject([{ host }]);
    });

    test('times out on a silent server', async () => {
        await expect(send('/silent', { timeoutMs: 100 })).rejects.toMatchObject({ code: 'timeout' });
    });

    test('ends when it is aborted', async () => {
        const control = new AbortController();
        const response = send('/silent', { signal: control.signal });
        await once(http, 'request');
        control.abort();
        await expect(response).rejects.toMatchObject({ code: 'cancelled' });
    });

    test('is refused by a closed port, and for a URL that is not the web’s', async () => {
        const [port] = await freePorts(1);
        for (const url of [`http://${LOOPBACK}:${port}/`, 'file://localhost/harness', 'no URL']) {
            await expect(send('', { url })).rejects.toMatchObject({ code: 'refused' });
        }
    });
});
