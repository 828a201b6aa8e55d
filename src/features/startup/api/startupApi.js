/** @typedef {import('../../../api/client').ApiClient} ApiClient */
/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/**
 * @param {ApiClient} api
 * @returns {Promise<Schemas['StartupData']>}
 */
export function getStartupData(api) {
  return api.get('/startup');
}
