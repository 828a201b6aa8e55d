import { createAction, createListenerMiddleware } from '@reduxjs/toolkit';
import { selectUid, setSignedOut } from './slices/authSlice';
import { recordWriteResult } from './slices/storageSlice';
import { userSlices } from './userSlices';

const restoreSlice = createAction('userState/restoreSlice');

export const userReducers = Object.fromEntries(
  userSlices.map(({ slice }) => [slice.name, createUserReducer(slice)]),
);

function createUserReducer(slice) {
  return (state, action) => {
    if (setSignedOut.match(action)) return slice.getInitialState();
    if (restoreSlice.match(action) && action.payload.name === slice.name) {
      return { ...slice.getInitialState(), ...action.payload.savedState };
    }
    return slice.reducer(state, action);
  };
}

/** Saves each user slice whenever it changes. */
export function createUserStateListener(userStorage) {
  const listener = createListenerMiddleware();
  userSlices.forEach(({ slice, itemName }) => {
    listener.startListening({
      predicate: (_action, state, previousState) =>
        selectUid(state) !== null &&
        state[slice.name] !== previousState[slice.name],
      effect: async (_action, { dispatch, getState }) => {
        const state = getState();
        const storage = userStorage.openStorage(selectUid(state));
        try {
          await storage.setItem(itemName, JSON.stringify(state[slice.name]));
          dispatch(recordWriteResult({ itemName, hasFailed: false }));
        } catch {
          dispatch(recordWriteResult({ itemName, hasFailed: true }));
        }
      },
    });
  });
  return listener;
}

/** An item that cannot be decrypted or parsed leaves its slice empty and does not block sign-in. */
export const restoreUserState =
  uid =>
  (dispatch, _getState, { userStorage }) =>
    Promise.allSettled(
      userSlices.map(async ({ slice, itemName }) => {
        const text = await userStorage.openStorage(uid).getItem(itemName);
        dispatch(
          restoreSlice({ name: slice.name, savedState: JSON.parse(text) }),
        );
      }),
    );
