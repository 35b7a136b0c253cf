import { strict } from '../standIns/phone/device';
import {
    action,
    CAFE,
    CELLULAR,
    changeInSettings,
    CLOUDFLARE,
    FOREIGN,
    HOME,
    join,
    kill,
    MINUTE,
    openApp,
    pause,
    QUAD9,
    reboot,
    reconcile,
    select,
    set,
    START,
    stopWatcher,
    TRUST_HOME,
    turnOff,
    turnOn,
    UNNAMED,
    wait,
} from './steps';

const HALF_A_DAY = 12 * 60 * MINUTE;
const PAUSED = { enabled: true, dns: 'automatic' };
const RESUMED = { dns: CLOUDFLARE, cause: 'on', pause: null, reminder: null, watcherRunning: false };

const onBothPhones = [
    ...['timed', 'network', 'signIn'].map(choice => ({
        name: `a ${choice} pause leaves the switch on, until Resume or Turn on`,
        steps: [
            pause(choice),
            {
                ...PAUSED,
                pause: { forSignIn: choice === 'signIn' },
                widget: { switchOn: false, buttonLabel: 'Resume', footnote: expect.stringMatching(/^Until /) },
            },
            pause('end'),
            RESUMED,
            pause(choice),
            action('turnOn'),
            RESUMED,
        ],
    })),
    {
        name: 'turning off ends a pause',
        steps: [
            pause('timed'),
            turnOff,
            { cause: 'off', pause: null, reminder: null },
            wait(20 * MINUTE),
            reconcile,
            { dns: 'automatic' },
        ],
    },
    { name: 'ending a pause never turns on', steps: [turnOff, pause('end'), { enabled: false }] },
    {
        name: 'a pause outlasts a relaunch, new rules and another resolver',
        steps: [
            pause('timed'),
            kill,
            openApp(TRUST_HOME),
            select('Quad9'),
            join(CELLULAR),
            PAUSED,
            pause('end'),
            { dns: QUAD9 },
        ],
    },
    {
        name: 'off Wi-Fi, every pause is timed',
        steps: [join(CELLULAR), pause('signIn'), { ...PAUSED, pause: { kind: 'timed', until: START + 15 * MINUTE } }],
    },
    { name: 'a clock that is set back ends a pause', steps: [pause('timed'), set({ now: 1000 }), reconcile, RESUMED] },
    {
        name: 'a pause ends on a full disk',
        steps: [
            pause('timed'),
            set({ diskFull: true }),
            wait(15 * MINUTE),
            reconcile,
            { dns: CLOUDFLARE, cause: 'on' },
            kill,
            reconcile,
            { dns: CLOUDFLARE },
        ],
    },
    ...Object.entries({ Resume: pause('end'), 'Turn on': turnOn }).map(([name, step]) => ({
        name: `${name} ends a pause on a full disk`,
        steps: [pause('network'), set({ diskFull: true }), step, reconcile, RESUMED],
    })),
    {
        name: 'Resume after the deadline works on a full disk',
        steps: [pause('timed'), set({ diskFull: true }), wait(16 * MINUTE), pause('end'), RESUMED],
    },
    {
        name: 'actions pause',
        steps: [
            action('pause'),
            {
                ok: true,
                pause: { kind: 'timed' },
                message: expect.stringMatching(/^Paused\. Protection comes back .* 12:15\.$/),
            },
            action('pauseOnWifi'),
            { ok: true, pause: { kind: 'network' } },
        ],
    },
];

const onIphone = [
    {
        name: 'a pause on this Wi-Fi is a leading rule, which is dropped at the next run elsewhere',
        steps: [
            pause('network'),
            {
                cause: 'paused_on_one_wifi',
                reminder: { at: START + HALF_A_DAY },
                profile: { rules: [{ action: 'disconnect', interface: 'wifi', ssids: ['Cafe'] }, { action: 'connect' }] },
            },
            kill,
            join(HOME),
            { dns: CLOUDFLARE },
            reconcile,
            join(CAFE),
            RESUMED,
        ],
    },
    {
        name: 'a pause on this Wi-Fi is kept while the phone may still be there, for 12 hours at most',
        steps: [
            pause('network'),
            join(UNNAMED),
            reconcile,
            set({ linksUnreadable: true }),
            reconcile,
            { cause: 'paused_on_one_wifi' },
            set({ linksUnreadable: false }),
            join(CAFE),
            wait(HALF_A_DAY),
            reconcile,
            RESUMED,
        ],
    },
    {
        name: 'a timed pause has a reminder, and ends at the first run after it',
        steps: [
            pause('timed'),
            {
                cause: 'paused_until_resumed',
                reminder: { at: START + 15 * MINUTE, title: 'Resume protection?', button: 'Resume' },
            },
            wait(16 * MINUTE),
            { dns: 'automatic' },
            action('getStatus'),
            { ...RESUMED, message: 'On. This phone is set to use Cloudflare.' },
        ],
    },
    {
        name: 'a pause that iOS will not end keeps its reminder',
        steps: [
            pause('timed'),
            set({ osRefuses: true }),
            pause('end'),
            { error: 'disabled_by_os', cause: 'not_applied', reminder: { button: 'Resume' } },
        ],
    },
    {
        name: 'a pause on a Wi-Fi with no readable name is timed',
        steps: [join(UNNAMED), pause('signIn'), { cause: 'paused_until_resumed' }],
    },
];

const onAndroid = [
    {
        name: 'a pause means Automatic, and keeps the earlier setting for off',
        given: { setting: strict(FOREIGN) },
        steps: [
            pause('timed'),
            {
                ...PAUSED,
                cause: 'paused_timed',
                watcher: 'running',
                widget: { summary: 'Protection comes back at 12:15.', footnote: 'Until 12:15' },
            },
            turnOff,
            { dns: FOREIGN },
        ],
    },
    { name: 'a timed pause ends by itself', steps: [pause('timed'), wait(14 * MINUTE), PAUSED, wait(MINUTE), RESUMED] },
    { name: 'a reboot ends a pause', steps: [pause('timed'), reboot, RESUMED] },
    { name: 'a pause ends if the watcher is stopped', steps: [pause('timed'), stopWatcher, RESUMED] },
    {
        name: 'a pause on this Wi-Fi needs no name, and ends on leaving or after 12 hours',
        given: { links: [UNNAMED] },
        steps: [
            pause('network'),
            join(UNNAMED, CELLULAR),
            { ...PAUSED, cause: 'paused_network' },
            join({ ...UNNAMED, id: '9' }),
            RESUMED,
            pause('network'),
            wait(HALF_A_DAY),
            RESUMED,
        ],
    },
    {
        name: 'a pause works as soon as the selected resolver has been put back by hand',
        steps: [
            changeInSettings(strict(FOREIGN)),
            set({ setting: strict(CLOUDFLARE) }),
            pause('timed'),
            { ...PAUSED, cause: 'paused_timed' },
            wait(15 * MINUTE),
            RESUMED,
        ],
    },
    {
        name: 'a pause works on a trusted Wi-Fi where the selected resolver was set by hand',
        steps: [
            openApp(TRUST_HOME),
            join(HOME),
            changeInSettings(strict(CLOUDFLARE)),
            { cause: 'on' },
            action('pause'),
            { ...PAUSED, ok: true, cause: 'paused_timed' },
        ],
    },
    {
        name: 'a change in Settings during a pause is left alone when the pause is over',
        steps: [
            pause('timed'),
            changeInSettings(strict(FOREIGN)),
            wait(20 * MINUTE),
            reconcile,
            { dns: FOREIGN, cause: 'changed_outside', pause: null },
        ],
    },
    {
        name: 'a force stop that outlasts a pause is reported',
        steps: [
            pause('timed'),
            kill,
            set({ now: START + 60 * MINUTE }),
            openApp(),
            { ...RESUMED, notices: ['left_unprotected'] },
        ],
    },
];

/** Each starts with protection on. */
export const pauses = [
    ...onBothPhones,
    ...onIphone.map(scenario => ({ ...scenario, on: 'iphone' })),
    ...onAndroid.map(scenario => ({ ...scenario, on: 'android' })),
].map(scenario => ({ ...scenario, steps: [openApp(), turnOn, ...scenario.steps] }));
