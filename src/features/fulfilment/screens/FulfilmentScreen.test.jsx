import { screen } from '@testing-library/react-native';
import { createAddressRoutes } from '../../../../testkit/addressRoutes';
import {
  buildApplicationInState,
  renderApplicationScreen,
} from '../../../../testkit/applications';
import { buildAddress } from '../../../../testkit/factories';
import {
  buildProblem,
  NETWORK_FAILURE,
  PENDING_RESPONSE,
} from '../../../../testkit/fakeServer';
import { pressButton, pressControl } from '../../../../testkit/interactions';
import { setOnline } from '../../../../testkit/renderApp';
import { publishApplication } from '../../../../testkit/socketMessages';

const SAVE_ROUTE = 'POST /applications/application-1/fulfilment';
const twoAddresses = [
  buildAddress(),
  buildAddress({ id: 'address-2', label: 'Work' }),
];

const getContinueButton = () =>
  screen.getByRole('button', { name: 'Continue' });

function renderFulfilment({ addresses, application, routes } = {}) {
  return renderApplicationScreen(
    'Fulfilment',
    buildApplicationInState('Paid', application),
    {
      routes: {
        ...createAddressRoutes(addresses),
        [SAVE_ROUTE]: ({ body }) => buildApplicationInState('Paid', body),
        ...routes,
      },
    },
  );
}

async function continueAndGetBody({ server }) {
  await pressButton('Continue');
  await screen.findByText(/^(Pickup|Delivery) chosen$/);
  return server.getRequests(SAVE_ROUTE)[0].body;
}

test('disables Continue until an option is chosen, and says why', async () => {
  await renderFulfilment();
  expect(
    await screen.findByText('Choose pickup or delivery to continue.'),
  ).toBeOnTheScreen();
  expect(getContinueButton()).toBeDisabled();
});

test('shows the office address and hours for pickup', async () => {
  await renderFulfilment();
  await pressControl('radio', /Pick up/);
  expect(screen.getByText('Jl. Merdeka 1')).toBeOnTheScreen();
  expect(screen.getByText('Mon–Fri 08:00–15:00')).toBeOnTheScreen();
});

test('saves pickup without an address', async () => {
  const app = await renderFulfilment({ addresses: twoAddresses });
  await pressControl('radio', /Pick up/);
  expect(await continueAndGetBody(app)).toEqual({ fulfilment: 'pickup' });
});

test('leaves the screen after saving', async () => {
  const { navigation } = await renderFulfilment();
  await pressControl('radio', /Pick up/);
  await pressButton('Continue');
  await screen.findByText('Pickup chosen');
  expect(navigation.getCurrentRoute().name).not.toBe('Fulfilment');
});

test('loads the addresses again on Retry', async () => {
  const { server } = await renderFulfilment({
    routes: { 'GET /me/addresses': buildProblem(400, 'bad_request') },
  });
  await pressControl('radio', /Deliver/);
  await screen.findByText(/We couldn’t read that/);
  server.setRoutes(createAddressRoutes(twoAddresses));
  await pressButton('Retry');
  expect(await screen.findByRole('radio', { name: /Work/ })).toBeOnTheScreen();
});

test('disables Continue for delivery without a saved address', async () => {
  await renderFulfilment();
  await pressControl('radio', /Deliver to me/);
  expect(
    await screen.findByText(/You have no saved address yet/),
  ).toBeOnTheScreen();
  expect(getContinueButton()).toBeDisabled();
});

test('saves delivery to the chosen address', async () => {
  const app = await renderFulfilment({ addresses: twoAddresses });
  await pressControl('radio', /Deliver to me/);
  await pressControl('radio', /Work/);
  expect(await continueAndGetBody(app)).toEqual({
    fulfilment: 'delivery',
    addressId: 'address-2',
  });
});

test.each([
  ['the first address', []],
  ['a further address', twoAddresses],
])('selects %s once it is added', async (_name, addresses) => {
  const app = await renderFulfilment({ addresses });
  await pressControl('radio', /Deliver to me/);
  await pressButton('Add an address');
  await pressButton('Use my home address');
  await pressButton('Save address');
  expect(await continueAndGetBody(app)).toMatchObject({
    addressId: 'address-new',
  });
});

test('keeps the chosen address when adding another is abandoned', async () => {
  await renderFulfilment({ addresses: twoAddresses });
  await pressControl('radio', /Deliver to me/);
  await pressControl('radio', /Work/);
  await pressButton('Add an address');
  await pressButton('Back');
  expect(await screen.findByRole('radio', { name: /Work/ })).toBeChecked();
});

test('starts from the saved choice', async () => {
  await renderFulfilment({
    addresses: twoAddresses,
    application: { fulfilment: 'delivery', addressId: 'address-2' },
  });
  expect(await screen.findByRole('radio', { name: /Work/ })).toBeChecked();
});

test('allows pickup when the addresses fail to load', async () => {
  const app = await renderFulfilment({
    routes: { 'GET /me/addresses': buildProblem(503, 'service_unavailable') },
  });
  await pressControl('radio', /Pick up/);
  expect(await continueAndGetBody(app)).toEqual({ fulfilment: 'pickup' });
});

test('keeps the choice when saving fails', async () => {
  await renderFulfilment({
    routes: { [SAVE_ROUTE]: NETWORK_FAILURE },
  });
  await pressControl('radio', /Pick up/);
  await pressButton('Continue');
  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /Pick up/ })).toBeChecked();
});

test('disables Continue while offline', async () => {
  await renderFulfilment();
  await pressControl('radio', /Pick up/);
  await setOnline(false);
  expect(getContinueButton()).toBeDisabled();
});

test('replaces the form when a live update reports the document printed', async () => {
  const app = await renderFulfilment({ application: { fulfilment: 'pickup' } });
  await screen.findByRole('radio', { name: /Pick up/ });
  await publishApplication(app, buildApplicationInState('ReadyForPickup'));
  expect(
    await screen.findByText('This can’t be changed now'),
  ).toBeOnTheScreen();
});

test('shows a skeleton while the application loads', async () => {
  await renderFulfilment({
    routes: { 'GET /applications/application-1': PENDING_RESPONSE },
  });
  expect(
    screen.getByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();
});
