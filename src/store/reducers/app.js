import { createSlice } from '@reduxjs/toolkit';

/**
 * `troubles` says, by name, what became of each stored document that could not be read: 'set_aside' once a copy of it is
 * safe, or 'locked' when it must be left as it is, so that nothing is saved over it.
 */
const slice = createSlice({
    name: 'app',
    initialState: { phase: 'loading', troubles: {}, application: null },
    reducers: {
        /** The payload's `data` holds the stored slices by name. */
        storageLoaded: (state, { payload }) => ({ ...state, troubles: payload.troubles }),
        troubleDismissed(state, { payload: name }) {
            delete state.troubles[name];
        },
        launched: (state, { payload: application }) => ({ ...state, phase: 'ready', application }),
        launchFailed: state => ({ ...state, phase: 'failed' }),
    },
});

export const { storageLoaded, troubleDismissed, launched, launchFailed } = slice.actions;
export default slice.reducer;

/** The case reducer by which the slice of this name takes its part of what was loaded. */
export const restore = name => (state, action) => action.payload.data[name] ?? state;
