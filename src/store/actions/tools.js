/* global require */
import { createSelector } from '@reduxjs/toolkit';

import { endpointFor } from '~/dns/resolver';
import { conceal } from '~/tools/report/conceal';
import { toToolRun } from '~/tools/report/toolRun';
import { runDiagnostic } from '~/tools/run';
import { TOOLS } from '~/tools/table';

import { settingsChanged } from '../reducers/settings';
import { domainEntered } from '../reducers/tools';
import {
    selectActiveEndpoint,
    selectActiveResolver,
    selectCapabilities,
    selectCheck,
    selectCustomResolvers,
    selectResolvers,
    selectSettings,
} from '../selectors';
import { recordRun } from './history';
import { checkNow } from './protection';
import { save } from './storage';

/** The resolvers that Benchmark times. Until the user says otherwise, those are the presets and the active one. */
export const selectTickedResolvers = createSelector(
    [selectResolvers, selectActiveResolver, state => state.settings.benchmarkTicks],
    (resolvers, active, ticks) => resolvers.filter(({ id, isPreset }) => ticks[id] ?? (isPreset || id === active.id)),
);

/** The selected resolver, or null if the phone has not taken it. */
export const selectAppliedResolver = state =>
    selectCheck(state).errorCode === 'disabled_by_os' ? null : selectActiveResolver(state);

const selectResolverInUse = state => (selectCheck(state).state === 'off' ? null : selectAppliedResolver(state));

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
    async (dispatch, getState, { transport, networkMonitor, clock, random, tasks }) => {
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
            random,
            resolver,
            endpoint: selectActiveEndpoint(state),
            resolverInUse: selectResolverInUse(state),
            resolvers: selectResolvers(state),
            tickedResolvers: selectTickedResolvers(state),
            endpointFor: each => endpointFor(each, selectSettings(state), selectCapabilities(state).protocols),
            checkProtection: () => dispatch(checkNow()),
            onProgress,
            signal,
        });

        const concealed = conceal(report, selectCustomResolvers(state), describesResolver ? resolver : undefined);
        return { report, concealed, recorded: dispatch(recordRun(toToolRun(concealed, random.uuid()))) };
    };
