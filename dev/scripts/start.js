const { spawn } = require('node:child_process');
const open = require('open');

// Unless it is headless, Expo downloads a native debugger as it starts, even offline. Headless, it opens no browser.
const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };
const args = [require.resolve('expo/bin/cli'), 'start', 'dev', '--web', '--localhost', ...process.argv.slice(2)];
const expo = spawn(process.execPath, args, { env, stdio: ['ignore', 'pipe', 'inherit'] });

expo.stdout.pipe(process.stdout);
expo.stdout.on('data', output => {
    const url = /Waiting on .*?(http:\/\/localhost:\d+)/.exec(output)?.[1];
    if (url && process.stdout.isTTY && process.env.BROWSER !== 'none') open(url);
});
expo.on('exit', code => (process.exitCode = code));
process.on('SIGTERM', () => expo.kill());
