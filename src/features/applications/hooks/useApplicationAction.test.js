import { screen } from '@testing-library/react-native';
import { NETWORK_FAILURE } from '../../../../testkit/fakeServer';
import { fillInput, pressButton } from '../../../../testkit/interactions';
import { renderAsOfficer } from '../../../../testkit/renderAsOfficer';
import { buildStaffApplication } from '../../../../testkit/staffFactories';

const DISPATCH_ROUTE = 'POST /applications/application-1/dispatch';

async function renderFailedDispatch() {
  const app = await renderAsOfficer({
    application: buildStaffApplication('Printed'),
    route: ['Delivery', { applicationId: 'application-1' }],
    routes: { [DISPATCH_ROUTE]: NETWORK_FAILURE },
  });
  await fillInput('Courier', 'JNE');
  await fillInput('Tracking number', 'JN123');
  await pressButton('Mark dispatched');
  await screen.findByText(/Check your connection/);
  return app;
}

async function retryAndListKeys({ server }) {
  server.setRoutes({ [DISPATCH_ROUTE]: buildStaffApplication('Dispatched') });
  await pressButton('Mark dispatched');
  await screen.findByText('Mark delivered');
  return server
    .getRequests(DISPATCH_ROUTE)
    .map(({ headers }) => headers['Idempotency-Key']);
}

test('reuses the Idempotency-Key when a failed action is repeated', async () => {
  const app = await renderFailedDispatch();

  const [firstKey, secondKey] = await retryAndListKeys(app);

  expect(firstKey).toEqual(expect.any(String));
  expect(secondKey).toBe(firstKey);
});

test('sends a new Idempotency-Key when the values changed after a failure', async () => {
  const app = await renderFailedDispatch();
  await fillInput('Tracking number', 'JN124');

  const [firstKey, secondKey] = await retryAndListKeys(app);

  expect(secondKey).toEqual(expect.any(String));
  expect(secondKey).not.toBe(firstKey);
});
