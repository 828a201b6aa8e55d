/** @typedef {import('../../../api/client').ApiClient} ApiClient */
/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/**
 * @param {ApiClient} api
 * @returns {Promise<Schemas['UserProfile']>}
 */
export function getProfile(api) {
  return api.get('/me');
}

/**
 * @param {ApiClient} api
 * @param {Schemas['ProfileInput']} input
 * @returns {Promise<Schemas['UserProfile']>}
 */
export function updateProfile(api, input) {
  return api.put('/me', input);
}

/**
 * @param {ApiClient} api
 * @returns {Promise<Schemas['District'][]>}
 */
export async function listRegions(api) {
  const { items } = await api.get('/regions');
  return items;
}
