import { presetNamed } from '../../../test/support/toolbox';
import { isBlocked } from '../blocking';

const CUSTOM = { isPreset: false, filtering: 'none' };

const reply = fields => ({ rcode: 'NOERROR', flags: ['qr', 'rd', 'ra'], answers: [], authority: [], ede: [], ...fields });
const address = (text, name = 'a.example.') => reply({ answers: [{ name, type: text.includes(':') ? 'AAAA' : 'A', text }] });
const denial = (...flags) => reply({ rcode: 'NXDOMAIN', flags });

test.each([
    ['the zero address', 'AdGuard DNS', true, address('0.0.0.0')],
    ['the zero address', 'a custom resolver', true, address('::')],
    ['the zero address', 'Cloudflare', false, address('0.0.0.0')],
    ['the zero address', 'Quad9', false, address('0.0.0.0')],
    ['a bare NXDOMAIN', 'Quad9', true, denial('qr', 'rd')],
    ['a bare NXDOMAIN', 'Control D', false, denial('qr', 'rd')],
    ['an NXDOMAIN with AA and no SOA', 'Quad9', false, denial('qr', 'aa', 'rd')],
    ['an NXDOMAIN with AA and no SOA', 'a custom resolver', false, denial('qr', 'aa', 'rd')],
    ['an NXDOMAIN with RA', 'a custom resolver', false, denial('qr', 'rd', 'ra')],
    ['OpenDNS’s block page', 'a custom resolver', true, address('146.112.61.106')],
    ['OpenDNS’s block page as IPv6', 'a custom resolver', true, address('::ffff:146.112.61.104')],
    ['that page’s own name', 'a custom resolver', false, address('146.112.61.106', 'hit-adult.opendns.com.')],
    ['the extended error "censored"', 'Cloudflare', true, reply({ rcode: 'REFUSED', ede: [{ code: 16 }] })],
    ['a DNSSEC failure', 'Quad9', false, reply({ rcode: 'SERVFAIL', ede: [{ code: 6 }] })],
    ['an empty answer from the system', 'Quad9', false, { answers: [], transport: 'encrypted' }],
])('whether %s from %s is a block: %s', (_, resolver, expected, message) => {
    expect(isBlocked(message, presetNamed(resolver) ?? CUSTOM)).toBe(expected);
});
