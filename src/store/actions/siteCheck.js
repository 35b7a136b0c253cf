import { hasFilter } from '~/dns/resolver';
import { exceptionsIn } from '~/dns/rules/exceptions';
import { asOsReachesIt } from '~/dns/status/check';
import { findSiteOutcome } from '~/tools/siteCheck';

import { selectActiveEndpoint, selectActiveResolver, selectStatus, selectStatusInputs } from '../selectors';

/** A custom resolver may have a filter that Sotto does not know of. */
export function selectMayBlockSites(state) {
    const resolver = selectActiveResolver(state);
    return !resolver.isPreset || hasFilter(resolver);
}

/** Whether the phone's lookups go to the selected resolver, with Sotto on. */
export function selectUsesActiveResolver(state) {
    const status = selectStatus(state);
    return status.state !== 'off' && status.resolverInUse === selectActiveResolver(state).name;
}

/** Resolves with a `SiteOutcome`. The name is kept nowhere, not even in History. */
export const checkSite =
    (name, signal) =>
    (dispatch, getState, { transport }) => {
        const { os, network } = selectStatusInputs(getState());
        const resolver = selectActiveResolver(getState());
        const endpoint = asOsReachesIt(selectActiveEndpoint(getState()), resolver, os.capabilities);
        const exceptions = os.cause === 'not_applied' ? [] : exceptionsIn(os.desired.rules);
        return findSiteOutcome(name, { transport, resolver, endpoint, network, exceptions, signal });
    };
