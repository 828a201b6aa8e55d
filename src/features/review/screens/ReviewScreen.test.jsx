import { act, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import {
  buildProblem,
  createDeferredResponse,
  PENDING_RESPONSE,
} from '../../../../testkit/fakeServer';
import { pressButton } from '../../../../testkit/interactions';
import { advanceTime, setForeground } from '../../../../testkit/renderApp';
import {
  renderAsOfficer,
  renderReview,
} from '../../../../testkit/renderAsOfficer';
import { publishApplication } from '../../../../testkit/socketMessages';
import {
  buildAutoCheck,
  buildLease,
  buildStaffApplication,
} from '../../../../testkit/staffFactories';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const START_ROUTE = 'POST /applications/application-1/review';
const ACQUIRE_ROUTE = 'PUT /applications/application-1/lease';
const RELEASE_ROUTE = 'DELETE /applications/application-1/lease';

function renderInState(state, overrides) {
  return renderReview({ application: buildStaffApplication(state, overrides) });
}

function renderWithResult(result) {
  return renderAsOfficer({
    route: ['Review', { applicationId: 'application-1' }],
    routes: { [START_ROUTE]: result },
  });
}

test('shows a skeleton while the application loads', async () => {
  await renderWithResult(PENDING_RESPONSE);
  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
});

test('offers Retry when the application fails to load', async () => {
  await renderWithResult(buildProblem(503, 'service_unavailable'));
  expect(
    await screen.findByRole('button', { name: 'Retry' }),
  ).toBeOnTheScreen();
});

test('explains a flag with the values compared', async () => {
  await renderInState('Submitted', {
    autoCheck: buildAutoCheck({ nikFormat: false }),
  });
  expect(screen.getByText(/520390.*12 Mar 1990/)).toBeOnTheScreen();
});

test('searches for the duplicate of a flagged application', async () => {
  await renderInState('Submitted', {
    autoCheck: buildAutoCheck({
      duplicateOpen: true,
      duplicateReference: 'KTP-27-00400',
    }),
  });
  await pressButton('Find KTP-27-00400');
  expect(await screen.findByRole('searchbox')).toHaveDisplayValue(
    'KTP-27-00400',
  );
});

test.each([
  [/^Copy NIK/, '3404075203909001'],
  [/^Copy Phone number/, '081200000001'],
  [/^Copy Place of birth/, 'Sleman'],
  [/^Copy Reference number/, 'KTP-27-00418'],
])('%s copies %s', async (buttonName, expectedText) => {
  await renderReview();
  await pressButton(buttonName);
  expect(setStringAsync).toHaveBeenLastCalledWith(expectedText);
});

test('shows the previous value of each field that a resubmission changed', async () => {
  await renderInState('Resubmitted', {
    returnedItems: ['field:birthPlace', 'profile:birthDate'],
    changes: [
      { item: 'field:birthPlace', previousValue: 'Bantul' },
      { item: 'profile:birthDate', previousValue: '1990-03-21' },
    ],
  });
  expect(screen.getByText('Bantul')).toBeOnTheScreen();
  expect(screen.getByText('21 March 1990')).toBeOnTheScreen();
});

test('marks a returned item that the resident did not change', async () => {
  await renderInState('Resubmitted', {
    returnedItems: ['profile:nik'],
    changes: [],
  });
  expect(screen.getByText('Not changed')).toBeOnTheScreen();
});

test.each([
  ['Returned', 'Waiting for the resident’s correction.'],
  ['AwaitingPayment', 'Waiting for the resident to pay.'],
  ['Paid', 'Waiting for the resident to choose pickup or delivery.'],
  ['Printed', 'Open delivery'],
  ['Dispatched', 'Open delivery'],
  ['ReadyForPickup', 'Scan pickup code'],
  ['Collected', /is closed/],
  ['Delivered', /is closed/],
  ['Rejected', /is closed/],
  ['Cancelled', /is closed/],
])(
  'shows the next step, not a decision, in %s',
  async (state, expectedText) => {
    await renderInState(state);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByText('Approve')).toBeNull();
  },
);

test('offers Mark printed once the fulfilment is chosen', async () => {
  await renderInState('Paid', {
    fulfilment: 'pickup',
    allowedActions: ['printed'],
  });
  await pressButton('Mark printed');
  expect(screen.getByText('Next: pickup at the counter')).toBeOnTheScreen();
});

test('shows the payment and the delivery', async () => {
  await renderInState('Dispatched');
  expect(screen.getByText(/^Paid · /)).toBeOnTheScreen();
  expect(screen.getByText(/Ibu Siti · Jl. Kenanga 7/)).toBeOnTheScreen();
  expect(screen.getByText('P2701080012345')).toBeOnTheScreen();
});

test('explains the missing details of a deleted account', async () => {
  await renderInState('Collected', { applicant: undefined, formData: {} });
  expect(screen.getByText(/deleted their account/)).toBeOnTheScreen();
});

test('shows why an application was rejected', async () => {
  await renderInState('Rejected', { rejectReason: 'Already issued.' });
  expect(screen.getByText('Already issued.')).toBeOnTheScreen();
});

describe('the lease', () => {
  test('is renewed before it expires', async () => {
    const { server } = await renderReview();
    await advanceTime(9 * 60_000);
    expect(server.getRequests(ACQUIRE_ROUTE)).toHaveLength(2);
  });

  test('is released on leaving', async () => {
    const { server } = await renderReview();
    await pressButton('Back');
    await screen.findByText('All caught up');
    expect(server.getRequests(RELEASE_ROUTE)).toHaveLength(1);
  });

  test('is released when the officer leaves before the application arrives', async () => {
    const { response, resolveResponse } = createDeferredResponse();
    const { server } = await renderWithResult(response);
    await pressButton('Back');
    await screen.findByText('All caught up');
    await act(async () => resolveResponse(buildStaffApplication()));
    expect(server.getRequests(RELEASE_ROUTE)).toHaveLength(1);
  });

  test('is renewed when the officer returns from another app', async () => {
    const { server } = await renderReview();
    await setForeground(false);
    await setForeground(true);
    expect(server.getRequests(ACQUIRE_ROUTE)).toHaveLength(1);
  });

  test('is kept while the officer is in another app', async () => {
    const { server } = await renderReview();
    await setForeground(false);
    expect(server.getRequests(RELEASE_ROUTE)).toHaveLength(0);
  });

  test('is not taken for an application that is past review', async () => {
    const { server } = await renderInState('Paid');
    expect(server.getRequests(ACQUIRE_ROUTE)).toHaveLength(0);
  });

  test('does not hide a later version from its holder', async () => {
    const lease = buildLease({ officerUid: 'officer-1' });
    const app = await renderInState('Submitted', { lease });
    await publishApplication(app, buildStaffApplication('Cancelled'));
    expect(await screen.findByText(/is now “Cancelled”/)).toBeOnTheScreen();
  });

  test('of a colleague is shown', async () => {
    await renderInState('Submitted', { lease: buildLease() });
    expect(
      screen.getByText('Rina Wijaya is reviewing this.'),
    ).toBeOnTheScreen();
  });

  test('of a colleague blocks no decision', async () => {
    await renderInState('Submitted', { lease: buildLease() });
    expect(screen.getByRole('button', { name: 'Approve' })).toBeEnabled();
  });

  test('is requested again when the colleague leaves', async () => {
    const app = await renderInState('Submitted', { lease: buildLease() });
    await publishApplication(app, buildStaffApplication());
    await advanceTime(1000);
    expect(app.server.getRequests(ACQUIRE_ROUTE)).toHaveLength(1);
  });
});
