import { Failure } from '~/dns/failure';
import { PRESETS } from '~/dns/presets';

import { dohResponse, replyTo } from '../../../test/support/scriptedTransport';
import { openToolbox, valuesOf } from '../../../test/support/toolbox';
import { HOSTS } from '../hosts';

jest.useFakeTimers();

const WITH_CHECK = [...PRESETS.map(({ name }) => name), 'ab12cd.dns.nextdns.io', 'ab12cd34.d.adguard-dns.com'];
const WITHOUT_CHECK = 'dns.example.net';

const testWith = async options => (await openToolbox(options)).run('resolverTest');

describe.each(WITH_CHECK)('with %s', using => {
    test.each(['iphone', 'android'])('the provider confirms that it is in use on %s', async kind => {
        expect(await testWith({ using, kind })).toMatchObject({
            outcome: 'ok',
            detail: expect.stringContaining('confirms'),
        });
    });

    test.each([
        ['Protection is off', { on: false }],
        ['Protection is off', { on: false, network: 'hijacked' }],
        ['A VPN', { network: 'vpn' }],
        ['A VPN', { network: { vpn: true, namesTransport: false } }],
    ])('it fails with "%s" when the resolver is up but not in use: %j', async (cause, options) => {
        const { outcome, headline, detail } = await testWith({ using, ...options });
        expect([outcome, headline, detail]).toEqual([
            'fail',
            expect.stringContaining('not using'),
            expect.stringContaining(cause),
        ]);
    });
});

test('the result names the resolver and the protocol that this phone uses', async () => {
    const { sections } = await testWith({ using: 'Quad9', kind: 'android' });
    expect(valuesOf(sections[0])).toMatchObject({ Resolver: 'Quad9', Protocol: 'DoT' });
});

test('the provider’s word settles what the phone cannot confirm', async () => {
    const { outcome } = await testWith({ kind: 'android', network: { vpn: true, namesTransport: false } });
    expect(outcome).toBe('ok');
});

test('a router that forwards to the same provider does not pass for protection', async () => {
    const { run, transport } = await openToolbox({ using: 'Quad9', on: false });
    jest.spyOn(transport, 'lookup').mockResolvedValue({ answers: [{ type: 'TXT', text: '"dot"' }], transport: 'plain' });
    expect((await run('resolverTest')).outcome).toBe('fail');
});

test('lookups that reach the provider unencrypted fail', async () => {
    const { run, transport } = await openToolbox({ using: 'Quad9' });
    jest.spyOn(transport, 'lookup').mockResolvedValue({
        answers: [{ type: 'TXT', text: '"do53-udp"' }],
        transport: 'unknown',
    });
    const { outcome, sections } = await run('resolverTest');
    expect([outcome, valuesOf(sections[0])['Provider’s check']]).toEqual(['fail', 'A test lookup arrived unencrypted']);
});

test.each([PRESETS[0].name, WITHOUT_CHECK])('it fails when %s is out of reach', async using => {
    const result = await testWith({ using, kind: 'android', network: 'dot-blocked' });
    expect(result).toMatchObject({ outcome: 'fail', headline: expect.stringContaining('did not answer') });
});

describe('it judges on the four facts, and says so', () => {
    const onFacts = outcome => ({ outcome, detail: expect.stringContaining('four facts') });

    test.each([
        ['ok', {}],
        ['fail', { on: false }],
        ['fail', { network: 'vpn' }],
        ['warn', { network: { vpn: true, namesTransport: false } }],
    ])('when the provider has no check name: %s with %j', async (outcome, options) => {
        const result = await testWith({ using: WITHOUT_CHECK, ...options });
        expect(result).toMatchObject(onFacts(outcome));
        expect(result.sections[0].rows).toHaveLength(4);
    });

    test('when the check name has been retired', async () => {
        const { run, transport } = await openToolbox();
        jest.spyOn(transport, 'request').mockImplementation(async ({ body }) => dohResponse(replyTo(body, { answers: [] })));
        const { lookup } = transport;
        jest.spyOn(transport, 'lookup').mockImplementation(async query =>
            query.name.endsWith(HOSTS.Cloudflare.host) ? { answers: [], transport: 'encrypted' } : lookup(query),
        );
        expect(await run('resolverTest')).toMatchObject(onFacts('ok'));
    });

    test('when the check page is down', async () => {
        const { run, transport } = await openToolbox({ using: 'AdGuard DNS', kind: 'android' });
        jest.spyOn(transport, 'request').mockRejectedValue(new Failure('refused'));
        expect(await run('resolverTest')).toMatchObject(onFacts('ok'));
    });

    test('when the check page has moved', async () => {
        const { run, transport } = await openToolbox({ using: 'Control D', kind: 'android' });
        jest.spyOn(transport, 'request').mockResolvedValue({ status: 404, headers: [], body: new Uint8Array() });
        expect(await run('resolverTest')).toMatchObject(onFacts('ok'));
    });
});
