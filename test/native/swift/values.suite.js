import { decodeMessage, typeCode } from '~/dns/codec';

import { writeFiles } from './fixtures';
import { describeOnPhone, phone } from './phone';

describeOnPhone('the system resolver’s records', () => {
    const record = (type, data, name = 'example.com.', ttl = 60) => ({
        name,
        type,
        ttl,
        data: Buffer.from(data, 'latin1').toString('base64'),
    });
    const CNAME = record(5, '\x03dot\x00');
    const ABSENT = null;

    const gather = (type, records) =>
        phone.read(
            'gather',
            JSON.stringify({ name: 'example.com', type: typeCode(type), timeoutMs: 1 }),
            JSON.stringify(records),
        );

    test.each([
        ['A', [record(1, '\xc0\x00\x02\x01'), record(1, '\xc0\x00\x02\x02')], ['A 192.0.2.1', 'A 192.0.2.2']],
        ['TXT', [CNAME, record(16, '\x03d"h\x01\xff')], ['CNAME dot.', 'TXT "d\\"h" "\\255"']],
        ['TXT', [CNAME, ABSENT], ['CNAME dot.']],
        ['A', [ABSENT], []],
        ['MX', [record(15, '\x00\x0a\x02mx\x00')], ['MX 10 mx.']],
        ['CNAME', [CNAME], ['CNAME dot.']],
        ['TYPE255', [CNAME], ['CNAME dot.']],
    ])('make a reply to %s that the app’s codec reads (%#)', async (type, records, expected) => {
        const { rcode, answers } = decodeMessage(Buffer.from((await gather(type, records)).reply, 'base64'));
        expect([rcode, ...answers.map(answer => `${answer.type} ${answer.text}`)]).toEqual(['NOERROR', ...expected]);
    });

    test.each(['www.example.com.', 'a\\.b.example.', 'a\\032b\\\\.example.', '.'])(
        'keep the name %s and the TTL',
        async name => {
            const { reply } = await gather('A', [record(1, '\xc0\x00\x02\x01', name, 3_600_000)]);
            expect(decodeMessage(Buffer.from(reply, 'base64')).answers).toMatchObject([{ name, ttl: 3_600_000 }]);
        },
    );

    test.each([
        ['A', [record(1, '\xc0\x00\x02\x01')], 'cached'],
        ['A', [ABSENT], 'unknown'],
        ['CNAME', [CNAME], 'unknown'],
    ])('never pass for a fresh address without iOS’s report (%#)', async (type, records, transport) => {
        expect(await gather(type, records)).toMatchObject({ transport });
    });

    test('are no answer while there is only a CNAME', async () => {
        expect(await gather('A', [CNAME])).toBeNull();
    });
});

describeOnPhone('iCloud’s quota', () => {
    const keys = count => Object.fromEntries(Array.from({ length: count }, (_, index) => [`k${index}`, '']));
    const nearlyFull = { a: 'é'.repeat(499_990) };

    test.each([
        ['1024 keys', true, keys(1024)],
        ['1025 keys', false, keys(1025)],
        ['a megabyte, counted in bytes', true, { ...nearlyFull, b: 'x'.repeat(18) }],
        ['one byte more', false, { ...nearlyFull, b: 'x'.repeat(19) }],
    ])('has room for %s: %s', async (_, room, entries) => {
        expect(await phone.read('hasRoom', JSON.stringify(entries))).toBe(room);
    });
});

describeOnPhone('iCloud’s identity', () => {
    const identityOf = (account, form = 'immutable') => phone.call('cloudIdentity', account, form);

    test('stays the same for equal tokens whose archives differ, and changes with the account', async () => {
        const first = await identityOf('Ana');
        await phone.restart();
        expect(await identityOf('Ana', 'mutable')).toBe(first);
        expect(await identityOf('Bo')).not.toBe(first);
        expect(await identityOf('Ana', 'mutable')).not.toBe(first);
    });

    test('is worked out again if its file is damaged', async () => {
        writeFiles({ 'cloud-identity': 'damaged' });
        const first = await identityOf('Ana');
        expect(await identityOf('Ana', 'mutable')).toBe(first);
    });
});

describeOnPhone('the network', () => {
    const TUNNEL = null;
    const SERVERS = ['192.0.2.1'];
    const ON_WIFI = {
        interfaces: ['wifi', 'cellular'],
        wifiAttached: true,
        wifiName: 'Cafe',
        proxyScopes: ['en0', 'pdp_ip0'],
    };
    const NO_WIFI = { wifiAttached: false, wifiName: null };
    const WIFI = { type: 'wifi', ssid: 'Cafe' };
    const CELLULAR = { type: 'cellular', ssid: null };
    const BEHIND_VPN = { vpn: true, dnsServers: [] };

    test.each([
        ['on Wi-Fi', {}, WIFI, WIFI],
        ['on cellular', { ...NO_WIFI, interfaces: ['cellular'] }, CELLULAR, CELLULAR],
        ['on Ethernet', { ...NO_WIFI, interfaces: ['other'] }, { type: 'other', ssid: null }, { type: 'other' }],
        ['offline', { ...NO_WIFI, interfaces: [] }, { type: 'none', ssid: null, dnsServers: [] }, { type: 'none' }],
        ['at a portal, with cellular preferred', { interfaces: ['cellular'] }, { ...CELLULAR, dnsServers: [] }, WIFI],
        ['with Wi-Fi calling', { proxyScopes: ['en0', 'ipsec0'] }, WIFI, WIFI],
        ['with a tunnel in the path', { interfaces: [TUNNEL, 'wifi'] }, { ...WIFI, ...BEHIND_VPN }, WIFI],
        ['with only a tunnel in the path', { interfaces: [TUNNEL] }, { ...WIFI, ...BEHIND_VPN }, WIFI],
        ['with a tunnel in the proxy settings', { proxyScopes: ['en0', 'utun4'] }, { ...WIFI, ...BEHIND_VPN }, WIFI],
    ])('%s is described to the app and to the routine', async (_, given, network, link) => {
        const described = await phone.read('describeNetwork', JSON.stringify({ ...ON_WIFI, dnsServers: SERVERS, ...given }));
        const usual = { location: 'granted', dnsServers: SERVERS, vpn: false, portal: false, limited: false };
        expect(described.network).toEqual({ ...usual, ...network });
        expect({ ssid: null, ...described.link }).toEqual({ ssid: null, ...link });
    });
});
