import { screen } from '@testing-library/react-native';
import { buildRefund } from '../../../../testkit/adminFactories';
import { renderAsAdministrator } from '../../../../testkit/administration';
import { buildPayment } from '../../../../testkit/factories';
import { buildProblem, PENDING_RESPONSE } from '../../../../testkit/fakeServer';
import {
  fillInput,
  pressButton,
  pressControl,
} from '../../../../testkit/interactions';
import { buildStaffApplication } from '../../../../testkit/staffFactories';

const REFUND_ROUTE = 'POST /payments/payment-1/refund';

const refundedPayment = buildPayment({
  status: 'refunded',
  paidAt: '2027-01-06T02:00:00Z',
  refundedAt: '2027-01-07T02:00:00Z',
  refundNote: 'Bank transfer',
});

function renderRefunds(routes) {
  return renderAsAdministrator({
    route: ['Refunds'],
    routes: {
      'GET /refunds': { items: [buildRefund()] },
      [REFUND_ROUTE]: refundedPayment,
      ...routes,
    },
  });
}

async function fillNote() {
  await pressButton('Mark refunded');
  await fillInput('Note', 'Bank transfer');
}

test('sends the note with the refund', async () => {
  const { server } = await renderRefunds();
  await fillNote();
  await pressButton('Record refund');
  await screen.findByText('Refund recorded');
  expect(server.getRequests(REFUND_ROUTE)[0].body).toEqual({
    note: 'Bank transfer',
  });
});

test('drops a recorded refund from the due list', async () => {
  const { server } = await renderRefunds();
  await fillNote();
  server.setRoutes({ 'GET /refunds': { items: [] } });
  await pressButton('Record refund');
  expect(await screen.findByText('No refunds due')).toBeOnTheScreen();
});

test('requires a note', async () => {
  await renderRefunds();
  await pressButton('Mark refunded');
  await pressButton('Record refund');
  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
});

test('keeps the note when the sheet is reopened', async () => {
  await renderRefunds();
  await fillNote();
  await pressButton('Cancel');
  await pressButton('Mark refunded');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Bank transfer');
});

test('says when the refund is no longer due', async () => {
  await renderRefunds({ [REFUND_ROUTE]: buildProblem(409, 'refund_not_due') });
  await fillNote();
  await pressButton('Record refund');
  expect(
    await screen.findByText('No refund is due for this payment.'),
  ).toBeOnTheScreen();
});

test('shows a recorded refund with its note', async () => {
  await renderRefunds({
    'GET /refunds': ({ params }) => ({
      items: params.refunded ? [buildRefund({ payment: refundedPayment })] : [],
    }),
  });
  await pressControl('tab', 'Refunded');
  expect(await screen.findByText(/Bank transfer/)).toBeOnTheScreen();
});

test('labels a refund whose applicant name is erased', async () => {
  await renderRefunds({
    'GET /refunds': { items: [buildRefund({ applicantName: '' })] },
  });
  expect(await screen.findByText('Deleted account')).toBeOnTheScreen();
});

test('confirms a refund whose applicant name is erased', async () => {
  await renderRefunds({
    'GET /refunds': { items: [buildRefund({ applicantName: '' })] },
  });
  await pressButton('Mark refunded');
  expect(
    screen.getByText(/sent the resident a refund of Rp25.000/),
  ).toBeOnTheScreen();
});

test('opens the application of a refund', async () => {
  await renderRefunds({
    'POST /applications/application-1/review':
      buildStaffApplication('Cancelled'),
  });
  await pressButton(/KTP-27-00418/);
  expect(await screen.findByText('History')).toBeOnTheScreen();
});

test('shows a skeleton while the refunds load', async () => {
  await renderRefunds({ 'GET /refunds': PENDING_RESPONSE });
  expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
});

test('offers Retry when the refunds fail to load', async () => {
  await renderRefunds({
    'GET /refunds': buildProblem(503, 'service_unavailable'),
  });
  expect(
    await screen.findByRole('button', { name: 'Retry' }),
  ).toBeOnTheScreen();
});
