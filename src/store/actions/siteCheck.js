import { hasFilter } from '~/dns/resolver';
import { asOsReachesIt } from '~/dns/status/gather';
import { findSiteOutcome } from '~/tools/siteCheck';

import { selectActiveEndpoint, selectActiveResolver, selectStatus, selectStatusInputs } from '../selectors';
import { selectPhoneDns, selectResolverInUse } from './tools';

/** A custom resolver may have a filter that Sotto does not know of. */
export function selectMayBlockSites(state) {
    const resolver = selectActiveResolver(state);
    return !resolver.isPreset || hasFilter(resolver);
}

/** Whether the phone's lookups go to the selected resolver, with Sotto on. */
export const selectUsesActiveResolver = state =>
    selectStatus(state).state !== 'off' && selectResolverInUse(state)?.id === selectActiveResolver(state).id;

/** Resolves with a `SiteOutcome`. The name is kept nowhere, not even in History. */
export const checkSite =
    (name, signal) =>
    (dispatch, getState, { transport }) => {
        const { os, network } = selectStatusInputs(getState());
        const resolver = selectActiveResolver(getState());
        const endpoint = asOsReachesIt(selectActiveEndpoint(getState()), resolver, os.capabilities);
        const { exceptedDomains } = selectPhoneDns(getState());
        return findSiteOutcome(name, { transport, resolver, endpoint, network, exceptedDomains, signal });
    };
