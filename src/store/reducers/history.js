import { createSlice } from '@reduxjs/toolkit';

import { documentLoaded } from './app';

export const HISTORY_LENGTH = 50;

/** The latest tool runs, newest first. */
const slice = createSlice({
    name: 'history',
    initialState: [],
    reducers: {
        runRecorded: (state, { payload: run }) => [run, ...state].slice(0, HISTORY_LENGTH),
    },
    extraReducers: builder => builder.addCase(documentLoaded, (state, { payload }) => payload.content.history ?? state),
});

export const { runRecorded } = slice.actions;
export default slice.reducer;
