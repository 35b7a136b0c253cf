// Writes PRIVACY_POLICY.md from the text that the app shows.
const { writeFileSync } = require('node:fs');
const path = require('node:path');
const { format } = require('prettier');

const ROOT = path.join(__dirname, '../..');
const SOURCE = 'src/pages/settings/privacyPolicyText.json';

const { title, lead, sections } = require(path.join(ROOT, SOURCE));
const blocks = [
    `<!-- Written by \`npm run policy\` from ${SOURCE}. Do not edit it by hand. -->`,
    `# ${title}`,
    lead,
    ...sections.flatMap(section => [`## ${section.title}`, ...section.paragraphs]),
];

format(blocks.join('\n\n'), { parser: 'markdown', proseWrap: 'always', printWidth: 125 }).then(markdown =>
    writeFileSync(path.join(ROOT, 'PRIVACY_POLICY.md'), markdown),
);
