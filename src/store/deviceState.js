import AsyncStorage from '@react-native-async-storage/async-storage';
import { createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';
import { i18n } from '../i18n';
import { setClockOffset } from './slices/clockSlice';
import { selectLanguage, setPreferences } from './slices/preferencesSlice';

const STORAGE_KEY = 'lontar.device.v1';

/** Saves the state that belongs to the phone and not to a user: preferences and the clock offset. */
export function createDeviceStateListener() {
  const listener = createListenerMiddleware();
  listener.startListening({
    matcher: isAnyOf(setPreferences, setClockOffset),
    effect: async (_action, { getState }) => {
      const { preferences, clock } = getState();
      await AsyncStorage.setItem(
        STORAGE_KEY,
        JSON.stringify({ preferences, clock }),
      );
    },
  });
  listener.startListening({
    actionCreator: setPreferences,
    effect: async (_action, { getState }) => {
      await i18n.changeLanguage(selectLanguage(getState()));
    },
  });
  return listener;
}

export const restoreDeviceState = () => async dispatch => {
  const savedState = JSON.parse(await AsyncStorage.getItem(STORAGE_KEY));
  if (savedState) {
    dispatch(setPreferences(savedState.preferences));
    dispatch(setClockOffset(savedState.clock.offsetMs));
  }
};
