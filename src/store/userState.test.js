import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildDraft } from '../../testkit/draftFactories';
import { buildProblem, NETWORK_FAILURE } from '../../testkit/fakeServer';
import { createTestRuntime } from '../../testkit/renderApp';
import { signInAs } from '../../testkit/signInAs';
import { expireSignIn, restoreApp, signOut } from './authThunks';
import { selectUid } from './slices/authSlice';
import { saveLocalDraft, selectLocalDraft } from './slices/draftsSlice';

const draft = buildDraft();
const { uid: OWNER_UID } = draft;

async function startApp(adapters) {
  const { runtime, server } = await createTestRuntime({ adapters });
  const { dispatch, getState } = runtime.store;
  await dispatch(restoreApp());
  return {
    ...runtime,
    server,
    dispatch,
    signInAs: uid => signInAs({ runtime, server }, uid),
    getDraft: () => selectLocalDraft(getState(), draft.id),
  };
}

async function startAppWithDraft() {
  const app = await startApp();
  app.dispatch(saveLocalDraft(draft));
  await jest.advanceTimersByTimeAsync(0);
  return app;
}

test('restores a draft after a restart', async () => {
  const { adapters } = await startAppWithDraft();
  const restartedApp = await startApp(adapters);
  expect(restartedApp.getDraft()).toEqual(draft);
});

test('deletes the draft at sign-out', async () => {
  const app = await startAppWithDraft();
  await app.dispatch(signOut());
  await app.signInAs(OWNER_UID);
  expect(app.getDraft()).toBeUndefined();
});

test('returns the draft to its owner after a forced sign-out', async () => {
  const app = await startAppWithDraft();
  await app.dispatch(expireSignIn());
  await app.signInAs('resident-2');
  await app.dispatch(signOut());
  await app.signInAs(OWNER_UID);
  expect(app.getDraft()).toEqual(draft);
});

test('hides the draft from the next user after a forced sign-out', async () => {
  const app = await startAppWithDraft();
  await app.dispatch(expireSignIn());
  await app.signInAs('resident-2');
  expect(app.getDraft()).toBeUndefined();
});

test('keeps the draft when the token refresh times out', async () => {
  const app = await startAppWithDraft();
  app.server.setRoutes({
    'GET /me': buildProblem(401, 'unauthorized'),
    'POST /auth/refresh': NETWORK_FAILURE,
  });
  await expect(app.api.get('/me')).rejects.toMatchObject({ status: 0 });
  expect(app.getDraft()).toEqual(draft);
});

test('signs in although a saved slice cannot be decrypted', async () => {
  const { adapters } = await startAppWithDraft();
  await AsyncStorage.setItem(`lontar.user.${OWNER_UID}.drafts.v1`, 'corrupt');
  const { store } = await startApp(adapters);
  expect(selectUid(store.getState())).toBe(OWNER_UID);
});
