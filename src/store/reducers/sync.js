import { createSlice } from '@reduxjs/toolkit';

import { documentLoaded } from './app';
import { resolversChanged } from './resolvers';

/**
 * `records` holds the latest record of every resolver that was ever synced, and `account` is the cloud account that the
 * user agreed to share them with. `error`, which is not stored, is why the last attempt fell short: 'other_account', 'limit',
 * 'bug' or a Failure's code.
 */
const slice = createSlice({
    name: 'sync',
    initialState: { account: null, records: {}, error: null },
    reducers: {
        accountAgreed(state, { payload: account }) {
            state.account = account;
        },
        syncEnded(state, { payload: error }) {
            state.error = error;
        },
    },
    extraReducers: builder =>
        builder
            .addCase(documentLoaded, (state, { payload }) => Object.assign(state, payload.content.sync))
            .addCase(resolversChanged, (state, { payload }) => ({ ...state, records: payload.records })),
});

export const { accountAgreed, syncEnded } = slice.actions;
export default slice.reducer;
