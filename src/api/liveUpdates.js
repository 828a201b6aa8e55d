import { getBackoffDelay } from '../utils/backoff';
import { ApiError } from './ApiError';

const UNAUTHORIZED_CLOSE_CODE = 4401;

/**
 * Keeps a WebSocket open, reconnecting with exponential backoff, until the returned function is called.
 * `onUpdatesMissed` runs after each connection, unless the server confirms that nothing changed since `changeCursor`.
 * `onUnauthorized` runs when the server closes the socket because the token is invalid or the role changed.
 * @param {{
 *   api: import('./client').ApiClient,
 *   createWebSocket: (url: string) => WebSocket,
 *   changeCursor?: string,
 *   onUpdatesMissed: () => void,
 *   onUpdate: (update: { applicationId: string, version: number }) => void,
 *   onUnauthorized: () => void,
 * }} options
 */
export function subscribeToUpdates({
  api,
  createWebSocket,
  changeCursor,
  onUpdatesMissed,
  onUpdate,
  onUnauthorized,
}) {
  const url = api.resolveUrl('/application-updates').replace(/^http/, 'ws');
  let socket;
  let reconnectTimer;
  let failureCount = 0;
  let isStopped = false;

  function listenUntilClosed(accessToken) {
    if (isStopped) return Promise.resolve();
    return new Promise((resolve, reject) => {
      socket = createWebSocket(url);
      // Android ignores `close` on a socket that is still connecting.
      socket.onopen = () =>
        isStopped
          ? socket.close()
          : socket.send(JSON.stringify({ accessToken, changeCursor }));
      socket.onmessage = event => handleMessage(JSON.parse(event.data));
      socket.onclose = event => {
        if (event.code === UNAUTHORIZED_CLOSE_CODE) {
          onUnauthorized();
          reject(new ApiError({ status: 401 }));
        } else {
          resolve();
        }
      };
    });
  }

  function handleMessage(message) {
    if (message.ready) {
      failureCount = 0;
      if (!message.unchanged) onUpdatesMissed();
    } else {
      onUpdate(message);
    }
  }

  function scheduleReconnect() {
    if (isStopped) return;
    failureCount += 1;
    const delayMs = getBackoffDelay(failureCount);
    // Jitter spreads the reconnections that follow a server restart.
    reconnectTimer = setTimeout(
      openConnection,
      delayMs * (0.5 + Math.random() / 2),
    );
  }

  function openConnection() {
    api
      .runAuthorized(listenUntilClosed)
      .then(scheduleReconnect, scheduleReconnect);
  }

  openConnection();
  return () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    socket?.close();
  };
}
