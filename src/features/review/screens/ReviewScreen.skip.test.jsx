import { screen } from '@testing-library/react-native';
import {
  createDeferredResponse,
  NETWORK_FAILURE,
  PENDING_RESPONSE,
} from '../../../../testkit/fakeServer';
import {
  fillInput,
  findButton,
  pressButton,
  pressControl,
} from '../../../../testkit/interactions';
import { advanceTime, setOnline } from '../../../../testkit/renderApp';
import {
  openDecisionSheet,
  renderQueue,
  renderReview,
} from '../../../../testkit/renderAsOfficer';
import {
  buildQueueItem,
  buildStaffApplication,
} from '../../../../testkit/staffFactories';

const NEXT_ROUTE = 'POST /queue/next';
const ACQUIRE_LEASE_ROUTE = 'PUT /applications/application-1/lease';
const END_TITLE = 'Only what you skipped is left';

const secondIdentifiers = { id: 'application-2', reference: 'KTP-27-00419' };
const firstApplication = buildStaffApplication();
const secondApplication = buildStaffApplication('Submitted', secondIdentifiers);

/** A route that returns the first of `applications` that the request does not skip. */
function buildNextRoute(applications) {
  return ({ body: { skippedIds = [] } }) =>
    applications.find(({ id }) => !skippedIds.includes(id)) ?? null;
}

function renderTwoApplications() {
  return renderQueue([buildQueueItem()], {
    [NEXT_ROUTE]: buildNextRoute([firstApplication, secondApplication]),
  });
}

async function startRun() {
  const app = await renderTwoApplications();
  await pressButton('Review next');
  await screen.findByText(firstApplication.reference);
  return app;
}

async function skipFirstApplication() {
  const app = await startRun();
  await pressButton('Skip');
  await screen.findByText(secondApplication.reference);
  return app;
}

/** Presses Skip, and answers its request with `result` one second later. */
async function skipWithResult(result) {
  const { server } = await startRun();
  const { response, resolveResponse } = createDeferredResponse();
  server.setRoutes({ [NEXT_ROUTE]: response });
  await pressButton('Skip');
  await advanceTime(1000);
  resolveResponse(result);
  await advanceTime(1000);
  return server;
}

async function skipBothApplications() {
  const app = await skipFirstApplication();
  await pressButton('Skip');
  await screen.findByText(END_TITLE);
  return app;
}

describe('Skip', () => {
  test('opens the following application', async () => {
    await startRun();
    await pressButton('Skip');
    expect(await screen.findByText('KTP-27-00419')).toBeOnTheScreen();
  });

  test('keeps the filters of the queue', async () => {
    const app = await renderTwoApplications();
    await pressControl('checkbox', 'Flagged');
    await pressButton('Review next');
    await pressButton('Skip');
    expect(app.getRequestBodies(NEXT_ROUTE).at(-1)).toEqual({
      flagged: true,
      skippedIds: ['application-1'],
    });
  });

  test('is not offered for an application that the officer chose', async () => {
    await renderReview();
    expect(screen.queryByText('Skip')).toBeNull();
  });

  test('is disabled offline', async () => {
    await startRun();
    await setOnline(false);
    expect(await findButton('Skip')).toBeDisabled();
  });

  test('disables the decisions while it is pending', async () => {
    const { server } = await startRun();
    server.setRoutes({ [NEXT_ROUTE]: PENDING_RESPONSE });
    await pressButton('Skip');
    expect(
      await screen.findByRole('button', { name: 'Approve', disabled: true }),
    ).toBeOnTheScreen();
  });

  test('keeps the application open when the request fails', async () => {
    const { server } = await startRun();
    server.setRoutes({ [NEXT_ROUTE]: NETWORK_FAILURE });
    await pressButton('Skip');
    await screen.findByText(/can’t reach the office’s server/);
    expect(screen.getByText('KTP-27-00418')).toBeOnTheScreen();
  });

  test('takes the lease again when the response is lost', async () => {
    const server = await skipWithResult(NETWORK_FAILURE);
    expect(server.getRequests(ACQUIRE_LEASE_ROUTE)).toHaveLength(1);
  });

  test.each([
    ['another application', secondApplication],
    ['the end of the run', null],
  ])(
    'does not take the lease again before %s',
    async (_description, result) => {
      const server = await skipWithResult(result);
      expect(server.getRequests(ACQUIRE_LEASE_ROUTE)).toEqual([]);
    },
  );

  test('discards a typed note only after confirmation', async () => {
    await startRun();
    await openDecisionSheet('Reject');
    await fillInput('Reason, shown to the resident', 'Other regency.');
    await pressButton('Close');
    await pressButton('Skip');
    await pressButton('Discard and skip');
    expect(await screen.findByText('KTP-27-00419')).toBeOnTheScreen();
  });

  test('explains the limit of 100 applications', async () => {
    const skippedIds = Array.from(
      { length: 100 },
      (_, index) => `skipped-${index}`,
    );
    await renderReview({
      route: [
        'Review',
        {
          applicationId: 'application-1',
          leasedApplication: firstApplication,
          skippedIds,
        },
      ],
    });
    await pressButton('Skip');
    expect(await screen.findByText(/You’ve skipped 100/)).toBeOnTheScreen();
  });

  test('does not apply to the next run', async () => {
    await skipFirstApplication();
    await pressButton('Back');
    await pressButton('Review next');
    expect(await screen.findByText('KTP-27-00418')).toBeOnTheScreen();
  });
});

test('a decision does not advance to a skipped application', async () => {
  const { server } = await skipFirstApplication();
  server.setRoutes({
    'POST /applications/application-2/approve': buildStaffApplication(
      'AwaitingPayment',
      secondIdentifiers,
    ),
    [NEXT_ROUTE]: buildNextRoute([firstApplication]),
  });
  await openDecisionSheet('Approve');
  await pressButton('Approve for Rp25.000');
  expect(await screen.findByText(END_TITLE)).toBeOnTheScreen();
});

describe('when only skipped applications remain', () => {
  test('counts them', async () => {
    await skipBothApplications();
    expect(screen.getByText(/You skipped 2 applications/)).toBeOnTheScreen();
  });

  test('Review skipped opens the oldest', async () => {
    await skipBothApplications();
    await pressButton('Review skipped');
    expect(await screen.findByText('KTP-27-00418')).toBeOnTheScreen();
  });

  test('Review skipped says when colleagues have taken them', async () => {
    const { server } = await skipBothApplications();
    server.setRoutes({ [NEXT_ROUTE]: null });
    await pressButton('Review skipped');
    expect(
      await screen.findByText('Your colleagues are reviewing the rest'),
    ).toBeOnTheScreen();
  });

  test('Back to the queue ends the run', async () => {
    const { navigation } = await skipBothApplications();
    await pressButton('Back to the queue');
    expect(navigation.getCurrentRoute().name).toBe('Queue');
  });
});
