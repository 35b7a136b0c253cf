import { dequal } from 'dequal';

import { afterChange, startsPause, turnedOff, withNotice } from './desiredState';
import { NativeError } from './errors';
import { createFiles, DamagedFile } from './files';
import { createFormat1Reader, FORMAT_1 } from './format1';
import { DesiredState, NativeConfig, Ownership } from './formats';

const DESIRED = 'desired-state.json';
const CONFIG = 'config.json';
const OWNERSHIP = 'ownership.json';
/** A state file with this ending is off, whatever it holds. Renaming a file needs no free space. */
const OFF = '.off';

/**
 * Reads the routine's files for one run, and writes nothing until it is asked to.
 *
 * @param {{ unsaved?: object }} memory The process remembers a state that was carried out and could not be saved.
 */
export function openStore(device, memory, errors) {
    const files = createFiles(device, (memory.knownFiles ??= new Set()));
    const damaged = new Set();
    const unreadable = new Set();

    function read(name, schema) {
        try {
            return files.read(name, schema);
        } catch (error) {
            if (!(error instanceof NativeError)) throw error;
            (error instanceof DamagedFile ? damaged : unreadable).add(name);
            return null;
        }
    }

    const format1 = createFormat1Reader(read);

    const stateFile = [DESIRED, DESIRED + OFF, FORMAT_1.wish, FORMAT_1.wish + OFF].find(files.exists);
    const offIfMarked = desired => (desired && stateFile?.endsWith(OFF) ? turnedOff(desired) : desired);

    function readDesired() {
        if (!stateFile) return null;
        return offIfMarked(stateFile.startsWith(DESIRED) ? read(stateFile, DesiredState) : format1.desired(stateFile));
    }

    /** Format 1 kept the rules with the config, so they are there even if the switch was never touched. */
    const withFormat1Rules = desired => ({ ...desired, rules: desired.rules ?? format1.rules() });

    let stored = readDesired();

    const store = {
        config: files.exists(CONFIG) ? read(CONFIG, NativeConfig) : format1.config(),
        ownership: files.exists(OWNERSHIP) ? read(OWNERSHIP, Ownership) : format1.ownership(),

        /** The ownership file exists only while Sotto is on, so even one that cannot be read says that much. */
        ownershipLost: () => [OWNERSHIP, FORMAT_1.ledger].some(name => damaged.has(name) || unreadable.has(name)),

        /** A file that may hold the user's choices cannot be read just now. Only turning off goes ahead. */
        isLocked: () => [...unreadable].some(name => name !== CONFIG),

        hasDesired: () => Boolean(memory.unsaved ?? stored),

        /** @param {() => object} rebuild Works the state out from the OS, when none can be read. */
        desired(rebuild) {
            const desired = memory.unsaved ?? stored ?? offIfMarked(withFormat1Rules(rebuild()));
            return [...damaged].some(name => name !== CONFIG) ? withNotice(desired, 'state_rebuilt') : desired;
        },

        /** Returns the state with its new revision. Skipped if nothing has changed. */
        saveDesired(desired) {
            if (dequal(desired, stored) && !memory.unsaved) return desired;
            if (store.isLocked()) throw new NativeError('state_unreadable');
            const revised = { ...desired, revision: desired.revision + 1 };
            files.write(DESIRED, revised);
            stored = revised;
            memory.unsaved = null;
            return revised;
        },

        saveOwnership(ownership) {
            if (ownership) files.write(OWNERSHIP, ownership);
            else [FORMAT_1.ledger, OWNERSHIP].forEach(files.delete);
            store.ownership = ownership;
        },

        /**
         * Records a change, and returns the state to carry out: `before` if the change failed, unless it turns off.
         *
         * @param {(paused: object) => void} checkCanPause Throws the reason why the phone cannot take a new pause.
         */
        record(before, change, moment, checkCanPause) {
            if (!store.isLocked()) {
                for (const name of damaged) errors.attempt('set a file aside', () => files.rename(name, `${name}.damaged`));
            }
            if (change.enabled === false) return recordOff(turnedOff(before));

            let desired = before.pause && (change.enabled || change.pause === 'end') ? recordResumed(before) : before;
            errors.require('record the change', () => {
                if (store.isLocked()) throw new NativeError('state_unreadable');
                if (change.config) files.write(CONFIG, change.config);
                store.config = change.config ?? store.config;
                const changed = afterChange(desired, change, store.config, moment);
                if (startsPause(change)) checkCanPause(changed);
                if (!dequal(changed, desired)) desired = store.saveDesired(changed);
            });
            return desired;
        },

        /** Saves what the run has worked out, and deletes the files that this replaces. Returns the state as saved. */
        finish(desired) {
            if (store.isLocked()) return desired;
            let saved = desired;
            if (errors.attempt('save the state', () => (saved = store.saveDesired(desired)))) {
                errors.attempt('replace outdated files', replaceOutdatedFiles);
            } else {
                memory.unsaved = desired;
            }
            return saved;
        },
    };

    function replaceOutdatedFiles() {
        const outdated = [DESIRED + OFF, FORMAT_1.wish + OFF, ...Object.values(FORMAT_1)].filter(files.exists);
        if (outdated.length === 0) return;
        if (store.config) files.write(CONFIG, store.config);
        if (store.ownership) files.write(OWNERSHIP, store.ownership);
        files.write(DESIRED, stored);
        outdated.forEach(files.delete);
    }

    /** Protection comes back even if that cannot be recorded. */
    function recordResumed(paused) {
        let desired = { ...paused, pause: null };
        errors.attempt('record the end of the pause', () => (desired = store.saveDesired(desired)));
        return desired;
    }

    function recordOff(off) {
        let desired = off;
        if (errors.attempt('record off', () => (desired = store.saveDesired(off)))) return desired;
        const name = files.exists(DESIRED) ? DESIRED : FORMAT_1.wish;
        const marked = errors.attempt('mark the state file as off', () => files.rename(name, name + OFF));
        // A state that was only rebuilt should not replace the real one, once that can be read again.
        if (!marked || !store.isLocked()) memory.unsaved = off;
        return off;
    }

    return store;
}
