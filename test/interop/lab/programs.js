import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

import { isListening } from './loopback';

// Debian keeps daemons where only root's PATH looks.
const FOLDERS = [...process.env.PATH.split(delimiter), '/usr/sbin', '/usr/local/sbin'];

function locate(program) {
    const path = FOLDERS.map(folder => join(folder, program)).find(existsSync);
    if (!path) throw new Error(`${program} is not installed. These tests need unbound, stubby, kdig and openssl.`);
    return path;
}

/** Runs a program to its end, and returns what it printed. */
export async function run(program, args, cwd) {
    const { stdout } = await promisify(execFile)(locate(program), args.map(String), { cwd });
    return stdout;
}

/** Starts a server, waits until it listens on the loopback TCP `port`, and returns the function that stops it. */
export async function startDaemon(program, args, port) {
    const child = spawn(locate(program), args, { stdio: ['ignore', 'ignore', 'pipe'] });
    const ended = once(child, 'close');
    let log = '';
    child.stderr.on('data', chunk => (log += chunk));

    while (!(await isListening(port))) {
        if (child.exitCode !== null || child.signalCode !== null) {
            await ended;
            throw new Error(`${program} did not start:\n${log}`);
        }
        await sleep(5);
    }
    return async () => {
        child.kill('SIGKILL');
        await ended;
    };
}
