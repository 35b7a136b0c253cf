import { DEFAULT_WORDING } from '~/dns/status/nativeWording';

import { NativeError } from './errors';

const PAUSE_MS = { timed: 15 * 60_000, network: 12 * 60 * 60_000 };

/** @type {import('~/services/dnsApplier').DesiredState} */
export const FIRST_STATE = {
    version: 2,
    revision: 0,
    enabled: false,
    resolver: null,
    rules: null,
    pause: null,
    wasSelected: false,
    notices: [],
};

export const everConnects = rules => rules.some(({ action }) => action === 'connect');

export const dependsOnNetwork = rules => everConnects(rules) && rules.some(({ action }) => action === 'disconnect');

export const startsPause = ({ pause }) => Boolean(pause) && pause !== 'end';

export const turnedOff = desired => ({ ...desired, enabled: false, pause: null });

export const withNotice = (desired, notice) => ({ ...desired, notices: [...new Set([...desired.notices, notice])] });

export const unlistedResolver = (server, id) => ({
    id: id ?? 'unlisted',
    name: DEFAULT_WORDING.messages.unlisted_resolver,
    server,
});

/** The first resolver in the config that this phone can apply and that passes the test, or null. */
export function findResolver(config, test) {
    const entry = config?.resolvers.find(each => each.server && test(each));
    return entry ? { id: entry.id, name: entry.name, server: entry.server } : null;
}

/** Whether two configurations name the same server. Bootstrap IPs do not count, since Android holds none. */
export const sameServer = (a, b) => a.protocol === b.protocol && (a.url ?? a.serverName) === (b.url ?? b.serverName);

export const resolverAt = (config, server) => findResolver(config, each => sameServer(each.server, server));

/**
 * @typedef {object} Moment What a pause is measured against.
 * @property {number} now
 * @property {string | null} wifi What identifies the Wi-Fi that the phone is on.
 * @property {number | null} bootId
 */

function startPause(choice, { now, wifi, bootId }) {
    const kind = choice === 'timed' || wifi === null ? 'timed' : 'network';
    const forSignIn = choice === 'signIn';
    return { kind, forSignIn, startedAt: now, until: now + PAUSE_MS[kind], wifi: kind === 'network' ? wifi : null, bootId };
}

/** A clock that was set back ends a pause too, since its deadline could then be years away. */
export function withoutEndedPause(desired, { now, wifi, bootId }) {
    const { pause } = desired;
    if (!pause) return desired;
    const inTime = pause.startedAt <= now && now < pause.until && pause.bootId === bootId;
    return inTime && (pause.kind === 'timed' || pause.wifi === wifi) ? desired : { ...desired, pause: null };
}

/**
 * The desired state that a change asks for.
 *
 * @param {Moment} moment
 * @throws {NativeError} `not_set_up` if it would be on with no resolver or no rules, and `nothing_to_pause` if paused while off.
 */
export function afterChange(before, change, config, moment) {
    const renewed = findResolver(change.config, ({ id }) => id === before.resolver?.id);
    const resolver = change.resolver ?? renewed ?? before.resolver ?? findResolver(config, () => true);
    const rules = change.rules ?? before.rules;
    const enabled = change.enabled ?? before.enabled;
    if (enabled && !(resolver && rules)) throw new NativeError('not_set_up');
    if (!enabled && startsPause(change)) throw new NativeError('nothing_to_pause');

    let pause = change.enabled === undefined ? before.pause : null;
    if (change.pause) pause = startsPause(change) ? startPause(change.pause, moment) : null;
    return { ...before, enabled, resolver, rules, pause, notices: change.dismissNotices ? [] : before.notices };
}
