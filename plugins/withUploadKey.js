const { withAppBuildGradle } = require('expo/config-plugins');

const SIGNING = `
if (project.hasProperty('SOTTO_UPLOAD_STORE_FILE')) {
    android {
        signingConfigs {
            upload {
                storeFile file(project.property('SOTTO_UPLOAD_STORE_FILE'))
                storePassword project.property('SOTTO_UPLOAD_STORE_PASSWORD')
                keyAlias project.property('SOTTO_UPLOAD_KEY_ALIAS')
                keyPassword project.property('SOTTO_UPLOAD_KEY_PASSWORD')
            }
        }
        buildTypes {
            release {
                signingConfig signingConfigs.upload
            }
        }
    }
}
`;

/**
 * Signs an Android release with the upload key that Gradle's properties name, and with the debug key if they name none.
 * Gradle reads them as it builds, so neither the key nor a password is ever written into the project.
 */
module.exports = config =>
    withAppBuildGradle(config, mod => {
        if (!mod.modResults.contents.includes(SIGNING)) mod.modResults.contents += SIGNING;
        return mod;
    });
