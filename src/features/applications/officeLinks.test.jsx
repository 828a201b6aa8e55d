import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import {
  buildApplicationInState,
  renderApplicationScreen,
} from '../../../testkit/applications';
import { buildOffice } from '../../../testkit/factories';
import { pressButton } from '../../../testkit/interactions';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

beforeEach(() => openURL.mockClear());

function renderDetail(officeOverrides) {
  return renderApplicationScreen(
    'ApplicationDetail',
    buildApplicationInState('ReadyForPickup'),
    {
      routes: { 'GET /office': buildOffice(officeOverrides) },
    },
  );
}

test('dials the office’s number without its punctuation', async () => {
  await renderDetail({ phone: '(0274) 000-170' });

  await pressButton(/Call the office/);

  expect(openURL).toHaveBeenLastCalledWith('tel:0274000170');
});

test.each(['0274 000170 ext. 12', '0274 000170 / 0812 0000 0001'])(
  'dials only the first number of "%s"',
  async phone => {
    await renderDetail({ phone });

    await pressButton(/Call the office/);

    expect(openURL).toHaveBeenLastCalledWith('tel:0274000170');
  },
);

test('puts the reference in the subject of an email to the office', async () => {
  await renderDetail({ email: 'dukcapil@sukamaju.example' });

  await pressButton(/Email the office/);

  expect(openURL).toHaveBeenLastCalledWith(
    'mailto:dukcapil@sukamaju.example?subject=Application%20KTP-27-00418',
  );
});

test('searches the platform’s map for the office', async () => {
  const expectedPrefix = Platform.select({
    ios: 'maps://',
    android: 'geo:0,0',
  });
  await renderDetail();

  await pressButton(/Jl. Merdeka 1/);

  expect(openURL).toHaveBeenLastCalledWith(
    `${expectedPrefix}?q=Dinas%20Dukcapil%2C%20Jl.%20Merdeka%201`,
  );
});

test('shows an error when no app opens the link', async () => {
  openURL.mockRejectedValueOnce(new Error('No activity found'));
  await renderDetail({ phone: '0274 000 170' });

  await pressButton(/Call the office/);

  expect(await screen.findByText(/No app on this phone/)).toBeOnTheScreen();
});

test('omits the help section when the office has no contact details', async () => {
  await renderDetail();
  await screen.findByText('Jl. Merdeka 1');

  expect(screen.queryByText('Need help?')).toBeNull();
});
