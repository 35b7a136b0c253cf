import { covers, parseCertificate } from '~/dns/certificate';
import { inspectPeer } from '~/dns/client';
import { parseIp } from '~/dns/input/ip';
import { peerOf } from '~/dns/resolver';

import { onFailure, unusable } from './failures';
import { locate } from './networkDns';

/**
 * @typedef {object} Chain
 * @property {import('~/dns/certificate').ParsedCertificate[]} certificates Leaf first.
 * @property {boolean} trusted Whether this phone would accept it.
 * @property {{ code: keyof typeof ERRORS, headline: string, detail: string } | null} error Null only if it is trusted and
 *     leads to a public CA.
 */

const BY_NAME_TIMEOUT_MS = 2000;

const ERRORS = {
    installed_root: {
        headline: 'Not from a public CA',
        detail: 'The certificate leads to a root that was installed on this phone. Whoever holds that root can read the connection.',
    },
    expired: { headline: 'Expired', detail: 'The certificate is past its end date.' },
    not_yet_valid: { headline: 'Not valid yet', detail: 'The certificate’s start date is still to come.' },
    self_signed: { headline: 'Self-signed', detail: 'No certificate authority vouches for the certificate.' },
    wrong_name: { headline: 'Wrong name', detail: 'The certificate was issued for other names than this server’s.' },
    expired_issuer: {
        headline: 'An issuer has expired',
        detail: 'A certificate further up the chain is past its end date.',
    },
    untrusted: {
        headline: 'Not trusted',
        detail: 'This phone does not accept the chain. Its issuer may be unknown, or part of it missing.',
    },
};

/** The OS decides whether a chain is good, but gives no reason. This finds the likeliest. */
function errorCodeOf(certificates, { trusted, userRoot }, host, now) {
    if (trusted) return userRoot ? 'installed_root' : null;
    const [leaf] = certificates;
    if (leaf.notAfter < now) return 'expired';
    if (leaf.notBefore > now) return 'not_yet_valid';
    if (leaf.subject === leaf.issuer && !userRoot) return 'self_signed';
    if (!covers(leaf, host)) return 'wrong_name';
    if (userRoot) return 'installed_root';
    return certificates.some(({ notAfter }) => notAfter < now) ? 'expired_issuer' : 'untrusted';
}

function parseChain([leaf, ...issuers]) {
    try {
        return [leaf, ...issuers].map(parseCertificate);
    } catch (error) {
        throw unusable('The server sent a certificate that cannot be read.', error);
    }
}

/**
 * @param {{ host: string, port: number }} peer
 * @param {string[]} [addresses] Where to dial. With none, the phone looks the host up.
 * @returns {Promise<Chain>}
 */
export async function fetchChain({ transport, clock, timeLeft }, peer, addresses = []) {
    const shown = await inspectPeer(transport, peer, addresses, timeLeft());
    const certificates = parseChain(shown.chain);
    const code = errorCodeOf(certificates, shown, peer.host, clock.now());
    return { certificates, trusted: shown.trusted, error: code && { code, ...ERRORS[code] } };
}

/**
 * A resolver with a bad certificate takes the phone's DNS down with it, just when its chain is wanted. So one that has no
 * bootstrap IPs and cannot be reached by name is then found as the OS finds it, through the network's own DNS. Around
 * a VPN it is not, since that would tell the network a name that the OS keeps from it.
 */
export function fetchResolverChain(context) {
    const { endpoint, network } = context;
    const peer = peerOf(endpoint);
    if (endpoint.bootstrapIps.length > 0 || parseIp(peer.host) || network.vpn) {
        return fetchChain(context, peer, endpoint.bootstrapIps);
    }

    const byName = fetchChain({ ...context, timeLeft: () => context.timeLeft(BY_NAME_TIMEOUT_MS) }, peer);
    return byName.catch(onFailure(async () => fetchChain(context, peer, await locate(context, peer.host))));
}
