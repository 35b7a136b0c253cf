import { queryOnce } from '~/dns/client';
import { PROTOCOL_NAMES } from '~/dns/resolver';

import { isBlocked } from '../blocking';
import { capitalized, joinSentences } from '../report/wording';
import { defaultSource, isExcepted, NETWORK, PHONE } from '../sources';
import { attempt, couldNotAsk, didNotAnswer, unusable } from './failures';
import { askNetwork } from './networkDns';
import { requireFound, ResolverNotFound, withDotFallback } from './reachResolver';
import { replySections, splitAnswers } from './records';

/**
 * @typedef {object} Server Whom a lookup asks.
 * @property {string} name As it reads in the middle of a sentence.
 * @property {string} subject The same at the start of one.
 * @property {import('~/dns/resolver').Resolver | null} resolver The one that answers, if that is known.
 * @property {(name: string, type: string) => Promise<object>} ask Gives a Message, or the system's answer.
 * @property {(reply: object) => string} describeRoute
 * @property {string} [blockNote] What a block by this server means for the phone.
 */

/** The Extended DNS Errors that tell of a failed DNSSEC validation. */
const DNSSEC_CODES = [6, 7, 8, 9, 10, 11, 12];

const SYSTEM_ROUTES = {
    encrypted: 'This phone looked it up, encrypted.',
    plain: 'This phone looked it up, unencrypted.',
    cached: 'This phone answered from its cache.',
    unknown: 'This phone looked it up, and did not say how.',
};

const EXCEPTED = 'An exception in Rules sends this name to the network’s DNS.';

const named = name => ({ name, subject: capitalized(name) });

const phoneServer = ({ transport, resolverInUse, timeLeft }, excepted) => ({
    ...named('this phone’s DNS'),
    resolver: excepted ? null : resolverInUse,
    ask: (name, type) => transport.lookup({ name, type, ...timeLeft() }),
    describeRoute: answer => SYSTEM_ROUTES[answer.transport],
});

function networkServer(context) {
    const { network, resolverInUse } = context;
    if (network.dnsServers.length === 0) {
        throw unusable('The phone cannot tell which DNS server is this network’s own. Choose another to ask.');
    }
    return {
        ...named('this network’s DNS'),
        resolver: null,
        ask: (name, type) => askNetwork(context, name, type),
        describeRoute: () => 'Answered by this network’s DNS, unencrypted.',
        blockNote: resolverInUse && `This phone is using ${resolverInUse.name} instead.`,
    };
}

function resolverServer(context, id) {
    const { transport, resolvers, resolverInUse, timeLeft } = context;
    const resolver = resolvers.find(each => each.id === id);
    if (!resolver) throw unusable('That resolver has been deleted. Choose another to ask.');
    return {
        name: resolver.name,
        subject: resolver.name,
        resolver,
        ask: (name, type) =>
            withDotFallback(context, resolver, async endpoint => {
                const reply = await requireFound(context, endpoint, queryOnce(transport, endpoint, name, type, timeLeft()));
                return { ...reply, protocol: endpoint.protocol };
            }),
        describeRoute: ({ protocol }) => `Answered by ${resolver.name} over ${PROTOCOL_NAMES[protocol]}.`,
        blockNote: resolverInUse?.id === id ? undefined : `This phone is not using ${resolver.name} at the moment.`,
    };
}

/** @returns {Server} */
function serverFor(context, source, name) {
    const excepted = isExcepted(context, name);
    if (source === PHONE) return phoneServer(context, excepted);
    const server = source === NETWORK ? networkServer(context) : resolverServer(context, source);
    return excepted ? { ...server, blockNote: EXCEPTED } : server;
}

/** The summary of a reply that tells more of the server than of the name, or null for any other. */
function describeNonAnswer(reply, { name, subject, resolver, blockNote }) {
    const { rcode, answers, ede } = reply;
    if (isBlocked(reply, resolver)) {
        const detail = joinSentences('A filter withheld the real answer.', blockNote);
        return { outcome: 'warn', headline: `Blocked by ${name}`, detail };
    }
    // The system's answer has no rcode.
    if (!rcode && answers.length === 0) {
        const detail = 'The record may be missing or blocked, or the lookup may have failed. Ask a resolver to see which.';
        return { outcome: 'warn', headline: 'This phone found nothing', detail };
    }
    if (!rcode || rcode === 'NOERROR' || rcode === 'NXDOMAIN') return null;
    if (rcode === 'REFUSED') return { outcome: 'fail', headline: `${subject} refused the query` };

    const failedDnssec = ede.some(({ code }) => DNSSEC_CODES.includes(code));
    const cause = failedDnssec ? 'could not validate the domain’s DNSSEC' : 'could not look the name up';
    return { outcome: 'fail', headline: 'Server failure', detail: `${subject} ${cause} (${rcode}).` };
}

function describeReply(reply, question, server, describeAnswer) {
    const { aliases, records } = splitAnswers(reply, question.type);
    const summary = describeNonAnswer(reply, server) ?? {
        outcome: records.length > 0 ? 'ok' : 'warn',
        ...describeAnswer({ count: records.length, exists: reply.rcode !== 'NXDOMAIN', aliased: aliases.length > 0 }),
    };
    const detail = joinSentences(summary.detail, server.describeRoute(reply));
    return { ...summary, detail, sections: replySections(reply, question) };
}

/**
 * Asks one question of the source that the user chose, or else of the default one.
 *
 * @param {{ name: string, type: string, source?: import('../sources').Source }} question
 * @param {(found: { count: number, exists: boolean, aliased: boolean }) => { headline: string, detail?: string }} describe
 *     Words an answer that was neither blocked nor a failure.
 * @returns {Promise<import('../report/result').Result>}
 */
export async function lookUp(context, question, describe) {
    const { name, type, source } = question;
    const server = serverFor(context, source ?? defaultSource(question, context.resolver), name);

    const { value: reply, failure } = await attempt(server.ask(name, type));
    // If the phone's own DNS is that very resolver, then it is the resolver that failed.
    if (failure instanceof ResolverNotFound && server.resolver !== context.resolverInUse) {
        return couldNotAsk(server.name)(failure);
    }
    const result = reply ? describeReply(reply, question, server, describe) : didNotAnswer(context, server.subject)(failure);
    return source ? { ...result, source } : result;
}
