import { act, screen, waitFor } from '@testing-library/react-native';
import { buildApplicationRoutes } from '../../../../testkit/applications';
import { buildReturnedApplication } from '../../../../testkit/draftFactories';
import {
  buildApplicant,
  buildApplication,
  buildProfile,
} from '../../../../testkit/factories';
import { DRAFT_ID, DRAFT_PATH } from '../../../../testkit/fakeDraftBackend';
import {
  buildProblem,
  createDeferredResponse,
  NETWORK_FAILURE,
} from '../../../../testkit/fakeServer';
import { fillInput, pressButton } from '../../../../testkit/interactions';
import { renderApp, setOnline } from '../../../../testkit/renderApp';
import {
  changeOnAnotherDevice,
  renderWithDraftBackend,
} from '../../../../testkit/renderWizard';
import { sendSocketMessage } from '../../../../testkit/socketMessages';
import { selectUnsyncedFormCount } from '../../../store/slices/draftsSlice';

const FIX_ROUTE = ['Fix', { applicationId: DRAFT_ID }];

const getResubmitButton = () =>
  screen.getByRole('button', { name: 'Resubmit' });

async function renderFix(returnedItems, routes) {
  const app = await renderWithDraftBackend({
    application: buildReturnedApplication(returnedItems, { reason: 'lost' }),
    route: FIX_ROUTE,
    routes: { 'PUT /me': ({ body }) => buildProfile(body), ...routes },
  });
  await screen.findByText(/to fix$/);
  return app;
}

test('shows the note and only the flagged item', async () => {
  await renderFix(['attachment:familyCard']);
  expect(screen.getByText('The page is cut off.')).toBeOnTheScreen();
  expect(screen.getByText('Family card')).toBeOnTheScreen();
  expect(screen.queryByText('Police loss report')).toBeNull();
  expect(screen.queryByText('Place of birth')).toBeNull();
});

test('disables Resubmit until the flagged attachment is replaced', async () => {
  await renderFix(['attachment:familyCard']);
  expect(getResubmitButton()).toBeDisabled();
  await pressButton(/^Gallery/);
  await waitFor(() => expect(getResubmitButton()).toBeEnabled());
});

test('resubmits a corrected field', async () => {
  const app = await renderFix(['field:birthPlace']);
  await fillInput('Place of birth', 'Bantul');
  await pressButton('Resubmit');
  expect(app.backend.application).toMatchObject({
    state: 'Resubmitted',
    formData: { birthPlace: 'Bantul' },
  });
});

test('opens the application after the resubmission', async () => {
  const { navigation } = await renderFix(['field:birthPlace']);
  await pressButton('Resubmit');
  expect(navigation.getCurrentRoute().name).toBe('ApplicationDetail');
});

test('stays on Home when the resident left before the response arrived', async () => {
  const { response, resolveResponse } = createDeferredResponse();
  const { navigation } = await renderFix(['field:birthPlace'], {
    [`POST ${DRAFT_PATH}/resubmit`]: response,
  });
  await pressButton('Resubmit');
  await pressButton('Back');

  await act(async () =>
    resolveResponse(buildApplication({ state: 'Resubmitted' })),
  );

  expect(await screen.findByText('Corrections sent')).toBeOnTheScreen();
  expect(navigation.getCurrentRoute().name).toBe('Home');
});

test('drops a profile correction when the application is cancelled', async () => {
  const app = await renderFix(['profile:fullName']);
  const getUnsyncedCount = () =>
    selectUnsyncedFormCount(app.runtime.store.getState());
  await fillInput('Full name', 'Siti Rahmawati');
  expect(getUnsyncedCount()).toBe(1);

  await changeOnAnotherDevice(app, buildApplication({ state: 'Cancelled' }));

  await waitFor(() => expect(getUnsyncedCount()).toBe(0));
});

test('saves a corrected profile field with the rest of the profile', async () => {
  const { server } = await renderFix(['profile:fullName']);
  await fillInput('Full name', 'Siti Rahmawati');
  await pressButton('Resubmit');
  expect(server.getRequests('PUT /me')).toMatchObject([
    {
      body: buildApplicant({
        fullName: 'Siti Rahmawati',
        phone: expect.any(String),
      }),
    },
  ]);
});

test('does not resubmit when the profile cannot be saved', async () => {
  const app = await renderFix(['profile:fullName'], {
    'PUT /me': NETWORK_FAILURE,
  });
  await fillInput('Full name', 'Siti Rahmawati');
  await pressButton('Resubmit');
  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  expect(app.backend.application.state).toBe('Returned');
});

describe.each([
  ['field:birthPlace', 'Place of birth'],
  ['profile:fullName', 'Full name'],
])('%s', (item, label) => {
  test('blocks the resubmission while it is empty', async () => {
    const { backend, user } = await renderFix([item]);
    await user.clear(screen.getByLabelText(label));
    await pressButton('Resubmit');
    expect(await screen.findByText('This is required.')).toBeOnTheScreen();
    expect(backend.application.state).toBe('Returned');
  });

  test('keeps its correction when the screen is left', async () => {
    const { openRoute } = await renderFix([item]);
    await setOnline(false);
    await fillInput(label, 'Corrected');
    await pressButton('Back');
    await openRoute(...FIX_ROUTE);
    expect(screen.getByLabelText(label)).toHaveDisplayValue('Corrected');
  });
});

test('disables Resubmit offline and says why', async () => {
  await renderFix(['field:birthPlace']);
  await setOnline(false);
  expect(getResubmitButton()).toBeDisabled();
  expect(screen.getByText(/Connect to the internet/)).toBeOnTheScreen();
});

test('has nothing to fix for an application that is not returned', async () => {
  await renderWithDraftBackend({
    application: buildApplication(),
    route: FIX_ROUTE,
  });
  expect(await screen.findByText('Nothing left to fix')).toBeOnTheScreen();
});

test('loads a return whose refetch failed before the screen opened', async () => {
  const { adapters, navigation, server } = await renderApp({
    routes: buildApplicationRoutes([buildApplication({ id: DRAFT_ID })]),
  });
  const detailRoute = `GET ${DRAFT_PATH}`;
  server.setRoutes({ [detailRoute]: buildProblem(503, 'service_unavailable') });
  await sendSocketMessage(adapters, { applicationId: DRAFT_ID });
  server.setRoutes({
    [detailRoute]: buildReturnedApplication(['field:birthPlace']),
  });

  await act(async () => navigation.navigate(...FIX_ROUTE));

  expect(await screen.findByLabelText('Place of birth')).toBeOnTheScreen();
});
