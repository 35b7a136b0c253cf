import ipaddr from 'ipaddr.js';

import { firstToAnswer, queryOnce } from '~/dns/client';
import { endpointOf, isPublicResolver, peerOf } from '~/dns/resolver';

import { HOSTS, PORTAL_PROBE_URL } from '../hosts';
import { fetchChain, fetchResolverChain } from './chain';
import { isClockWrong, isOutsideItsDates } from './clock';
import { addressesIn, randomLabel, realAddressesIn } from './dns';
import { attempt, couldNotAsk } from './failures';
import { succeedsQuickly } from './headStart';
import { askNetwork, locate } from './networkDns';

/**
 * @typedef {object} StepResult A step resolves with one, or rejects with a Failure if it could not run.
 * @property {'pass' | 'warn' | 'fail'} outcome
 * @property {string} detail
 * @property {string} [finding] What it shows of the network, for the headline.
 *
 * @typedef {import('../run').Context & { inTime: (request: Promise) => Promise }} StepContext `inTime` times a request out
 *     once the detector has waited long enough.
 */

/** A name whose address is published, and the same all over the world. */
export const CANARY = { name: 'a.root-servers.net', address: '198.41.0.4' };
/** Some networks rewrite only names that look like web sites, and only under some endings. */
export const madeUpNames = random => ['com', 'net'].map(tld => `www.${randomLabel(random)}.${tld}`);
export const PORTAL_PROBE = {
    url: PORTAL_PROBE_URL,
    method: 'GET',
    headers: {},
    maxBytes: 1,
    overWifi: true,
};

/** Reserved for documentation, so only a network that intercepts every web request answers at it. */
const UNASSIGNED_ADDRESS = '203.0.113.1';
/** Proxy apps answer every lookup from 198.18.0.0/15, and route the connection themselves. */
const PROXY_ADDRESS = /^198\.1[89]\./;
const NETWORK_DNS = 'this network’s DNS';

const pass = detail => ({ outcome: 'pass', detail });
const fail = (detail, finding) => ({ outcome: 'fail', detail, finding });
export const warn = (detail, finding) => ({ outcome: 'warn', detail, finding });

const WRONG_CLOCK = warn('This cannot be judged until the phone’s date and time are right.', 'wrong_clock');

const isPublic = address => ipaddr.parse(address).range() === 'unicast';

function forged(address, detail) {
    if (PROXY_ADDRESS.test(address)) return warn('A proxy or VPN app seems to answer lookups with addresses of its own.');
    return fail(detail, 'tampering');
}

export async function compareAnswers(context) {
    const { transport, resolver, endpoint, timeLeft, inTime } = context;
    const askedResolver = attempt(inTime(queryOnce(transport, endpoint, CANARY.name, 'A', timeLeft())));
    const plain = await inTime(askNetwork(context, CANARY.name, 'A')).then(addressesIn, couldNotAsk(NETWORK_DNS));
    if (plain.length === 0) return warn('This network’s DNS gave no address to compare.');

    const { value: reply, failure } = await askedResolver;
    const encrypted = reply ? realAddressesIn(reply) : [];
    // The published address is expected too, so that a network cannot hide its forgery by blocking the resolver.
    const expected = [...encrypted, CANARY.address];
    const unexpected = plain.filter(address => !expected.includes(address));
    const forgery = unexpected.length === plain.length ? plain[0] : unexpected.find(address => !isPublic(address));
    if (forgery) {
        return forged(forgery, `Forged answer: this network says that ${CANARY.name} is at ${forgery}, not ${expected[0]}.`);
    }

    if (failure) return couldNotAsk(resolver.name)(failure);
    if (!plain.some(address => encrypted.includes(address))) {
        return warn(`This network’s DNS gives a test name’s published address, and ${resolver.name} does not.`);
    }
    return pass(`This network’s DNS and ${resolver.name} give the same address for a test name.`);
}

export async function askForMissingNames(context) {
    const { random, inTime } = context;
    const outcomes = await Promise.all(madeUpNames(random).map(name => attempt(inTime(askNetwork(context, name, 'A')))));
    const [invented] = outcomes.flatMap(({ value }) => (value ? realAddressesIn(value) : []));
    if (invented) return forged(invented, `This network invented the address ${invented} for a name that does not exist.`);

    const unanswered = outcomes.find(({ failure }) => failure);
    if (unanswered) return couldNotAsk(NETWORK_DNS)(unanswered.failure);
    return outcomes.every(({ value }) => value.rcode === 'NXDOMAIN')
        ? pass('Made-up names come back as missing (NXDOMAIN).')
        : warn('A made-up name got no address, but did not come back as missing (NXDOMAIN) either.');
}

const isDiverted = ({ status, body }) =>
    (status >= 300 && status < 400) || status === 511 || (status === 200 && body.length > 0);

/** Behind a portal the phone's encrypted DNS is dead, so the probe's host is found through the network's DNS if it can be. */
async function fetchProbePage(context) {
    const { transport, timeLeft } = context;
    const send = (address, limits) => transport.request({ ...PORTAL_PROBE, address, ...limits });
    const addresses = await locate(context, HOSTS.portalProbe.host);
    const page = firstToAnswer(addresses, timeLeft(), send);
    if (addresses.length > 0 || (await succeedsQuickly(page))) return page;

    const intercepted = attempt(send(UNASSIGNED_ADDRESS, timeLeft()));
    const portalPage = intercepted.then(({ value }) => (value && isDiverted(value) ? value : page));
    return Promise.race([page.catch(() => portalPage), portalPage]);
}

export async function probeForPortal(context) {
    const { value: page, failure } = await attempt(context.inTime(fetchProbePage(context)));
    if (page && isDiverted(page)) {
        return fail(`A captive portal answered in place of the test page (HTTP ${page.status}).`, 'portal');
    }
    if (page?.status === 204) return pass('A plain web request got the expected empty answer (HTTP 204).');
    if (context.network.portal) return fail('The phone has found a captive portal on this Wi-Fi.', 'portal');
    if (failure) return couldNotAsk(HOSTS.portalProbe.host)(failure);
    return warn(`The test page gave an unexpected answer (HTTP ${page.status}).`);
}

/** Whether a resolver that is being asked over DoT can be reached on DoH's port. */
async function answersOn443(context) {
    const overDoh = endpointOf(context.resolver, 'doh');
    if (context.endpoint.protocol !== 'dot' || overDoh.protocol !== 'doh') return false;
    const peer = peerOf(overDoh);
    const addresses = overDoh.bootstrapIps.length > 0 ? overDoh.bootstrapIps : await locate(context, peer.host);
    return (await fetchChain(context, peer, addresses)).trusted;
}

export async function checkResolverCertificate(context) {
    const { resolver, inTime } = context;
    const request = inTime(fetchResolverChain(context));
    const otherPort = (await succeedsQuickly(request)) ? {} : attempt(inTime(answersOn443(context)));
    const { value: chain, failure } = await attempt(request);
    if (failure && (await otherPort).value) {
        return warn(`${resolver.name} answers on port 443, but not on DoT’s port 853.`, 'port_blocked');
    }
    if (failure) return couldNotAsk(resolver.name)(failure);

    if (!chain.error) return pass(`The certificate of ${resolver.name} is valid and matches its name.`);
    if (isOutsideItsDates(chain) && (await isClockWrong(context))) return WRONG_CLOCK;
    return chain.trusted && !isPublicResolver(resolver)
        ? warn(chain.error.detail)
        : fail(chain.error.detail, 'bad_resolver');
}

export async function checkKnownCertificate(context) {
    const { host } = HOSTS.knownSite;
    const request = locate(context, host).then(addresses => fetchChain(context, { host, port: 443 }, addresses));
    const chain = await context.inTime(request).catch(couldNotAsk(host));
    if (!chain.error) return pass(`The certificate of ${host} comes from a public CA.`);
    if (isOutsideItsDates(chain) && (await isClockWrong(context))) return WRONG_CLOCK;
    return fail(`Someone may be posing as ${host}. ${chain.error.detail}`, 'interception');
}
