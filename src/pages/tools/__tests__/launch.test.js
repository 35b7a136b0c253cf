const HEAVY = ['axios', 'tldts-icann', '@peculiar/asn1-schema', '@peculiar/asn1-x509'];

test('the screens load without the tools’ heavy libraries, and a tool brings in only its own', () => {
    const evaluated = [];
    HEAVY.forEach(name => jest.doMock(name, () => void evaluated.push(name)));

    require('../routes');
    expect(evaluated).toEqual([]);

    require('~/tools/table').TOOLS.whois.load();
    expect(evaluated).toEqual(['tldts-icann']);
});
