import { matchRule } from '~/dns/rules';

import { createDevice } from '../standIns/phone/device';
import { actions } from './actions';
import { failures, interruptedChanges } from './failures';
import { migration } from './migration';
import { ownership } from './ownership';
import { pauses } from './pauses';
import { profiles } from './profiles';
import { refusals } from './refusals';
import { rules } from './rules';
import { CAFE, cutShort, reconcile, START, turnOff } from './steps';
import { surfaces } from './surfaces';
import { switching } from './switching';
import { withoutGrant } from './withoutGrant';

/**
 * @typedef {object} Scenario
 * @property {string} name
 * @property {'iphone' | 'android'} [on] Left out for both.
 * @property {Partial<import('../standIns/phone/device').Device>} [given]
 * @property {(Function | object)[]} steps A function acts. An object holds some of what `observe` must then give.
 */

const TABLE = {
    switching,
    profiles,
    ownership,
    withoutGrant,
    rules,
    pauses,
    refusals,
    failures,
    actions,
    surfaces,
    migration,
};

/** Where lookups go now: a host or URL, or else the way in which the phone uses none. */
function dnsOf(kind, { setting, profile, selected, links }) {
    if (kind === 'android') return { hostname: setting.specifier, opportunistic: 'automatic', off: 'off' }[setting.mode];
    const link = links.find(({ type }) => type === 'wifi') ?? links[0] ?? { type: 'none' };
    if (!profile || !selected || matchRule(profile.rules, link).action !== 'connect') return 'automatic';
    return profile.server.serverName ?? profile.server.url;
}

function observe({ device, kind, call }, outcome) {
    const settingWrites = device.writes.filter(([what]) => what === 'setting').map(([, , value]) => value);
    const wrote = device.writes.length > 0;
    const { desired, inUse, basis, ...status } = call('status');
    expect(device.writes).toEqual([]);
    const { widget, alert, reminder, wakeAt, profile, setting, watcherRunning } = device;
    return {
        ...outcome,
        ...status,
        ...{ widget, alert, reminder, wakeAt, profile, setting, watcherRunning, settingWrites, wrote },
        ...{ enabled: desired.enabled, pause: desired.pause, notices: desired.notices, rules: desired.rules },
        dns: dnsOf(kind, device),
        resolver: desired.resolver?.name ?? null,
        inUse: inUse?.name ?? null,
        inUseDetails: inUse,
        files: Object.keys(device.files).sort(),
    };
}

function act(phone, step) {
    try {
        const { ok, message } = step(phone) ?? {};
        return { error: null, ok, message };
    } catch (error) {
        if (!error.code) throw error;
        return { error: error.code };
    }
}

function play(kind, routine, { given, steps }) {
    const device = createDevice(structuredClone({ now: START, links: [CAFE], ...given }));
    const phone = { kind, device, call: (name, ...args) => routine(device, name, ...args) };
    let outcome = { error: null };
    for (const [index, step] of steps.entries()) {
        if (typeof step === 'function') {
            outcome = act(phone, step);
            expect({ step: index, error: outcome.error }).toEqual({ step: index, error: steps[index + 1]?.error ?? null });
        } else {
            expect({ [`step ${index}`]: observe(phone, outcome) }).toMatchObject({ [`step ${index}`]: step });
        }
    }
    expect(device.log.join('\n')).not.toMatch(/example\.|one\.one|\.com|quad9|Cafe|Home/);
    return phone;
}

/**
 * Declares a test for each scenario that applies to this kind of phone.
 *
 * @param {'iphone' | 'android'} kind
 * @param {import('../standIns/phone/device').Routine} routine
 */
export function describeScenarios(kind, routine) {
    const applying = scenarios => scenarios.filter(({ on = kind }) => on === kind);
    const groups = Object.entries(TABLE).filter(([, scenarios]) => applying(scenarios).length > 0);

    describe.each(groups)(`scenarios on ${kind}: %s`, (_, scenarios) => {
        test.each(applying(scenarios))('$name', scenario => void play(kind, routine, scenario));
    });

    test.each(applying(interruptedChanges))(`on ${kind}, $name is finished after a kill at any write`, scenario => {
        let total = Infinity;
        for (let count = 1; count < total; count++) {
            const phone = play(kind, routine, scenario);
            total = cutShort(scenario.change, count)(phone);
            expect(observe(phone, act(phone, reconcile))).toMatchObject({ error: null, ...scenario.finished });
            expect(observe(phone, act(phone, turnOff))).toMatchObject({ error: null, dns: scenario.dnsAfterOff[kind] });
        }
        expect(total).toBeGreaterThan(1);
    });
}
