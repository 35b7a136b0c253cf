import { createSlice, original } from '@reduxjs/toolkit';
import { dequal } from 'dequal';

import { PRESETS } from '~/dns/presets';
import { verdictOf } from '~/dns/status/verdict';

function takeWish(state, change) {
    const { resolverId } = state.wish;
    Object.assign(state.wish, change);
    if (state.wish.resolverId !== resolverId && state.os) state.previousResolverId = resolverId ?? PRESETS[0].id;
    // A look at a phone that was off and should stay off is not worth a flash of "checking".
    if (state.wish.enabled || state.verdict.cause !== 'off') state.verdict = verdictOf('checking');
}

/** Keeps `protocols` the same array from one reading to the next, so that a tap does not rebuild the plan. */
function takeOs(state, os) {
    const protocols = original(state).os?.protocols;
    state.os = dequal(protocols, os.protocols) ? { ...os, protocols } : os;
}

/** The wish and the facts, kept apart: only the user changes the first, and only the second set the verdict. */
const slice = createSlice({
    name: 'protection',
    initialState: {
        wish: { enabled: false, resolverId: null, revision: 0 },
        previousResolverId: null,
        os: null,
        network: null,
        verdict: verdictOf('checking'),
        checkedAt: null,
    },
    reducers: {
        /** The payload is the user's change to the wish, if there is one. It shows at once, before it is written. */
        checkStarted: (state, { payload }) => takeWish(state, payload),
        phoneRead(state, { payload: { wish, os, network } }) {
            takeWish(state, wish);
            takeOs(state, os);
            state.network = network;
        },
        osRead: (state, { payload }) => takeOs(state, payload),
        checkFinished(state, { payload: { verdict, checkedAt } }) {
            Object.assign(state, { verdict, checkedAt });
            // Once a resolver has worked, a later fault is no reason to go back, which might drop a family filter.
            if (verdict.state === 'connected') state.previousResolverId = null;
        },
        alternativeFound(state, { payload: protocol }) {
            state.verdict.alternative = protocol;
        },
    },
});

export const { checkStarted, phoneRead, osRead, checkFinished, alternativeFound } = slice.actions;
export default slice.reducer;
