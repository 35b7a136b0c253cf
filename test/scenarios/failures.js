import { strict } from '../standIns/phone/device';
import {
    action,
    apply,
    CELLULAR,
    CLOUDFLARE,
    FOREIGN,
    HOME,
    join,
    KIDS,
    kill,
    openApp,
    pause,
    QUAD9,
    reconcile,
    select,
    set,
    setFile,
    TRUST_HOME,
    turnOff,
    turnOn,
} from './steps';

const DESIRED = 'desired-state.json';
const OWNERSHIP = 'ownership.json';
const ALL_FILES = [DESIRED, 'config.json', OWNERSHIP, 'snapshot.json'];
const OFF = { enabled: false, dns: 'automatic', cause: 'off', watcherRunning: false };
const DAMAGE = ['', '{', 'null', '[]', '{"version":2}', '{"version":"2","enabled":1}'];

const damageAll = ({ device }) => Object.keys(device.files).forEach(name => (device.files[name] = '{'));

const BREAKAGES = {
    'the disk is full': set({ diskFull: true }),
    'the network cannot be read': set({ linksUnreadable: true }),
    'there is no network': set({ links: [] }),
    'every file is damaged': damageAll,
    'no file can be read': set({ unreadableFiles: ALL_FILES }),
};

/** Guarantee 3: off always works. And one bad file costs that file only. */
export const failures = [
    ...Object.entries(BREAKAGES).flatMap(([breakage, step]) =>
        Object.entries({ 'the app': turnOff, 'an action': action('turnOff') }).map(([caller, off]) => ({
            name: `${caller} turns off for good when ${breakage}`,
            steps: [
                openApp(TRUST_HOME),
                turnOn,
                kill,
                step,
                off,
                OFF,
                kill,
                set({ diskFull: false, unreadableFiles: [] }),
                openApp(TRUST_HOME),
                OFF,
                turnOn,
                { dns: CLOUDFLARE },
            ],
        })),
    ),
    {
        name: 'off works on a read-only disk, and is recorded once the disk is back',
        steps: [
            openApp(),
            turnOn,
            set({ diskReadOnly: true }),
            turnOff,
            openApp(),
            OFF,
            set({ diskReadOnly: false }),
            reconcile,
            kill,
            openApp(),
            OFF,
        ],
    },
    {
        name: 'off on a full disk keeps the selection and the earlier setting',
        on: 'android',
        given: { setting: strict(FOREIGN) },
        steps: [
            openApp(),
            select('Kids'),
            turnOn,
            set({ diskFull: true }),
            turnOff,
            kill,
            openApp(),
            { dns: FOREIGN, resolver: 'Kids', widget: { state: 'off' } },
        ],
    },
    {
        name: 'off on a full disk leaves no widget saying that protection is on',
        on: 'iphone',
        steps: [openApp(), turnOn, set({ diskFull: true }), turnOff, { widget: null }],
    },
    {
        name: 'any other change that cannot be recorded is not made',
        steps: [
            openApp(),
            set({ diskFull: true }),
            turnOn,
            { error: 'storage', ...OFF },
            set({ diskFull: false }),
            turnOn,
            set({ diskFull: true }),
            select('Quad9'),
            { error: 'storage', dns: CLOUDFLARE, resolver: 'Cloudflare', cause: 'on' },
        ],
    },
    {
        name: 'a change that the OS refuses is reported, and finished by the next run',
        steps: [
            openApp(),
            turnOn,
            set({ osRefuses: true }),
            select('Quad9'),
            { error: 'disabled_by_os', cause: 'not_applied', inUse: 'Cloudflare' },
            turnOff,
            {
                error: 'disabled_by_os',
                cause: 'still_on',
                widget: { summary: 'This phone is still set to use Cloudflare.', switchOn: true },
            },
            set({ osRefuses: false }),
            kill,
            reconcile,
            OFF,
        ],
    },
    {
        name: 'an off that iOS does not answer is finished by the next run',
        on: 'iphone',
        steps: [
            openApp(),
            turnOn,
            set({ profileUnreadable: true }),
            turnOff,
            { error: 'disabled_by_os', cause: 'os_silent' },
            set({ profileUnreadable: false }),
            reconcile,
            OFF,
        ],
    },
    {
        name: 'a turn on that iOS does not answer is finished by the next run',
        on: 'iphone',
        steps: [
            openApp(),
            apply({ install: true }),
            set({ profileUnreadable: true }),
            turnOn,
            { error: 'disabled_by_os' },
            set({ profileUnreadable: false }),
            reconcile,
            { cause: 'on' },
        ],
    },
    {
        name: 'an off that the OS refused while no state could be read is still off in the next process',
        steps: [
            openApp(),
            turnOn,
            kill,
            set({ unreadableFiles: [DESIRED, `${DESIRED}.off`], osRefuses: true }),
            action('turnOff'),
            kill,
            { cause: 'still_on', enabled: false },
        ],
    },
    {
        name: 'a host that would leave the phone without DNS is never written',
        on: 'android',
        steps: [
            openApp(),
            turnOn,
            apply({
                resolver: { id: 'x', name: 'X', server: { protocol: 'dot', serverName: '192.0.2.1', bootstrapIps: [] } },
            }),
            { error: 'disabled_by_os', dns: CLOUDFLARE },
            turnOff,
            OFF,
        ],
    },
    ...DAMAGE.map(text => ({
        name: `a state file that holds “${text}” is set aside once, and rebuilt from the phone`,
        steps: [
            openApp(),
            select('Kids'),
            turnOn,
            kill,
            setFile(DESIRED, text),
            openApp(),
            {
                dns: KIDS,
                cause: 'on',
                resolver: 'Kids',
                notices: ['state_rebuilt'],
                files: expect.arrayContaining([DESIRED, `${DESIRED}.damaged`]),
            },
            apply({ dismissNotices: true }),
            kill,
            openApp(),
            { notices: [], wrote: false },
        ],
    })),
    {
        name: 'a state file that is damaged during a pause ends it, and leaves the switch on',
        steps: [openApp(), turnOn, pause('timed'), kill, setFile(DESIRED, '{'), reconcile, { dns: CLOUDFLARE, cause: 'on' }],
    },
    {
        name: 'a damaged state file does not cost the earlier setting',
        on: 'android',
        given: { setting: strict(FOREIGN), links: [HOME] },
        steps: [
            openApp(TRUST_HOME),
            turnOn,
            kill,
            setFile(DESIRED, '{'),
            openApp(TRUST_HOME),
            join(CELLULAR),
            { dns: CLOUDFLARE },
            turnOff,
            { dns: FOREIGN },
        ],
    },
    {
        name: 'damaged files do not make the user’s own setting Sotto’s',
        on: 'android',
        given: { setting: strict(QUAD9) },
        steps: [openApp(), turnOn, turnOff, kill, damageAll, openApp(), turnOff, { dns: QUAD9, cause: 'off_other_dns' }],
    },
    {
        name: 'with the ownership damaged, protection goes on and off gives Automatic',
        on: 'android',
        given: { setting: strict(FOREIGN) },
        steps: [
            openApp(),
            turnOn,
            kill,
            setFile(OWNERSHIP, '{'),
            openApp(),
            { cause: 'on', notices: ['state_rebuilt'] },
            select('Quad9'),
            { dns: QUAD9 },
            turnOff,
            OFF,
        ],
    },
    {
        name: 'a damaged config costs only the list of resolvers, until the app is opened',
        steps: [
            openApp(),
            select('Kids'),
            kill,
            setFile('config.json', '{'),
            action('turnOn'),
            { ok: true, dns: KIDS, notices: [] },
            action('setResolver', 'Quad9'),
            { ok: false, message: 'Open Sotto once to set it up.' },
            openApp(),
            action('setResolver', 'Quad9'),
            { dns: QUAD9 },
        ],
    },
    {
        name: 'a state file that cannot be read is not written over',
        steps: [
            openApp(),
            select('Kids'),
            kill,
            set({ unreadableFiles: [DESIRED] }),
            openApp(),
            { error: 'state_unreadable' },
            turnOn,
            { error: 'state_unreadable', dns: 'automatic' },
            set({ unreadableFiles: [] }),
            turnOn,
            { dns: KIDS },
        ],
    },
    {
        name: 'a state file from a newer Sotto is kept, and protection can still be turned off',
        steps: [
            openApp(),
            turnOn,
            kill,
            setFile(DESIRED, '{"version":3}'),
            openApp(),
            { error: 'state_unreadable', dns: CLOUDFLARE, enabled: true },
            turnOff,
            { ...OFF, files: expect.arrayContaining([`${DESIRED}.off`]) },
        ],
    },
];

const interrupted = (name, steps, change, finished) => ({
    name,
    given: { setting: strict(FOREIGN) },
    steps: [openApp(), ...steps],
    change,
    finished,
    dnsAfterOff: { android: FOREIGN, iphone: 'automatic' },
});

/** Each `change` is cut short after each of its writes. The next run must reach `finished`, and off must still work. */
export const interruptedChanges = [
    interrupted('turning on', [], turnOn, { dns: CLOUDFLARE, cause: 'on', notices: [] }),
    interrupted('selecting', [turnOn], select('Quad9'), { dns: QUAD9, cause: 'on', notices: [] }),
    interrupted('pausing', [turnOn], pause('timed'), { dns: 'automatic', pause: { kind: 'timed' } }),
    interrupted('resuming', [turnOn, pause('timed')], pause('end'), { dns: CLOUDFLARE, cause: 'on' }),
    interrupted('turning off', [turnOn], turnOff, { enabled: false, widget: { state: 'off' } }),
];
