import { createSlice } from '@reduxjs/toolkit';

import { restore, storageLoaded } from './app';

const slice = createSlice({
    name: 'settings',
    initialState: {
        onboarded: false,
        ruleMode: 'always',
        includeSsids: [],
        excludeSsids: [],
        presetProtocol: 'doh',
        benchmarkTicks: {},
        syncEnabled: false,
        automationToken: null,
    },
    reducers: {
        settingsChanged: (state, { payload }) => ({ ...state, ...payload }),
    },
    extraReducers: builder => builder.addCase(storageLoaded, restore('settings')),
});

export const { settingsChanged } = slice.actions;
export default slice.reducer;
