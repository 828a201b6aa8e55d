import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import {
  buildApplicationInState,
  renderApplicationScreen,
} from '../../../../testkit/applications';
import { buildDraft } from '../../../../testkit/draftFactories';
import { buildApplication, buildPayment } from '../../../../testkit/factories';
import {
  buildProblem,
  NETWORK_FAILURE,
  PENDING_RESPONSE,
} from '../../../../testkit/fakeServer';
import { findButton, pressButton } from '../../../../testkit/interactions';
import { publishApplication } from '../../../../testkit/socketMessages';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const DETAIL_ROUTE = 'GET /applications/application-1';
const CANCEL_ROUTE = 'POST /applications/application-1/cancel';

function renderDetail(application, options) {
  return renderApplicationScreen('ApplicationDetail', application, options);
}

test.each([
  ['Submitted', 'You’re in the queue', 'View receipt'],
  ['Returned', 'Something needs a fix', 'Fix returned items'],
  ['Resubmitted', 'Corrections received', 'View receipt'],
  ['AwaitingPayment', 'Approved. Time to pay', 'Pay Rp25.000'],
  ['Paid', 'Pickup or delivery?', 'Choose pickup or delivery'],
  ['Printed', 'Printed and ready to send', 'View receipt'],
  ['ReadyForPickup', 'Your document is ready', 'Show pickup code'],
  ['Dispatched', 'On its way', 'View receipt'],
  ['Collected', 'It’s in your hands', 'View receipt'],
  ['Delivered', 'It has arrived', 'View receipt'],
  ['Rejected', 'Not approved this time', 'Apply again'],
  ['Cancelled', 'You cancelled this', 'Apply again'],
])('%s reads “%s” and offers “%s”', async (state, heading, actionLabel) => {
  await renderDetail(buildApplicationInState(state));

  expect(await screen.findByText(heading)).toBeOnTheScreen();
  expect(await findButton(actionLabel)).toBeEnabled();
});

test('offers to continue a draft', async () => {
  await renderDetail(buildDraft());

  expect(await findButton('Continue draft')).toBeEnabled();
});

test('confirms a submission with its reference', async () => {
  await renderDetail(buildApplication(), { params: { isJustSubmitted: true } });

  expect(await screen.findByText('Application submitted')).toBeOnTheScreen();
  expect(await findButton(/Reference number: KTP-27-00418/)).toBeOnTheScreen();
});

test('hides the confirmation once an officer has acted', async () => {
  const app = await renderDetail(buildApplication(), {
    params: { isJustSubmitted: true },
  });
  await screen.findByText('Application submitted');

  await publishApplication(app, buildApplicationInState('AwaitingPayment'));

  await screen.findByText('Approved. Time to pay');
  expect(screen.queryByText('Application submitted')).toBeNull();
});

test('shows the submitted form values and attachments', async () => {
  await renderDetail(buildApplication());

  expect(await screen.findByText('Sleman')).toBeOnTheScreen();
  expect(await findButton(/Family card/)).toBeOnTheScreen();
});

test.each(['Returned', 'Resubmitted'])(
  'shows the officer’s note once in %s',
  async state => {
    await renderDetail(buildApplicationInState(state));

    expect(await screen.findByText('“The page is cut off.”')).toBeOnTheScreen();
  },
);

test('names a returned item', async () => {
  await renderDetail(
    buildApplicationInState('Returned', {
      returnedItems: ['profile:birthDate'],
    }),
  );

  expect(await screen.findByText('Date of birth')).toBeOnTheScreen();
});

test('shows the reason for a rejection', async () => {
  await renderDetail(buildApplicationInState('Rejected'));

  expect(
    await screen.findByText('Registered in another regency.'),
  ).toBeOnTheScreen();
});

test('prefills a new application from a rejected one', async () => {
  await renderDetail(buildApplicationInState('Rejected'), {
    routes: { 'POST /applications': PENDING_RESPONSE },
  });

  await pressButton('Apply again');
  await pressButton('Continue');

  expect(await screen.findByDisplayValue('Sleman')).toBeOnTheScreen();
});

test('never mentions a payment for a free application', async () => {
  await renderDetail(buildApplicationInState('Paid', { fee: 0, payments: [] }));
  await screen.findByText('No fee to pay');

  expect(screen.queryByText(/paid|payment|Rp0/i)).toBeNull();
});

test('lets the resident change the fulfilment before printing', async () => {
  const { navigation } = await renderDetail(
    buildApplicationInState('Paid', { fulfilment: 'pickup' }),
  );

  await pressButton(/Change pickup or delivery/);

  expect(navigation.getCurrentRoute().name).toBe('Fulfilment');
});

test('offers no change of fulfilment after printing', async () => {
  await renderDetail(buildApplicationInState('Printed'));
  await screen.findByText(/Jl. Kenanga 7/);

  expect(screen.queryByText('Change pickup or delivery')).toBeNull();
});

test('copies the tracking number', async () => {
  await renderDetail(buildApplicationInState('Dispatched'));

  await pressButton(/Copy Tracking number/);

  expect(setStringAsync).toHaveBeenCalledWith('P2701080012345');
});

test('asks before it cancels', async () => {
  const { server } = await renderDetail(buildApplication());

  await pressButton('Cancel application');

  expect(screen.getByText('Cancel this application?')).toBeOnTheScreen();
  expect(server.getRequests(CANCEL_ROUTE)).toEqual([]);
});

test('cancels after the confirmation', async () => {
  await renderDetail(buildApplication(), {
    routes: { [CANCEL_ROUTE]: buildApplicationInState('Cancelled') },
  });
  await pressButton('Cancel application');

  await pressButton('Yes, cancel it');

  expect(await screen.findByText('You cancelled this')).toBeOnTheScreen();
});

test('shows why a cancellation failed', async () => {
  await renderDetail(buildApplication(), {
    routes: { [CANCEL_ROUTE]: NETWORK_FAILURE },
  });
  await pressButton('Cancel application');

  await pressButton('Yes, cancel it');

  expect(await screen.findByText(/can’t reach the office/)).toBeOnTheScreen();
});

test('warns about a pending payment before it cancels', async () => {
  await renderDetail(
    buildApplicationInState('AwaitingPayment', { payments: [buildPayment()] }),
  );

  await pressButton('Cancel application');

  expect(screen.getByText(/the office refunds it/)).toBeOnTheScreen();
});

test('offers no cancellation when the server allows none', async () => {
  await renderDetail(buildApplicationInState('Paid'));
  await screen.findByText('Progress');

  expect(screen.queryByText('Cancel application')).toBeNull();
});

test('shows a skeleton while the application loads', async () => {
  await renderDetail(buildApplication(), {
    routes: { [DETAIL_ROUTE]: PENDING_RESPONSE },
  });

  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
});

test('shows the not-found state when the server answers 404', async () => {
  await renderDetail(buildApplication(), {
    routes: { [DETAIL_ROUTE]: buildProblem(404, 'not_found') },
  });

  expect(await screen.findByText(/isn’t yours to open/)).toBeOnTheScreen();
});
