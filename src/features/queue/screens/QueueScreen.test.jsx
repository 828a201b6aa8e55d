import { screen } from '@testing-library/react-native';
import { buildProblem, PENDING_RESPONSE } from '../../../../testkit/fakeServer';
import { pressButton } from '../../../../testkit/interactions';
import { advanceTime, setOnline } from '../../../../testkit/renderApp';
import { renderQueue } from '../../../../testkit/renderAsOfficer';
import { sendSocketMessage } from '../../../../testkit/socketMessages';
import {
  buildLease,
  buildQueueItem,
  buildQueuePage,
  buildStaffApplication,
} from '../../../../testkit/staffFactories';

const PRINTED_ROUTE = 'POST /applications/application-1/printed';

async function renderSegment(name, items, routes) {
  const app = await renderQueue(items, routes);
  await app.user.press(await screen.findByRole('tab', { name }));
  return app;
}

describe('the list', () => {
  test('updates the counts when the server reports a change', async () => {
    const { adapters, server } = await renderQueue([]);
    await screen.findByText('24 waiting · 2 overdue');
    const counts = { ...buildQueuePage([]).counts, review: 25 };
    server.setRoutes({ 'GET /queue': buildQueuePage([], { counts }) });
    await sendSocketMessage(adapters, { applicationId: 'a', version: 2 });
    expect(
      await screen.findByRole('tab', { name: 'Review 25' }),
    ).toBeOnTheScreen();
  });

  test('refetches once for the changes reported while another screen is focused', async () => {
    const { adapters, server } = await renderQueue([buildQueueItem()]);
    await pressButton(/Siti Rahma/);
    for (const version of [2, 3, 4]) {
      await sendSocketMessage(adapters, { applicationId: 'a', version });
      await advanceTime(5000);
    }
    const nextItem = buildQueueItem({ applicantName: 'Wulan Sari' });
    server.setRoutes({ 'GET /queue': buildQueuePage([nextItem]) });
    await pressButton('Back');
    await screen.findByText('Wulan Sari');
    expect(server.getRequests('GET /queue')).toHaveLength(1);
  });

  test('shows no earlier counts on returning to a segment', async () => {
    const counts = { ...buildQueuePage([]).counts, review: 3 };
    const { server, user } = await renderSegment('Delivery 4', [], {
      'GET /queue': ({ params }) =>
        buildQueuePage([], params.segment === 'delivery' ? { counts } : {}),
    });
    const reviewTab = await screen.findByRole('tab', { name: 'Review 3' });
    server.setRoutes({ 'GET /queue': PENDING_RESPONSE });
    await user.press(reviewTab);
    expect(screen.getByRole('tab', { name: 'Review 3' })).toBeOnTheScreen();
  });

  test('keeps the counts while another segment loads', async () => {
    await renderSegment('Delivery 4', [], {
      'GET /queue': ({ params }) =>
        params.segment === 'review' ? buildQueuePage([]) : PENDING_RESPONSE,
    });
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Review 24' })).toBeOnTheScreen();
  });

  test('shows the age, the overdue mark, the checks and the reviewer of a row', async () => {
    await renderQueue([buildQueueItem({ overdue: true, lease: buildLease() })]);
    expect(
      await screen.findByRole('button', { name: /Siti Rahma/ }),
    ).toHaveTextContent(
      /3 days.*Overdue.*Checks passed.*Rina Wijaya is reviewing/,
    );
  });

  test('does not name the officer as a reviewer to themselves', async () => {
    await renderQueue([
      buildQueueItem({ lease: buildLease({ officerUid: 'officer-1' }) }),
    ]);
    await screen.findByText('Siti Rahma');
    expect(screen.queryByText(/is reviewing/)).toBeNull();
  });

  test('advances the age of a row while it is on screen', async () => {
    await renderQueue([
      buildQueueItem({ submittedAt: '2027-01-08T02:55:00Z' }),
    ]);
    await screen.findByText('5 min');
    await advanceTime(60_000);
    expect(screen.getByText('6 min')).toBeOnTheScreen();
  });

  test.each(["Nur'aini Contoh", 'Nur’aini Contoh'])(
    'shows the name %s unchanged',
    async applicantName => {
      await renderQueue([buildQueueItem({ applicantName })]);
      expect(await screen.findByText(applicantName)).toBeOnTheScreen();
    },
  );

  test('loads the next page at its end', async () => {
    const nextItem = buildQueueItem({ id: '2', applicantName: 'Wulan Sari' });
    await renderQueue([], {
      'GET /queue': ({ params }) =>
        params.cursor
          ? buildQueuePage([nextItem])
          : buildQueuePage([buildQueueItem()], { nextCursor: 'page-2' }),
    });
    expect(await screen.findByText('Wulan Sari')).toBeOnTheScreen();
  });

  test('shows an empty state without Review next', async () => {
    await renderQueue([]);
    expect(await screen.findByText('All caught up')).toBeOnTheScreen();
    expect(screen.queryByText('Review next')).toBeNull();
  });

  test('clears a filter that matches nothing', async () => {
    const { user } = await renderQueue([], {
      'GET /queue': ({ params }) =>
        buildQueuePage(params.flagged ? [] : [buildQueueItem()]),
    });
    await user.press(await screen.findByLabelText('Flagged'));
    await pressButton('Clear filters');
    expect(await screen.findByText('Siti Rahma')).toBeOnTheScreen();
  });

  test('loads after Retry', async () => {
    const { server } = await renderQueue([], {
      'GET /queue': buildProblem(503, 'service_unavailable'),
    });
    await screen.findByText('We couldn’t load this');
    server.setRoutes({ 'GET /queue': buildQueuePage([buildQueueItem()]) });
    await pressButton('Retry');
    expect(await screen.findByText('Siti Rahma')).toBeOnTheScreen();
  });

  test('opens a row of the Delivery segment in Delivery', async () => {
    await renderSegment('Delivery 4', [buildQueueItem({ state: 'Printed' })], {
      'GET /applications/application-1': buildStaffApplication('Printed'),
    });
    await pressButton(/Siti Rahma/);
    expect(await screen.findByText('Deliver to')).toBeOnTheScreen();
  });
});

describe('Production', () => {
  const buildReadyItem = fulfilment =>
    buildQueueItem({ state: 'Paid', fulfilment, allowedActions: ['printed'] });

  async function renderPrintedSheet(fulfilment) {
    const app = await renderSegment(
      'Production 9',
      [buildReadyItem(fulfilment)],
      {
        [PRINTED_ROUTE]: buildStaffApplication('ReadyForPickup'),
      },
    );
    await pressButton('Mark printed: KTP-27-00418');
    return app;
  }

  test('separates applications that are ready to print from those that wait', async () => {
    const waitingItem = buildQueueItem({
      id: '2',
      applicantName: 'Wulan Sari',
      state: 'AwaitingPayment',
    });
    await renderSegment('Production 9', [
      buildReadyItem('pickup'),
      waitingItem,
    ]);
    await screen.findByText('Ready to print');
    expect(screen.root).toHaveTextContent(
      /Ready to print.*Siti Rahma.*Waiting for the resident.*Wulan Sari/,
    );
    expect(screen.getAllByText('Mark printed')).toHaveLength(1);
  });

  test.each([
    ['pickup', 'Next: pickup at the counter'],
    ['delivery', 'Next: delivery'],
  ])('names the next step of a %s', async (fulfilment, expectedText) => {
    await renderPrintedSheet(fulfilment);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('sends no request before the confirmation', async () => {
    const { server } = await renderPrintedSheet('pickup');
    await screen.findByText('Mark as printed?');
    expect(server.getRequests(PRINTED_ROUTE)).toHaveLength(0);
  });

  test('reports the state in the response, not the one that the row implied', async () => {
    await renderPrintedSheet('delivery');
    await pressButton('Yes, it’s printed');
    expect(
      await screen.findByText('KTP-27-00418 is ready for pickup'),
    ).toBeOnTheScreen();
  });

  test('keeps no copy of an application that was printed from its row', async () => {
    const { server } = await renderPrintedSheet('pickup');
    await pressButton('Yes, it’s printed');
    await screen.findByText('KTP-27-00418 is ready for pickup');
    server.setRoutes({
      'POST /applications/application-1/review': PENDING_RESPONSE,
    });
    await pressButton(/Siti Rahma/);
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.queryByText('History')).toBeNull();
  });

  test('keeps the confirmation open while its request is in flight', async () => {
    const { server } = await renderPrintedSheet('pickup');
    server.setRoutes({ [PRINTED_ROUTE]: PENDING_RESPONSE });
    await pressButton('Yes, it’s printed');
    await screen.findByRole('button', { busy: true });
    await pressButton('Close');
    expect(screen.getByText('Mark as printed?')).toBeOnTheScreen();
  });

  test('disables Mark printed offline', async () => {
    await renderSegment('Production 9', [buildReadyItem('pickup')]);
    const button = await screen.findByLabelText('Mark printed: KTP-27-00418');
    await setOnline(false);
    expect(button).toBeDisabled();
  });

  test('disables the confirmation offline', async () => {
    await renderPrintedSheet('pickup');
    await setOnline(false);
    expect(
      screen.getByRole('button', { name: 'Yes, it’s printed' }),
    ).toBeDisabled();
  });
});
