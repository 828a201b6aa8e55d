import { createSlice } from '@reduxjs/toolkit';
import { setSignedOut } from './authSlice';

/** Records, by item name, whether the latest write of each user slice failed. */
export const storageSlice = createSlice({
  name: 'storage',
  initialState: {},
  reducers: {
    recordWriteResult(state, { payload: { itemName, hasFailed } }) {
      state[itemName] = hasFailed;
    },
  },
  extraReducers: builder => builder.addCase(setSignedOut, () => ({})),
  selectors: {
    selectHasWriteFailed: state => Object.values(state).includes(true),
  },
});

export const { recordWriteResult } = storageSlice.actions;
export const { selectHasWriteFailed } = storageSlice.selectors;
