import { decodeMessage } from '~/dns/codec';

import { phone } from './phone';

describe('the system resolver’s records', () => {
    const record = (type, data) => ({ type, data: Buffer.from(data, 'latin1').toString('base64') });
    const CNAME = record(5, '\x03dot\x00');
    const ABSENT = null;

    const gather = (type, records) =>
        phone.read('gather', JSON.stringify({ name: 'example.com', type, timeoutMs: 1 }), JSON.stringify(records));

    test.each([
        ['A', [record(1, '\xc0\x00\x02\x01'), record(1, '\xc0\x00\x02\x02')], ['A 192.0.2.1', 'A 192.0.2.2']],
        ['TXT', [CNAME, record(16, '\x03d"h\x01\xff')], ['CNAME dot.', 'TXT "d\\"h" "\\255"']],
        ['TXT', [CNAME, ABSENT], ['CNAME dot.']],
        ['A', [ABSENT], []],
    ])('make a reply to %s that the app’s codec reads (%#)', async (type, records, expected) => {
        const { rcode, answers } = decodeMessage(Buffer.from((await gather(type, records)).reply, 'base64'));
        expect([rcode, ...answers.map(answer => `${answer.type} ${answer.text}`)]).toEqual(['NOERROR', ...expected]);
    });

    test('are no answer while there is only a CNAME', async () => {
        expect(await gather('A', [CNAME])).toBeNull();
    });
});

describe('iCloud’s quota', () => {
    const keys = count => Object.fromEntries(Array.from({ length: count }, (_, index) => [`k${index}`, '']));
    const nearlyFull = { a: 'é'.repeat(499_990) };

    test.each([
        ['the 1024th key', true, keys(1023), 'new', ''],
        ['the 1025th key', false, keys(1024), 'new', ''],
        ['a change to one of 1024 keys', true, keys(1024), 'k0', 'x'],
        ['a value that passes a megabyte, counted in bytes', false, nearlyFull, 'b', 'x'.repeat(20)],
        ['a tombstone in place of a large value', true, nearlyFull, 'a', 'x'.repeat(20)],
    ])('has room for %s: %s', async (_, room, entries, key, value) => {
        expect(await phone.read('hasRoom', JSON.stringify(entries), key, value)).toBe(room);
    });
});
