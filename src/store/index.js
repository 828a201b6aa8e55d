import { configureStore } from '@reduxjs/toolkit';
import { createDeviceStateListener } from './deviceState';
import { authSlice } from './slices/authSlice';
import { clockSlice } from './slices/clockSlice';
import { preferencesSlice } from './slices/preferencesSlice';
import { storageSlice } from './slices/storageSlice';
import { uploadActivitySlice } from './slices/uploadActivitySlice';
import { createUserStateListener, userReducers } from './userState';

/** The store holds client state only. Thunks receive `services` as their third argument. */
export function createStore(services) {
  return configureStore({
    reducer: {
      auth: authSlice.reducer,
      clock: clockSlice.reducer,
      preferences: preferencesSlice.reducer,
      storage: storageSlice.reducer,
      uploadActivity: uploadActivitySlice.reducer,
      ...userReducers,
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ thunk: { extraArgument: services } }).prepend(
        createDeviceStateListener().middleware,
        createUserStateListener(services.userStorage).middleware,
      ),
  });
}
