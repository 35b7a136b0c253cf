import { endpointFor } from '~/dns/resolver';

import { selectCapabilities } from '../selectors';
import { readNetwork } from './phone';
import { selectPhoneDns } from './tools';

/**
 * Tests an endpoint that need not be saved, over the protocol that this phone would use. It changes nothing.
 *
 * @returns {Promise<import('~/tools/endpointTest').TestResult>}
 */
export const testEndpoint =
    (endpoint, signal) =>
    async (dispatch, getState, { transport, clock }) => {
        // The store learns of a new network only after a delay.
        const network = await dispatch(readNetwork());
        if (network.type === 'none') return { outcome: 'fail', detail: 'No network connection.' };

        const state = getState();
        const { protocols, usesBootstrapIps } = selectCapabilities(state);
        // Required here so that a launch does not evaluate the certificate parser.
        return require('~/tools/endpointTest').runEndpointTest({
            transport,
            clock,
            endpoint: endpointFor(endpoint, {}, protocols),
            usesBootstrapIps,
            ...selectPhoneDns(state),
            signal,
        });
    };
