import { action, broadcast, CLOUDFLARE, HOME, KIDS, kill, openApp, QUAD9, set, TOKEN, TRUST_HOME, turnOn } from './steps';

const ON = 'On. This phone is set to use Cloudflare.';
const OFF = 'Off. Sotto is not encrypting this phone’s DNS.';

const refused = message => ({ ok: false, message, dns: CLOUDFLARE, resolver: 'Cloudflare' });

export const actions = [
    {
        name: 'on and off work with the app closed, and are safe to repeat',
        steps: [
            openApp(),
            kill,
            action('turnOn'),
            action('turnOn'),
            { ok: true, message: ON, dns: CLOUDFLARE },
            action('getStatus'),
            { ok: true, message: ON },
            action('turnOff'),
            action('turnOff'),
            { ok: true, message: OFF, dns: 'automatic' },
        ],
    },
    {
        name: 'Set resolver leaves the switch as it is',
        steps: [
            openApp(),
            action('setResolver', 'Kids'),
            { ok: true, message: `Kids is selected. ${OFF}`, enabled: false },
            turnOn,
            { dns: KIDS },
            action('setResolver', 'Quad9'),
            {
                message: 'Quad9 is selected. On. This phone is set to use Quad9.',
                dns: QUAD9,
                widget: { resolverName: 'Quad9' },
            },
        ],
    },
    ...[
        ['  qUAD9\n', 'Quad9'],
        ['CAFE\u0301 {TIME}', 'Café {time}'],
        ['ΟΔΟΣ', 'ΟΔΟΣ'],
    ].map(([typed, name]) => ({
        name: `Set resolver finds ${name} however it is typed, and repeats it as it is`,
        steps: [
            openApp(),
            turnOn,
            action('setResolver', typed),
            { resolver: name, message: `${name} is selected. On. This phone is set to use ${name}.` },
        ],
    })),
    ...[
        ['Nope', 'Resolver not found'],
        ['', 'Resolver not found'],
        [QUAD9, 'Resolver not found'],
        ['twin', 'More than one resolver is named Twin. Rename one in Sotto.'],
        ['Odd port', expect.stringContaining('8853')],
    ].map(([name, message]) => ({
        name: `Set resolver refuses “${name}”, and changes nothing`,
        steps: [openApp(), turnOn, action('setResolver', name), { ...refused(message), wrote: false }],
    })),
    {
        name: 'before the app has run, only off and the status work',
        steps: [
            action('turnOn'),
            { ok: false, message: 'Open Sotto once to set it up.' },
            action('setResolver', 'Quad9'),
            { ok: false },
            action('turnOff'),
            { ok: true, profile: null },
            action('getStatus'),
            { ok: true, message: OFF },
        ],
    },
    {
        name: 'an action that fails says why',
        steps: [
            openApp(),
            turnOn,
            set({ diskFull: true }),
            action('setResolver', 'Quad9'),
            refused('That could not be saved. Free some space on the phone, then try again.'),
            set({ diskFull: false, osRefuses: true }),
            action('turnOff'),
            refused('The phone did not accept the DNS configuration.'),
            action('getStatus'),
            { ok: true, message: 'Still on. This phone is still set to use Cloudflare.' },
        ],
    },
    {
        name: 'Turn on states the rule on a trusted Wi-Fi',
        on: 'iphone',
        given: { links: [HOME] },
        steps: [
            openApp(TRUST_HOME),
            action('turnOn'),
            { message: 'On, except on trusted Wi-Fi. The phone follows your rules, with Cloudflare.' },
        ],
    },
    {
        name: 'Turn on says that a trusted Wi-Fi is left out',
        on: 'android',
        given: { links: [HOME] },
        steps: [
            openApp(TRUST_HOME),
            action('turnOn'),
            { message: 'Off on this network. You trust this Wi-Fi, so protection is not applied here.' },
        ],
    },
    {
        name: 'Turn on claims no protection while Sotto is not selected',
        on: 'iphone',
        given: { selected: false },
        steps: [
            openApp(),
            action('turnOn'),
            { ok: true, enabled: true, message: 'Set-up needed. This phone is not using Cloudflare yet.' },
        ],
    },
    {
        name: 'without the grant, an action changes nothing',
        on: 'android',
        given: { granted: false },
        steps: [
            openApp(),
            action('turnOn'),
            { ok: false, enabled: false, message: expect.stringContaining('one-time permission') },
            action('getStatus'),
            { ok: true },
        ],
    },
    {
        name: 'a broadcast needs the current token',
        on: 'android',
        steps: [
            openApp(),
            ...[null, '', TOKEN].flatMap(token => [broadcast('turnOn', token), { ok: false, enabled: false }]),
            openApp({ automationToken: TOKEN }),
            ...[null, TOKEN.slice(1)].flatMap(token => [
                broadcast('getStatus', token),
                { ok: false, message: 'Automation is off in Sotto, or the token is wrong.' },
            ]),
            broadcast('turnOn', ` ${TOKEN}\n`),
            { ok: true, dns: CLOUDFLARE },
            openApp(),
            broadcast('turnOff', TOKEN),
            { ok: false, dns: CLOUDFLARE },
        ],
    },
];
