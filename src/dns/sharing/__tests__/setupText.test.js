import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { DEFAULT_SETTINGS } from '../../schema';
import { readSetupText, writeSetupText } from '../setupText';

// The fixture is a text that someone may have kept. It never changes: a new format adds its own.
const TEXT = readFileSync(join(__dirname, '../../../../test/fixtures/setupFormat1.txt'), 'utf8');

const SETUP = {
    resolvers: [
        {
            name: 'Kim’s "tablet" 🏠',
            protocol: 'doh',
            url: 'https://dns.example.net/Ab12Cd/Kid_Tablet?k=*1*',
            bootstrapIps: ['192.0.2.53', '2001:db8::53'],
            filtering: 'family',
        },
        { name: 'Home lab', protocol: 'dot', serverName: 'lab.example.org', port: 8853, bootstrapIps: [], filtering: 'ads' },
    ],
    rules: { ruleMode: 'ssids', includeSsids: ['Café  Aroma', 'Up, Stairs'], excludeSsids: ['Cafe '] },
    exceptions: { exceptCarrier: false, exceptLocal: true, exceptedDomains: ['nas.example.org'] },
};

const textOf = ({ resolvers, rules, exceptions }) =>
    writeSetupText({ resolvers, settings: { ...DEFAULT_SETTINGS, ...rules, ...exceptions }, takesExceptions: true });

test('a set-up reads back as it was written, and so does the text of format 1', () => {
    expect([textOf(SETUP), TEXT].map(readSetupText)).toEqual([{ setup: SETUP }, { setup: SETUP }]);
});

test('the largest set-up that a phone can hold is under the limit', () => {
    const listOf = (length, make) => Array.from({ length }, (_, index) => make(String(index)));
    const names = listOf(100, index => index.padEnd(32, '\u0001'));
    const setup = {
        resolvers: listOf(200, index => ({
            ...SETUP.resolvers[0],
            name: '🏠'.repeat(40),
            url: `https://dns.example.net/${index}`.padEnd(2048, 'x'),
            bootstrapIps: listOf(8, last => `2001:db8:aaaa:bbbb:cccc:dddd:eeee:fff${last}`),
        })),
        rules: { ruleMode: 'always', includeSsids: names, excludeSsids: names },
        exceptions: { ...SETUP.exceptions, exceptedDomains: listOf(100, index => `${'abcd.'.repeat(49)}x${index}.org`) },
    };
    expect(readSetupText(textOf(setup))).toEqual({ setup });
});

test.each([
    ['given Windows line ends', text => text.replace(/\n/g, '\r\n')],
    ['joined into one line', text => text.replace(/\n/g, ' ')],
    ['wrapped in mid-word', text => text.replace(/.{17}/g, '$&\n')],
    [
        'quoted twice in a reply',
        text => `Thanks!\n\nOn Monday, Kim wrote:\n${text.replace(/^/gm, '> > ')}\n-- \nSent from my phone`,
    ],
    ['given soft line breaks', text => text.replace(/.{30}/g, '$&=\r\n')],
    ['given hard spaces and invisible breaks', text => text.replace(/ /g, '\u00a0').replace(/\w{10}/g, '$&\u200b\u00ad')],
    ['put in a code block, with bold markers', text => `\`\`\`\n${text.replace(/^.* SETUP$/gm, '*$&*')}\`\`\``],
    ['made full-width', text => text.replace(/[!-~]/g, letter => String.fromCharCode(letter.charCodeAt(0) + 0xfee0))],
    ['pasted twice', text => text + text],
    ['pasted below the end of another', text => text.slice(-200) + text],
    ['given symbols that Unicode would spell out', text => text.replace(/\n/g, '™\n')],
])('a text that was %s gives the same set-up', (_, change) => {
    expect(readSetupText(change(TEXT))).toEqual({ setup: SETUP });
});

test.each([
    ['no set-up', 'https://dns.example.net/dns-query'],
    ['start of the set-up is cut off', TEXT.slice(-200)],
    ['more than one set-up', TEXT + textOf({ ...SETUP, resolvers: [] })],
    ['more than one set-up', TEXT + TEXT.slice(0, -200)],
    ['end of the set-up is cut off', TEXT.slice(0, -200) + TEXT],
    ['end of the set-up is cut off', 'BEGIN SOTTO V1 SETUP\n'.repeat(47_000)],
    ['more than one set-up', TEXT.replace('V1', 'V2') + TEXT],
    ['newer Sotto', TEXT.replace('V1', 'V2')],
    ['lost or changed', TEXT.replace(/\n\S{64}\n/, '\n')],
    ['lost or changed', TEXT.replace(/\n\S{64}\n/, '$&[10:32] Kim: ')],
    ['lost or changed', TEXT.toUpperCase()],
    ['lost or changed', 'BEGIN SOTTO V1 SETUP END SOTTO SETUP'],
    ['over 1 MB', TEXT + 'é'.repeat(500_000)],
])('a text is refused with the cause: %s (%#)', (cause, text) => {
    expect(readSetupText(text)).toEqual({ error: expect.stringContaining(cause) });
});

test('a text that is cut off anywhere, or has lost any one character of its data, is refused', () => {
    const [start, end] = [TEXT.indexOf('SETUP\n') + 'SETUP\n'.length, TEXT.indexOf('\nEND')];
    for (let at = start; at < end; at++) {
        expect(readSetupText(TEXT.slice(0, at)).error).toContain('end of the set-up is cut off');
        if (TEXT[at] !== '\n')
            expect(readSetupText(TEXT.slice(0, at) + TEXT.slice(at + 1)).error).toContain('lost or changed');
    }
});
