import { parseResolverAddress } from '../input/address';
import { PRESETS } from '../presets';
import { addressOf, endpointFor, hasFilter, hasKnownProvider, unsupportedReason } from '../resolver';

const BOTH = ['doh', 'dot'];
const DOT_ONLY = ['dot'];

const custom = address => ({ id: 'a', name: 'Mine', isPreset: false, filtering: 'none', ...parseResolverAddress(address) });
const hosted = custom('https://dns.nextdns.io/ab12cd');
const selfHosted = custom('https://dns.example.net/dns-query');

test.each([
    ['a preset follows the choice', PRESETS[0], { presetProtocol: 'dot' }, BOTH, 'one.one.one.one'],
    ['a preset ignores a choice that the phone lacks', PRESETS[0], { presetProtocol: 'doh' }, DOT_ONLY, 'one.one.one.one'],
    ['a custom resolver ignores the choice for presets', hosted, { presetProtocol: 'dot' }, BOTH, hosted.url],
    ['a hosted filter follows its own choice', hosted, { protocolChoices: { a: 'dot' } }, BOTH, 'ab12cd.dns.nextdns.io'],
    ['a hosted filter is derived for the phone', hosted, {}, DOT_ONLY, 'ab12cd.dns.nextdns.io'],
    ['another server keeps its address', selfHosted, { protocolChoices: { a: 'dot' } }, DOT_ONLY, selfHosted.url],
])('endpointFor: %s', (_, resolver, settings, protocols, address) => {
    expect(addressOf(endpointFor(resolver, settings, protocols))).toBe(address);
});

test('a resolver is unsupported only if no usable endpoint can be derived', () => {
    expect(unsupportedReason(PRESETS[0], DOT_ONLY)).toBeNull();
    expect(unsupportedReason(hosted, DOT_ONLY)).toBeNull();
    expect(unsupportedReason(selfHosted, DOT_ONLY)).toMatch('Mine uses DoH');
    expect(unsupportedReason(custom('dot.example.org:8853'), BOTH)).toMatch('port 8853');
});

test('presets and hosted filters are public', () => {
    expect([PRESETS[0], hosted, selfHosted].map(hasKnownProvider)).toEqual([true, true, false]);
});

test('a hosted profile counts as a filter, whatever its label', () => {
    expect([hosted, PRESETS[1], { ...selfHosted, filtering: 'ads' }].every(hasFilter)).toBe(true);
    expect([selfHosted, PRESETS[4], custom('dns.nextdns.io'), custom('p0.freedns.controld.com')].some(hasFilter)).toBe(
        false,
    );
});
