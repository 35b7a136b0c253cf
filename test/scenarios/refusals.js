import { AUTOMATIC, strict } from '../standIns/phone/device';
import {
    action,
    changeInSettings,
    CLOUDFLARE,
    FOREIGN,
    kill,
    openApp,
    pause,
    select,
    set,
    setFile,
    turnOff,
    turnOn,
} from './steps';

const MESSAGES = {
    nothing_to_pause: 'Protection is not on, so there is nothing to pause.',
    needs_grant: 'Sotto needs its one-time permission to change Private DNS. Open Sotto to set it up.',
    watcher_unavailable: 'Not paused: Android would not let Sotto stay running to end the pause.',
    storage: 'That could not be saved. Free some space on the phone, then try again.',
    state_unreadable: 'Sotto could not read its saved choices, so nothing was changed. Turning off still works.',
    disabled_by_os: 'The phone did not accept the DNS configuration.',
};

const DESIRED = 'desired-state.json';

/** Each request as the app makes it, and as an action does. */
const REQUESTS = {
    'a pause': [pause('timed'), action('pause')],
    'another resolver': [select('Kids'), action('setResolver', 'Kids')],
};

const CASES = [
    { when: 'protection is off', steps: [turnOff], code: 'nothing_to_pause', dns: 'automatic' },
    ...[
        [strict(FOREIGN), FOREIGN],
        [AUTOMATIC, 'automatic'],
    ].flatMap(([setting, dns]) =>
        Object.entries({ seen: changeInSettings(setting), 'yet to see': set({ setting }) }).map(([seen, step]) => ({
            when: `Sotto has ${seen} a change in Settings to ${dns}`,
            on: 'android',
            steps: [step],
            code: 'nothing_to_pause',
            dns,
        })),
    ),
    {
        when: 'Sotto was deselected in Settings',
        on: 'iphone',
        steps: [set({ selected: false })],
        code: 'nothing_to_pause',
        dns: 'automatic',
    },
    {
        when: 'Sotto was never selected in Settings',
        on: 'iphone',
        given: { selected: false },
        steps: [],
        code: 'nothing_to_pause',
        dns: 'automatic',
    },
    { when: 'the grant is gone', on: 'android', steps: [set({ granted: false })], code: 'needs_grant' },
    {
        when: 'nothing could end it',
        on: 'android',
        steps: [set({ watcherAllowed: false })],
        code: 'watcher_unavailable',
    },
    {
        when: 'the state is damaged and iOS does not answer',
        on: 'iphone',
        steps: [kill, setFile(DESIRED, '{'), set({ profileUnreadable: true })],
        code: 'disabled_by_os',
    },
    ...Object.keys(REQUESTS).flatMap(request => [
        { request, when: 'the disk is full', steps: [set({ diskFull: true })], code: 'storage' },
        {
            request,
            when: 'the state cannot be read',
            steps: [kill, set({ unreadableFiles: [DESIRED] })],
            code: 'state_unreadable',
        },
        {
            request,
            when: 'the state is from a newer Sotto',
            steps: [kill, setFile(DESIRED, '{"version":3}')],
            code: 'state_unreadable',
        },
    ]),
];

/** Guarantee 2: a refusal gives its real reason, and the same one to the app and to an action. */
export const refusals = CASES.flatMap(({ request = 'a pause', when, steps, code, dns = CLOUDFLARE, ...scenario }) => {
    const [fromApp, fromAction] = REQUESTS[request];
    return [
        ['the app', fromApp, { error: code }],
        ['an action', fromAction, { ok: false, message: MESSAGES[code] }],
    ].map(([caller, step, outcome]) => ({
        ...scenario,
        name: `${caller} is refused ${request} with ${code} when ${when}`,
        steps: [openApp(), turnOn, ...steps, step, { ...outcome, dns, pause: null, reminder: null, settingWrites: [] }],
    }));
});
