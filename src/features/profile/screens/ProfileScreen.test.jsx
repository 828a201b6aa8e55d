import { screen } from '@testing-library/react-native';
import { buildApplicationRoutes } from '../../../../testkit/applications';
import { buildDraft } from '../../../../testkit/draftFactories';
import { buildAddress } from '../../../../testkit/factories';
import { pressButton } from '../../../../testkit/interactions';
import { renderApp } from '../../../../testkit/renderApp';

const renderProfile = routes =>
  renderApp({ route: ['Tabs', { screen: 'Profile' }], routes });

test('shows the name and the sign-in number', async () => {
  await renderProfile();
  expect(screen.getByRole('heading', { name: 'Siti Rahma' })).toBeOnTheScreen();
  expect(screen.getByText('0812 0000 0001')).toBeOnTheScreen();
});

test('counts the addresses', async () => {
  await renderProfile({
    'GET /me/addresses': {
      items: [buildAddress(), buildAddress({ id: 'address-2' })],
    },
  });
  expect(await screen.findByRole('button', { name: '2' })).toHaveTextContent(
    /Addresses/,
  );
});

test('counts the drafts', async () => {
  await renderProfile(buildApplicationRoutes([buildDraft()]));
  expect(await screen.findByRole('button', { name: '1' })).toHaveTextContent(
    /Drafts/,
  );
});

test.each([
  ['Edit profile', 'EditProfile'],
  ['Addresses', 'Addresses'],
  ['Drafts', 'Drafts'],
  ['Who viewed my data', 'AccessLog'],
  ['Download my data', 'DownloadData'],
  ['Privacy notice', 'PrivacyNotice'],
  ['Delete account', 'DeleteAccount'],
])('%s opens the route %s', async (buttonName, expectedRouteName) => {
  const { navigation } = await renderProfile();
  await pressButton(buttonName);
  expect(navigation.getCurrentRoute().name).toBe(expectedRouteName);
});

test('asks before signing out', async () => {
  await renderProfile();
  await pressButton('Sign out');
  expect(screen.getByText('Sign out of Lontar?')).toBeOnTheScreen();
});
