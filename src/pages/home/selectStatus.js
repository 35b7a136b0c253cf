import { createSelector } from '@reduxjs/toolkit';

import { PROTOCOL_NAMES } from '~/dns/resolver';
import { configInUse, needsSetup, plannedFor } from '~/dns/status/verdict';
import { selectActiveEndpoint, selectActiveResolver, selectCheck, selectStatusInputs } from '~/store/selectors';

import { WORDING } from './statusWording';

/** The verdict with its wording, and the resolver that the phone really uses if that is one of Sotto's. */
export const selectStatus = createSelector(
    [selectCheck, selectStatusInputs, selectActiveResolver, selectActiveEndpoint],
    (verdict, situation, resolver, endpoint) => {
        const { wish, plan, os, network } = situation;
        const config = configInUse(situation);
        const known = config && plannedFor(plan, config);
        const foreignHost = config && !known && os.setup === 'grant' ? config.serverName : null;
        const wording = WORDING[verdict.cause]({
            enabled: wish.enabled,
            name: resolver.name,
            protocol: PROTOCOL_NAMES[endpoint.protocol],
            alternative: verdict.alternative,
            inspected: verdict.inspected,
            probeMessage: verdict.facts.probe?.message,
            inUse: config && (known?.name ?? foreignHost ?? 'its earlier resolver'),
            foreignHost,
            pendingSetup: needsSetup(os) ? os.setup : null,
            vpn: network.vpn,
        });
        return { ...verdict, ...wording, resolverInUse: known };
    },
);
