import { act, screen } from '@testing-library/react-native';
import {
  buildApplicationInState,
  buildApplicationRoutes,
  buildPaidPayment,
  renderApplicationScreen,
} from '../../../../testkit/applications';
import { buildPayment, buildStageEvent } from '../../../../testkit/factories';
import {
  buildProblem,
  createDeferredResponse,
  NETWORK_FAILURE,
  PENDING_RESPONSE,
} from '../../../../testkit/fakeServer';
import { pressButton } from '../../../../testkit/interactions';
import { setOnline } from '../../../../testkit/renderApp';
import { publishApplication } from '../../../../testkit/socketMessages';

const START_ROUTE = 'POST /applications/application-1/payments';
const SYNC_ROUTE = 'POST /payments/payment-1/sync';
const pendingPayment = buildPayment({ checkoutUrl: '/checkout/PAY1' });

async function renderPayment(overrides) {
  const app = await renderApplicationScreen(
    'Payment',
    buildApplicationInState('AwaitingPayment', overrides),
    { routes: { [START_ROUTE]: pendingPayment, [SYNC_ROUTE]: pendingPayment } },
  );
  await screen.findByText('Total');
  return app;
}

function setSyncResult(server, payment) {
  const state = payment.status === 'paid' ? 'Paid' : 'AwaitingPayment';
  server.setRoutes({
    ...buildApplicationRoutes([
      buildApplicationInState(state, { payments: [payment] }),
    ]),
    [SYNC_ROUTE]: payment,
  });
}

const getPayButton = () =>
  screen.getByRole('button', { name: /pay Rp25.000/i });

test('shows the amount in rupiah', async () => {
  await renderPayment();

  expect(screen.getByText('Rp25.000')).toBeOnTheScreen();
});

test('shows the officer’s note on the fee', async () => {
  await renderPayment({
    events: [buildStageEvent({ toState: 'Approved', note: 'Late report.' })],
  });

  expect(screen.getByText(/Late report./)).toBeOnTheScreen();
});

test('opens the checkout URL relative to the API', async () => {
  const { adapters, user } = await renderPayment();

  await user.press(getPayButton());

  expect(adapters.checkout.openCheckout).toHaveBeenCalledWith(
    'https://lontar.example/checkout/PAY1',
  );
});

test('stays busy while the checkout is open', async () => {
  const { adapters, user } = await renderPayment();
  adapters.checkout.openCheckout.mockReturnValue(PENDING_RESPONSE);

  await user.press(getPayButton());

  expect(
    await screen.findByRole('button', { name: 'Waiting for your payment' }),
  ).toBeDisabled();
});

test.each([
  ['Payment received.', buildPaidPayment()],
  ['Payment pending.', pendingPayment],
  [
    'Payment cancelled.',
    buildPayment({ status: 'failed', failureReason: 'cancelled' }),
  ],
  [
    'Payment failed.',
    buildPayment({ status: 'failed', failureReason: 'declined' }),
  ],
])('returns to the detail with “%s”', async (expectedTitle, payment) => {
  const { navigation, server, user } = await renderPayment();
  setSyncResult(server, payment);

  await user.press(getPayButton());

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(navigation.getCurrentRoute().name).toBe('ApplicationDetail');
});

test('reports a sync that times out as pending', async () => {
  const { server, user } = await renderPayment();
  server.setRoutes({
    [SYNC_ROUTE]: NETWORK_FAILURE,
    'GET /applications/application-1': NETWORK_FAILURE,
  });

  await user.press(getPayButton());

  expect(await screen.findByText('Payment pending.')).toBeOnTheScreen();
});

test('says that a pending charge is reopened, not repeated', async () => {
  await renderPayment({ payments: [pendingPayment] });

  expect(screen.getByText(/won’t be charged twice/)).toBeOnTheScreen();
});

test('opens no checkout for a pending charge that has already settled', async () => {
  const { adapters, server, user } = await renderPayment({
    payments: [pendingPayment],
  });
  server.setRoutes({ [START_ROUTE]: buildPaidPayment() });
  setSyncResult(server, buildPaidPayment());

  await user.press(getPayButton());

  await screen.findByText('Payment received.');
  expect(adapters.checkout.openCheckout).not.toHaveBeenCalled();
});

test('opens no checkout after the resident has left the screen', async () => {
  const { adapters, server, user } = await renderPayment();
  const { response, resolveResponse } = createDeferredResponse();
  server.setRoutes({ [START_ROUTE]: response });
  await user.press(getPayButton());

  await pressButton('Not now');
  await act(async () => resolveResponse(pendingPayment));

  expect(adapters.checkout.openCheckout).not.toHaveBeenCalled();
});

test('keeps Pay available when the gateway creates no charge', async () => {
  const { server, user } = await renderPayment();
  server.setRoutes({ [START_ROUTE]: buildProblem(502, 'gateway_unavailable') });

  await user.press(getPayButton());

  expect(await screen.findByText(/provider isn’t answering/)).toBeOnTheScreen();
  expect(getPayButton()).toBeEnabled();
});

test('has nothing to pay after a payment on another device', async () => {
  const { server, user } = await renderPayment();
  server.setRoutes({
    ...buildApplicationRoutes([buildApplicationInState('Paid')]),
    [START_ROUTE]: buildProblem(409, 'illegal_transition'),
  });

  await user.press(getPayButton());

  expect(await screen.findByText('Nothing to pay')).toBeOnTheScreen();
});

test('confirms a payment that settles while the invoice is open', async () => {
  const app = await renderPayment({ payments: [pendingPayment] });

  await publishApplication(app, buildApplicationInState('Paid'));

  expect(await screen.findByText(/received your payment/)).toBeOnTheScreen();
});

test('disables Pay offline and says why', async () => {
  await renderPayment();

  await setOnline(false);

  expect(getPayButton()).toBeDisabled();
  expect(screen.getByText('Connect to the internet to pay.')).toBeOnTheScreen();
});
