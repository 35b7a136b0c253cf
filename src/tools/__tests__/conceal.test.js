import { parseResolverAddress } from '~/dns/input/address';
import { runTool } from '~/store/actions/tools';

import { openToolbox } from '../../../test/support/toolbox';
import { conceal } from '../report/conceal';
import { formatReport } from '../report/text';
import { TOOLS } from '../table';

jest.useFakeTimers();

const concealed = (address, input) => conceal({ input }, [{ name: 'Lab', ...parseResolverAddress(address) }]).input;

test.each([
    ['https://dns.example.net/Family', 'see https://dns.example.net/Family.', 'see [Lab].'],
    ['https://dns.example.net/family?key=1', 'location: /family/', 'location: [Lab]/'],
    ['https://dns.example.net/q?token=Ab12Cd', 'profile-AB12CD', 'profile-[Lab]'],
    ['https://dns.example.net/ab12cd', '?next=https%3A%2F%2Fdns.example.net%2Fab12cd', '?next=https%3A%2F%2F[Lab]%2F[Lab]'],
    ['https://dns.example.net/dns-query/annas-phone', 'CN=annas-phone.dns.example.net', 'CN=[Lab]'],
    ['https://dns.example.net/family/', 'other.example/family/x', 'other.example[Lab]x'],
    ['phone-ab12cd.dns.example.net', 'OU=ab12cd', 'OU=[Lab]'],
    ['dns.smith.example.net', 'CN=*.smith.example.net', 'CN=[Lab]'],
    ['dns.smith.example.net', 'smith.example.net, nas.smith.example.net', '[Lab], [Lab]'],
    ['dns.example.net', 'CN=*.example.net', 'CN=[Lab]'],
    ['dns.example.net (2001:db8::ab:12cd, 192.0.2.1)', '2001:db8::ab:12cd 192.0.2.1 192.0.2.10', '[Lab] [Lab] 192.0.2.10'],
])('with the resolver %s, %j becomes %j', (address, text, expected) => expect(concealed(address, text)).toBe(expected));

test.each([
    ['https://security.example.net/dns-query', 'strict-transport-security, www.example.net/dns-query'],
    ['example.co.uk', 'shop.co.uk'],
    ['dns10.quad9.net', 'Quad9 is fastest'],
    ['https://dns.example.net/family', 'family.example.org'],
])('with the resolver %s, %j stays', (address, text) => expect(concealed(address, text)).toBe(text));

test('a resolver that is named after its host keeps its name', () => {
    const report = { result: { headline: 'DNS.example.net did not answer' } };
    expect(conceal(report, [{ name: 'DNS.example.net', ...parseResolverAddress('dns.example.net') }])).toEqual(report);
});

test('the format’s own words survive a host of the same name', () => {
    const report = { result: { outcome: 'ok' } };
    expect(conceal(report, [{ name: 'Lab', serverName: 'ok', bootstrapIps: [] }])).toEqual(report);
});

describe.each([
    'https://dns.nextdns.io/acct4711',
    'acct4711.d.adguard-dns.com',
    'acct4711.example.net',
    'https://expired.acct4711.example.net:8443/dns-query?id=acct4711',
    'closed.acct4711.example.net',
])('with the resolver %s', using => {
    test.each(['wifi', 'portal', 'inspected'])(
        'no tool on %s gives its address away, even when asked about it',
        async network => {
            const { dispatch, history } = await openToolbox({ using, network });
            const texts = [];
            for (const tool of Object.keys(TOOLS)) {
                const run = dispatch(runTool({ tool, text: using, type: 'MX' }));
                texts.push(await run.then(finished => formatReport(finished.concealed), String));
            }
            expect(history().length).toBeGreaterThanOrEqual(5);
            expect(JSON.stringify([texts, history()])).not.toMatch(/acct4711|dns\.nextdns\.io/);
        },
    );
});

test('the tool’s own screen shows the names on the resolver’s certificate', async () => {
    const { run } = await openToolbox({ using: 'acct4711.example.net' });
    expect(JSON.stringify(await run('certInspector'))).toContain('CN=acct4711.example.net');
});

test('a preset’s host is hidden only where it is the subject, and its name never', async () => {
    const { run, history } = await openToolbox({ using: 'Quad9' });
    await run('certInspector');
    expect(JSON.stringify(history())).not.toMatch(/quad9\.net|9\.9\.9\.9/);
    expect(history()[0].resultJson).toContain('connection to Quad9.');
    await run('reverseDns', '9.9.9.9');
    expect(history()[0].input).toBe('9.9.9.9');
});
