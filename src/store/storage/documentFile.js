import hash from '@emotion/hash';

import { failureFrom } from '~/dns/failure';

import { createQueue } from '../queue';
import { timedCall } from './timedCall';

async function callStorage(call, onLateSuccess) {
    try {
        return await timedCall(call, onLateSuccess);
    } catch (error) {
        throw failureFrom(error, 'storage');
    }
}

/**
 * One document's key in AsyncStorage, and the keys under it that hold its damaged parts. Call its methods inside its
 * `queue`. They reject with a `storage` Failure, and a write that has rejected changes nothing.
 */
export function createDocumentFile(key, { storage, log }) {
    const queue = createQueue();
    const setAsidePrefix = `${key}/set-aside/`;
    /** What each key held after the last call that succeeded. Null stands for no value. */
    const confirmed = new Map();
    let toSetAside = null;

    async function put(name, text) {
        await callStorage(
            () => (text === null ? storage.multiRemove([name]) : storage.setItem(name, text)),
            () => queue(() => undoLateWrite(name, text)),
        );
        confirmed.set(name, text);
    }

    async function undoLateWrite(name, lateText) {
        const text = confirmed.get(name) ?? null;
        if (text === lateText) return;
        await put(name, text).catch(error => log.error('A late write could not be undone', error));
    }

    async function listSetAside() {
        const keys = await callStorage(() => storage.getAllKeys());
        return keys.filter(name => name.startsWith(setAsidePrefix));
    }

    return {
        queue,
        listSetAside,

        async read() {
            const text = await callStorage(() => storage.getItem(key));
            confirmed.set(key, text);
            return text;
        },

        /** The next write stores this text first. Its key comes from the text, so the same damage is stored only once. */
        setAside(text) {
            toSetAside = text;
        },

        async write(text) {
            if (toSetAside !== null) await put(setAsidePrefix + hash(toSetAside), toSetAside);
            toSetAside = null;
            await put(key, text);
        },

        /** Removes the document and all that was set aside from it. This needs no free space. */
        async erase() {
            for (const name of await listSetAside()) await put(name, null);
            await put(key, null);
            toSetAside = null;
        },
    };
}
