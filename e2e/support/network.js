import { API_URL } from './environment';

export const APPLICATION_ROUTE = /^GET \/applications\/[^/]+$/;

/** Fails GET /startup, so that the app requests each part of it from the part's own route. */
export function disableStartupRoute(page) {
  return page.route(`${API_URL}/startup`, route => route.abort());
}

/**
 * `route` reads "GET /me/addresses", or is a RegExp for such a string. The query string is ignored.
 * Also disables GET /startup, whose response would bypass the interception.
 */
async function interceptRequests(page, route, handleRequest) {
  const urlPattern = `${API_URL}/**`;

  function handleRoute(interceptedRoute, request) {
    const requestRoute = `${request.method()} ${new URL(request.url()).pathname}`;
    const isMatch =
      route instanceof RegExp
        ? route.test(requestRoute)
        : route === requestRoute;
    return isMatch
      ? handleRequest(interceptedRoute)
      : interceptedRoute.fallback();
  }

  await disableStartupRoute(page);
  await page.route(urlPattern, handleRoute);
  return () => page.unroute(urlPattern, handleRoute);
}

/** Keeps API requests that match `route` in flight. Resolves with a function that releases them. */
export async function holdRequests(page, route) {
  let releaseRequests;
  const released = new Promise(resolve => {
    releaseRequests = resolve;
  });
  await interceptRequests(page, route, async interceptedRoute => {
    await released;
    await interceptedRoute.fallback();
  });
  return releaseRequests;
}

/** Answers API requests that match `route` with `problem`. Resolves with a function that stops doing so. */
export function failRequests(
  page,
  route,
  problem = { status: 503, code: 'service_unavailable' },
) {
  return interceptRequests(page, route, interceptedRoute =>
    interceptedRoute.fulfill({ status: problem.status, json: problem }),
  );
}

/** Replaces the body of API responses that match `route` with `transformBody(body)`. */
export function rewriteResponses(page, route, transformBody) {
  return interceptRequests(page, route, async interceptedRoute => {
    const response = await interceptedRoute.fetch();
    const json = transformBody(await response.json());
    await interceptedRoute.fulfill({ response, json });
  });
}
