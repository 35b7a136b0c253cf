const APP_GROUPS = 'com.apple.security.application-groups';

module.exports = ({ name, ios }) => ({
    type: 'widget',
    name: 'SottoWidget',
    displayName: name,
    bundleIdentifier: '.widget',
    deploymentTarget: '16.4',
    entitlements: { [APP_GROUPS]: ios.entitlements[APP_GROUPS] },
});
