import { dequal } from 'dequal';

import { isUnder } from '~/dns/domains';
import { matchRule } from '~/dns/rules';

import { traitsOf } from '../internet';
import { createDevice, endProcess } from './device';

const SETTLE_MS = 300;
const OBSERVER_LAG_MS = 80;

const hostOf = ({ mode, specifier }) => (mode === 'hostname' && specifier.toLowerCase()) || null;

/**
 * The OS around a native routine: it keeps the device true to the surroundings, runs the routine when Android would, and
 * knows where lookups go.
 *
 * @param {object} options
 * @param {import('./device').Routine} options.routine
 * @param {() => void} options.onDnsChange
 */
export function createOs({ kind, memory, routine, after, onDnsChange }) {
    const isAndroid = kind === 'android';
    const { processId, ...stored } = memory.device ?? {};
    const device = (memory.device = createDevice({ ...stored, selected: memory.permission === 'granted' }));
    const traits = () => traitsOf(memory.network);
    const now = () => Date.now() + memory.skippedMs + memory.clockOffsetMs;
    let linkHost = hostOf(device.setting);
    let alarm;

    /** iOS follows the rules by itself, with the true Wi-Fi name. */
    function connectRule() {
        const rule = device.profile && device.selected && matchRule(device.profile.rules, traits());
        return rule?.action === 'connect' ? rule : null;
    }

    /** Android's routine runs in the background, where "while using the app" does not reveal the name. */
    function readLinks() {
        const { type, ssid } = traits();
        return type === 'none'
            ? []
            : [{ id: String(memory.linkId), type, ssid: memory.location === 'granted' ? ssid : null }];
    }

    /** Android's link takes up a new setting a moment after it is written. */
    function noteSettingChange(before) {
        if (dequal(before, device.setting)) return;
        after(SETTLE_MS, () => {
            linkHost = hostOf(device.setting);
            onDnsChange();
        });
    }

    const linkDns = () => (traits().type === 'none' ? null : { host: linkHost });

    /** Wakes the routine at the end of a pause. A check's expiry needs no timer, since `widget` looks at the time. */
    function setAlarm() {
        clearTimeout(alarm);
        const pauseEnds = device.wakeAt !== null && device.widget.cause.startsWith('paused');
        if (pauseEnds && !memory.forceStopped) alarm = setTimeout(() => call('observe'), device.wakeAt - now());
    }

    function call(name, ...args) {
        const { setting, profile, widget } = device;
        Object.assign(device, {
            now: now(),
            links: readLinks(),
            linkDns: linkDns(),
            granted: memory.permission === 'granted',
        });
        memory.forceStopped = false;
        try {
            return routine(device, name, ...args);
        } finally {
            device.log = device.log.slice(-300);
            if (!isAndroid && !device.selected) memory.permission = 'missing';
            noteSettingChange(setting);
            setAlarm();
            if (!dequal([setting, profile, widget?.basis], [device.setting, device.profile, device.widget?.basis]))
                onDnsChange();
        }
    }

    const widget = () =>
        device.widget?.expiresAt && device.widget.expiresAt <= now() ? device.widget.afterExpiry : device.widget;

    /** Android tells the routine of a change, provided that it has a process. */
    function observeSoon(hasProcess = () => device.watcherRunning || memory.appState !== 'closed') {
        if (isAndroid) after(OBSERVER_LAG_MS, () => hasProcess() && call('observe'));
    }

    return {
        device,
        call,
        now,
        observeSoon,
        widget,

        /** Where the OS sends this lookup now, or null for the network's plain DNS. On iOS a VPN takes over. */
        resolverInUse(name = '') {
            if (isAndroid) {
                const serverName = linkDns() ? linkHost : hostOf(device.setting);
                return serverName && { protocol: 'dot', serverName, bootstrapIps: [] };
            }
            const rule = traits().vpn ? null : connectRule();
            return rule && !rule.exceptions?.some(domain => isUnder(name, domain)) ? device.profile.server : null;
        },

        /** A job that waits on the setting starts a process if there is none. */
        changeSetting(setting) {
            const before = device.setting;
            device.setting = setting;
            noteSettingChange(before);
            observeSoon(() => !memory.forceStopped);
        },

        notifications() {
            if (memory.notifications !== 'granted') return [];
            const showing = [];
            if (device.reminder && device.reminder.at <= now()) showing.push({ id: 'reminder', ...device.reminder });
            if (device.alert) showing.push({ id: 'alert', ...device.alert });
            if (device.watcherRunning) {
                const { cause, headline, summary, buttonLabel } = widget();
                const button = cause.startsWith('paused') ? buttonLabel : undefined;
                showing.push({ id: 'watcher', title: headline, body: summary, button });
            }
            return showing;
        },

        /** The watcher's notification stays for as long as the watcher runs. */
        dismissNotification(id) {
            if (id !== 'watcher') device[id] = null;
        },

        passTime(ms) {
            memory.skippedMs += ms;
            setAlarm();
        },

        /** Android also cancels the app's alarms and notifications, and starts it for nothing until the user does. */
        forceStop() {
            clearTimeout(alarm);
            endProcess(device).alert = null;
            memory.forceStopped = true;
        },

        reboot() {
            endProcess(device).bootId++;
            if (isAndroid && !memory.forceStopped) call('runAction', 'getStatus', null);
        },
    };
}
