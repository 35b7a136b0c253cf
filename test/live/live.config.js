const { projects } = require('../../jest.config');

// Only `npm run test:live` names this file. No project in jest.config.js matches a file called *.live.js.
module.exports = {
    ...projects.find(({ displayName }) => displayName === 'interop'),
    displayName: 'live',
    rootDir: '../..',
    testMatch: ['<rootDir>/test/live/*.live.js'],
    testTimeout: 60_000,
    verbose: true,
};
