const { version } = require('./package.json');

// The widget's id, the app group and the iCloud store all follow from these two.
const APP_ID = 'app.sotto.dns';
const APPLE_TEAM_ID = process.env.APPLE_TEAM_ID;

// Both stores refuse an upload whose number they have seen, so raise it for each one.
const BUILD_NUMBER = 2;

const GROUND = '#16181d';

const accessedApi = (category, reason) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: [reason],
});

const ios = {
    bundleIdentifier: APP_ID,
    appleTeamId: APPLE_TEAM_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    // For export compliance: all of Sotto's encryption is the TLS that iOS provides.
    config: { usesNonExemptEncryption: false },
    entitlements: {
        'com.apple.developer.networking.networkextension': ['dns-settings'],
        'com.apple.developer.networking.wifi-info': true,
        'com.apple.developer.ubiquity-kvstore-identifier': '$(TeamIdentifierPrefix)$(CFBundleIdentifier)',
        'com.apple.security.application-groups': [`group.${APP_ID}`],
    },
    infoPlist: {
        // Plain http is for the captive-portal probe and URLs typed into HTTP Headers. iOS ignores this key if
        // NSAllowsLocalNetworking stands beside it.
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
        NSLocalNetworkUsageDescription:
            'Sotto connects to a resolver or server on your own network when you use or test one.',
        NSLocationWhenInUseUsageDescription:
            'Sotto needs this to read the Wi-Fi network’s name for your rules. It never reads your location.',
    },
    privacyManifests: {
        NSPrivacyTracking: false,
        NSPrivacyCollectedDataTypes: [],
        NSPrivacyAccessedAPITypes: [
            accessedApi('UserDefaults', 'CA92.1'),
            accessedApi('FileTimestamp', 'C617.1'),
            accessedApi('SystemBootTime', '35F9.1'),
        ],
    },
};

// The module's own manifest declares the components and the permissions that Sotto uses.
const android = {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: GROUND },
    blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
};

const buildProperties = {
    // Built with Xcode 27, an app without scenes stops at launch.
    ios: { enableSceneSupport: true },
    android: { minSdkVersion: 29, usesCleartextTraffic: true },
};

module.exports = {
    name: 'Sotto',
    slug: 'sotto',
    version,
    scheme: 'sotto',
    platforms: ['ios', 'android'],
    icon: './assets/icon.png',
    userInterfaceStyle: 'dark',
    backgroundColor: GROUND,
    // The start of the day, so that the config does not change from one run to the next.
    extra: { builtAt: new Date().setUTCHours(0, 0, 0, 0) },
    ios,
    android,
    plugins: [
        ['expo-build-properties', buildProperties],
        ['expo-dev-client', { addGeneratedScheme: false }],
        ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: GROUND }],
        './plugins/withAppIntents',
        './plugins/withBackupAgent',
        './plugins/withUploadKey',
        '@bacons/apple-targets',
    ],
};
