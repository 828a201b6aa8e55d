import { API_URL } from './environment';

/**
 * Restarts the app with no connection, and resolves with a function that reconnects it.
 * An offline context could not load the bundle, so only the API is unreachable.
 */
export async function restartOffline(page) {
  const apiUrlPattern = `${API_URL}/**`;
  await page.route(apiUrlPattern, route => route.abort());
  await page.addInitScript(() => {
    Object.defineProperty(navigator, 'onLine', {
      value: false,
      configurable: true,
    });
  });
  await page.context().setOffline(false);
  await page.reload();

  return async function restoreConnection() {
    await page.unroute(apiUrlPattern);
    await page.evaluate(() => {
      delete navigator.onLine;
      window.dispatchEvent(new Event('online'));
    });
  };
}
