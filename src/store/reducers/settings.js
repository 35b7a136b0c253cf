import { createSlice } from '@reduxjs/toolkit';

import { storageLoaded } from './app';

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
    extraReducers: builder =>
        builder.addCase(storageLoaded, (state, { payload: { data, troubles } }) => {
            // Whoever has unreadable data is no newcomer, and must reach Home to be told.
            return data.settings ?? { ...state, onboarded: 'data' in troubles };
        }),
});

export const { settingsChanged } = slice.actions;
export default slice.reducer;
