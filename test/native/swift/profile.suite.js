import { dnsApplier } from '~/services/dnsApplier';

import { change, dohResolver, KIDS, OFF, ON, osError, readJson, trusting, turnOn } from './fixtures';
import { describeOnPhone, phone } from './phone';

const STALE = osError(3, 'NEDNSSettingsErrorDomain');
const UNCHANGED = osError(9);
const EXCEPTING = [{ ...ON[0], exceptions: ['lan', 'vvm.example.net'] }];

const onDemandRule = (action, fields) => ({
    action,
    interface: 'any',
    ssids: [],
    domainRules: [],
    hasOtherConditions: false,
    ...fields,
});
const domainRule = fields => ({ domains: EXCEPTING[0].exceptions, neverConnects: true, hasOtherFields: false, ...fields });
const evaluating = (...domainRules) => onDemandRule('evaluateConnection', { domainRules });

describeOnPhone('saving the DNS profile', () => {
    test.each([STALE, osError(5)])('loads and saves again after the stale error %j', async error => {
        phone.os.errors.save = [error];
        expect(await turnOn()).toMatchObject({ cause: 'on' });
        expect(phone.profileCalls()).toEqual(['load', 'save', 'load', 'save', 'load']);
    });

    test('takes "unchanged" for no error, and goes by what it reads back', async () => {
        await turnOn();
        phone.os.errors.save = [UNCHANGED];
        expect(await change({ enabled: false })).toMatchObject({ cause: 'still_on' });
    });

    test.each([
        ['stale twice', [STALE, STALE]],
        ['invalid', [osError(2)]],
        ['the code for unchanged in another domain', [{ ...STALE, code: 9 }]],
    ])('fails on %s, with iOS’s error as the cause', async (_, errors) => {
        phone.os.errors.save = [...errors];
        await expect(turnOn()).rejects.toMatchObject({
            code: 'disabled_by_os',
            message: `disabled_by_os, caused by ${errors[0].domain} ${errors[0].code}`,
        });
    });

    test('claims nothing on the widgets if the profile cannot be read back', async () => {
        await turnOn();
        phone.os.errors.load = [undefined, osError(10)];
        expect(await change({ enabled: false })).toMatchObject({ cause: 'os_silent' });
        expect(readJson('snapshot.json')).toMatchObject({ headline: 'Can’t confirm', switchOn: false });
    });

    test('takes a URL that iOS has escaped for the one that was saved', async () => {
        await turnOn(dohResolver('Kids', 'a|b'));
        phone.os.saved.server.url = 'https://dns.example.net/a%7Cb';
        phone.events = [];
        expect(await change({})).toMatchObject({ cause: 'on', inUse: { name: 'Kids' } });
        expect(phone.profileCalls()).toEqual(['load']);
    });

    test.each([
        ['address', { saved: { server: dohResolver('other').server, rules: ON } }],
        ['bootstrap IPs, rules', { saved: { server: { ...KIDS.server, bootstrapIps: [] }, rules: EXCEPTING } }],
        ['domains or failover', { saved: { server: KIDS.server, rules: ON }, failsOver: true }],
    ])('is not applied if iOS gives back another %s, and the log says so', async (parts, os) => {
        Object.assign(phone.os, os, { errors: { save: [UNCHANGED] } });
        expect(await turnOn()).toMatchObject({ cause: 'not_applied' });
        expect(await phone.call('readLog')).toContain(`After the save, the DNS profile differs in: ${parts}\n`);
        expect(await change({ enabled: false })).toMatchObject({ cause: 'off' });
    });

    test('tells apart two Wi-Fi names that differ only in how an accent is composed', async () => {
        await turnOn(KIDS, trusting('Caf\u00e9'));
        await dnsApplier.apply(null, trusting('Cafe\u0301'));
        expect(phone.os.saved.rules).toEqual(trusting('Cafe\u0301'));
    });

    test('removes it once, however often it is asked', async () => {
        await turnOn();
        phone.events = [];
        await Promise.all([dnsApplier.remove(), dnsApplier.remove()]);
        expect(phone.profileCalls()).toEqual(['load', 'remove', 'load', 'load']);
    });

    test.each([
        [{ ...KIDS, server: { ...KIDS.server, protocol: 'udp' } }, ON],
        [{ ...KIDS, server: { ...KIDS.server, url: '' } }, ON],
        [KIDS, [{ action: 'connect', interface: 'ethernet' }]],
        [KIDS, [{ action: 'connect', interface: 'wifi' }]],
    ])('hands iOS nothing that it does not understand (%#)', async (resolver, rules) => {
        await expect(turnOn(resolver, rules)).rejects.toThrow();
        expect(phone.os.saved).toBeNull();
    });
});

describeOnPhone('iOS’s on-demand rules', () => {
    test('carry exceptions in an EvaluateConnection rule, with the interface and names of the connect rule', async () => {
        const rules = [{ ...EXCEPTING[0], interface: 'wifi', ssids: ['Cafe'] }, ...OFF];
        expect(await phone.read('onDemandRules', JSON.stringify(rules))).toEqual([
            { ...evaluating(domainRule()), interface: 'wifi', ssids: ['Cafe'] },
            onDemandRule('disconnect'),
        ]);
    });

    test.each([
        ['no rules', []],
        ['a plain Connect rule', [onDemandRule('connect')]],
        ['an Ignore rule ahead', [onDemandRule('other'), evaluating(domainRule())]],
        ['no domain rule', [evaluating()]],
        ['a second domain rule', [evaluating(domainRule(), domainRule({ domains: ['example.org'] }))]],
        ['one more domain', [evaluating(domainRule({ domains: [...EXCEPTING[0].exceptions, 'example.org'] }))]],
        ['domains that connect', [evaluating(domainRule({ neverConnects: false }))]],
        ['DNS servers for the domains', [evaluating(domainRule({ hasOtherFields: true }))]],
        ['a probe URL', [{ ...evaluating(domainRule()), hasOtherConditions: true }]],
        ['an unknown interface', [{ ...evaluating(domainRule()), interface: null }]],
    ])('with %s are not the expected ones, and the next run replaces them', async (_, onDemandRules) => {
        expect(await turnOn(KIDS, EXCEPTING)).toMatchObject({ cause: 'on' });
        phone.os.onDemandRules = onDemandRules;
        expect(await dnsApplier.status()).toMatchObject({ cause: 'not_applied' });
        expect(await change({})).toMatchObject({ cause: 'on' });
    });

    test('are not off if the disconnect rule has a condition', async () => {
        await turnOn();
        await change({ enabled: false });
        phone.os.onDemandRules = [onDemandRule('disconnect', { hasOtherConditions: true })];
        expect(await dnsApplier.status()).toMatchObject({ cause: 'still_on' });
    });
});
