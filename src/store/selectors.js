import { createSelector } from '@reduxjs/toolkit';
import { dequal } from 'dequal';

import { buildNativeConfig } from '~/dns/nativeConfig';
import { PRESETS } from '~/dns/presets';
import { DEFAULT_PORTS, endpointFor, serverOf } from '~/dns/resolver';
import { compileRules } from '~/dns/rules';
import { describeStatus } from '~/dns/status/describe';

import { isUsable } from './storage/damage';

export const selectApplication = state => state.app.application;
export const selectSettings = state => state.settings;
export const selectCustomResolvers = state => state.resolvers;

/** @returns {import('~/dns/status/judge').CheckResult} */
export const selectCheck = state => state.protection.check;

/** @returns {import('~/services/dnsApplier').DnsStatus} */
export const selectOs = state => state.protection.os;

/** @returns {import('~/services/dnsApplier').Capabilities} */
export const selectCapabilities = state => selectOs(state).capabilities;

/** Where the switch stands and which resolver is selected, counting a change that native code has yet to answer. */
export const selectDesired = createSelector(
    [state => selectOs(state).desired, state => state.protection.requested],
    (desired, requested) => ({
        enabled: requested.enabled ?? desired.enabled,
        resolverId: requested.resolverId ?? desired.resolver?.id ?? null,
    }),
);

/** Whether the last change has to be finished by the user, in system Settings. */
export function selectWaitsOnUser(state) {
    const { cause, setupDone } = selectOs(state);
    return !setupDone && ['needs_setup', 'finish_in_settings', 'changed_outside'].includes(cause);
}

/** False while the store holds defaults in place of settings that could not be read. Those must never reach the OS. */
export const selectSettingsReadable = state => isUsable(state.app.documents.data);

/** @returns {import('~/services/networkMonitor').Network} */
export const selectNetwork = state => state.protection.network;

export const selectResolvers = createSelector([selectCustomResolvers], custom => [...PRESETS, ...custom]);

export const selectResolver = (state, id) => selectResolvers(state).find(resolver => resolver.id === id);

/** The desired state's own copy of its resolver, on which the phone stays even when the stored list has lost it. */
const selectRecordedResolver = createSelector(
    [state => selectOs(state).desired.resolver],
    recorded =>
        recorded && {
            ...recorded.server,
            id: recorded.id,
            name: recorded.name,
            port: DEFAULT_PORTS.dot,
            filtering: 'none',
            isPreset: false,
            synced: false,
        },
);

export const selectActiveResolver = state =>
    selectResolver(state, selectDesired(state).resolverId) ?? selectRecordedResolver(state) ?? PRESETS[0];

/** While the settings cannot be read, presets keep the protocol that the phone has, and do not take the default one. */
const selectSettingsForPhone = createSelector(
    [selectSettings, selectSettingsReadable, state => selectRecordedResolver(state)?.protocol],
    (settings, readable, presetProtocol) => (readable || !presetProtocol ? settings : { ...settings, presetProtocol }),
);

export const selectActiveEndpoint = createSelector(
    [selectActiveResolver, selectRecordedResolver, selectSettingsReadable, selectSettingsForPhone, selectCapabilities],
    (active, recorded, readable, settings, { protocols }) =>
        endpointFor(!readable && recorded?.id === active.id ? recorded : active, settings, protocols),
);

export const selectRules = createSelector(
    [
        selectSettings,
        state => selectNetwork(state).location === 'denied',
        state => selectCapabilities(state).takesExceptions,
    ],
    (settings, locationDenied, takesExceptions) => compileRules(settings, { locationDenied, takesExceptions }),
);

export const selectNativeConfig = createSelector(
    [selectResolvers, selectSettingsForPhone, selectCapabilities, selectRules],
    (resolvers, settings, { protocols }, rules) => buildNativeConfig({ resolvers, settings, protocols, rules }),
);

/** @returns {import('~/dns/status/judge').StatusInputs} */
export const selectStatusInputs = createSelector(
    [selectOs, selectNetwork, selectSettingsReadable, selectRules, selectActiveEndpoint],
    (os, network, readable, rules, endpoint) => ({
        os,
        network,
        upToDate: !readable || dequal([os.desired.rules, os.desired.resolver?.server], [rules, serverOf(endpoint)]),
    }),
);

/** The one status that every screen, widget and action draws on. */
export const selectStatus = createSelector([selectCheck, selectStatusInputs, selectActiveResolver], describeStatus);

/** Another resolver that was Connected on this network, and has not failed here since. */
export function selectPreviousResolver(state) {
    const previous = selectResolver(state, state.protection.lastConnectedId);
    return previous?.id === selectActiveResolver(state).id ? undefined : previous;
}
