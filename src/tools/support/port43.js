import { parseHostname } from '~/dns/input/hostname';

import { HOSTS } from '../hosts';
import { MAX_BODY_BYTES, tooLarge } from './failures';

const PORT = 43;

/** Registries that give a bare name less than the whole record, or not in English. */
const QUERIES = new Map([
    ['de', name => `-T dn,ace ${name}`],
    ['jp', name => `${name}/e`],
]);

// WHOIS has no status codes. These match at the start of a line only, so that the terms of use cannot set them off.
const NO_RECORD =
    /^[% \t]*(status:[ \t]*(free|available)\b|no (match|entries found|data found)|(domain( \S+)? )?not found)/im;
const THROTTLED =
    /^[% \t]*(error\b.*limit (reached|exceeded)|(whois |query |rate )+limit exceeded|too many (requests|queries))/im;

/** One WHOIS exchange (RFC 3912): a line out, and text back until the server hangs up. */
async function ask({ transport, timeLeft }, host, query) {
    const stream = await transport.connect({ host, port: PORT, tls: false, ...timeLeft() });
    try {
        await stream.write(new TextEncoder().encode(`${query}\r\n`), timeLeft());
        const reply = new Uint8Array(MAX_BODY_BYTES);
        let length = 0;
        for (let chunk; (chunk = await stream.read(timeLeft())); length += chunk.length) {
            if (length + chunk.length > reply.length) throw tooLarge();
            reply.set(chunk, length);
        }
        return new TextDecoder().decode(reply.subarray(0, length));
    } finally {
        stream.close();
    }
}

export const tldOf = name => name.split('.').at(-1);

/** The WHOIS server that IANA lists for the name's top-level domain, or null. IANA is not told the name. */
export async function findWhoisServer(context, name) {
    const reply = await ask(context, HOSTS.whoisDirectory.host, tldOf(name));
    return parseHostname(/^(?:whois|refer):[ \t]*(\S+)/im.exec(reply)?.[1] ?? '');
}

export const askWhoisServer = (context, server, name) => ask(context, server, QUERIES.get(tldOf(name))?.(name) ?? name);

/** @returns {'empty' | 'throttled' | 'no_record' | 'other'} */
export function classifyWhoisReply(text) {
    if (text.trim() === '') return 'empty';
    if (THROTTLED.test(text)) return 'throttled';
    return NO_RECORD.test(text) ? 'no_record' : 'other';
}
