// Copies the default wording into the Swift and Kotlin, which need it before the app has first run.
const { writeFileSync } = require('node:fs');
const path = require('node:path');
const { buildSync } = require('esbuild');

const ROOT = path.join(__dirname, '../..');
const SOURCE = 'src/dns/status/nativeWording.js';
const HEADER = `// Written by \`npm run wording\` from ${SOURCE}. Do not edit it by hand.`;

const outfile = path.join(ROOT, 'node_modules/.cache/wording.js');
buildSync({ entryPoints: [path.join(ROOT, SOURCE)], outfile, bundle: true, platform: 'node' });
const json = JSON.stringify(require(outfile).DEFAULT_WORDING, null, 2).replace(/^/gm, '    ');

writeFileSync(
    path.join(ROOT, 'modules/sotto-dns/ios/Core/DefaultWording.swift'),
    `${HEADER}\n\nlet defaultWordingJson = """\n${json}\n    """\n`,
);
writeFileSync(
    path.join(ROOT, 'modules/sotto-dns/android/src/main/java/expo/modules/sottodns/core/DefaultWording.kt'),
    `package expo.modules.sottodns.core\n\n${HEADER}\n\ninternal const val DEFAULT_WORDING_JSON = """\n${json}\n    """\n`,
);
