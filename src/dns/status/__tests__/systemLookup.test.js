import { playUntil } from '../../../../test/support/clock';
import { sleep } from '../../deadline';
import { Failure } from '../../failure';
import { CHECK_NAMES, lookUpThroughSystem } from '../systemLookup';

const ALL_CACHED = CHECK_NAMES.map(() => 'cached');

beforeEach(() => jest.useFakeTimers());

/** Each reply is a transport, 'empty' or 'timeout'. */
async function lookUp(
    replies,
    { last = null, justChanged = false, delayMs = 10, signal = new AbortController().signal } = {},
) {
    const asked = [];
    async function lookup({ name, type }) {
        const reply = replies[asked.push(`${name} ${type}`) - 1];
        await sleep(delayMs);
        if (reply === 'timeout') throw new Failure('timeout');
        return reply === 'empty' ? { answers: [], transport: 'unknown' } : { answers: [{ type: 'A' }], transport: reply };
    }
    let stored = last;
    const evidence = { read: async () => stored, write: value => (stored = value) };
    const fact = await playUntil(
        lookUpThroughSystem({ transport: { lookup }, evidence, justChanged, signal, random: { uuid: () => 'made-up' } }),
    );
    expect(asked).toHaveLength(replies.length);
    return { fact, stored, asked };
}

test.each([
    ['a fresh answer counts, and replaces the last', ['encrypted'], { last: 'plain' }, { lookup: 'encrypted' }, 'encrypted'],
    [
        'an empty answer is a failure, and voids the last result',
        ['empty'],
        { last: 'encrypted' },
        { lookup: 'failed' },
        null,
    ],
    ['so is no answer', ['timeout'], {}, { lookup: 'failed' }, null],
    ['a cached answer leads to the next name', ['cached', 'cached', 'cached', 'plain'], {}, { lookup: 'plain' }, 'plain'],
    ['cached answers alone are no evidence', [...ALL_CACHED, 'empty'], {}, { lookup: 'cached' }, null],
    [
        'they cannot clear a plain result',
        [...ALL_CACHED, 'empty'],
        { last: 'plain' },
        { lookup: 'plain', remembered: true },
        'plain',
    ],
    [
        'a routine check spares the long-lived names',
        ['cached', 'cached', 'empty'],
        { last: 'unknown' },
        { lookup: 'unknown', remembered: true },
        'unknown',
    ],
    [
        'a check after a change does not',
        ['cached', 'cached', 'unknown'],
        { last: 'encrypted', justChanged: true },
        { lookup: 'unknown' },
        'unknown',
    ],
    [
        'cached answers do not hide a dead resolver',
        ['cached', 'cached', 'timeout'],
        { last: 'encrypted' },
        { lookup: 'failed' },
        null,
    ],
    [
        'the OS gets a moment after a change',
        ['plain', 'empty', 'encrypted'],
        { justChanged: true },
        { lookup: 'encrypted' },
        'encrypted',
    ],
    ['and no more than a moment', ['empty', 'empty', 'empty', 'empty'], { justChanged: true }, { lookup: 'failed' }, null],
    [
        'a slow plain answer from before the switch is asked for again',
        ['plain', 'encrypted'],
        { justChanged: true, delayMs: 2000 },
        { lookup: 'encrypted' },
        'encrypted',
    ],
    [
        'a retry from the cache clears nothing',
        ['plain', ...ALL_CACHED],
        { justChanged: true, delayMs: 200 },
        { lookup: 'plain' },
        'plain',
    ],
    [
        'a slow failure is not waited for twice',
        ['timeout'],
        { justChanged: true, delayMs: 6000 },
        { lookup: 'failed' },
        null,
    ],
    [
        'a check that was cancelled stores nothing',
        ['timeout'],
        { last: 'encrypted', justChanged: true, signal: AbortSignal.abort() },
        { lookup: 'failed' },
        'encrypted',
    ],
])('%s', async (_, replies, options, fact, stored) => {
    const outcome = await lookUp(replies, options);
    expect([outcome.fact, outcome.stored]).toEqual([fact, stored]);
});

test('it asks only for names that say nothing about the user', async () => {
    const { asked } = await lookUp([...ALL_CACHED, 'empty']);
    expect(asked.slice(0, 3)).toEqual(['example.com A', 'www.example.com A', 'a.root-servers.net A']);
    expect(asked.slice(-2)).toEqual(['m.root-servers.net A', 'made-up.example.com A']);
});

test('a bug is not taken for a failed lookup', async () => {
    await expect(lookUpThroughSystem({ transport: {} })).rejects.toThrow('transport.lookup is not a function');
});
