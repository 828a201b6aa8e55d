import { act, screen } from '@testing-library/react-native';
import {
  buildOfficeStatus,
  buildStaffMember,
} from '../../../../testkit/adminFactories';
import { renderAsAdministrator } from '../../../../testkit/administration';
import { buildOffice, buildStaffProfile } from '../../../../testkit/factories';
import {
  createDeferredResponse,
  PENDING_RESPONSE,
} from '../../../../testkit/fakeServer';
import { fillInput, pressButton } from '../../../../testkit/interactions';
import { advanceTime } from '../../../../testkit/renderApp';
import { getLatestSocket } from '../../../../testkit/socketMessages';
import { buildQueuePage } from '../../../../testkit/staffFactories';

const unconfiguredOffice = buildOffice({ address: '', revision: 0 });
const newOfficeRoutes = {
  'GET /office/status': buildOfficeStatus({
    office: unconfiguredOffice,
    staffCount: 1,
  }),
};

test('shows the role and the office', async () => {
  await renderAsAdministrator();
  expect(await screen.findByText('Sukamaju Regency')).toBeOnTheScreen();
  expect(screen.getByText('Administrator')).toBeOnTheScreen();
});

test('hides the administration rows from an officer', async () => {
  await renderAsAdministrator({ profile: buildStaffProfile() });
  expect(await screen.findByText('Officer')).toBeOnTheScreen();
  expect(screen.queryByText('Administration')).toBeNull();
});

test('shows a new role after the server closes the WebSocket as unauthorized', async () => {
  const { adapters, server } = await renderAsAdministrator();
  await screen.findByText('Administrator');
  server.setRoutes({
    'GET /me': buildStaffProfile(),
    'POST /auth/refresh': PENDING_RESPONSE,
  });

  await act(async () => getLatestSocket(adapters).onclose({ code: 4401 }));

  expect(await screen.findByText('Officer')).toBeOnTheScreen();
});

test('counts the refunds due', async () => {
  await renderAsAdministrator({
    routes: { 'GET /office/status': buildOfficeStatus({ refundDueCount: 1 }) },
  });
  expect(await screen.findByText('1 due')).toBeOnTheScreen();
});

test('counts the completed setup steps of a new office', async () => {
  await renderAsAdministrator({ routes: newOfficeRoutes });
  expect(await screen.findByText('1 of 3 done')).toBeOnTheScreen();
});

test.each([
  [/Add the office’s details/, 'About your office'],
  [/Add your first officer/, 'Add a colleague'],
])('opens the form of the setup step %s', async (stepName, title) => {
  await renderAsAdministrator({ routes: newOfficeRoutes });
  await pressButton(stepName);
  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('refers to the operator while no region is imported', async () => {
  await renderAsAdministrator({
    routes: { 'GET /office/status': buildOfficeStatus({ villageCount: 0 }) },
  });
  expect(await screen.findByText(/Ask your IT operator/)).toBeOnTheScreen();
});

test('has no setup checklist once every step is done', async () => {
  await renderAsAdministrator();
  await screen.findByText('Administration');
  await advanceTime(1000);
  expect(screen.queryByText('Get ready to open')).toBeNull();
});

test('completes the staff step once an officer is added', async () => {
  const { server } = await renderAsAdministrator({ routes: newOfficeRoutes });
  await pressButton(/Add your first officer/);
  await fillInput('Full name', 'Budi Santoso');
  await fillInput(/Email/, 'budi@example.com');
  server.setRoutes({
    'POST /staff': buildStaffMember(),
    'GET /office/status': buildOfficeStatus({ office: unconfiguredOffice }),
  });
  await pressButton('Create account');
  expect(await screen.findByText('2 of 3 done')).toBeOnTheScreen();
});

test.each([
  ['GET /office/status', 1],
  ['GET /staff', 0],
  ['GET /regions', 0],
  ['GET /refunds', 0],
])('sends %s %i times', async (route, expectedCount) => {
  const { server } = await renderAsAdministrator();
  await screen.findByText('Administration');
  expect(server.getRequests(route)).toHaveLength(expectedCount);
});

test('keeps an office saved while the status request was in flight', async () => {
  const { response, resolveResponse } = createDeferredResponse();
  const savedOffice = buildOffice({
    regency: { id: 'Bantul', en: 'Bantul' },
    revision: buildOffice().revision + 1,
  });
  const { navigation } = await renderAsAdministrator({
    routes: {
      'GET /queue': buildQueuePage([]),
      'GET /office/status': response,
      'PUT /office': savedOffice,
    },
  });
  await act(async () => navigation.navigate('OfficeDetails'));
  await pressButton('Save');
  await screen.findByText('Bantul');

  resolveResponse(buildOfficeStatus());
  await advanceTime(1000);

  expect(screen.getByText('Bantul')).toBeOnTheScreen();
});
