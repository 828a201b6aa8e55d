/** @typedef {import('../../../api/client').ApiClient} ApiClient */
/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/**
 * @param {ApiClient} api
 * @param {Schemas['CodeRequest']} data
 * @returns {Promise<Schemas['CodeDelivery']>}
 */
export function requestCode(api, data) {
  return api.sendAnonymously({
    method: 'POST',
    url: '/auth/request-code',
    data,
  });
}

/**
 * @param {ApiClient} api
 * @param {Schemas['CodeVerification']} data
 * @returns {Promise<Schemas['TokenPair']>}
 */
export function verifyCode(api, data) {
  return api.sendAnonymously({ method: 'POST', url: '/auth/verify', data });
}

/**
 * @param {ApiClient} api
 * @param {string} refreshToken
 * @returns {Promise<null>}
 */
export function revokeTokens(api, refreshToken) {
  return api.sendAnonymously({
    method: 'POST',
    url: '/auth/sign-out',
    data: { refreshToken },
  });
}
