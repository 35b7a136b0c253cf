import * as v from 'valibot';

import { write } from '../device';
import { NativeError } from './errors';

/** The file can be read, and does not hold what it should. */
export class DamagedFile extends NativeError {
    constructor(fileName, cause) {
        super('storage', { cause });
        this.fileName = fileName;
    }
}

/** By schema. Every run reads every file, and the model tests make millions of runs. */
const lastParsed = new Map();

/** A file from a newer Sotto counts as unreadable, and not as damaged, so that it is never written over. */
function parseText(text, schema) {
    const value = JSON.parse(text);
    if (typeof value?.version === 'number' && value.version > 2) throw new NativeError('storage');
    return v.parse(schema, value);
}

/**
 * The routine's folder. Every function throws `storage` when the disk fails it.
 *
 * @param {Set<string>} known The files whose text this process has in memory, and can go on with if a read fails.
 */
export function createFiles(device, known = new Set()) {
    const exists = name => name in device.files;

    function change(entry, needsSpace) {
        if (device.diskReadOnly || (needsSpace && device.diskFull)) throw new NativeError('storage');
        write(device, entry);
    }

    function parse(name, schema) {
        try {
            const text = device.files[name];
            if (lastParsed.get(schema)?.text !== text) lastParsed.set(schema, { text, value: parseText(text, schema) });
            return lastParsed.get(schema).value;
        } catch (error) {
            throw error instanceof NativeError ? error : new DamagedFile(name, error);
        }
    }

    return {
        exists,

        /** Null if there is no such file. */
        read(name, schema) {
            if (!exists(name)) return null;
            if (device.unreadableFiles.includes(name) && !known.has(name)) throw new NativeError('storage');
            known.add(name);
            return parse(name, schema);
        },

        /** Skipped if the file already holds the value. */
        write(name, value) {
            const text = JSON.stringify(value);
            if (text !== device.files[name]) change(['file', name, text], true);
            known.add(name);
        },

        rename: (from, to) => exists(from) && change(['rename', from, to]),
        delete: name => exists(name) && change(['file', name, null]),
    };
}
