/* global require */
import { createSelector } from '@reduxjs/toolkit';

import { endpointFor } from '~/dns/resolver';
import { conceal } from '~/tools/report/conceal';
import { toToolRun } from '~/tools/report/toolRun';
import { runDiagnostic } from '~/tools/run';

import { settingsChanged } from '../reducers/settings';
import {
    selectActiveEndpoint,
    selectActiveResolver,
    selectCapabilities,
    selectCustomResolvers,
    selectResolvers,
    selectSettings,
} from '../selectors';
import { recordRun } from './history';
import { callPhone } from './phone';
import { checkNow } from './protection';
import { save } from './storage';

/** The resolvers that Benchmark times. Until the user says otherwise, those are the presets and the active one. */
export const selectTickedResolvers = createSelector(
    [selectResolvers, selectActiveResolver, state => state.settings.benchmarkTicks],
    (resolvers, active, ticks) => resolvers.filter(({ id, isPreset }) => ticks[id] ?? (isPreset || id === active.id)),
);

export const tickResolver = (id, ticked) =>
    save(({ settings }) => settingsChanged({ benchmarkTicks: { ...settings.benchmarkTicks, [id]: ticked } }));

/**
 * Runs a tool and records it in History. A run that learns nothing rejects with a Failure, and is not recorded.
 *
 * @param {{ tool: string, text?: string, type?: string }} request
 * @returns {Promise<{ report: object, concealed: object, recorded: Promise<void> }>} `report` is for the tool's own screen,
 *     and `concealed` for anywhere else. The result does not wait for History: `recorded` rejects if that was not written.
 */
export const runTool =
    (request, { signal, onProgress = () => {} } = {}) =>
    async (dispatch, getState, { transport, networkMonitor, random, tasks }) => {
        // Required here so that a launch does not evaluate axios, and kept because it holds IANA's list of registries.
        tasks.lookupClient ??= require('~/tools/lookupClient').createLookupClient(transport);
        const network = await callPhone('unconfirmed', () => networkMonitor.current());
        const state = getState();
        const { protocols } = selectCapabilities(state);
        const withEndpoint = resolver => ({ resolver, endpoint: endpointFor(resolver, selectSettings(state), protocols) });

        const report = await runDiagnostic(request, {
            transport,
            lookupClient: tasks.lookupClient,
            network,
            random,
            resolver: selectActiveResolver(state),
            endpoint: selectActiveEndpoint(state),
            contenders: selectTickedResolvers(state).map(withEndpoint),
            checkProtection: () => dispatch(checkNow()),
            onProgress,
            signal,
        });

        // A preset's address is public, so it is hidden only where it is the subject, and not in "who is 9.9.9.9?"
        const subjects = request.tool === 'certInspector' ? [selectActiveResolver(state)] : [];
        const concealed = conceal(report, [...selectCustomResolvers(state), ...subjects]);
        return { report, concealed, recorded: dispatch(recordRun(toToolRun(concealed, random.uuid()))) };
    };
