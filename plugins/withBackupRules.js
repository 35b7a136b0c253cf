const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Limits Android's backups to the synced resolvers, by the rules in the module. The default would upload History. */
module.exports = config =>
    withAndroidManifest(config, mod => {
        Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
            'android:fullBackupContent': '@xml/sotto_backup_rules',
            'android:dataExtractionRules': '@xml/sotto_extraction_rules',
        });
        return mod;
    });
