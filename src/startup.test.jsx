import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  buildApplicationInState,
  buildApplicationRoutes,
} from '../testkit/applications';
import { buildDraft } from '../testkit/draftFactories';
import {
  buildApplication,
  buildCredentials,
  buildOffice,
  buildProfile,
} from '../testkit/factories';
import {
  createDeferredResponse,
  NETWORK_FAILURE,
  PENDING_RESPONSE,
} from '../testkit/fakeServer';
import { fillInput, pressButton } from '../testkit/interactions';
import {
  advanceTime,
  renderApp,
  setOnline,
  waitForCacheWrite,
} from '../testkit/renderApp';
import { renderQueue, renderReview } from '../testkit/renderAsOfficer';
import { signInAs } from '../testkit/signInAs';
import { getLatestSocket, sendSocketMessage } from '../testkit/socketMessages';
import { buildQueueItem } from '../testkit/staffFactories';
import { buildStartupResponse, CHANGE_CURSOR } from '../testkit/startupRoute';
import { getApplicationKey } from './api/queryKeys';
import { signOut } from './store/authThunks';
import { enqueueDeletion } from './store/slices/draftsSlice';
import { QUERY_CACHE_ITEM } from './store/userStorage';

const STARTUP_ROUTE = 'GET /startup';
const submittedRoutes = buildApplicationRoutes([buildApplication()]);
const approvedRoutes = buildApplicationRoutes([
  buildApplicationInState('AwaitingPayment', { version: 4 }),
]);

async function renderHome() {
  const app = await renderApp({ routes: submittedRoutes });
  await screen.findByText('Submitted');
  return app;
}

/** Shows Home, closes the app, and returns the adapters that hold its storage. */
async function closeApp(closedDurationMs = 60_000) {
  const { adapters } = await renderHome();
  await waitForCacheWrite();
  screen.unmount();
  await advanceTime(closedDurationMs);
  return adapters;
}

async function restartApp({ closedDurationMs, ...options }) {
  const adapters = await closeApp(closedDurationMs);
  const app = await renderApp({ adapters, ...options });
  await waitForCacheWrite();
  return app;
}

/** Returns every requested route, once the WebSocket has reported that nothing changed. */
async function listRoutesAfterConnection({ adapters, server }) {
  await sendSocketMessage(adapters, { ready: true, unchanged: true });
  await waitForCacheWrite();
  return server.listRequestedRoutes();
}

/** A startup route that reads its data at once, and responds when `delay` resolves. */
function delayStartupResponse(delay) {
  return (request, callRoute) => {
    const body = buildStartupResponse(request, callRoute);
    return delay.then(() => body);
  };
}

async function readStoredCache({ userStorage }, uid) {
  const text = await userStorage.openStorage(uid).getItem(QUERY_CACHE_ITEM);
  return JSON.parse(text).clientState;
}

describe('sends one request', () => {
  test('to show Home with an empty cache', async () => {
    const app = await renderHome();

    expect(await listRoutesAfterConnection(app)).toEqual([STARTUP_ROUTE]);
  });

  test.each([
    ['an unchanged', submittedRoutes],
    ['a changed', approvedRoutes],
  ])('to show %s application after a restart', async (_description, routes) => {
    const app = await restartApp({ routes });

    expect(await listRoutesAfterConnection(app)).toEqual([STARTUP_ROUTE]);
  });

  test('when the connection returns after an offline restart', async () => {
    const adapters = await closeApp();
    await setOnline(false);
    const app = await renderApp({ adapters, routes: approvedRoutes });

    await setOnline(true);
    await screen.findByText('Awaiting payment');

    expect(await listRoutesAfterConnection(app)).toEqual([STARTUP_ROUTE]);
  });

  test('to show the queue', async () => {
    const app = await renderQueue([buildQueueItem()]);
    await screen.findByText('Siti Rahma');

    expect(await listRoutesAfterConnection(app)).toEqual([STARTUP_ROUTE]);
  });

  test('to show Home after sign-in', async () => {
    const verifyRoute = 'POST /auth/verify';
    const app = await renderApp({
      profile: null,
      route: [
        'CodeEntry',
        { method: 'phone', identifier: '081200000001', resendAfterSeconds: 60 },
      ],
      routes: {
        ...submittedRoutes,
        [verifyRoute]: buildCredentials(),
        'GET /me': buildProfile(),
      },
    });

    fireEvent.changeText(screen.getByLabelText('6-digit code'), '482913');
    await screen.findByText('Submitted');

    const routes = await listRoutesAfterConnection(app);
    expect(routes.slice(-2)).toEqual([verifyRoute, STARTUP_ROUTE]);
  });
});

test('prefetches an open application that the startup response omits', async () => {
  const applications = [1, 2, 3, 4, 5, 6].map(number =>
    buildApplication({ id: `application-${number}` }),
  );

  const app = await renderApp({ routes: buildApplicationRoutes(applications) });

  expect(await listRoutesAfterConnection(app)).toEqual([
    STARTUP_ROUTE,
    'GET /applications/application-6',
  ]);
});

test('sends the change cursor of the startup response over the WebSocket', async () => {
  const { adapters } = await renderHome();
  const socket = getLatestSocket(adapters);

  socket.onopen();

  expect(JSON.parse(socket.send.mock.lastCall[0])).toMatchObject({
    changeCursor: CHANGE_CURSOR,
  });
});

test('shows a change made between the first response and the first WebSocket connection', async () => {
  const { adapters, server } = await renderHome();
  server.setRoutes(approvedRoutes);

  await sendSocketMessage(adapters, { ready: true });

  expect(await screen.findByText('Awaiting payment')).toBeOnTheScreen();
});

test.each([
  ['GET /me', buildProfile({ fullName: 'Wulan Sari' }), 'Wulan Sari'],
  [
    'GET /office',
    buildOffice({ regency: { id: 'Bantul', en: 'Bantul' } }),
    'Bantul',
  ],
])(
  'shows the current data of %s after a restart',
  async (route, body, expectedText) => {
    await restartApp({ routes: { ...submittedRoutes, [route]: body } });

    expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen();
  },
);

test('shows cached content before any response arrives', async () => {
  await restartApp({ routes: { [STARTUP_ROUTE]: PENDING_RESPONSE } });

  expect(screen.getByText('KTP-27-00418')).toBeOnTheScreen();
});

test('shows a change made while the app was closed for one second', async () => {
  await restartApp({ routes: approvedRoutes, closedDurationMs: 1000 });

  expect(await screen.findByText('Awaiting payment')).toBeOnTheScreen();
});

test.each([
  ['with an empty cache', renderApp],
  ['after a restart', restartApp],
])(
  'uses the separate routes when the startup request fails %s',
  async (_description, startApp) => {
    await startApp({
      routes: { ...approvedRoutes, [STARTUP_ROUTE]: NETWORK_FAILURE },
    });

    expect(await screen.findByText('Awaiting payment')).toBeOnTheScreen();
  },
);

test('shows Home after a retry when no route could load the account', async () => {
  const app = await renderApp({ profile: null, routes: submittedRoutes });
  await act(async () => {
    await signInAs(app, 'resident-1');
    app.server.setRoutes({ 'GET /me': NETWORK_FAILURE });
  });
  await advanceTime(1000);
  await advanceTime(10_000);
  app.server.setRoutes({ 'GET /me': buildProfile() });

  await pressButton('Retry');

  expect(await screen.findByText('Submitted')).toBeOnTheScreen();
});

test('ignores the startup response of the previous user', async () => {
  const { response, resolveResponse } = createDeferredResponse();
  const app = await restartApp({
    routes: {
      ...submittedRoutes,
      [STARTUP_ROUTE]: delayStartupResponse(response),
    },
  });
  await act(() => app.runtime.store.dispatch(signOut()));
  app.server.setRoutes({
    ...buildApplicationRoutes([]),
    [STARTUP_ROUTE]: buildStartupResponse,
  });
  await act(() => signInAs(app, 'resident-2'));
  await screen.findByText('No applications yet');

  resolveResponse();
  await waitForCacheWrite();

  expect(screen.queryByText('KTP-27-00418')).toBeNull();
});

test('keeps a profile saved while the startup request was in flight', async () => {
  const savedProfile = buildProfile({ fullName: 'Wulan Sari' });
  const { response, resolveResponse } = createDeferredResponse();
  const { server } = await restartApp({
    route: ['EditProfile'],
    routes: {
      [STARTUP_ROUTE]: delayStartupResponse(response),
      'PUT /me': savedProfile,
    },
  });
  server.setRoutes({ 'GET /me': PENDING_RESPONSE });
  await fillInput('Full name', savedProfile.fullName);
  await pressButton(/^Save/);

  await act(async () => resolveResponse());

  await screen.findByText('No applications yet');
  expect(screen.getAllByText('Wulan Sari')[0]).toBeOnTheScreen();
});

test('stores no query or mutation for an officer', async () => {
  const { runtime } = await renderReview();

  await waitForCacheWrite();

  expect(await readStoredCache(runtime, 'officer-1')).toEqual({
    queries: [],
    mutations: [],
  });
});

test('does not store a draft deleted while the startup request was in flight', async () => {
  const draft = buildDraft();
  const { response, resolveResponse } = createDeferredResponse();
  const closedApp = await renderApp({
    routes: buildApplicationRoutes([draft]),
  });
  await waitForCacheWrite();
  await act(async () =>
    closedApp.runtime.store.dispatch(enqueueDeletion(draft.id)),
  );
  screen.unmount();
  const { runtime, server } = await renderApp({
    adapters: closedApp.adapters,
    routes: {
      ...buildApplicationRoutes([draft]),
      [STARTUP_ROUTE]: delayStartupResponse(response),
      [`DELETE /applications/${draft.id}`]: null,
    },
  });
  await waitForCacheWrite();
  server.setRoutes(buildApplicationRoutes([]));

  resolveResponse();
  await waitForCacheWrite();

  const { queries } = await readStoredCache(runtime, 'resident-1');
  expect(queries.map(query => query.queryKey)).not.toContainEqual(
    getApplicationKey(draft.id),
  );
});
