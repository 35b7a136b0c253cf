import { AUTOMATIC, strict } from '../standIns/phone/device';
import {
    CAFE,
    changeInSettings,
    CLOUDFLARE,
    FOREIGN,
    HOME,
    join,
    KIDS,
    openApp,
    QUAD9,
    reconcile,
    select,
    set,
    TRUST_HOME,
    turnOff,
    turnOn,
} from './steps';

/** Android, where Sotto may not write the setting and goes by what the user sets. */
export const withoutGrant = [
    {
        name: 'the switch waits for the user, and follows what they set',
        steps: [
            openApp(TRUST_HOME),
            turnOn,
            { cause: 'needs_setup', setupDone: false, watcher: 'unneeded' },
            changeInSettings(strict(CLOUDFLARE)),
            join(HOME),
            { cause: 'on' },
            select('Quad9'),
            {
                cause: 'finish_in_settings',
                resolver: 'Quad9',
                widget: { summary: 'This phone still uses Cloudflare.', tone: 'warning', resolverInUse: 'Cloudflare' },
            },
            turnOff,
            reconcile,
            { cause: 'finish_in_settings', enabled: false },
            changeInSettings(AUTOMATIC),
            { cause: 'off' },
        ],
    },
    {
        name: 'a preset that was set before the first launch is selected and on',
        given: { setting: strict('DNS.Quad9.net') },
        steps: [reconcile, openApp(), { cause: 'on', enabled: true, resolver: 'Quad9' }],
    },
    {
        name: 'a resolver that is pasted while Sotto is off is selected and on',
        steps: [
            openApp(),
            changeInSettings(strict(KIDS)),
            { cause: 'on', resolver: 'Kids' },
            changeInSettings(strict(QUAD9)),
            { cause: 'on', resolver: 'Quad9' },
        ],
    },
    {
        name: 'a mistyped host is named, and a later change is told from first set-up',
        steps: [
            openApp(),
            turnOn,
            changeInSettings(strict('one.one.one.on')),
            { cause: 'needs_setup', inUse: 'one.one.one.on' },
            changeInSettings(strict(CLOUDFLARE)),
            changeInSettings(strict(FOREIGN)),
            { cause: 'changed_outside', inUse: FOREIGN, alert: null },
        ],
    },
    {
        name: 'a deleted resolver that is still in use keeps its name',
        steps: [
            openApp(),
            changeInSettings(strict(KIDS)),
            select('Cloudflare'),
            openApp({ resolvers: [] }),
            { cause: 'finish_in_settings', inUse: 'Kids' },
        ],
    },
    {
        name: 'the grant finishes a turn on that was waiting for it',
        given: { setting: strict(FOREIGN), links: [CAFE] },
        steps: [openApp(), turnOn, set({ granted: true }), reconcile, { dns: CLOUDFLARE }, turnOff, { dns: FOREIGN }],
    },
    {
        name: 'the grant finishes a turn off that was waiting for it',
        steps: [
            openApp(),
            changeInSettings(strict(CLOUDFLARE)),
            turnOff,
            set({ granted: true }),
            reconcile,
            { dns: 'automatic', cause: 'off' },
        ],
    },
].map(scenario => ({ ...scenario, on: 'android', given: { ...scenario.given, granted: false } }));
