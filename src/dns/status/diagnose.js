import { inspectPeer, queryPlain } from '../client';
import { resultWithin } from '../deadline';
import { isBug } from '../failure';
import { parseIp } from '../input/ip';
import { probeByAddress } from '../probe';
import { endpointOf, peerOf } from '../resolver';
import { isUnanswered } from './systemLookup';

/**
 * @typedef {object} CertificateFact
 * @property {boolean} trusted
 * @property {boolean} userRoot The chain ends in a root that someone installed on the phone.
 * @property {boolean} [otherHost] Known for an untrusted certificate: it was issued for another name.
 * @property {boolean} [outsideDates] Known for an untrusted certificate: the phone's date is outside its validity.
 *
 * @typedef {object} Diagnosis What more could be learned about a check that is not going well. The rest is absent.
 * @property {boolean} [nameFound] Whether the network's DNS gives an address for the resolver's host.
 * @property {import('../probe').ProbeResult} [probe] Made at the addresses that the OS uses.
 * @property {CertificateFact | null} [certificate]
 * @property {{ protocol: 'doh' | 'dot', usable: boolean } | null} [alternative] The same resolver answers over this other
 *     protocol. It is usable if the OS can apply it and nobody inspects it.
 */

/** A check that is going well has nearly always ended by then, and so sends nothing more. */
const HEAD_START_MS = 1000;

const NO_ADDRESS = '0.0.0.0';

function nullOnFailure(error) {
    if (isBug(error)) throw error;
    return null;
}

/** @returns {Promise<CertificateFact | null>} Null if the server showed none. */
export async function readCertificate({ transport, clock }, endpoint, limits) {
    const peer = peerOf(endpoint);
    const shown = await inspectPeer(transport, peer, endpoint.bootstrapIps, limits).catch(nullOnFailure);
    if (!shown) return null;
    const { trusted, userRoot, chain } = shown;
    if (trusted) return { trusted, userRoot };

    // Required here, so that a launch does not evaluate the ASN.1 library.
    const { covers, parseCertificate } = require('../certificate');
    const leaf = parseCertificate(chain[0]);
    const outsideDates = clock.now() < leaf.notBefore || clock.now() > leaf.notAfter;
    return { trusted, userRoot, otherHost: !covers(leaf, peer.host), outsideDates };
}

/**
 * Repeats the plain query by which the OS finds the resolver. Resolves with the addresses, or with null if that is not
 * known. The network learns nothing from it that the OS has not told it already.
 */
async function locate({ transport, random, inputs: { network } }, host, limits) {
    // Around a VPN, the query would reach a network that the OS has told nothing.
    if (network.vpn) return null;
    const servers = { addresses: network.dnsServers, random };
    const ask = type => queryPlain(transport, servers, host, type, limits).catch(nullOnFailure);

    for (const type of ['A', 'AAAA']) {
        const reply = await ask(type);
        if (!reply) return null;
        const addresses = reply.answers.filter(answer => answer.type === type).map(({ text }) => text);
        if (addresses.length > 0 || reply.rcode !== 'NOERROR') return addresses.filter(address => address !== NO_ADDRESS);
    }
    return [];
}

/** A hosted filter's DoT name holds the account id that its DoH address keeps in the path, where the network cannot read it. */
const wouldRevealAccount = ({ resolver, endpoint }, other) =>
    !resolver.isPreset && other.protocol === 'dot' && other.serverName !== peerOf(endpoint).host;

async function findAlternative(subject, addresses, readingCertificate, timeLeft) {
    const { resolver, endpoint, transport, inputs } = subject;
    const { protocols, trustsInstalledRoots } = inputs.os.capabilities;
    const other = endpointOf(resolver, endpoint.protocol === 'doh' ? 'dot' : 'doh');
    if (other.protocol === endpoint.protocol) return null;
    if (wouldRevealAccount(subject, other)) {
        // A network that inspects the connection has read the path already.
        const shown = await readingCertificate;
        if (!shown?.trusted || !shown.userRoot) return null;
    }

    const limits = timeLeft();
    const located = { ...other, bootstrapIps: addresses };
    const [{ ok }, certificate] = await Promise.all([
        probeByAddress(transport, located, limits),
        trustsInstalledRoots ? readCertificate(subject, located, limits) : null,
    ]);
    return ok ? { protocol: other.protocol, usable: protocols.includes(other.protocol) && !certificate?.userRoot } : null;
}

/**
 * Asks the selected resolver, and nobody else but the network's DNS for its address.
 *
 * @param {import('./check').Subject} subject
 * @param {{ lookupWorks: boolean, timeLeft: () => import('~/services/transport').Limits }} progress
 * @returns {Promise<Diagnosis>}
 */
export async function diagnose(subject, { lookupWorks, timeLeft }) {
    const { endpoint, transport, inputs } = subject;
    const osHasAddresses = inputs.os.capabilities.usesBootstrapIps && endpoint.bootstrapIps.length > 0;
    const { host } = peerOf(endpoint);
    const needsLookup = !osHasAddresses && !parseIp(host);
    const found = needsLookup && !lookupWorks ? await locate(subject, host, timeLeft()) : null;
    if (found?.length === 0) return { nameFound: false };

    const located = { ...endpoint, bootstrapIps: found ?? endpoint.bootstrapIps };
    const readingCertificate = readCertificate(subject, located, timeLeft());
    const [probe, certificate, alternative] = await Promise.all([
        probeByAddress(transport, located, timeLeft()),
        readingCertificate,
        findAlternative(subject, located.bootstrapIps, readingCertificate, timeLeft),
    ]);
    return { probe, certificate, alternative };
}

/** A certificate is null if it was asked for and not shown. The diagnosis asks again. */
const needsDiagnosis = ({ lookup, probe, certificate }) =>
    lookup !== 'plain' && (isUnanswered(lookup) || !probe.ok || certificate === null || Boolean(certificate?.userRoot));

/**
 * Resolves with the facts, and with a diagnosis if they call for one. So that both fit in the probe's time, the diagnosis
 * starts as soon as the facts are late.
 */
export async function diagnoseIfNeeded(gathering, startDiagnosis) {
    const isLate = !(await resultWithin(HEAD_START_MS, gathering));
    const startedEarly = isLate ? startDiagnosis() : null;
    const facts = await gathering;
    if (!needsDiagnosis(facts)) return { facts };
    return { facts, diagnosis: await (startedEarly ?? startDiagnosis()) };
}
