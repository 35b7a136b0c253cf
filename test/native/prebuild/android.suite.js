import { existsSync, readFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';

import appConfig from '../../../app.config';
import withUploadKey from '../../../plugins/withUploadKey';
import { project } from './project';

const APP = 'android/app/src/main';
const APP_GRADLE = 'android/app/build.gradle';
const MODULE = 'modules/sotto-dns/android/src/main';
const MANIFESTS = [APP, MODULE].map(folder => `${folder}/AndroidManifest.xml`);

const nameOf = element => element.$['android:name'];
const shortNameOf = element => nameOf(element).split('.').pop();

function sourceOf(className) {
    const [folder, name] = className.startsWith('.') ? [APP, appConfig.android.package + className] : [MODULE, className];
    const packageFolder = `${folder}/java/${dirname(name.replaceAll('.', '/'))}`;
    if (!existsSync(project.path(packageFolder))) return undefined;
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

    test('is built with the version of Kotlin that CI installs', () => {
        const [, version] = /^kotlin = "(.+)"$/m.exec(project.read('node_modules/react-native/gradle/libs.versions.toml'));
        const ci = readFileSync(join(__dirname, '../../../.ci/run'), 'utf8');
        expect(project.read('android/gradle.properties')).not.toContain('kotlinVersion');
        expect(/^install_kotlin\(\)[^}]+?version=(\S+)/m.exec(ci)[1]).toBe(version);
    });

    test('has the build number of the iPhone app', () => {
        expect(project.read(APP_GRADLE)).toMatch(new RegExp(`versionCode ${appConfig.ios.buildNumber}$`, 'm'));
    });

    test('signs a release with the upload key only if Gradle’s properties name one', () => {
        const [always, ...withKey] = project.read(APP_GRADLE).split("if (project.hasProperty('SOTTO_UPLOAD_STORE_FILE'))");
        expect(always).toMatch(/release \{[^}]+signingConfig signingConfigs\.debug/);
        expect(withKey).toEqual([expect.stringMatching(/release \{\s+signingConfig signingConfigs\.upload/)]);
        expect(withKey[0].match(/(storeFile|storePassword|keyAlias|keyPassword) (file\()?project\.property/g)).toHaveLength(
            4,
        );
    });

    test('adds that signing once, however often it is generated', async () => {
        const contents = project.read(APP_GRADLE);
        const { appBuildGradle } = withUploadKey({}).mods.android;
        expect((await appBuildGradle({ modRequest: {}, modResults: { contents } })).modResults).toEqual({ contents });
    });

    test('backs up the synced resolvers alone, by key and value, and lets Auto Backup’s copy of them be restored', () => {
        expect(application).toMatchObject({
            'android:allowBackup': 'true',
            'android:fullBackupContent': '@xml/sotto_backup_rules',
            'android:dataExtractionRules': '@xml/sotto_extraction_rules',
        });
        expect(application).not.toHaveProperty(['android:fullBackupOnly']);
        expect(sourceOf(application['android:backupAgent']).match(/addHelper\(.+/g)).toEqual([
            'addHelper(HELPER_KEY, FileBackupHelper(this, BACKUP_FILE))',
        ]);
        expect(sourceOf('expo.modules.sottodns.core.storage.Backup')).toContain('BACKUP_FILE = "sotto_sync.json"');
        const rules = ['backup', 'extraction'].map(kind => project.read(`${MODULE}/res/xml/sotto_${kind}_rules.xml`));
        expect(rules.join().match(/<include .+/g)).toEqual(
            Array(3).fill('<include domain="file" path="sotto_sync.json" />'),
        );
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
        const classes = [application['android:name'], ...components.map(nameOf)];
        expect(classes.filter(name => !sourceOf(name))).toEqual(['rikka.shizuku.ShizukuProvider']);
        expect(project.read('modules/sotto-dns/android/build.gradle')).toContain('dev.rikka.shizuku:provider');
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
            ShizukuProvider: 'android.permission.INTERACT_ACROSS_USERS_FULL',
        });

        const receiver = sourceOf(nameOf(exported.find(each => shortNameOf(each) === 'AutomationReceiver')));
        expect(receiver.match(/actions\.\w+\(/g)).toEqual(['actions.runWithToken(']);
    });

    test('takes a broadcast for each action', () => {
        const [filter] = components.find(each => shortNameOf(each) === 'AutomationReceiver')['intent-filter'];
        const actions = ['SET_RESOLVER', 'TURN_ON', 'TURN_OFF', 'PAUSE', 'PAUSE_ON_WIFI', 'GET_STATUS'];
        expect(filter.action.map(nameOf)).toEqual(actions.map(name => `app.sotto.action.${name}`));
    });

    test('keeps the components that launchers, Quick Settings, scheduled jobs and automations know by name', () => {
        const surfaces = [
            'SmallWidget',
            'MediumWidget',
            'ProtectionTile',
            'ActionActivity',
            'AutomationReceiver',
            'RedrawJob',
        ];
        const known = [...surfaces.map(name => `surfaces.${name}`), 'watcher.BackstopJob'];
        expect(components.map(nameOf)).toEqual(expect.arrayContaining(known.map(name => `expo.modules.sottodns.${name}`)));
    });
});
