import { execFileSync } from 'node:child_process';
import { closeSync, constants, mkdtempSync, openSync, readSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const NEWLINE = 0x0a;

/** A blocking pipe, as its two file descriptors. */
function createPipe() {
    const folder = mkdtempSync(join(tmpdir(), 'sotto-pipe-'));
    const path = join(folder, 'pipe');
    execFileSync('mkfifo', [path]);
    // Opening either end waits for the other, unless something already holds both.
    const both = openSync(path, constants.O_RDWR);
    const ends = { read: openSync(path, 'r'), write: openSync(path, 'w') };
    closeSync(both);
    rmSync(folder, { recursive: true });
    return ends;
}

/**
 * A `Routine` that is answered by a compiled harness. Each call is one line of JSON, `{ device, name, args }`, and so is its
 * answer: `{ device, value }`, `{ device, code }` for an expected error, or `{ crash }` for any other. Calls block, so that
 * it can take the stand-in routine's place under fake timers.
 */
export function createCompiledRoutine() {
    const buffer = Buffer.alloc(65536);
    let calls, answers;

    function readLine() {
        const chunks = [];
        while (chunks.at(-1)?.at(-1) !== NEWLINE) {
            const length = readSync(answers.read, buffer);
            if (length === 0) throw new Error('The harness ended without answering.');
            chunks.push(Buffer.from(buffer.subarray(0, length)));
        }
        return Buffer.concat(chunks).toString();
    }

    return {
        /** @param {(stdio: [number, number, 'inherit']) => void} spawnHarness */
        start(spawnHarness) {
            [calls, answers] = [createPipe(), createPipe()];
            spawnHarness([calls.read, answers.write, 'inherit']);
            [calls.read, answers.write].forEach(end => closeSync(end));
        },

        /** The harness exits when its input ends. */
        stop: () => calls && [calls.write, answers.read].forEach(end => closeSync(end)),

        /** @type {import('../standIns/phone/device').Routine} */
        routine(device, name, ...args) {
            writeFileSync(calls.write, `${JSON.stringify({ device: { ...device, writes: [] }, name, args })}\n`);
            const { device: after, value, code, crash } = JSON.parse(readLine());
            if (crash) throw new Error(crash);
            Object.assign(device, after);
            if (code) throw Object.assign(new Error(code), { code });
            return value;
        },
    };
}
