import { createSlice } from '@reduxjs/toolkit';

import { DEFAULT_SETTINGS } from '~/dns/schema';

import { storageLoaded } from './app';

const slice = createSlice({
    name: 'settings',
    initialState: DEFAULT_SETTINGS,
    reducers: {
        settingsChanged: (state, { payload }) => ({ ...state, ...payload }),
    },
    extraReducers: builder =>
        builder.addCase(storageLoaded, (state, { payload: { data, troubles } }) => {
            // Whoever has unreadable data is no newcomer, and must reach Home to be told.
            return { ...state, onboarded: 'data' in troubles, ...data.settings };
        }),
});

export const { settingsChanged } = slice.actions;
export default slice.reducer;
