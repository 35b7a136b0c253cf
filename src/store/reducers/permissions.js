import { createSlice } from '@reduxjs/toolkit';

/** Until the phone has been read, nothing is taken to be missing, so that no notice flashes at launch. */
const slice = createSlice({
    name: 'permissions',
    /** @type {import('~/services/permissions').PermissionStates} */
    initialState: { notifications: 'granted', batteryExempt: true, shizuku: 'unsupported' },
    reducers: { permissionsRead: (state, { payload }) => payload },
});

export const { permissionsRead } = slice.actions;
export default slice.reducer;
