import packet from 'dns-packet';

import { sleep, withDeadline } from '~/dns/deadline';
import { Failure } from '~/dns/failure';

/** The reply to an encoded query, written by dns-packet. `fields` replaces any of its parts. */
export function replyTo(query, fields) {
    const { id, questions } = packet.decode(Buffer.from(query));
    const answers = [{ name: questions[0].name, type: 'A', data: '192.0.2.1' }];
    return Uint8Array.from(packet.encode({ type: 'response', id, questions, answers, ...fields }));
}

export const framed = message => Uint8Array.of(message.length >> 8, message.length, ...message);

export const dohResponse = (body, fields) => ({
    status: 200,
    headers: [['content-type', 'application/dns-message']],
    body,
    truncated: false,
    ...fields,
});

/** What a call does when nothing ever comes back. */
export const silence = limits => withDeadline(limits, () => new Promise(() => {}));

/** A stream that hands out, one a read, the chunks that `respond` gives for each query. Null closes; an error fails. */
export function scriptedStream(respond = query => [framed(replyTo(query))]) {
    const chunks = [];
    return {
        write: jest.fn(async bytes => void chunks.push(...respond(bytes.subarray(2)))),
        async read(limits) {
            const chunk = chunks.length > 0 ? chunks.shift() : await silence(limits);
            if (chunk instanceof Error) throw chunk;
            return chunk;
        },
        close: jest.fn(),
    };
}

/**
 * A transport of Jest mocks, for misbehaviour that the simulated internet does not have. Each call is answered after 10 ms,
 * unless `failures` maps its address (or 'by name', for a call with none) to 'silent' or to a Failure's code.
 */
export function scriptedTransport({ dialsHttps = true, failures = {} } = {}) {
    const answering = answer =>
        jest.fn(async options => {
            const failure = failures[options.address ?? 'by name'];
            await (failure === 'silent' ? silence(options) : sleep(10, options.signal));
            if (failure) throw new Failure(failure);
            return answer(options);
        });
    return {
        dialsHttps,
        request: answering(({ body }) => dohResponse(replyTo(body))),
        connect: answering(() => scriptedStream()),
        exchange: answering(({ body }) => replyTo(body)),
    };
}

export const addressesOf = mock => mock.mock.calls.map(([{ address }]) => address);

/** Runs Jest's fake timers until the promise settles. Gives its `value` or `error`, and the `ms` that it took. */
export async function outcomeOf(promise) {
    const startedAt = Date.now();
    let outcome;
    promise.then(
        value => (outcome = { value }),
        error => (outcome = { error }),
    );
    await jest.advanceTimersByTimeAsync(0);
    while (!outcome) await jest.advanceTimersToNextTimerAsync();
    return { ...outcome, ms: Date.now() - startedAt };
}
