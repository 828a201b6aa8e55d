import { ApiError } from './ApiError';

/**
 * Supplies access tokens to requests and renews them, one refresh at a time.
 * `onRefreshRefused` runs only when the server answers the refresh with 401.
 */
export function createAuthorizer({
  credentialStore,
  requestRefresh,
  onRefreshRefused,
}) {
  let pendingRefresh = null;

  function requireCredentials(expectedUid) {
    const credentials = credentialStore.getCredentials();
    // A request that began as one user must never be repeated as another.
    if (!credentials || (expectedUid && credentials.uid !== expectedUid)) {
      throw new ApiError({ status: 401, data: { code: 'unauthorized' } });
    }
    return credentials;
  }

  async function refreshCredentials(staleCredentials) {
    const isStillCurrent = () =>
      credentialStore.getCredentials() === staleCredentials;
    try {
      const credentials = await requestRefresh(staleCredentials.refreshToken);
      if (isStillCurrent()) await credentialStore.saveCredentials(credentials);
    } catch (error) {
      if (error.status === 401 && isStillCurrent()) await onRefreshRefused();
      throw error;
    }
  }

  /**
   * Calls `sendRequest` with the access token, and once more with a renewed token after a 401.
   * An expired token is renewed without the first call.
   * @template T
   * @param {(accessToken: string) => Promise<T>} sendRequest
   */
  return async function runAuthorized(sendRequest) {
    const credentials = requireCredentials();
    if (!isAccessTokenExpired(credentials)) {
      try {
        return await sendRequest(credentials.accessToken);
      } catch (error) {
        if (error.status !== 401) throw error;
      }
    }
    if (requireCredentials(credentials.uid) === credentials) {
      pendingRefresh ??= refreshCredentials(credentials).finally(() => {
        pendingRefresh = null;
      });
      await pendingRefresh;
    }
    return sendRequest(requireCredentials(credentials.uid).accessToken);
  };
}

// Only elapsed time counts, so a phone clock that differs from the server's has no effect.
function isAccessTokenExpired({ savedAt, expiresInSeconds }) {
  return Date.now() - savedAt >= expiresInSeconds * 1000;
}
