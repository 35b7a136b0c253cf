import { action, install, kill, openApp, QUAD9, reconcile, remove, select, set, TRUST_HOME, turnOff, turnOn } from './steps';

/** The DNS profile that iOS keeps for Sotto, and the user's selection of it. */
export const profiles = [
    {
        name: 'only installing or turning on adds the profile, and off keeps it as a lone disconnect rule',
        steps: [
            openApp(),
            select('Quad9'),
            turnOff,
            { profile: null },
            install,
            { dns: 'automatic', profile: { server: { serverName: QUAD9 } } },
            turnOn,
            turnOff,
            { setupDone: true, profile: { rules: [{ action: 'disconnect', interface: 'any' }] } },
        ],
    },
    {
        name: 'a removed profile stays removed',
        steps: [
            openApp(),
            turnOn,
            remove,
            action('turnOff'),
            { ok: true },
            select('Quad9'),
            action('setResolver', 'Kids'),
            openApp(TRUST_HOME),
            { profile: null, cause: 'off' },
            turnOn,
            { cause: 'needs_setup' },
        ],
    },
    {
        name: 'first set-up is told from being deselected later',
        given: { selected: false },
        steps: [
            openApp(),
            turnOn,
            { cause: 'needs_setup', setupDone: false },
            set({ selected: true }),
            reconcile,
            { cause: 'on' },
            set({ selected: false }),
            kill,
            openApp(),
            { cause: 'changed_outside', inUse: null, widget: { alert: null, buttonLabel: null } },
        ],
    },
    {
        name: 'a DoH URL is applied exactly',
        steps: [
            openApp(),
            select('Web'),
            turnOn,
            {
                dns: 'https://doh.example.net/Ab12/Kid%20Tablet?k=1',
                cause: 'on',
                inUseDetails: { id: 'doh', name: 'Web', host: null },
            },
        ],
    },
].map(scenario => ({ ...scenario, on: 'iphone' }));
