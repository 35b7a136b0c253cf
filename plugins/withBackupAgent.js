const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

/**
 * Limits Android's backups to the synced resolvers. The default would upload History. The module's agent makes the backups,
 * and its rules name the same file for whatever copies or restores whole files.
 */
module.exports = config =>
    withAndroidManifest(config, mod => {
        const application = getMainApplicationOrThrow(mod.modResults);
        Object.assign(application.$, {
            'android:backupAgent': 'expo.modules.sottodns.os.SyncBackupAgent',
            'android:fullBackupContent': '@xml/sotto_backup_rules',
            'android:dataExtractionRules': '@xml/sotto_extraction_rules',
        });
        // The backup service needs no key, but some phones still check that there is one.
        addMetaDataItemToMainApplication(application, 'com.google.android.backup.api_key', 'unused');
        return mod;
    });
