// Builds the preview for production, and serves it on loopback at the port given. That bundle loads several times faster
// than the development one, which matters when every browser test loads it afresh.
const { execFileSync } = require('node:child_process');
const { createServer } = require('node:http');
const path = require('node:path');
const sirv = require('sirv');

const folder = path.join(__dirname, '../../dev/dist');

execFileSync('npm', ['run', 'expo', '--', 'export', '--platform', 'web', '--output-dir', folder, 'dev'], {
    env: { ...process.env, NODE_ENV: 'production' },
    stdio: 'inherit',
});
createServer(sirv(folder, { maxAge: 3600 })).listen(Number(process.argv[2]), 'localhost');
