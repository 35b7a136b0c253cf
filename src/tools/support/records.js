import { fields, labelled } from '../report/result';

/** Extended DNS Errors (RFC 8914) by code. A server's own text is never shown, since it can name the account. */
const EXTENDED_ERRORS = {
    3: 'Stale answer',
    4: 'Forged answer',
    6: 'DNSSEC bogus',
    7: 'Signature expired',
    8: 'Signature not yet valid',
    9: 'DNSKEY missing',
    10: 'RRSIGs missing',
    15: 'Blocked',
    16: 'Censored',
    17: 'Filtered',
    18: 'Prohibited',
    22: 'No reachable authority',
    23: 'Network error',
};

/** How the numbers in a record's data are labelled, by position. `#` stands for the number, and null for a name. */
const NUMBER_LABELS = {
    MX: ['Priority #', null],
    SRV: ['Priority #', 'Weight #', 'Port #', null],
    SOA: [null, null, 'Serial #', 'Refresh # s', 'Retry # s', 'Expire # s', 'Negative TTL # s'],
};

const withoutFinalDot = name => name.replace(/^(\S+)\.$/, '$1');

/** A record's owner is shown only if it is not the name that was asked for. */
function recordField({ name, ttl, type, text }, askedName) {
    const labels = NUMBER_LABELS[type] ?? [null];
    const words = type in NUMBER_LABELS ? text.split(' ') : [text];
    const names = words.filter((_, index) => !labels[index]).map(withoutFinalDot);
    const numbers = words.flatMap((word, index) => labels[index]?.replace('#', word) ?? []);
    const owner = withoutFinalDot(name);
    return {
        label: owner.toLowerCase() === askedName ? type : `${type} · ${owner}`,
        value: names.join(' '),
        note: [...numbers, `TTL ${ttl} s`].join(' · '),
    };
}

/** Parts the answer section into the aliases on the way and the records at the end. */
export function splitAnswers({ answers }, askedType) {
    const isAlias = ({ type }) => type !== askedType && askedType !== 'ANY' && (type === 'CNAME' || type === 'DNAME');
    return { aliases: answers.filter(isAlias), records: answers.filter(record => !isAlias(record)) };
}

function headerFields({ rcode, flags, ede }, { name, type }) {
    const values = {
        Question: `${name} ${type}`,
        Status: rcode,
        Flags: flags?.join(' '),
        'Extended error': ede?.map(({ code }) => `${EXTENDED_ERRORS[code] ?? 'Other'} (${code})`),
    };
    return labelled(values).filter(({ value }) => value);
}

/**
 * @param {import('~/dns/codec/decode').Message | import('~/services/transport').SystemAnswer} reply
 * @returns {import('../report/result').Section[]}
 */
export function replySections(reply, question) {
    const { aliases, records } = splitAnswers(reply, question.type);
    const toField = record => recordField(record, question.name);
    const sections = [
        fields('Aliases', aliases.map(toField)),
        fields('Answers', records.map(toField)),
        fields('Authority', reply.authority?.map(toField) ?? []),
        fields('Details', headerFields(reply, question)),
    ];
    return sections.filter(({ rows }) => rows.length > 0);
}
