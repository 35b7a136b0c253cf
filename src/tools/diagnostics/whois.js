import { getDomain } from 'tldts-icann';

import { HOSTS } from '../hosts';
import { invalid } from '../input';
import { fields, labelled } from '../report/result';
import { counted, formatUtc, joinSentences } from '../report/wording';
import { couldNotAsk, unusable } from '../support/failures';
import { succeedsQuickly } from '../support/headStart';
import { withHostLookup } from '../support/hostLookup';
import { askWhoisServer, findWhoisServer, tldOf } from '../support/port43';
import { classifyWhoisReply } from '../support/whoisReply';

/**
 * @typedef {object} Finding What a registry said of a domain.
 * @property {'record' | 'no_record' | 'unclear'} kind
 * @property {string} [detail]
 * @property {import('../report/result').Section[]} sections
 */

/** If a request fails or stalls, the phone's own DNS is checked before the server is blamed. */
async function awaitReply(context, who, host, request) {
    if (await succeedsQuickly(request)) return request;
    return withHostLookup(context, host, request).catch(couldNotAsk(who, 'Hijack Detector'));
}

function throttled(seconds) {
    const wait = seconds ? `in ${counted(Math.ceil(seconds / 60), 'minute')}` : 'later';
    return unusable(`The registry is getting too many requests. Try again ${wait}.`);
}

/** @returns {Promise<Finding>} */
async function overRdap(context, registry, domain) {
    const request = context.lookupClient.fetchRegistration(registry, domain, context.timeLeft());
    const reply = await awaitReply(context, 'the registry', new URL(registry).hostname, request);
    if (reply.throttled) throw throttled(reply.retryAfterSeconds);
    if (!reply.registration) return { kind: 'no_record', detail: 'It is probably not registered.', sections: [] };

    const { registrar, createdAt, expiresAt, status, nameservers } = reply.registration;
    const values = {
        Registrar: registrar,
        Created: createdAt && formatUtc(createdAt),
        Expires: expiresAt && formatUtc(expiresAt),
        Status: status,
        Nameservers: nameservers,
    };
    return { kind: 'record', sections: [fields(`Registration of ${domain}`, labelled(values, 'Not published'))] };
}

/** @returns {Promise<Finding>} */
async function overPort43(context, domain) {
    const server = await awaitReply(context, 'IANA', HOSTS.whoisDirectory.host, findWhoisServer(context, domain));
    if (!server) throw unusable(`IANA lists no public lookup for .${tldOf(domain)} domains.`);

    const text = (await awaitReply(context, 'the registry', server, askWhoisServer(context, server, domain))).trim();
    if (text === '') throw unusable('The registry closed the connection without answering.');
    const kind = classifyWhoisReply(text);
    if (kind === 'refused') throw unusable('The registry turned the request down. Try again later.');
    return {
        kind,
        detail: `IANA lists no secure RDAP service for .${tldOf(domain)}, so ${server} was asked over WHOIS, which is unencrypted.`,
        sections: [{ kind: 'lines', title: `Reply for ${domain}`, rows: text.split(/\r?\n/) }],
    };
}

function summarize(kind, name, domain) {
    if (kind === 'no_record') return { outcome: 'warn', headline: `No record of ${domain}` };
    if (kind === 'unclear') {
        const detail = 'Sotto found no registration in the reply, which is below.';
        return { outcome: 'warn', headline: `Unclear whether ${domain} is registered`, detail };
    }
    if (name === domain || name === `www.${domain}`) return { outcome: 'ok', headline: `${domain} is registered` };
    // Some holders hand out the names under theirs, as those of msk.ru and github.io do.
    return {
        outcome: 'warn',
        headline: `${name} is under ${domain}`,
        detail: `The registry cannot be asked about it, only about ${domain}, whose holder may be someone else.`,
    };
}

export async function whois(context, { name }) {
    const domain = getDomain(name, { extractHostname: false });
    if (!domain) throw invalid('That is only the ending of a domain. Enter a whole one, such as example.co.uk.');

    const request = context.lookupClient.findRegistry(domain, context.timeLeft());
    const registry = await awaitReply(context, 'IANA', HOSTS.rdapDirectory.host, request);
    const { kind, detail, sections } = await (registry ? overRdap(context, registry, domain) : overPort43(context, domain));
    const summary = summarize(kind, name, domain);
    return { ...summary, detail: joinSentences(summary.detail, detail), sections };
}
