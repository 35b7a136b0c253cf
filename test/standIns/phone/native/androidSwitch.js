import { dequal } from 'dequal';

import { matchRule } from '~/dns/rules';

import { AUTOMATIC, strict, write } from '../device';
import { asRoutine, commonCalls, runAction } from './actions';
import {
    dependsOnNetwork,
    FIRST_STATE,
    resolverAt,
    startsPause,
    unlistedResolver,
    withNotice,
    withoutEndedPause,
} from './desiredState';
import { createErrorList, NativeError } from './errors';
import { messageOf, renewSnapshot } from './snapshots';
import { openStore } from './store';

/**
 * @typedef {object} Ownership What makes the Private DNS setting Sotto's to change. There is none while Sotto is off.
 * @property {import('../device').PrivateDnsSetting} earlier The user's own setting, which turning off brings back.
 * @property {import('../device').PrivateDnsSetting[]} written What Sotto left there. During a write it also holds the new
 *     value, so that being killed halfway is not taken for the user's change. It is empty after such a change.
 * @property {import('~/services/dnsApplier').NativeResolver} resolver The last one that the phone was put on.
 */

const CAPABILITIES = {
    protocols: ['dot'],
    followsRules: false,
    takesExceptions: false,
    endsTimedPause: true,
    trustsInstalledRoots: false,
    usesBootstrapIps: false,
    flagsPortals: true,
    needsGrant: true,
    hasShortcutsApp: false,
    syncsLive: false,
};

const ALWAYS = [{ action: 'connect', interface: 'any' }];
const HOSTNAME = /^(?=.{1,253}$)([a-z0-9-]{1,63}\.)*(?!\d+$)[a-z0-9-]{1,63}$/;

const hostOf = ({ mode, specifier }) => (mode === 'hostname' && specifier.toLowerCase()) || null;
const actsLike = (a, b) => a.mode === b.mode && hostOf(a) === hostOf(b);
const serverAt = serverName => ({ protocol: 'dot', serverName, bootstrapIps: [] });
const owns = (ownership, setting) => Boolean(ownership?.written.some(each => actsLike(each, setting)));
const isSelected = (desired, setting) => hostOf(setting) !== null && hostOf(setting) === desired.resolver?.server.serverName;
const needsWatcher = ({ enabled, pause, rules }) => enabled && (pause !== null || dependsOnNetwork(rules));

/** What the phone is on while Sotto is not protecting it. */
const restoredSetting = ({ earlier }, desired) => (isSelected(desired, earlier) ? AUTOMATIC : earlier);

/** Why protection should be off on this link although the switch is on, or null. With no link, the rules protect. */
function suspension({ pause, rules }, link) {
    if (pause) return `paused_${pause.kind}`;
    const rule = link && matchRule(rules, link);
    if (rule?.action !== 'disconnect') return null;
    return rule.ssids ? 'trusted_network' : 'outside_mode';
}

function createCalls(device, memory) {
    /** Null with no link, or none that can be read. With two Wi-Fi networks, the name may be the old one's, so it is unknown. */
    function readLink() {
        if (device.linksUnreadable || device.links.length === 0) return null;
        const wifis = device.links.filter(({ type }) => type === 'wifi');
        if (wifis.length === 1) return wifis[0];
        if (wifis.length > 1) return { id: null, type: 'wifi', ssid: null };
        return { id: null, type: device.links.every(({ type }) => type === 'cellular') ? 'cellular' : 'other', ssid: null };
    }

    /** Without a watcher to see the next network, a suspension could outlast the one that it was meant for. */
    const watchedSuspension = (desired, link) => (device.watcherRunning ? suspension(desired, link) : null);

    /** The key that takes effect goes last on the way into strict mode, and first on the way out. */
    function writeSetting(target) {
        for (const key of target.mode === 'hostname' ? ['specifier', 'mode'] : ['mode', 'specifier']) {
            if (device.setting[key] === target[key]) continue;
            if (device.osRefuses) throw new NativeError('disabled_by_os');
            write(device, ['setting', key, target[key]]);
        }
    }

    /** Reads the state and the ownership. If one is lost, it is rebuilt from the other and the setting. */
    function open(errors) {
        const store = openStore(device, memory, errors);
        const host = hostOf(device.setting);
        const desired = store.desired(() => {
            const server = store.ownership?.resolver.server ?? (store.ownershipLost() && host && serverAt(host));
            if (!server) return FIRST_STATE;
            const resolver = resolverAt(store.config, server) ?? store.ownership?.resolver ?? unlistedResolver(server);
            return { ...FIRST_STATE, enabled: true, resolver, rules: ALWAYS };
        });

        let { ownership } = store;
        if (store.ownershipLost() && desired.resolver) {
            const written = host === null || isSelected(desired, device.setting) ? [device.setting] : [];
            ownership = { version: 2, earlier: host ? AUTOMATIC : device.setting, written, resolver: desired.resolver };
        }
        return { store, desired, ownership };
    }

    function causeOf(desired, ownership, link) {
        const { setting, granted } = device;
        const owned = owns(ownership, setting);
        const onOwnHost = owned && hostOf(setting) !== null;
        if (!desired.enabled) {
            if (onOwnHost && !granted) return 'finish_in_settings';
            if (onOwnHost && !actsLike(setting, restoredSetting(ownership, desired))) return 'still_on';
            return hostOf(setting) ? 'off_other_dns' : 'off';
        }
        const suspended = watchedSuspension(desired, link);
        if (isSelected(desired, setting) && !suspended) return 'on';
        if (ownership && !owned) return 'changed_outside';
        if (!granted) return onOwnHost ? 'finish_in_settings' : 'needs_setup';
        if (!suspended) return 'not_applied';
        const target = desired.pause || !ownership ? AUTOMATIC : restoredSetting(ownership, desired);
        return onOwnHost && !actsLike(setting, target) ? 'still_on' : suspended;
    }

    function statusOf({ store, desired, ownership }, link) {
        const host = hostOf(device.setting);
        const known = [desired.resolver, resolverAt(store.config, serverAt(host)), ownership?.resolver];
        const resolver = known.find(each => each?.server.serverName === host);
        const inUse = host && { id: resolver?.id ?? null, name: resolver?.name ?? host, host };
        const cause = causeOf(desired, ownership, link);
        let watcher = device.watcherRunning ? 'running' : 'stopped';
        if (!device.granted || !needsWatcher(desired)) watcher = 'unneeded';
        return {
            capabilities: CAPABILITIES,
            desired,
            cause,
            setupDone: device.granted,
            inUse,
            settled: !device.linkDns || device.linkDns.host === host,
            watcher,
            basis: [desired.revision, cause, inUse?.name, device.granted, watcher, device.bootId, link?.type, link?.id].join(
                '/',
            ),
        };
    }

    function read() {
        const errors = createErrorList(device);
        const state = open(errors);
        return { errors, config: state.store.config, status: statusOf(state, readLink()) };
    }

    function publish(run, checked) {
        const { snapshot, previous } = renewSnapshot({ device, ...run }, checked);
        device.widget = snapshot;
        // An alert that the user has swiped away is not shown again.
        const shown = memory.snapshot ?? previous;
        if (!shown || !dequal(shown.alert, snapshot.alert)) device.alert = snapshot.alert;
        memory.snapshot = snapshot;
        const times = [run.status.desired.pause?.until, snapshot.expiresAt].filter(Boolean);
        device.wakeAt = times.length > 0 ? Math.min(...times) : null;
        return snapshot;
    }

    /** Without the grant, the setting is the user's word: one of Sotto's resolvers there is selected and on. */
    function adoptSetting(state) {
        const { desired, store } = state;
        const { setting } = device;
        if (owns(state.ownership, setting)) return;
        const resolver = isSelected(desired, setting)
            ? desired.resolver
            : resolverAt(store.config, serverAt(hostOf(setting)));
        if (!resolver) return;
        state.desired = { ...desired, enabled: true, resolver, rules: desired.rules ?? ALWAYS };
        state.ownership = { version: 2, earlier: setting, written: [setting], resolver };
    }

    /** The ownership after a look at the setting. Sotto takes it only while it is on, and gives it up to the user. */
    function reviewOwnership({ desired, ownership }, before, change, link) {
        const { setting } = device;
        if (owns(ownership, setting)) return ownership;
        const taken = { version: 2, earlier: setting, written: [setting], resolver: desired.resolver };

        // The user has put the selected resolver back by hand. It is left alone where Sotto would undo that unasked.
        const wouldUndo = desired.enabled && suspension(desired, link) && !(startsPause(change) && desired.pause);
        const handedBack = before.enabled && isSelected(before, setting) && !wouldUndo;
        if (handedBack) return { ...taken, earlier: ownership?.earlier ?? setting };
        if (!desired.enabled) return null;
        if (ownership && !change.enabled) return { ...ownership, written: [] };
        return device.granted ? taken : null;
    }

    /** Starts or stops the watcher, and ends a pause that nothing would be running to end. */
    function updateWatcher(state, change, mayStart, errors) {
        const wanted = device.granted && owns(state.ownership, device.setting) && needsWatcher(state.desired);
        device.watcherRunning = wanted && (device.watcherRunning || (mayStart && device.watcherAllowed));
        if (!state.desired.pause || device.watcherRunning) return;
        state.desired = { ...state.desired, pause: null };
        if (!startsPause(change)) return;
        errors.require('pause', () => {
            throw new NativeError('watcher_unavailable');
        });
    }

    /** Makes the setting match the desired state. It must be Sotto's. */
    function enforce(state, link, errors) {
        const { store, desired, ownership } = state;
        const protects = desired.enabled && !watchedSuspension(desired, link);
        let target = desired.pause ? AUTOMATIC : restoredSetting(ownership, desired);
        if (protects) target = strict(desired.resolver.server.serverName);

        errors.require('change Private DNS', () => {
            if (protects && !HOSTNAME.test(target.specifier)) throw new NativeError('disabled_by_os');
            if (!actsLike(device.setting, target) && !store.isLocked()) {
                const announce = () => store.saveOwnership({ ...ownership, written: [device.setting, target] });
                // With no record of the write, the next run would lose the earlier setting or stand down unprotected.
                const isSafeUnrecorded =
                    !desired.enabled || (protects && dequal(store.ownership?.earlier, ownership.earlier));
                if (isSafeUnrecorded) errors.attempt('save the ownership', announce);
                else announce();
            }
            writeSetting(target);
            state.ownership = desired.enabled ? { ...ownership, written: [target], resolver: desired.resolver } : null;
        });
    }

    /** Whether the last process died with protection suspended, and the reason for that has passed since. */
    function wasLeftUnprotected({ desired, ownership }, link, moment) {
        const suspendedThen =
            ownership?.written.length === 1 && owns(ownership, device.setting) && !isSelected(ownership, device.setting);
        return (
            device.granted && needsWatcher(desired) && suspendedThen && !suspension(withoutEndedPause(desired, moment), link)
        );
    }

    function update(change, { mayStartWatcher = true } = {}) {
        const errors = createErrorList(device);
        const link = readLink();
        const moment = { now: device.now, wifi: link?.id ?? null, bootId: device.bootId };
        const state = open(errors);
        const { store, desired: before } = state;
        const leftUnprotected = !memory.hasRun && wasLeftUnprotected(state, link, moment);
        memory.hasRun = true;

        function checkCanPause(desired) {
            if (!device.granted) throw new NativeError('needs_grant');
            const ownership = reviewOwnership({ ...state, desired }, before, change, link);
            if (!owns(ownership, device.setting)) throw new NativeError('nothing_to_pause');
        }

        state.desired = withoutEndedPause(store.record(before, change, moment, checkCanPause), moment);
        if (!store.isLocked() || change.enabled === false) {
            if (leftUnprotected) state.desired = withNotice(state.desired, 'left_unprotected');
            if (!device.granted && change.enabled !== false) adoptSetting(state);
            state.ownership = reviewOwnership(state, before, change, link);
            updateWatcher(state, change, mayStartWatcher, errors);

            const mayWrite = device.granted && owns(state.ownership, device.setting);
            const reviewed = state.ownership;
            if (mayWrite) enforce(state, link, errors);
            // After a write that failed, the file already has both values, and must keep them.
            if (!mayWrite || state.ownership !== reviewed)
                errors.attempt('save the ownership', () => store.saveOwnership(state.ownership));
            state.desired = store.finish(state.desired);
        }

        const run = { errors, config: store.config, status: statusOf(state, link) };
        return { ...run, snapshot: publish(run) };
    }

    return {
        ...commonCalls({ read, update, publish }),

        /** After a change of network or setting, or the watcher's end. Starting the watcher from here could loop. */
        observe: () => void update({}, { mayStartWatcher: false }),

        receiveBroadcast(type, resolverName, token) {
            const { config } = read();
            const admitted = Boolean(config?.automationToken) && token?.trim() === config.automationToken;
            return admitted
                ? runAction({ read, update }, type, resolverName)
                : { ok: false, message: messageOf(config, 'wrong_token') };
        },
    };
}

/** What the Kotlin routine does, in JavaScript. Both pass the scenarios in test/scenarios. */
export const createAndroidSwitch = () => asRoutine(createCalls);
