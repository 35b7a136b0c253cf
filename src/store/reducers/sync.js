import { createSlice } from '@reduxjs/toolkit';

import { restore, storageLoaded } from './app';
import { cloudMerged, resolverDeleted, resolverSaved } from './resolvers';

function takeRecord(state, { payload, meta }) {
    if (meta.record) state.records[payload.id] = meta.record;
}

/**
 * `records` holds the latest word on every resolver that was ever synced, and `account` is the cloud account that the user
 * agreed to share them with. `trouble` is why the last attempt stopped: 'unavailable', 'full' or 'other_account'.
 */
const slice = createSlice({
    name: 'sync',
    initialState: { account: null, records: {}, trouble: null },
    reducers: {
        syncEnded(state, { payload: trouble }) {
            state.trouble = trouble;
        },
    },
    extraReducers: builder =>
        builder
            .addCase(storageLoaded, restore('sync'))
            .addCase(resolverSaved, takeRecord)
            .addCase(resolverDeleted, takeRecord)
            .addCase(cloudMerged, (state, { payload: { account, records } }) => Object.assign(state, { account, records })),
});

export const { syncEnded } = slice.actions;
export default slice.reducer;
