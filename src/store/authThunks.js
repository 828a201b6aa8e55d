import { deleteOrphanedFiles } from '../features/attachments/utils/uploadThunks';
import { revokeTokens, verifyCode } from '../features/auth/api/authApi';
import { restoreDeviceState } from './deviceState';
import { selectUid, setSignedIn, setSignedOut } from './slices/authSlice';
import { selectLanguage } from './slices/preferencesSlice';
import { restoreUserState } from './userState';
import { QUERY_CACHE_ITEM } from './userStorage';

// The user slices load first, so that no screen can overwrite what was saved.
const completeSignIn = uid => async dispatch => {
  await dispatch(restoreUserState(uid));
  // The cleanup neither delays nor fails the sign-in, and the next start repeats it.
  dispatch(deleteOrphanedFiles(uid)).catch(() => {});
  dispatch(setSignedIn(uid));
};

/** Loads what the phone stored. Unreadable credentials lead to the sign-in screen. */
export const restoreApp =
  () =>
  async (dispatch, _getState, { adapters, credentialStore }) => {
    await Promise.allSettled([
      dispatch(restoreDeviceState()),
      credentialStore.loadCredentials(),
      // A process that ended with a PDF on screen could not delete its copy.
      adapters.downloads.deleteDownloads(),
    ]);
    const credentials = credentialStore.getCredentials();
    await dispatch(
      credentials
        ? completeSignIn(credentials.uid)
        : setSignedOut({ signOutReason: null }),
    );
  };

export const signInWithCode =
  ({ identifier, code }) =>
  async (dispatch, getState, { api, credentialStore }) => {
    const language = selectLanguage(getState());
    const credentials = await verifyCode(api, { identifier, code, language });
    await credentialStore.saveCredentials(credentials);
    await dispatch(completeSignIn(credentials.uid));
  };

/** Shows the sign-in screen and deletes everything that the phone holds for `uid`. */
export const removeUserFromDevice =
  ({ uid, signOutReason = null }) =>
  async (dispatch, _getState, { adapters, credentialStore, userStorage }) => {
    await credentialStore.clearCredentials();
    dispatch(setSignedOut({ signOutReason }));
    await userStorage.deleteStorage(uid);
    await adapters.fileStore.deleteUserFiles(uid);
    await adapters.downloads.deleteDownloads();
  };

/** Signs out at the user's request. */
export const signOut =
  () =>
  async (dispatch, _getState, { api, credentialStore }) => {
    const credentials = credentialStore.getCredentials();
    if (!credentials) return;
    // Signing out must work offline; a token that is not revoked is deleted here and expires.
    revokeTokens(api, credentials.refreshToken).catch(() => {});
    await dispatch(removeUserFromDevice({ uid: credentials.uid }));
  };

/** Signs out after the server refused the refresh token. The user's drafts stay for their next sign-in. */
export const expireSignIn =
  () =>
  async (dispatch, getState, { adapters, credentialStore, userStorage }) => {
    const uid = selectUid(getState());
    const storage = userStorage.openStorage(uid);
    userStorage.closeStorage(uid);
    await credentialStore.clearCredentials();
    dispatch(setSignedOut({ signOutReason: 'expired' }));
    await storage.removeItem(QUERY_CACHE_ITEM);
    await adapters.downloads.deleteDownloads();
  };
