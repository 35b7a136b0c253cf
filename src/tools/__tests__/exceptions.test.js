import { addException } from '~/store/actions/rules';

import { openToolbox } from '../../../test/support/toolbox';
import { NETWORK, PHONE } from '../sources';

jest.useFakeTimers();

async function openExcepting(domain, options) {
    const toolbox = await openToolbox(options);
    await toolbox.dispatch(addException(domain));
    await jest.runAllTimersAsync();
    return toolbox;
}

test.each([
    ['AdGuard DNS', 'doubleclick.net', 'The filter blocks'],
    ['Quad9', 'quad9.net', 'The provider sees this phone'],
    ['https://dns.nextdns.io/ab12cd', 'nextdns.io', 'The provider sees this phone'],
])('Resolver Test on %s skips the check that an exception for %s covers', async (using, domain, step) => {
    const { run, transport } = await openExcepting(domain, { using });
    const lookup = jest.spyOn(transport, 'lookup');
    const { outcome, sections } = await run('resolverTest');

    expect(outcome).toBe('ok');
    expect(sections[0].rows.find(({ name }) => name === step)).toMatchObject({
        outcome: 'skipped',
        detail: expect.stringContaining('An exception in Rules'),
    });
    expect(lookup.mock.calls.filter(([{ name }]) => name.endsWith(domain))).toEqual([]);
});

test('DNS Lookup says that a resolver’s block does not reach the phone for an excepted name', async () => {
    const { run } = await openExcepting('doubleclick.net', { using: 'AdGuard DNS' });
    expect(await run('dnsLookup', 'ad.doubleclick.net')).toMatchObject({
        headline: 'Blocked by AdGuard DNS',
        detail: expect.stringContaining('An exception in Rules'),
    });
    expect((await run('dnsLookup', 'ads.example.org')).detail).not.toContain('exception');
});

test('DNS Lookup says that the network’s block does reach the phone for an excepted name', async () => {
    const { run } = await openExcepting('example.org');
    expect((await run('dnsLookup', 'zero.example.org', 'A', PHONE)).headline).toBe('Blocked by this phone’s DNS');
    expect((await run('dnsLookup', 'zero.example.org', 'A', NETWORK)).detail).not.toContain('Cloudflare');
});
