import { BadReply, isBadReply } from '~/dns/client/reply';
import { Failure } from '~/dns/failure';
import { dialsByAddress, probe, PROBE_TIMEOUT_MS, probeByAddress } from '~/dns/probe';
import { peerOf } from '~/dns/resolver';

import { fetchChain } from './support/chain';
import { attempt } from './support/failures';
import { BlockedHost, LookupFailed, withHostLookup } from './support/hostLookup';

/**
 * @typedef {object} TestRequest
 * @property {import('~/services/transport').Transport} transport
 * @property {import('~/dns/resolver').Endpoint} endpoint
 * @property {boolean} usesBootstrapIps Whether the OS dials them. Otherwise it always looks the server's name up.
 * @property {import('~/dns/resolver').Resolver | null} resolverInUse The one that answers the phone's own lookups, if any.
 * @property {string[]} [exceptedDomains] Those that the phone asks the network's DNS for all the same.
 * @property {(resolver: object) => import('~/dns/resolver').Endpoint} endpointFor
 * @property {{ now(): number }} clock
 * @property {AbortSignal} [signal]
 *
 * @typedef {object} TestResult
 * @property {'pass' | 'warn' | 'fail' | 'skipped'} outcome 'skipped' means that the test says nothing about the server.
 * @property {string} detail
 */

const ADVICE = {
    timeout: 'Check the address, or try another network.',
    tls: 'Check the name and the server’s certificate.',
    refused: 'Check the address and its port.',
};

const fail = detail => ({ outcome: 'fail', detail });
const listIps = tried => tried.map(({ ip }) => ip).join(', ');
const isIpv6 = ({ ip }) => ip.includes(':');
const isUnreached = ({ code }) => code === 'timeout' || code === 'refused';

/** `code` says why the IP does not lead to the resolver, and is absent if it does. */
async function tryIp({ transport, endpoint, timeLeft }, ip) {
    const { ok, reached, code } = await probeByAddress(transport, { ...endpoint, bootstrapIps: [ip] }, timeLeft());
    return ok || reached ? { ip } : { ip, code };
}

/** What is wrong with the certificate that the server shows at these addresses. */
async function describeCertificate(context, addresses) {
    const { value: chain } = await attempt(fetchChain(context, peerOf(context.endpoint), addresses));
    return chain?.error ? `${chain.error.headline}. ${chain.error.detail}` : new Failure('tls').message;
}

async function explainFailedIps(context, failed, someIpWorks) {
    const denied = failed.find(({ code }) => code === 'local_network_denied');
    if (denied) return fail(new Failure(denied.code).message);

    const advice = someIpWorks ? 'Correct the bootstrap IPs.' : 'Check the address, and that each IP is the resolver’s own.';
    const untrusted = failed.find(({ code }) => code === 'tls');
    if (!untrusted) return fail(`Nothing answered at ${listIps(failed)}. ${advice}`);
    return fail(`It failed at ${listIps(failed)}. ${await describeCertificate(context, [untrusted.ip])} ${advice}`);
}

/** Resolves with the milliseconds that a query took. If the phone has to look the host up, its failure at that is the cause. */
function timeQuery(context, endpoint) {
    const { transport, signal } = context;
    const query = probe(transport, endpoint, signal).then(({ ok, ms, code, message, reached }) => {
        if (ok) return ms;
        throw reached ? new BadReply(message) : new Failure(code, message);
    });
    return dialsByAddress(transport, endpoint) ? query : withHostLookup(context, peerOf(endpoint).host, query);
}

function explainFailedLookup({ resolverInUse }, failure) {
    if (!resolverInUse) return fail('The phone could not look the server’s name up. Check it, or try another network.');
    const problem =
        failure instanceof BlockedHost ? 'blocks this server’s name' : 'is failing to look this server’s name up';
    return {
        outcome: 'skipped',
        detail: `${resolverInUse.name}, the resolver in use, ${problem}. The address may be right: save and use it to find out.`,
    };
}

async function explainFailedQuery(context, failure, addresses) {
    const { code, message } = failure;
    if (failure instanceof BlockedHost || failure instanceof LookupFailed) return explainFailedLookup(context, failure);
    if (isBadReply(failure) || !ADVICE[code]) return fail(message);
    const cause = code === 'tls' ? await describeCertificate(context, addresses) : message;
    return fail(`${cause} ${ADVICE[code]}`);
}

/**
 * The resolver form's Test: one query, sent as the OS would send it, and a probe of each bootstrap IP.
 *
 * @param {TestRequest} request
 * @returns {Promise<TestResult>} Rejects only when cancelled.
 */
export async function runEndpointTest(request) {
    const { endpoint, usesBootstrapIps, signal } = request;
    const context = { ...request, timeLeft: () => ({ timeoutMs: PROBE_TIMEOUT_MS, signal }) };
    const bootstrapIps = usesBootstrapIps ? endpoint.bootstrapIps : [];
    const [query, ...tried] = await Promise.all([
        attempt(timeQuery(context, { ...endpoint, bootstrapIps })),
        ...endpoint.bootstrapIps.map(ip => tryIp(context, ip)),
    ]);

    // Unless some IPv6 address leads to a server, the likeliest cause is a network without IPv6.
    const ipv6 = tried.filter(isIpv6);
    const unchecked = ipv6.every(isUnreached) ? ipv6 : [];
    const failed = tried.filter(each => each.code && !unchecked.includes(each));
    const someIpWorks = tried.some(({ code }) => !code);
    if (failed.length > 0) return explainFailedIps(context, failed, someIpWorks);

    const ipv6Note = `${listIps(unchecked)} could not be checked, probably because this network has no IPv6.`;
    if (unchecked.length > 0 && !someIpWorks && usesBootstrapIps) {
        return { outcome: 'warn', detail: `${ipv6Note} Add an IPv4 address too, or the resolver will not work here.` };
    }
    if (query.failure) return explainFailedQuery(context, query.failure, bootstrapIps);

    const answered = `Answered in ${query.value} ms.`;
    return { outcome: 'pass', detail: unchecked.length > 0 ? `${answered} ${ipv6Note}` : answered };
}
