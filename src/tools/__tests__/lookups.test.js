import { Failure } from '~/dns/failure';

import { openToolbox, valuesOf } from '../../../test/support/toolbox';

jest.useFakeTimers();

describe('My IP', () => {
    test('shows both families, and a place that GeoJS leaves out as unknown', async () => {
        const { sections } = await (await openToolbox({ network: 'cellular' })).run('myIp');
        const place = { Country: 'Portugal', City: 'Unknown', 'Network operator': 'Example Mobile' };
        expect(sections.map(valuesOf)).toEqual([
            { Address: '198.51.100.77', ...place },
            { Address: '2001:db8:4f:a1::77', ...place },
        ]);
    });

    test('takes having no IPv6 as normal', async () => {
        const { outcome, sections } = await (await openToolbox()).run('myIp');
        expect([outcome, valuesOf(sections[1])]).toEqual(['ok', { Address: 'None found' }]);
    });

    test('does not take a refusal by GeoJS for having no IPv4', async () => {
        const { run, transport } = await openToolbox({ network: 'cellular' });
        jest.spyOn(transport, 'request').mockRejectedValueOnce(new Failure('refused'));
        const { outcome, sections } = await run('myIp');
        expect([outcome, valuesOf(sections[0])]).toEqual(['warn', { Address: 'Sotto could not ask GeoJS' }]);
    });

    test('says when the resolver blocks GeoJS', async () => {
        const { run, transport } = await openToolbox({ using: 'AdGuard DNS' });
        jest.spyOn(transport, 'request').mockRejectedValue(new Failure('refused'));
        jest.spyOn(transport, 'lookup').mockResolvedValue({ answers: [{ type: 'A', text: '0.0.0.0' }] });
        await expect(run('myIp')).rejects.toThrow('blocked by AdGuard DNS');
    });
});

describe.each(['httpHeaders', 'domainCertificate'])('%s', tool => {
    test.each([
        ['AdGuard DNS', 'ads.example.org'],
        ['AdGuard Family', 'adult.example.org'],
        ['Quad9', 'malware.example.org'],
    ])('names %s as what blocks %s', async (using, host) => {
        const { run } = await openToolbox({ using });
        expect(await run(tool, host)).toMatchObject({ outcome: 'warn', headline: `Blocked by ${using}` });
    });

    test.each([
        ['nonexistent.example.org', {}, 'found no address'],
        ['example.org', { network: { silenced: ['Cloudflare'] } }, 'could not look its name up'],
        ['closed.example.org', {}, 'connection was refused'],
    ])('for %s with %j, says "%s"', async (host, options, words) => {
        await expect((await openToolbox(options)).run(tool, host)).rejects.toThrow(words);
    });
});

test.each(['nonexistent.lan', 'nonexistent.3gppnetwork.org'])(
    'the app never asks the resolver why %s is missing',
    async host => {
        const { run, traffic } = await openToolbox();
        await expect(run('httpHeaders', host)).rejects.toThrow('found no address');
        expect(traffic.filter(({ by }) => by === 'app')).toEqual([]);
    },
);

describe('HTTP Headers', () => {
    test.each([
        ['example.org', 'HTTP 200 · Success'],
        ['http://example.org', 'HTTP 301 · Redirect'],
        ['broken.example.org', 'HTTP 500 · Server error'],
        ['huge.example.org', 'HTTP 200 · Success'],
    ])('%s gives "%s" from one request, which reads no body', async (url, headline) => {
        const { run, transport, history } = await openToolbox();
        const request = jest.spyOn(transport, 'request');
        expect(await run('httpHeaders', url)).toMatchObject({ headline });
        expect(request.mock.calls).toMatchObject([[{ method: 'GET', maxBytes: 0 }]]);
        expect(history()).toHaveLength(1);
    });

    test.each([
        ['../next?a=1#top', 'https://example.org/next?a=1'],
        ['//Other.example', 'https://other.example/'],
        ['http://other.example/a b', 'http://other.example/a%20b'],
        ['mailto:me@example.org', undefined],
        ['https://me:pw@other.example/', undefined],
        ['https://[', undefined],
    ])('a redirect to %s can be followed to %s', async (location, redirect) => {
        const { run, transport } = await openToolbox();
        const response = { status: 302, headers: [['location', location]], body: new Uint8Array() };
        jest.spyOn(transport, 'request').mockResolvedValue(response);
        expect((await run('httpHeaders', 'example.org/a/b')).redirect).toBe(redirect);
    });

    test.each([
        ['id=s3cret==; Path=/; Secure', 'id=[hidden]; Path=/; Secure'],
        ['s3cret', '[hidden]'],
        ['a=s3cret, b=s3cret', 'a=[hidden]'],
        [
            'a=s3cret; Expires=Fri, 01 Jan 2100 00:00:00 GMT, b=s3cret; Secure',
            'a=[hidden]; Expires=Fri, 01 Jan 2100 00:00:00 GMT, b=[hidden]; Secure',
        ],
    ])('the cookie %j is shown, and stored as %j', async (cookie, stored) => {
        const { run, transport, history } = await openToolbox();
        jest.spyOn(transport, 'request').mockResolvedValue({
            status: 200,
            headers: [['set-cookie', cookie]],
            body: new Uint8Array(),
        });
        expect((await run('httpHeaders', 'example.org')).sections[0].rows[0].value).toBe(cookie);
        expect(JSON.parse(history()[0].resultJson).sections[0].rows).toEqual([{ label: 'set-cookie', value: stored }]);
    });
});

test.each([
    ['myIp', undefined, 'GeoJS'],
    ['whois', 'example.org', 'IANA'],
    ['httpHeaders', 'example.org', 'that server'],
    ['domainCertificate', 'example.org', 'that host'],
])('%s says whom it could not reach, and records nothing', async (tool, text, who) => {
    const { run, history } = await openToolbox({ network: 'portal' });
    await expect(run(tool, text)).rejects.toThrow(who);
    expect(history()).toEqual([]);
});

test.each([
    ['myIp', undefined, 'Hijack Detector'],
    ['whois', 'example.com', 'Hijack Detector'],
    ['httpHeaders', 'https://example.org', 'Domain Certificate'],
])('when %s meets an untrusted certificate, it names the tool that can say why', async (tool, text, nextTool) => {
    const { run } = await openToolbox({ kind: 'android', network: { inspectedPorts: [443] } });
    await expect(run(tool, text)).rejects.toThrow(`${nextTool} may show why.`);
});
