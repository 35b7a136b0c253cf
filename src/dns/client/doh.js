import { encodeQuery } from '../codec';
import { countDown } from './countDown';
import { firstToAnswer } from './race';
import { BadReply, mayBeStale, readReply } from './reply';

const MEDIA_TYPE = 'application/dns-message';
const HEADERS = { accept: MEDIA_TYPE, 'content-type': MEDIA_TYPE };
const MAX_MESSAGE_BYTES = 0xffff;

/** Why an HTTP response holds no DNS message, or null if it may. */
function errorIn({ status, headers, truncated }) {
    if (status >= 500) return `The server could not handle the query (HTTP ${status}).`;
    if (status === 429) return 'The server is getting too many queries (HTTP 429). Try again later.';
    if (status >= 400) return `The server turned the query down (HTTP ${status}). Check the resolver’s address.`;
    if (status >= 300) return `The server redirected the query (HTTP ${status}), and Sotto sends it nowhere else.`;

    const contentType = headers.find(([name]) => name === 'content-type')?.[1] ?? '';
    const mediaType = contentType.split(';')[0].trim().toLowerCase();
    if (mediaType === 'text/html') return 'The server sent a web page, not a DNS answer. Check the resolver’s address.';
    return mediaType !== MEDIA_TYPE || truncated ? 'The server sent something other than a DNS answer.' : null;
}

/**
 * DNS over HTTPS (RFC 8484), by POST: the URL reaches the server as it is, and no HTTP cache answers in its place. The
 * transport keeps the connection, and reuses it for as long as the requests name the same address.
 *
 * @returns {import('./encrypted').Client}
 */
export function createDohClient(transport, { url, bootstrapIps }) {
    // Where the address is ignored, a race would only send the same request several times.
    const addresses = transport.dialsHttps ? bootstrapIps : [];
    let kept = null;

    async function ask(address, query, limits) {
        const request = { url, method: 'POST', headers: HEADERS, body: query, maxBytes: MAX_MESSAGE_BYTES, address };
        const response = await transport.request({ ...request, ...limits });
        const error = errorIn(response);
        if (error) throw new BadReply(error);
        const reply = readReply(query, response.body);
        kept ??= { address };
        return reply;
    }

    return {
        async query(name, type, limits) {
            const timeLeft = countDown(limits);
            const query = encodeQuery({ id: 0, name, type, padded: true });
            if (kept) {
                try {
                    return await ask(kept.address, query, timeLeft());
                } catch (error) {
                    kept = null;
                    if (!mayBeStale(error)) throw error;
                }
            }
            return firstToAnswer(addresses, timeLeft(), (address, shared) => ask(address, query, shared));
        },

        close() {
            kept = null;
        },
    };
}
