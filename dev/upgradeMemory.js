import { AUTOMATIC, strict } from '../test/standIns/phone/device';
import { FORMAT_1 } from '../test/standIns/phone/native/format1';

const settingFor = host => (host ? strict(host) : AUTOMATIC);

const asFiles = contents =>
    Object.fromEntries(
        Object.entries(contents)
            .filter(([, content]) => content)
            .map(([name, content]) => [FORMAT_1[name], JSON.stringify(content)]),
    );

function iphoneDevice({ saved }, files) {
    return {
        files: asFiles({ ...files, lastApplied: saved }),
        profile: saved && { server: saved.config, rules: saved.rules },
    };
}

function androidDevice({ host, earlier, left, lastApplied }, files) {
    const ledger = lastApplied && { lastApplied, earlier: settingFor(earlier), left: [settingFor(left)] };
    return { files: asFiles({ ...files, ledger }), setting: settingFor(host) };
}

/**
 * Turns a phone that the preview stored in format 1 into one that has format 1's native files. The app then migrates those,
 * as it does on a real phone after an update.
 */
export function upgradeMemory(kind, stored) {
    const { dns, wish, plan, snapshot, ...memory } = stored;
    if (!dns) return stored;
    const deviceOf = kind === 'iphone' ? iphoneDevice : androidDevice;
    return { ...memory, device: deviceOf(dns, { wish, plan }) };
}
