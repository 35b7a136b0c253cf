const { readFileSync } = require('node:fs');
const { join } = require('node:path');
const { IOSConfig } = require('expo/config-plugins');

/** Compiles the App Intents into the app target: Xcode does not find them in a pod, and only the app may change DNS. */
module.exports = config =>
    IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
        filePath: 'Intents.swift',
        contents: readFileSync(join(__dirname, '../targets/intents/Intents.swift'), 'utf8'),
        overwrite: true,
    });
