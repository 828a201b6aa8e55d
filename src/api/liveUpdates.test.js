import { buildCredentials } from '../../testkit/factories';
import { createTestRuntime } from '../../testkit/renderApp';
import { getLatestSocket } from '../../testkit/socketMessages';
import { subscribeToUpdates } from './liveUpdates';

async function openSubscription() {
  const { runtime, adapters } = await createTestRuntime({
    routes: {
      'POST /auth/refresh': buildCredentials({ accessToken: 'access-2' }),
    },
  });
  const options = {
    api: runtime.api,
    createWebSocket: adapters.createWebSocket,
    onUpdatesMissed: jest.fn(),
    onUpdate: jest.fn(),
    onUnauthorized: jest.fn(),
  };
  const getSocket = () => getLatestSocket(adapters);
  return { ...options, getSocket, unsubscribe: subscribeToUpdates(options) };
}

test('connects over WSS when the API uses HTTPS', async () => {
  const { createWebSocket } = await openSubscription();
  expect(createWebSocket).toHaveBeenCalledWith(
    'wss://lontar.example/application-updates',
  );
});

test('reports an update', async () => {
  const { getSocket, onUpdate } = await openSubscription();
  getSocket().onmessage({ data: '{"applicationId":"a","version":3}' });
  expect(onUpdate).toHaveBeenCalledWith({ applicationId: 'a', version: 3 });
});

test('reports missed updates after reconnecting', async () => {
  const { createWebSocket, getSocket, onUpdatesMissed } =
    await openSubscription();

  getSocket().onclose({ code: 1006 });
  await jest.advanceTimersByTimeAsync(1000);
  getSocket().onmessage({ data: '{"ready":true}' });

  expect(createWebSocket).toHaveBeenCalledTimes(2);
  expect(onUpdatesMissed).toHaveBeenCalledTimes(1);
});

test('reports no missed updates when the server confirms that nothing changed', async () => {
  const { getSocket, onUpdatesMissed } = await openSubscription();

  getSocket().onmessage({ data: '{"ready":true,"unchanged":true}' });

  expect(onUpdatesMissed).not.toHaveBeenCalled();
});

test('reconnects one to two seconds after a second failure', async () => {
  const { createWebSocket, getSocket } = await openSubscription();
  getSocket().onclose({ code: 1006 });
  await jest.advanceTimersByTimeAsync(1000);

  getSocket().onclose({ code: 1006 });
  await jest.advanceTimersByTimeAsync(999);
  expect(createWebSocket).toHaveBeenCalledTimes(2);

  await jest.advanceTimersByTimeAsync(1001);
  expect(createWebSocket).toHaveBeenCalledTimes(3);
});

test('renews a refused token before reconnecting', async () => {
  const { getSocket } = await openSubscription();

  getSocket().onclose({ code: 4401 });
  await jest.advanceTimersByTimeAsync(0);
  getSocket().onopen();

  expect(getSocket().send).toHaveBeenCalledWith('{"accessToken":"access-2"}');
});

test('does not reconnect after unsubscribing', async () => {
  const { createWebSocket, getSocket, unsubscribe } = await openSubscription();

  unsubscribe();
  getSocket().onclose({ code: 1000 });
  await jest.advanceTimersByTimeAsync(60_000);

  expect(createWebSocket).toHaveBeenCalledTimes(1);
});

test('closes a socket that opens after unsubscribing', async () => {
  const { getSocket, unsubscribe } = await openSubscription();
  unsubscribe();
  getSocket().close.mockClear();

  getSocket().onopen();

  expect(getSocket().close).toHaveBeenCalledTimes(1);
});
