import { screen } from '@testing-library/react-native';
import {
  buildProblem,
  NETWORK_FAILURE,
  PENDING_RESPONSE,
} from '../../../../testkit/fakeServer';
import { fillInput, pressButton } from '../../../../testkit/interactions';
import { setOnline } from '../../../../testkit/renderApp';
import {
  openDecisionSheet,
  renderReview,
} from '../../../../testkit/renderAsOfficer';
import { publishApplication } from '../../../../testkit/socketMessages';
import { buildStaffApplication } from '../../../../testkit/staffFactories';

const APPROVE_ROUTE = 'POST /applications/application-1/approve';
const RETURN_ROUTE = 'POST /applications/application-1/return';
const REJECT_ROUTE = 'POST /applications/application-1/reject';

const getNoteField = () => screen.getByLabelText('Note to the resident');
const getReasonField = () =>
  screen.getByLabelText('Reason, shown to the resident');

async function renderSheet(buttonName, routes) {
  const nextApplication = buildStaffApplication('Submitted', {
    id: 'application-2',
    reference: 'KTP-27-00419',
  });
  const app = await renderReview({
    routes: {
      [APPROVE_ROUTE]: buildStaffApplication('AwaitingPayment'),
      [RETURN_ROUTE]: buildStaffApplication('Returned'),
      [REJECT_ROUTE]: buildStaffApplication('Rejected'),
      'POST /queue/next': nextApplication,
      'GET /applications/application-2': nextApplication,
      ...routes,
    },
  });
  await openDecisionSheet(buttonName);
  return app;
}

async function renderTypedRejection(routes) {
  const app = await renderSheet('Reject', routes);
  await app.user.paste(getReasonField(), 'Other regency.');
  return app;
}

describe('Approve', () => {
  test('takes two presses to approve and open the next application', async () => {
    const { getRequestBodies } = await renderSheet('Approve');
    await pressButton('Approve for Rp25.000');
    expect(await screen.findByText('KTP-27-00419')).toBeOnTheScreen();
    expect(getRequestBodies(APPROVE_ROUTE)).toEqual([
      { expectedVersion: 2, fee: 25000, note: '' },
    ]);
  });

  test('is not confirmed by a double tap', async () => {
    const { getRequestBodies } = await renderReview();
    await pressButton('Approve');
    await pressButton('Approve for Rp25.000');
    expect(getRequestBodies(APPROVE_ROUTE)).toEqual([]);
  });

  test('waives the fee without a note', async () => {
    const { getRequestBodies } = await renderSheet('Approve');
    await fillInput('Fee', '0');
    await pressButton('Approve with no fee');
    await screen.findByText('KTP-27-00419');
    expect(getRequestBodies(APPROVE_ROUTE)).toMatchObject([{ fee: 0 }]);
  });

  test('requires a note for a higher fee', async () => {
    const { getRequestBodies } = await renderSheet('Approve');
    await fillInput('Fee', '50.000');
    await pressButton('Approve for Rp50.000');
    expect(await screen.findByText(/why the fee is higher/)).toBeOnTheScreen();
    expect(getRequestBodies(APPROVE_ROUTE)).toEqual([]);
  });

  test('sends a higher fee with its note', async () => {
    const { user, getRequestBodies } = await renderSheet('Approve');
    await fillInput('Fee', '50000');
    await user.paste(getNoteField(), 'Late fine.');
    await pressButton('Approve for Rp50.000');
    await screen.findByText('KTP-27-00419');
    expect(getRequestBodies(APPROVE_ROUTE)).toMatchObject([
      { fee: 50000, note: 'Late fine.' },
    ]);
  });
});

describe('Return', () => {
  test('requires an item and a note', async () => {
    await renderSheet('Return');
    await pressButton('Return to resident');
    expect(await screen.findByText(/at least one item/)).toBeOnTheScreen();
    expect(screen.getByText('This is required.')).toBeOnTheScreen();
  });

  test('offers only the attachments of the application’s reason', async () => {
    await renderSheet('Return');
    expect(screen.getByLabelText('Family card')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Police loss report')).toBeNull();
  });

  test('sends the chosen items and a common reason', async () => {
    const { user, getRequestBodies } = await renderSheet('Return');
    for (const label of ['Family card', 'Place of birth', 'NIK', 'Blurred'])
      await user.press(screen.getByLabelText(label));
    await pressButton('Return to resident');
    await screen.findByText('KTP-27-00419');
    expect(getRequestBodies(RETURN_ROUTE)).toEqual([
      {
        expectedVersion: 2,
        returnedItems: [
          'attachment:familyCard',
          'field:birthPlace',
          'profile:nik',
        ],
        note: expect.stringContaining('too blurred'),
      },
    ]);
  });
});

describe('Reject', () => {
  test('requires a reason', async () => {
    const { user } = await renderSheet('Reject');
    await user.paste(getReasonField(), '  ');
    await pressButton('Reject application');
    expect(await screen.findByText('This is required.')).toBeOnTheScreen();
  });

  test('does not carry its reason to the next application', async () => {
    await renderTypedRejection();
    await pressButton('Reject application');
    await screen.findByText('KTP-27-00419');
    await pressButton('Reject');
    expect(getReasonField()).toHaveDisplayValue('');
  });
});

describe('any decision', () => {
  test('returns to the queue when no application is left', async () => {
    await renderTypedRejection({ 'POST /queue/next': null });
    await pressButton('Reject application');
    expect(await screen.findByText('All caught up')).toBeOnTheScreen();
  });

  test('offers Review next when the next application fails to load', async () => {
    await renderTypedRejection({
      'POST /queue/next': NETWORK_FAILURE,
    });
    await pressButton('Reject application');
    await screen.findByText(/can’t reach the office’s server/);
    expect(
      await screen.findByRole('button', {
        name: 'Review next',
        disabled: false,
      }),
    ).toBeOnTheScreen();
  });

  test('keeps its note when the request fails', async () => {
    await renderTypedRejection({
      [REJECT_ROUTE]: NETWORK_FAILURE,
    });
    await pressButton('Reject application');
    await screen.findByText(/can’t reach the office’s server/);
    expect(getReasonField()).toHaveDisplayValue('Other regency.');
  });

  test('keeps its note when the sheet is closed', async () => {
    await renderTypedRejection();
    await pressButton('Close');
    await pressButton('Reject');
    expect(getReasonField()).toHaveDisplayValue('Other regency.');
  });

  test('asks before its note is discarded', async () => {
    await renderTypedRejection();
    await pressButton('Close');
    await pressButton('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test.each(['Approve', 'Return', 'Reject'])(
    'disables %s offline',
    async name => {
      await renderReview();
      await setOnline(false);
      expect(screen.getByRole('button', { name })).toBeDisabled();
    },
  );
});

describe('a conflict', () => {
  async function rejectAfterApproval() {
    const app = await renderTypedRejection({
      [REJECT_ROUTE]: buildProblem(409, 'version_conflict'),
    });
    app.server.setRoutes({
      'GET /applications/application-1':
        buildStaffApplication('AwaitingPayment'),
    });
    await pressButton('Reject application');
    return app;
  }

  test('shows the current state and keeps the typed note', async () => {
    await rejectAfterApproval();
    expect(
      await screen.findByText(/Rina Wijaya changed this.*“Awaiting payment”/),
    ).toBeOnTheScreen();
    expect(getReasonField()).toHaveDisplayValue('Other regency.');
  });

  test('leaves the note on screen for copying after the sheet closes', async () => {
    await rejectAfterApproval();
    await pressButton('View application');
    expect(
      screen.getByLabelText('Copy Your note: Other regency.'),
    ).toBeOnTheScreen();
  });

  test('removes the decision buttons when a live update brings a new version', async () => {
    const app = await renderSheet('Approve');
    await publishApplication(app, buildStaffApplication('Resubmitted'));
    await screen.findByText(/Its status is now “Resubmitted”/);
    expect(screen.queryByLabelText(/^Approve/)).toBeNull();
  });

  test('names the new version once the officer has chosen to review it', async () => {
    const app = await renderTypedRejection();
    await publishApplication(app, buildStaffApplication('Resubmitted'));
    await pressButton('View application');
    await pressButton('Review the new version');
    await openDecisionSheet('Reject');
    await pressButton('Reject application');
    await screen.findByText('KTP-27-00419');
    expect(app.getRequestBodies(REJECT_ROUTE)).toEqual([
      { expectedVersion: 4, rejectReason: 'Other regency.' },
    ]);
  });

  test('is reported for a change that follows the officer’s own decision', async () => {
    const app = await renderSheet('Return', {
      'POST /queue/next': NETWORK_FAILURE,
    });
    for (const label of ['Family card', 'Blurred'])
      await app.user.press(screen.getByLabelText(label));
    await pressButton('Return to resident');
    await screen.findByText('Review next');
    await publishApplication(app, buildStaffApplication('Resubmitted'));
    expect(await screen.findByText('Review the new version')).toBeOnTheScreen();
  });

  test('is not reported for the live update of the officer’s own decision', async () => {
    const app = await renderTypedRejection({
      [REJECT_ROUTE]: PENDING_RESPONSE,
    });
    await pressButton('Reject application');
    await publishApplication(app, buildStaffApplication('Rejected'));
    await screen.findAllByText('Rejected');
    expect(screen.queryByText(/Its status is now/)).toBeNull();
  });
});
