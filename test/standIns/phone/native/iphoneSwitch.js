import { dequal } from 'dequal';

import { write } from '../device';
import { asRoutine, commonCalls } from './actions';
import {
    dependsOnNetwork,
    everConnects,
    FIRST_STATE,
    resolverAt,
    sameServer,
    unlistedResolver,
    withoutEndedPause,
} from './desiredState';
import { createErrorList, NativeError } from './errors';
import { messageOf, renewSnapshot } from './snapshots';
import { openStore } from './store';

const CAPABILITIES = {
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
};

/** Off is a rule, because removing the profile would lose the user's selection in Settings. */
const OFF_RULE = { action: 'disconnect', interface: 'any' };

const startsOff = rules => dequal(rules[0], OFF_RULE);

/** A pause is a leading rule. The user's rules stay behind it, so that the profile alone tells a pause from off. */
function rulesFor({ enabled, pause, rules }) {
    if (!enabled) return [OFF_RULE];
    if (!pause) return rules;
    return [pause.kind === 'timed' ? OFF_RULE : { action: 'disconnect', interface: 'wifi', ssids: [pause.wifi] }, ...rules];
}

/** The profile that iOS should have. While Sotto is off, one is added only when the user asks to install it. */
function profileFor(desired, current, install) {
    const server = desired.resolver?.server ?? current?.server;
    return server && (desired.enabled || install || current) ? { server, rules: rulesFor(desired) } : null;
}

/** The state that the profile implies, for when none is stored. */
function rebuild(profile, config) {
    if (!profile) return FIRST_STATE;
    const enabled = everConnects(profile.rules);
    const resolver = resolverAt(config, profile.server) ?? unlistedResolver(profile.server);
    const rules = startsOff(profile.rules) ? profile.rules.slice(1) : profile.rules;
    return { ...FIRST_STATE, enabled, resolver, rules: enabled ? rules : null };
}

function causeOf(desired, os, inUse) {
    if (!os) return 'os_silent';
    if (!desired.enabled) return inUse ? 'still_on' : 'off';
    if (!os.selected) return desired.wasSelected ? 'changed_outside' : 'needs_setup';
    if (!dequal(os.profile, profileFor(desired))) return 'not_applied';
    if (desired.pause) return desired.pause.kind === 'timed' ? 'paused_until_resumed' : 'paused_on_one_wifi';
    return dependsOnNetwork(desired.rules) ? 'on_by_rules' : 'on';
}

function createCalls(device, memory) {
    function load() {
        if (device.profileUnreadable) throw new NativeError('disabled_by_os');
        return { profile: device.profile, selected: device.profile !== null && device.selected };
    }

    function save(profile) {
        if (device.osRefuses) throw new NativeError('disabled_by_os');
        write(device, ['profile', profile]);
    }

    /** Null when the network cannot be read. */
    function readLink() {
        if (device.linksUnreadable) return null;
        return device.links.find(({ type }) => type === 'wifi') ?? device.links[0] ?? { type: 'none', ssid: null };
    }

    /** The pause's rule does no harm on another network, so it is kept unless the phone is known to be elsewhere. */
    function endPauseIfOver(desired, link) {
        const mayBeThere = !link || (link.type === 'wifi' && link.ssid === null);
        return withoutEndedPause(desired, {
            now: device.now,
            wifi: mayBeThere ? desired.pause?.wifi : link.ssid,
            bootId: null,
        });
    }

    function statusOf(desired, os, config) {
        let resolver = null;
        if (os?.selected && !startsOff(os.profile.rules)) {
            const { server } = os.profile;
            const isSelected = desired.resolver && sameServer(desired.resolver.server, server);
            resolver = isSelected ? desired.resolver : (resolverAt(config, server) ?? unlistedResolver(server));
        }
        const inUse = resolver && { id: resolver.id, name: resolver.name, host: null };
        const cause = causeOf(desired, os, inUse);
        const link = readLink();
        return {
            capabilities: CAPABILITIES,
            desired,
            cause,
            setupDone: os?.selected ?? desired.wasSelected,
            inUse,
            settled: true,
            watcher: 'unneeded',
            basis: [desired.revision, cause, inUse?.id, link?.type, link?.ssid].join('/'),
        };
    }

    function open(errors, attemptLoad) {
        let os = null;
        attemptLoad('load the DNS profile', () => (os = load()));
        const store = openStore(device, memory, errors);
        return { os, store, before: store.desired(() => rebuild(os?.profile, store.config)) };
    }

    function read() {
        const errors = createErrorList(device);
        const { os, store, before } = open(errors, errors.attempt);
        return { errors, config: store.config, status: statusOf(before, os, store.config) };
    }

    /** The widgets run in another process, and see only what is stored. */
    function publish(run, checked) {
        const { snapshot, saved } = renewSnapshot({ device, ...run }, checked);
        if (saved || !device.diskReadOnly) device.widget = saved ? snapshot : null;
        return snapshot;
    }

    /** The reminder follows what iOS has, so that a pause that could not be ended keeps it. */
    function remind({ cause, desired: { pause } }, config) {
        if (cause === 'not_applied' || cause === 'os_silent') return;
        device.reminder = pause && {
            at: pause.until,
            title: messageOf(config, 'reminder_title'),
            body: messageOf(config, `reminder_${pause.kind}`),
            button: messageOf(config, 'resume'),
        };
    }

    function update(change) {
        const errors = createErrorList(device);
        const opened = open(errors, errors.require);
        const { store, before } = opened;
        let { os } = opened;
        let desired = before;

        // Without the profile, a state that is lost could not be rebuilt. Off is recorded all the same.
        if (os || store.hasDesired() || change.enabled === false) {
            const link = change.enabled === undefined && (change.pause || before.pause) ? readLink() : null;
            const moment = { now: device.now, wifi: link?.ssid ?? null, bootId: null };
            desired = store.record(endPauseIfOver(before, link), change, moment, () => {
                if (!statusOf(before, os, store.config).setupDone) throw new NativeError('nothing_to_pause');
            });
        }
        if (os && (!store.isLocked() || change.enabled === false)) {
            const profile = change.remove ? null : profileFor(desired, os.profile, change.install);
            if (!dequal(profile, os.profile)) {
                errors.require('save the DNS profile', () => save(profile));
                os = null;
                errors.require('read the DNS profile back', () => (os = load()));
            }
            desired = store.finish({ ...desired, wasSelected: os.selected || (desired.wasSelected && !change.remove) });
        }

        const run = { errors, config: store.config, status: statusOf(desired, os, store.config) };
        remind(run.status, run.config);
        return { ...run, snapshot: publish(run) };
    }

    return commonCalls({ read, update, publish });
}

/** What the Swift routine does, in JavaScript. Both pass the scenarios in test/scenarios. */
export const createIphoneSwitch = () => asRoutine(createCalls);
