const { existsSync } = require('node:fs');
const path = require('node:path');

const onPath = name => process.env.PATH.split(path.delimiter).map(folder => path.join(folder, name));

const executablePath =
    process.env.CHROMIUM ?? ['chromium', 'chromium-browser', 'google-chrome'].flatMap(onPath).find(existsSync);
if (!executablePath) throw new Error('chromium is not on PATH. Install it, or set CHROMIUM to the browser’s executable.');

exports.launchOptions = {
    executablePath,
    args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--disable-quic',
        '--no-first-run',
    ],
};
