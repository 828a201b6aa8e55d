import { buildCredentials } from '../../testkit/factories';
import { buildProblem, NETWORK_FAILURE } from '../../testkit/fakeServer';
import { createTestRuntime } from '../../testkit/renderApp';
import { restoreApp } from '../store/authThunks';
import { selectUid } from '../store/slices/authSlice';

const renewedCredentials = buildCredentials({
  accessToken: 'access-2',
  refreshToken: 'refresh-2',
});
const unauthorizedProblem = buildProblem(401, 'unauthorized');

async function createRuntimeWithExpiredToken(refreshResult) {
  const { runtime, server } = await createTestRuntime({
    routes: {
      'GET /me': ({ headers }) =>
        headers.Authorization === 'Bearer access-1'
          ? unauthorizedProblem
          : 'profile',
      'POST /auth/refresh': refreshResult,
    },
  });
  await runtime.store.dispatch(restoreApp());
  return { ...runtime, server };
}

test('three simultaneous 401 responses share one refresh and are each retried', async () => {
  const { api, server, store } =
    await createRuntimeWithExpiredToken(renewedCredentials);

  const results = await Promise.all([
    api.get('/me'),
    api.get('/me'),
    api.get('/me'),
  ]);

  expect(results).toEqual(['profile', 'profile', 'profile']);
  expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
  expect(selectUid(store.getState())).toBe('resident-1');
});

test.each([
  ['times out', NETWORK_FAILURE],
  ['gives 503', buildProblem(503, 'service_unavailable')],
])(
  'stays signed in and keeps stored drafts when the refresh %s',
  async (_name, refreshResult) => {
    const { api, store, userStorage } =
      await createRuntimeWithExpiredToken(refreshResult);
    await userStorage.openStorage('resident-1').setItem('example', 'draft');

    await expect(api.get('/me')).rejects.toMatchObject({ isTransient: true });

    expect(selectUid(store.getState())).toBe('resident-1');
    expect(await userStorage.openStorage('resident-1').getItem('example')).toBe(
      'draft',
    );
  },
);

test('signs out when the server refuses the refresh', async () => {
  const { api, store } =
    await createRuntimeWithExpiredToken(unauthorizedProblem);

  await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });

  expect(selectUid(store.getState())).toBeNull();
});

test('does not repeat a request as a user who signed in after it was sent', async () => {
  const { api, credentialStore, server } =
    await createRuntimeWithExpiredToken(renewedCredentials);

  const request = api.get('/me');
  credentialStore.saveCredentials({ ...renewedCredentials, uid: 'resident-2' });

  await expect(request).rejects.toMatchObject({ status: 401 });
  expect(server.getRequests('GET /me')).toHaveLength(1);
});

test.each([
  [
    '/attachments/1/content?signature=a',
    'https://lontar.example/attachments/1/content?signature=a',
  ],
  ['https://pay.example/checkout', 'https://pay.example/checkout'],
])('resolves %s against the API URL', async (url, expectedUrl) => {
  const { runtime } = await createTestRuntime();
  expect(runtime.api.resolveUrl(url)).toBe(expectedUrl);
});

test.each([
  [599, ['GET /me']],
  [600, ['POST /auth/refresh', 'GET /me']],
])(
  'a request %i s into a token lifetime of 600 s sends %j',
  async (tokenAgeSeconds, expectedRoutes) => {
    const { runtime, server } = await createTestRuntime({
      routes: { 'POST /auth/refresh': renewedCredentials },
    });
    await runtime.credentialStore.saveCredentials(
      buildCredentials({ expiresInSeconds: 600 }),
    );
    jest.advanceTimersByTime(tokenAgeSeconds * 1000);

    await runtime.api.get('/me');

    expect(server.listRequestedRoutes()).toEqual(expectedRoutes);
  },
);
