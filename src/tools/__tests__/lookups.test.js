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
        expect([outcome, valuesOf(sections[1])]).toEqual(['ok', { Address: 'None on this network' }]);
    });

    test('says when the resolver blocks GeoJS', async () => {
        const { run, transport } = await openToolbox();
        jest.spyOn(transport, 'request').mockRejectedValue(new Failure('refused'));
        jest.spyOn(transport, 'lookup').mockResolvedValue({ answers: [{ type: 'A', text: '0.0.0.0' }] });
        await expect(run('myIp')).rejects.toThrow('blocked by your resolver');
    });
});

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
