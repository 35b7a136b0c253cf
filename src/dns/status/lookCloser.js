import { firstToAnswer } from '../client';
import { isReachable, PROBE_TIMEOUT_MS } from '../probe';
import { endpointOf, peerOf } from '../resolver';

async function findAlternative({ resolver, endpoint, protocols, transport, signal }) {
    const alternative = protocols.find(protocol => protocol !== endpoint.protocol);
    const reachable = alternative && (await isReachable(transport, endpointOf(resolver, alternative), signal));
    return reachable ? { alternative } : null;
}

async function findInspection({ endpoint, transport, signal }) {
    const inspect = (address, limits) => transport.inspect({ ...peerOf(endpoint), address, ...limits });
    const { userRoot } = await firstToAnswer(endpoint.bootstrapIps, { timeoutMs: PROBE_TIMEOUT_MS, signal }, inspect);
    return userRoot ? { inspected: true } : null;
}

/**
 * What is worth adding to a verdict that is already shown, or null. It asks the same resolver and nobody else. Only a
 * preset has a second protocol, and only a preset is sure to have a public certificate.
 *
 * @param {import('./verdict').Verdict} verdict One that has a probe among its facts.
 */
export async function lookCloser({ state, facts }, options) {
    const find = facts.probe.ok ? state === 'connected' && findInspection : findAlternative;
    return options.resolver.isPreset && find ? find(options).catch(() => null) : null;
}
