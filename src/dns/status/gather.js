import { dialsByAddress, probe, PROBE_TIMEOUT_MS, probeByAddress } from '../probe';
import { isPublicResolver, serverOf } from '../resolver';
import { readCertificate } from './diagnose';
import { mayGoElsewhere } from './judge';

/** @typedef {{ probe: Promise<object> | null, certificate: Promise<object | null> | null }} DirectChecks */

const NO_TIME_LEFT = { ok: false, code: 'timeout' };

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

const mayBeInspected = ({ inputs, resolver }) => inputs.os.capabilities.trustsInstalledRoots && isPublicResolver(resolver);

/** Resolves with undefined if there is no way to find the resolver's host. */
async function probeByName({ inputs, transport, endpoint, signal }, systemLookup, timeLeft) {
    // Lookups may be plain during a pause, and the resolver's answer is still needed to end one.
    if (inputs.os.desired.pause) return probeByAddress(transport, endpoint, timeLeft());
    // The OS never looks this host up, so the app does so only once its lookups are known not to be plain.
    if (endpoint.bootstrapIps.length > 0) {
        const { lookup } = await systemLookup;
        if (lookup === 'plain' || lookup === 'failed') return undefined;
        if (lookup === 'pending') return NO_TIME_LEFT;
        const mayBePlain = lookup === 'cached' || (lookup === 'unknown' && mayGoElsewhere(inputs));
        if (mayBePlain) return probeByAddress(transport, endpoint, timeLeft());
    }
    return probe(transport, endpoint, signal, timeLeft().timeoutMs);
}

/** Resolves with the facts of every check: the system lookup, the probe and, where it matters, the certificate. */
export async function gatherFacts(subject, systemLookup, timeLeft) {
    const { endpoint, started = startDirectChecks(subject) } = subject;
    const [lookupFact, probed, certificate] = await Promise.all([
        systemLookup,
        started.probe ?? probeByName(subject, systemLookup, timeLeft),
        started.certificate ?? (mayBeInspected(subject) ? readCertificate(subject, endpoint, timeLeft()) : null),
    ]);
    return { ...lookupFact, probe: probed, certificate };
}
