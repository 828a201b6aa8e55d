import { act, screen, waitFor } from '@testing-library/react-native';
import { buildDraft } from '../../../../testkit/draftFactories';
import { buildPickedPhoto } from '../../../../testkit/fakeFileAdapters';
import { PENDING_RESPONSE } from '../../../../testkit/fakeServer';
import { advanceTime } from '../../../../testkit/renderApp';
import { signInAs } from '../../../../testkit/signInAs';
import {
  CREATE_ATTACHMENT_ROUTE,
  FAMILY_CARD_SLOT,
  renderAppWithDraft,
} from '../../../../testkit/uploads';
import { expireSignIn, signOut } from '../../../store/authThunks';
import { attachFromPicker } from '../utils/pickerThunks';

async function renderWithUploadInFlight() {
  const app = await renderAppWithDraft();
  app.fileStore.uploadFile.mockReturnValueOnce(PENDING_RESPONSE);
  await app.attachPhoto();
  return app;
}

test('resumes an interrupted upload after a restart', async () => {
  const { adapters, fileStore } = await renderWithUploadInFlight();
  screen.unmount();

  await renderAppWithDraft({ adapters });

  await waitFor(() => expect(fileStore.listFiles('resident-1')).toEqual([]));
  expect(fileStore.uploadFile).toHaveBeenCalledTimes(2);
});

test('does not repeat an upload that completed while the app was closed', async () => {
  const { adapters, fileStore } = await renderWithUploadInFlight();
  screen.unmount();

  await renderAppWithDraft({
    adapters,
    routes: {
      'GET /applications/application-1': buildDraft(),
    },
  });

  await waitFor(() => expect(fileStore.listFiles('resident-1')).toEqual([]));
  expect(fileStore.uploadFile).toHaveBeenCalledTimes(1);
});

test('keeps only the queued files after a restart', async () => {
  const { adapters, fileStore } = await renderWithUploadInFlight();
  const queuedFiles = fileStore.listFiles('resident-1');
  await fileStore.saveFile('resident-1', 'unqueued.original');
  screen.unmount();
  fileStore.uploadFile.mockReturnValueOnce(PENDING_RESPONSE);

  await renderAppWithDraft({ adapters });
  await advanceTime(1000);

  expect(fileStore.listFiles('resident-1')).toEqual(queuedFiles);
});

test('persists neither a URL nor an absolute path', async () => {
  const { runtime } = await renderWithUploadInFlight();

  const savedText = await runtime.userStorage
    .openStorage('resident-1')
    .getItem('uploads.v1');

  expect(JSON.parse(savedText).queue).toHaveLength(1);
  expect(savedText).not.toMatch(/upload-1|file:/);
});

test('aborts the transfer at sign-out', async () => {
  const { dispatch, fileStore } = await renderWithUploadInFlight();
  await dispatch(signOut());
  expect(fileStore.uploadFile.mock.lastCall[1].signal.aborted).toBe(true);
});

test('deletes the queued files at sign-out', async () => {
  const { dispatch, fileStore } = await renderWithUploadInFlight();
  await dispatch(signOut());
  expect(fileStore.listFiles('resident-1')).toEqual([]);
});

test('resumes when the same user signs in after a forced sign-out', async () => {
  const { dispatch, fileStore, runtime, server } =
    await renderWithUploadInFlight();
  await dispatch(expireSignIn());

  await act(() => signInAs({ runtime, server }, 'resident-1'));
  await advanceTime(1000);

  expect(fileStore.uploadFile).toHaveBeenCalledTimes(2);
});

test('sends nothing when another user signs in after a forced sign-out', async () => {
  const { dispatch, fileStore, runtime, server } =
    await renderWithUploadInFlight();
  await dispatch(expireSignIn());

  await act(() => signInAs({ runtime, server }, 'resident-2'));
  await advanceTime(1000);

  expect(server.getRequests(CREATE_ATTACHMENT_ROUTE)).toHaveLength(1);
  expect(fileStore.listFiles('resident-1')).toHaveLength(1);
});

test('drops a photo when the user changes during its conversion', async () => {
  const { adapters, attachPhoto, fileStore, runtime, server } =
    await renderAppWithDraft();
  adapters.convertPhoto.mockImplementation(async () => {
    await runtime.store.dispatch(signOut());
    await signInAs({ runtime, server }, 'resident-2');
    return 'file:///cache/converted.jpg';
  });

  await attachPhoto();
  await advanceTime(1000);

  expect(server.getRequests(CREATE_ATTACHMENT_ROUTE)).toEqual([]);
  expect(fileStore.listFiles('resident-1')).toEqual([]);
});

test('drops a photo that is picked after a forced sign-out', async () => {
  const { dispatch, fileStore, runtime } = await renderAppWithDraft();
  async function pickPhoto() {
    await runtime.store.dispatch(expireSignIn());
    return buildPickedPhoto();
  }

  await dispatch(attachFromPicker(FAMILY_CARD_SLOT, pickPhoto));

  expect(fileStore.saveFile).not.toHaveBeenCalled();
});
