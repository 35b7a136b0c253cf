import { XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';

import appConfig from '../../../app.config';
import { version } from '../../../package.json';
import { APPLE_TEAM_ID, project } from './project';

const APP_ID = appConfig.ios.bundleIdentifier;
// The Swift code finds the group by this name.
const APP_GROUP = { 'com.apple.security.application-groups': [`group.${APP_ID}`] };

const readPlist = path => plist.parse(project.read(`ios/${path}`));

function releaseOf(name) {
    const { targets } = XcodeProject.open(project.path('ios/Sotto.xcodeproj/project.pbxproj')).rootObject.props;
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

describe('the iOS project', () => {
    let app, widget;

    beforeAll(() => {
        [app, widget] = ['Sotto', 'SottoWidget'].map(releaseOf);
    });

    test('links the module', async () => {
        const { pods, modules } = await project.linkedModule('apple');
        expect(pods).toMatchObject([{ podName: 'SottoDns' }]);
        expect(project.read(`modules/sotto-dns/ios/${modules[0].class}.swift`)).toContain(
            `class ${modules[0].class}: Module`,
        );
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

    test('ships a privacy manifest that declares no tracking and no collected data', () => {
        const manifest = app.filesOf('Resources').find(path => path.endsWith('.xcprivacy'));
        expect(readPlist(manifest)).toMatchObject({ NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] });
    });

    test('compiles the four actions into the app itself', () => {
        const code = app.filesOf('Sources').map(path => project.read(`ios/${path}`));
        const titles = Array.from(code.join().matchAll(/: AppIntent \{\s+static let title.+"(.+)"/g), match => match[1]);
        expect(titles).toEqual(['Set resolver', 'Turn protection on', 'Turn protection off', 'Get status']);
    });

    test('embeds one extension, the widget, which is entitled to the app group alone', () => {
        expect(app.filesOf('CopyFiles')).toEqual(['SottoWidget.appex']);
        expect(widget.folders).toEqual(['widget']);
        expect(widget.info.NSExtension).toEqual({ NSExtensionPointIdentifier: 'com.apple.widgetkit-extension' });
        expect(widget.entitlements).toEqual(APP_GROUP);
    });

    test('gives the app and the widget one team, one version and one oldest iOS', () => {
        const shared = {
            DEVELOPMENT_TEAM: APPLE_TEAM_ID,
            MARKETING_VERSION: version,
            IPHONEOS_DEPLOYMENT_TARGET: app.settings.IPHONEOS_DEPLOYMENT_TARGET,
        };
        expect(app.settings).toMatchObject({ ...shared, PRODUCT_BUNDLE_IDENTIFIER: APP_ID });
        expect(widget.settings).toMatchObject({ ...shared, PRODUCT_BUNDLE_IDENTIFIER: `${APP_ID}.widget` });
    });
});
