import { createSlice } from '@reduxjs/toolkit';

import { DEFAULT_SETTINGS } from '~/dns/schema';

import { REPLACEMENT_SETTINGS } from '../storage/mendSettings';
import { documentLoaded, documentLocked } from './app';

const slice = createSlice({
    name: 'settings',
    initialState: DEFAULT_SETTINGS,
    reducers: {
        settingsChanged: (state, { payload }) => ({ ...state, ...payload }),
    },
    extraReducers: builder =>
        builder
            .addCase(documentLoaded, (state, { payload }) => payload.content.settings ?? state)
            .addCase(documentLocked, (state, { payload }) => (payload.name === 'data' ? REPLACEMENT_SETTINGS : state)),
});

export const { settingsChanged } = slice.actions;
export default slice.reducer;
