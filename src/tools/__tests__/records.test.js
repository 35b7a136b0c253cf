import { openToolbox } from '../../../test/support/toolbox';

jest.useFakeTimers();

describe('DNS Lookup', () => {
    test('shows the alias on the way, and each answer with its priority and TTL, from one request', async () => {
        const { run, transport } = await openToolbox();
        const request = jest.spyOn(transport, 'request');
        expect(await run('dnsLookup', 'www.example.org', 'MX')).toMatchObject({
            outcome: 'ok',
            headline: '2 MX records',
            sections: [
                { title: 'Aliases', rows: [{ label: 'CNAME · www.example.org', value: 'example.org' }] },
                {
                    title: 'Answers',
                    rows: [
                        { label: 'MX · example.org', value: 'mail1.example.org', note: 'Priority 10 · TTL 3600 s' },
                        { label: 'MX · example.org', value: 'mail2.example.org', note: 'Priority 20 · TTL 3600 s' },
                    ],
                },
            ],
        });
        expect(request).toHaveBeenCalledTimes(1);
    });

    test.each([
        ['Cloudflare', 'nonexistent.example.org', 'A', 'warn', 'No such name'],
        ['Quad9', 'nonexistent.example.org', 'A', 'warn', 'No such name'],
        ['Cloudflare', 'example.org', 'SRV', 'warn', 'No SRV record'],
        ['Cloudflare', 'www.example.org', 'SRV', 'warn', 'No SRV record'],
        ['Cloudflare', 'www.example.org', 'CNAME', 'ok', '1 CNAME record'],
        ['Cloudflare for Families', 'adult.example.org', 'AAAA', 'warn', 'Blocked by Cloudflare for Families'],
        ['AdGuard DNS', 'ads.example.org', 'MX', 'warn', 'Blocked by AdGuard DNS'],
        ['AdGuard Family', 'adult.example.org', 'A', 'warn', 'Blocked by AdGuard Family'],
        ['Quad9', 'malware.example.org', 'A', 'warn', 'Blocked by Quad9'],
        ['Cloudflare', 'servfail.example.org', 'A', 'fail', 'Server failure'],
        ['refusing.example.net', 'example.org', 'A', 'fail', 'Home lab refused the query'],
        ['closed.example.net', 'example.org', 'A', 'fail', 'Home lab did not answer'],
    ])('at %s, %s %s is recorded as %s: %s', async (using, name, type, outcome, headline) => {
        const { run, history } = await openToolbox({ using, on: false });
        expect(await run('dnsLookup', name, type)).toMatchObject({ outcome, headline });
        expect(history()).toMatchObject([{ input: `${name} ${type}`, outcome }]);
    });
});

describe('Reverse DNS', () => {
    test.each([
        ['198.51.100.7', '7.100.51.198.in-addr.arpa'],
        ['[2001:DB8::A1]', `1.a${'.0'.repeat(22)}.8.b.d.0.1.0.0.2.ip6.arpa`],
    ])('asks for %s as %s', async (address, name) => {
        const { sections } = await (await openToolbox()).run('reverseDns', address);
        expect(sections[0].rows[0].label).toBe(`PTR · ${name}`);
    });

    test('follows an alias', async () => {
        const result = await (await openToolbox()).run('reverseDns', '192.0.2.9');
        expect(result).toMatchObject({ headline: '1 name', sections: [{ title: 'Aliases' }, { title: 'Answers' }] });
    });

    test('says when an address has no name', async () => {
        const result = await (await openToolbox()).run('reverseDns', '192.168.1.20');
        expect(result).toMatchObject({ outcome: 'warn', headline: 'No name', sections: [] });
    });
});
