import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { createInterface } from 'node:readline';

import { createAuthority } from '../../interop/lab/authority';
import { createCompiledRoutine } from '../compiledRoutine';

const ROOT = join(__dirname, '../../..');
const GSON = process.env.GSON_JAR ?? '/usr/share/java/gson.jar';

export const ANDROID_MAIN = join(ROOT, 'modules/sotto-dns/android/src/main');
export const SOURCES = join(ANDROID_MAIN, 'java/expo/modules/sottodns');

/** The JVM looks names up in here and nowhere else. Servers listen on IPv4 only, so the first address is a dead one. */
const HOSTS = '::1 dns.lab.test\n127.0.0.1 dns.lab.test\n';

/** Runs a program from PATH in the project's root, and throws what it printed unless it succeeds. */
export function run(program, args) {
    const { error, status, stdout, stderr } = spawnSync(program, args, { cwd: ROOT, encoding: 'utf8' });
    if (error) throw new Error(`${program} could not be run. The Kotlin tests need kotlinc, ktlint and java on PATH.`);
    if (status !== 0) throw new Error(`${program} failed:\n${stdout}${stderr}`);
}

function compile(jar) {
    if (!existsSync(GSON)) throw new Error(`Gson is not at ${GSON}. Install libgoogle-gson-java, or set GSON_JAR.`);
    const asTheAppIsBuilt = ['-language-version', '2.1', '-api-version', '2.1', '-jvm-target', '17'];
    const sources = [join(SOURCES, 'core'), join(SOURCES, 'sockets'), __dirname];
    run('kotlinc', [...asTheAppIsBuilt, '-Werror', '-classpath', GSON, '-include-runtime', '-d', jar, ...sources]);
}

const waiting = new Map();
let lastId = 0;
let jvm;

const compiled = createCompiledRoutine();

/** The Kotlin switch, which RoutineHarness.kt runs once the harness has started. */
export const { routine } = compiled;

/** Harness.kt, running. Once started it has a scratch `folder`, and two `authorities`: the system's and a user's. */
export const harness = {
    async start() {
        const folder = (harness.folder = mkdtempSync(join(tmpdir(), 'sotto-kotlin-')));
        const [jar, hosts] = [join(folder, 'harness.jar'), join(folder, 'hosts')];
        // Names a missing java now, which `spawn` would not.
        run('java', ['-version']);
        compile(jar);
        writeFileSync(hosts, HOSTS);
        const [system, user] = await Promise.all(['System', 'User'].map(name => createAuthority(folder, name)));
        harness.authorities = { system, user };

        const properties = [`-Djdk.net.hosts.file=${hosts}`, '-Djava.net.preferIPv6Addresses=true'];
        const classpath = ['-classpath', jar + delimiter + GSON];
        compiled.start(stdio => spawn('java', [...classpath, 'harness.RoutineHarnessKt'], { stdio }));
        const program = [...classpath, 'harness.HarnessKt', system.root.certFile, user.root.certFile];
        jvm = spawn('java', [...properties, ...program], { stdio: ['pipe', 'pipe', 'inherit'] });
        createInterface(jvm.stdout).on('line', line => {
            const answer = JSON.parse(line);
            waiting.get(answer.id)(answer);
            waiting.delete(answer.id);
        });
    },

    async stop() {
        compiled.stop();
        jvm?.stdin.end();
        if (jvm?.exitCode === null) await once(jvm, 'close');
        rmSync(harness.folder, { recursive: true });
    },

    /** Rejects as the bridge does, with an error that has a `code`. */
    async call(name, args) {
        const id = ++lastId;
        jvm.stdin.write(`${JSON.stringify({ id, name, args })}\n`);
        const answer = await new Promise(resolve => waiting.set(id, resolve));
        if (answer.code) throw Object.assign(new Error(answer.code), { code: answer.code });
        return answer.value;
    },
};

/** The harness's calls, as functions. */
export const kotlin = new Proxy(
    {},
    {
        get:
            (_, name) =>
            (...args) =>
                harness.call(name, args),
    },
);
