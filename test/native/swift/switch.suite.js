import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { PRESETS } from '~/dns/presets';
import { endpointOf, serverOf } from '~/dns/resolver';
import { compileRules } from '~/dns/rules';
import { dnsApplier } from '~/services/dnsApplier';
import { sharedContainer } from '~/services/sharedContainer';

import { createIphoneDns } from '../../standIns/phone/iphoneDns';
import { phone } from './phone';

const [DOH, DOT] = ['doh', 'dot'].map(protocol => serverOf(endpointOf(PRESETS[0], protocol)));
const rulesFor = ruleMode => compileRules({ ruleMode, includeSsids: [' Café ', '"a"'], excludeSsids: ['Up, Stairs'] });
const ON = rulesFor('always');
const OFF = compileRules({ enabled: false });

const STALE = { domain: 'NEDNSSettingsErrorDomain', code: 3 };
const configurationError = code => ({ domain: 'NEConfigurationErrorDomain', code });

describe('the switch', () => {
    test('reports a fresh install just as the stand-in iPhone does', async () => {
        expect(await dnsApplier.status()).toEqual(createIphoneDns({ memory: {} }).status());
    });

    test.each([
        ['DoH, always', DOH, ON],
        ['DoT, on Wi-Fi', DOT, rulesFor('wifi')],
        ['DoT without addresses, on cellular', { ...DOT, bootstrapIps: [] }, rulesFor('cellular')],
        ['DoH, on named networks', DOH, rulesFor('ssids')],
        ['off', DOH, OFF],
    ])('gives back exactly what was applied: %s', async (_, config, rules) => {
        await dnsApplier.apply(config, rules);
        const { lastApplied, ...status } = await dnsApplier.status();
        expect([phone.os.saved, lastApplied]).toEqual(Array(2).fill({ config, rules }));
        expect([status.config, status.rules, status.selected]).toEqual([config, rules, true]);
    });

    test('gives back a URL as it was written, though iOS holds it escaped', async () => {
        const config = { ...DOH, url: 'https://dns.example.net/a|b' };
        await dnsApplier.apply(config, ON);
        phone.os.saved.config.url = 'https://dns.example.net/a%7Cb';
        expect((await dnsApplier.status()).config).toEqual(config);
    });

    test('reads the status from iOS, not from what it last applied', async () => {
        await dnsApplier.apply(DOH, ON);
        const saved = { config: { ...DOH, url: 'https://dns.example.net/other' }, rules: OFF };
        Object.assign(phone.os, { saved, selected: false });
        expect(await dnsApplier.status()).toMatchObject({ ...saved, selected: false, lastApplied: { config: DOH } });
    });

    test('takes "unchanged" for success', async () => {
        phone.os.errors = [configurationError(9)];
        await dnsApplier.apply(DOH, ON);
        expect(phone.events).toEqual(['load', 'save']);
        expect((await dnsApplier.status()).lastApplied).toEqual({ config: DOH, rules: ON });
    });

    test.each([STALE, configurationError(5)])('loads and saves again after the stale error %j', async error => {
        phone.os.errors = [error];
        await dnsApplier.apply(DOH, ON);
        expect(phone.events).toEqual(['load', 'save', 'load', 'save']);
        expect(phone.os.saved.config).toEqual(DOH);
    });

    test.each([
        ['stale twice', [STALE, STALE]],
        ['invalid', [configurationError(2)]],
        ['the code for unchanged in another domain', [{ ...STALE, code: 9 }]],
    ])('fails, and still names the earlier configuration, on %s', async (_, errors) => {
        await dnsApplier.apply(DOT, OFF);
        phone.os.errors = [...errors];
        await expect(dnsApplier.apply(DOH, ON)).rejects.toThrow(errors[0].domain);
        expect(await dnsApplier.status()).toMatchObject({ config: DOT, lastApplied: { config: DOT, rules: OFF } });
    });

    test('never loads between another call’s load and its save', async () => {
        await Promise.all(Array.from({ length: 20 }, () => dnsApplier.apply(DOH, ON)));
        expect(phone.events).toEqual(Array(20).fill(['load', 'save']).flat());
    });

    test('forgets the last configuration on remove, which is safe to repeat', async () => {
        await dnsApplier.apply(DOH, ON);
        await dnsApplier.remove();
        await dnsApplier.remove();
        expect(phone.events).toEqual(['load', 'save', 'load', 'remove', 'load']);
        expect(await dnsApplier.status()).toMatchObject({ config: null, rules: null, selected: false, lastApplied: null });
    });

    test.each([
        [{ ...DOH, protocol: 'udp' }, ON],
        [DOH, [{ action: 'connect', interface: 'ethernet' }]],
    ])('hands iOS nothing that it does not understand: %j', async (config, rules) => {
        await expect(dnsApplier.apply(config, rules)).rejects.toThrow('dataCorrupted');
        expect(phone.events).toEqual([]);
    });
});

describe('a wait for iOS', () => {
    const LONG_MS = 600_000;

    test('ends with the first answer', async () => {
        await expect(phone.call('complete', LONG_MS, 'done', 'refused')).resolves.toBeUndefined();
        await expect(phone.call('complete', LONG_MS, 'refused', 'done')).rejects.toMatchObject({ code: 'refused' });
    });

    test('fails if none comes', async () => {
        await expect(phone.call('complete', 1)).rejects.toThrow('POSIX');
    });
});

describe('the wish', () => {
    test('starts off, and a change to one field keeps the other', async () => {
        expect(await sharedContainer.readWish()).toEqual({ enabled: false, resolverId: null, revision: 0 });
        expect(await sharedContainer.changeWish({ enabled: true })).toEqual({
            enabled: true,
            resolverId: null,
            revision: 1,
        });
        await sharedContainer.changeWish({ resolverId: 'a' });
        expect(await sharedContainer.readWish()).toEqual({ enabled: true, resolverId: 'a', revision: 2 });
    });

    test('loses none of many changes made at once', async () => {
        await Promise.all(Array.from({ length: 50 }, () => sharedContainer.changeWish({ enabled: true })));
        expect((await sharedContainer.readWish()).revision).toBe(50);
    });

    test.each([
        ['cannot be opened', file => mkdirSync(file)],
        ['is damaged', file => writeFileSync(file, '{"enabled":tr')],
    ])('is never taken for off when its file %s', async (_, spoil) => {
        spoil(join(phone.shared, 'wish.json'));
        await expect(sharedContainer.readWish()).rejects.toMatchObject({ code: 'storage' });
    });
});
