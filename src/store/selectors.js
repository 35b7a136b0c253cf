import { createSelector } from '@reduxjs/toolkit';

import { buildPlan } from '~/dns/plan';
import { PRESETS } from '~/dns/presets';
import { endpointFor } from '~/dns/resolver';

import { isUsable } from './storage/damage';

export const selectApplication = state => state.app.application;
export const selectSettings = state => state.settings;
export const selectCustomResolvers = state => state.resolvers;
export const selectDesired = state => state.protection.wish;
export const selectCheck = state => state.protection.verdict;

/** @returns {import('~/services/dnsApplier').DnsStatus} */
export const selectOs = state => state.protection.os;

/** @returns {import('~/services/dnsApplier').Capabilities} */
export const selectCapabilities = createSelector(
    [state => selectOs(state).protocols, state => selectOs(state).setup],
    (protocols, setup) => {
        const ios = setup === 'select';
        return {
            protocols,
            followsRules: ios,
            takesExceptions: ios,
            trustsInstalledRoots: ios,
            usesBootstrapIps: ios,
            syncsLive: ios,
        };
    },
);

/** False while the store holds defaults in place of settings that could not be read. Those must never reach the OS. */
export const selectSettingsReadable = state => isUsable(state.app.documents.data);

/** @returns {import('~/services/networkMonitor').Network} */
export const selectNetwork = state => state.protection.network;

export const selectResolvers = createSelector([selectCustomResolvers], custom => [...PRESETS, ...custom]);

export const selectResolver = (state, id) => selectResolvers(state).find(resolver => resolver.id === id);

export const selectActiveResolver = state => selectResolver(state, selectDesired(state).resolverId) ?? PRESETS[0];

/** The protocol that presets really use: the user's choice, if this phone has it. */
export function selectPresetProtocol(state) {
    const { protocols } = selectOs(state);
    return protocols.find(protocol => protocol === state.settings.presetProtocol) ?? protocols[0];
}

export const selectActiveEndpoint = createSelector(
    [selectActiveResolver, selectSettings, state => selectOs(state).protocols],
    endpointFor,
);

export const selectPlan = createSelector(
    [
        selectResolvers,
        selectSettings,
        state => selectOs(state).protocols,
        state => selectNetwork(state).location === 'denied',
    ],
    (resolvers, settings, protocols, locationDenied) => buildPlan({ resolvers, settings, protocols, locationDenied }),
);

/** @returns {import('~/dns/status/verdict').Situation} */
export const selectStatusInputs = createSelector(
    [selectDesired, selectPlan, selectOs, selectNetwork],
    (wish, plan, os, network) => ({ wish, plan, os, network }),
);

/** The resolver that was active before this one since launch, if it is still there. */
export function selectPreviousResolver(state) {
    const previous = selectResolver(state, state.protection.previousResolverId);
    return previous === selectActiveResolver(state) ? undefined : previous;
}
