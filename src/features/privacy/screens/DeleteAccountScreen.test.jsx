import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import {
  buildProblem,
  NETWORK_FAILURE,
  PENDING_RESPONSE,
} from '../../../../testkit/fakeServer';
import { pressButton } from '../../../../testkit/interactions';
import { renderApp, setOnline } from '../../../../testkit/renderApp';

const BLOCKERS_ROUTE = 'GET /me/deletion-blockers';
const unauthorizedRoutes = {
  'DELETE /me': buildProblem(401, 'unauthorized'),
  'POST /auth/refresh': buildProblem(401, 'unauthorized'),
};

const findDeleteButton = state =>
  screen.findByRole('button', { name: 'Delete my account', ...state });

function buildBlockerRoutes(overrides) {
  const blocker = {
    applicationId: 'application-1',
    reference: 'KTP-27-00418',
    typeCode: 'KTP',
    typeName: { id: 'KTP-el', en: 'Identity card' },
    state: 'Submitted',
    ...overrides,
  };
  return { [BLOCKERS_ROUTE]: { items: [blocker] } };
}

function renderDeletion(routes) {
  return renderApp({
    route: ['DeleteAccount'],
    routes: { [BLOCKERS_ROUTE]: { items: [] }, 'DELETE /me': null, ...routes },
  });
}

async function renderConfirmation(routes) {
  const app = await renderDeletion(routes);
  await app.user.press(await findDeleteButton({ disabled: false }));
  return app;
}

test('says what is erased and what remains', async () => {
  await renderDeletion();
  expect(screen.getByText('Photos and PDFs')).toBeOnTheScreen();
  expect(
    screen.getByText(/References, document types, dates and amounts/),
  ).toBeOnTheScreen();
});

describe('blockers', () => {
  test.each([
    ['In progress', { state: 'Submitted' }],
    ['Payment pending', { state: 'Cancelled', paymentStatus: 'pending' }],
    ['Refund due', { state: 'Cancelled', paymentStatus: 'refund_due' }],
  ])('"%s" disables deletion', async (expectedCause, blocker) => {
    await renderDeletion(buildBlockerRoutes(blocker));
    expect(
      await screen.findByText(`KTP-27-00418 · ${expectedCause}`),
    ).toBeOnTheScreen();
    expect(await findDeleteButton()).toBeDisabled();
  });

  test('link to their application', async () => {
    const { navigation } = await renderDeletion(buildBlockerRoutes());
    await pressButton(/KTP-27-00418/);
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'ApplicationDetail',
      params: { applicationId: 'application-1' },
    });
  });

  test.each([
    ['are loading', PENDING_RESPONSE, 'Loading'],
    ['failed to load', buildProblem(503, 'service_unavailable'), 'Retry'],
  ])('that %s disable deletion', async (_name, result, expectedLabel) => {
    await renderDeletion({ [BLOCKERS_ROUTE]: result });
    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
    expect(await findDeleteButton()).toBeDisabled();
  });

  test('are refetched by Retry', async () => {
    const { server } = await renderDeletion({
      [BLOCKERS_ROUTE]: buildProblem(503, 'service_unavailable'),
    });
    await screen.findByText(/couldn’t check your applications/);
    server.setRoutes({ [BLOCKERS_ROUTE]: { items: [] } });

    await pressButton('Retry');

    expect(
      await screen.findByText('No application or payment is in progress.'),
    ).toBeOnTheScreen();
  });

  test('are refetched when the server refuses the deletion', async () => {
    const { server } = await renderConfirmation({
      'DELETE /me': buildProblem(409, 'account_deletion_blocked'),
    });
    server.setRoutes(buildBlockerRoutes());
    await pressButton('Delete permanently');
    expect(await screen.findByText(/KTP-27-00418/)).toBeOnTheScreen();
  });
});

test('sends nothing when the confirmation is declined', async () => {
  const { server } = await renderConfirmation();
  await pressButton('Keep my account');
  expect(server.getRequests('DELETE /me')).toEqual([]);
});

test('signs out after the deletion', async () => {
  const { runtime } = await renderConfirmation();
  await pressButton('Delete permanently');
  expect(await screen.findByText('Your account is deleted')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send code' })).toBeOnTheScreen();
  expect(runtime.credentialStore.getCredentials()).toBeNull();
});

test.each([
  ['the deletion succeeds', {}],
  ['the server answers 401', unauthorizedRoutes],
])('removes the stored data when %s', async (_name, routes) => {
  const { runtime } = await renderConfirmation(routes);
  await runtime.userStorage
    .openStorage('resident-1')
    .setItem('drafts.v1', '{}');
  await pressButton('Delete permanently');
  await waitFor(async () =>
    expect(await AsyncStorage.getAllKeys()).not.toContainEqual(
      expect.stringContaining('resident-1'),
    ),
  );
});

test('reports the deletion as unconfirmed when the server answers 401', async () => {
  await renderConfirmation(unauthorizedRoutes);
  await pressButton('Delete permanently');
  expect(
    await screen.findByText(/before we could confirm the deletion/),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Your account is deleted')).toBeNull();
});

test('stays signed in when the server is unreachable', async () => {
  const { runtime } = await renderConfirmation({
    'DELETE /me': NETWORK_FAILURE,
  });
  await pressButton('Delete permanently');
  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  expect(runtime.credentialStore.getCredentials()).not.toBeNull();
});

test('disables deletion while offline', async () => {
  await renderDeletion();
  const button = await findDeleteButton({ disabled: false });
  await setOnline(false);
  expect(button).toBeDisabled();
});
