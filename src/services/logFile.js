import { native } from './native';

/**
 * @typedef {object} LogFile The last 300 lines that native code and JavaScript wrote. It is in no backup.
 * @property {(line: string) => Promise<void>} append Adds the time. It never rejects: a line that cannot be written is
 *     kept in memory.
 * @property {() => Promise<string>} read
 */

/** @type {LogFile} */
export const logFile = {
    append: line => native.appendLog(line),
    read: () => native.readLog(),
};
