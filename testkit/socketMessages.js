import { act } from '@testing-library/react-native';
import { buildApplicationRoutes } from './applications';

export function getLatestSocket(adapters) {
  return adapters.createWebSocket.mock.results.at(-1).value;
}

export function sendSocketMessage(adapters, message) {
  return act(async () =>
    getLatestSocket(adapters).onmessage({ data: JSON.stringify(message) }),
  );
}

/** Replaces the application on the fake server and reports the change over the WebSocket. */
export function publishApplication({ server, adapters }, application) {
  server.setRoutes(buildApplicationRoutes([application]));
  return sendSocketMessage(adapters, {
    applicationId: application.id,
    version: application.version,
  });
}
