import { createSlice, original } from '@reduxjs/toolkit';
import { dequal } from 'dequal';

import { resultOf } from '~/dns/status/judge';

const CHECKING = resultOf('checking');

/** Keeps each object that has not changed, so that a new reading of the phone recomputes and redraws nothing. */
const keepUnchanged = (old, next) =>
    dequal(old, next)
        ? old
        : Object.fromEntries(
              Object.entries(next).map(([key, value]) => [key, dequal(old?.[key], value) ? old[key] : value]),
          );

const sameNetwork = (a, b) => dequal([a?.type, a?.ssid, a?.dnsServers], [b.type, b.ssid, b.dnsServers]);

/**
 * `requested` is what the user has just asked for, shown until native code has answered. `lastConnectedId` is the resolver
 * that last worked on this network. `sequence` numbers the change that `os` was read after, so that a late reading of an
 * earlier one is dropped.
 */
const slice = createSlice({
    name: 'protection',
    initialState: {
        os: null,
        network: null,
        sequence: 0,
        requested: {},
        check: CHECKING,
        checkedAt: null,
        lastConnectedId: null,
    },
    reducers: {
        checkStarted(state, { payload: requested }) {
            Object.assign(state.requested, requested);
            // A look at a phone that is off and stays off is not worth a flash of "Checking".
            if (state.requested.enabled || state.os?.desired.enabled) state.check = CHECKING;
        },
        phoneRead(state, { payload: { os, network, sequence = state.sequence, isLatest } }) {
            if (sequence < state.sequence) return;
            state.sequence = sequence;
            const before = original(state);
            // A result is worded from the reading that it was made on, so it cannot outlast that.
            if (os.basis !== before.os?.basis) state.check = CHECKING;
            if (!sameNetwork(before.network, network)) state.lastConnectedId = null;
            if (isLatest) state.requested = {};
            state.os = keepUnchanged(before.os, os);
            state.network = keepUnchanged(before.network, network);
        },
        checkFinished(state, { payload: { result, checkedAt } }) {
            Object.assign(state, { check: result, checkedAt, requested: {} });
            const resolverId = state.os?.desired.resolver?.id;
            if (result.state === 'connected') state.lastConnectedId = resolverId;
            else if (result.facts.probe?.ok === false && state.lastConnectedId === resolverId) state.lastConnectedId = null;
        },
    },
});

export const { checkStarted, phoneRead, checkFinished } = slice.actions;
export default slice.reducer;
