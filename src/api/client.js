import { create as createAxios, isAxiosError } from 'axios';
import { ApiError } from './ApiError';
import { createAuthorizer } from './authorizer';

const REQUEST_TIMEOUT_MS = 30_000;

/** @typedef {ReturnType<typeof createApiClient>} ApiClient */

/** Request methods resolve with the response body and reject with an ApiError. */
export function createApiClient({
  apiUrl,
  httpAdapter,
  credentialStore,
  onRefreshRefused,
  onServerTime,
}) {
  const http = createAxios({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    paramsSerializer: { indexes: null },
  });

  /** @param {import('axios').AxiosRequestConfig} config */
  async function sendAnonymously(config) {
    try {
      const response = await http.request(config);
      if (response.headers.date)
        onServerTime(Date.parse(response.headers.date));
      return response.status === 204 ? null : response.data;
    } catch (error) {
      throw isAxiosError(error) ? new ApiError(error.response) : error;
    }
  }

  const runAuthorized = createAuthorizer({
    credentialStore,
    onRefreshRefused,
    requestRefresh: refreshToken =>
      sendAnonymously({
        method: 'POST',
        url: '/auth/refresh',
        data: { refreshToken },
      }),
  });

  function sendAuthorized(config) {
    return runAuthorized(accessToken =>
      sendAnonymously({
        ...config,
        headers: {
          ...config.headers,
          ...buildAuthorizationHeader(accessToken),
        },
      }),
    );
  }

  return {
    get: (url, params) => sendAuthorized({ method: 'GET', url, params }),
    post: (url, data, headers) =>
      sendAuthorized({ method: 'POST', url, data, headers }),
    put: (url, data) => sendAuthorized({ method: 'PUT', url, data }),
    patch: (url, data) => sendAuthorized({ method: 'PATCH', url, data }),
    delete: url => sendAuthorized({ method: 'DELETE', url }),
    sendAnonymously,
    runAuthorized,
    /** Makes a signed or checkout URL absolute. */
    resolveUrl: url => http.getUri({ url }),
  };
}

export function buildAuthorizationHeader(accessToken) {
  return { Authorization: `Bearer ${accessToken}` };
}
