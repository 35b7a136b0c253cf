import { differenceInHours } from 'date-fns/differenceInHours';

import { covers, parseCertificate } from '~/dns/certificate';
import { inspectPeer } from '~/dns/client';
import { parseIp } from '~/dns/input/ip';
import { PROBE_TIMEOUT_MS } from '~/dns/probe';
import { peerOf } from '~/dns/resolver';

import { fields, labelled } from '../report/result';
import { counted, formatUtc } from '../report/wording';
import { onFailure, unusable } from './failures';
import { locate } from './networkDns';

/**
 * @typedef {object} Chain
 * @property {import('~/dns/certificate').ParsedCertificate[]} certificates Leaf first.
 * @property {boolean} trusted Whether this phone would accept it.
 * @property {{ headline: string, detail: string } | null} flaw Null only if it is trusted and leads to a public CA.
 */

const FLAWS = {
    userRoot: {
        headline: 'Not from a public CA',
        detail: 'The certificate leads to a root that was installed on this phone. Whoever holds that root can read the connection.',
    },
    expired: { headline: 'Expired', detail: 'The certificate is past its end date.' },
    early: { headline: 'Not valid yet', detail: 'The certificate’s start date is still to come. Check this phone’s clock.' },
    selfSigned: { headline: 'Self-signed', detail: 'No certificate authority vouches for the certificate.' },
    wrongName: { headline: 'Wrong name', detail: 'The certificate was issued for other names than this server’s.' },
    expiredIssuer: { headline: 'An issuer has expired', detail: 'A certificate further up the chain is past its end date.' },
    untrusted: {
        headline: 'Not trusted',
        detail: 'This phone does not accept the chain. Its issuer may be unknown, or part of it missing.',
    },
};

/** The OS decides whether a chain is good, but gives no reason. This finds the likeliest. */
function flawOf(certificates, { trusted, userRoot }, host) {
    if (trusted) return userRoot ? FLAWS.userRoot : null;
    const [leaf] = certificates;
    const now = new Date();
    if (leaf.notAfter < now) return FLAWS.expired;
    if (leaf.notBefore > now) return FLAWS.early;
    if (leaf.subject === leaf.issuer && !userRoot) return FLAWS.selfSigned;
    if (!covers(leaf, host)) return FLAWS.wrongName;
    if (userRoot) return FLAWS.userRoot;
    return certificates.some(({ notAfter }) => notAfter < now) ? FLAWS.expiredIssuer : FLAWS.untrusted;
}

function parseChain([leaf, ...issuers]) {
    try {
        return [leaf, ...issuers].map(parseCertificate);
    } catch {
        throw unusable('The server sent a certificate that cannot be read.');
    }
}

/**
 * @param {{ host: string, port: number }} peer
 * @param {string[]} [addresses] Where to dial. With none, the phone looks the host up.
 * @returns {Promise<Chain>}
 */
export async function fetchChain({ transport, timeLeft }, peer, addresses = []) {
    const shown = await inspectPeer(transport, peer, addresses, timeLeft());
    const certificates = parseChain(shown.chain);
    return { certificates, trusted: shown.trusted, flaw: flawOf(certificates, shown, peer.host) };
}

/**
 * A resolver with a bad certificate takes the phone's DNS down with it, just when its chain is wanted. So one that has no
 * bootstrap IPs and cannot be reached by name is then found as the OS finds it, through the network's own DNS.
 */
export function fetchResolverChain(context) {
    const { endpoint, timeLeft } = context;
    const peer = peerOf(endpoint);
    if (endpoint.bootstrapIps.length > 0 || parseIp(peer.host)) return fetchChain(context, peer, endpoint.bootstrapIps);

    const byName = fetchChain({ ...context, timeLeft: () => timeLeft(PROBE_TIMEOUT_MS) }, peer);
    return byName.catch(onFailure(async () => fetchChain(context, peer, await locate(context, peer.host))));
}

function lifeLeft({ notAfter }) {
    const now = new Date();
    if (notAfter < now) return 'Expired';
    const days = Math.floor(differenceInHours(notAfter, now) / 24);
    return days === 0 ? 'Less than a day left' : `${counted(days, 'day')} left`;
}

function certificateSection(certificate, index) {
    const { subject, issuer, names, notBefore, notAfter } = certificate;
    const values = {
        Subject: subject,
        Issuer: issuer,
        ...(index === 0 && { 'Names (SANs)': names }),
        'Valid from': formatUtc(notBefore),
    };
    const until = { label: 'Valid until', value: formatUtc(notAfter), note: lifeLeft(certificate) };
    return fields(index === 0 ? 'Server certificate' : `Issuer ${index}`, [...labelled(values, 'None'), until]);
}

/**
 * @param {Chain} chain
 * @returns {import('../report/result').Result}
 */
export function describeChain({ certificates, trusted, flaw }) {
    const sections = certificates.map(certificateSection);
    if (flaw) return { outcome: trusted ? 'warn' : 'fail', ...flaw, sections };
    return {
        outcome: 'ok',
        headline: `Valid · ${lifeLeft(certificates[0])}`,
        detail: 'The certificate matches the server’s name and leads to a public CA.',
        sections,
    };
}
