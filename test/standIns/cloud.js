import { createEmitter } from './emitter';

const PREFIX = 'sotto-cloud/';

const cloudError = code => Object.assign(new Error(`The cloud store is ${code}.`), { code });

/**
 * A cloud key-value service. Like iCloud's it knows nothing of what the values mean: the write that arrives last stays.
 *
 * @param {object} [options]
 * @param {Record<string, string>} [options.shelf] Where it keeps its data. With localStorage, browser tabs share one cloud.
 * @param {string} [options.account] The account that phones are signed in to at first.
 */
export function createCloud({ shelf = {}, account: firstAccount = 'first' } = {}) {
    const changes = createEmitter();

    function entriesOf(account = firstAccount) {
        const folder = `${PREFIX}${account}/`;
        const paths = Object.keys(shelf).filter(path => path.startsWith(folder));
        return Object.fromEntries(paths.map(path => [path.slice(folder.length), shelf[path]]));
    }

    /**
     * One phone's `SyncStore`, with controls for what can happen to it.
     *
     * @param {{ copy?: object, unsent?: object }} [local] What the phone keeps on its disk. While it is cut off it works on
     *     the copy that it last had, and its writes wait.
     */
    function connect(local = {}) {
        const ownChanges = createEmitter();
        let account = firstAccount;
        let driveOn = false;
        let errorCode = null;
        let nextDelay = {};
        const unsent = (local.unsent ??= {});

        function send(key) {
            shelf[`${PREFIX}${account}/${key}`] = unsent[key];
            delete unsent[key];
            changes.emit();
        }

        async function waitIfDelayed(call) {
            const { [call]: ms, ...others } = nextDelay;
            nextDelay = others;
            if (ms) await new Promise(resolve => setTimeout(resolve, ms));
        }

        return {
            async read() {
                await waitIfDelayed('read');
                if (errorCode === 'unavailable') throw cloudError(errorCode);
                return {
                    account: driveOn ? `${account}:identity` : account,
                    entries: { ...(local.copy ?? entriesOf(account)) },
                };
            },
            async write(key, value) {
                await waitIfDelayed('write');
                if (errorCode) throw cloudError(errorCode);
                unsent[key] = value;
                if (local.copy) local.copy[key] = value;
                else send(key);
            },
            onChange(listener) {
                const stops = [changes.subscribe(() => local.copy || listener()), ownChanges.subscribe(listener)];
                return () => stops.forEach(stop => stop());
            },

            /** @param {'unavailable' | 'full' | null} next */
            setFault: next => void (errorCode = next),
            /** @param {'read' | 'write'} call */
            delayNext: (call, ms) => void (nextDelay[call] = ms),
            /** iOS gives the account's identity only while iCloud Drive is on. The store works either way. */
            setDrive(on) {
                driveOn = on;
                ownChanges.emit();
            },
            signIn(next) {
                account = next;
                ownChanges.emit();
            },
            cutOff: () => void (local.copy ??= entriesOf(account)),
            /** Lets one of the waiting writes through, ahead of the others. */
            deliver(index) {
                const keys = Object.keys(unsent);
                if (keys.length > 0) send(keys[index % keys.length]);
            },
            reconnect() {
                delete local.copy;
                Object.keys(unsent).forEach(send);
                ownChanges.emit();
            },
        };
    }

    return {
        connect,
        entriesOf,
        /** Tells the phones of a write that another tab made to the shelf. */
        shelfChanged: path => path?.startsWith(PREFIX) && changes.emit(),
    };
}
