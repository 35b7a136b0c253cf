import { XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';

import appConfig from '../../../app.config';
import { version } from '../../../package.json';
import { APPLE_TEAM_ID, project } from './project';

const APP_ID = appConfig.ios.bundleIdentifier;
// The Swift code finds the group by this name.
const APP_GROUP = { 'com.apple.security.application-groups': [`group.${APP_ID}`] };

const readPlist = path => plist.parse(project.read(`ios/${path}`));

const openProject = () => XcodeProject.open(project.path('ios/Sotto.xcodeproj/project.pbxproj'));

function releaseOf(name) {
    const { targets } = openProject().rootObject.props;
    const { props } = targets.find(target => target.props.name === name);
    const configurations = props.buildConfigurationList.props.buildConfigurations;
    const settings = configurations.find(each => each.props.name === 'Release').props.buildSettings;
    return {
        settings,
        info: readPlist(settings.INFOPLIST_FILE),
        entitlements: readPlist(settings.CODE_SIGN_ENTITLEMENTS),
        folders: props.fileSystemSynchronizedGroups?.map(group => group.props.path),
        filesOf: phase =>
            props.buildPhases
                .filter(each => each.isa === `PBX${phase}BuildPhase`)
                .flatMap(each => each.props.files.map(file => file.props.fileRef.props.path)),
    };
}

/** The Swift that the app target compiles, with the files that it takes from the widget's folder. */
function appCode(app) {
    const shared = [...openProject().values()]
        .filter(({ props }) => props.membershipExceptions && props.target.props.name === 'Sotto')
        .flatMap(({ props }) => props.membershipExceptions.map(path => `targets/widget/${path}`));
    return [...app.filesOf('Sources').map(path => `ios/${path}`), ...shared].map(project.read).join('\n');
}

const intentsIn = code =>
    Object.fromEntries(
        Array.from(code.matchAll(/^struct (\w+): .*Intent \{([^]+?)^\}/gm), ([, name, body]) => [
            name,
            {
                title: /static let title.+"(.+)"/.exec(body)[1],
                parameters: Array.from(body.matchAll(/@Parameter.+\s+var (\w+)/g), match => match[1]),
                needsUnlock: body.includes('.requiresLocalDeviceAuthentication'),
            },
        ]),
    );

describe('the iOS project', () => {
    let app, widget;

    beforeAll(() => {
        [app, widget] = ['Sotto', 'SottoWidget'].map(releaseOf);
    });

    test('links the module, and starts the reminder’s delegate at launch', async () => {
        const { pods, modules, appDelegateSubscribers } = await project.linkedModule('apple');
        expect(pods).toMatchObject([{ podName: 'SottoDns' }]);
        expect(project.read(`modules/sotto-dns/ios/${modules[0].class}.swift`)).toContain(
            `class ${modules[0].class}: Module`,
        );
        expect(project.read(`modules/sotto-dns/ios/${appDelegateSubscribers}.swift`)).toContain(
            `public class ${appDelegateSubscribers}: ExpoAppDelegateSubscriber`,
        );
    });

    test('links none of the pods that the app does not use', async () => {
        const linked = await project.iosPackages();
        expect(linked).toEqual(expect.arrayContaining(['expo-crypto', 'react-native-svg']));
        const unused = ['@bacons/apple-targets', 'expo-file-system', 'expo-font'];
        expect(linked.filter(name => unused.includes(name))).toEqual([]);
    });

    test('starts from a scene, as the iOS 27 SDK demands', () => {
        const scenes = app.info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
        expect(scenes).toHaveLength(1);
        expect(project.read('ios/Sotto/AppDelegate.swift')).not.toContain('startReactNative');
    });

    test('is entitled to DNS settings, the Wi-Fi name, iCloud and the app group, and so to no VPN', () => {
        expect(app.entitlements).toEqual({
            'com.apple.developer.networking.networkextension': ['dns-settings'],
            'com.apple.developer.networking.wifi-info': true,
            'com.apple.developer.ubiquity-kvstore-identifier': '$(TeamIdentifierPrefix)$(CFBundleIdentifier)',
            ...APP_GROUP,
        });
    });

    test('allows plain http in a release build', () => {
        expect(app.info.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
    });

    test('explains its two permissions in its own words', () => {
        expect(Object.entries(app.info).filter(([key]) => key.endsWith('UsageDescription'))).toEqual([
            ['NSLocalNetworkUsageDescription', expect.stringMatching(/^Sotto/)],
            ['NSLocationWhenInUseUsageDescription', expect.stringMatching(/^Sotto/)],
        ]);
    });

    test('is dark, and opens the widget’s link', () => {
        expect(app.info).toMatchObject({ CFBundleDisplayName: 'Sotto', UIUserInterfaceStyle: 'Dark' });
        const [scheme] = app.info.CFBundleURLTypes[0].CFBundleURLSchemes;
        expect(project.read('targets/widget/StatusWidget.swift')).toContain(`"${scheme}://home"`);
    });

    test('ships privacy manifests that declare no tracking and no collected data', () => {
        const manifest = app.filesOf('Resources').find(path => path.endsWith('.xcprivacy'));
        for (const path of [manifest, '../targets/widget/PrivacyInfo.xcprivacy']) {
            expect(readPlist(path)).toMatchObject({ NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] });
        }
    });

    test('declares export compliance', () => {
        expect(app.info.ITSAppUsesNonExemptEncryption).toBe(false);
    });

    test('compiles the intents into the app itself, and only those for automations work on a locked phone', () => {
        expect(intentsIn(appCode(app))).toEqual({
            SetResolverIntent: { title: 'Set resolver', parameters: ['name'], needsUnlock: false },
            TurnOnIntent: { title: 'Turn protection on', parameters: [], needsUnlock: false },
            TurnOffIntent: { title: 'Turn protection off', parameters: [], needsUnlock: false },
            GetStatusIntent: { title: 'Get status', parameters: [], needsUnlock: false },
            ToggleIntent: { title: 'Switch protection on or off', parameters: [], needsUnlock: true },
            UnlockAndTurnOffIntent: { title: 'Unlock and turn protection off', parameters: [], needsUnlock: true },
            PauseIntent: { title: 'Pause and remind me', parameters: [], needsUnlock: true },
            PauseOnWifiIntent: { title: 'Pause on this Wi-Fi', parameters: [], needsUnlock: true },
            WidgetSwitchIntent: { title: expect.any(String), parameters: ['value'], needsUnlock: true },
            ControlSwitchIntent: { title: expect.any(String), parameters: ['value'], needsUnlock: true },
        });
    });

    test('gives Siri nothing that lifts protection on a locked phone', () => {
        const code = appCode(app);
        const offered = Array.from(code.matchAll(/AppShortcut\(\s+intent: (\w+)/g), match => match[1]);
        expect(offered).toContain('ToggleIntent');
        expect(offered.filter(name => !intentsIn(code)[name].needsUnlock)).toEqual(['TurnOnIntent', 'GetStatusIntent']);
    });

    test('keeps the kinds by which phones remember the widget and the control', () => {
        expect(project.read('targets/widget/StatusWidget.swift')).toContain('kind: "Status"');
        expect(project.read('targets/widget/ProtectionControl.swift')).toContain('kind: "Protection"');
    });

    test('embeds one extension, the widget, which is entitled to the app group alone', () => {
        expect(app.filesOf('CopyFiles')).toEqual(['SottoWidget.appex']);
        expect(widget.folders).toEqual(['widget']);
        expect(widget.info.NSExtension).toEqual({ NSExtensionPointIdentifier: 'com.apple.widgetkit-extension' });
        expect(widget.entitlements).toEqual(APP_GROUP);
    });

    test('gives the app and the widget one team, version, build number and oldest iOS', () => {
        const shared = {
            DEVELOPMENT_TEAM: APPLE_TEAM_ID,
            MARKETING_VERSION: version,
            IPHONEOS_DEPLOYMENT_TARGET: app.settings.IPHONEOS_DEPLOYMENT_TARGET,
        };
        expect(app.settings).toMatchObject({ ...shared, PRODUCT_BUNDLE_IDENTIFIER: APP_ID });
        expect(widget.settings).toMatchObject({ ...shared, PRODUCT_BUNDLE_IDENTIFIER: `${APP_ID}.widget` });
        const buildNumbers = [app.info.CFBundleVersion, String(widget.settings.CURRENT_PROJECT_VERSION)];
        expect(buildNumbers).toEqual(Array(2).fill(appConfig.ios.buildNumber));
    });
});
