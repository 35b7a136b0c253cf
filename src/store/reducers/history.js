import { createSlice } from '@reduxjs/toolkit';

import { restore, storageLoaded } from './app';

export const HISTORY_LENGTH = 50;

/** The latest tool runs, newest first. */
const slice = createSlice({
    name: 'history',
    initialState: [],
    reducers: {
        runRecorded: (state, { payload: run }) => [run, ...state].slice(0, HISTORY_LENGTH),
        historyCleared: () => [],
    },
    extraReducers: builder => builder.addCase(storageLoaded, restore('history')),
});

export const { runRecorded, historyCleared } = slice.actions;
export default slice.reducer;
