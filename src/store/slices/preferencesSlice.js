import { createSlice } from '@reduxjs/toolkit';
import { deviceLanguage } from '../../i18n';

export const preferencesSlice = createSlice({
  name: 'preferences',
  // A null language follows the device.
  initialState: { language: null, appearance: 'system' },
  reducers: {
    setPreferences: (state, { payload: changes }) => ({ ...state, ...changes }),
  },
  selectors: {
    selectLanguage: state => state.language ?? deviceLanguage,
    selectAppearance: state => state.appearance,
  },
});

export const { setPreferences } = preferencesSlice.actions;
export const { selectLanguage, selectAppearance } = preferencesSlice.selectors;
