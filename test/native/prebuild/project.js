import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const ROOT = join(__dirname, '../../..');
const INPUTS = ['app.config.js', 'package.json', 'assets', 'modules', 'plugins', 'targets'];

export const APPLE_TEAM_ID = 'ABCDE12345';

const env = { ...process.env, APPLE_TEAM_ID, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

let folder;

async function expo(program, ...args) {
    const script = join(ROOT, 'node_modules/expo/bin', program);
    return (await promisify(execFile)(process.execPath, [script, ...args], { cwd: folder, env })).stdout;
}

const autolink = async (command, platform) =>
    JSON.parse(await expo('autolinking', command, '--platform', platform, '--json'));

/** A scratch copy of the app, with the native projects that `expo prebuild` makes of it. */
export const project = {
    async prebuild() {
        folder = mkdtempSync(join(tmpdir(), 'sotto-prebuild-'));
        for (const input of INPUTS) cpSync(join(ROOT, input), join(folder, input), { recursive: true });
        symlinkSync(join(ROOT, 'node_modules'), join(folder, 'node_modules'));
        await expo('cli', 'prebuild', '--no-install');
    },

    remove: () => rmSync(folder, { recursive: true }),

    path: path => join(folder, path),

    read: path => readFileSync(join(folder, path), 'utf8'),

    filesIn: path => readdirSync(join(folder, path), { recursive: true }).map(file => join(path, file)),

    /** Sotto's module, as CocoaPods or Gradle will be told of it. */
    async linkedModule(platform) {
        const { modules } = await autolink('resolve', platform);
        return modules.find(({ packageName }) => packageName === 'sotto-dns');
    },

    /** Every package that CocoaPods will be told of, as an Expo module or as a React Native one. */
    async iosPackages() {
        const [{ modules }, { dependencies }] = await Promise.all([
            autolink('resolve', 'apple'),
            autolink('react-native-config', 'ios'),
        ]);
        return [...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)];
    },
};
