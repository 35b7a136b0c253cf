import { getDomain } from 'tldts-icann';

import { invalid } from '../input';
import { fields, labelled } from '../report/result';
import { counted, formatUtc } from '../report/wording';
import { blame, unusable } from '../support/failures';
import { askWhoisServer, classifyWhoisReply, findWhoisServer, tldOf } from '../support/port43';

const noRecord = name => ({ outcome: 'warn', headline: `No record of ${name}` });

function throttled(seconds) {
    const wait = seconds ? `in ${counted(Math.ceil(seconds / 60), 'minute')}` : 'later';
    return unusable(`The registry is getting too many requests. Try again ${wait}.`);
}

async function overRdap({ lookupClient, timeLeft }, registry, name) {
    const reply = await lookupClient.fetchRegistration(registry, name, timeLeft()).catch(blame('the registry'));
    if (reply.throttled) throw throttled(reply.retryAfterSeconds);
    if (!reply.registration) return { ...noRecord(name), detail: 'It is probably not registered.', sections: [] };

    const { registrar, createdAt, expiresAt, status, nameservers } = reply.registration;
    const values = {
        Registrar: registrar,
        Created: createdAt && formatUtc(createdAt),
        Expires: expiresAt && formatUtc(expiresAt),
        Status: status,
        Nameservers: nameservers,
    };
    return {
        outcome: 'ok',
        headline: `${name} is registered`,
        sections: [fields('Registration', labelled(values, 'Not published'))],
    };
}

async function overPort43(context, name) {
    const server = await findWhoisServer(context, name).catch(blame('IANA'));
    if (!server) throw unusable(`IANA lists no public lookup for .${tldOf(name)} domains.`);

    const text = await askWhoisServer(context, server, name).catch(blame('the registry'));
    const kind = classifyWhoisReply(text);
    if (kind === 'empty') throw unusable('The registry closed the connection without answering.');
    if (kind === 'throttled') throw throttled();
    return {
        ...(kind === 'no_record' ? noRecord(name) : { outcome: 'ok', headline: `WHOIS reply for ${name}` }),
        detail: `IANA lists no secure RDAP service for .${tldOf(name)}, so ${server} was asked over WHOIS, which is unencrypted.`,
        sections: [{ kind: 'lines', title: 'Reply', rows: text.trim().split(/\r?\n/) }],
    };
}

export async function whois(context, input) {
    // Registries know only the registered name, not the hosts under it.
    const name = getDomain(input.name, { extractHostname: false });
    if (!name) throw invalid('That is only the ending of a domain. Enter a whole one, such as example.co.uk.');

    const registry = await context.lookupClient.findRegistry(name, context.timeLeft()).catch(blame('IANA'));
    return registry ? overRdap(context, registry, name) : overPort43(context, name);
}
