import { screen } from '@testing-library/react-native';
import {
  buildApplicationInState,
  buildApplicationRoutes,
} from '../testkit/applications';
import { NETWORK_FAILURE } from '../testkit/fakeServer';
import { pressButton, pressControl } from '../testkit/interactions';
import { renderApp, setOnline, waitForCacheWrite } from '../testkit/renderApp';

/** Visits only Home online, then starts the app again with no connection. */
async function restartOffline() {
  const { adapters } = await renderApp({
    routes: buildApplicationRoutes([buildApplicationInState('ReadyForPickup')]),
  });
  await screen.findByText('Ready for pickup');
  await waitForCacheWrite();
  screen.unmount();
  await setOnline(false);
  return renderApp({
    adapters,
    routes: {
      'GET /me': NETWORK_FAILURE,
      'GET /office': NETWORK_FAILURE,
      'GET /document-types': NETWORK_FAILURE,
      'GET /applications': NETWORK_FAILURE,
    },
  });
}

test.each([
  ['Profile', 'Siti Rahma'],
  ['Apply', /^Identity card/],
  ['Applications', 'Identity card'],
])('the %s tab shows cached data', async (tabName, expectedText) => {
  await restartOffline();

  await pressControl('tab', tabName);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the pickup code opens although it was never opened online', async () => {
  await restartOffline();

  await pressButton(/Show code/);

  expect(await screen.findByText('7KQ4 M9XD')).toBeOnTheScreen();
});
