import { createSelector } from '@reduxjs/toolkit';

import { endpointFor } from '~/dns/resolver';
import { exceptionsIn } from '~/dns/rules/exceptions';
import { CAUSES } from '~/dns/status/wording';
import { conceal } from '~/tools/report/conceal';
import { toToolRun } from '~/tools/report/toolRun';
import { runDiagnostic } from '~/tools/run';
import { TOOLS } from '~/tools/table';

import { settingsChanged } from '../reducers/settings';
import { domainEntered } from '../reducers/tools';
import {
    selectActiveEndpoint,
    selectActiveResolver,
    selectCustomResolvers,
    selectOs,
    selectResolvers,
    selectSettings,
    selectStatus,
} from '../selectors';
import { recordRun } from './history';
import { checkNow } from './protection';
import { save } from './storage';

/** The resolvers that Benchmark times. Until the user says otherwise, those are the presets and the active one. */
export const selectTickedResolvers = createSelector(
    [selectResolvers, selectActiveResolver, state => state.settings.benchmarkTicks],
    (resolvers, active, ticks) => resolvers.filter(({ id, isPreset }) => ticks[id] ?? (isPreset || id === active.id)),
);

/** The resolver that Benchmark marks as active: the selected one, unless the phone has failed to take it. */
export function selectMarkedResolverId(state) {
    const { cause, inUse } = selectOs(state);
    return CAUSES[cause].state === 'error' ? inUse?.id : selectActiveResolver(state).id;
}

/** The one of Sotto's resolvers that the phone's lookups go to on this network, or null. */
export function selectResolverInUse(state) {
    if (!selectStatus(state).resolverInUse) return null;
    const { id } = selectOs(state).inUse;
    // The active one may be missing from the list, if that was damaged.
    return [selectActiveResolver(state), ...selectResolvers(state)].find(resolver => resolver.id === id) ?? null;
}

/** Where the phone's own lookups go, and how it reaches a resolver, as the tools' context has them. */
export function selectPhoneDns(state) {
    const { cause, desired, capabilities } = selectOs(state);
    return {
        resolverInUse: selectResolverInUse(state),
        exceptedDomains: cause === 'not_applied' ? [] : exceptionsIn(desired.rules),
        endpointFor: resolver => endpointFor(resolver, selectSettings(state), capabilities.protocols),
    };
}

export const tickResolver = (id, ticked) =>
    save(({ settings }) => settingsChanged({ benchmarkTicks: { ...settings.benchmarkTicks, [id]: ticked } }));

/**
 * Runs a tool and records it in History. A run that learns nothing rejects with a Failure, and is not recorded.
 *
 * @param {import('~/tools/run').Request} request
 * @returns {Promise<{ report: object, concealed: object, recorded: Promise<void> }>} `report` is for the tool's own screen,
 *     and `concealed` for anywhere else. The result does not wait for History: `recorded` rejects if that was not written.
 */
export const runTool =
    (request, { signal, onProgress = () => {} } = {}) =>
    async (dispatch, getState, { transport, networkMonitor, clock, application, random, tasks }) => {
        // Required here so that a launch does not evaluate axios, and kept because it holds IANA's list of registries.
        tasks.lookupClient ??= require('~/tools/lookupClient').createLookupClient(transport);
        const { field, describesResolver } = TOOLS[request.tool];
        const domain = field?.read(request.text, request).domain;
        if (domain) dispatch(domainEntered(domain));

        const state = getState();
        const resolver = selectActiveResolver(state);
        const report = await runDiagnostic(request, {
            transport,
            lookupClient: tasks.lookupClient,
            networkMonitor,
            clock,
            builtAt: application.builtAt,
            random,
            resolver,
            endpoint: selectActiveEndpoint(state),
            ...selectPhoneDns(state),
            resolvers: selectResolvers(state),
            tickedResolvers: selectTickedResolvers(state),
            checkProtection: () => dispatch(checkNow()),
            onProgress,
            signal,
        });

        const concealed = conceal(report, selectCustomResolvers(state), describesResolver ? resolver : undefined);
        return { report, concealed, recorded: dispatch(recordRun(toToolRun(concealed, random.uuid()))) };
    };
