import { AxiosError } from 'axios';

class FailedResponse {
  constructor(response) {
    this.response = response;
  }
}

/** A route result that answers with a problem document. */
export function buildProblem(status, code, { headers = {}, ...details } = {}) {
  return new FailedResponse({
    status,
    headers,
    data: { status, code, ...details },
  });
}

/** A route result for a request that gets no response. */
export const NETWORK_FAILURE = new FailedResponse(undefined);

/** A route result for a request that stays in flight. */
export const PENDING_RESPONSE = new Promise(() => {});

/** `response` is a route result that stays in flight until `resolveResponse(result)`. */
export function createDeferredResponse() {
  let resolveResponse;
  const response = new Promise(resolve => {
    resolveResponse = resolve;
  });
  return { response, resolveResponse };
}

/** False for a route result that fails or is in flight. */
export function isResponseBody(result) {
  return !(result instanceof FailedResponse) && !result?.then;
}

/**
 * An axios adapter that answers from `routes`, keyed as "GET /me".
 * A route is a response body, or a function from `{ body, params, headers }` to one.
 * The function also receives `callRoute(route, params)`, which returns the result of another route and records no request.
 */
export function createFakeServer(initialRoutes) {
  const routes = { ...initialRoutes };
  const requests = [];

  function handleRequest(request) {
    const handler =
      request.route in routes
        ? routes[request.route]
        : buildProblem(404, 'not_found');
    const callRoute = (route, params) =>
      handleRequest({ route, params, headers: request.headers });
    return typeof handler === 'function'
      ? handler(request, callRoute)
      : handler;
  }

  async function httpAdapter(config) {
    const request = {
      route: `${config.method.toUpperCase()} ${config.url}`,
      body: config.data && JSON.parse(config.data),
      params: config.params,
      headers: config.headers,
    };
    requests.push(request);
    const result = await handleRequest(request);
    if (result instanceof FailedResponse) {
      throw new AxiosError(
        `${request.route} failed`,
        undefined,
        config,
        undefined,
        result.response,
      );
    }
    return { status: 200, headers: {}, data: result, config };
  }

  return {
    httpAdapter,
    setRoutes: newRoutes => Object.assign(routes, newRoutes),
    listRequestedRoutes: () => requests.map(request => request.route),
    getRequests: route => requests.filter(request => request.route === route),
  };
}
