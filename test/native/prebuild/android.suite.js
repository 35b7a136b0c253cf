import { basename, dirname } from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';

import appConfig from '../../../app.config';
import { project } from './project';

const APP = 'android/app/src/main';
const MODULE = 'modules/sotto-dns/android/src/main';
const MANIFESTS = [APP, MODULE].map(folder => `${folder}/AndroidManifest.xml`);

const nameOf = element => element.$['android:name'];
const shortNameOf = element => nameOf(element).split('.').pop();

function sourceOf(className) {
    const [folder, name] = className.startsWith('.') ? [APP, appConfig.android.package + className] : [MODULE, className];
    const packageFolder = `${folder}/java/${dirname(name.replaceAll('.', '/'))}`;
    const files = project.filesIn(packageFolder).filter(file => file.endsWith('.kt') && dirname(file) === packageFolder);
    return files.map(project.read).find(text => new RegExp(`^class ${name.split('.').pop()}\\b`, 'm').test(text));
}

function resourcesIn(file) {
    const [type] = basename(dirname(file)).split('-');
    if (type !== 'values') return [`@${type}/${basename(file).split('.')[0]}`];
    return Array.from(project.read(file).matchAll(/<(\w+) name="(.+?)"/g), ([, kind, name]) => `@${kind}/${name}`);
}

describe('the Android project', () => {
    let manifests, application, components;

    beforeAll(async () => {
        const read = async path => (await AndroidConfig.Manifest.readAndroidManifestAsync(project.path(path))).manifest;
        manifests = await Promise.all(MANIFESTS.map(read));
        application = manifests[0].application[0].$;
        components = manifests.flatMap(({ application: [parts] }) =>
            ['activity', 'activity-alias', 'service', 'receiver', 'provider'].flatMap(kind => parts[kind] ?? []),
        );
    });

    test('links the module', async () => {
        const [{ classifier }] = (await project.linkedModule('android')).projects[0].modules;
        expect(sourceOf(classifier)).toContain('ModuleDefinition');
    });

    test('needs Android 10, and allows plain http in a release build', () => {
        expect(project.read('android/gradle.properties')).toMatch(/^android\.minSdkVersion=29$/m);
        expect(application['android:usesCleartextTraffic']).toBe('true');
        expect(application).not.toHaveProperty(['android:networkSecurityConfig']);
    });

    test('backs up by the module’s rules', () => {
        expect(application).toMatchObject({
            'android:allowBackup': 'true',
            'android:fullBackupContent': '@xml/sotto_backup_rules',
            'android:dataExtractionRules': '@xml/sotto_extraction_rules',
        });
    });

    test('asks only for the permissions that it uses', () => {
        const asked = manifests.flatMap(each => each['uses-permission']).filter(each => each.$['tools:node'] !== 'remove');
        expect([...new Set(asked.map(shortNameOf))].sort()).toEqual([
            'ACCESS_BACKGROUND_LOCATION',
            'ACCESS_COARSE_LOCATION',
            'ACCESS_FINE_LOCATION',
            'ACCESS_NETWORK_STATE',
            'ACCESS_WIFI_STATE',
            'FOREGROUND_SERVICE',
            'FOREGROUND_SERVICE_SPECIAL_USE',
            'INTERNET',
            'POST_NOTIFICATIONS',
            'RECEIVE_BOOT_COMPLETED',
            'VIBRATE',
            'WRITE_SECURE_SETTINGS',
        ]);
    });

    test('has no VPN service', () => {
        expect(JSON.stringify(manifests)).not.toMatch(/vpn/i);
    });

    test('has every class that the manifests name', () => {
        expect(components.map(shortNameOf)).toEqual(expect.arrayContaining(['SmallWidget', 'MediumWidget']));
        const classes = [application['android:name'], ...components.map(nameOf)];
        expect(classes.filter(name => !sourceOf(name))).toEqual([]);
    });

    test('has every resource that the manifests and the module’s own resources name', () => {
        const files = [APP, MODULE].flatMap(folder => project.filesIn(`${folder}/res`));
        const declared = files.flatMap(resourcesIn);
        const naming = [...MANIFESTS, ...files.filter(file => file.startsWith(MODULE) && file.endsWith('.xml'))];
        const named = naming.flatMap(file => project.read(file).match(/@(?!id\/)\w+\/[\w.]+/g) ?? []);
        expect(named).toContain('@xml/sotto_backup_rules');
        expect(named.filter(name => !declared.includes(name))).toEqual([]);
    });

    test('lets another app reach only the screens, and the receiver that demands the token', () => {
        const exported = components.filter(each => each.$['android:exported'] !== 'false');
        expect(Object.fromEntries(exported.map(each => [shortNameOf(each), each.$['android:permission'] ?? null]))).toEqual({
            MainActivity: null,
            ProtectionTile: 'android.permission.BIND_QUICK_SETTINGS_TILE',
            AutomationReceiver: null,
        });

        const receiver = sourceOf(nameOf(exported.find(each => shortNameOf(each) === 'AutomationReceiver')));
        expect(receiver.match(/actions\.run\(/g)).toHaveLength(1);
        expect(receiver).toMatch(/if \(.+\.admits\(intent\.getStringExtra\("token"\)\) == true\) \{\s+actions\.run\(/);
    });
});
