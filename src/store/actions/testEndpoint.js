import { probe } from '~/dns/probe';

import { selectNetwork } from '../selectors';

/** Probes an endpoint that need not be saved, and changes nothing. Rejects only when cancelled. */
export const testEndpoint =
    (endpoint, signal) =>
    async (dispatch, getState, { transport }) => {
        if (selectNetwork(getState()).type === 'none') return { ok: false, message: 'No network connection.' };
        return probe(transport, endpoint, signal);
    };
