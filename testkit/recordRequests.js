import { advanceTime } from './renderApp';

// Longer than the cache's stale time, so that a query which refetches on mount is counted.
const IDLE_DURATION_MS = 60_000;

/** Returns the routes that `showScreen` requests, attachments aside. */
export async function recordRequests({ server }, showScreen) {
  await advanceTime(IDLE_DURATION_MS);
  const previousCount = server.listRequestedRoutes().length;
  await showScreen();
  await advanceTime(1000);
  return server
    .listRequestedRoutes()
    .slice(previousCount)
    .filter(route => !route.includes('/attachments/'));
}
