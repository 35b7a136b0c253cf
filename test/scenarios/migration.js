import released from '../fixtures/nativeFormat1.json';
import { strict } from '../standIns/phone/device';
import {
    action,
    broadcast,
    CELLULAR,
    FOREIGN,
    HOME,
    join,
    KIDS,
    kill,
    QUAD9,
    reconcile,
    set,
    TOKEN,
    turnOff,
    turnOn,
} from './steps';

const { android, iphone } = released;

/** A phone that format 1 left protected, on the custom resolver Kids, with the Wi-Fi Home trusted. */
const PHONES = {
    android: { device: { files: android.files, setting: android.privateDns }, dnsWhileOff: FOREIGN },
    iphone: {
        device: { files: iphone.files, profile: { server: iphone.savedProfile.config, rules: iphone.savedProfile.rules } },
        dnsWhileOff: 'automatic',
    },
};

const onBothPhones = Object.entries(PHONES).flatMap(([on, { device, dnsWhileOff }]) =>
    [
        {
            name: 'an updated phone stays protected, and its rules and actions work before the app is opened',
            steps: [
                { dns: KIDS, enabled: true, resolver: 'Kids' },
                reconcile,
                {
                    dns: KIDS,
                    settingWrites: [],
                    notices: [],
                    widget: { state: 'applied', resolverName: 'Kids', switchOn: true },
                    files: [
                        'config.json',
                        'desired-state.json',
                        ...(on === 'android' ? ['ownership.json'] : []),
                        'snapshot.json',
                    ],
                },
                join(HOME),
                { dns: dnsWhileOff },
                join(CELLULAR),
                action('setResolver', 'home lab'),
                { ok: false, message: expect.stringContaining('8853') },
                action('setResolver', 'quad9'),
                { ok: true, dns: expect.stringContaining(QUAD9) },
                action('turnOff'),
                { ok: true, dns: dnsWhileOff },
            ],
        },
        {
            name: 'the first thing that an updated phone does can be to turn off',
            steps: [action('turnOff'), { dns: dnsWhileOff }, kill, turnOn, { dns: KIDS }],
        },
        {
            name: 'an updated phone with a full disk works from its old files, and turns off for good',
            steps: [
                set({ diskFull: true }),
                reconcile,
                { dns: KIDS },
                turnOff,
                kill,
                reconcile,
                { dns: dnsWhileOff, enabled: false },
                set({ diskFull: false }),
                kill,
                reconcile,
                { dns: dnsWhileOff, resolver: 'Kids', files: ['config.json', 'desired-state.json', 'snapshot.json'] },
            ],
        },
        {
            name: 'an updated phone whose switch was never touched can be turned on before the app is opened',
            given: { files: { 'plan.json': device.files['plan.json'] }, setting: strict(FOREIGN), profile: null },
            steps: [
                reconcile,
                kill,
                action('turnOn'),
                { ok: true, resolver: 'Cloudflare', inUse: 'Cloudflare' },
                join(HOME),
                { dns: dnsWhileOff },
            ],
        },
        {
            name: 'an updated phone stays protected though all its files but one are damaged',
            given: {
                files: { ...device.files, 'plan.json': '{', [on === 'android' ? 'ledger.json' : 'lastApplied.json']: '{' },
            },
            steps: [reconcile, { dns: KIDS, enabled: true }, turnOff, { dns: 'automatic' }],
        },
        ...['wish.json', 'plan.json'].map(file => ({
            name: `an updated phone whose ${file} is damaged stays protected, and can turn off`,
            given: { files: { ...device.files, [file]: '{' } },
            steps: [
                reconcile,
                { dns: KIDS, enabled: true, files: expect.arrayContaining([`${file}.damaged`]) },
                turnOff,
                { dns: dnsWhileOff },
            ],
        })),
    ].map(scenario => ({ ...scenario, on, given: { ...device, ...scenario.given } })),
);

const onAndroid = [
    {
        name: 'the automation token works before the app is opened',
        given: PHONES.android.device,
        steps: [broadcast('turnOff', TOKEN), { ok: true, dns: FOREIGN }, kill, broadcast('turnOn', TOKEN), { dns: KIDS }],
    },
    {
        name: 'a phone that is updated on a trusted Wi-Fi keeps its earlier setting',
        given: {
            files: { ...android.files, 'ledger.json': android.ledgerOnTrustedWifi },
            setting: strict(FOREIGN),
            links: [HOME],
        },
        steps: [reconcile, { cause: 'trusted_network' }, join(CELLULAR), { dns: KIDS }, turnOff, { dns: FOREIGN }],
    },
    {
        name: 'a change in Settings from before the update is still left alone',
        given: {
            files: { ...android.files, 'ledger.json': android.ledgerAfterOutsideChange },
            setting: strict('dns.google'),
        },
        steps: [reconcile, { cause: 'changed_outside' }, turnOff, { dns: 'dns.google' }],
    },
    {
        name: 'a phone that is updated while off keeps its own setting and its selection',
        given: {
            files: { ...android.files, 'ledger.json': android.ledgerWhileOff, 'wish.json': android.wishWhileOff },
            setting: strict('dns.google'),
        },
        steps: [
            reconcile,
            turnOff,
            { dns: 'dns.google', cause: 'off_other_dns' },
            turnOn,
            { dns: KIDS },
            turnOff,
            { dns: 'dns.google' },
        ],
    },
];

export const migration = [...onBothPhones, ...onAndroid.map(scenario => ({ ...scenario, on: 'android' }))];
