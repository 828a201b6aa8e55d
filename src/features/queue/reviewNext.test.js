import { act, screen } from '@testing-library/react-native';
import { createDeferredResponse } from '../../../testkit/fakeServer';
import { pressButton } from '../../../testkit/interactions';
import { setOnline } from '../../../testkit/renderApp';
import {
  openDecisionSheet,
  renderQueue,
  renderReview,
} from '../../../testkit/renderAsOfficer';
import {
  buildAutoCheck,
  buildLease,
  buildQueueItem,
  buildStaffApplication,
} from '../../../testkit/staffFactories';

const NEXT_ROUTE = 'POST /queue/next';
const RELEASE_FIRST_ROUTE = 'DELETE /applications/application-1/lease';
const RELEASE_SECOND_ROUTE = 'DELETE /applications/application-2/lease';

const secondIdentifiers = { id: 'application-2', reference: 'KTP-27-00419' };
const secondApplication = buildStaffApplication('Submitted', secondIdentifiers);

async function approveApplication() {
  await openDecisionSheet('Approve');
  await pressButton('Approve for Rp25.000');
}

describe('in the queue', () => {
  test('opens the application that the server leased', async () => {
    await renderQueue([buildQueueItem()], {
      [NEXT_ROUTE]: buildStaffApplication(),
    });
    await pressButton('Review next');
    expect(await screen.findByText('Automatic checks')).toBeOnTheScreen();
  });

  test('uses the filters of the list', async () => {
    const app = await renderQueue([buildQueueItem()]);
    await app.user.press(await screen.findByLabelText('Identity card'));
    await app.user.press(screen.getByLabelText('Flagged'));
    await pressButton('Review next');
    const filters = { typeId: 'type-ktp', flagged: true };
    expect(app.server.getRequests('GET /queue').at(-1).params).toMatchObject(
      filters,
    );
    expect(app.getRequestBodies(NEXT_ROUTE)).toEqual([filters]);
  });

  test('says when colleagues hold every application', async () => {
    await renderQueue([buildQueueItem({ lease: buildLease() })]);
    await pressButton('Review next');
    expect(
      await screen.findByText('Your colleagues are reviewing the rest'),
    ).toBeOnTheScreen();
  });

  test('is disabled offline', async () => {
    await renderQueue([buildQueueItem()]);
    const button = await screen.findByRole('button', { name: 'Review next' });
    await setOnline(false);
    expect(button).toBeDisabled();
  });
});

describe('a response that arrives after the officer opened a row', () => {
  async function openRowBeforeResponse(leasedApplication) {
    const { response, resolveResponse } = createDeferredResponse();
    const app = await renderQueue([buildQueueItem()], {
      [NEXT_ROUTE]: response,
    });
    await pressButton('Review next');
    await pressButton(/Siti Rahma/);
    await screen.findByText('KTP-27-00418');
    await act(async () => resolveResponse(leasedApplication));
    return app;
  }

  test('does not replace the open application', async () => {
    await openRowBeforeResponse(secondApplication);
    expect(screen.getByText('KTP-27-00418')).toBeOnTheScreen();
  });

  test('releases the lease of another application', async () => {
    const { server } = await openRowBeforeResponse(secondApplication);
    expect(server.getRequests(RELEASE_SECOND_ROUTE)).toHaveLength(1);
  });

  test('keeps the lease of the open application', async () => {
    const { server } = await openRowBeforeResponse(buildStaffApplication());
    expect(server.getRequests(RELEASE_FIRST_ROUTE)).toHaveLength(0);
  });
});

describe('after a decision', () => {
  async function renderAndApprove() {
    const { response, resolveResponse } = createDeferredResponse();
    const { server } = await renderReview({
      routes: {
        'POST /applications/application-1/approve':
          buildStaffApplication('AwaitingPayment'),
        [NEXT_ROUTE]: response,
      },
    });
    await approveApplication();
    await screen.findByRole('button', { name: 'Review next', busy: true });
    return {
      server,
      resolveNext: () => act(async () => resolveResponse(secondApplication)),
    };
  }

  test('shows the leased application without fetching it again', async () => {
    const { server, resolveNext } = await renderAndApprove();
    await resolveNext();
    await screen.findByText('KTP-27-00419');
    expect(server.getRequests('GET /applications/application-2')).toHaveLength(
      0,
    );
  });

  test('sends no release for the decided application', async () => {
    const { server, resolveNext } = await renderAndApprove();
    await resolveNext();
    await screen.findByText('KTP-27-00419');
    expect(server.getRequests(RELEASE_FIRST_ROUTE)).toHaveLength(0);
  });

  test('releases the next application when the officer has left', async () => {
    const { server, resolveNext } = await renderAndApprove();
    await pressButton('Back');
    await resolveNext();
    expect(server.getRequests(RELEASE_SECOND_ROUTE)).toHaveLength(1);
  });

  test('returns from a duplicate instead of leasing another application', async () => {
    const autoCheck = buildAutoCheck({
      duplicateOpen: true,
      duplicateReference: 'KTP-27-00419',
    });
    const { server } = await renderReview({
      application: buildStaffApplication('Submitted', { autoCheck }),
      routes: {
        'POST /queue/search': { items: [buildQueueItem(secondIdentifiers)] },
        'POST /applications/application-2/review': secondApplication,
        'POST /applications/application-2/approve': buildStaffApplication(
          'AwaitingPayment',
          secondIdentifiers,
        ),
      },
    });
    await pressButton('Find KTP-27-00419');
    await pressButton(/^KTP-27-00419/);
    await approveApplication();
    expect(await screen.findByRole('searchbox')).toBeOnTheScreen();
    expect(server.getRequests(NEXT_ROUTE)).toHaveLength(0);
  });
});
