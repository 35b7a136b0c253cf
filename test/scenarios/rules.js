import { strict } from '../standIns/phone/device';
import {
    apply,
    CAFE,
    CELLULAR,
    CLOUDFLARE,
    FOREIGN,
    HOME,
    join,
    kill,
    openApp,
    reboot,
    reconcile,
    set,
    stopWatcher,
    TRUST_HOME,
    turnOff,
    turnOn,
    UNNAMED,
} from './steps';

const ETHERNET = { id: '5', type: 'other', ssid: null };
const EXCEPTING = [{ action: 'connect', interface: 'any', exceptions: ['lan', 'vvm.example.net'] }];

/** The settings, and whether they protect on Cafe, Home, cellular and Ethernet. */
const MODES = [
    [{ ruleMode: 'always', ...TRUST_HOME }, [true, false, true, true]],
    [{ ruleMode: 'wifi' }, [true, true, false, false]],
    [{ ruleMode: 'wifi', ...TRUST_HOME }, [true, false, false, false]],
    [{ ruleMode: 'cellular' }, [false, false, true, false]],
    [{ ruleMode: 'ssids', includeSsids: ['Home', 'cafe'] }, [false, true, false, false]],
];

const watcher = [
    {
        name: 'the watcher runs only while rules depend on the network',
        steps: [
            openApp(),
            turnOn,
            { watcher: 'unneeded', watcherRunning: false },
            openApp(TRUST_HOME),
            { watcher: 'running' },
            turnOff,
            { watcher: 'unneeded', watcherRunning: false },
        ],
    },
    {
        name: 'where the rules leave a network out, the earlier setting applies',
        given: { setting: strict(FOREIGN) },
        steps: [
            openApp({ ruleMode: 'wifi', ...TRUST_HOME }),
            turnOn,
            join(HOME, CELLULAR),
            { dns: FOREIGN, cause: 'trusted_network' },
            join(CELLULAR),
            { dns: FOREIGN, cause: 'outside_mode' },
            join(CAFE),
            { dns: CLOUDFLARE },
            turnOff,
            { dns: FOREIGN },
        ],
    },
    ...Object.entries({
        'there is no link': [join()],
        'the name cannot be read': [join(UNNAMED)],
        'reading the link throws': [set({ linksUnreadable: true }), join(CELLULAR)],
        'a second Wi-Fi is joined before the trusted one is lost': [join(HOME, CAFE)],
        'the disk is full': [set({ diskFull: true }), join(CELLULAR)],
        'no file can be read': [set({ unreadableFiles: ['desired-state.json', 'ownership.json'] }), join(CELLULAR)],
        'the watcher is stopped': [stopWatcher],
    }).map(([event, steps]) => ({
        name: `after a trusted Wi-Fi, protection comes on when ${event}`,
        given: { links: [HOME], setting: strict(FOREIGN) },
        steps: [
            openApp(TRUST_HOME),
            turnOn,
            { dns: FOREIGN },
            ...steps,
            { dns: CLOUDFLARE, cause: 'on' },
            turnOff,
            { dns: FOREIGN },
        ],
    })),
    {
        name: 'a watcher that cannot start leaves protection on, and the user is told once',
        given: { links: [HOME], watcherAllowed: false },
        steps: [
            openApp(TRUST_HOME),
            turnOn,
            { dns: CLOUDFLARE, watcher: 'stopped', alert: { title: 'Your network rules are not being followed' } },
            set({ alert: null }),
            kill,
            reconcile,
            { alert: null },
            set({ watcherAllowed: true }),
            reconcile,
            { dns: 'automatic', watcher: 'running' },
        ],
    },
    {
        name: 'the watcher returns after a reboot',
        given: { links: [HOME] },
        steps: [openApp(TRUST_HOME), turnOn, reboot, { cause: 'trusted_network', watcher: 'running', notices: [] }],
    },
    {
        name: 'a force stop that left the phone unprotected is reported until it is dismissed',
        given: { links: [HOME] },
        steps: [
            openApp(TRUST_HOME),
            turnOn,
            kill,
            join(CAFE),
            { dns: 'automatic' },
            reconcile,
            kill,
            openApp(TRUST_HOME),
            { dns: CLOUDFLARE, notices: ['left_unprotected'] },
            apply({ dismissNotices: true }),
            { notices: [] },
        ],
    },
    {
        name: 'a force stop while protected is not reported',
        steps: [openApp(TRUST_HOME), turnOn, kill, join(CELLULAR), reconcile, { notices: [] }],
    },
];

export const rules = [
    ...MODES.map(([settings, protects]) => ({
        name: `${JSON.stringify(settings)} is followed with the app closed`,
        steps: [
            openApp(settings),
            turnOn,
            ...[CAFE, HOME, CELLULAR, ETHERNET].flatMap((link, index) => [
                join(link),
                { dns: protects[index] ? CLOUDFLARE : 'automatic' },
            ]),
        ],
    })),
    {
        name: 'new rules apply at once',
        given: { links: [HOME] },
        steps: [openApp(), turnOn, openApp(TRUST_HOME), { dns: 'automatic' }, openApp(), { dns: CLOUDFLARE }],
    },
    {
        name: 'exceptions are recorded',
        steps: [openApp(), apply({ rules: EXCEPTING }), turnOn, kill, { cause: 'on', rules: EXCEPTING }],
    },
    {
        name: 'exceptions reach the OS, and a profile without them is not the expected one',
        on: 'iphone',
        steps: [
            openApp(),
            turnOn,
            set({ osRefuses: true }),
            apply({ rules: EXCEPTING }),
            { error: 'disabled_by_os', cause: 'not_applied' },
            set({ osRefuses: false }),
            reconcile,
            { cause: 'on', profile: { rules: EXCEPTING } },
        ],
    },
    {
        name: 'a trusted network that the OS would not drop is an error, even elsewhere',
        on: 'iphone',
        steps: [
            openApp(TRUST_HOME),
            turnOn,
            set({ osRefuses: true }),
            openApp(),
            { error: 'disabled_by_os', dns: CLOUDFLARE, cause: 'not_applied' },
        ],
    },
    ...watcher.map(scenario => ({ ...scenario, on: 'android' })),
];
