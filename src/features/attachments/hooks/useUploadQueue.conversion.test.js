import { screen, waitFor } from '@testing-library/react-native';
import { PENDING_RESPONSE } from '../../../../testkit/fakeServer';
import { advanceTime, setOnline } from '../../../../testkit/renderApp';
import {
  FAMILY_CARD_SLOT,
  renderAppWithDraft,
} from '../../../../testkit/uploads';
import { retryUpload } from '../../../store/slices/uploadActivitySlice';
import { selectUploads } from '../../../store/slices/uploadsSlice';
import { selectUnsentStatuses } from '../utils/uploadSelectors';

/** Attaches a photo, and restarts the app during each of its first `interruptionCount` conversions. */
async function renderAfterInterruptions(interruptionCount) {
  let app = await renderAppWithDraft();
  const { adapters } = app;
  for (let count = 1; count <= interruptionCount; count += 1)
    adapters.convertPhoto.mockReturnValueOnce(PENDING_RESPONSE);
  await app.attachPhoto();
  for (let count = 1; count <= interruptionCount; count += 1) {
    await waitFor(() =>
      expect(adapters.convertPhoto).toHaveBeenCalledTimes(count),
    );
    screen.unmount();
    app = await renderAppWithDraft({ adapters });
  }
  return app;
}

test('uploads a photo whose conversion a restart interrupted', async () => {
  const { fileStore } = await renderAfterInterruptions(1);
  await waitFor(() => expect(fileStore.uploadFile).toHaveBeenCalledTimes(1));
});

test('starts no third conversion after two were interrupted', async () => {
  const { adapters, runtime } = await renderAfterInterruptions(2);

  await advanceTime(60_000);

  expect(adapters.convertPhoto).toHaveBeenCalledTimes(2);
  expect(
    selectUnsentStatuses(runtime.store.getState(), 'application-1'),
  ).toEqual({ familyCard: 'failed' });
});

test('converts on a manual retry after two interruptions', async () => {
  const { dispatch, fileStore, runtime } = await renderAfterInterruptions(2);
  const [original] = selectUploads(runtime.store.getState());

  await dispatch(retryUpload(original.id));

  await waitFor(() => expect(fileStore.uploadFile).toHaveBeenCalledTimes(1));
});

test.each([
  ['is running', () => PENDING_RESPONSE],
  ['has failed', () => Promise.reject(new Error('out of memory'))],
])(
  'does not send an original whose conversion %s',
  async (_status, convertPhoto) => {
    const { adapters, attachPhoto, fileStore } = await renderAppWithDraft();
    adapters.convertPhoto.mockImplementation(convertPhoto);
    await attachPhoto();
    await setOnline(false);

    await setOnline(true);
    await advanceTime(60_000);

    expect(fileStore.uploadFile).not.toHaveBeenCalled();
  },
);

test('replaces the original with its JPEG while offline', async () => {
  const { attachPhoto, fileStore } = await renderAppWithDraft();
  await setOnline(false);

  await attachPhoto();

  expect(fileStore.listFiles('resident-1')).toEqual([
    expect.stringMatching(/\.jpg$/),
  ]);
});

test('converts one photo at a time', async () => {
  const { adapters, attachPhoto } = await renderAppWithDraft();
  adapters.convertPhoto.mockReturnValue(PENDING_RESPONSE);
  await attachPhoto();

  await attachPhoto({ ...FAMILY_CARD_SLOT, kind: 'policeReport' });

  expect(adapters.convertPhoto).toHaveBeenCalledTimes(1);
});
