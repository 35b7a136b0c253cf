import { CLOUDFLARE, custom, KIDS, openApp, QUAD9, select, turnOff, turnOn } from './steps';

/** What each phone can do, and turning on, turning off and selecting. */
export const switching = [
    {
        name: 'capabilities',
        on: 'iphone',
        steps: [
            {
                capabilities: {
                    protocols: ['doh', 'dot'],
                    followsRules: true,
                    takesExceptions: true,
                    endsTimedPause: false,
                    trustsInstalledRoots: true,
                    usesBootstrapIps: true,
                    flagsPortals: false,
                    needsGrant: false,
                    hasShortcutsApp: true,
                    syncsLive: true,
                },
            },
        ],
    },
    {
        name: 'capabilities',
        on: 'android',
        steps: [
            {
                capabilities: {
                    protocols: ['dot'],
                    followsRules: false,
                    takesExceptions: false,
                    endsTimedPause: true,
                    trustsInstalledRoots: false,
                    usesBootstrapIps: false,
                    flagsPortals: true,
                    needsGrant: true,
                    hasShortcutsApp: false,
                    syncsLive: false,
                },
            },
        ],
    },
    {
        name: 'one change turns on, and one turns off',
        steps: [
            openApp(),
            { cause: 'off', resolver: 'Cloudflare' },
            turnOn,
            { dns: CLOUDFLARE, cause: 'on', inUse: 'Cloudflare', setupDone: true },
            turnOff,
            { dns: 'automatic', cause: 'off', inUse: null },
        ],
    },
    {
        name: 'a run with nothing to change writes nothing',
        steps: [openApp(), turnOn, openApp(), { wrote: false }, turnOn, { wrote: false }],
    },
    {
        name: 'selecting while off changes no lookup, and is used at the next turn on',
        steps: [openApp(), select('Quad9'), { dns: 'automatic', enabled: false }, turnOn, { dns: QUAD9 }],
    },
    {
        name: 'an edit of the selected resolver is applied',
        steps: [
            openApp(),
            select('Kids'),
            turnOn,
            openApp({ resolvers: [custom('kids', 'Teens', { serverName: 'teens.example.net' })] }),
            { dns: 'teens.example.net', resolver: 'Teens' },
        ],
    },
    {
        name: 'the phone stays on a resolver that has left the list',
        steps: [openApp(), select('Kids'), turnOn, openApp({ resolvers: [] }), { dns: KIDS, cause: 'on', inUse: 'Kids' }],
    },
    {
        name: 'nothing turns on before the app has sent its settings',
        steps: [turnOn, { error: 'not_set_up', enabled: false, dns: 'automatic' }],
    },
];
