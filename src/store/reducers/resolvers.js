import { createSlice } from '@reduxjs/toolkit';

import { documentLoaded } from './app';

/** The custom resolvers. */
const slice = createSlice({
    name: 'resolvers',
    initialState: [],
    reducers: {
        /** The payload has the new `resolvers` and their sync `records`, so that both are stored or neither is. */
        resolversChanged: (state, { payload }) => payload.resolvers,
        changeElsewhereSeen(state, { payload: id }) {
            delete state.find(resolver => resolver.id === id)?.elsewhere;
        },
        newNameSeen(state, { payload: id }) {
            delete state.find(resolver => resolver.id === id)?.formerName;
        },
    },
    extraReducers: builder => builder.addCase(documentLoaded, (state, { payload }) => payload.content.resolvers ?? state),
});

export const { resolversChanged, changeElsewhereSeen, newNameSeen } = slice.actions;
export default slice.reducer;
