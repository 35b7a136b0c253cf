// WHOIS has no status codes and no standard format, and every registry words "not registered" in its own way. So a reply
// counts as a record only if it holds what a registration has: a date, a name server, a registrar or a holder.

/** Longer lines are terms of use, which mention limits and missing names without meaning this query. */
const MAX_LINE_LENGTH = 200;

/** `Label: value`, `Label.....: value`, `[Label] value`, or a label and a value in columns. The value may be below. */
const FIELD = /^(?:[a-z]\. |\*+ )?\[?([a-z][a-z\d ()/_-]*?)(?:[. ]*:|\]|\t| {2}|$)\s*(.*)$/;

const DATE = /\d[-./]\d+[-./]\d|\b(19|20)\d\d/;
const HOST = /^[a-z\d-]+(\.[a-z\d-]+)+\.?(\s|,|$)/;
const WORDS = /^(?!(n\/a|none|no |not )).*\p{L}/u;

/** The fields that only a registration has, each with the form that its value must take. */
const REGISTRATION_FIELDS = [
    { label: /creat|expir|paid-till|valid until|validity|activat|^(domain |date )?regist(ered|ration)/, value: DATE },
    { label: /^(domain )?(name ?servers?|nserver|ns ?\d*|dns( servers?)?|servers in listed order)( ?\d)?$/, value: HOST },
    { label: /^(sponsoring )?(registrar|registrant|holder|owner)([ _-]name)?$/, value: WORDS },
    // Some registries publish nothing else about a name that is taken.
    { label: /^(domain )?(status|state)$/, value: /^(active|connect|ok|registered)\b/ },
];

const FREE_STATUS = /^(domain |registration )?status[. ]*:\s*(free|available|no object found|not registered)\b/;
const NO_RECORD = /\b(no (match|entries|data found)|not (found|(been )?registered)|nothing found|does not exist)/;
const REFUSED =
    /\b((limit|quota) (is |has been )?(reached|exceeded)|exceeded .*(limit|quota|maximum)|maximum .*(reached|exceeded)|too many|access denied|excessive querying)/;

/** Terms of use run over many lines, and a notice about this query is one short sentence. */
const MAX_NOTICE_LENGTH = 90;

function holdsRegistration(lines) {
    return lines.some((line, index) => {
        const [, label, inline] = FIELD.exec(line) ?? [];
        if (!label || label.split(' ').length > 5) return false;
        const below = lines[index + 1] ?? '';
        const value = inline || (/:(\s|$)/.test(below) ? '' : below);
        return REGISTRATION_FIELDS.some(field => field.label.test(label) && field.value.test(value));
    });
}

/** @returns {'record' | 'no_record' | 'refused' | 'unclear'} */
export function classifyWhoisReply(text) {
    const lines = text
        .toLowerCase()
        .split(/\r?\n/)
        .map(line => line.trim())
        .filter(line => line.length <= MAX_LINE_LENGTH);
    if (lines.some(line => FREE_STATUS.test(line))) return 'no_record';
    if (holdsRegistration(lines)) return 'record';

    const notices = lines.filter(line => line.length <= MAX_NOTICE_LENGTH);
    const refused = notices.some(line => REFUSED.test(line));
    const missing = notices.some(line => NO_RECORD.test(line));
    if (refused === missing) return 'unclear';
    return refused ? 'refused' : 'no_record';
}
