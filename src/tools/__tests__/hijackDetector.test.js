import packet from 'dns-packet';

import { runTool } from '~/store/actions/tools';

import { dohResponse, replyTo } from '../../../test/support/scriptedTransport';
import { openToolbox } from '../../../test/support/toolbox';

jest.useFakeTimers();

const outcomesOf = ({ sections }) => sections[0].rows.map(({ outcome }) => outcome).join(' ');

function answerWith(data, query) {
    const [{ name }] = packet.decode(Buffer.from(query)).questions;
    return replyTo(query, { answers: data ? [{ name, type: 'A', data }] : [] });
}

describe.each(['iphone', 'android'])('on %s', kind => {
    const overDot = kind === 'android';

    test.each([
        ['a clean network', {}, 'pass pass pass pass pass', 'No tampering'],
        ['cellular', { network: 'cellular' }, 'pass pass pass pass pass', 'No tampering'],
        ['a filtering resolver', { using: 'AdGuard Family' }, 'pass pass pass pass pass', 'No tampering'],
        [
            'a blocked port 853',
            { network: 'dot-blocked', using: 'dns.example.net' },
            'warn pass pass warn pass',
            'inconclusive',
        ],
        [
            'a network that names no DNS server',
            { network: { dnsServers: [] }, on: false },
            'warn warn warn pass warn',
            'inconclusive',
        ],
        [
            'a private address for the canary while the resolver is blocked',
            { network: { forgesAnswers: true, silenced: ['Cloudflare'] } },
            'fail pass pass warn pass',
            'tampers with DNS',
        ],
        ['a slow link', { network: { delayMs: 1200 } }, 'pass pass pass pass pass', 'No tampering'],
        ['a forged answer', { network: { forgesAnswers: true } }, 'fail pass pass pass pass', 'tampers with DNS'],
        ['a rewritten NXDOMAIN', { network: { rewritesNxdomain: true } }, 'pass fail pass pass pass', 'tampers with DNS'],
        ['an installed root', { network: 'inspected' }, `pass pass pass ${overDot ? 'pass' : 'fail'} fail`, 'intercepted'],
        ['an unknown root', { network: { inspectedPorts: [443, 853] } }, 'warn pass pass fail fail', 'intercepted'],
        ['an expired resolver', { using: 'expired.example.net' }, 'warn pass pass fail pass', 'resolver’s certificate'],
    ])('%s', async (_, options, outcomes, headline) => {
        const result = await (await openToolbox({ kind, ...options })).run('hijackDetector');
        expect([outcomesOf(result), result.headline]).toEqual([outcomes, expect.stringContaining(headline)]);
    });

    test.each([
        { portal: 302 },
        { portal: 200 },
        { portal: 511 },
        { portal: 302, dnsServers: [] },
        { portal: 302, forgesAnswers: true, rewritesNxdomain: true },
    ])('behind a portal only step 3 fails: %j', async network => {
        const { sections, headline } = await (await openToolbox({ kind, network })).run('hijackDetector');
        const failed = sections[0].rows.filter(({ outcome }) => outcome === 'fail');
        expect(failed).toMatchObject([{ index: 3, detail: expect.stringContaining('captive portal') }]);
        expect(headline).toContain('sign-in');
    });
});

test.each([
    ['no address', null, 'warn warn'],
    ['a proxy app’s address', '198.18.0.7', 'warn warn'],
    ['the zero address', '0.0.0.0', 'fail warn'],
])('when the network answers every name with %s', async (_, address, outcomes) => {
    const { run, transport } = await openToolbox();
    jest.spyOn(transport, 'exchange').mockImplementation(async ({ body }) => answerWith(address, body));
    expect(outcomesOf(await run('hijackDetector'))).toBe(`${outcomes} pass pass pass`);
});

test('a resolver that blocks the canary is not held against the network', async () => {
    const { run, transport } = await openToolbox();
    jest.spyOn(transport, 'request').mockImplementationOnce(async ({ body }) => dohResponse(answerWith('0.0.0.0', body)));
    expect(outcomesOf(await run('hijackDetector'))).toBe('warn pass pass pass pass');
});

test.each([
    ['https://dns.example.net:8443/q', 'fail', 'inspected', true],
    ['https://10.0.0.2:8443/q', 'warn', 'connected', false],
])('Home and the tools agree about an installed root for %s', async (using, outcome, cause, blamesNetwork) => {
    const { run, status } = await openToolbox({ using, network: { inspectedPorts: [8443], rootInstalled: true } });
    expect(status().cause).toBe(cause);
    expect(outcomesOf(await run('hijackDetector'))).toBe(`pass pass pass ${outcome} pass`);
    expect((await run('certInspector')).detail.includes('in the resolver’s place')).toBe(blamesNetwork);
});

test('steps are shown as they finish', async () => {
    const { dispatch } = await openToolbox({ kind: 'android', network: 'dot-blocked' });
    const shown = [];
    await dispatch(runTool({ tool: 'hijackDetector' }, { onProgress: partial => shown.push(outcomesOf(partial)) }));
    expect(shown[0]).toBe('pending pending pending pending pending');
    expect(shown).toContain('pending pass pass pending pass');
});

test('a forged answer counts even with bytes after the message', async () => {
    const { run, transport } = await openToolbox();
    jest.spyOn(transport, 'exchange').mockImplementation(async ({ body }) =>
        Uint8Array.of(...answerWith('192.0.2.66', body), 0, 0, 0, 0),
    );
    expect((await run('hijackDetector')).headline).toBe('This network tampers with DNS');
});

test('a reply that cannot be read gives no comfort', async () => {
    const { run, transport } = await openToolbox();
    jest.spyOn(transport, 'exchange').mockResolvedValue(Uint8Array.of(1, 2, 0, 4));
    expect(await run('hijackDetector')).toMatchObject({ outcome: 'warn', detail: 'Sotto cannot vouch for this network.' });
});

test('it says so when it cannot ask the Wi-Fi’s own DNS, and asks no other in its place', async () => {
    const { run, traffic } = await openToolbox({ network: { dnsServers: [] } });
    const [first, second] = (await run('hijackDetector')).sections[0].rows;
    expect([first.detail, second.detail]).toEqual(Array(2).fill(expect.stringContaining('cannot tell which DNS server')));
    expect(traffic.filter(({ port }) => port === 53)).toEqual([]);
});

test.each([
    ['portal', 'Cloudflare', 'This Wi-Fi needs a sign-in'],
    ['dot-blocked', 'Cloudflare', 'This network blocks port 853'],
    ['dot-blocked', 'ab12cd.dns.nextdns.io', 'This network blocks port 853'],
])('on %s with %s, it stops waiting for dropped packets and says "%s"', async (network, using, headline) => {
    const { dispatch } = await openToolbox({ kind: 'android', network, using });
    const { report } = await dispatch(runTool({ tool: 'hijackDetector' }));
    expect([report.result.headline, report.durationMs]).toEqual([headline, 3000]);
});
