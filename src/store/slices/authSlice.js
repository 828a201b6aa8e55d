import { createSlice } from '@reduxjs/toolkit';

export const authSlice = createSlice({
  name: 'auth',
  initialState: { isRestored: false, uid: null, signOutReason: null },
  reducers: {
    setSignedIn: (_state, { payload: uid }) => ({
      isRestored: true,
      uid,
      signOutReason: null,
    }),
    /** `signOutReason` is a key of the `auth.signOutReasons` texts, or null when the sign-out needs no explanation. */
    setSignedOut: (_state, { payload: { signOutReason } }) => ({
      isRestored: true,
      uid: null,
      signOutReason,
    }),
  },
  selectors: {
    selectIsRestored: state => state.isRestored,
    selectUid: state => state.uid,
    selectSignOutReason: state => state.signOutReason,
  },
});

export const { setSignedIn, setSignedOut } = authSlice.actions;
export const { selectIsRestored, selectUid, selectSignOutReason } =
  authSlice.selectors;
