const expo = require('jest-expo/jest-preset');

const ES_MODULES = [
    '(jest-)?react-native',
    '@react-native',
    '@?expo',
    '@react-navigation',
    'standard-navigation',
    'react-redux',
    '@reduxjs',
    'immer',
    '@peculiar',
    'asn1js',
];

const shared = {
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES.join('|')})`, ...expo.transformIgnorePatterns.slice(1)],
    moduleNameMapper: {
        '^~/(.*)$': '<rootDir>/src/$1',
        // Its built copy lacks the marks by which Reanimated knows a worklet.
        '^react-native-gesture-handler/(ReanimatedSwipeable)$': 'react-native-gesture-handler/src/components/$1',
        '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
};

const inNode = (displayName, ...testMatch) => ({ ...shared, displayName, testMatch, transform: expo.transform });

module.exports = {
    // No test measures time, so this only has to outlast a busy machine.
    testTimeout: 60_000,
    // Jest gives a worker half a second to exit, and blames a timer if it takes longer. A worker that is never replaced grows
    // past 1 GB, and on a busy machine needs longer than that just to free its memory.
    workerIdleMemoryLimit: '400MB',
    projects: [
        inNode('logic', '<rootDir>/src/{dns,tools,store}/**/*.test.js', '<rootDir>/test/standIns/**/*.test.js'),
        inNode('interop', '<rootDir>/test/interop/**/*.test.js'),
        inNode('native', '<rootDir>/test/native/**/*.test.js'),
        inNode('bundles', '<rootDir>/test/bundles/**/*.test.js'),
        {
            ...shared,
            displayName: 'app',
            preset: 'jest-expo',
            testMatch: ['<rootDir>/src/{components,global,pages,services}/**/*.test.js'],
            setupFilesAfterEnv: ['<rootDir>/test/support/setUpReactNative.js'],
        },
    ],
};
