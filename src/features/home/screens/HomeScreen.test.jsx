import { act, screen } from '@testing-library/react-native';
import {
  buildApplicationInState,
  buildApplicationRoutes,
} from '../../../../testkit/applications';
import { buildDraft } from '../../../../testkit/draftFactories';
import { buildApplication, buildOffice } from '../../../../testkit/factories';
import { buildProblem, PENDING_RESPONSE } from '../../../../testkit/fakeServer';
import {
  findButton,
  pressButton,
  pressControl,
} from '../../../../testkit/interactions';
import { advanceTime, renderApp } from '../../../../testkit/renderApp';
import {
  getLatestSocket,
  publishApplication,
  sendSocketMessage,
} from '../../../../testkit/socketMessages';

function renderHome(application, routes) {
  return renderApp({
    routes: { ...buildApplicationRoutes([application]), ...routes },
  });
}

test('greets the resident by name', async () => {
  await renderApp();

  expect(
    await screen.findByRole('heading', { name: 'Siti Rahma' }),
  ).toBeOnTheScreen();
});

test('masks the NIK', async () => {
  await renderApp();

  expect(await screen.findByText('3404 •••• •••• 9001')).toBeOnTheScreen();
});

test('reveals the NIK on request', async () => {
  await renderApp();

  await pressButton('Show national ID number');

  expect(screen.getByText('3404 0752 0390 9001')).toBeOnTheScreen();
});

test('masks the NIK again after a visit to another tab', async () => {
  await renderApp();
  await pressButton('Show national ID number');

  await pressControl('tab', 'Applications');
  await pressControl('tab', 'Home');

  expect(screen.getByText('3404 •••• •••• 9001')).toBeOnTheScreen();
});

test('leads from the empty state to the Apply tab', async () => {
  await renderApp();
  await screen.findByText('No applications yet');

  await pressButton('Apply');

  expect(screen.getByRole('tab', { name: 'Apply' })).toBeSelected();
});

test('shows a skeleton while the applications load', async () => {
  await renderApp({ routes: { 'GET /applications': PENDING_RESPONSE } });

  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
});

test('loads the applications on Retry after an error', async () => {
  const { server, user } = await renderApp({
    routes: { 'GET /applications': buildProblem(500, 'internal_error') },
  });
  const retryButton = await findButton('Retry');
  server.setRoutes(buildApplicationRoutes([buildApplication()]));

  await user.press(retryButton);

  expect(await screen.findByText('KTP-27-00418')).toBeOnTheScreen();
});

test.each([
  [0, 'Yours is next in line'],
  [1, '1 application ahead of yours'],
  [4, '4 applications ahead of yours'],
])('shows the queue position %i', async (aheadCount, expectedText) => {
  await renderHome(buildApplication({ aheadCount }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  [420, 'Expected Mon 11 Jan'],
  [540, 'Expected Tue 12 Jan'],
])(
  'shows the expected date in an office zone of UTC+%i minutes',
  async (utcOffsetMinutes, expectedText) => {
    await renderHome(buildApplication({ dueAt: '2027-01-11T16:00:00Z' }), {
      'GET /office': buildOffice({ utcOffsetMinutes }),
    });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test('marks an application delayed when its expected date has passed', async () => {
  await renderHome(buildApplication({ dueAt: '2027-01-06T08:00:00Z' }));

  expect(
    await screen.findByText('Delayed, was due Wed 6 Jan'),
  ).toBeOnTheScreen();
});

test.each([
  ['Returned', 'Fix', 'Fix'],
  ['AwaitingPayment', 'Pay', 'Payment'],
  ['Paid', 'Choose', 'Fulfilment'],
  ['ReadyForPickup', 'Show code', 'Pickup'],
])('the %s banner’s %s button opens %s', async (state, label, routeName) => {
  const { navigation } = await renderHome(buildApplicationInState(state));

  await pressButton(`${label}: Identity card`);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: routeName,
    params: { applicationId: 'application-1' },
  });
});

function renderHomeWithTwoActions() {
  return renderApp({
    routes: buildApplicationRoutes([
      buildApplicationInState('Returned'),
      buildApplicationInState('AwaitingPayment', { id: 'application-2' }),
    ]),
  });
}

test('shows several actions in one banner', async () => {
  await renderHomeWithTwoActions();

  expect(await screen.findAllByText('Action needed')).toHaveLength(1);
});

test('opens the screen of a row in the banner', async () => {
  const { navigation } = await renderHomeWithTwoActions();

  await pressButton(/Pay the Rp25.000 fee/);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Payment',
    params: { applicationId: 'application-2' },
  });
});

test('shows no banner while the office must act', async () => {
  await renderHome(buildApplicationInState('Paid', { fulfilment: 'pickup' }));
  await screen.findByText('KTP-27-00418');

  expect(screen.queryByText('Action needed')).toBeNull();
});

test('lists a draft to continue', async () => {
  await renderHome(buildDraft());

  expect(await findButton(/Edited 5 Jan/)).toBeOnTheScreen();
});

test('lists a recently rejected application', async () => {
  await renderHome(buildApplicationInState('Rejected'));

  expect(await findButton(/Rejected/)).toBeOnTheScreen();
});

test('says that nothing is in progress when every application finished long ago', async () => {
  await renderHome(
    buildApplicationInState('Collected', { updatedAt: '2026-06-02T02:00:00Z' }),
  );

  expect(await screen.findByText('Nothing in progress')).toBeOnTheScreen();
});

test('shows an approval as it arrives over the WebSocket', async () => {
  const app = await renderHome(buildApplication());
  await screen.findByText('Submitted');

  await publishApplication(app, buildApplicationInState('AwaitingPayment'));

  expect(await screen.findByText('Action needed')).toBeOnTheScreen();
});

test('refetches the applications after the WebSocket reconnects', async () => {
  const { adapters, server } = await renderHome(buildApplication());
  await screen.findByText('Submitted');
  await act(async () => getLatestSocket(adapters).onclose({ code: 1006 }));
  server.setRoutes(
    buildApplicationRoutes([buildApplicationInState('AwaitingPayment')]),
  );

  await advanceTime(5000);
  await sendSocketMessage(adapters, { ready: true });

  expect(adapters.createWebSocket).toHaveBeenCalledTimes(2);
  expect(await screen.findByText('Awaiting payment')).toBeOnTheScreen();
});
