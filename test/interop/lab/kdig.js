import { peerOf } from '~/dns/resolver';

import { LOOPBACK } from './loopback';
import { run } from './programs';

/** @typedef {{ rcode: string, flags: string, answers: import('~/dns/codec/decode').DnsRecord[], ms: number }} KdigReply */

function parseReply(printed) {
    const section = /;; ANSWER SECTION:\n(.*?)\n\n/s.exec(printed)?.[1] ?? '';
    const rows = [...section.matchAll(/^(\S+)\s+(\d+)\s+IN\s+(\S+)\s+(.*)$/gm)];
    return {
        rcode: /status: (\w+)/.exec(printed)[1],
        flags: /;; Flags: ([a-z ]*);/.exec(printed)[1],
        answers: rows.map(([, name, ttl, type, text]) => ({
            name,
            ttl: Number(ttl),
            type,
            text: text.trim(),
        })),
        ms: Number(/ in ([\d.]+) ms/.exec(printed)[1]),
    };
}

/**
 * Asks a loopback port each `[name, type]` in turn, on one connection.
 *
 * @returns {Promise<KdigReply[]>}
 */
export async function kdig(port, questions, options = []) {
    const printed = await run('kdig', [
        `@${LOOPBACK}`,
        '-p',
        port,
        '+keepopen',
        '+noidn',
        '+retry=0',
        ...options,
        ...questions.flat(),
    ]);
    return printed.split('->>HEADER<<-').slice(1).map(parseReply);
}

/** The options that have kdig speak an endpoint's protocol and check its certificate. */
export function optionsFor(endpoint, caFile) {
    const tls = [`+tls-ca=${caFile}`, `+tls-hostname=${peerOf(endpoint).host}`];
    return endpoint.protocol === 'doh' ? [...tls, `+https=${new URL(endpoint.url).pathname}`] : tls;
}
