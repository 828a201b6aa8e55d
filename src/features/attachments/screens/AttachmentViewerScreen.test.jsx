import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {
  buildAttachment,
  buildProfile,
  buildStaffProfile,
} from '../../../../testkit/factories';
import { buildProblem } from '../../../../testkit/fakeServer';
import { pressButton, pressControl } from '../../../../testkit/interactions';
import {
  advanceTime,
  renderApp,
  setOnline,
  waitForCacheWrite,
} from '../../../../testkit/renderApp';
import { QUERY_CACHE_ITEM } from '../../../store/userStorage';

const PHOTO_URL_ROUTE = 'GET /attachments/photo/url';
const files = [
  buildAttachment({ id: 'photo', label: 'Family card' }),
  buildAttachment({
    id: 'pdf',
    label: 'Police loss report',
    mime: 'application/pdf',
  }),
];

function renderViewer({
  initialIndex = 0,
  profile = buildStaffProfile(),
  photoResult = { url: '/photo?signature=first' },
} = {}) {
  return renderApp({
    profile,
    route: ['AttachmentViewer', { files, initialIndex }],
    routes: {
      [PHOTO_URL_ROUTE]: photoResult,
      'GET /attachments/pdf/url': { url: '/pdf?signature=first' },
    },
  });
}

const findPhoto = () => screen.findByRole('image', { name: 'Family card' });

async function firePhotoEvent(eventName) {
  fireEvent(await findPhoto(), eventName, { nativeEvent: {} });
  await advanceTime(100);
}

async function fireGesture(testId, events) {
  await findPhoto();
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTime(500);
}

test('keeps a photo out of the disk cache', async () => {
  await renderViewer();
  expect(await findPhoto()).toHaveProp('cachePolicy', 'memory');
});

test('persists no signed URL', async () => {
  const { runtime } = await renderViewer({ profile: buildProfile() });
  await findPhoto();
  await waitForCacheWrite();

  const savedText = await runtime.userStorage
    .openStorage('resident-1')
    .getItem(QUERY_CACHE_ITEM);

  expect(savedText).not.toContain('signature');
});

test('shows a spinner until the photo has loaded', async () => {
  await renderViewer();
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

  await firePhotoEvent('load');

  expect(screen.queryByLabelText('Loading')).toBeNull();
});

test('opens a PDF at its signed URL', async () => {
  const { adapters } = await renderViewer({ initialIndex: 1 });
  await waitFor(() =>
    expect(adapters.PdfViewer.mock.lastCall[0].url).toBe(
      'https://lontar.example/pdf?signature=first',
    ),
  );
});

test('does not request a PDF before it is shown', async () => {
  const { server } = await renderViewer();
  await findPhoto();
  expect(server.getRequests('GET /attachments/pdf/url')).toEqual([]);
});

test('swipes to the next file', async () => {
  await renderViewer();
  fireEvent(screen.getByTestId('pager'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });

  fireEvent.scroll(screen.getByTestId('pager'), {
    nativeEvent: { contentOffset: { x: 390 } },
  });

  expect(await screen.findByText('2 of 2 · 412 KB')).toBeOnTheScreen();
});

test('shows the file of a pressed thumbnail', async () => {
  await renderViewer();
  await pressControl('tab', 'Police loss report');
  expect(
    screen.getByRole('heading', { name: 'Police loss report' }),
  ).toBeOnTheScreen();
});

test.each([
  ['photo', 0],
  ['PDF', 1],
])('rotates a %s by a quarter turn', async (_type, initialIndex) => {
  await renderViewer({ initialIndex });
  await pressButton('Rotate');
  expect(await screen.findByTestId('rotated-view')).toHaveStyle({
    transform: [{ rotate: '90deg' }],
  });
});

test.each([
  ['pinch', [{ scale: 1 }, { scale: 1.5 }, { scale: 2 }]],
  ['double-tap', []],
])('disables swiping after a %s zooms in', async (testId, events) => {
  await renderViewer();
  await fireGesture(testId, events);
  expect(screen.getByTestId('pager')).toHaveProp('scrollEnabled', false);
});

test('enables swiping after a second double tap', async () => {
  await renderViewer();
  await fireGesture('double-tap');

  await fireGesture('double-tap');

  expect(screen.getByTestId('pager')).toHaveProp('scrollEnabled', true);
});

test('renews an expired URL', async () => {
  const { server } = await renderViewer();
  await firePhotoEvent('load');
  server.setRoutes({ [PHOTO_URL_ROUTE]: { url: '/photo?signature=second' } });

  await firePhotoEvent('error');

  expect((await findPhoto()).props.source[0].uri).toBe(
    'https://lontar.example/photo?signature=second',
  );
});

test('stops renewing when the new URL fails too', async () => {
  const { server } = await renderViewer();
  await firePhotoEvent('error');

  await firePhotoEvent('error');

  expect(screen.getByText('We couldn’t open this file')).toBeOnTheScreen();
  expect(server.getRequests(PHOTO_URL_ROUTE)).toHaveLength(2);
});

test('retries after a server error', async () => {
  const { server, user } = await renderViewer({
    photoResult: buildProblem(503, 'service_unavailable'),
  });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  server.setRoutes({ [PHOTO_URL_ROUTE]: { url: '/photo?signature=second' } });

  await user.press(retryButton);

  expect(await findPhoto()).toBeOnTheScreen();
});

test('reloads a photo that failed offline after a reconnect', async () => {
  await renderViewer();
  await findPhoto();
  await setOnline(false);
  await firePhotoEvent('error');
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();

  await setOnline(true);

  expect(await findPhoto()).toBeOnTheScreen();
});

test('reloads a photo that failed online after a reconnect', async () => {
  await renderViewer();
  await firePhotoEvent('error');
  await firePhotoEvent('error');
  await setOnline(false);

  await setOnline(true);

  expect(await findPhoto()).toBeOnTheScreen();
});

describe('with a photo that failed to load', () => {
  async function renderFailedPhoto() {
    await renderViewer({
      photoResult: buildProblem(503, 'service_unavailable'),
    });
    await screen.findByText('We couldn’t open this file');
  }

  test('hides Rotate', async () => {
    await renderFailedPhoto();
    expect(screen.queryByRole('button', { name: 'Rotate' })).toBeNull();
  });

  test('offers Rotate for the next file', async () => {
    await renderFailedPhoto();
    await pressControl('tab', 'Police loss report');
    expect(screen.getByRole('button', { name: 'Rotate' })).toBeEnabled();
  });
});
