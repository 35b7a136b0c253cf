import { AUTOMATIC } from '../standIns/phone/device';
import {
    action,
    CELLULAR,
    changeInSettings,
    checked,
    dropCheck,
    join,
    kill,
    MINUTE,
    openApp,
    reboot,
    reconcile,
    select,
    set,
    START,
    TRUST_HOME,
    turnOff,
    turnOn,
    wait,
} from './steps';

const UNCHECKED = { state: 'applied', headline: 'On', checkedAt: null, footnote: '', expiresAt: null, afterExpiry: null };

/** Guarantee 2, for what is shown while the app is closed. */
export const surfaces = [
    {
        name: 'a change redraws the widgets, and claims no check',
        steps: [
            openApp(),
            turnOn,
            {
                widget: {
                    ...UNCHECKED,
                    version: 2,
                    cause: 'on',
                    errorCode: null,
                    tone: 'good',
                    summary: 'This phone is set to use Cloudflare.',
                    resolverName: 'Cloudflare',
                    resolverInUse: 'Cloudflare',
                    networkLabel: '',
                    switchOn: true,
                    buttonLabel: 'Turn off',
                    alert: null,
                },
            },
            turnOff,
            { widget: { state: 'off', headline: 'Off', resolverInUse: null, switchOn: false, buttonLabel: 'Turn on' } },
        ],
    },
    {
        name: '“Connected” lasts an hour, and then reads “On”',
        steps: [
            openApp(),
            turnOn,
            checked(),
            kill,
            wait(59 * MINUTE),
            action('getStatus'),
            {
                message: 'Connected. All is well. Checked at 12:00.',
                widget: {
                    state: 'connected',
                    networkLabel: 'Wi-Fi',
                    checkedAt: '2027-03-01T12:00:00.000Z',
                    expiresAt: START + 60 * MINUTE,
                    afterExpiry: UNCHECKED,
                },
            },
            wait(MINUTE),
            action('getStatus'),
            { message: 'On. This phone is set to use Cloudflare.', widget: UNCHECKED },
        ],
    },
    {
        name: 'an outage is shown for five minutes, since it may end unseen',
        steps: [
            openApp(),
            turnOn,
            checked({ state: 'error', tone: 'bad' }),
            wait(4 * MINUTE),
            reconcile,
            { widget: { state: 'error', expiresAt: START + 5 * MINUTE } },
            wait(MINUTE),
            reconcile,
            { widget: UNCHECKED },
        ],
    },
    {
        name: 'the widgets are redrawn when a check expires',
        on: 'android',
        steps: [openApp(), turnOn, checked(), wait(60 * MINUTE), { widget: UNCHECKED, wakeAt: null }],
    },
    {
        name: 'a check does not outlast a restart, after which another Wi-Fi can have the same id',
        on: 'android',
        steps: [openApp(), turnOn, checked(), reboot, { widget: UNCHECKED }],
    },
    {
        name: 'an alert that was swiped away stays away on a full disk',
        on: 'android',
        steps: [
            openApp(),
            turnOn,
            set({ diskFull: true }),
            changeInSettings(AUTOMATIC),
            { alert: { title: expect.any(String) } },
            set({ alert: null }),
            reconcile,
            { alert: null },
        ],
    },
    ...Object.entries({
        'another resolver is selected': [select('Quad9')],
        'the network has changed': [join(CELLULAR), reconcile],
        'the clock is set back': [set({ now: START - MINUTE }), reconcile],
        'the app drops it': [dropCheck],
    }).map(([event, steps]) => ({
        name: `a check is forgotten when ${event}`,
        steps: [openApp(), turnOn, checked(), ...steps, { widget: UNCHECKED }],
    })),
    {
        name: 'a check of an earlier state is ignored',
        steps: [openApp(), turnOn, checked({ basis: 'earlier' }), { widget: UNCHECKED }],
    },
    {
        name: 'where iOS follows network rules, the widgets state the rule',
        on: 'iphone',
        steps: [
            openApp(TRUST_HOME),
            turnOn,
            {
                cause: 'on_by_rules',
                widget: { headline: 'On, except on trusted Wi-Fi', resolverInUse: null, switchOn: true },
            },
            openApp({ ruleMode: 'cellular' }),
            { widget: { headline: 'On, for cellular only' } },
        ],
    },
];
