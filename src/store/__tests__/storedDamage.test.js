import { compileRules, protectsOn } from '~/dns/rules';

import stored from '../../../test/fixtures/storedFormat1.json';
import { createCloud } from '../../../test/standIns/cloud';
import { playOut } from '../../../test/support/clock';
import { fieldChanges } from '../../../test/support/fieldChanges';
import { add, startDevice } from '../../../test/support/syncedDevice';
import { protectWith, setProtection } from '../actions/protection';
import { acceptDocument, retryLoad } from '../actions/recovery';
import { saveAndPublish } from '../actions/resolvers';
import { settingsChanged } from '../reducers/settings';
import { selectActiveResolver, selectSettingsReadable } from '../selectors';
import { needsConsent } from '../storage/damage';
import { parseDocument } from '../storage/documents';

const DATA = 'sotto/data';
const FIXTURE = { ...stored.storage[DATA], version: 2 };

const parse = text => parseDocument('data', text, () => crypto.randomUUID());

function parseChanged(change) {
    const data = JSON.parse(JSON.stringify(FIXTURE));
    change(data);
    return parse(JSON.stringify(data));
}

const WHOLE = parseChanged(() => {}).content;

describe('one damaged item', () => {
    const [kids, lab] = WHOLE.resolvers;

    test.each([
        ['lacks its bootstrap IPs', item => delete item.bootstrapIps, { bootstrapIps: [] }],
        ['has one bad bootstrap IP', item => (item.bootstrapIps[0] = 'x'), { bootstrapIps: ['2001:db8::53'] }],
        ['lacks its name', item => delete item.name, { name: 'Unnamed resolver' }],
        ['lacks its protocol', item => delete item.protocol, {}],
        ['claims to be a preset', item => (item.isPreset = true), {}],
        ['lacks its id', item => delete item.id, { id: expect.any(String) }],
    ])('is mended when a resolver %s', (_, change, mended) => {
        const { content, damage } = parseChanged(data => change(data.resolvers[0]));
        expect(content).toEqual({ ...WHOLE, resolvers: [{ ...kids, ...mended }, lab] });
        expect(damage).toEqual([{ kind: 'resolver_detail', name: content.resolvers[0].name }]);
    });

    test('is set aside when it is a resolver whose URL lacks https://', () => {
        const { content, damage, setAside } = parseChanged(data => (data.resolvers[0].url = 'dns.example.net/Ab12Cd'));
        expect([content.resolvers, damage]).toEqual([[lab], [{ kind: 'resolver', name: 'Kids' }]]);
        expect(setAside).toContain('dns.example.net/Ab12Cd');
        expect(setAside).not.toContain(lab.serverName);
    });

    test.each([
        [{ ruleMode: 'roaming' }, { ruleMode: 'always' }, ['rule_mode']],
        [{ presetProtocol: undefined }, { presetProtocol: 'doh' }, []],
        [{ includeSsids: undefined }, { ruleMode: 'always', includeSsids: [] }, ['rule_mode']],
        [{ includeSsids: 7 }, { ruleMode: 'always', includeSsids: [] }, ['rule', 'rule_mode']],
        [{ includeSsids: [7, 'Hotel'] }, { includeSsids: ['Hotel'] }, ['protected_wifi']],
        [{ excludeSsids: ['Home', '', 'Home', 'Work'] }, { excludeSsids: ['Home', 'Work'] }, ['rule']],
        [{ exceptedDomains: ['', 'nas.example'] }, { exceptedDomains: ['nas.example'] }, ['rule']],
        [{ protocolChoices: { a: 'dot', b: 'doq' } }, { protocolChoices: { a: 'dot' } }, ['setting']],
        [{ automationToken: '' }, { automationToken: null }, ['setting']],
        [{ onboarded: 0 }, { onboarded: true }, ['setting']],
    ])('in the settings %j gives %j', (change, mended, kinds) => {
        const { content, damage } = parseChanged(data => Object.assign(data.settings, change));
        expect(content).toEqual({ ...WHOLE, settings: { ...WHOLE.settings, ...mended } });
        expect(damage.map(({ kind }) => kind)).toEqual(kinds);
    });

    /** Each setting, Wi-Fi name, resolver and sync record of the fixture that the content lacks, by its path. */
    function lostItems({ settings, resolvers, sync }) {
        const text = JSON.stringify;
        const lostFrom = (path, before, after) =>
            Object.keys(before).flatMap(key => {
                if (Array.isArray(before[key])) return lostFrom(`${path}.${key}`, before[key], after[key]);
                const candidates = Array.isArray(after) ? after : [after[key]];
                return candidates.some(item => text(item) === text(before[key])) ? [] : `${path}.${key}`;
            });
        return [
            ...lostFrom('settings', WHOLE.settings, settings),
            ...lostFrom('resolvers', WHOLE.resolvers, resolvers),
            ...lostFrom('sync.records', WHOLE.sync.records, sync.records),
        ];
    }

    test('costs no other item and no protection, whichever field is changed', () => {
        const networks = WHOLE.settings.includeSsids.map(ssid => ({ type: 'wifi', ssid }));
        // A higher version is a newer release, and "x y" is a Wi-Fi name like any other.
        const isDamage = ({ path, value }) =>
            !(path[0] === 'version' && value === 7) && !(path.length === 3 && value === 'x y');

        const harmful = fieldChanges(FIXTURE)
            .filter(isDamage)
            .flatMap(({ path, value, text }) => {
                const { content, damage } = parse(text);
                const changed = path.join('.');
                const widened = changed === 'settings.includeSsids' && content.settings.ruleMode === 'always';
                const others = lostItems(content).filter(
                    item =>
                        !item.startsWith(changed) && !changed.startsWith(item) && !(widened && item === 'settings.ruleMode'),
                );
                const unprotected = networks.filter(network => !protectsOn(compileRules(content.settings), network));
                const mendedOnce = parse(JSON.stringify({ version: 2, ...content })).setAside === null;
                const safe = others.length === 0 && (unprotected.length === 0 || needsConsent(damage)) && mendedOnce;
                return safe ? [] : { changed, value, others, unprotected, mendedOnce };
            });
        expect(harmful).toEqual([]);
    });
});

describe.each(['iphone', 'android'])('on %s', kind => {
    let device, storage;
    const dataState = () => device.state().app.documents.data;
    const setAside = () =>
        Object.keys(storage)
            .filter(key => key.includes('set-aside'))
            .map(key => storage[key]);
    const inUse = () => device.phone.resolverInUse()?.serverName;

    beforeEach(async () => {
        jest.useFakeTimers();
        device = await startDevice(createCloud(), { kind, sync: false });
        storage = device.phone.memory.storage;
        await device.act(saveAndPublish(settingsChanged({ onboarded: true, excludeSsids: ['Home'] })));
        await device.act(protectWith(await add(device, 'kids')));
    });

    test('no change to one field stops the user from turning off', async () => {
        for (const { path, text } of fieldChanges(JSON.parse(storage[DATA]), [undefined, 7])) {
            storage[DATA] = text;
            await device.restart();
            expect([path, device.state().app.phase, inUse()]).toEqual([path, 'ready', 'kids.example.net']);
            await device.act(setProtection(false));
            expect([path, inUse()]).toEqual([path, undefined]);
            await device.act(setProtection(true));
        }
    }, 30_000);

    test('damage is set aside once, and reported at every launch until the user has seen it', async () => {
        storage[DATA] = storage[DATA].replace('"Home"', '"Home",7');
        for (let launch = 0; launch < 3; launch++) await device.restart();
        expect([dataState().damage, setAside().length]).toEqual([[{ kind: 'rule' }], 1]);
        expect(selectSettingsReadable(device.state())).toBe(true);

        await device.act(acceptDocument('data'));
        await device.restart();
        expect([dataState().damage, setAside().length]).toEqual([[], 1]);
    });

    test('damage that could not be set aside at launch is set aside before the next save', async () => {
        storage[DATA] = storage[DATA].replace('"Home"', '"Home",["lost"]');
        jest.spyOn(device.phone.services.storage, 'setItem').mockRejectedValueOnce(new Error('No space left'));
        await device.restart();
        expect([device.names(), setAside()]).toEqual([['kids'], []]);
        await add(device, 'work');
        expect(setAside()).toEqual([expect.stringContaining('lost')]);
    });

    test.each([
        ['cut short', text => text.slice(0, -20)],
        ['not an object', () => 'null'],
    ])('defaults in place of data that is %s are not used until the user accepts them', async (_, damage) => {
        const damaged = (storage[DATA] = damage(storage[DATA]));
        await device.restart();
        await device.restart();
        expect([selectSettingsReadable(device.state()), device.state().settings.onboarded]).toEqual([false, true]);
        await expect(add(device, 'work')).rejects.toThrow('Answer the notice on Home');

        await device.act(acceptDocument('data'));
        await device.restart();
        expect([selectSettingsReadable(device.state()), setAside(), inUse()]).toEqual([true, [damaged], 'kids.example.net']);
    });

    test.each([
        ['fails', () => Promise.reject(new Error('Database is locked'))],
        ['never answers', () => new Promise(() => {})],
    ])('when one read %s nothing changes, and the next foreground reads it all', async (_, getItem) => {
        const before = storage[DATA];
        jest.spyOn(device.phone.services.storage, 'getItem').mockImplementationOnce(getItem);
        await device.restart();
        expect([dataState().status, selectSettingsReadable(device.state())]).toEqual(['unreadable', false]);
        await expect(add(device, 'work')).rejects.toThrow('Not saved');
        expect([storage[DATA], inUse()]).toEqual([before, 'kids.example.net']);

        expect(selectActiveResolver(device.state()).name).toBe('kids');

        device.phone.setNetwork({ type: 'wifi', ssid: 'Home' });
        await playOut();
        expect(inUse()).toBeUndefined();

        await device.foreground();
        expect([selectSettingsReadable(device.state()), device.names()]).toEqual([true, ['kids']]);
    });

    test('the user can start afresh from data that can never be read', async () => {
        jest.spyOn(device.phone.services.storage, 'getItem').mockRejectedValue(new Error('Row too big'));
        await device.restart();
        await expect(device.act(retryLoad('data'))).rejects.toThrow('still cannot be read');
        await device.act(acceptDocument('data'));
        await add(device, 'work');
        expect([device.names(), inUse()]).toEqual([['work'], 'kids.example.net']);
    });

    test('data from a newer release is never written over', async () => {
        const newer = (storage[DATA] = storage[DATA].replace('"version":2', '"version":3'));
        await device.restart();
        await expect(add(device, 'work')).rejects.toThrow('Not saved');
        expect([dataState().status, storage[DATA]]).toEqual(['newer', newer]);
    });
});
