/** @typedef {import('../../../api/client').ApiClient} ApiClient */
/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/**
 * @param {ApiClient} api
 * @returns {Promise<Schemas['UserProfile']>}
 */
export function getProfile(api) {
  return api.get('/me');
}
