import { parseHostname } from '~/dns/input/hostname';

import { HOSTS } from '../hosts';
import { MAX_BODY_BYTES, tooLarge, unusable } from './failures';

const PORT = 43;

/** Registries that give a bare name less than the whole record, or not in English. */
const QUERIES = new Map([
    ['de', name => `-T dn,ace ${name}`],
    ['jp', name => `${name}/e`],
]);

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
    if (reply.trim() === '') throw unusable('It closed the connection without answering.');
    return parseHostname(/^(?:whois|refer):[ \t]*(\S+)/im.exec(reply)?.[1] ?? '');
}

export const askWhoisServer = (context, server, name) => ask(context, server, QUERIES.get(tldOf(name))?.(name) ?? name);
