const config = require('../../playwright.config');

module.exports = {
    ...config,
    testDir: '.',
    testMatch: 'screenshots.js',
    outputDir: '../../test-results',
    use: { ...config.use, deviceScaleFactor: 2 },
    webServer: { ...config.webServer, cwd: '../..' },
};
