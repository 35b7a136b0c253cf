import { timeOf } from '~/dns/status/describe';
import { DEFAULT_WORDING } from '~/dns/status/nativeWording';
import { fillIn } from '~/dns/status/wording';

import { createFiles } from './files';
import { Snapshot } from './formats';

const SNAPSHOT = 'snapshot.json';

/** An outage often ends unseen, as when the user signs in or finds a network, so it is not shown for long. */
const lifetimeMs = ({ tone }) => (tone === 'bad' ? 5 : 60) * 60_000;

/** The causes under which a tap on the tile, the control or the widget's button turns off. */
const SWITCHED_ON = [
    'on',
    'on_by_rules',
    'trusted_network',
    'outside_mode',
    'not_applied',
    'still_on',
    'finish_in_settings',
];

/** A phone writes the time in its own zone and style, as the preview does. The routines under test write it in UTC. */
const formatTime = (device, time) =>
    device.localTime ? timeOf(time) : new Date(time).toISOString().slice('yyyy-mm-ddT'.length, 'yyyy-mm-ddThh:mm'.length);

export const messageOf = (config, key) => config?.wording?.messages[key] ?? DEFAULT_WORDING.messages[key];

/** The alert that a status calls for. Only Android has a watcher, or acts on a change made in Settings. */
function alertFor({ cause, watcher, setupDone }, config) {
    let kind = watcher === 'stopped' ? 'watcher_stopped' : null;
    if (cause === 'changed_outside' && setupDone) kind = 'stood_down';
    return kind && { title: messageOf(config, `${kind}_title`), body: messageOf(config, `${kind}_body`) };
}

/** @returns {import('~/services/sharedContainer').StatusSnapshot} */
function withoutCheck(device, status, config) {
    const { basis, cause, desired, inUse, setupDone } = status;
    const { state, errorCode, tone, headline, summary } =
        config?.wording?.statuses[cause] ?? DEFAULT_WORDING.statuses[cause];
    const values = {
        resolver: desired.resolver?.name ?? '',
        inUse: inUse?.name ?? messageOf(config, 'other_dns'),
        time: desired.pause ? formatTime(device, desired.pause.until) : '',
    };
    const switchOn = cause === 'os_silent' ? desired.enabled : SWITCHED_ON.includes(cause);
    const action = switchOn ? 'turn_off' : desired.pause ? 'resume' : 'turn_on';
    // Where iOS follows rules that depend on the network, nobody sees whether it is using the resolver.
    const isKnown = !status.capabilities.followsRules || cause === 'on';
    return {
        version: 2,
        basis,
        cause,
        state,
        errorCode,
        tone,
        headline,
        summary: fillIn(summary, values),
        resolverName: values.resolver,
        resolverInUse: (isKnown && inUse?.name) || null,
        networkLabel: '',
        checkedAt: null,
        footnote: cause.startsWith('paused') ? fillIn(messageOf(config, `footnote_${cause}`), values) : '',
        switchOn,
        buttonLabel: setupDone ? messageOf(config, action) : null,
        alert: alertFor(status, config),
        expiresAt: null,
        afterExpiry: null,
    };
}

function withCheck(device, unchecked, checked, config) {
    const time = Date.parse(checked.checkedAt);
    const footnote = fillIn(messageOf(config, 'checked'), { time: formatTime(device, time) });
    return { ...unchecked, ...checked, footnote, expiresAt: time + lifetimeMs(checked), afterExpiry: unchecked };
}

function stillStands(stored, status, now) {
    const age = now - Date.parse(stored?.checkedAt);
    return stored?.basis === status.basis && age >= 0 && age < lifetimeMs(stored);
}

/**
 * Works out the snapshot, and stores it. One that cannot be stored is deleted, so that no widget keeps the one before.
 *
 * @param {import('~/services/sharedContainer').CheckedStatus | null} [checked] A new check, or null to drop the last.
 */
export function renewSnapshot({ device, errors, status, config }, checked) {
    const files = createFiles(device);
    let previous = null;
    errors.attempt('read the snapshot', () => (previous = files.read(SNAPSHOT, Snapshot)));

    let snapshot = withoutCheck(device, status, config);
    if (checked?.basis === status.basis) snapshot = withCheck(device, snapshot, checked, config);
    else if (checked !== null && stillStands(previous, status, device.now)) snapshot = previous;

    const saved = errors.attempt('save the snapshot', () => files.write(SNAPSHOT, snapshot));
    if (!saved) errors.attempt('delete the snapshot', () => files.delete(SNAPSHOT));
    return { snapshot, previous, saved };
}
