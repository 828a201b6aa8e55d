import { screen, waitFor } from '@testing-library/react-native';
import {
  findButton,
  pressButton,
  pressControl,
} from '../../../../testkit/interactions';
import { renderApp, setOnline } from '../../../../testkit/renderApp';
import { darkColors } from '../../../theme/colors';

const LANGUAGE_ROUTE = 'PUT /me/language';

function renderPreferences() {
  return renderApp({
    route: ['Tabs', { screen: 'Profile' }],
    routes: { [LANGUAGE_ROUTE]: null },
  });
}

async function choosePreference(rowName, optionName) {
  await pressButton(rowName);
  await pressControl('radio', optionName);
}

test('saves the chosen language to the account', async () => {
  const { server } = await renderPreferences();

  await choosePreference(/^Language/, 'Bahasa Indonesia');

  expect(server.getRequests(LANGUAGE_ROUTE)).toMatchObject([
    { body: { language: 'id' } },
  ]);
});

test('saves a language chosen offline after reconnecting', async () => {
  const { server } = await renderPreferences();
  await setOnline(false);
  await choosePreference(/^Language/, 'Bahasa Indonesia');
  expect(server.getRequests(LANGUAGE_ROUTE)).toEqual([]);

  await setOnline(true);

  await waitFor(() =>
    expect(server.getRequests(LANGUAGE_ROUTE)).toHaveLength(1),
  );
});

test('applies the dark appearance', async () => {
  await renderPreferences();

  await choosePreference(/^Appearance/, 'Dark');

  expect(screen.getByRole('heading', { name: 'Siti Rahma' })).toHaveStyle({
    color: darkColors.text,
  });
});

test('restores the chosen appearance after a restart', async () => {
  await renderPreferences();
  await choosePreference(/^Appearance/, 'Dark');
  await screen.unmountAsync();

  await renderPreferences();

  expect(await findButton(/^Appearance/)).toHaveTextContent(/Dark/);
});
