import { screen, waitFor } from '@testing-library/react-native';
import { buildProblem } from '../../../../testkit/fakeServer';
import { findButton, pressButton } from '../../../../testkit/interactions';
import {
  advanceTime,
  renderApp,
  setOnline,
} from '../../../../testkit/renderApp';

const READ_ROUTE = 'POST /notifications/read';

function buildNotification(overrides) {
  return {
    id: '7',
    applicationId: 'application-1',
    reference: 'KTP-27-00418',
    typeCode: 'KTP',
    typeName: { id: 'KTP-el', en: 'Identity card' },
    state: 'AwaitingPayment',
    fee: 25000,
    note: '',
    read: false,
    at: '2027-01-06T03:21:00Z',
    ...overrides,
  };
}

function renderHome(initialItems) {
  let items = initialItems;
  return renderApp({
    routes: {
      'GET /notifications': () => ({
        items,
        unreadCount: items.filter(({ read }) => !read).length,
      }),
      [READ_ROUTE]: () => {
        items = items.map(item => ({ ...item, read: true }));
      },
    },
  });
}

async function renderInbox(items) {
  const app = await renderHome(items);
  await pressButton(/Inbox/);
  return app;
}

test('the inbox button counts unread notifications', async () => {
  await renderHome([buildNotification({ id: '8' }), buildNotification()]);

  expect(await findButton('Inbox, 2 unread')).toBeOnTheScreen();
});

test('opening the inbox marks everything up to the newest notification as read', async () => {
  const { server } = await renderInbox([
    buildNotification({ id: '8' }),
    buildNotification(),
  ]);

  await waitFor(() =>
    expect(server.getRequests(READ_ROUTE)).toMatchObject([
      { body: { lastId: '8' } },
    ]),
  );
});

test('opening the inbox clears the unread count', async () => {
  await renderInbox([buildNotification()]);

  await pressButton('Back');

  expect(await findButton('Inbox')).toBeOnTheScreen();
});

test('keeps a notification under New while the inbox stays open', async () => {
  await renderInbox([buildNotification()]);

  await advanceTime(1000);

  expect(screen.getByText('New')).toBeOnTheScreen();
});

test('marks notifications opened offline as read after reconnecting', async () => {
  const { server, user } = await renderHome([buildNotification()]);
  const inboxButton = await findButton('Inbox, 1 unread');
  await setOnline(false);
  await user.press(inboxButton);
  expect(server.getRequests(READ_ROUTE)).toHaveLength(0);

  await setOnline(true);

  await waitFor(() => expect(server.getRequests(READ_ROUTE)).toHaveLength(1));
});

test.each([
  ['Returned', 'Correction needed'],
  ['AwaitingPayment', 'Approved'],
  ['Paid', 'Payment received'],
  ['Printed', 'Printed'],
  ['ReadyForPickup', 'Ready for pickup'],
  ['Dispatched', 'On its way'],
  ['Collected', 'Collected'],
  ['Delivered', 'Delivered'],
  ['Rejected', 'Rejected'],
])('titles a %s notification “%s”', async (state, expectedTitle) => {
  await renderInbox([buildNotification({ state })]);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('reports a free application’s approval, not a payment', async () => {
  await renderInbox([buildNotification({ state: 'Paid', fee: 0 })]);

  expect(await screen.findByText(/There is no fee/)).toBeOnTheScreen();
});

test('quotes the officer’s note', async () => {
  await renderInbox([buildNotification({ state: 'Returned', note: 'Blurry' })]);

  expect(await screen.findByText('“Blurry”')).toBeOnTheScreen();
});

test('opens the application of a notification', async () => {
  const { navigation } = await renderInbox([buildNotification()]);

  await pressButton(/Approved/);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'ApplicationDetail',
    params: { applicationId: 'application-1' },
  });
});

test('leads from the empty state to the Applications tab', async () => {
  await renderInbox([]);

  await pressButton('View applications');

  expect(screen.getByRole('tab', { name: 'Applications' })).toBeSelected();
});

test('offers Retry when the inbox fails to load', async () => {
  await renderApp({
    route: ['Notifications'],
    routes: { 'GET /notifications': buildProblem(500, 'internal_error') },
  });

  expect(await findButton('Retry')).toBeOnTheScreen();
});
