import { createSlice } from '@reduxjs/toolkit';

import { restore, storageLoaded } from './app';

/** A change carries its sync record, if it has one, so that the two are stored together or not at all. */
const withRecord = reducer => ({ reducer, prepare: (payload, record) => ({ payload, meta: { record } }) });

/** The custom resolvers. */
const slice = createSlice({
    name: 'resolvers',
    initialState: [],
    reducers: {
        resolverSaved: withRecord((state, { payload: resolver }) => {
            const index = state.findIndex(({ id }) => id === resolver.id);
            state[index < 0 ? state.length : index] = resolver;
        }),
        resolverDeleted: withRecord((state, { payload }) => state.filter(({ id }) => id !== payload.id)),
        cloudMerged: (state, { payload }) => payload.resolvers,
        changeElsewhereSeen(state, { payload: id }) {
            delete state.find(resolver => resolver.id === id)?.elsewhere;
        },
    },
    extraReducers: builder => builder.addCase(storageLoaded, restore('resolvers')),
});

export const { resolverSaved, resolverDeleted, cloudMerged, changeElsewhereSeen } = slice.actions;
export default slice.reducer;
