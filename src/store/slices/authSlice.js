import { createSlice } from '@reduxjs/toolkit';

export const authSlice = createSlice({
  name: 'auth',
  initialState: { isRestored: false, uid: null, hasExpired: false },
  reducers: {
    setSignedIn: (_state, { payload: uid }) => ({
      isRestored: true,
      uid,
      hasExpired: false,
    }),
    setSignedOut: (_state, { payload: { hasExpired } }) => ({
      isRestored: true,
      uid: null,
      hasExpired,
    }),
  },
  selectors: {
    selectIsRestored: state => state.isRestored,
    selectUid: state => state.uid,
    selectHasExpired: state => state.hasExpired,
  },
});

export const { setSignedIn, setSignedOut } = authSlice.actions;
export const { selectIsRestored, selectUid, selectHasExpired } =
  authSlice.selectors;
