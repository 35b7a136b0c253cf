const { readdirSync, readFileSync } = require('node:fs');
const { join } = require('node:path');
const { IOSConfig } = require('expo/config-plugins');

const FOLDER = join(__dirname, '../targets/intents');

const withFile = (config, file) =>
    IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
        filePath: file,
        contents: readFileSync(join(FOLDER, file), 'utf8'),
        overwrite: true,
    });

/** Compiles the App Intents into the app target: Xcode does not find them in a pod, and only the app may change DNS. */
module.exports = config =>
    readdirSync(FOLDER)
        .filter(file => file.endsWith('.swift'))
        .reduce(withFile, config);
