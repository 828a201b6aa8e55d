import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildPermission,
  buildPickedPhoto,
  createFakeFileAdapters,
} from '../../../../testkit/fakeFileAdapters';
import { createDeferredResponse } from '../../../../testkit/fakeServer';
import { findButton, pressButton } from '../../../../testkit/interactions';
import { setForeground } from '../../../../testkit/renderApp';
import {
  FAMILY_CARD_SLOT,
  renderAppWithDraft,
} from '../../../../testkit/uploads';

const permanentDenial = buildPermission('denied', { canAskAgain: false });

async function renderCamera(permission = buildPermission('granted')) {
  const { camera } = createFakeFileAdapters();
  camera.getPermission.mockResolvedValue(permission);
  const app = await renderAppWithDraft({
    adapters: { camera },
    route: ['Camera', { slot: FAMILY_CARD_SLOT, label: 'Family card' }],
  });
  return { ...app, camera };
}

test('asks for permission on first use', async () => {
  const { camera } = await renderCamera(buildPermission('undetermined'));
  expect(await findButton('Take photo')).toBeEnabled();
  expect(camera.requestPermission).toHaveBeenCalledTimes(1);
});

test('converts and uploads an accepted photo', async () => {
  const { adapters, fileStore } = await renderCamera();
  await pressButton('Take photo');

  await pressButton('Use photo');

  await waitFor(() => expect(fileStore.uploadFile).toHaveBeenCalledTimes(1));
  const [uid, fileName, sourceUri] = fileStore.saveFile.mock.calls[0];
  expect(sourceUri).toBe('file:///cache/camera.jpg');
  expect(adapters.convertPhoto).toHaveBeenCalledWith(
    `file:///uploads/${uid}/${fileName}`,
    2000,
  );
});

test.each(['Retake', 'Close'])(
  '%s deletes the photo under review',
  async buttonName => {
    const { fileStore } = await renderCamera();
    await pressButton('Take photo');
    await screen.findByText('Can you read every word?');

    await pressButton(buttonName);

    await waitFor(() =>
      expect(fileStore.deleteTemporaryFile).toHaveBeenCalledWith(
        'file:///cache/camera.jpg',
      ),
    );
    expect(fileStore.saveFile).not.toHaveBeenCalled();
  },
);

test('turns on the torch', async () => {
  await renderCamera();
  await pressButton('Turn on the light');
  expect(screen.getByTestId('camera-view')).toHaveProp('enableTorch', true);
});

test('switches to the front camera', async () => {
  await renderCamera();
  await pressButton('Switch camera');
  expect(screen.getByTestId('camera-view')).toHaveProp('facing', 'front');
});

test('keeps the chosen camera for a retake', async () => {
  await renderCamera();
  await pressButton('Switch camera');
  await pressButton('Take photo');

  await pressButton('Retake');

  expect(await screen.findByTestId('camera-view')).toHaveProp(
    'facing',
    'front',
  );
});

test('reports a failed capture', async () => {
  const { camera } = await renderCamera();
  camera.takePictureAsync.mockRejectedValue(new Error('capture failed'));

  await pressButton('Take photo');

  expect(
    await screen.findByText('The photo wasn’t taken. Please try again.'),
  ).toBeOnTheScreen();
});

test('retries a camera that did not start', async () => {
  await renderCamera();
  fireEvent(await screen.findByTestId('camera-view'), 'mountError');

  await pressButton('Retry');

  expect(await findButton('Take photo')).toBeEnabled();
});

describe.each([
  ['denied', buildPermission('denied')],
  ['permanently denied', permanentDenial],
])('with the permission %s', (_description, permission) => {
  test('uploads a photo from the gallery instead', async () => {
    const { fileStore, navigation } = await renderCamera(permission);

    await pressButton('Choose from gallery');

    await waitFor(() => expect(fileStore.uploadFile).toHaveBeenCalledTimes(1));
    expect(navigation.getCurrentRoute().name).not.toBe('Camera');
  });

  test('links to the device settings', async () => {
    const { adapters } = await renderCamera(permission);
    await pressButton('Open settings');
    expect(adapters.openSettings).toHaveBeenCalled();
  });
});

test('stays open when the gallery is cancelled', async () => {
  const { adapters, navigation } = await renderCamera();
  adapters.filePicker.pickPhoto.mockResolvedValue(null);

  await pressButton('Choose from gallery');

  expect(navigation.getCurrentRoute().name).toBe('Camera');
});

test('closes no other screen when a gallery photo arrives late', async () => {
  const { adapters, navigation } = await renderCamera();
  const { response, resolveResponse } = createDeferredResponse();
  adapters.filePicker.pickPhoto.mockReturnValue(response);
  await pressButton('Choose from gallery');
  await pressButton('Close');
  await act(async () => navigation.navigate('Drafts'));

  await act(async () => resolveResponse(buildPickedPhoto()));

  expect(navigation.getCurrentRoute().name).toBe('Drafts');
});

test('asks again after a first denial', async () => {
  await renderCamera(buildPermission('denied'));
  await pressButton('Allow camera');
  expect(await findButton('Take photo')).toBeEnabled();
});

test('does not offer to ask again when the system would show no prompt', async () => {
  await renderCamera(permanentDenial);
  await findButton('Open settings');
  expect(screen.queryByRole('button', { name: 'Allow camera' })).toBeNull();
});

test('starts the camera on returning from the settings with permission', async () => {
  const { camera } = await renderCamera(permanentDenial);
  await findButton('Open settings');
  await setForeground(false);
  camera.getPermission.mockResolvedValue(buildPermission('granted'));

  await setForeground(true);

  expect(await findButton('Take photo')).toBeEnabled();
});
