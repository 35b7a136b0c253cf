import { createSlice } from '@reduxjs/toolkit';

/** What the tools' screens share. It is not stored. */
const slice = createSlice({
    name: 'tools',
    initialState: { lastDomain: '' },
    reducers: {
        domainEntered: (state, { payload: lastDomain }) => ({ lastDomain }),
    },
});

export const { domainEntered } = slice.actions;
export default slice.reducer;
