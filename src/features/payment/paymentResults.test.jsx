import { screen, waitFor } from '@testing-library/react-native';
import {
  buildApplicationInState,
  buildApplicationRoutes,
  buildPaidPayment,
  renderApplicationScreen,
} from '../../../testkit/applications';
import { buildPayment } from '../../../testkit/factories';
import { findButton, pressButton } from '../../../testkit/interactions';
import { renderApp } from '../../../testkit/renderApp';

const SYNC_ROUTE = 'POST /payments/payment-1/sync';

function buildUnpaidApplication(payment, overrides) {
  return buildApplicationInState('AwaitingPayment', {
    payments: [payment],
    ...overrides,
  });
}

function renderDetail(application, routes) {
  return renderApplicationScreen('ApplicationDetail', application, { routes });
}

function renderAppFromReturnLink(applications) {
  return renderApp({
    adapters: {
      checkout: { consumeReturnLink: jest.fn().mockReturnValueOnce(true) },
    },
    routes: {
      ...buildApplicationRoutes(applications),
      [SYNC_ROUTE]: buildPaidPayment(),
    },
  });
}

test.each([
  ['Payment cancelled.', { status: 'failed', failureReason: 'cancelled' }],
  ['Payment failed.', { status: 'failed', failureReason: 'declined' }],
  ['Payment expired.', { status: 'expired' }],
])('keeps Pay available beside “%s”', async (expectedTitle, overrides) => {
  await renderDetail(buildUnpaidApplication(buildPayment(overrides)));

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(await findButton('Pay Rp25.000')).toBeEnabled();
});

test('offers no Pay once a payment is paid, even before the state changes', async () => {
  await renderDetail(buildUnpaidApplication(buildPaidPayment()));
  await screen.findByText('Payment received.');

  expect(screen.queryByRole('button', { name: 'Pay Rp25.000' })).toBeNull();
});

test.each(['AwaitingPayment', 'Cancelled'])(
  'shows a refund that is due once in %s',
  async state => {
    const payments = [buildPaidPayment({ status: 'refund_due' })];

    await renderDetail(buildApplicationInState(state, { payments }));

    expect(await screen.findAllByText('Refund due.')).toHaveLength(1);
  },
);

test('shows a completed refund with its date and note', async () => {
  const payment = buildPaidPayment({
    status: 'refunded',
    refundedAt: '2027-01-07T12:00:00Z',
    refundNote: 'By bank transfer.',
  });

  await renderDetail(
    buildApplicationInState('Cancelled', { payments: [payment] }),
  );

  expect(
    await screen.findByText(/returned to you on 7 Jan. “By bank transfer.”/),
  ).toBeOnTheScreen();
});

test('a status check completes a pending payment that was paid', async () => {
  const { server, user } = await renderDetail(
    buildUnpaidApplication(buildPayment()),
    { [SYNC_ROUTE]: buildPaidPayment() },
  );
  const checkButton = await findButton(/Check status/);
  server.setRoutes(buildApplicationRoutes([buildApplicationInState('Paid')]));

  await user.press(checkButton);

  expect(await findButton('Choose pickup or delivery')).toBeOnTheScreen();
});

test('a status check says when the payment is still pending', async () => {
  await renderDetail(buildUnpaidApplication(buildPayment()), {
    [SYNC_ROUTE]: buildPayment(),
  });

  await pressButton(/Check status/);

  expect(await findButton(/Not confirmed yet/)).toBeEnabled();
});

test('a cold start through the return link syncs the payment', async () => {
  const { server } = await renderAppFromReturnLink([
    buildUnpaidApplication(buildPayment()),
  ]);

  await waitFor(() => expect(server.getRequests(SYNC_ROUTE)).toHaveLength(1));
});

test('a cold start through the return link opens the latest payment’s result', async () => {
  const olderPayment = buildPayment({
    id: 'payment-0',
    applicationId: 'application-0',
    createdAt: '2027-01-07T09:00:00Z',
  });

  await renderAppFromReturnLink([
    buildApplicationInState('Paid'),
    buildUnpaidApplication(olderPayment, { id: 'application-0' }),
  ]);

  expect(await screen.findByText('Payment received.')).toBeOnTheScreen();
});
