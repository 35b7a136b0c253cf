import { withDeadline } from '../deadline';
import { Failure } from '../failure';

const firstWord = bytes => (bytes[0] << 8) | bytes[1];

function concat(head, tail) {
    const bytes = new Uint8Array(head.length + tail.length);
    bytes.set(head);
    bytes.set(tail, head.length);
    return bytes;
}

/**
 * DNS over a TCP or TLS stream: each message follows its 16-bit length, and reads split and join messages as they please.
 *
 * @param {import('~/services/transport').Stream} stream
 */
export function frameMessages(stream) {
    let unread = new Uint8Array(0);

    async function take(count, limits) {
        while (unread.length < count) {
            const chunk = await stream.read(limits);
            if (!chunk) throw new Failure('refused', 'The server closed the connection without answering.');
            unread = concat(unread, chunk);
        }
        const bytes = unread.subarray(0, count);
        unread = unread.subarray(count);
        return bytes;
    }

    async function exchange(query, limits) {
        await stream.write(concat([query.length >> 8, query.length & 0xff], query), limits);
        for (;;) {
            const message = await take(firstWord(await take(2, limits)), limits);
            // One that is too short to have an id is the codec's to refuse.
            if (message.length < 2 || firstWord(message) === firstWord(query)) return message;
        }
    }

    return {
        /** Sends a query, and returns the first message that has its id. One exchange at a time. */
        exchange: (query, limits) => withDeadline(limits, shared => exchange(query, shared)),
        close: () => stream.close(),
    };
}
