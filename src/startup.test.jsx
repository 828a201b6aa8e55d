import { screen } from '@testing-library/react-native';
import {
  buildApplicationInState,
  buildApplicationRoutes,
  sendSocketMessage,
} from '../testkit/applications';
import { buildApplication } from '../testkit/factories';
import { PENDING_RESPONSE } from '../testkit/fakeServer';
import { pressButton } from '../testkit/interactions';
import {
  advanceTime,
  renderApp,
  waitForCacheWrite,
} from '../testkit/renderApp';
import { renderReview } from '../testkit/renderAsOfficer';
import { QUERY_CACHE_ITEM } from './store/userStorage';

const LIST_ROUTE = 'GET /applications';
const DETAIL_ROUTE = 'GET /applications/application-1';
const submittedRoutes = buildApplicationRoutes([buildApplication()]);
const approvedRoutes = buildApplicationRoutes([
  buildApplicationInState('AwaitingPayment', { version: 4 }),
]);

async function renderHome() {
  const app = await renderApp({ routes: submittedRoutes });
  await screen.findByText('Submitted');
  return app;
}

async function restartApp({ routes, closedDurationMs = 60_000 }) {
  const { adapters } = await renderHome();
  await waitForCacheWrite();
  screen.unmount();
  await advanceTime(closedDurationMs);
  const app = await renderApp({ adapters, routes });
  await waitForCacheWrite();
  return app;
}

test.each([LIST_ROUTE, DETAIL_ROUTE, 'GET /notifications'])(
  'sends %s once to show Home',
  async route => {
    const { server } = await renderHome();

    await waitForCacheWrite();

    expect(server.getRequests(route)).toHaveLength(1);
  },
);

test('shows a change made between the first response and the first WebSocket connection', async () => {
  const { adapters, server } = await renderHome();
  server.setRoutes(approvedRoutes);

  await sendSocketMessage(adapters, { ready: true });

  expect(await screen.findByText('Awaiting payment')).toBeOnTheScreen();
});

test.each(['GET /me', 'GET /office'])(
  'does not repeat %s to show a later screen',
  async route => {
    const { server } = await renderHome();
    await advanceTime(60_000);

    await pressButton(/KTP-27-00418/);
    await screen.findByText('What you submitted');

    expect(server.getRequests(route)).toHaveLength(1);
  },
);

test.each(['GET /me', 'GET /office'])(
  'refreshes %s after a restart',
  async route => {
    const { server } = await restartApp({ routes: submittedRoutes });

    expect(server.getRequests(route)).toHaveLength(1);
  },
);

test('shows cached content before any response arrives', async () => {
  await restartApp({
    routes: { 'GET /me': PENDING_RESPONSE, [LIST_ROUTE]: PENDING_RESPONSE },
  });

  expect(screen.getByText('KTP-27-00418')).toBeOnTheScreen();
});

test('shows a change made while the app was closed for one second', async () => {
  await restartApp({ routes: approvedRoutes, closedDurationMs: 1000 });

  expect(await screen.findByText('Awaiting payment')).toBeOnTheScreen();
});

test.each([
  ['an unchanged', 0, submittedRoutes],
  ['a changed', 1, approvedRoutes],
])(
  'prefetches %s application %i times after a restart',
  async (_description, expectedCount, routes) => {
    const { server } = await restartApp({ routes });

    await waitForCacheWrite();

    expect(server.getRequests(DETAIL_ROUTE)).toHaveLength(expectedCount);
  },
);

test('stores no query or mutation for an officer', async () => {
  const { runtime } = await renderReview();

  await waitForCacheWrite();

  const storage = runtime.userStorage.openStorage('officer-1');
  const storedCache = JSON.parse(await storage.getItem(QUERY_CACHE_ITEM));
  expect(storedCache.clientState).toEqual({ queries: [], mutations: [] });
});
