import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';

const PROJECT = join(__dirname, '../../..');
const { SWIFT_ROOT } = process.env;

const missing = program =>
    new Error(`${program} was not found. Install Swift 6, or set SWIFT_ROOT to a Debian 13 tree that has swiftlang.`);

/** Swift needs /proc, which a plain chroot would lack. */
function insideRoot(folder) {
    const asRoot = process.getuid() === 0 ? [] : ['--map-root-user'];
    const place = [`--root=${SWIFT_ROOT}`, `--wd=/${relative(SWIFT_ROOT, folder)}`];
    return ['unshare', ...asRoot, '--mount', '--pid', '--kill-child', '--mount-proc', ...place];
}

/** Copies these paths of the project into a scratch folder that the toolchain can see, and runs programs in it. */
export function createWorkspace(paths) {
    if (SWIFT_ROOT && !existsSync(join(SWIFT_ROOT, 'usr/bin/swiftc'))) throw missing('swiftc');
    const folder = mkdtempSync(join(SWIFT_ROOT ? join(SWIFT_ROOT, 'tmp') : tmpdir(), 'sotto-swift-'));
    for (const path of paths) cpSync(join(PROJECT, path), join(folder, path), { recursive: true });

    function start(command, stdio) {
        const [program, ...args] = SWIFT_ROOT ? [...insideRoot(folder), ...command] : command;
        const env = SWIFT_ROOT ? { PATH: '/usr/bin:/bin', HOME: '/tmp' } : process.env;
        return spawn(program, args, { cwd: folder, env: { ...env, TZ: 'UTC' }, stdio });
    }

    return {
        folder,
        swiftFiles: readdirSync(folder, { recursive: true }).filter(file => file.endsWith('.swift')),
        start,

        /** Resolves with all that the program printed, or rejects with it if the program fails. */
        async run(...command) {
            const child = start(command, 'pipe');
            let output = '';
            for (const stream of [child.stdout, child.stderr]) stream.on('data', chunk => (output += chunk));
            const [status] = await once(child, 'close').catch(() => Promise.reject(missing(command[0])));
            if (status !== 0) throw new Error(`${command[0]} failed:\n${output}`);
            return output;
        },

        remove: () => rmSync(folder, { recursive: true }),
    };
}
