import { nameKey } from '~/dns/resolver';
import { fillIn } from '~/dns/status/wording';

import { NativeError } from './errors';
import { messageOf } from './snapshots';

const CHANGES = {
    turnOn: { enabled: true },
    turnOff: { enabled: false },
    pause: { pause: 'timed' },
    pauseOnWifi: { pause: 'network' },
};

const describe = ({ headline, summary, footnote, checkedAt }) => [`${headline}.`, summary, checkedAt && `${footnote}.`];

const done = (...sentences) => ({ ok: true, message: sentences.filter(Boolean).join(' ') });

/**
 * What Shortcuts, the tile, a widget's button, a notification or a broadcast asks for.
 *
 * @param {object} routine `read()` gives the status and the config. `update(change)` gives the snapshot and the errors.
 * @returns {{ ok: boolean, message: string }}
 */
export function runAction({ read, update }, type, resolverName) {
    // Like any other run, this one ends a pause that is over. If that fails, the status says so.
    if (type === 'getStatus') return done(...describe(update({}).snapshot));

    const { status, config } = read();
    const refused = code => ({ ok: false, message: messageOf(config, code) });

    let change = CHANGES[type];
    if (type === 'setResolver') {
        if (!config) return refused('not_set_up');
        const entry = config.resolvers.find(({ key }) => key === nameKey(resolverName ?? ''));
        if (entry?.error) return { ok: false, message: entry.error };
        if (!entry?.server) return refused('resolver_not_found');
        change = { resolver: { id: entry.id, name: entry.name, server: entry.server } };
    }
    if (status.capabilities.needsGrant && !status.setupDone) return refused('needs_grant');

    try {
        const { snapshot, errors } = update(change);
        errors.throwFirst();
        const selected = change.resolver && fillIn(messageOf(config, 'selected'), { resolver: change.resolver.name });
        return done(selected, ...describe(snapshot));
    } catch (error) {
        if (!(error instanceof NativeError)) throw error;
        return refused(error.code);
    }
}

/** The calls that both phones' routines answer in the same way. */
export function commonCalls(routine) {
    function statusAfter(change) {
        const { status, errors } = routine.update(change);
        errors.throwFirst();
        return status;
    }
    return {
        apply: statusAfter,
        remove: () => statusAfter({ enabled: false, remove: true }),
        status: () => routine.read().status,
        writeSnapshot: checked => void routine.publish(routine.read(), checked),
        runAction: (type, resolverName) => runAction(routine, type, resolverName),
    };
}

/** Makes a `Routine` of a function that gives the calls for one device and one process's memory. */
export function asRoutine(createCalls) {
    let process = {};
    return (device, name, ...args) => {
        if (process.id !== device.processId) process = { id: device.processId };
        device.writes = [];
        return createCalls(device, process)[name](...args);
    };
}
