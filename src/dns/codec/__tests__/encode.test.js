import packet from 'dns-packet';
import fc from 'fast-check';

import { decodeMessage, DnsFormatError, encodeQuery, typeCode, typeName } from '..';

// An OPT record, and the head of its one option.
const EMPTY_PADDING_BYTES = 11 + 4;

const readBack = query => packet.decode(Buffer.from(encodeQuery(query)));
const nameOfLength = length => 'a'.repeat(length).replace(/(a{49})a(?=a)/g, '$1.');

test('a query is byte for byte what dns-packet writes', () => {
    const theirs = packet.encode({
        id: 0xbeef,
        flags: packet.RECURSION_DESIRED,
        questions: [{ name: '_sip._tcp.Example.com', type: 'SRV' }],
    });
    expect(Buffer.from(encodeQuery({ id: 0xbeef, name: '_sip._tcp.Example.com', type: 'SRV' }))).toEqual(theirs);
});

test.each([
    ['example.com', 'example.com.'],
    ['example.com.', 'example.com.'],
    ['.', '.'],
    ['*.0/26.example', '*.0/26.example.'],
    ['a\\032b\\.c\\\\.\\100.example', 'a\\032b\\.c\\\\.d.example.'],
])('"%s" is asked as "%s"', (name, asked) => {
    expect(decodeMessage(encodeQuery({ id: 0, name, type: 'HTTPS' })).questions).toEqual([{ name: asked, type: 'HTTPS' }]);
});

test('padding brings a name of any length to the next 128 bytes, with zeros', () => {
    const property = fc.property(fc.integer({ min: 1, max: 253 }), length => {
        const query = { id: 0, name: nameOfLength(length), type: 'A', padded: true };
        const needed = encodeQuery({ ...query, padded: false }).length + EMPTY_PADDING_BYTES;
        expect(encodeQuery(query)).toHaveLength(Math.ceil(needed / 128) * 128);

        const { questions, additionals } = readBack(query);
        expect(questions[0].name).toBe(query.name);
        expect(additionals[0].options).toMatchObject([
            { type: 'PADDING', data: Buffer.alloc(encodeQuery(query).length - needed) },
        ]);
    });
    // At 94, the query fills the block with no zeros at all.
    fc.assert(property, { seed: 1, examples: [[94], [95], [253]] });
});

test.each([
    ['an empty name', '', 'A'],
    ['an empty label', 'a..b', 'A'],
    ['a leading dot', '.a', 'A'],
    ['an escape past 255', 'a\\256.com', 'A'],
    ['a space', 'a b.com', 'A'],
    ['a name that is not ASCII', 'bücher.de', 'A'],
    ['a label of 64 characters', `${'a'.repeat(64)}.com`, 'A'],
    ['a name of 254 characters', nameOfLength(254), 'A'],
    ['an unknown type', 'example.com', 'AAA'],
])('refuses %s', (_, name, type) => {
    expect(() => encodeQuery({ id: 0, name, type })).toThrow(DnsFormatError);
});

test.each([
    ['MX', 15],
    ['TYPE15', 15],
    ['TYPE65535', 65535],
    ['TYPE65536', null],
    ['TYPE0', null],
    ['constructor', null],
])('the type %s has the code %s', (type, code) => expect(typeCode(type)).toBe(code));

test('every code has a name that leads back to it', () => {
    const codes = Array.from({ length: 300 }, (_, index) => index + 1);
    expect(codes.map(typeName).map(typeCode)).toEqual(codes);
});
