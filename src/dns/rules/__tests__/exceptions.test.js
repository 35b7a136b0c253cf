import hash from '@emotion/hash';

import { ExceptedDomain, validate } from '../../schema';
import { readSetupText } from '../../sharing/setupText';
import { CHECK_NAMES } from '../../status/systemLookup';
import { CARRIER_DOMAINS, LOCAL_DOMAINS } from '../exceptions';

const errorOf = domain => validate(ExceptedDomain, domain).error;

test.each(['com', 'net', 'uk', 'co.uk', 'xn--p1ai', 'za', 'ck', 'co.ck', 'kawasaki.jp', 'arpa', 'in-addr.arpa'])(
    'the public suffix %s is refused',
    domain => expect(errorOf(domain)).toMatch(`“${domain}” would expose every site`),
);

test.each(['root-servers.net', ...CHECK_NAMES])('%s is refused, since the check asks for it', domain => {
    expect(errorOf(domain)).toMatch('to check that lookups are encrypted');
});

test.each([
    ...CARRIER_DOMAINS,
    ...LOCAL_DOMAINS,
    'corp',
    'fritz.box',
    'bbc.co.uk',
    'shop.example.com',
    'myexample.com',
    'a_b.org',
])('%s can be excepted', domain => expect(errorOf(domain)).toBeUndefined());

test('an imported set-up cannot bring in what the form refuses', () => {
    function importing(domain) {
        const json = JSON.stringify({
            resolvers: [],
            rules: { ruleMode: 'always', includeSsids: [], excludeSsids: [] },
            exceptions: { exceptCarrier: true, exceptLocal: false, exceptedDomains: [domain] },
        });
        return readSetupText(`BEGIN SOTTO V1 SETUP ${btoa(`${hash(json)} ${json}`)} END SOTTO SETUP`);
    }
    expect(importing('bank.example').setup.exceptions.exceptedDomains).toEqual(['bank.example']);
    expect(importing('co.uk').error).toMatch('not valid');
    expect(importing('example.com').error).toMatch('not valid');
});

test('settings with no exceptions of the user’s own are read without the public suffix list', () => {
    jest.isolateModules(() => {
        const load = jest.fn(() => jest.requireActual('tldts-icann'));
        jest.doMock('tldts-icann', load);
        const schema = require('../../schema');

        schema.validate(schema.Settings, { exceptCarrier: true, exceptLocal: true, exceptedDomains: [] });
        expect(load).not.toHaveBeenCalled();
        schema.validate(schema.Settings, { exceptedDomains: ['bank.example'] });
        expect(load).toHaveBeenCalled();
    });
});
