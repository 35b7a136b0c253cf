import { resultWithin } from '../deadline';
import { dialsByAddress, probe, PROBE_TIMEOUT_MS, probeByAddress } from '../probe';
import { isPublicResolver, serverOf } from '../resolver';
import { readCertificate } from './diagnose';
import { mayGoElsewhere } from './judge';

/** @typedef {{ probe: Promise<object> | null, certificate: Promise<object | null> | null }} DirectChecks */

export const TOO_SLOW = { ok: false, code: 'timeout' };

/** Leaves out bootstrap IPs that the OS does not use. A preset's are known to be right, and save a lookup. */
export function asOsReachesIt(endpoint, { isPreset }, { usesBootstrapIps }) {
    return { ...endpoint, bootstrapIps: usesBootstrapIps || isPreset ? serverOf(endpoint).bootstrapIps : [] };
}

/**
 * Starts the checks that need no lookup, and so need not wait for the OS to switch.
 *
 * @returns {DirectChecks}
 */
export function startDirectChecks(subject) {
    const { transport, endpoint, signal } = subject;
    const readsCertificate = mayBeInspected(subject) && endpoint.bootstrapIps.length > 0;
    return {
        probe: dialsByAddress(transport, endpoint) ? probe(transport, endpoint, signal) : null,
        certificate: readsCertificate ? readCertificate(subject, endpoint, { timeoutMs: PROBE_TIMEOUT_MS, signal }) : null,
    };
}

export const mayBeInspected = ({ inputs, resolver }) =>
    inputs.os.capabilities.trustsInstalledRoots && isPublicResolver(resolver);

/** Resolves with null if there is no way to find the resolver's host. */
async function probeByName({ inputs, transport, endpoint, signal }, systemLookup, timeLeft) {
    // The OS never looks this host up, so the app does so only once its lookups are known not to be plain.
    if (endpoint.bootstrapIps.length > 0) {
        const { lookup } = await systemLookup;
        if (lookup === 'plain' || lookup === 'failed') return null;
        if (lookup === 'pending') return TOO_SLOW;
        const mayBePlain = lookup === 'cached' || (lookup === 'unknown' && mayGoElsewhere(inputs));
        if (mayBePlain) return probeByAddress(transport, endpoint, timeLeft());
    }
    return probe(transport, endpoint, signal);
}

/**
 * Starts what every check needs besides the system lookup: the probe and, where it matters, the certificate.
 *
 * @returns `inTime` resolves with the facts as they stand within the check's time. A probe that had to wait for the lookup
 *     still gets its own 3 seconds, so it may be `pending` there. `probing` resolves with its result.
 */
export function gatherFacts(subject, systemLookup, timeLeft) {
    const { endpoint, started = startDirectChecks(subject) } = subject;
    const probing = started.probe ?? probeByName(subject, systemLookup, timeLeft);
    const inTime = Promise.all([
        systemLookup,
        resultWithin(PROBE_TIMEOUT_MS, probing),
        started.certificate ?? (mayBeInspected(subject) ? readCertificate(subject, endpoint, timeLeft()) : undefined),
    ]).then(([lookupFact, probed = { ...TOO_SLOW, pending: true }, certificate]) => ({
        ...lookupFact,
        probe: probed,
        certificate,
    }));
    return { inTime, probing };
}
