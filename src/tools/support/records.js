import { queryOnce } from '~/dns/client';
import { isAnswer } from '~/dns/client/reply';
import { PROTOCOL_NAMES } from '~/dns/resolver';

import { fields } from '../report/result';
import { addressesIn, leadsNowhere } from './dns';
import { resolverDown } from './failures';

// Extended DNS Errors (RFC 8914). Only their codes are read, since their text can name the account.
const BLOCKING_CODES = [15, 16, 17];
const DNSSEC_CODES = [6, 7, 8, 9, 10, 11, 12];

const ADGUARD_BLOCK_PAGES = ['94.140.14.33', '94.140.14.35'];

/** The numbers that come before the host in a record's data. */
const LEADING_NUMBERS = { MX: ['Priority'], SRV: ['Priority', 'Weight', 'Port'] };

const hasCode = (reply, codes) => reply.ede.some(({ code }) => codes.includes(code));

function isBlocked(reply) {
    // Quad9's way: unlike a true NXDOMAIN, it cites no zone and does not offer recursion.
    const bareDenial = reply.rcode === 'NXDOMAIN' && reply.authority.length === 0 && !reply.flags.includes('ra');
    const diverted = addressesIn(reply).some(address => leadsNowhere(address) || ADGUARD_BLOCK_PAGES.includes(address));
    return bareDenial || diverted || hasCode(reply, BLOCKING_CODES);
}

/** The summary of a reply that tells more of the resolver than of the name, or null for any other. */
function describeObstacle(reply, { name }) {
    if (isBlocked(reply)) {
        return {
            outcome: 'warn',
            headline: `Blocked by ${name}`,
            detail: 'The resolver’s filter withheld the real answer.',
        };
    }
    if (isAnswer(reply)) return null;
    if (reply.rcode === 'REFUSED') {
        return { outcome: 'fail', headline: `${name} refused the query`, detail: 'It was reached, and answered REFUSED.' };
    }
    const cause = hasCode(reply, DNSSEC_CODES) ? 'could not validate the domain’s DNSSEC' : 'could not look the name up';
    return { outcome: 'fail', headline: 'Server failure', detail: `${name} ${cause} (${reply.rcode}).` };
}

const withoutFinalDot = name => name.replace(/^(\S+)\.$/, '$1');

function recordField({ name, ttl, type, text }) {
    const words = text.split(' ');
    const numbers = (LEADING_NUMBERS[type] ?? []).map(label => `${label} ${words.shift()}`);
    return {
        label: `${type} · ${withoutFinalDot(name)}`,
        value: withoutFinalDot(words.join(' ')),
        note: [...numbers, `TTL ${ttl} s`].join(' · '),
    };
}

/**
 * Asks the active resolver one question, and lists the aliases on the way and the records at the end.
 *
 * @param {(found: { count: number, exists: boolean, aliased: boolean }) => { headline: string, detail?: string }} describe
 *     Words an answer that was neither blocked nor a failure.
 * @returns {Promise<import('../report/result').Result>}
 */
export function listRecords({ transport, resolver, endpoint, timeLeft }, { name, type }, describe) {
    function toResult(reply) {
        const records = reply.answers.filter(record => record.type === type);
        const aliases = reply.answers.filter(record => record.type !== type && /^[CD]NAME$/.test(record.type));
        const summary = describeObstacle(reply, resolver) ?? {
            outcome: records.length > 0 ? 'ok' : 'warn',
            detail: `Answered by ${resolver.name} over ${PROTOCOL_NAMES[endpoint.protocol]}.`,
            ...describe({ count: records.length, exists: reply.rcode === 'NOERROR', aliased: aliases.length > 0 }),
        };
        const sections = [fields('Aliases', aliases.map(recordField)), fields('Answers', records.map(recordField))];
        return { ...summary, sections: sections.filter(({ rows }) => rows.length > 0) };
    }
    return queryOnce(transport, endpoint, name, type, timeLeft()).then(toResult, resolverDown(resolver));
}
