import { readSetupText } from '~/dns/sharing/setupText';
import { profileOf } from '~/dns/sync/record';

import { createCloud } from '../../../test/standIns/cloud';
import { add, addMany, startDevice } from '../../../test/support/syncedDevice';
import { protectWith } from '../actions/protection';
import { saveAndPublish } from '../actions/resolvers';
import { importSetup, selectImportPreview, shareSetup } from '../actions/sharing';
import { settingsChanged } from '../reducers/settings';

const RULES = { ruleMode: 'wifi', includeSsids: ['Hotel'], excludeSsids: ['Home '] };
const EXCEPTIONS = { exceptCarrier: false, exceptLocal: true, exceptedDomains: ['nas.example.org'] };

const start = kind => startDevice(createCloud(), { kind, sync: false });
const change = (device, settings) => device.act(saveAndPublish(settingsChanged(settings)));
const profilesOn = device => device.resolvers().map(resolver => profileOf({ ...resolver, createdAt: undefined }));

async function sharedBy(device) {
    await device.act(shareSetup());
    return readSetupText(device.phone.memory.sharedText).setup;
}

let iphone, android;

beforeEach(async () => {
    jest.useFakeTimers();
    iphone = await start('iphone');
    android = await start('android');
});

test('an iPhone’s set-up imports whole on an Android, less the exceptions', async () => {
    await add(iphone, 'kids', { protocol: 'doh', url: 'https://dns.nextdns.io/abc123', filtering: 'family' });
    await add(iphone, 'lab', { protocol: 'doh', url: 'https://lab.example.net/q', bootstrapIps: ['192.0.2.53'] });
    await change(iphone, { ...RULES, ...EXCEPTIONS });
    const setup = await sharedBy(iphone);
    expect(selectImportPreview(android.state(), setup).rules).toEqual({ changes: RULES, exceptionsLeftOut: true });

    const before = android.state().settings;
    await android.act(importSetup(setup));
    await android.restart();
    expect([profilesOn(android), android.state().settings]).toEqual([profilesOn(iphone), { ...before, ...RULES }]);
    expect(android.phone.resolverInUse()).toBeNull();

    await android.act(protectWith(android.find('kids').id));
    expect(android.phone.resolverInUse().serverName).toBe('abc123.dns.nextdns.io');
});

test('an Android’s set-up imports whole on an iPhone, which keeps its exceptions and applies the rules at once', async () => {
    await add(android, 'kids');
    await change(android, { ruleMode: 'cellular' });
    await change(iphone, EXCEPTIONS);
    await iphone.act(protectWith(await add(iphone, 'own')));

    await iphone.act(importSetup(await sharedBy(android)));
    expect([iphone.names(), iphone.phone.resolverInUse()]).toEqual([['own', 'kids'], null]);
    expect(iphone.state().settings).toMatchObject({ ruleMode: 'cellular', ...EXCEPTIONS });
});

test('the text holds no id, token or choice that is this phone’s own', async () => {
    const id = await add(android, 'kids');
    await change(android, { automationToken: 'ab'.repeat(16), protocolChoices: { [id]: 'dot' } });
    await android.act(shareSetup());
    const data = Buffer.from(android.phone.memory.sharedText.split('SETUP')[1], 'base64').toString();
    expect(data).toContain('kids.example.net');
    expect(data).not.toMatch(new RegExp(`${id}|abab|protocolChoices`));
});

test('an import takes nothing away, and a second one changes nothing', async () => {
    await add(iphone, 'kids', { serverName: 'other.example.net' });
    await add(iphone, 'ads', { serverName: 'lab.example.net', filtering: 'ads' });
    await add(iphone, 'work');
    await change(iphone, { excludeSsids: ['Home', 'Office'] });
    await add(android, 'kids');
    await add(android, 'lab', { bootstrapIps: ['192.0.2.53'] });
    await add(android, 'work', { filtering: 'malware' });
    await change(android, { excludeSsids: ['Gym', 'Home'] });

    const setup = await sharedBy(iphone);
    const outcomes = () => selectImportPreview(android.state(), setup).resolvers.items.map(({ outcome }) => outcome);
    expect(outcomes()).toEqual(['add', 'change', 'same']);
    await android.act(importSetup(setup));
    expect(android.resolvers()).toMatchObject([
        { name: 'kids', serverName: 'kids.example.net' },
        { name: 'lab', filtering: 'ads', bootstrapIps: ['192.0.2.53'] },
        { name: 'work', filtering: 'malware' },
        { name: 'kids 2', serverName: 'other.example.net', synced: false },
    ]);
    expect(android.state().settings.excludeSsids).toEqual(['Gym', 'Home', 'Office']);
    expect([outcomes(), selectImportPreview(android.state(), setup).rules.changes]).toEqual([['same', 'same', 'same'], {}]);
});

describe('an import is refused whole', () => {
    let setup;

    async function expectRefused(message) {
        const { resolvers, settings } = android.state();
        await expect(android.act(importSetup(setup))).rejects.toThrow(message);
        await android.restart();
        expect([android.resolvers(), android.state().settings]).toEqual([resolvers, settings]);
    }

    beforeEach(async () => {
        await add(iphone, 'kids');
        await add(iphone, 'work');
        await change(iphone, { ruleMode: 'ssids', includeSsids: ['Hotel'] });
        setup = await sharedBy(iphone);
    });

    test('past 200 resolvers', async () => {
        await android.act(addMany(199));
        await expectRefused('Delete 1, then import again');
    });

    test('past 100 Wi-Fi names', async () => {
        await change(android, { includeSsids: Array.from({ length: 100 }, (_, index) => `Network ${index}`) });
        await expectRefused('more than 100 Wi-Fi names');
    });

    test('when it cannot be written', async () => {
        jest.spyOn(android.phone.services.storage, 'setItem').mockRejectedValueOnce(new Error('No space left'));
        await expectRefused('could not be saved');
    });

    test('when its rules would protect nowhere here, unless they are left out', async () => {
        await change(android, { excludeSsids: ['Hotel'] });
        await expectRefused('protection would never apply');
        await android.act(importSetup(setup, { withRules: false }));
        expect([android.names(), android.state().settings.ruleMode]).toEqual([['kids', 'work'], 'always']);
    });
});
