import { createSlice } from '@reduxjs/toolkit';

/**
 * `documents` says what became of each stored document. Its `status` is 'loading', 'ready', 'unreadable' or 'newer' (from
 * a newer release), and only one that is ready is saved over. `damage` lists the repairs that the user has yet to see.
 */
const slice = createSlice({
    name: 'app',
    initialState: {
        phase: 'loading',
        application: null,
        documents: { data: { status: 'loading', damage: [] }, history: { status: 'loading', damage: [] } },
    },
    reducers: {
        /** The payload's `content` holds the stored slices by name. */
        documentLoaded(state, { payload: { name, damage } }) {
            state.documents[name] = { status: 'ready', damage };
        },
        documentLocked(state, { payload: { name, status } }) {
            state.documents[name].status = status;
        },
        documentAccepted(state, { payload: name }) {
            state.documents[name] = { status: 'ready', damage: [] };
        },
        launched: (state, { payload: application }) => ({ ...state, phase: 'ready', application }),
        launchFailed: state => ({ ...state, phase: 'failed' }),
    },
});

export const { documentLoaded, documentLocked, documentAccepted, launched, launchFailed } = slice.actions;
export default slice.reducer;
