import { createSlice } from '@reduxjs/toolkit';

/** The unsaved form values of profile setup, keyed by step. */
export const profileSetupSlice = createSlice({
  name: 'profileSetup',
  initialState: {},
  reducers: {
    saveSetupValues(state, { payload: { step, values } }) {
      state[step] = values;
    },
    clearSetupValues: () => ({}),
  },
  selectors: {
    selectSetupValues: (state, step) => state[step],
  },
});

export const { saveSetupValues, clearSetupValues } = profileSetupSlice.actions;
export const { selectSetupValues } = profileSetupSlice.selectors;
