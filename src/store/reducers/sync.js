import { createSlice } from '@reduxjs/toolkit';

import { restore, storageLoaded } from './app';

const slice = createSlice({
    name: 'sync',
    initialState: { account: null, tombstones: [] },
    reducers: {},
    extraReducers: builder => builder.addCase(storageLoaded, restore('sync')),
});

export default slice.reducer;
