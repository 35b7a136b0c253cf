import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
    name: 'app',
    initialState: { phase: 'loading', setAside: [] },
    reducers: {
        /** `data` holds the stored slices by name; `setAside` names the documents that could not be read. */
        storageLoaded: (state, { payload }) => ({ ...state, setAside: payload.setAside }),
        setAsideDismissed: state => ({ ...state, setAside: [] }),
        launched: state => ({ ...state, phase: 'ready' }),
        launchFailed: state => ({ ...state, phase: 'failed' }),
    },
});

export const { storageLoaded, setAsideDismissed, launched, launchFailed } = slice.actions;
export default slice.reducer;

/** The case reducer by which the slice of this name takes its part of what was loaded. */
export const restore =
    name =>
    (state, { payload }) =>
        payload.data[name] ?? state;
