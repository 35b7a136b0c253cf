import { PRESETS } from '~/dns/presets';
import { readSite } from '~/tools/siteCheck';

import { chooseCustom, OFF, ON, trust } from '../../../test/support/changes';
import { openApp } from '../../../test/support/openApp';
import { pauseProtection } from '../actions/pause';
import { protectWith } from '../actions/protection';
import { addException, saveRules, selectExceptionError } from '../actions/rules';
import { checkSite, selectMayBlockSites, selectUsesActiveResolver } from '../actions/siteCheck';

jest.useFakeTimers();

const protectWithPreset = name => protectWith(PRESETS.find(preset => preset.name === name).id);

async function openWith(name, options) {
    const opened = await openApp(options);
    await opened.run(protectWithPreset(name));
    opened.traffic.length = 0;
    async function check(site) {
        let outcome;
        await opened.run(async dispatch => (outcome = await dispatch(checkSite(site))));
        return outcome;
    }
    return { ...opened, check };
}

test('a link is read for its name alone, and half a name is refused', () => {
    expect(readSite(' HTTPS://Ads.Example.org:8443/offer?id=1 ')).toBe('ads.example.org');
    expect(() => readSite('facebook')).toThrow('Enter the whole name');
});

describe.each(['iphone', 'android'])('on an %s', kind => {
    test.each([
        ['AdGuard DNS', 'doubleclick.net', 'blocked'],
        ['AdGuard Family', 'nudity.testcategory.com', 'blocked'],
        ['Cloudflare for Families', 'malware.testcategory.com', 'blocked'],
        ['Quad9', 'isitblocked.org', 'blocked'],
        ['Quad9', 'doubleclick.net', 'not_blocked'],
        ['Quad9', 'nonexistent.example.org', 'no_such_name'],
        ['Quad9', 'nonexistent.example.com', 'no_address'],
        ['Quad9', 'servfail.example.org', 'lookup_failed'],
    ])('%s and %s give %s', async (resolver, site, outcome) => {
        const { check } = await openWith(resolver, { kind });
        expect(await check(site)).toBe(outcome);
    });

    test.each([
        [{ silenced: ['Quad9'] }, 'resolver_down'],
        ['offline', 'offline'],
    ])('the network %j gives %s', async (network, outcome) => {
        const { check, phone, run } = await openWith('Quad9', { kind });
        phone.setNetwork(network);
        await run();
        expect(await check('isitblocked.org')).toBe(outcome);
    });

    test('Home offers the check only while a filtering or custom resolver is in use', async () => {
        const { app, run } = await openApp({ kind });
        async function offeredAfter(thunk) {
            await run(thunk);
            return selectMayBlockSites(app.getState()) && selectUsesActiveResolver(app.getState());
        }
        expect(await offeredAfter(protectWithPreset('Cloudflare'))).toBe(false);
        expect(await offeredAfter(protectWithPreset('Quad9'))).toBe(true);
        expect(await offeredAfter(chooseCustom({ serverName: 'dns.example.net' }))).toBe(true);
        expect(await offeredAfter(pauseProtection('network'))).toBe(false);
        expect(await offeredAfter(OFF)).toBe(false);
        expect(await offeredAfter(ON)).toBe(true);
        expect(await offeredAfter(trust('Café Aroma'))).toBe(false);
    });
});

test.each([
    ['nas.lan', 'local'],
    ['printer.local', 'never_sent'],
    ['vvm.ee.co.uk', 'excepted'],
])('%s gives %s, and is sent nowhere', async (site, outcome) => {
    const { check, traffic } = await openWith('Quad9');
    expect(await check(site)).toBe(outcome);
    expect(traffic).toEqual([]);
});

test('a resolver of the user’s own is asked for a local name, since it may know it', async () => {
    const { check, run, traffic } = await openWith('Quad9');
    await run(chooseCustom({ serverName: 'dns.example.net' }));
    traffic.length = 0;
    expect(await check('nas.lan')).toBe('local');
    expect(traffic).not.toEqual([]);
});

describe('allowing a site', () => {
    test('takes that name, and no neighbour, off the resolver', async () => {
        const { check, phone, run } = await openWith('AdGuard DNS');
        expect(await run(addException('ad.doubleclick.net'))).toMatchObject({ cause: 'connected' });
        expect(phone.resolverInUse('ad.doubleclick.net')).toBeNull();
        expect(await check('eu.ad.doubleclick.net')).toBe('excepted');
        expect(await check('bad.doubleclick.net')).toBe('blocked');
    });

    test.each(['os-refuses', 'disk-full'])('fails with %s, is not called allowed, and can be tried again', async fault => {
        const { check, phone, run } = await openWith('AdGuard DNS');
        phone.setFault(fault);
        await expect(run(addException('doubleclick.net'))).rejects.toMatchObject({ name: 'Failure' });
        expect(await check('doubleclick.net')).toBe('blocked');

        phone.setFault(null);
        await run(addException('doubleclick.net'));
        expect(await check('doubleclick.net')).toBe('excepted');
    });

    test('is refused for a name that the check asks for, and past the limit', async () => {
        const { app, run } = await openWith('AdGuard DNS');
        await expect(run(addException('example.com'))).rejects.toMatchObject({ code: 'invalid' });
        await run(saveRules({ exceptedDomains: Array.from({ length: 100 }, (_, index) => `site${index}.org`) }));
        expect(selectExceptionError(app.getState(), 'doubleclick.net')).toMatch('100 exceptions at most');
    });
});
