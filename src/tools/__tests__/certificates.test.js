import { covers } from '~/dns/certificate';

import { chainOf } from '../../../test/standIns/internet/certificates';
import { openToolbox, valuesOf } from '../../../test/support/toolbox';

const DAY_MS = 24 * 60 * 60 * 1000;
/** How long a stand-in issuer lasts from the moment that it is made. */
const ISSUER_DAYS = 1100.5;

jest.useFakeTimers();
beforeEach(() => jest.setSystemTime(new Date('2030-03-01T00:00:00Z')));

test('Domain Certificate shows subject, issuer, names, dates and days left', async () => {
    const { headline, sections } = await (await openToolbox()).run('domainCertificate', 'example.org');
    expect(headline).toBe('Valid · 60 days left');
    expect(sections.map(valuesOf)).toEqual([
        {
            Subject: 'CN=example.org',
            Issuer: 'CN=Example Trust Services CA 1,O=Example Trust Services',
            'Names (SANs)': 'example.org\n*.example.org',
            'Valid from': '30 Jan 2030, 12:00 UTC',
            'Valid until': '30 Apr 2030, 12:00 UTC',
        },
    ]);
});

test.each([
    ['expired.example.org', {}, 'fail', 'Expired'],
    ['self-signed.example.org', {}, 'fail', 'Self-signed'],
    ['wrong-name.example.org', {}, 'fail', 'Wrong name'],
    ['example.org', { network: { inspectedPorts: [443] } }, 'fail', 'Not trusted'],
    ['example.org', { network: 'inspected' }, 'warn', 'Not from a public CA'],
    ['example.org', { network: 'inspected', kind: 'android' }, 'fail', 'Not from a public CA'],
])('the chain of %s with %j is shown with its reason', async (host, options, outcome, headline) => {
    const result = await (await openToolbox({ on: false, ...options })).run('domainCertificate', host);
    expect(result).toMatchObject({ outcome, headline });
    expect(result.sections[0].title).toBe('Server certificate');
});

test.each([
    ['2030-01-01T00:00:00Z', false, 'Not valid yet', '119 days left'],
    ['2030-04-29T09:00:00Z', true, 'Valid · 1 day left', '1 day left'],
    ['2030-04-30T09:00:00Z', true, 'Valid · Less than a day left', 'Less than a day left'],
    ['2030-04-30T15:00:00Z', false, 'Expired', 'Expired'],
])('at %s, a certificate that ends at noon on 30 April', async (now, trusted, headline, note) => {
    const { run, transport } = await openToolbox();
    const chain = chainOf({ names: ['example.org'], issuer: 'public' });
    jest.spyOn(transport, 'inspect').mockResolvedValue({ chain, trusted, userRoot: false });
    jest.setSystemTime(new Date(now));
    const result = await run('domainCertificate', 'example.org');
    expect([result.headline, result.sections[0].rows.at(-1).note]).toEqual([headline, note]);
});

test.each([
    [5.5, 'An issuer has 5 days left'],
    [-1, 'An issuer has expired'],
])('a trusted chain whose issuer has %d days left warns, and is shown whole', async (daysLeft, headline) => {
    const { run, transport } = await openToolbox();
    const now = Date.now();
    const identity = { names: ['example.org'], issuer: 'public' };
    const [leaf] = chainOf(identity);
    jest.setSystemTime(now - (ISSUER_DAYS - daysLeft) * DAY_MS);
    const [, issuer] = chainOf(identity);
    jest.setSystemTime(now);

    jest.spyOn(transport, 'inspect').mockResolvedValue({ chain: [leaf, issuer], trusted: true, userRoot: false });
    expect(await run('domainCertificate', 'example.org')).toMatchObject({
        outcome: 'warn',
        headline,
        sections: [{ title: 'Server certificate' }, { title: 'Issuer 1' }],
    });
});

test.each([[[]], [[Uint8Array.of(1, 2, 3)]]])('the chain %j is reported as unreadable', async chain => {
    const { run, transport } = await openToolbox();
    jest.spyOn(transport, 'inspect').mockResolvedValue({ chain, trusted: false, userRoot: false });
    await expect(run('domainCertificate', 'example.org')).rejects.toThrow('cannot be read');
});

test.each([
    [{ network: { inspectedPorts: [443] } }, 'Not trusted'],
    [{ using: 'expired.example.net' }, 'Expired'],
])('Cert Inspector shows the chain that took the phone’s DNS down: %j', async (options, reason) => {
    const { headline, sections } = await (await openToolbox(options)).run('certInspector');
    expect([headline, ...sections.map(({ title }) => title)]).toEqual([reason, 'Server certificate', 'Issuer 1']);
});

test('Cert Inspector contacts only the resolver while the phone’s DNS works', async () => {
    const { run, traffic } = await openToolbox({ using: 'dns.example.net' });
    await run('certInspector');
    expect(traffic.filter(({ by }) => by === 'app')).toMatchObject([{ host: 'dns.example.net', port: 853 }]);
});

test.each([
    ['a.example.org', true],
    ['example.org', false],
    ['a.b.example.org', false],
])('whether *.Example.org covers %s: %s', (host, expected) =>
    expect(covers({ names: ['*.Example.org'] }, host)).toBe(expected),
);

describe.each(['1970-01-01', '2099-01-01'])('with the clock at %s', date => {
    test.each([
        { kind: 'iphone' },
        { kind: 'android' },
        { kind: 'iphone', using: 'dns.example.net' },
        { kind: 'android', using: 'dns.example.net', on: false },
    ])('every certificate tool and the Hijack Detector blame the clock alone: %j', async options => {
        const { run, phone } = await openToolbox(options);
        phone.setClock(date);
        for (const tool of ['domainCertificate', 'certInspector', 'hijackDetector']) {
            const result = await run(tool, 'example.org');
            expect(result.headline).toBe('Check the date and time');
            expect(JSON.stringify(result)).not.toMatch(/posing|intercept|Expired|left/);
        }
    });
});

test.each([
    [{ network: 'portal' }, true],
    [{ network: 'inspected' }, true],
    [{ using: 'self-signed.example.net' }, false],
    [{}, false],
])('with %j, whether Cert Inspector suspects the network: %s', async (options, suspects) => {
    const { detail } = await (await openToolbox({ ...options, on: false })).run('certInspector');
    expect(detail.includes('Something on this network')).toBe(suspects);
});
