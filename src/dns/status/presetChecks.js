import { inspectPeer } from '../client';
import { isReachable, PROBE_TIMEOUT_MS } from '../probe';
import { endpointOf, peerOf } from '../resolver';

// Only a preset has a second protocol, and only a preset is sure to have a public certificate. Both checks ask that same
// resolver and nobody else, and neither rejects.

/** The other protocol, if the OS can use it and it is reachable here. Otherwise null. */
export async function findAlternative({ resolver, endpoint, situation, transport, signal }) {
    const other = resolver.isPreset && situation.os.protocols.find(protocol => protocol !== endpoint.protocol);
    const reachable = other && (await isReachable(transport, endpointOf(resolver, other), signal).catch(() => false));
    return reachable ? other : null;
}

/** Whether iOS trusts the resolver on the word of a root that someone installed. Android never does. */
export async function isInspected({ resolver, endpoint, situation, transport, signal }) {
    if (!resolver.isPreset || situation.os.setup !== 'select') return false;
    const limits = { timeoutMs: PROBE_TIMEOUT_MS, signal };
    return inspectPeer(transport, peerOf(endpoint), endpoint.bootstrapIps, limits).then(
        ({ userRoot }) => userRoot,
        () => false,
    );
}
