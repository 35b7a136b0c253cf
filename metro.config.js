const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Expo's own import transform makes a getter function of every export. Babel's, which is React Native's default, gives
// smaller bytecode.
config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
