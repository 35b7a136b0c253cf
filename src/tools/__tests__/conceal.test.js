import { parseResolverAddress } from '~/dns/input/address';
import { runTool } from '~/store/actions/tools';

import { openToolbox } from '../../../test/support/toolbox';
import { conceal } from '../report/conceal';
import { formatReport } from '../report/text';
import { TOOLS } from '../table';

jest.useFakeTimers();

const resolverAt = (address, name = 'Lab') => ({ name, ...parseResolverAddress(address) });

describe('what the user typed, and the answers to it', () => {
    test.each([
        ['ab12cd.dns.nextdns.io:853', '[hidden].dns.nextdns.io:853'],
        ['_dns.My--Phone-ABCDEF.dns.nextdns.io. SVCB', '_dns.My--Phone-[hidden].dns.nextdns.io. SVCB'],
        ['https://dns.controld.com/q1w2e3/phone, OU=q1w2e3', 'https://dns.controld.com/[hidden]/phone, OU=[hidden]'],
        ['?next=https%3A%2F%2Fdns.nextdns.io%2Fab12cd', '?next=https%3A%2F%2Fdns.nextdns.io%2F[hidden]'],
        ['https://my.nextdns.io/ab12cd/setup', 'https://my.nextdns.io/[hidden]/setup'],
        ['a\nx1y2z3.cloudflare-gateway.com', 'a\n[hidden].cloudflare-gateway.com'],
    ])('lose the account id in %j, though it was never saved', (input, expected) => {
        expect(conceal({ input }, []).input).toBe(expected);
    });

    test.each([
        ['https://dns.nextdns.io/abcdef', 'profile ABCDEF', 'profile [hidden]'],
        ['https://dns.example.net/q?token=Ab12Cd', 'profile-AB12CD', 'profile-[hidden]'],
        ['https://dns.example.net/ab12cd', 'https://dns.example.net/ab12cd', 'https://dns.example.net/[hidden]'],
        ['https://dns.example.net/dns-query/anna', 'location: /dns-query/anna/', 'location: /[hidden]/'],
    ])('lose the id of the saved resolver %s', (address, input, expected) => {
        expect(conceal({ input }, [resolverAt(address)]).input).toBe(expected);
    });

    test.each([
        ['https://dns.example.net/dns-query', 'https://dns.example.net/dns-query'],
        ['https://dns.example.net/doh/family', 'https://dns.example.net/doh/family'],
        ['https://freedns.controld.com/p2', 'p2.freedns.controld.com'],
        ['https://dns.nextdns.io/ab12cd', '*.dns.nextdns.io, dns.nextdns.io, xab12cd.example'],
    ])('stay whole beside the saved resolver %s: %j', (address, input) => {
        expect(conceal({ input }, [resolverAt(address)]).input).toBe(input);
    });

    test('are copied as they are on screen, even about a saved resolver’s own address', async () => {
        const { dispatch } = await openToolbox({ using: 'https://dns.google/dns-query (8.8.8.8)' });
        const { report, concealed } = await dispatch(runTool({ tool: 'reverseDns', text: '8.8.8.8' }));
        expect(formatReport(concealed)).toContain('PTR: dns.google');
        expect(concealed).toEqual(report);
    });
});

describe('a report about a resolver', () => {
    test.each([
        ['https://dns.example.net/dns-query/annas-phone', 'CN=annas-phone.dns.example.net', 'CN=[Lab]'],
        ['phone-ab12cd.dns.example.net', 'OU=ab12cd', 'OU=[Lab]'],
        ['dns.smith.example.net', 'CN=*.smith.example.net', 'CN=[Lab]'],
        ['dns.smith.example.net', 'smith.example.net, nas.smith.example.net', '[Lab], [Lab]'],
        ['dns.example.net', 'CN=*.example.net', 'CN=[Lab]'],
        ['https://dns.nextdns.io/ab12cd', 'ab12cd.dns.nextdns.io', '[Lab]'],
        [
            'dns.example.net (2001:db8::ab:12cd, 192.0.2.1)',
            '2001:db8::ab:12cd 192.0.2.1 192.0.2.10',
            '[Lab] [Lab] 192.0.2.10',
        ],
        ['example.co.uk', 'shop.co.uk', 'shop.co.uk'],
    ])('at %s turns %j into %j', (address, input, expected) => {
        expect(conceal({ input }, [], resolverAt(address)).input).toBe(expected);
    });

    test('keeps a name that is the same as its host, and the format’s own words', () => {
        const report = { result: { outcome: 'ok', headline: 'DNS.example.net did not answer' } };
        expect(conceal(report, [], resolverAt('dns.example.net', 'DNS.example.net'))).toEqual(report);
        expect(conceal(report, [], { ...resolverAt('dns.example.org'), serverName: 'ok' })).toEqual(report);
    });

    test('hides nothing of a preset', async () => {
        const { report, concealed } = await (
            await openToolbox({ using: 'Control D' })
        ).dispatch(runTool({ tool: 'certInspector' }));
        expect(formatReport(concealed)).toContain('p0.freedns.controld.com');
        expect(concealed).toEqual(report);
    });

    test('shows a custom one’s address on screen only', async () => {
        const { dispatch } = await openToolbox({ using: 'acct4711.example.net' });
        const { report, concealed } = await dispatch(runTool({ tool: 'certInspector' }));
        expect(formatReport(report)).toContain('CN=acct4711.example.net');
        expect(formatReport(concealed)).toContain('CN=[Home lab]');
    });
});

describe.each([
    ['https://dns.nextdns.io/acct4711', 'https://dns.nextdns.io/acct4711'],
    ['acct4711.d.adguard-dns.com', 'tls://acct4711.d.adguard-dns.com'],
    ['https://expired.example.net:8443/dns-query?id=acct4711', 'https://www.example.net/dns-query?id=acct4711'],
    ['acct4711.example.net', 'example.org'],
    ['closed.acct4711.example.net', 'example.org'],
])('with the resolver %s and the input %s', (using, text) => {
    test.each(['wifi', 'portal', 'inspected'])('no tool on %s gives the id away', async network => {
        const { dispatch, history } = await openToolbox({ using, network });
        const texts = [];
        for (const tool of Object.keys(TOOLS)) {
            texts.push(await dispatch(runTool({ tool, text, type: 'MX' })).then(run => formatReport(run.concealed), String));
        }
        expect(history().length).toBeGreaterThanOrEqual(4);
        expect(JSON.stringify([texts, history()])).not.toContain('acct4711');
    });
});
