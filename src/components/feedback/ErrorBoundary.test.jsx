import { screen } from '@testing-library/react-native';
import {
  buildApplicationRoutes,
  renderApplicationScreen,
} from '../../../testkit/applications';
import { buildApplication } from '../../../testkit/factories';
import { pressButton } from '../../../testkit/interactions';
import { setOnline } from '../../../testkit/renderApp';

async function renderMalformedDetail() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await renderApplicationScreen(
    'ApplicationDetail',
    buildApplication({ events: null }),
  );
  await screen.findByText('Something went wrong');
  return app;
}

test('discards the response that caused the error when the app reopens', async () => {
  const { server } = await renderMalformedDetail();
  server.setRoutes(buildApplicationRoutes([buildApplication()]));

  await pressButton('Reopen Lontar');
  await pressButton(/KTP-27-00418/);

  expect(await screen.findByText('What you submitted')).toBeOnTheScreen();
});

test('keeps the cached applications when the app reopens offline', async () => {
  await renderMalformedDetail();
  await setOnline(false);

  await pressButton('Reopen Lontar');

  expect(await screen.findByText('KTP-27-00418')).toBeOnTheScreen();
});
