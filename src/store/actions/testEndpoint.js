import { endpointFor } from '~/dns/resolver';

import { selectCapabilities, selectCheck, selectNetwork, selectOs, selectResolver, selectSettings } from '../selectors';

/** iOS stays set to a resolver while a rule or a pause turns it off. */
const selectResolverInUse = state =>
    selectCheck(state).state === 'off' ? null : (selectResolver(state, selectOs(state).inUse?.id) ?? null);

/**
 * Tests an endpoint that need not be saved, over the protocol that this phone would use. It changes nothing, and rejects
 * only when cancelled.
 *
 * @returns {Promise<import('~/tools/endpointTest').TestResult>}
 */
export const testEndpoint =
    (endpoint, signal) =>
    async (dispatch, getState, { transport, clock }) => {
        const state = getState();
        if (selectNetwork(state).type === 'none') return { outcome: 'fail', detail: 'No network connection.' };

        const { protocols, usesBootstrapIps } = selectCapabilities(state);
        // Required here so that a launch does not evaluate the certificate parser.
        return require('~/tools/endpointTest').runEndpointTest({
            transport,
            clock,
            endpoint: endpointFor(endpoint, {}, protocols),
            usesBootstrapIps,
            resolverInUse: selectResolverInUse(state),
            endpointFor: resolver => endpointFor(resolver, selectSettings(state), protocols),
            signal,
        });
    };
