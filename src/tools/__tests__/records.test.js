import { openToolbox, presetNamed, valuesOf } from '../../../test/support/toolbox';

jest.useFakeTimers();

describe('DNS Lookup', () => {
    test('shows the alias on the way, and each answer with its priority and TTL, from one request', async () => {
        const { run, transport } = await openToolbox();
        const request = jest.spyOn(transport, 'request');
        expect(await run('dnsLookup', 'www.example.org', 'MX')).toMatchObject({
            outcome: 'ok',
            headline: '2 MX records',
            sections: [
                { title: 'Aliases', rows: [{ label: 'CNAME', value: 'example.org' }] },
                {
                    title: 'Answers',
                    rows: [
                        { label: 'MX · example.org', value: 'mail1.example.org', note: 'Priority 10 · TTL 3600 s' },
                        { label: 'MX · example.org', value: 'mail2.example.org', note: 'Priority 20 · TTL 3600 s' },
                    ],
                },
                { title: 'Details' },
            ],
        });
        expect(request).toHaveBeenCalledTimes(1);
    });

    test.each([
        ['Cloudflare', 'nonexistent.example.org', 'A', 'warn', 'No such name'],
        ['Cloudflare', 'dns.quad9.ne', 'A', 'warn', 'No such name'],
        ['Quad9', 'nonexistent.example.org', 'A', 'warn', 'No such name'],
        ['Cloudflare', 'example.org', 'SRV', 'warn', 'No SRV record'],
        ['Cloudflare', 'www.example.org', 'SRV', 'warn', 'No SRV record'],
        ['Cloudflare', 'www.example.org', 'CNAME', 'ok', '1 CNAME record'],
        ['Cloudflare for Families', 'adult.example.org', 'AAAA', 'warn', 'Blocked by Cloudflare for Families'],
        ['AdGuard DNS', 'ads.example.org', 'MX', 'warn', 'Blocked by AdGuard DNS'],
        ['AdGuard Family', 'adult.example.org', 'A', 'warn', 'Blocked by AdGuard Family'],
        ['Quad9', 'malware.example.org', 'A', 'warn', 'Blocked by Quad9'],
        ['Cloudflare', 'zero.example.org', 'A', 'ok', '1 A record'],
        ['dns.example.net', 'block-page.example.org', 'A', 'warn', 'Blocked by Home lab'],
        ['Cloudflare', '.', 'NS', 'ok', '3 NS records'],
        ['Cloudflare', 'example.org', 'DNSKEY', 'ok', '1 DNSKEY record'],
        ['Cloudflare', 'example.org', 'TYPE65280', 'warn', 'No TYPE65280 record'],
        ['Cloudflare', 'servfail.example.org', 'A', 'fail', 'Server failure'],
        ['refusing.example.net', 'example.org', 'A', 'fail', 'Home lab refused the query'],
        ['closed.example.net', 'example.org', 'A', 'fail', 'Home lab did not answer'],
    ])('at %s, %s %s is recorded as %s: %s', async (using, name, type, outcome, headline) => {
        const { run, history } = await openToolbox({ using, on: false });
        expect(await run('dnsLookup', name, type)).toMatchObject({ outcome, headline });
        expect(history()).toMatchObject([{ input: `${name} ${type}`, outcome }]);
    });

    test('shows the flags and the authority section, with an SOA’s numbers labelled', async () => {
        const [authority, details] = (await (await openToolbox()).run('dnsLookup', 'nonexistent.example.org')).sections;
        expect(authority.rows).toEqual([
            {
                label: 'SOA · example.org',
                value: 'ns1.example.org hostmaster.example.org',
                note: expect.stringMatching(
                    /^Serial \d{10} · Refresh 7200 s · Retry 900 s · Expire 1209600 s · Negative TTL 300 s/,
                ),
            },
        ]);
        expect(valuesOf(details)).toEqual({ Question: 'nonexistent.example.org A', Status: 'NXDOMAIN', Flags: 'qr rd ra' });
    });

    test.each([
        [{ on: false }, true],
        [{ permission: 'missing' }, true],
        [{}, false],
    ])('with %j, whether a block says that the phone is not using the resolver: %s', async (options, says) => {
        const { run } = await openToolbox({ using: 'AdGuard DNS', ...options });
        const { detail } = await run('dnsLookup', 'ads.example.org');
        expect(detail.includes('This phone is not using AdGuard DNS')).toBe(says);
    });
});

describe('whom a lookup asks', () => {
    const contactsIn = traffic => traffic.map(({ by, host, readable }) => [by, host, readable]);

    test.each([
        [undefined, 'Blocked by AdGuard DNS', 'AdGuard DNS over DoT', ['app', 'dns.adguard-dns.com', null]],
        [presetNamed('Quad9').id, '1 A record', 'Quad9 over DoT', ['app', 'dns.quad9.net', null]],
        ['phone', 'Blocked by this phone’s DNS', 'looked it up, encrypted', ['system', 'dns.adguard-dns.com', null]],
        ['network', '1 A record', 'unencrypted', ['app', '192.168.1.1', 'ads.example.org']],
    ])('%s gives "%s", and the selection stays', async (source, headline, route, contact) => {
        const { run, traffic, phone } = await openToolbox({ kind: 'android', using: 'AdGuard DNS' });
        const result = await run('dnsLookup', 'ads.example.org', 'A', source);
        expect(result).toMatchObject({ headline, detail: expect.stringContaining(route) });
        expect(contactsIn(traffic).at(-1)).toEqual(contact);
        expect(phone.resolverInUse()).toMatchObject({ serverName: 'dns.adguard-dns.com' });
    });

    test.each([
        ['dnsLookup', 'nas.lan', '192.168.1.20'],
        ['reverseDns', '192.168.1.20', 'nas.lan'],
    ])('%s of %s goes to the network’s DNS alone', async (tool, text, value) => {
        const { run, traffic } = await openToolbox();
        expect((await run(tool, text)).sections[0].rows).toMatchObject([{ value }]);
        expect(traffic).toMatchObject([{ host: '192.168.1.1' }]);
    });

    test('this phone gives any type with its TTL, and an empty answer proves nothing', async () => {
        const { run } = await openToolbox();
        const { sections } = await run('dnsLookup', 'example.org', 'MX', 'phone');
        expect(sections[0].rows[0]).toEqual({ label: 'MX', value: 'mail1.example.org', note: 'Priority 10 · TTL 3600 s' });
        expect((await run('dnsLookup', 'example.org', 'MX', 'phone')).detail).toContain('from its cache');
        expect((await run('dnsLookup', 'nonexistent.example.org', 'A', 'phone')).headline).toBe('This phone found nothing');
    });

    test('a local name goes nowhere if the network’s DNS is not known, and to a resolver only by choice', async () => {
        const { run, traffic, history } = await openToolbox({ network: { dnsServers: [] } });
        await expect(run('dnsLookup', 'nas.lan')).rejects.toThrow('cannot tell which DNS server');
        expect([traffic, history()]).toEqual([[], []]);
        expect(await run('dnsLookup', 'nas.lan', 'A', presetNamed('Quad9').id)).toMatchObject({ headline: 'No such name' });
    });

    test('another resolver is not blamed for the phone’s dead DNS', async () => {
        const { run, addResolver } = await openToolbox({ network: { silenced: ['Cloudflare'] } });
        const { detail } = await run('dnsLookup', 'example.org', 'A', presetNamed('Quad9').id);
        expect(detail).toBe('Answered by Quad9 over DoT.');

        const { id } = await addResolver('Office', 'dns.example.net');
        await expect(run('dnsLookup', 'example.org', 'A', id)).rejects.toThrow('The phone could not find its address');
    });
});

describe('Reverse DNS', () => {
    test.each([
        ['198.51.100.7', '7.100.51.198.in-addr.arpa'],
        ['::ffff:198.51.100.7', '7.100.51.198.in-addr.arpa'],
        ['[2001:DB8::A1]', `1.a${'.0'.repeat(22)}.8.b.d.0.1.0.0.2.ip6.arpa`],
    ])('asks for %s as %s', async (address, name) => {
        const { headline, sections } = await (await openToolbox()).run('reverseDns', address);
        expect([headline, valuesOf(sections.at(-1)).Question]).toEqual(['1 name', `${name} PTR`]);
    });

    test('follows an alias', async () => {
        const { headline, sections } = await (await openToolbox()).run('reverseDns', '192.0.2.9');
        expect([headline, ...sections.map(({ title }) => title)]).toEqual(['1 name', 'Aliases', 'Answers', 'Details']);
    });

    test('says when an address has no name', async () => {
        const result = await (await openToolbox()).run('reverseDns', '192.168.1.99');
        expect(result).toMatchObject({ outcome: 'warn', headline: 'No name' });
    });
});
