module.exports = {
    presets: ['babel-preset-expo'],
    // Leaves the Paper components that Sotto does not use out of a release.
    env: { production: { plugins: ['react-native-paper/babel'] } },
};
