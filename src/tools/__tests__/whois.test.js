import { openToolbox, valuesOf } from '../../../test/support/toolbox';
import { parseRdapDomain } from '../support/rdap';
import { classifyWhoisReply } from '../support/whoisReply';

jest.useFakeTimers();

describe('over RDAP', () => {
    test('the registered name is asked for, and IANA’s list is fetched once a day', async () => {
        const { run, transport } = await openToolbox();
        const request = jest.spyOn(transport, 'request');
        const { headline, sections } = await run('whois', 'https://WWW.example.co.uk/basket');
        await run('whois', 'someone.blogspot.com');
        jest.advanceTimersByTime(25 * 60 * 60 * 1000);
        await run('whois', 'Bücher.com');

        expect(headline).toBe('example.co.uk is registered');
        expect(valuesOf(sections[0])).toEqual({
            Registrar: 'Example Registrar, Inc.',
            Created: '22 Feb 2018, 12:00 UTC',
            Expires: expect.stringMatching(/^22 Feb \d{4}/),
            Status: 'client delete prohibited\nclient transfer prohibited',
            Nameservers: 'ns1.example.co.uk\nns2.example.co.uk',
        });
        expect(request.mock.calls.map(([{ url }]) => url)).toEqual([
            'https://data.iana.org/rdap/dns.json',
            'https://rdap.nominet.uk/uk/domain/example.co.uk',
            'https://rdap.verisign.com/com/v1/domain/blogspot.com',
            'https://data.iana.org/rdap/dns.json',
            'https://rdap.verisign.com/com/v1/domain/xn--bcher-kva.com',
        ]);
    });

    test.each([
        ['shop.msk.ru', 'msk.ru'],
        ['someone.blogspot.com', 'blogspot.com'],
    ])('the record of the domain above %s does not pass for its own', async (name, domain) => {
        expect(await (await openToolbox()).run('whois', name)).toMatchObject({
            outcome: 'warn',
            headline: `${name} is under ${domain}`,
            detail: expect.stringContaining('cannot be asked'),
        });
    });

    test('a missing field reads "Not published"', async () => {
        const { sections } = await (await openToolbox()).run('whois', 'sparse.com');
        expect(valuesOf(sections[0])).toMatchObject({
            Registrar: 'Not published',
            Expires: 'Not published',
            Status: 'Not published',
        });
    });

    test('a 404 is a finding, and a 429 is not', async () => {
        const { run, history } = await openToolbox();
        expect(await run('whois', 'nonexistent.com')).toMatchObject({ headline: 'No record of nonexistent.com' });
        await expect(run('whois', 'busy.com')).rejects.toThrow('too many requests. Try again in 1 minute.');
        expect(history()).toMatchObject([{ input: 'nonexistent.com', outcome: 'warn' }]);
    });
});

describe('over port 43', () => {
    test('IANA is told only the ending, and the reply is shown as unencrypted', async () => {
        const { run, traffic } = await openToolbox();
        const { detail, sections } = await run('whois', 'www.example.de');
        expect(traffic.map(({ readable }) => readable).filter(Boolean)).toEqual(['de', '-T dn,ace example.de']);
        expect(detail).toContain('unencrypted');
        expect(sections[0].rows).toContain('Nserver: ns1.example.de');
    });

    test('an unregistered name, and an ending with no lookup, each get their own words', async () => {
        const { run } = await openToolbox();
        expect(await run('whois', 'nonexistent.io')).toMatchObject({
            outcome: 'warn',
            headline: 'No record of nonexistent.io',
        });
        await expect(run('whois', 'example.es')).rejects.toThrow('no public lookup for .es');
    });

    test('an endless reply is refused at 1 MB', async () => {
        const { run, transport } = await openToolbox();
        const stream = { write: async () => {}, read: async () => new Uint8Array(60_000), close: jest.fn() };
        jest.spyOn(transport, 'connect').mockResolvedValue(stream);
        await expect(run('whois', 'example.eu')).rejects.toThrow('larger than 1 MB');
        expect(stream.close).toHaveBeenCalled();
    });

    test('a reply that holds no registration is shown, and not called OK', async () => {
        const { run, transport } = await openToolbox();
        const replies = ['whois: whois.nic.eu', null, 'Try our web form.', null];
        const read = async () => replies.splice(0, 1).map(text => text && new TextEncoder().encode(text))[0];
        jest.spyOn(transport, 'connect').mockResolvedValue({ write: async () => {}, read, close() {} });
        expect(await run('whois', 'example.eu')).toMatchObject({
            outcome: 'warn',
            headline: 'Unclear whether example.eu is registered',
            sections: [{ rows: ['Try our web form.'] }],
        });
    });
});

test.each([
    ['Domain: a.example\r\nNserver: ns1.a.example\r\n', 'record'],
    ['Name servers:\n    ns1.a.example', 'record'],
    ['[Created on]      2001/02/03', 'record'],
    ['expires......: 3.2.2031', 'record'],
    ['% A name that is not found may be reserved. Too many requests lead to a ban.\nStatus: active', 'record'],
    ['Domain: a.example\nStatus: free', 'no_record'],
    ['Registrar: The registry\nStatus:\tAVAILABLE', 'no_record'],
    ['% No entries found.', 'no_record'],
    ['That name has not been registered.', 'no_record'],
    ['% Error: hourly limit reached.', 'refused'],
    ['# Too many queries from this address.', 'refused'],
    ['Domain: a.example\nName Server:\nRegistrar:\nCreated: n/a', 'unclear'],
    ['>>> Last update of the database: 2030-01-01 <<<', 'unclear'],
    ['Dieser Name ist frei.', 'unclear'],
    ['\r\n', 'unclear'],
])('classifyWhoisReply(%j) is %s', (text, kind) => expect(classifyWhoisReply(text)).toBe(kind));

describe('parseRdapDomain', () => {
    const NOTHING = { registrar: null, createdAt: null, expiresAt: null, status: [], nameservers: [] };
    const card = values => ['vcard', Object.entries(values).map(([key, value]) => [key, {}, 'text', value])];
    const event = (eventAction, eventDate) => ({ eventAction, eventDate });

    test.each([{}, { entities: [null, {}], events: [{}, event('expiration', 'never')], status: null, nameservers: [{}] }])(
        'finds nothing in %j',
        record => expect(parseRdapDomain(record)).toEqual(NOTHING),
    );

    test.each([
        ['among other roles', { roles: ['sponsor', 'registrar'], vcardArray: card({ org: 'Sales', fn: 'Acme' }) }],
        ['by its organisation', { roles: ['registrar'], handle: '7', vcardArray: card({ fn: '', org: ['Acme', 'Sales'] }) }],
        ['by its handle', { roles: ['registrar'], handle: 'Acme' }],
        ['inside another entity', { roles: ['reseller'], entities: [{ roles: ['registrar'], handle: 'Acme' }] }],
    ])('finds the registrar %s', (_, entity) => {
        const holder = { roles: ['registrant'], vcardArray: card({ fn: 'The holder' }) };
        expect(parseRdapDomain({ entities: [holder, entity] }).registrar).toBe('Acme');
    });

    test('takes the registry’s dates for the domain, and no others', () => {
        const events = [
            event('last update of RDAP database', '2026-05-05T05:05:05Z'),
            event('registrar expiration', '2031-01-01T00:00:00Z'),
            event('expiration', '2030-02-03T04:05:06.123456Z'),
            event('registration', '2001-02-03T04:05:06+03:00'),
        ];
        expect(parseRdapDomain({ events })).toMatchObject({
            createdAt: events[3].eventDate,
            expiresAt: events[2].eventDate,
        });
        expect(parseRdapDomain({ events: [event('Record expires', '2030-01-01T00:00:00Z')] }).expiresAt).toMatch(/^2030/);
    });

    test.each(['2001-05-20T00:00:00', '2001-05-20 00:00:00'])('takes %s, which names no time zone, as UTC', date => {
        expect(parseRdapDomain({ events: [event('registration', date)] }).createdAt).toBe('2001-05-20T00:00:00Z');
    });

    test('tidies name servers', () => {
        const nameservers = [{ ldhName: 'NS1.EXAMPLE.NET' }, { ldhName: 'ns2.example.net.' }];
        expect(parseRdapDomain({ nameservers }).nameservers).toEqual(['ns1.example.net', 'ns2.example.net']);
    });
});

test.each([
    ['IANA', 'example.com', false],
    ['the registry', 'example.com', true],
    ['IANA', 'example.de', true],
])('%s is not blamed for %s when the phone’s own DNS is down', async (who, domain, hasDirectory) => {
    const { run, phone } = await openToolbox({ kind: 'android' });
    if (hasDirectory) await run('whois', domain);
    phone.setNetwork({ silenced: ['Cloudflare'] });
    await expect(run('whois', domain)).rejects.toThrow(`Sotto could not ask ${who}. The phone could not look its name up.`);
});
