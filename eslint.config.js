const js = require('@eslint/js');
const react = require('eslint-plugin-react');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');

const TOOLING = { regex: '(^|/)(dev|test)/', message: 'The app never imports from dev/ or test/.' };
const FRAMEWORKS = {
    regex: '^(react|expo|lucide|@react|@reduxjs)',
    message: 'dns/ and tools/ know nothing of React, Redux or React Native.',
};

/** Besides the language's own: the globals of Hermes, React Native and Expo that the app may use. There is no `crypto`. */
const PHONE_GLOBALS = [
    ...['TextEncoder', 'atob', 'btoa'],
    ...['AbortController', 'AbortSignal', 'performance', 'queueMicrotask', 'require'],
    ...['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'requestAnimationFrame', 'cancelAnimationFrame'],
    ...['requestIdleCallback', 'cancelIdleCallback'],
    ...['TextDecoder', 'URL', 'URLSearchParams', 'structuredClone'],
];

/** Parts of the language that Hermes cannot be relied on to have. */
const MISSING_IN_HERMES = ['Atomics', 'SharedArrayBuffer', 'FinalizationRegistry', 'Iterator', 'Float16Array'];

const above = (...layers) => ({
    regex: `^(~/|(\\.\\./)+)(${layers.join('|')})/`,
    message: 'Imports run one way: pages → components, store → tools → dns.',
});

const forbid = (files, ...patterns) => ({
    files,
    ignores: ['**/__tests__/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [TOOLING, ...patterns] }] },
});

module.exports = [
    { ignores: ['ios/', 'android/', '**/dist/', '**/.expo/', 'coverage/', 'test-results/', 'playwright-report/'] },
    js.configs.recommended,
    react.configs.flat.recommended,
    react.configs.flat['jsx-runtime'],
    { ...reactHooks.configs.flat.recommended, ignores: ['test/**'] },
    {
        languageOptions: { globals: Object.fromEntries(PHONE_GLOBALS.map(name => [name, 'readonly'])) },
        settings: { react: { version: 'detect' } },
        rules: {
            eqeqeq: 'error',
            'no-shadow': 'error',
            'no-unused-vars': ['error', { ignoreRestSiblings: true }],
            'prefer-const': 'error',
            'react/prop-types': 'off',
        },
    },
    { files: ['dev/**', 'test/e2e/**'], languageOptions: { globals: globals.browser } },
    { files: ['**/*.config.js', 'plugins/**', 'test/**', 'dev/scripts/**'], languageOptions: { globals: globals.node } },
    { files: ['**/__tests__/**', 'test/**'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
    { files: ['index.js', 'App.js', 'src/**'], rules: { 'no-restricted-globals': ['error', ...MISSING_IN_HERMES] } },
    forbid(['index.js', 'App.js', 'src/**']),
    forbid(['src/components/**', 'src/global/**'], above('pages', 'store', 'services')),
    forbid(['src/services/**'], above('pages', 'components', 'store')),
    forbid(['src/store/**'], above('pages', 'components')),
    forbid(['src/tools/**'], FRAMEWORKS, above('pages', 'components', 'store', 'global', 'services')),
    forbid(['src/dns/**'], FRAMEWORKS, above('pages', 'components', 'store', 'global', 'services', 'tools')),
];
