import packet from 'dns-packet';
import fc from 'fast-check';
import ipaddr from 'ipaddr.js';

import { decodeMessage, DnsFormatError } from '..';
import { DNS_REPLIES } from '../../../../test/fixtures/dnsReplies';

const fromHex = hex => Uint8Array.from(Buffer.from(hex.replaceAll(' ', ''), 'hex'));
const word = value => value.toString(16).padStart(4, '0');

/** A reply about `a.`, whose name is at offset 12 and whose answers start at 19. */
const replyWith = (records, count = 1) => fromHex(`0001 8180 0001 ${word(count)} 0000 0000 016100 0001 0001 ${records}`);
const record = (type, data, owner = 'c00c') => `${owner} ${word(type)} 0001 0000003c ${word(fromHex(data).length)} ${data}`;

describe('replies from real servers', () => {
    const GENERIC = expect.stringMatching(/^\\# \d+ ([0-9A-F]{2})+$/);
    const expected = records =>
        records.map(each => (['RRSIG', 'NSEC'].includes(each.type) ? { ...each, text: GENERIC } : each));

    test('there are 72', () => expect(DNS_REPLIES).toHaveLength(72));

    test.each(DNS_REPLIES)(
        '$case reads as dig reads it',
        ({ bytes, qname, qtype, rcode, flags, answers, authority, ede }) => {
            expect(decodeMessage(bytes)).toEqual({
                id: Buffer.from(bytes).readUInt16BE(),
                rcode,
                flags,
                questions: [{ name: qname, type: qtype }],
                answers: expected(answers),
                authority: expected(authority),
                ede,
            });
        },
    );
});

describe('what those replies lack', () => {
    test.each([
        ['SVCB', record(64, '0001 016200 0007 0008 2f717b3f646e737d'), '1 b. dohpath="/q{?dns}"'],
        ['HTTPS', record(65, '0001 00 029b 0000'), '1 . key667'],
        ['CAA', record(257, '00 02 610a 62'), '0 a\\010 "b"'],
        ['CNAME', record(5, '0162 c00c'), 'b.a.'],
        ['DS', record(43, '3039 0d 02 0abc'), '12345 13 2 0ABC'],
        ['DNSKEY', record(48, '0101 03 0d 010203ff'), '257 3 13 AQID/w=='],
        ['TLSA', record(52, '03 01 01 0abc'), '3 1 1 0ABC'],
        ['SSHFP', record(44, '04 02 0abc'), '4 2 0ABC'],
        ['NAPTR', record(35, '0064 000a 0153 03534950 00 016200'), '100 10 "S" "SIP" "" b.'],
        ['NULL', record(10, '0abc'), '\\# 2 0ABC'],
    ])('%s data', (type, hex, text) => {
        expect(decodeMessage(replyWith(hex)).answers).toEqual([{ name: 'a.', ttl: 60, type, text }]);
    });

    test('bytes after the message are ignored', () => {
        const answer = record(1, '01020304');
        expect(decodeMessage(replyWith(`${answer} 00000000`))).toEqual(decodeMessage(replyWith(answer)));
    });

    test('every pattern of zero groups in an IPv6 address is shortened as ipaddr.js shortens it', () => {
        for (let pattern = 0; pattern < 256; pattern++) {
            const groups = Array.from({ length: 8 }, (_, index) => ((pattern >> index) & 1) * 0xab0);
            const [{ text }] = decodeMessage(replyWith(record(28, groups.map(word).join('')))).answers;
            expect(text).toBe(new ipaddr.IPv6(groups).toRFC5952String());
        }
    });

    const withOpt = opt =>
        decodeMessage(packet.encode({ type: 'response', additionals: [{ type: 'OPT', name: '.', ...opt }] }));

    test('EDNS extends the rcode', () => {
        expect(withOpt({ extendedRcode: 1 }).rcode).toBe('BADVERS');
        expect(withOpt({ extendedRcode: 200 }).rcode).toBe('RCODE3200');
    });

    test('several extended errors, among other options, in UTF-8', () => {
        const error = (code, text) => ({ code: 15, data: Buffer.concat([Buffer.of(0, code), Buffer.from(text)]) });
        const options = [error(17, 'gefiltert: Glücksspiel\0'), { code: 3, data: Buffer.from('ns1') }, error(3, '')];
        expect(withOpt({ options }).ede).toEqual([
            { code: 17, text: 'gefiltert: Glücksspiel' },
            { code: 3, text: '' },
        ]);
    });

    test('a record as large as a message can hold', () => {
        const [{ text }] = decodeMessage(replyWith(record(257, `00 0161 ${'62'.repeat(65000)}`))).answers;
        expect(text).toBe(`0 a "${'b'.repeat(65000)}"`);
    });
});

describe('malformed messages', () => {
    const pointerChain = Array.from({ length: 200 }, (_, index) => word(0xc000 + (index ? 29 + 2 * index : 12))).join('');

    test.each([
        ['no bytes', fromHex(''), 'cut short'],
        ['a pointer to itself', replyWith(record(1, '01020304', 'c013')), 'loop'],
        ['a pointer forward', replyWith(record(1, '01020304', 'c015')), 'lead forward'],
        ['a loop through a label', replyWith(record(1, '01020304', '0161 c013')), 'too long'],
        [
            'a chain of 200 pointers',
            replyWith(record(65280, pointerChain) + record(1, '01020304', word(0xc000 + 429)), 2),
            'loop',
        ],
        ['a label of 64 bytes', replyWith(record(5, `40${'61'.repeat(64)}00`)), 'too long'],
        ['a name of 256 bytes', replyWith(record(5, `${'0161'.repeat(126)}02616100`)), 'too long'],
        ['an address of three bytes', replyWith(record(1, '010203') + record(1, '01020304'), 2), 'cut short'],
        ['an address of five bytes', replyWith(record(1, '0102030405')), 'longer than its type allows'],
        ['a name that runs out of its record', replyWith(record(5, '0161') + record(1, '01020304'), 2), 'cut short'],
        ['a string that runs out of its record', replyWith(record(16, '0561') + record(1, '01020304'), 2), 'cut short'],
        ['too high a count', replyWith(record(1, '01020304'), 65535), 'missing'],
    ])('%s', (_, bytes, reason) => {
        expect(() => decodeMessage(bytes)).toThrow(DnsFormatError);
        expect(() => decodeMessage(bytes)).toThrow(reason);
    });

    const anyReply = fc.constantFrom(...DNS_REPLIES.map(({ bytes }) => bytes));

    test('a reply that is cut anywhere', () => {
        const property = fc.property(anyReply, fc.nat(), (bytes, at) => {
            expect(() => decodeMessage(bytes.subarray(0, at % bytes.length))).toThrow(DnsFormatError);
        });
        fc.assert(property, { seed: 1, numRuns: 1000 });
    });

    test('a mutated reply decodes to printable text, or throws the codec’s own error', () => {
        const byte = fc.oneof(fc.nat(255), fc.constantFrom(0, 0x0c, 0x3f, 0x40, 0xc0, 0xff));
        const edit = fc.record({
            at: fc.nat(),
            added: fc.array(byte, { maxLength: 2 }),
            shift: fc.constantFrom(0, 0, 0, 1, -1),
        });
        const outcomes = new Set();
        const property = fc.property(anyReply, fc.array(edit, { minLength: 1, maxLength: 4 }), (original, edits) => {
            const bytes = [...original];
            edits.forEach(({ at, added, shift }) => bytes.splice(at % bytes.length, added.length + shift, ...added));
            try {
                const { answers, authority } = decodeMessage(Uint8Array.from(bytes));
                outcomes.add('decoded');
                return [...answers, ...authority].every(({ name, text }) => /^[ -~]+$/.test(name + text));
            } catch (error) {
                outcomes.add('refused');
                return error instanceof DnsFormatError;
            }
        });
        fc.assert(property, { seed: 1, numRuns: 20000 });
        expect(outcomes).toEqual(new Set(['decoded', 'refused']));
    });
});
