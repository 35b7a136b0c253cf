import { EventEmitter, once } from 'node:events';
import { mkdtempSync } from 'node:fs';
import { basename, join } from 'node:path';
import { createInterface } from 'node:readline';

/** Put it in `os.errors` for a call that iOS never answers. */
export const NO_ANSWER = new Promise(() => {});

/**
 * The iOS that the routine waits for. `errors` holds, by call, what its next uses give in place of working: an error's
 * `{ domain, code }`, a promise that holds the call back, or undefined.
 */
function createOs() {
    const os = {
        saved: null,
        onDemandRules: null,
        selected: true,
        failsOver: false,
        network: { type: 'wifi', ssid: 'Cafe' },
        reminder: null,
        errors: {},
    };
    const calls = {
        load: () => ({ saved: os.saved, onDemandRules: os.onDemandRules, selected: os.selected, failsOver: os.failsOver }),
        save: saved => void Object.assign(os, { saved, onDemandRules: null }),
        remove: () => void (os.saved = null),
        readLink: () => ({ network: os.network }),
        setReminder: reminder => void (os.reminder = reminder),
    };
    return { os, answer: async (name, value) => (await os.errors[name]?.shift()) ?? calls[name](value) ?? {} };
}

let child;
let messages;
let lastId = 0;

/**
 * The harness in `workspace`, running on real files. Once started it has the `shared` folder, the `os` that it talks to, and
 * the `events` that it has reported, in order.
 */
export const phone = {
    start(appGroup = mkdtempSync(join(phone.workspace.folder, 'group-')), { os, answer } = createOs()) {
        Object.assign(phone, { os, shared: join(appGroup, 'Shared'), events: [] });
        phone.restart = () => phone.stop().then(() => phone.start(appGroup, { os, answer }));

        messages = new EventEmitter();
        child = phone.workspace.start(['./harness', basename(appGroup)], ['pipe', 'pipe', 'inherit']);
        const { stdin, stdout } = child;
        createInterface(stdout).on('line', async line => {
            const { id, event, question, value, code } = JSON.parse(line);
            if (event) phone.events.push(event);
            messages.emit(event ?? id, { value, code });
            if (question === undefined) return;
            const reply = await answer(event, JSON.parse(value));
            if (stdin.writable) phone.call('answer', question, JSON.stringify(reply));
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

    profileCalls: () => phone.events.filter(event => ['load', 'save', 'remove'].includes(event)),
};

/** Like `describe`, with a fresh install for each test. */
export function describeOnPhone(name, declare) {
    describe(name, () => {
        beforeEach(() => phone.start());
        afterEach(() => phone.stop());
        declare();
    });
}

const bind = name => phone.call.bind(null, name);

/** Takes the place of the module in ~/services/native, so that the app's own bindings talk to the Swift code. */
export const native = new Proxy({}, { get: (_, name) => bind(name) });
