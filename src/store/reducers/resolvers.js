import { createSlice } from '@reduxjs/toolkit';

import { restore, storageLoaded } from './app';

/** The custom resolvers. */
const slice = createSlice({
    name: 'resolvers',
    initialState: [],
    reducers: {
        resolverSaved(state, { payload: resolver }) {
            const index = state.findIndex(({ id }) => id === resolver.id);
            state[index < 0 ? state.length : index] = resolver;
        },
        resolverDeleted: (state, { payload }) => state.filter(({ id }) => id !== payload.id),
    },
    extraReducers: builder => builder.addCase(storageLoaded, restore('resolvers')),
});

export const { resolverSaved, resolverDeleted } = slice.actions;
export default slice.reducer;
