import { Failure } from '~/dns/failure';
import { PRESETS } from '~/dns/presets';

import { NETWORKS } from '../../../test/standIns/internet';
import { dohResponse, replyTo } from '../../../test/support/scriptedTransport';
import { openToolbox, valuesOf } from '../../../test/support/toolbox';

jest.useFakeTimers();

const WITH_CHECK = [...PRESETS.map(({ name }) => name), 'https://dns.nextdns.io/ab12cd', 'ab12cd34.d.adguard-dns.com'];
const WITHOUT_CHECK = 'dns.example.net';

const testWith = async options => (await openToolbox(options)).run('resolverTest');
const stepNamed = ({ sections }, words) => sections[0].rows.find(({ name }) => name.includes(words));

/** Has the system give this answer for names that end so. */
function answerFor({ transport }, ending, answer) {
    const { lookup } = transport;
    jest.spyOn(transport, 'lookup').mockImplementation(async query =>
        query.name.endsWith(ending) ? { answers: [], transport: 'unknown', ...answer } : lookup(query),
    );
}

describe.each(['iphone', 'android'])('on %s', kind => {
    test.each(WITH_CHECK)('the provider of %s confirms that it is in use', async using => {
        expect(await testWith({ using, kind })).toMatchObject({
            outcome: 'ok',
            detail: expect.stringContaining('confirms'),
        });
    });

    const networks = [...Object.keys(NETWORKS).filter(name => name !== 'offline'), { vpn: true, namesTransport: false }];

    test.each([
        ...networks.map(network => ({ network })),
        { on: false },
        { on: false, using: WITHOUT_CHECK },
        { permission: 'missing' },
        { using: 'expired.example.net' },
        { using: 'app-only.example.net' },
    ])('with %j it says what Home says, and a fact explains any warning or failure', async options => {
        const { run, status } = await openToolbox({ kind, ...options });
        const { outcome, headline, detail, sections } = await run('resolverTest');
        const home = status();
        const connected = home.state === 'connected';

        expect(outcome).toBe({ good: 'ok', warning: 'warn' }[home.tone] ?? 'fail');
        expect(headline).toEqual(connected ? expect.stringContaining('This phone is using') : home.headline);
        expect(detail).toContain(home.summary);
        expect(sections[0].rows.some(row => ['warn', 'fail'].includes(row.outcome))).toBe(!connected);
    });

    test.each(PRESETS.filter(({ filtering }) => filtering !== 'none'))('it proves the filter of $name', async ({ name }) => {
        const result = await testWith({ using: name, kind });
        expect(stepNamed(result, 'filter')).toMatchObject({ outcome: 'pass' });
    });
});

test('it warns under TLS inspection, though the provider sees an encrypted lookup', async () => {
    expect(await testWith({ network: 'inspected' })).toMatchObject({ outcome: 'warn', headline: 'Lookups may be read' });
});

test('the result names the resolver and the protocol that this phone uses', async () => {
    const { sections } = await testWith({ using: 'Quad9', kind: 'android' });
    expect(valuesOf(sections[1])).toEqual({ Resolver: 'Quad9', Protocol: 'DoT' });
});

test.each([
    ['a router that forwards to the provider', false, { answers: [{ type: 'TXT', text: '"dot"' }] }, 'fail', 'Off'],
    [
        'an unencrypted arrival',
        true,
        { answers: [{ type: 'TXT', text: '"do53-udp"' }] },
        'fail',
        'reached Quad9 unencrypted',
    ],
    ['no arrival', true, {}, 'warn', 'did not see a test lookup'],
    ['a cached answer from before the switch', true, { transport: 'cached' }, 'ok', 'is using Quad9'],
])('%s', async (_, on, answer, outcome, headline) => {
    const toolbox = await openToolbox({ using: 'Quad9', on });
    answerFor(toolbox, 'quad9.net', answer);
    expect(await toolbox.run('resolverTest')).toMatchObject({ outcome, headline: expect.stringContaining(headline) });
});

describe('the filter’s test name', () => {
    test.each([
        ['encrypted', 'fail', 'fail'],
        ['cached', 'warn', 'ok'],
    ])('that comes back %s with its real address is a %s', async (transport, step, outcome) => {
        const toolbox = await openToolbox({ using: 'Cloudflare for Families' });
        answerFor(toolbox, 'testcategory.com', { answers: [{ type: 'A', text: '192.0.2.1' }], transport });
        const result = await toolbox.run('resolverTest');
        expect([stepNamed(result, 'filter').outcome, result.outcome]).toEqual([step, outcome]);
    });

    test.each([{ on: false }, { network: 'vpn' }])('is never sent in the clear: %j', async options => {
        const { run, traffic } = await openToolbox({ using: 'Cloudflare for Families', ...options });
        await run('resolverTest');
        expect(JSON.stringify(traffic)).not.toContain('testcategory');
    });
});

test.each([
    'https://dns.nextdns.io/dns-query',
    'https://dns.nextdns.io/deleted',
    'deleted.d.adguard-dns.com',
    'dns.controld.com',
])('it says that %s has no profile', async using => {
    const result = await testWith({ using });
    expect(result).toMatchObject({ outcome: 'warn', headline: 'No profile is in use' });
    expect(stepNamed(result, 'profile').outcome).toBe('warn');
});

describe('it rests on the four facts, and says so', () => {
    const ON_FACTS = { outcome: 'ok', detail: expect.stringContaining('four facts') };

    test('when the provider has no check name', async () => {
        expect(await testWith({ using: WITHOUT_CHECK })).toMatchObject(ON_FACTS);
    });

    test('when the check name has been retired', async () => {
        const toolbox = await openToolbox();
        const noAnswer = async ({ body }) => dohResponse(replyTo(body, { answers: [] }));
        jest.spyOn(toolbox.transport, 'request').mockImplementation(noAnswer);
        answerFor(toolbox, 'every1dns.net');
        expect(await toolbox.run('resolverTest')).toMatchObject(ON_FACTS);
    });

    test.each([
        ['is down', () => Promise.reject(new Failure('refused'))],
        ['has moved', async () => ({ status: 404, headers: [], body: new Uint8Array() })],
    ])('when the check page %s', async (_, request) => {
        const { run, transport } = await openToolbox({ using: 'AdGuard DNS', kind: 'android' });
        jest.spyOn(transport, 'request').mockImplementation(request);
        expect(await run('resolverTest')).toMatchObject(ON_FACTS);
    });
});
