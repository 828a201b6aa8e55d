import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { buildProblem, NETWORK_FAILURE } from '../../../../testkit/fakeServer';
import {
  fillInput,
  findButton,
  pressButton,
} from '../../../../testkit/interactions';
import { renderProfileSetup } from '../../../../testkit/profileSetup';
import { setOnline } from '../../../../testkit/renderApp';

async function renderDeletion(routes) {
  const app = await renderProfileSetup({
    routes: { 'DELETE /me': null, ...routes },
  });
  await fillInput('Full name', 'Siti Rahma');
  await pressButton('Close');
  await pressButton(/Delete account/);
  return app;
}

async function confirmDeletion() {
  await pressButton('Delete my account');
  await pressButton('Delete permanently');
}

test('lists only the data of an account without a profile', async () => {
  await renderDeletion();
  expect(await screen.findByText('Your sign-in')).toBeOnTheScreen();
  expect(screen.queryByText('Applications and drafts')).toBeNull();
});

test('deletes the account and signs out', async () => {
  const { server } = await renderDeletion();
  await confirmDeletion();
  expect(await findButton('Send code')).toBeOnTheScreen();
  expect(server.getRequests('DELETE /me')).toHaveLength(1);
});

test('removes the unfinished profile from the device', async () => {
  const setupKey = expect.stringContaining('profileSetup');
  await renderDeletion();
  expect(await AsyncStorage.getAllKeys()).toContainEqual(setupKey);

  await confirmDeletion();

  await screen.findByText('Your account is deleted');
  expect(await AsyncStorage.getAllKeys()).not.toContainEqual(setupKey);
});

test('keeps the typed values after Back', async () => {
  await renderDeletion();
  await pressButton('Back');
  expect(await screen.findByLabelText('Full name')).toHaveDisplayValue(
    'Siti Rahma',
  );
});

test('stays signed in when the server is unreachable', async () => {
  const { runtime } = await renderDeletion({ 'DELETE /me': NETWORK_FAILURE });
  await confirmDeletion();
  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  expect(runtime.credentialStore.getCredentials()).not.toBeNull();
});

test('asks to repeat the deletion when the server answers 401', async () => {
  await renderDeletion({
    'DELETE /me': buildProblem(401, 'unauthorized'),
    'POST /auth/refresh': buildProblem(401, 'unauthorized'),
  });
  await confirmDeletion();
  expect(
    await screen.findByText(/To be sure, sign in and delete/),
  ).toBeOnTheScreen();
});

test('disables deletion while offline', async () => {
  await renderDeletion();
  await setOnline(false);
  expect(await findButton('Delete my account')).toBeDisabled();
});
