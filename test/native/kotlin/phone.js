import { mkdtempSync } from 'node:fs';
import { join } from 'node:path';

import { buildPlan } from '~/dns/plan';
import { PRESETS } from '~/dns/presets';
import { compileRules } from '~/dns/rules';

import { harness } from './harness';

const SETTINGS = { ruleMode: 'always', includeSsids: [], excludeSsids: [], automationToken: null };

export const planWith = settings =>
    buildPlan({ resolvers: PRESETS, settings: { ...SETTINGS, ...settings }, protocols: ['dot'] });

export const rulesOf = settings => compileRules({ ...SETTINGS, ...settings });

export const ALWAYS = rulesOf();
export const NEVER = rulesOf({ enabled: false });
export const NOT_AT_HOME = rulesOf({ excludeSsids: ['Home'] });

export const CLOUDFLARE = 'one.one.one.one';
export const QUAD9 = 'dns.quad9.net';
export const FOREIGN = 'filter.example.org';

export const HOME = { type: 'wifi', ssid: 'Home' };
export const CAFE = { type: 'wifi', ssid: 'Cafe' };
export const CELLULAR = { type: 'cellular', ssid: null };

/** Android's two keys. */
export const setting = (mode, specifier = '') => ({ private_dns_mode: mode, private_dns_specifier: specifier });

export const strict = host => setting('hostname', host);

/** What a setting does: its host in strict mode, otherwise 'off' or 'opportunistic'. */
const effectOf = ({ private_dns_mode: mode = 'opportunistic', private_dns_specifier: host }) =>
    mode === 'hostname' ? host : mode;

/** The phone around the Kotlin switch, as plain fields that tests and TestPhone.kt both read and change. */
export async function createPhone({ plan = planWith(), ...fields } = {}) {
    let turn = Promise.resolve();
    // Calls take turns, as they do on the phone.
    const call = (name, ...args) => (turn = turn.catch(() => {}).then(() => harness.call(name, args, phone)));
    const phone = {
        folder: mkdtempSync(join(harness.folder, 'phone-')),
        granted: true,
        settings: {},
        history: [],
        hidesKeys: false,
        ignoresWrites: false,
        killedAtWrite: null,
        link: CAFE,
        linkDns: null,
        usedLocation: false,
        watching: false,
        letsWatcherStart: true,
        ...fields,

        call,
        apply: (serverName, rules) => call('apply', { config: { protocol: 'dot', serverName, bootstrapIps: [] }, rules }),
        status: () => call('status'),
        effect: () => effectOf(phone.settings),
        /** What the phone was on after each of Sotto's writes. */
        effects: () => phone.history.map(effectOf),
        /** Changes the phone from outside. Only a running watcher notices. */
        async undergo(change) {
            await turn.catch(() => {});
            Object.assign(phone, change);
            if (phone.watching) await call('follow');
        },
    };
    if (plan) await call('writePlan', plan);
    return phone;
}
