import { EventEmitter, once } from 'node:events';
import { mkdirSync, mkdtempSync } from 'node:fs';
import { basename, join } from 'node:path';
import { createInterface } from 'node:readline';

/** iOS's DNS preferences. A test sets `selected`, queues `errors` for the next saves, or holds saves back with `hold`. */
function createPreferences() {
    const os = { saved: null, selected: true, errors: [], hold: null };
    const answers = {
        load: () => ({ saved: os.saved, selected: os.saved !== null && os.selected }),
        remove: () => void (os.saved = null),
        async save(configuration) {
            await os.hold;
            return os.errors.shift() ?? void (os.saved = configuration);
        },
    };
    return { os, answers };
}

let child;
let messages;
let lastId = 0;

/**
 * main.swift, running on a fresh install. Once started it has the `shared` folder, the `os` that it saves to, and the
 * `events` that it has reported, in order.
 */
export const phone = {
    start(workspace) {
        const appGroup = mkdtempSync(join(workspace.folder, 'group-'));
        const { os, answers } = createPreferences();
        Object.assign(phone, { os, shared: join(appGroup, 'Shared'), events: [] });
        mkdirSync(phone.shared);

        messages = new EventEmitter();
        child = workspace.start('./harness', basename(appGroup));
        createInterface(child.stdout).on('line', async line => {
            const { id, event, value, code } = JSON.parse(line);
            if (event) phone.events.push(event);
            messages.emit(event ?? id, { value, code });
            if (event in answers)
                await phone.call('answer', JSON.stringify((await answers[event](JSON.parse(value))) ?? {}));
        });
    },

    async stop() {
        child.stdin.end();
        if (child.exitCode === null && child.signalCode === null) await once(child, 'close');
    },

    /** Rejects as the bridge does, with an error that has a `code`. */
    call(name, ...args) {
        const id = ++lastId;
        child.stdin.write(`${JSON.stringify({ id, name, args: args.map(String) })}\n`);
        return new Promise((resolve, reject) => {
            messages.once(id, ({ value, code }) =>
                code ? reject(Object.assign(new Error(value), { code })) : resolve(value),
            );
        });
    },

    read: async (name, ...args) => JSON.parse(await phone.call(name, ...args)),

    next: event => once(messages, event),
};

const bind = name => phone.call.bind(null, name);

/** Takes the place of the module in ~/services/native, so that the app's own bindings talk to the Swift code. */
export const native = new Proxy({}, { get: (_, name) => bind(name) });
